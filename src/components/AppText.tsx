import type { ReactNode } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { palette, type PaletteColor } from '../theme/palette';
import { typeStyles } from '../theme/type';

type AppTextProps = TextProps & { kind?: keyof typeof typeStyles; color?: PaletteColor; centred?: boolean };

export function AppText({ kind = 'body', color, centred, style, ...props }: AppTextProps): ReactNode {
  const colored = color && { color: palette[color] };
  return (
    <Text {...props} style={[typeStyles[kind], styles.text, colored, centred && styles.centred, style]} />
  );
}

const styles = StyleSheet.create({
  // Without the `minWidth`, a browser lets a long name push its neighbours off the screen.
  text: { flexShrink: 1, minWidth: 0, maxWidth: '100%' },
  centred: { textAlign: 'center' },
});
