import { useCallback, useMemo, useState } from 'react';
import { useDispatch } from 'react-redux';

import type { Reading } from '../exports/types';
import type { Answers } from '../importing/decision';
import { inspect } from '../importing/inspect';
import { review, type Review } from '../importing/review';
import { savePick } from '../importing/save';
import { goHome } from '../navigation/routes';
import { startedAfresh } from '../state/slices';
import type { Sql } from '../storage/database';
import { createPace } from '../utils/pace';
import { nowInSeconds } from '../utils/time';
import { useData } from './useData';
import { useJob, type Job } from './useJob';
import { useQuery } from './useQuery';

/** A date that is being typed may be no date, or one that the export cannot have. */
export type Edits = Answers & { dateIsInvalid?: boolean };

type PickReview = {
  /** Undefined while the exports are compared with the stored ones. */
  reviewed: Review | undefined;
  canSave: boolean;
  job: Job;
  edit(index: number, edits: Edits): void;
  save(): void;
};

/** What stands between the readings of a pick and Save. */
export function usePickReview(readings: Reading[]): PickReview {
  const { own } = useData();
  const dispatch = useDispatch();
  const job = useJob();
  const [now] = useState(nowInSeconds);
  const [saved, setSaved] = useState(false);

  const exports = useMemo(() => readings.flatMap(({ checked }) => checked ?? []), [readings]);
  const [edits, setEdits] = useState(() => exports.map((): Edits => ({})));
  const inspection = useQuery(useCallback((sql: Sql) => inspect(sql, exports, createPace()), [exports]));

  // Once saved, each export would be its own duplicate.
  const reviewed = inspection && !saved ? review(inspection, edits, now) : undefined;

  function edit(index: number, more: Edits): void {
    setEdits((before) => before.map((each, i) => (i === index ? { ...each, ...more } : each)));
  }

  function save(): void {
    void job.start(async (pace) => {
      if (inspection) {
        await savePick(own, inspection, edits, now, pace);
        setSaved(true);
        dispatch(startedAfresh('home'));
        goHome();
      }
    });
  }

  const canSave = reviewed?.canSave === true && !edits.some(({ dateIsInvalid }) => dateIsInvalid);
  return { reviewed, canSave, job, edit, save };
}
