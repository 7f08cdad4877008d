import { hmac } from '@noble/hashes/hmac.js';
import { sha256 } from '@noble/hashes/sha2.js';

import { inBatches, type Pace } from '../utils/pace';

export const KEY_ROUNDS = 210_000;

/** About 35 ms without a JIT. */
const ROUNDS_PER_BATCH = 500;
const FIRST_BLOCK = Uint8Array.of(0, 0, 0, 1);

/**
 * PBKDF2-SHA256 (RFC 8018, section 5.2) for a key of one 32-byte block. The library's own loop over its
 * HMAC reports no progress, cannot be cancelled, and reads the clock in every round.
 */
export async function deriveKey(password: string, salt: Uint8Array, pace: Pace): Promise<Uint8Array> {
  // Keyboards differ in how they compose accents, and a backup moves between phones.
  const keyed = hmac.create(sha256, new TextEncoder().encode(password.normalize('NFC')));
  const reused = keyed.clone();
  const link = keyed.clone().update(salt).update(FIRST_BLOCK).digest();
  const key = link.slice();
  const linkWords = new Int32Array(link.buffer);
  const keyWords = new Int32Array(key.buffer);

  function runRounds(from: number, to: number): void {
    for (let round = from; round < to; round++) {
      keyed._cloneInto(reused).update(link).digestInto(link);

      for (let word = 0; word < keyWords.length; word++) {
        keyWords[word] ^= linkWords[word];
      }
    }
  }

  await inBatches(KEY_ROUNDS - 1, pace, runRounds, ROUNDS_PER_BATCH);
  return key;
}
