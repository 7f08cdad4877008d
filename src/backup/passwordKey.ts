import { hmac } from '@noble/hashes/hmac.js';
import { _SHA256, sha256 } from '@noble/hashes/sha2.js';

import { inBatches, type Pace } from '../utils/pace';

export const KEY_ROUNDS = 210_000;

/** About 6 ms without a JIT. */
const ROUNDS_PER_BATCH = 100;
const FIRST_BLOCK = Uint8Array.of(0, 0, 0, 1);

const BLOCK_BYTES = 64;
const DIGEST_BYTES = 32;
const DIGEST_WORDS = 8;
const END_OF_MESSAGE = 0x80;

/**
 * The inner or the outer hash of an HMAC, which has taken in its key. Each round hashes one digest, so the
 * block is padded once, and the library's checks, copies and wipes around its compression are saved.
 */
class KeyedHash extends _SHA256 {
  private readonly keyedState = new Int32Array(DIGEST_WORDS);

  constructor(keyed: _SHA256) {
    super();
    keyed._cloneInto(this);
    this.keyedState.set(this.S);
  }

  /** Replaces the digest at the start of a padded block with its hash, and gives that as words. */
  rehash(block: DataView): Int32Array {
    const words = this.S;
    words.set(this.keyedState);
    this.process(block, 0);

    for (let word = 0; word < DIGEST_WORDS; word++) {
      block.setInt32(word * 4, words[word]);
    }

    return words;
  }
}

/** SHA-256's last block for a message of the key's block and one digest. */
function paddedBlock(digest: Uint8Array): DataView {
  const bytes = new Uint8Array(BLOCK_BYTES);
  bytes.set([...digest, END_OF_MESSAGE]);

  const block = new DataView(bytes.buffer);
  block.setUint32(BLOCK_BYTES - 4, (BLOCK_BYTES + DIGEST_BYTES) * 8);
  return block;
}

/**
 * PBKDF2-SHA256 (RFC 8018, section 5.2) for a key of one 32-byte block. The library's own loop reports no
 * progress and cannot be cancelled.
 */
export async function deriveKey(password: string, salt: Uint8Array, pace: Pace): Promise<Uint8Array> {
  // Keyboards differ in how they compose accents, and a backup moves between phones.
  const keyed = hmac.create(sha256, new TextEncoder().encode(password.normalize('NFC')));
  const inner = new KeyedHash(keyed.iHash);
  const outer = new KeyedHash(keyed.oHash);
  const key = keyed.update(salt).update(FIRST_BLOCK).digest();
  const block = paddedBlock(key);
  const laterRounds = new Int32Array(DIGEST_WORDS);

  function runRounds(from: number, to: number): void {
    for (let round = from; round < to; round++) {
      inner.rehash(block);
      const words = outer.rehash(block);

      for (let word = 0; word < DIGEST_WORDS; word++) {
        laterRounds[word] ^= words[word];
      }
    }
  }

  await inBatches(KEY_ROUNDS - 1, pace, runRounds, ROUNDS_PER_BATCH);

  const keyView = new DataView(key.buffer, key.byteOffset);
  laterRounds.forEach((value, word) => keyView.setInt32(word * 4, keyView.getInt32(word * 4) ^ value));
  return key;
}
