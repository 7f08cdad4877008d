import type { ReactNode } from 'react';
import { Pressable, StyleSheet, type PressableProps, type ViewProps } from 'react-native';

import { shared, TAP_TARGET } from '../theme/shared';

type TappableProps = Omit<PressableProps, 'style'> & Pick<ViewProps, 'style'>;

/** Large enough for a thumb, and shows that it is pressed. */
export function Tappable({ style, ...props }: TappableProps): ReactNode {
  return (
    <Pressable
      role="button"
      {...props}
      style={({ pressed }) => [styles.target, style, pressed && shared.pressed]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TAP_TARGET, minWidth: TAP_TARGET },
});
