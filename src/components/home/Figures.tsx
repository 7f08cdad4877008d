import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { palette, type PaletteColor } from '../../theme/palette';
import { AppText } from '../AppText';
import { Tappable } from '../Tappable';

export type Figure = {
  label: string;
  value: string;
  above?: string;
  color?: PaletteColor;
  onPress: () => void;
};

type FiguresProps = { figures: Figure[] };

/** Big numbers over small labels, parted by hairlines. */
export function Figures({ figures }: FiguresProps): ReactNode {
  return (
    <View style={styles.row}>
      {figures.map(({ label, value, above, color, onPress }) => (
        <Tappable key={label} onPress={onPress} style={styles.figure}>
          {above ? <AppText kind="note">{above}</AppText> : null}
          <AppText kind="figure" color={color}>
            {value}
          </AppText>
          <AppText kind="note" centred>
            {label}
          </AppText>
        </Tappable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 1, backgroundColor: palette.hairline },
  figure: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    padding: 4,
    backgroundColor: palette.page,
  },
});
