import dayjs from 'dayjs';
import isoWeek from 'dayjs/plugin/isoWeek';

dayjs.extend(isoWeek);

export const PERIOD_UNITS = ['week', 'month', 'year'] as const;
export type PeriodUnit = (typeof PERIOD_UNITS)[number];

const LENGTHS = {
  day: { months: 0, days: 1 },
  week: { months: 0, days: 7 },
  month: { months: 1, days: 0 },
  year: { months: 12, days: 0 },
};

/** From `start` up to but not including `end`. */
export type Period = { start: number; end: number };

/** The consecutive days, ISO weeks, months or years of the local time zone that cover `from` to `to`. */
export function periodsBetween(unit: PeriodUnit | 'day', from: number, to: number): Period[] {
  const first = dayjs.unix(from).startOf(unit === 'week' ? 'isoWeek' : unit);
  const [year, month, day] = [first.year(), first.month(), first.date()];
  const { months, days } = LENGTHS[unit];
  // Counted in calendar days from the first, so a clock change shifts nothing. dayjs's `add` is too slow here.
  const startOf = (n: number): number => new Date(year, month + n * months, day + n * days).getTime() / 1000;

  const periods: Period[] = [];

  for (let start = startOf(0); start <= to; start = periods[periods.length - 1].end) {
    periods.push({ start, end: startOf(periods.length + 1) });
  }

  return periods;
}

export function isoWeekOf(time: number): { year: number; week: number } {
  const day = dayjs.unix(time);
  return { year: day.isoWeekYear(), week: day.isoWeek() };
}
