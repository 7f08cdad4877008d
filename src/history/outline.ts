import { perList, type CheckedExport, type ListFacts } from '../exports/types';
import type { Extremes, Outline } from './types';

/** No rule counts further than this. */
export const OUTLINE_SIZE = 10;

function endsOf(ascending: Float64Array): Extremes {
  return {
    oldest: Array.from(ascending.subarray(0, OUTLINE_SIZE)),
    newest: Array.from(ascending.subarray(-OUTLINE_SIZE)).reverse(),
  };
}

export function extremesOf(seconds: number[]): Extremes {
  return endsOf(new Float64Array(seconds).sort());
}

/** Leaves out the undated follows, and those that are dated in the future. */
function datedExtremes(seconds: number[], { oldest, newest }: ListFacts): Extremes {
  const ascending = new Float64Array(seconds).sort();

  if (oldest === null || newest === null) {
    return extremesOf([]);
  }

  return endsOf(ascending.subarray(ascending.indexOf(oldest), ascending.lastIndexOf(newest) + 1));
}

export function outlineOf({ lists, facts }: CheckedExport): Outline {
  return perList((list) => datedExtremes(lists[list].seconds, facts[list]));
}
