import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import { useCallback, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';

import { AppText } from '../../src/components/AppText';
import { Callout } from '../../src/components/Callout';
import { Segments } from '../../src/components/Segments';
import { TabScreen } from '../../src/components/TabScreen';
import { TrendBars } from '../../src/components/trend/TrendBars';
import { PERIOD_UNITS, type PeriodUnit } from '../../src/history/periods';
import type { TrendRow } from '../../src/history/trend';
import { useAppState } from '../../src/hooks/useAppState';
import { useQuery } from '../../src/hooks/useQuery';
import { useTexts } from '../../src/hooks/useTexts';
import { periodName } from '../../src/i18n/periodNames';
import { uiChanged } from '../../src/state/slices';
import type { Sql } from '../../src/storage/database';
import { readTrend } from '../../src/storage/queries/timeSeries';
import { readSnapshots } from '../../src/storage/record/snapshots';
import { shared } from '../../src/theme/shared';

type ShownTrend = { unit: PeriodUnit; rows: TrendRow[]; exportDates: number[] };

/** A period before the first export is left out unless somebody followed in it: it could only say "unknown". */
async function readShownTrend(sql: Sql, unit: PeriodUnit): Promise<ShownTrend> {
  const exportDates = (await readSnapshots(sql)).map(({ exportedAt }) => exportedAt);
  const rows = (await readTrend(sql, unit)).filter(({ gained, end }) => gained > 0 || end > exportDates[0]);
  return { unit, rows, exportDates };
}

export default function TrendScreen(): ReactNode {
  const texts = useTexts();
  const { t, format } = texts;
  const dispatch = useDispatch();
  const chosen = useAppState((state) => state.ui.trendUnit);
  const trend = useQuery(useCallback((sql: Sql) => readShownTrend(sql, chosen), [chosen]));
  const { unit = chosen, rows = [], exportDates = [] } = trend ?? {};
  const knownUntil = exportDates.at(-1) ?? Infinity;
  const longest = rows.reduce((most, row) => Math.max(most, row.lost?.count ?? 0, row.gained), 1);

  function openPeriod({ start, lost }: TrendRow): void {
    router.navigate({ pathname: '/period', params: { unit, start, side: lost?.count ? 'left' : 'gained' } });
  }

  /** Nothing is known of the days after the latest export. */
  function daysOf({ start, end }: TrendRow): string | undefined {
    if (knownUntil < end) {
      return t('trend.until', { date: format.day(knownUntil) });
    }

    return unit === 'week' ? `${format.day(start)} – ${format.day(end - 1)}` : undefined;
  }

  const header = (
    <View style={[shared.stack, styles.header]}>
      <Segments
        values={PERIOD_UNITS}
        current={chosen}
        label={(each) => t(`trend.${each}`)}
        onChange={(trendUnit) => dispatch(uiChanged({ trendUnit }))}
      />
      {exportDates.length === 1 ? (
        <Callout body={t('secondExport.trend')} />
      ) : (
        <AppText kind="note">{t('trend.note')}</AppText>
      )}
    </View>
  );
  return (
    <TabScreen title={t('tabs.trend')} list>
      <FlashList
        data={rows}
        keyExtractor={(row) => `${unit} ${row.start}`}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={shared.inset}
        ListHeaderComponent={header}
        renderItem={({ item }) => (
          <TrendBars
            row={item}
            title={periodName(texts, unit, item)}
            note={daysOf(item)}
            longest={longest}
            onPress={() => openPeriod(item)}
          />
        )}
      />
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  header: { paddingVertical: 10 },
});
