// A new follower falls in the period of its own second, a lost one in that of the export that shows it.
import { checkedFollowers } from './certainty';
import type { Ends } from './curve';
import type { Period } from './periods';
import type { JudgedSnapshot, Span } from './types';

/** The losses that a period's exports show, and the time in which they happened. */
export type PeriodLosses = Span & { count: number; atLeast: boolean };

export type TrendRow = Period & {
  gained: number;
  /** Followers who came then may have left unseen, or be out of an export's range. */
  gainedAtLeast: boolean;
  /** Null where no export shows who left. */
  lost: PeriodLosses | null;
  /** An estimate, since the losses' span is not quite the period. Null unless both sides are known. */
  net: number | null;
};

/** The losses that the export at `position` shows, and that happened in one span. */
export type ShownLosses = Ends & { position: number };

/** The exports of a period that have an earlier one to be compared with. */
export function comparedIn({ start, end }: Period, snapshots: JudgedSnapshot[]): JudgedSnapshot[] {
  return snapshots.filter(
    ({ position, exportedAt }) => position > 1 && exportedAt >= start && exportedAt < end,
  );
}

function lossesIn(period: Period, snapshots: JudgedSnapshot[], losses: ShownLosses[]): PeriodLosses | null {
  const compared = comparedIn(period, snapshots);

  if (compared.length === 0) {
    return null;
  }

  const previousOf = ({ position }: JudgedSnapshot): JudgedSnapshot => snapshots[position - 2];
  const [first, last] = [compared[0], compared[compared.length - 1]];
  const shown = losses.filter(({ position }) => position >= first.position && position <= last.position);

  return {
    count: shown.reduce((sum, { count }) => sum + count, 0),
    after: shown.reduce((earliest, { after }) => Math.min(earliest, after), previousOf(first).exportedAt),
    by: last.exportedAt,
    atLeast: compared.some((snapshot) => checkedFollowers(previousOf(snapshot), snapshot) !== null),
  };
}

/** Whether exports have shown everybody who followed in the period, and stayed until the next of them. */
function gainsAreKnown({ start, end }: Period, snapshots: JudgedSnapshot[]): boolean {
  const isMissed = (snapshot: JudgedSnapshot, i: number): boolean =>
    i > 0 && !snapshot.reachesBack && snapshot.exportedAt >= start && snapshots[i - 1].exportedAt < end;
  return start >= snapshots[0].exportedAt && !snapshots.some(isMissed);
}

/** `gained` has a count for each of the consecutive `periods`. */
export function trendRows(
  periods: Period[],
  gained: number[],
  snapshots: JudgedSnapshot[],
  losses: ShownLosses[],
): TrendRow[] {
  return periods.map((period, i) => {
    const { start, end } = period;
    const lost = lossesIn(period, snapshots, losses);
    const gainedAtLeast = !gainsAreKnown(period, snapshots);
    const hasNet =
      lost !== null && !lost.atLeast && !gainedAtLeast && lost.after >= (periods[i - 1] ?? period).start;
    return {
      start,
      end,
      gained: gained[i],
      gainedAtLeast,
      lost,
      net: hasNet ? gained[i] - lost.count : null,
    };
  });
}
