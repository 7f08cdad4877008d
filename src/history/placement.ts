import type { ExportFacts } from '../exports/types';
import { DAY } from '../utils/time';
import type { Snapshot } from './types';

type Placed = Pick<Snapshot, 'id' | 'exportedAt'>;

/** The position of a snapshot among the others: by date, and on a tie by order of import. */
export function positionAmong(others: Placed[], exportedAt: number, id: number = Infinity): number {
  const comesFirst = (other: Placed): boolean =>
    other.exportedAt < exportedAt || (other.exportedAt === exportedAt && other.id < id);
  return others.filter(comesFirst).length + 1;
}

export function nearestInDate<T extends Snapshot>(snapshots: T[], date: number): T | undefined {
  const distance = (snapshot: Snapshot): number => Math.abs(snapshot.exportedAt - date);
  return [...snapshots].sort((a, b) => distance(a) - distance(b))[0];
}

/** The same lists on another day are a new export in which nothing changed. */
export function isAlreadyImported(facts: ExportFacts, snapshots: Snapshot[]): boolean {
  const utcDay = (of: ExportFacts): number => Math.floor(of.fileDate / DAY);
  return snapshots.some(
    (stored) =>
      stored.fileHash === facts.fileHash && (facts.dateEstimated || utcDay(stored) === utcDay(facts)),
  );
}

/** A guessed date that would put the export among the stored ones could turn newcomers into losses. */
export function dateNeedsConfirming(facts: ExportFacts, snapshots: Snapshot[]): boolean {
  return facts.dateEstimated && snapshots.some((stored) => stored.exportedAt >= facts.fileDate);
}
