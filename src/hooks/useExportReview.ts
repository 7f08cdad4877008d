import { useCallback, useState } from 'react';

import type { CheckedExport } from '../exports/types';
import { goHome } from '../navigation/routes';
import type { Sql } from '../storage/database';
import { saveExport, type Choices } from '../importing/save';
import { reviewExport, type Review } from '../importing/review';
import { createPace } from '../utils/pace';
import { nowInSeconds } from '../utils/time';
import { useData } from './useData';
import { useJob, type Job } from './useJob';
import { usePrompts } from './usePrompts';
import { useQuery } from './useQuery';
import { useTexts } from './useTexts';

type ExportReview = {
  review: Review | undefined;
  choices: Choices;
  dateConfirmed: boolean;
  canSave: boolean;
  job: Job;
  choose(change: Partial<Choices>): void;
  confirmDate(confirmed: boolean): void;
  save(): Promise<void>;
};

/** What stands between a checked export and Save. */
export function useExportReview(checked: CheckedExport): ExportReview {
  const { t } = useTexts();
  const { own } = useData();
  const { confirm } = usePrompts();
  const job = useJob();
  const [choices, setChoices] = useState<Choices>({ exportedAt: checked.facts.fileDate, allTime: false });
  const [dateConfirmed, confirmDate] = useState(false);
  const [saved, setSaved] = useState(false);
  const review = useQuery(
    useCallback(
      async (sql: Sql) => ({ ...(await reviewExport(sql, checked, choices, createPace())), choices }),
      [checked, choices],
    ),
  );

  async function save(): Promise<void> {
    const anyway = { label: t('import.anyway'), danger: true };

    if (
      review?.otherAccount &&
      !(await confirm(t('import.anywayQuestion'), t('import.anywayBody'), anyway))
    ) {
      return;
    }

    await job.start(async (pace) => {
      await saveExport(own, checked, choices, nowInSeconds(), pace);
      setSaved(true);
      goHome();
    });
  }

  return {
    // Once saved, the export would be its own duplicate.
    review: saved ? undefined : review,
    choices,
    dateConfirmed,
    canSave: review?.choices === choices && (dateConfirmed || !review.dateNeedsConfirming),
    job,
    choose(change) {
      setChoices({ ...choices, ...change });

      if (change.exportedAt !== undefined) {
        confirmDate(true);
      }
    },
    confirmDate,
    save,
  };
}
