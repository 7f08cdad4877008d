// The slow half of a review: comparing picked exports with the stored ones. No choice of the user's changes it.
import type { CheckedExport } from '../exports/types';
import { compareLists } from '../history/delta';
import { isAlreadyImported } from '../history/duplicates';
import { nearestInDate } from '../history/order';
import { isAnotherAccount } from '../history/otherAccount';
import { outlineOf } from '../history/outline';
import type { JudgedSnapshot, Outline } from '../history/types';
import { countWrites } from '../storage/bulk';
import type { Sql } from '../storage/database';
import { compareWithRuns, type RunsComparison } from '../storage/record/readRuns';
import { readSnapshots } from '../storage/record/snapshots';
import type { Pace } from '../utils/pace';

export type Inspected = {
  checked: CheckedExport;
  outline: Outline;
  objection: 'duplicate' | 'other-account' | null;
  /** With the stored export nearest in date. Saving needs no second one if that is the previous export. */
  comparison?: RunsComparison;
};

/** It holds until the database's count of `writes` changes. */
export type Inspection = { writes: number; stored: JudgedSnapshot[]; exports: Inspected[] };

type Findings = Pick<Inspected, 'objection' | 'comparison'>;

async function compareWithNearest(
  sql: Sql,
  checked: CheckedExport,
  stored: JudgedSnapshot[],
  accepted: CheckedExport[],
  pace: Pace,
): Promise<Findings> {
  const picked = accepted.map(({ facts, lists }) => ({ ...facts, exportedAt: facts.fileDate, lists }));
  const nearest = nearestInDate([...stored, ...picked], checked.facts.fileDate);

  if (!nearest) {
    return { objection: null };
  }

  if ('lists' in nearest) {
    const delta = {
      followers: await compareLists(nearest.lists.followers, checked.lists.followers, pace),
      following: await compareLists(nearest.lists.following, checked.lists.following, pace),
    };
    return { objection: (await isAnotherAccount(checked, nearest, delta, pace)) ? 'other-account' : null };
  }

  const comparison = await compareWithRuns(sql, checked.lists, nearest.position, pace);
  const isOther = await isAnotherAccount(checked, nearest, comparison.delta, pace);
  return { objection: isOther ? 'other-account' : null, comparison };
}

/** `exports` are those of one pick, oldest first. Each is also compared with the ones before it. */
export async function inspect(sql: Sql, exports: CheckedExport[], pace: Pace): Promise<Inspection> {
  const stored = await readSnapshots(sql);
  const inspected: Inspected[] = [];

  for (const checked of exports) {
    const accepted = inspected.filter(({ objection }) => !objection).map((each) => each.checked);
    const isDuplicate = isAlreadyImported(checked.facts, [...stored, ...accepted.map(({ facts }) => facts)]);

    const findings: Findings = isDuplicate
      ? { objection: 'duplicate' }
      : await compareWithNearest(sql, checked, stored, accepted, pace);

    inspected.push({ checked, outline: outlineOf(checked), ...findings });
    await pace.rest();
  }

  return { writes: await countWrites(sql), stored, exports: inspected };
}
