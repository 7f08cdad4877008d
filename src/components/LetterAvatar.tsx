import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { palette } from '../theme/palette';
import { shared } from '../theme/shared';
import { AppText } from './AppText';

type LetterAvatarProps = { name: string; size?: number };

/** An export has no pictures, so an account is shown by its first letter. */
export function LetterAvatar({ name, size = 44 }: LetterAvatarProps): ReactNode {
  const letter = /[a-z0-9]/.exec(name)?.[0].toUpperCase() ?? '@';
  return (
    <View
      aria-hidden
      style={[shared.centre, styles.circle, { width: size, height: size, borderRadius: size / 2 }]}
    >
      <AppText
        kind="button"
        color="accentInk"
        allowFontScaling={false}
        style={{ fontSize: size * 0.4, lineHeight: size * 0.5 }}
      >
        {letter}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { backgroundColor: palette.field },
});
