import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { palette } from '../theme/palette';
import { shared } from '../theme/shared';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';

type ButtonProps = {
  label: string;
  onPress: () => void;
  look?: 'primary' | 'secondary' | 'danger' | 'link';
  icon?: IconName;
  disabled?: boolean;
};

const INK = { primary: 'ink', secondary: 'ink', danger: 'page', link: 'accentInk' } as const;

export function Button({ label, onPress, look = 'primary', icon, disabled }: ButtonProps): ReactNode {
  const color = disabled ? 'mutedInk' : INK[look];
  return (
    <Tappable
      onPress={onPress}
      disabled={disabled}
      style={[shared.centre, styles.button, styles[look], disabled && look !== 'link' && styles.secondary]}
    >
      {icon && <Icon name={icon} size={20} color={color} />}
      <AppText kind={look === 'link' ? 'chip' : 'button'} color={color} centred>
        {label}
      </AppText>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: 'row', gap: 8, borderRadius: 14, padding: 16 },
  primary: { backgroundColor: palette.accent },
  secondary: { backgroundColor: palette.field },
  danger: { backgroundColor: palette.danger },
  link: { paddingVertical: 8, paddingHorizontal: 10 },
});
