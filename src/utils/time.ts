/** Times are Unix seconds throughout, as in the export, unless a name ends in `Ms`. */
export const HOUR = 3600;
export const DAY = 24 * HOUR;

export function nowInSeconds(): number {
  return Math.floor(Date.now() / 1000);
}

export function wholeDaysBetween(earlier: number, later: number): number {
  return Math.floor((later - earlier) / DAY);
}

/** How many local midnights lie between the two. */
export function calendarDaysBetween(earlier: number, later: number): number {
  return (Date.parse(isoDay(later)) - Date.parse(isoDay(earlier))) / 1000 / DAY;
}

/** YYYY-MM-DD in the local time zone. It runs for each row of a CSV, where dayjs is too slow. */
export function isoDay(time: number): string {
  const date = new Date(time * 1000);
  return new Date(date.getTime() - date.getTimezoneOffset() * 60_000).toISOString().slice(0, 10);
}
