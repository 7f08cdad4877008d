import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { TrendRow } from '../../history/trend';
import { useTexts } from '../../hooks/useTexts';
import { dayRange, hedged, signed } from '../../i18n/phrases';
import { palette } from '../../theme/palette';
import { shared } from '../../theme/shared';
import { AppText } from '../AppText';
import { Tappable } from '../Tappable';

/** `longest` is the count that fills one side. */
type TrendBarsProps = { row: TrendRow; title: string; note?: string; longest: number; onPress: () => void };

export function TrendBars({ row, title, note, longest, onPress }: TrendBarsProps): ReactNode {
  const texts = useTexts();
  const { t } = texts;
  const { lost, gained, gainedAtLeast, net } = row;
  const lostCount = lost?.count ?? 0;

  function figure(count: number, atLeast: boolean): string {
    if (count === 0 && atLeast) {
      return t('trend.unknown');
    }

    return hedged(texts, signed(texts, count), atLeast ? 'atLeast' : 'exact');
  }

  function bar(count: number, backgroundColor: string): ReactNode {
    return (
      count > 0 && <View style={[styles.bar, { width: `${(60 * count) / longest}%`, backgroundColor }]} />
    );
  }

  const lostFigure = figure(-lostCount, lost?.atLeast ?? true);
  const gainedFigure = figure(gained, gainedAtLeast);

  return (
    <Tappable
      accessibilityHint={t('trend.row', { lost: lostFigure, gained: gainedFigure })}
      onPress={onPress}
      style={[shared.ruled, styles.row]}
    >
      <View style={styles.line}>
        <AppText kind="row">{title}</AppText>
        {note ? <AppText kind="note">{note}</AppText> : null}
      </View>

      <View style={styles.bars}>
        <View style={[styles.side, styles.lostSide]}>
          {bar(lostCount, palette.danger)}
          <AppText
            kind={lostCount ? 'chip' : 'note'}
            color={lostCount ? 'danger' : 'mutedInk'}
            style={styles.count}
          >
            {lostFigure}
          </AppText>
        </View>
        <View style={styles.side}>
          {bar(gained, palette.accent)}
          <AppText
            kind={gained ? 'chip' : 'note'}
            color={gained ? 'accentInk' : 'mutedInk'}
            style={styles.count}
          >
            {gainedFigure}
          </AppText>
        </View>
      </View>

      {lost && (
        <View style={styles.line}>
          <AppText kind="note">{t('trend.covers', { span: dayRange(texts, lost.after, lost.by) })}</AppText>
          {net !== null && (
            <AppText kind="chip">
              {t('trend.net', { net: hedged(texts, signed(texts, net), 'about') })}
            </AppText>
          )}
        </View>
      )}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: { gap: 6 },
  line: {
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
