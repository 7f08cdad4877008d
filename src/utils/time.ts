/** Times are Unix seconds throughout, as in the export, unless a name ends in `Ms`. */
export const HOUR = 3600;
export const DAY = 24 * HOUR;

export function nowInSeconds(): number {
  return Math.floor(Date.now() / 1000);
}

export function wholeDaysBetween(earlier: number, later: number): number {
  return Math.floor((later - earlier) / DAY);
}
