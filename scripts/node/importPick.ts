import { codeOf } from '../../src/exports/problems';
import { readPick } from '../../src/exports/readPick';
import type { PickedFile, Reading } from '../../src/exports/types';
import type { Answer } from '../../src/history/types';
import { countSkipped } from '../../src/history/warnings';
import type { Answers } from '../../src/importing/decision';
import { inspect } from '../../src/importing/inspect';
import type { PickDecision } from '../../src/importing/review';
import { savePick } from '../../src/importing/save';
import type { Database } from '../../src/storage/database';
import { createPace, type Pace } from '../../src/utils/pace';
import { nowInSeconds } from '../../src/utils/time';
import { sha256 } from './platform';

export type ImportResult = {
  status: 'saved' | 'duplicate' | 'blocked';
  problems: string[];
  /** The exact problem of a blocked export and the file that has it, or why its range is in doubt. */
  cause?: string;
  /** The app would have asked which export is newer. Here the dates decided. */
  orderUnknown?: true;
  exportedAt: string | null;
  skipped: number;
  readMs: number;
};

type ImportOptions = Answers & { answer?: Answer | null; now?: number; pace?: Pace };

export function toIso(time: number): string {
  return new Date(time * 1000).toISOString().replace('.000', '');
}

function resultOf({ blocker }: Reading, decision: PickDecision | undefined): Omit<ImportResult, 'readMs'> {
  if (!decision) {
    const cause = [blocker?.kind, blocker?.file].filter(Boolean).join(': ');
    return {
      status: 'blocked',
      problems: blocker ? [codeOf(blocker)] : [],
      cause,
      exportedAt: null,
      skipped: 0,
    };
  }

  const { judged, warnings, order } = decision;
  const read = { exportedAt: toIso(judged.exportedAt), skipped: countSkipped(judged) };

  if (decision.blocker === 'duplicate') {
    return { status: 'duplicate', problems: [], ...read };
  }

  if (decision.blocker) {
    return { status: 'blocked', problems: [decision.blocker], ...read };
  }

  const orderUnknown = (order.places.length > 0 && order.position === null) || undefined;
  return { status: 'saved', problems: warnings, cause: judged.doubt ?? undefined, orderUnknown, ...read };
}

/** What the Import screen does for a user who gives these answers for each export, and taps Save. */
export async function importPick(
  db: Database,
  pick: PickedFile[],
  options: ImportOptions = {},
): Promise<ImportResult[]> {
  const { now = nowInSeconds(), pace = createPace(), ...given } = options;
  const startMs = performance.now();
  const readings = await readPick(pick, { sha256, now, pace });
  const readMs = Math.round(performance.now() - startMs);

  const exports = readings.flatMap(({ checked }) => checked ?? []);
  const answers = exports.map((): Answers => ({ answer: 'notSure', ...given }));
  const inspection = await db.read((sql) => inspect(sql, exports, pace));
  const { decisions } = await savePick(db, inspection, answers, now, pace);

  // The blocked readings come last, and have no decision.
  return readings.map((reading, i) => ({ ...resultOf(reading, decisions[i]), readMs }));
}
