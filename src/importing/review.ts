import { perList, type CheckedExport } from '../exports/types';
import { judgeCoverage } from '../history/coverage';
import { isAnotherAccount } from '../history/otherAccount';
import { dateNeedsConfirming, isAlreadyImported, nearestInDate, positionAmong } from '../history/placement';
import type { Coverage } from '../history/types';
import type { Pace } from '../utils/pace';
import type { Sql } from '../storage/database';
import type { Choices } from './save';
import { readSeconds } from '../storage/record/runs';
import { readSnapshots } from '../storage/record/snapshots';

/** How a checked export stands to the stored ones, before it is saved. */
export type Review = Coverage & { duplicate: boolean; otherAccount: boolean; dateNeedsConfirming: boolean };

/** Enough of the oldest followers that stood after the export at `position` to judge the next one. */
async function oldestStanding(sql: Sql, position: number): Promise<number[]> {
  const rows = await sql.all<{ since: number }>(
    `SELECT since FROM follows WHERE +list = 0 AND first_seen <= ? AND (ended_by IS NULL OR ended_by > ?)
     ORDER BY since = 0, since LIMIT 5`,
    [position, position],
  );
  return rows.map((row) => row.since);
}

export async function reviewExport(
  sql: Sql,
  { facts, lists }: CheckedExport,
  choices: Choices,
  pace: Pace,
): Promise<Review> {
  const stored = await readSnapshots(sql);
  const { exportedAt } = choices;
  const before = positionAmong(stored, exportedAt) - 1;
  const duplicate = isAlreadyImported(facts, stored);
  const nearest = duplicate ? undefined : nearestInDate(stored, exportedAt);
  const otherAccount =
    nearest !== undefined &&
    (await isAnotherAccount(
      {
        facts: nearest,
        exportedAt: nearest.exportedAt,
        seconds: await readSeconds(sql, nearest.position, pace),
      },
      { facts, exportedAt, seconds: perList((list) => lists[list].seconds) },
      pace,
    ));

  return {
    ...judgeCoverage({ ...facts, ...choices }, stored[before - 1], await oldestStanding(sql, before)),
    duplicate,
    otherAccount,
    dateNeedsConfirming: dateNeedsConfirming(facts, stored),
  };
}
