import { bytesToHex, concatBytes } from '@noble/hashes/utils.js';

import type { Sha256 } from '../utils/digest';
import { inBatches, type Pace } from '../utils/pace';
import { DAY } from '../utils/time';
import { LISTS, UNDATED, type ListFacts, type Pairs, type PerList } from './types';

const HASH_BATCH = 10_000;

/** A follow dated over a day from now is a faulty entry, and must not date the whole export. */
export async function describeList(
  { seconds }: Pairs,
  now: number,
  pace: Pace,
): Promise<Omit<ListFacts, 'skipped'>> {
  const latest = now + DAY;
  let oldest = latest;
  let newest = UNDATED;
  const widen = (from: number, to: number): void => {
    for (let i = from; i < to; i++) {
      const since = seconds[i];

      if (since > newest && since <= latest) {
        newest = since;
      }

      if (since < oldest && since > 0) {
        oldest = since;
      }
    }
  };
  await inBatches(seconds.length, pace, widen);
  return newest === UNDATED
    ? { count: seconds.length, oldest: null, newest: null }
    : { count: seconds.length, oldest, newest };
}

/** Newest first, then by name. Exports come newest first, so mostly only shared seconds need sorting. */
async function inFixedOrder(pairs: Pairs, pace: Pace): Promise<Pairs> {
  const { seconds } = pairs;
  const names = pairs.names.slice();
  let newestFirst = true;
  let groupStart = 0;
  await inBatches(seconds.length, pace, (from, to) => {
    for (let i = from; i < to && newestFirst; i++) {
      const next = i + 1 < seconds.length ? seconds[i + 1] : -1;

      if (next === seconds[i]) {
        continue;
      }

      newestFirst = next < seconds[i];

      if (i > groupStart) {
        const group = names.slice(groupStart, i + 1).sort();

        for (let k = 0; k < group.length; k++) {
          names[groupStart + k] = group[k];
        }
      }

      groupStart = i + 1;
    }
  });

  if (newestFirst) {
    return { names, seconds };
  }

  const order = seconds.map((_, i) => i).sort((a, b) => seconds[b] - seconds[a]);
  await pace.rest();
  return inFixedOrder({ names: order.map((i) => names[i]), seconds: order.map((i) => seconds[i]) }, pace);
}

/**
 * The same two lists give the same hash, whatever their layout, order or packing.
 * Hashes are stored, so what goes into one must never change.
 */
export async function hashLists(lists: PerList<Pairs>, sha256: Sha256, pace: Pace): Promise<string> {
  const digests: Uint8Array[] = [];

  for (const list of LISTS) {
    const { names, seconds } = await inFixedOrder(lists[list], pace);
    const hashBatch = async (from: number, to: number): Promise<void> => {
      const batch = JSON.stringify([list, names.slice(from, to), seconds.slice(from, to)]);
      digests.push(await sha256(new TextEncoder().encode(batch)));
    };
    await inBatches(names.length, pace, hashBatch, HASH_BATCH);
  }

  return bytesToHex(await sha256(concatBytes(...digests)));
}
