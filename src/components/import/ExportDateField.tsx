import dayjs from 'dayjs';
import { useState, type ReactNode } from 'react';

import { clampExportDate } from '../../exports/exportDate';
import type { ExportFacts } from '../../exports/types';
import { useTexts } from '../../hooks/useTexts';
import { nowInSeconds } from '../../utils/time';
import { FactRow } from '../FactRow';
import { MomentField } from '../MomentField';

type ExportDateFieldProps = { facts: ExportFacts; value: number; onChange: (exportedAt: number) => void };

export function ExportDateField({ facts, value, onChange }: ExportDateFieldProps): ReactNode {
  const { t } = useTexts();
  const [now] = useState(nowInSeconds);
  const allowed = (time: number): number => clampExportDate(time, facts, now);
  const dayStart = (time: number | Date): number =>
    dayjs(typeof time === 'number' ? time * 1000 : time)
      .startOf('day')
      .unix();
  // The time of day is kept, so choosing the day that was read gives the date that was read.
  const onDay = (day: Date): number => allowed(dayStart(day) + facts.fileDate - dayStart(facts.fileDate));

  return (
    <FactRow label={t('import.date')}>
      <MomentField
        mode="date"
        label={t('import.date')}
        value={new Date(value * 1000)}
        earliest={new Date(allowed(0) * 1000)}
        latest={new Date(now * 1000)}
        onChange={(day) => onChange(onDay(day))}
      />
    </FactRow>
  );
}
