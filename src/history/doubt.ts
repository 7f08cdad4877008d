// An export does not state its date range. These rules say when its start or its end may be cut.
import type { ExportFacts } from '../exports/types';
import { DAY, wholeDaysBetween } from '../utils/time';
import type { Choices, Coverage, DoubtCause, Extremes, Outline } from './types';

export type OutlinedExport = ExportFacts & Pick<Choices, 'exportedAt' | 'answer'> & { outline: Outline };
export type JudgedExport = OutlinedExport & Coverage;

type Edge = keyof Extremes;

/** Instagram's ready-made ranges reach back three years at most. */
const LONGEST_RANGE_DAYS = 1097;
const YEAR_DAYS = 366;
/** A first follower this close to the mark of a range suggests that range. */
const NEAR_MARK_DAYS = 31;

const TELLING_DROPS = 3;
const TELLING_DROPS_WHEN_SMALL = 2;
const TELLING_FOLLOWS = 10;
const TELLING_DISTANCE = 30 * DAY;
const MANY_FOLLOWERS = 20;
const ENOUGH_ENTRIES = 10;

function countBeyond(extremes: Extremes, edge: Edge, second: number): number {
  return extremes[edge].filter((since) => (edge === 'oldest' ? since < second : since > second)).length;
}

/** How many of the followers who stood before lie beyond this export's oldest or newest. */
function countDropped(current: OutlinedExport, earlier: JudgedExport[], edge: Edge): number {
  const standing = earlier.at(-1)?.standing;
  const second = current.followers[edge];

  if (!standing) {
    return 0;
  }

  return second === null ? standing[edge].length : countBeyond(standing, edge, second);
}

/** Whether the following list goes on well beyond the oldest or the newest follower. */
export function followsGoBeyond({ followers, outline }: OutlinedExport, edge: Edge): boolean {
  const second = followers[edge];

  if (second === null) {
    return false;
  }

  const mark = edge === 'oldest' ? second - TELLING_DISTANCE : second + TELLING_DISTANCE;
  return countBeyond(outline.following, edge, mark) >= TELLING_FOLLOWS;
}

export function isTooSmallToJudge({ followers, following }: ExportFacts, earlier: JudgedExport[]): boolean {
  return followers.count + following.count < ENOUGH_ENTRIES && (earlier.at(-1)?.tooSmallToJudge ?? true);
}

/** The user is asked once: a believed export had the same edge, and nobody beyond it has been dropped. */
function wasSettled(current: OutlinedExport, earlier: JudgedExport[], edge: Edge): boolean {
  const hasSameEdge = (other: JudgedExport): boolean =>
    !other.partial && !other.tooSmallToJudge && other.followers[edge] === current.followers[edge];
  return countDropped(current, earlier, edge) === 0 && earlier.some(hasSameEdge);
}

function rangeSuggestedBy(ageDays: number): DoubtCause | null {
  const isNear = (markDays: number): boolean => ageDays <= markDays && ageDays >= markDays - NEAR_MARK_DAYS;

  if (isNear(YEAR_DAYS)) {
    return 'lastYear';
  }

  return isNear(LONGEST_RANGE_DAYS) ? 'lastThreeYears' : null;
}

export function doubtStart(current: OutlinedExport, earlier: JudgedExport[]): DoubtCause | null {
  const { count, oldest } = current.followers;
  const dropped = countDropped(current, earlier, 'oldest');

  if (current.endsOnFullPart) {
    return 'missingFile';
  }

  if (isTooSmallToJudge(current, earlier)) {
    return dropped >= TELLING_DROPS_WHEN_SMALL ? 'olderDropped' : null;
  }

  if (wasSettled(current, earlier, 'oldest')) {
    return null;
  }

  const ageDays = oldest === null ? 0 : wholeDaysBetween(oldest, current.exportedAt);
  const suggestedRange = rangeSuggestedBy(ageDays);

  if (suggestedRange) {
    return suggestedRange;
  }

  if (dropped >= TELLING_DROPS) {
    return 'olderDropped';
  }

  if (count >= MANY_FOLLOWERS && followsGoBeyond(current, 'oldest')) {
    return 'followsOlder';
  }

  return ageDays <= LONGEST_RANGE_DAYS ? 'recentStart' : null;
}

export function doubtEnd(
  current: OutlinedExport,
  earlier: JudgedExport[],
  startDoubt: DoubtCause | null,
): DoubtCause | null {
  const { count, newest } = current.followers;

  if (newest === null || wasSettled(current, earlier, 'newest')) {
    return null;
  }

  // A start that is cut at no usual mark suggests a custom range, which may well have an end too.
  const hasOddStart = startDoubt === 'olderDropped' || startDoubt === 'followsOlder';
  const mayBeCustom = hasOddStart && newest < current.exportedAt - TELLING_DISTANCE;

  if (countDropped(current, earlier, 'newest') >= (mayBeCustom ? 1 : TELLING_DROPS)) {
    return 'newerDropped';
  }

  return count >= MANY_FOLLOWERS && followsGoBeyond(current, 'newest') ? 'followsNewer' : null;
}
