import { DAY, HOUR } from '../utils/time';
import type { ExportFacts, ListFacts, PerList } from './types';

/** In order of trust: Instagram's own name, its earlier name, and a date that the user put in a name. */
const DATED_NAMES = [
  /instagram-[^-/]+-(20\d\d)-(\d\d)-(\d\d)/i,
  /_(20\d\d)(\d\d)(\d\d)(?:_part_\d+)?(?: ?\(\d+\))?(?:\.zip$|\/|$)/i,
  /(20\d\d)-(\d\d)-(\d\d)/,
];

/** Noon UTC of the first day that the names state. */
export function dateInNames(names: string[]): number | null {
  for (const pattern of DATED_NAMES) {
    for (const name of names) {
      const [, year, month, day] = pattern.exec(name) ?? [];
      const noon = new Date(Date.UTC(+year, +month - 1, +day, 12));

      if (noon.getUTCMonth() === +month - 1) {
        return noon.getTime() / 1000;
      }
    }
  }

  return null;
}

function newestFollow(lists: PerList<ListFacts>): number | null {
  return Math.max(lists.followers.newest ?? 0, lists.following.newest ?? 0) || null;
}

/** An export is never older than its newest follow, nor from the future. */
export function clampExportDate(date: number, lists: PerList<ListFacts>, now: number): number {
  return Math.min(now, Math.max(date, newestFollow(lists) ?? 0));
}

/** `names` are those of the ZIP and its folder; `entryTime` is when the lists were put into it. */
export function dateExport(
  names: string[],
  entryTime: number | null,
  lists: PerList<ListFacts>,
  now: number,
): Pick<ExportFacts, 'fileDate' | 'dateEstimated' | 'namedDate'> {
  const noon = dateInNames(names);
  const newest = newestFollow(lists);
  let stated = noon;

  if (entryTime !== null) {
    const credible =
      noon === null ? entryTime >= (newest ?? 0) - DAY : Math.abs(entryTime - noon) <= 36 * HOUR;

    if (credible) {
      stated = entryTime;
    }
  }

  return {
    fileDate: clampExportDate(stated ?? newest ?? now, lists, now),
    dateEstimated: stated === null,
    namedDate: noon,
  };
}
