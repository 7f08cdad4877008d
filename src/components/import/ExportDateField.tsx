import { useState, type ReactNode } from 'react';

import { clampExportDate } from '../../exports/exportDate';
import type { ExportFacts } from '../../exports/types';
import { dateOnDay } from '../../history/order';
import type { Edits } from '../../hooks/usePickReview';
import { useTexts } from '../../hooks/useTexts';
import { nowInSeconds } from '../../utils/time';
import { AppText } from '../AppText';
import { FactRow } from '../FactRow';
import { MomentField } from '../MomentField';

type ExportDateFieldProps = { facts: ExportFacts; value: number; onEdit: (edits: Edits) => void };

export function ExportDateField({ facts, value, onEdit }: ExportDateFieldProps): ReactNode {
  const { t, format } = useTexts();
  const [now] = useState(nowInSeconds);
  const [isInvalid, setInvalid] = useState(false);
  const earliest = clampExportDate(0, facts, now);

  function handleChange(day: Date): void {
    setInvalid(false);
    // A new date may settle the order, or raise the question anew.
    onEdit({ exportedAt: dateOnDay(facts, day, now), position: undefined, dateIsInvalid: false });
  }

  function handleInvalid(): void {
    setInvalid(true);
    onEdit({ dateIsInvalid: true });
  }

  return (
    <>
      <FactRow label={t('import.date')}>
        <MomentField
          mode="date"
          label={t('import.date')}
          value={new Date(value * 1000)}
          earliest={new Date(earliest * 1000)}
          latest={new Date(now * 1000)}
          onChange={handleChange}
          onInvalid={handleInvalid}
        />
      </FactRow>
      {isInvalid && (
        <AppText kind="chip" color="danger" role="alert">
          {t('import.dateInvalid', { date: format.date(earliest) })}
        </AppText>
      )}
    </>
  );
}
