import type { ReactNode } from 'react';
import { View } from 'react-native';

import { shared } from '../theme/shared';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';

type MenuRowProps = {
  icon: IconName;
  label: string;
  note?: string;
  warning?: string;
  danger?: boolean;
  onPress: () => void;
};

export function MenuRow({ icon, label, note, warning, danger, onPress }: MenuRowProps): ReactNode {
  const color = danger ? 'danger' : 'ink';
  return (
    <Tappable onPress={onPress} style={[shared.line, shared.ruled]}>
      <Icon name={icon} color={color} />
      <View style={shared.fill}>
        <AppText kind="row" color={color}>
          {label}
        </AppText>
        {note ? <AppText kind="note">{note}</AppText> : null}
        {warning ? (
          <AppText kind="note" color="caution">
            {warning}
          </AppText>
        ) : null}
      </View>
      <Icon name="chevron-forward" size={20} color="faint" />
    </Tappable>
  );
}
