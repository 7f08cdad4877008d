import { UNDATED, type ExportFacts, type ListName } from '../exports/types';
import { wholeDaysBetween } from '../utils/time';
import type { Coverage, CutSign, JudgedSnapshot, Snapshot } from './types';

type DatedExport = ExportFacts & Pick<Snapshot, 'exportedAt' | 'allTime'>;

/** Until then, a date range cut the following list too. */
const OCTOBER_2025 = Date.UTC(2025, 9, 1) / 1000;
const YEAR_DAYS = 366;
const MANY_FOLLOWERS = 20;
const TELLING_HEAD_START = 10;

function cutSigns(current: DatedExport, wasComplete: boolean, standing: number[]): CutSign[] {
  const { count, oldest } = current.followers;
  const age = (since: number): number => wholeDaysBetween(since, current.exportedAt);
  const reach = oldest === null ? 0 : age(oldest);
  const older =
    count === 0 ? standing : standing.filter((since) => since !== UNDATED && since < (oldest ?? 0));
  const overAYear = (since: number): boolean => since !== UNDATED && age(since) > YEAR_DAYS;
  const signs: CutSign[] = [];

  if (older.length >= 5 || (older.filter(overAYear).length >= 2 && reach <= YEAR_DAYS)) {
    signs.push('older-followers-gone');
  }

  if (!wasComplete || older.length > 0) {
    if (current.headStart >= TELLING_HEAD_START && (count >= MANY_FOLLOWERS || reach <= YEAR_DAYS)) {
      signs.push('following-starts-earlier');
    }

    const oneOrThreeYears = (reach >= 300 && reach <= YEAR_DAYS) || (reach >= 1066 && reach <= 1097);

    if (current.exportedAt < OCTOBER_2025 && count >= MANY_FOLLOWERS && oneOrThreeYears) {
      signs.push('round-range');
    }
  }

  if (current.endsOnFullPart) {
    signs.push('full-last-part');
  }

  return signs;
}

/**
 * `standing` has the seconds of followers that stood after the previous export. It must hold those
 * older than this export's oldest, and may leave out any others.
 */
export function judgeCoverage(
  current: DatedExport,
  previous: JudgedSnapshot | undefined,
  standing: number[],
): Coverage {
  const { oldest } = current.followers;
  const signs = cutSigns(current, previous?.complete ?? false, standing);
  const partial = signs.length > 0 && !current.allTime;
  const bridgesGap = previous !== undefined && oldest !== null && oldest <= previous.exportedAt;
  return {
    signs,
    partial,
    complete: !partial || (bridgesGap && previous.complete),
    startsLater: !partial && oldest !== null && oldest > (previous?.followers.oldest ?? oldest),
  };
}

/** The earliest second whose absence from this export's list means something. */
export function coveredFrom(current: ExportFacts, coverage: Coverage, list: ListName): number {
  if (!coverage.partial) {
    return UNDATED;
  }

  if (list === 'following' && current.headStart >= TELLING_HEAD_START) {
    return UNDATED;
  }

  // A part can end in the middle of a shared second.
  const margin = list === 'followers' && current.endsOnFullPart ? 1 : 0;
  return (current[list].oldest ?? Infinity) + margin;
}
