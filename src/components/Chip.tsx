import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { palette } from '../theme/palette';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

type ChipProps = { label: string; icon?: IconName };

export function Chip({ label, icon }: ChipProps): ReactNode {
  return (
    <View style={styles.chip}>
      {icon && <Icon name={icon} size={16} />}
      <AppText kind="chip">{label}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    maxWidth: '100%',
    paddingHorizontal: 12,
    paddingVertical: 6,
    borderRadius: 15,
    backgroundColor: palette.hairline,
  },
});
