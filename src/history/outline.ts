import { perList, type CheckedExport, type ListFacts } from '../exports/types';
import type { Extremes, Outline } from './types';

/** No rule counts further than this. */
export const OUTLINE_SIZE = 10;

export function extremesOf(seconds: ArrayLike<number>): Extremes {
  const ascending = new Float64Array(seconds).sort();
  return {
    oldest: Array.from(ascending.subarray(0, OUTLINE_SIZE)),
    newest: Array.from(ascending.subarray(-OUTLINE_SIZE)).reverse(),
  };
}

/** Leaves out the undated follows, and those that are dated in the future. */
function datedExtremes(seconds: number[], { oldest, newest }: ListFacts): Extremes {
  const ascending = new Float64Array(seconds).sort();

  if (oldest === null || newest === null) {
    return extremesOf([]);
  }

  return extremesOf(ascending.subarray(ascending.indexOf(oldest), ascending.lastIndexOf(newest) + 1));
}

export function outlineOf({ lists, facts }: CheckedExport): Outline {
  return perList((list) => datedExtremes(lists[list].seconds, facts[list]));
}
