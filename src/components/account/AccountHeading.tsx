import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { shared } from '../../theme/shared';
import { AppText } from '../AppText';
import { LetterAvatar } from '../LetterAvatar';

type AccountHeadingProps = { name: string; children: ReactNode };

export function AccountHeading({ name, children }: AccountHeadingProps): ReactNode {
  return (
    <View style={[shared.centre, shared.stack, styles.heading]}>
      <LetterAvatar name={name} size={80} />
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
