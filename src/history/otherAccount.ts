import { LISTS, type ExportFacts, type PerList } from '../exports/types';
import { inBatches, type Pace } from '../utils/pace';

/** An export's facts with the seconds of its follows. */
type Sample = { facts: ExportFacts; exportedAt: number; seconds: PerList<number[]> };

/** Two exports of one account share most seconds in the time that both cover, whatever the names. */
export async function isAnotherAccount(a: Sample, b: Sample, pace: Pace): Promise<boolean> {
  const until = Math.min(a.exportedAt, b.exportedAt);
  let [countA, countB, shared] = [0, 0, 0];

  for (const list of LISTS) {
    const from = Math.max(a.facts[list].oldest ?? Infinity, b.facts[list].oldest ?? Infinity);
    const covered = (since: number): boolean => since >= from && since <= until;
    const known = new Set<number>();
    await inBatches(a.seconds[list].length, pace, (start, end) => {
      const seconds = a.seconds[list].slice(start, end).filter(covered);
      countA += seconds.length;

      for (let i = 0; i < seconds.length; i++) {
        known.add(seconds[i]);
      }
    });
    await inBatches(b.seconds[list].length, pace, (start, end) => {
      const seconds = b.seconds[list].slice(start, end).filter(covered);
      countB += seconds.length;

      for (let i = 0; i < seconds.length; i++) {
        if (known.has(seconds[i])) {
          shared++;
        }
      }
    });
  }

  return Math.max(countA, countB) >= 20 && shared <= Math.min(countA, countB) / 10;
}
