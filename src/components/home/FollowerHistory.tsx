import { useCallback, type ReactNode } from 'react';
import { useDispatch } from 'react-redux';

import type { Snapshot } from '../../history/types';
import { useAppState } from '../../hooks/useAppState';
import { useQuery } from '../../hooks/useQuery';
import { useTexts } from '../../hooks/useTexts';
import { uiChanged } from '../../state/slices';
import type { Sql } from '../../storage/database';
import { CHART_RANGES, readChart, type ChartRange } from '../../storage/queries/timeSeries';
import { AppText } from '../AppText';
import { Section } from '../Section';
import { Segments } from '../Segments';
import { HistoryChart } from './HistoryChart';

type FollowerHistoryProps = {
  latest: Snapshot;
  /** Appears with the chart, which would otherwise push it away from under a finger. */
  below: ReactNode;
};

const RANGES = Object.keys(CHART_RANGES) as ChartRange[];

export function FollowerHistory({ latest, below }: FollowerHistoryProps): ReactNode {
  const { t } = useTexts();
  const dispatch = useDispatch();
  const chosen = useAppState((state) => state.ui.chartRange);

  const ranges = RANGES.filter((each) => each !== 'tracked' || latest.position > 1);
  const range = ranges.includes(chosen) ? chosen : 'all';
  const points = useQuery(useCallback((sql: Sql) => readChart(sql, range), [range]));

  if (!points) {
    return null;
  }

  if (points.length === 0) {
    return below;
  }

  const hasMinimums = points.some(({ certainty }) => certainty === 'atLeast');

  return (
    <>
      <Section title={t('chart.title')}>
        <HistoryChart points={points} />
        <Segments
          values={ranges}
          current={range}
          label={(each) => t(`chart.${each}`)}
          onChange={(chartRange) => dispatch(uiChanged({ chartRange }))}
        />
        <AppText kind="note">
          {t('chart.marks')} {hasMinimums && t('chart.dashed')}
        </AppText>
      </Section>
      {below}
    </>
  );
}
