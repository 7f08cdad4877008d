import { codeOf } from '../../src/exports/problems';
import { readExport } from '../../src/exports/readExport';
import type { PickedFile } from '../../src/exports/types';
import { warningsOf } from '../../src/history/warnings';
import type { Database } from '../../src/storage/database';
import { saveExport } from '../../src/importing/save';
import { reviewExport } from '../../src/importing/review';
import { createPace, type Pace } from '../../src/utils/pace';
import { nowInSeconds } from '../../src/utils/time';
import { sha256 } from './platform';

export type ImportResult = {
  status: 'saved' | 'duplicate' | 'blocked';
  problems: string[];
  /** The exact problem of a blocked export, and the file that has it. */
  cause?: string;
  exportedAt: string | null;
  skipped: number;
  readMs: number;
};

type ImportOptions = { allTime?: boolean; now?: number; pace?: Pace };

export function toIso(time: number): string {
  return new Date(time * 1000).toISOString().replace('.000', '');
}

/** What the Import screen does for a user who accepts the report and taps Save. */
export async function importPick(
  db: Database,
  pick: PickedFile[],
  options: ImportOptions = {},
): Promise<ImportResult> {
  const { allTime = false, now = nowInSeconds(), pace = createPace() } = options;
  const startMs = performance.now();
  const { checked, blocker } = await readExport(pick, { sha256, now, pace });
  const readMs = Math.round(performance.now() - startMs);

  if (!checked) {
    const cause = [blocker.kind, blocker.file].filter(Boolean).join(': ');
    return { status: 'blocked', problems: [codeOf(blocker)], cause, exportedAt: null, skipped: 0, readMs };
  }

  const { facts } = checked;
  const choices = { exportedAt: facts.fileDate, allTime };
  const review = await db.read((sql) => reviewExport(sql, checked, choices, pace));
  const read = { exportedAt: toIso(facts.fileDate), skipped: facts.skipped, readMs };

  if (review.duplicate) {
    return { status: 'duplicate', problems: [], ...read };
  }

  if (review.otherAccount) {
    return { status: 'blocked', problems: ['other-account'], ...read };
  }

  await saveExport(db, checked, choices, now, pace);
  return { status: 'saved', problems: warningsOf({ ...facts, ...review }), ...read };
}
