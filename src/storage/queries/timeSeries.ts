import { followerCurve, type CurvePoint } from '../../history/curve';
import type { EventKind } from '../../history/events';
import { periodsBetween, type Period, type PeriodUnit } from '../../history/periods';
import { comparedIn, trendRows, type ShownLosses, type TrendRow } from '../../history/trend';
import type { JudgedSnapshot } from '../../history/types';
import { DAY } from '../../utils/time';
import { LIST_ID, selectColumns } from '../bulk';
import type { Sql } from '../database';
import { readSnapshots } from '../record/snapshots';
import { countAccounts } from './accounts';

const FOLLOWERS = `follows WHERE list = ${LIST_ID.followers}`;

/** The chart's ranges, in days before the latest export. `tracked` is the time since the first. */
export const CHART_RANGES = { tracked: null, month: 30, year: 365, all: Infinity } as const;
export type ChartRange = keyof typeof CHART_RANGES;

const SHORTEST_CHART = 7 * DAY;

function readEnds(sql: Sql, kind: EventKind): Promise<ShownLosses[]> {
  return sql.all(
    `SELECT position, span_after AS after, span_by AS "by", count(*) AS count FROM events
     WHERE kind = ? GROUP BY position, span_after, span_by`,
    [kind],
  );
}

/** The time from the first follower to the latest export. */
export async function readLifetime(sql: Sql, snapshots: JudgedSnapshot[]): Promise<Period> {
  const [{ first }] = await sql.all<{ first: number | null }>(
    `SELECT (SELECT starts_at FROM ${FOLLOWERS} ORDER BY starts_at LIMIT 1) AS first`,
  );
  return {
    start: Math.min(first ?? Infinity, snapshots[0].exportedAt),
    end: snapshots[snapshots.length - 1].exportedAt,
  };
}

async function countStarts(sql: Sql, periods: Period[], condition: string): Promise<number[]> {
  const count = `(SELECT count(*) FROM ${FOLLOWERS} AND starts_at >= p.value->>0 AND starts_at < p.value->>1 AND ${condition})`;
  const bounds = JSON.stringify(periods.map(({ start, end }) => [start, end]));
  return (await selectColumns<{ counts: number[] }>(sql, { counts: count }, 'jsonb_each(?) p', [bounds]))
    .counts;
}

/** Newest first, from the latest export back to the first follower. */
export async function readTrend(sql: Sql, unit: PeriodUnit): Promise<TrendRow[]> {
  const snapshots = await readSnapshots(sql);

  if (snapshots.length === 0) {
    return [];
  }

  const { start, end } = await readLifetime(sql, snapshots);
  const periods = periodsBetween(unit, start, end);
  const gained = await countStarts(sql, periods, 'own_start');
  return trendRows(periods, gained, snapshots, await readEnds(sql, 'lost')).reverse();
}

/** `from` and `to` are the positions of the exports that show the losses and the unclear accounts. */
type PeriodDetail = Pick<TrendRow, 'lost' | 'gainedAtLeast'> & {
  from: number;
  to: number;
  unclear: number;
};

export async function readPeriod(sql: Sql, period: Period): Promise<PeriodDetail | null> {
  const snapshots = await readSnapshots(sql);

  if (snapshots.length === 0) {
    return null;
  }

  const positions = comparedIn(period, snapshots).map(({ position }) => position);
  const exports = { from: positions[0] ?? 0, to: positions.at(-1) ?? 0 };
  const [{ lost, gainedAtLeast }] = trendRows([period], [0], snapshots, await readEnds(sql, 'lost'));
  return {
    lost,
    gainedAtLeast,
    ...exports,
    unclear: await countAccounts(sql, { kind: 'unclear', ...exports }),
  };
}

/** The follower curve at these times, which are not after the latest export. */
export async function readCurve(
  sql: Sql,
  snapshots: JudgedSnapshot[],
  wanted: number[],
): Promise<CurvePoint[]> {
  const isWanted = new Set(wanted);
  const times = Array.from(
    Float64Array.from(new Set([...wanted, ...snapshots.map((each) => each.exportedAt)])).sort(),
  );
  const steps = times.map((time, i) => ({ start: i === 0 ? 0 : times[i - 1] + 1, end: time + 1 }));

  let total = 0;
  const begun = (await countStarts(sql, steps, '1')).map((count) => (total += count));
  const losses = await readEnds(sql, 'lost');
  const unclearEnds = await readEnds(sql, 'unclearEnd');
  return followerCurve({ times, begun, losses, unclearEnds, snapshots }).filter(({ at }) => isWanted.has(at));
}

/** One point for each day: at its last export, or else at its end. */
export async function readChart(sql: Sql, range: ChartRange): Promise<CurvePoint[]> {
  const snapshots = await readSnapshots(sql);

  if (snapshots.length === 0) {
    return [];
  }

  const { start, end } = await readLifetime(sql, snapshots);
  const days = CHART_RANGES[range];
  const from = Math.max(start, days === null ? snapshots[0].exportedAt : end - days * DAY);
  let passed = 0;

  const times = periodsBetween('day', Math.min(from, end - SHORTEST_CHART), end).map((day) => {
    while (passed < snapshots.length && snapshots[passed].exportedAt < day.end) {
      passed++;
    }

    const lastExportAt = snapshots[passed - 1]?.exportedAt ?? 0;
    return lastExportAt >= day.start ? lastExportAt : day.end - 1;
  });

  return readCurve(sql, snapshots, times);
}
