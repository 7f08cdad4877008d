import { useCallback, type ReactNode } from 'react';
import { useDispatch } from 'react-redux';

import { useAppState } from '../../hooks/useAppState';
import { useQuery } from '../../hooks/useQuery';
import { useTexts } from '../../hooks/useTexts';
import { CHART_RANGES, uiChanged, type ChartRange } from '../../state/slices';
import type { Sql } from '../../storage/database';
import { readChart } from '../../storage/queries/chart';
import { nowInSeconds } from '../../utils/time';
import { AppText } from '../AppText';
import { Section } from '../Section';
import { Segments } from '../Segments';
import { HistoryChart } from './HistoryChart';

type FollowerHistoryProps = { complete: boolean };

const RANGES = Object.keys(CHART_RANGES) as ChartRange[];

export function FollowerHistory({ complete }: FollowerHistoryProps): ReactNode {
  const { t } = useTexts();
  const dispatch = useDispatch();
  const range = useAppState((state) => state.ui.chartRange);
  const points = useQuery(
    useCallback((sql: Sql) => readChart(sql, CHART_RANGES[range], nowInSeconds()), [range]),
  );

  if (!points?.length) {
    return null;
  }

  return (
    <Section title={t('chart.title')}>
      <HistoryChart points={points} complete={complete} />
      <Segments
        values={RANGES}
        current={range}
        label={(each) => t(`chart.${each}`)}
        onChange={(chartRange) => dispatch(uiChanged({ chartRange }))}
      />
      <AppText kind="note">
        {t('chart.marks')} {points[0].beforeFirstExport && t('chart.dashed')}
      </AppText>
    </Section>
  );
}
