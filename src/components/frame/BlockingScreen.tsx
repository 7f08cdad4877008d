import { hide } from 'expo-splash-screen';
import { useEffect, type ComponentProps, type ReactNode } from 'react';
import { SafeAreaView } from 'react-native-safe-area-context';

import { shared } from '../../theme/shared';
import { EmptyState } from '../EmptyState';
import { ScrollBody } from '../ScrollBody';

type BlockingScreenProps = ComponentProps<typeof EmptyState>;

/** Stands in for the whole app when that cannot go on. */
export function BlockingScreen(props: BlockingScreenProps): ReactNode {
  useEffect(hide, []);

  return (
    <SafeAreaView edges={['bottom']} style={shared.fill}>
      <ScrollBody>
        <EmptyState {...props} />
      </ScrollBody>
    </SafeAreaView>
  );
}
