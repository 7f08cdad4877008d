import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { shared } from '../../theme/shared';
import { AppText } from '../AppText';
import { Initial } from '../Initial';

type AccountHeadingProps = { name: string; children: ReactNode };

export function AccountHeading({ name, children }: AccountHeadingProps): ReactNode {
  return (
    <View style={[shared.centre, shared.stack, styles.heading]}>
      <Initial name={name} size={80} />
      <AppText kind="figure" role="heading" selectable centred>
        {name}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { paddingVertical: 6 },
});
