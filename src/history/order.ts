// Puts an export among the others. A wrong order would turn newcomers into losses, so where the dates
// leave it open, the user decides.
import dayjs from 'dayjs';

import { clampExportDate } from '../exports/exportDate';
import type { ExportFacts } from '../exports/types';
import { HOUR } from '../utils/time';
import type { Snapshot } from './types';

type Dated = ExportFacts & Pick<Snapshot, 'exportedAt' | 'dateSet' | 'importedAt'>;

function possibleTimes(dated: Dated): { earliest: number; latest: number } {
  const { exportedAt, importedAt, namedDate } = dated;

  const between = (earliest: number, latest: number): { earliest: number; latest: number } => ({
    earliest: Math.min(exportedAt, clampExportDate(earliest, dated, importedAt)),
    latest: Math.max(exportedAt, clampExportDate(latest, dated, importedAt)),
  });

  if (dated.dateSet) {
    const day = dayjs.unix(exportedAt);
    return between(day.startOf('day').unix(), day.endOf('day').unix());
  }

  if (dated.dateEstimated) {
    return between(0, importedAt);
  }

  // Only the name gave the date, and a name has no time of day.
  if (dated.fileDate === namedDate) {
    return between(namedDate - 12 * HOUR, namedDate + 12 * HOUR - 1);
  }

  return { earliest: exportedAt, latest: exportedAt };
}

/** The position that its date gives an export: after all those that are not later. */
export function positionByDate(others: Dated[], exportedAt: number): number {
  return others.filter((other) => other.exportedAt <= exportedAt).length + 1;
}

/** Every position among the others that the files allow, in ascending order. */
export function possiblePositions(others: Dated[], current: Dated): number[] {
  const { earliest, latest } = possibleTimes(current);
  const times = others.map(possibleTimes);
  const certainlyOlder = times.map((other) => other.latest < earliest).lastIndexOf(true) + 1;
  const firstNewer = times.findIndex((other) => other.earliest > latest);
  const atMostOlder = firstNewer === -1 ? others.length : firstNewer;

  return Array.from({ length: atMostOlder - certainlyOlder + 1 }, (_, i) => certainlyOlder + i + 1);
}

/** Dates that rise in this order. Only those that must are moved, within what their files allow. */
export function datesInOrder(ordered: Dated[]): number[] {
  const limits = ordered.map((dated) => possibleTimes(dated).latest);

  for (let i = limits.length - 2; i >= 0; i--) {
    limits[i] = Math.min(limits[i], limits[i + 1] - 1);
  }

  let previous = -Infinity;

  return ordered.map(({ exportedAt }, i) => {
    // The newest export was most likely downloaded just before it was imported.
    const moved = i === ordered.length - 1 ? limits[i] : Math.ceil((previous + limits[i]) / 2);
    previous = exportedAt > previous ? Math.min(exportedAt, limits[i]) : moved;
    return previous;
  });
}

export function nearestInDate<T extends { exportedAt: number }>(others: T[], date: number): T | undefined {
  const distance = (other: T): number => Math.abs(other.exportedAt - date);
  return [...others].sort((a, b) => distance(a) - distance(b))[0];
}

/** The date that stands for a day which the user has chosen. It keeps the time of day that was read. */
export function dateOnDay(facts: ExportFacts, day: Date, now: number): number {
  const date = new Date(facts.fileDate * 1000);
  date.setFullYear(day.getFullYear(), day.getMonth(), day.getDate());
  return clampExportDate(date.getTime() / 1000, facts, now);
}
