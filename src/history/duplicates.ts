import type { ExportFacts } from '../exports/types';
import { DAY } from '../utils/time';

function dayOf({ namedDate, fileDate }: ExportFacts): number {
  return Math.floor((namedDate ?? fileDate) / DAY);
}

/** Entry times alone prove nothing, since zipping an old export again renews them. */
function isFromAnotherDay(facts: ExportFacts, stored: ExportFacts): boolean {
  const bothAreDated = facts.namedDate !== null && !stored.dateEstimated;
  return bothAreDated && dayOf(facts) !== dayOf(stored) && facts.fileDate !== stored.fileDate;
}

/** The same two lists are the same export, unless they are a new one in which nothing changed. */
export function isAlreadyImported(facts: ExportFacts, stored: ExportFacts[]): boolean {
  return stored.some((other) => other.fileHash === facts.fileHash && !isFromAnotherDay(facts, other));
}
