import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { palette } from '../theme/palette';
import { shared, TAP_TARGET } from '../theme/shared';
import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';

type RoundButtonProps = { icon: IconName; label: string; onPress: () => void };

export function RoundButton({ icon, label, onPress }: RoundButtonProps): ReactNode {
  return (
    <Tappable aria-label={label} onPress={onPress} style={[shared.centre, styles.button]}>
      <Icon name={icon} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: { borderRadius: TAP_TARGET / 2, backgroundColor: palette.field },
});
