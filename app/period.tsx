import { Redirect, router, useLocalSearchParams } from 'expo-router';
import { useMemo, type ReactNode } from 'react';

import { EmptyState } from '../src/components/EmptyState';
import { AccountList } from '../src/components/lists/AccountList';
import { PushedScreen } from '../src/components/PushedScreen';
import { Segments } from '../src/components/Segments';
import { PERIOD_UNITS, periodsBetween } from '../src/history/periods';
import { useQuery } from '../src/hooks/useQuery';
import { useTexts } from '../src/hooks/useTexts';
import { periodName } from '../src/i18n/periodNames';
import { readTimeline } from '../src/storage/queries/timeSeries';

const SIDES = ['lostIn', 'gainedIn'] as const;

export default function PeriodScreen(): ReactNode {
  const texts = useTexts();
  const { t } = texts;
  const params = useLocalSearchParams<{ unit: string; start: string; side: string }>();
  const unit = PERIOD_UNITS.find((each) => each === params.unit);
  const kind = SIDES.find((each) => each === params.side) ?? 'lostIn';
  const start = Number(params.start);
  const firstExportAt = useQuery(readTimeline)?.exports[0].at ?? 0;
  const selection = useMemo(
    () => unit && periodsBetween(unit, start, start).map((period) => ({ kind, ...period }))[0],
    [unit, start, kind],
  );

  if (!unit || !selection) {
    return <Redirect href="/" />;
  }

  const empty =
    kind === 'lostIn' && selection.end <= firstExportAt ? (
      <EmptyState icon="help-outline" title={t('trend.beforeFirst')} body={t('trend.beforeFirstBody')} />
    ) : (
      <EmptyState icon="people-outline" title={t('lists.empty')} body={t('empty.other')} />
    );
  return (
    <PushedScreen title={periodName(texts, unit, selection)} list>
      <AccountList
        selection={selection}
        empty={empty}
        above={
          <Segments
            values={SIDES}
            current={kind}
            label={(side) => t(side === 'lostIn' ? 'home.left' : 'home.gained')}
            onChange={(side) => router.setParams({ side })}
          />
        }
      />
    </PushedScreen>
  );
}
