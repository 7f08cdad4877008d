// What an export can prove, once the user has answered or not. The check report and the stored history
// both get it from `judgeCoverage`.
import { perList, UNDATED, type ListFacts, type ListName, type PerList } from '../exports/types';
import {
  doubtEnd,
  doubtStart,
  followsGoBeyond,
  isTooSmallToJudge,
  type JudgedExport,
  type OutlinedExport,
} from './doubt';
import { extremesOf } from './outline';
import type { Answer, Coverage, DoubtCause, Extremes, Range } from './types';

const UNCUT: Range = { from: null, to: null };
/** The start of a range that covers nothing. */
const NEVER = Number.MAX_SAFE_INTEGER;

/** An undated follow could lie anywhere, so only an uncut list covers it. */
export function covers({ from, to }: Range, since: number): boolean {
  if (since === UNDATED) {
    return from === null && to === null;
  }

  return (from === null || since >= from) && (to === null || since <= to);
}

/** The yes to the question that this doubt raises. "I chose All time" says nothing of a missing file. */
export function confirmationOf(doubt: DoubtCause): Answer {
  return doubt === 'missingFile' ? 'allFiles' : 'allTime';
}

/** An export in doubt without an answer counts as cut, and the app asks. */
export function needsAnswer({ partial, answer }: Pick<JudgedExport, 'partial' | 'answer'>): boolean {
  return partial && answer !== 'notSure';
}

/**
 * The latest export comes first, since today's lists rest on it. Then comes the oldest cut one, whose yes
 * also settles those that start where it does. After its no, the others are not asked about.
 */
export function exportToAskAbout<Export extends JudgedExport>(exports: Export[]): Export | undefined {
  return [exports.at(-1), exports.find(({ partial }) => partial)].find((each) => each && needsAnswer(each));
}

function cutRange({ oldest, newest }: ListFacts, atStart: boolean, atEnd: boolean): Range {
  return { from: atStart ? (oldest ?? NEVER) : null, to: atEnd ? (newest ?? UNDATED) : null };
}

function cutRanges(current: OutlinedExport, atStart: boolean, atEnd: boolean): PerList<Range> {
  const followers = cutRange(current.followers, atStart, atEnd);

  // A part can end in the middle of a shared second.
  if (current.endsOnFullPart && followers.from !== null) {
    followers.from++;
  }

  // Since October 2025 a date range leaves the following list whole, which shows where it goes further.
  const followingIsWhole =
    followsGoBeyond(current, 'oldest') || (!atStart && followsGoBeyond(current, 'newest'));
  return { followers, following: followingIsWhole ? UNCUT : cutRange(current.following, atStart, atEnd) };
}

function standingAfter(current: OutlinedExport, range: Range, previous: JudgedExport | undefined): Extremes {
  const standingAt = (edge: keyof Extremes): number[] => {
    const carried = previous?.standing[edge].filter((since) => !covers(range, since)) ?? [];
    return extremesOf([...current.outline.followers[edge], ...carried])[edge];
  };
  return { oldest: standingAt('oldest'), newest: standingAt('newest') };
}

/** An entry that has become unreadable may be any of the follows that the export drops. */
export function hasMoreSkipped(
  current: PerList<ListFacts>,
  earlier: PerList<ListFacts>,
  list: ListName,
): boolean {
  return current[list].skipped > earlier[list].skipped;
}

export function judgeCoverage(current: OutlinedExport, earlier: JudgedExport[]): Coverage {
  const previous = earlier.at(-1);
  const startDoubt = doubtStart(current, earlier);
  const endDoubt = doubtEnd(current, earlier, startDoubt);
  const doubt = startDoubt ?? endDoubt;

  const partial = doubt !== null && current.answer !== confirmationOf(doubt) && current.answer !== 'allFiles';
  const range = partial ? cutRanges(current, startDoubt !== null, endDoubt !== null) : perList(() => UNCUT);

  function reachesBack(list: ListName): boolean {
    const { from, to } = range[list];
    return to === null && (from === null || (previous !== undefined && from <= previous.exportedAt));
  }

  function isComplete(list: ListName): boolean {
    return covers(range[list], UNDATED) || (reachesBack(list) && previous?.complete[list] === true);
  }

  const { oldest } = current.followers;
  return {
    doubt,
    partial,
    range,
    complete: perList(isComplete),
    checked: !partial && !(previous && hasMoreSkipped(current, previous, 'followers')),
    reachesBack: reachesBack('followers'),
    startsLater: doubt === null && oldest !== null && oldest > (previous?.followers.oldest ?? oldest),
    tooSmallToJudge: isTooSmallToJudge(current, earlier),
    standing: standingAfter(current, range.followers, previous),
  };
}

/** Judges exports that stand in date order. */
export function judgeInOrder<T extends OutlinedExport>(exports: T[]): (T & Coverage)[] {
  const judged: (T & Coverage)[] = [];

  for (const current of exports) {
    judged.push({ ...current, ...judgeCoverage(current, judged) });
  }

  return judged;
}
