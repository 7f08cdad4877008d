// Two exports of one account share most seconds, whatever the names.
import { LISTS, UNDATED, type CheckedExport, type ExportFacts, type ListName } from '../exports/types';
import { inBatches, type Pace } from '../utils/pace';
import type { Delta } from './types';

type Overlap = { current: number; other: number; shared: number };
type Times = { from: number; to: number };

const ENOUGH_ENTRIES = 10;
const ENOUGH_FOLLOWS = 20;
const SHARE_OF_STRANGERS = 1 / 10;

async function countWithin(
  seconds: number[],
  times: Times,
  pace: Pace,
  among?: Set<number>,
): Promise<number> {
  const { from, to } = times;
  let count = 0;

  await inBatches(seconds.length, pace, (start, end) => {
    for (let i = start; i < end; i++) {
      const since = seconds[i];

      if (since >= from && since <= to && (!among || among.has(since))) {
        count++;
      }
    }
  });

  return count;
}

async function overlapOf(
  seconds: number[],
  change: Delta[ListName],
  times: Times,
  pace: Pace,
): Promise<Overlap> {
  const current = await countWithin(seconds, times, pace);
  const kept = current - (await countWithin(change.added.seconds, times, pace));
  const dropped = await countWithin(change.dropped.seconds, times, pace);
  const renamed = await countWithin(change.added.seconds, times, pace, new Set(change.dropped.seconds));
  return { current, other: kept + dropped, shared: kept + renamed };
}

function sum([a, b]: Overlap[]): Overlap {
  return { current: a.current + b.current, other: a.other + b.other, shared: a.shared + b.shared };
}

function sharesLittle({ current, other, shared }: Overlap): boolean {
  return shared <= Math.min(current, other) * SHARE_OF_STRANGERS;
}

/** `delta` is the change from the other export to the current one. */
export async function isAnotherAccount(
  { facts, lists }: CheckedExport,
  other: ExportFacts & { exportedAt: number },
  delta: Delta,
  pace: Pace,
): Promise<boolean> {
  const inCommonTime: Overlap[] = [];

  for (const list of LISTS) {
    const from = Math.max(facts[list].oldest ?? Infinity, other[list].oldest ?? Infinity);
    const to = Math.min(facts.fileDate, other.exportedAt);
    inCommonTime.push(await overlapOf(lists[list].seconds, delta[list], { from, to }, pace));
  }

  const together = sum(inCommonTime);
  const differTogether =
    Math.max(together.current, together.other) >= ENOUGH_FOLLOWS && sharesLittle(together);
  const differInOneList = inCommonTime.some(
    (overlap) => Math.min(overlap.current, overlap.other) >= ENOUGH_FOLLOWS && sharesLittle(overlap),
  );

  if (differTogether || differInOneList) {
    return true;
  }

  if (together.shared > 0) {
    return false;
  }

  const anyTime = { from: UNDATED + 1, to: Infinity };
  const ever = sum([
    await overlapOf(lists.followers.seconds, delta.followers, anyTime, pace),
    await overlapOf(lists.following.seconds, delta.following, anyTime, pace),
  ]);
  const neitherIsEmpty = Math.min(ever.current, ever.other) > 0;
  return neitherIsEmpty && Math.max(ever.current, ever.other) >= ENOUGH_ENTRIES && ever.shared === 0;
}
