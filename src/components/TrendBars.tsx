import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTexts } from '../hooks/useTexts';
import type { TrendRow } from '../storage/queries/timeSeries';
import { palette } from '../theme/palette';
import { shared } from '../theme/shared';
import { AppText } from './AppText';
import { Tappable } from './Tappable';

/** `longest` is the count that fills one side. */
type TrendBarsProps = { row: TrendRow; title: string; note?: string; longest: number; onPress: () => void };

export function TrendBars({
  row: { lost, gained },
  title,
  note,
  longest,
  onPress,
}: TrendBarsProps): ReactNode {
  const { t, format } = useTexts();
  const signed = (sign: string, count: number): string =>
    count === 0 ? '0' : `${sign}${format.number(count)}`;
  const bar = (count: number, backgroundColor: string): ReactNode =>
    count > 0 && <View style={[styles.bar, { width: `${(60 * count) / longest}%`, backgroundColor }]} />;
  const spoken = t('trend.row', { lost: lost ?? t('trend.unknown'), gained });

  return (
    <Tappable accessibilityHint={spoken} onPress={onPress} style={[shared.ruled, styles.row]}>
      <View style={styles.titles}>
        <AppText kind="row">{title}</AppText>
        {note ? <AppText kind="note">{note}</AppText> : null}
      </View>
      <View style={styles.bars}>
        <View style={[styles.side, styles.lostSide]}>
          {bar(lost ?? 0, palette.danger)}
          <AppText kind={lost ? 'chip' : 'note'} color={lost ? 'danger' : 'mutedInk'} style={styles.count}>
            {lost === null ? t('trend.unknown') : signed('−', lost)}
          </AppText>
        </View>
        <View style={styles.side}>
          {bar(gained, palette.accent)}
          <AppText
            kind={gained ? 'chip' : 'note'}
            color={gained ? 'accentInk' : 'mutedInk'}
            style={styles.count}
          >
            {signed('+', gained)}
          </AppText>
        </View>
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: { gap: 6 },
  titles: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: 12,
  },
  bars: { flexDirection: 'row' },
  side: { flex: 1, flexDirection: 'row', alignItems: 'center' },
  lostSide: { flexDirection: 'row-reverse', borderRightWidth: 1, borderRightColor: palette.faint },
  bar: { minWidth: 3, height: 12, flexShrink: 1 },
  count: { flexShrink: 0, paddingHorizontal: 8 },
});
