import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { palette } from '../theme/palette';
import { shared } from '../theme/shared';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Tappable } from './Tappable';

type ChoiceRowProps = { label: string; chosen: boolean; onPress: () => void };

/** One answer to a question. */
export function ChoiceRow({ label, chosen, onPress }: ChoiceRowProps): ReactNode {
  return (
    <Tappable
      role="radio"
      aria-checked={chosen}
      onPress={onPress}
      style={[shared.line, styles.row, chosen && styles.chosen]}
    >
      <Icon
        name={chosen ? 'radio-button-on' : 'radio-button-off'}
        color={chosen ? 'accentInk' : 'mutedInk'}
      />
      <AppText kind="row" style={shared.fill}>
        {label}
      </AppText>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: {
    padding: 12,
    borderRadius: 12,
    borderWidth: 1.5,
    borderColor: palette.soft,
    backgroundColor: palette.page,
  },
  chosen: { borderColor: palette.accentInk },
});
