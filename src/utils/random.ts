/** Gives whole numbers below `limit`. */
export type Random = (limit: number) => number;

/** A repeatable sequence for invented data, and for nothing secret. */
export function seededRandom(seed: number): Random {
  let state = seed;
  return (limit) => {
    state = (Math.imul(state, 1664525) + 1013904223) >>> 0;
    return Math.floor((state / 2 ** 32) * limit);
  };
}
