import { DAY, HOUR } from '../utils/time';

/** 02:00 on the month's nth Sunday, when US clocks change. */
function clockChange(year: number, month: number, nth: number): number {
  const first = new Date(Date.UTC(year, month, 1, 2));
  return first.getTime() / 1000 + (((7 - first.getUTCDay()) % 7) + 7 * (nth - 1)) * DAY;
}

/** Instagram writes a ZIP's DOS date and time on the US Pacific clock. Null where they are not set. */
export function pacificToUtc(date: number, time: number): number | null {
  const year = 1980 + (date >> 9);

  if (year === 1980) {
    return null;
  }

  const month = ((date >> 5) & 15) - 1;
  const clock = Date.UTC(year, month, date & 31, time >> 11, (time >> 5) & 63, (time & 31) * 2) / 1000;
  const summer = clock >= clockChange(year, 2, 2) && clock < clockChange(year, 10, 1);
  return clock + (summer ? 7 : 8) * HOUR;
}
