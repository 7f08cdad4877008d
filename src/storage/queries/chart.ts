import { DAY } from '../../utils/time';
import type { Sql } from '../database';
import { readCurve, readTimeline } from './timeSeries';

export type ChartPoint = {
  at: number;
  count: number;
  isExport: boolean;
  /** Before the first export the curve knows only those who stayed. */
  beforeFirstExport: boolean;
};

const EVEN_STEPS = 120;

/** The follower curve over the last `rangeDays`, sampled evenly and at each export. */
export async function readChart(sql: Sql, rangeDays: number, now: number): Promise<ChartPoint[]> {
  const timeline = await readTimeline(sql);

  if (!timeline) {
    return [];
  }

  const exportTimes = timeline.exports.map((each) => each.at);
  const end = Math.max(now, ...exportTimes);
  const start = Math.max(Math.min(timeline.firstFollowerAt, end - 7 * DAY), end - rangeDays * DAY);

  const even = Array.from({ length: EVEN_STEPS + 1 }, (_, i) =>
    Math.round(start + ((end - start) * i) / EVEN_STEPS),
  );
  const times = [...new Set([...even, ...exportTimes.filter((at) => at >= start)])].sort((a, b) => a - b);
  const counts = await readCurve(sql, timeline, times);
  return times.map((at, i) => ({
    at,
    count: counts[i],
    isExport: exportTimes.includes(at),
    beforeFirstExport: at < exportTimes[0],
  }));
}
