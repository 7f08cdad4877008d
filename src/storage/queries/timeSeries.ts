import { periodsBetween, type Period, type PeriodUnit } from '../../history/periods';
import { selectColumns } from '../bulk';
import type { Sql } from '../database';
import { HAS_OWN_START } from './selections';

/** `lost` is null before the first export, where losses are unknown. */
export type TrendRow = Period & { lost: number | null; gained: number };

/** An export, with the follows that it shows ended, and those of them that are certain losses. */
type ExportEnds = { at: number; ended: number; lost: number };

type Timeline = { firstFollowerAt: number; exports: ExportEnds[] };

/** Null with nothing stored. */
export async function readTimeline(sql: Sql): Promise<Timeline | null> {
  const ends = `SELECT count(*) FROM follows WHERE list = 0 AND ended_by = position AND last_seen IS NOT NULL`;
  const exports = await sql.all<ExportEnds>(
    `SELECT exported_at AS at, (${ends}) AS ended, (${ends} AND unclear = 0) AS lost FROM snapshots ORDER BY position`,
  );

  if (exports.length === 0) {
    return null;
  }

  const [{ first }] = await sql.all<{ first: number | null }>(
    'SELECT min(begins_at) AS first FROM follows WHERE list = 0',
  );
  return { firstFollowerAt: Math.min(first ?? Infinity, exports[0].at), exports };
}

async function countBegun(sql: Sql, periods: Period[], condition: string): Promise<number[]> {
  const count = `(SELECT count(*) FROM follows
    WHERE list = 0 AND begins_at >= p.value->>0 AND begins_at < p.value->>1 AND ${condition})`;
  const bounds = JSON.stringify(periods.map(({ start, end }) => [start, end]));
  return (await selectColumns<[number[]]>(sql, [count], 'json_each(?) p', [bounds]))[0];
}

/** Newest first, from the latest export back to the first follower. */
export async function readTrend(sql: Sql, unit: PeriodUnit): Promise<TrendRow[]> {
  const timeline = await readTimeline(sql);

  if (!timeline) {
    return [];
  }

  const { exports, firstFollowerAt } = timeline;
  const periods = periodsBetween(unit, firstFollowerAt, exports[exports.length - 1].at);
  const gained = await countBegun(sql, periods, HAS_OWN_START);

  let next = 0;
  const rows = periods.map(({ start, end }, i) => {
    let lost = 0;

    while (next < exports.length && exports[next].at < end) {
      lost += exports[next++].lost;
    }

    return { start, end, lost: next === 0 ? null : lost, gained: gained[i] };
  });
  return rows.reverse();
}

/** The follower count at each of the ascending times: follows begun by then, less those ended by then. */
export async function readCurve(sql: Sql, { exports }: Timeline, times: number[]): Promise<number[]> {
  const spans = times.map((time, i) => ({ start: i === 0 ? 0 : times[i - 1] + 1, end: time + 1 }));
  const begun = await countBegun(sql, spans, '1');
  let count = 0;
  let next = 0;
  return times.map((time, i) => {
    count += begun[i];

    while (next < exports.length && exports[next].at <= time) {
      count -= exports[next++].ended;
    }

    return count;
  });
}
