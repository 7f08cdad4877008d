// The follower count over time: the follows begun by then, less those ended by then.
import { followersCertainty, weakest, type Certainty } from './certainty';
import type { JudgedSnapshot, Span } from './types';

/** Follows that ended in one span. */
export type Ends = Span & { count: number };

export type CurvePoint = { at: number; count: number; certainty: Certainty; isExport: boolean };

type CurveInput = {
  /** Ascending, up to the latest export, and with the date of every export among them. */
  times: number[];
  /** The follows begun by each time. */
  begun: number[];
  losses: Ends[];
  unclearEnds: Ends[];
  snapshots: JudgedSnapshot[];
};

/** The first index whose time is not before `time`. */
function indexFrom(times: number[], time: number): number {
  let [low, high] = [0, times.length];

  while (low < high) {
    const middle = (low + high) >> 1;

    if (times[middle] < time) {
      low = middle + 1;
    } else {
      high = middle;
    }
  }

  return low;
}

/** The sum at each time of amounts that each build up evenly over their span. */
function spread(times: number[], amounts: Ends[]): number[] {
  const sums = times.map(() => 0);
  const completed = times.map(() => 0);

  for (const { after, by, count } of amounts) {
    const end = indexFrom(times, by);
    completed[end] += count;

    for (let i = indexFrom(times, after); i < end; i++) {
      sums[i] += (count * (times[i] - after)) / (by - after);
    }
  }

  let total = 0;
  return sums.map((sum, i) => sum + (total += completed[i]));
}

/** Followers who were only away are missing from an export's own count. They go and return gradually too. */
function awaySpans(times: number[], counts: number[], snapshots: JudgedSnapshot[]): Ends[] {
  const spans: Ends[] = [];
  let after = snapshots[0].exportedAt;
  let awayBefore = 0;

  for (const snapshot of snapshots) {
    const by = snapshot.exportedAt;

    if (snapshot.checked || snapshot.position === snapshots.length) {
      const away = counts[indexFrom(times, by)] - snapshot.followerCount;
      spans.push({ after, by, count: away - awayBefore });
      [after, awayBefore] = [by, away];
    }
  }

  return spans;
}

export function followerCurve({ times, begun, losses, unclearEnds, snapshots }: CurveInput): CurvePoint[] {
  // An unclear end may be a rename, so it falls at the export, where its new name begins.
  const ended = spread(times, [...losses, ...unclearEnds.map((ends) => ({ ...ends, after: ends.by }))]);
  const counts = begun.map((count, i) => count - ended[i]);
  const away = spread(times, awaySpans(times, counts, snapshots));
  let passed = 0;

  return times.map((at, i) => {
    while (passed < snapshots.length && snapshots[passed].exportedAt <= at) {
      passed++;
    }

    const last: JudgedSnapshot | undefined = snapshots[passed - 1];
    const isExport = last?.exportedAt === at;
    let certainty = last ? followersCertainty(last) : 'atLeast';

    if (last && !isExport) {
      certainty = weakest('about', certainty, followersCertainty(snapshots[passed]));
    }

    return { at, count: Math.round(counts[i] - away[i]), certainty, isExport };
  });
}
