import { hide } from 'expo-splash-screen';
import { useEffect, type ComponentProps, type ReactNode } from 'react';

import { EmptyState } from '../EmptyState';
import { ScrollBody } from '../ScrollBody';

type BlockingScreenProps = ComponentProps<typeof EmptyState>;

/** Stands in for the whole app when that cannot go on. */
export function BlockingScreen(props: BlockingScreenProps): ReactNode {
  useEffect(hide, []);
  return (
    <ScrollBody>
      <EmptyState {...props} />
    </ScrollBody>
  );
}
