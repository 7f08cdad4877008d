// AES-256-GCM (NIST SP 800-38D) from the library's CTR and GHASH. Its own `gcm` takes the whole body in
// one call, which without a JIT freezes the screen for half a second a megabyte.
import { ghash } from '@noble/ciphers/_polyval.js';
import { ctr } from '@noble/ciphers/aes.js';
import { equalBytes } from '@noble/ciphers/utils.js';

import { inBatches, type Pace } from '../utils/pace';

export const TAG_BYTES = 16;
export const NONCE_BYTES = 12;

/** `additionalData` is authenticated, and not encrypted. */
type Cipher = { key: Uint8Array; nonce: Uint8Array; additionalData: Uint8Array };

const BLOCK_BYTES = 16;
const PIECE_BYTES = 4096 * BLOCK_BYTES;
const TAG_COUNTER = 1;
const FIRST_BODY_COUNTER = 2;

function applyKeystream({ key, nonce }: Cipher, counter: number, bytes: Uint8Array): Uint8Array {
  const counterBlock = new Uint8Array(BLOCK_BYTES);
  counterBlock.set(nonce);
  new DataView(counterBlock.buffer).setUint32(NONCE_BYTES, counter);

  return ctr(key, counterBlock).encrypt(bytes);
}

/** Encrypts or decrypts `input` into the start of `output`, and gives the tag of `ciphertext`, one of the two. */
async function transform(
  cipher: Cipher,
  { input, output, ciphertext }: Record<'input' | 'output' | 'ciphertext', Uint8Array>,
  pace: Pace,
): Promise<Uint8Array> {
  const zeros = new Uint8Array(BLOCK_BYTES);
  const hashKey = ctr(cipher.key, zeros).encrypt(zeros);
  const hash = ghash.create(hashKey, input.length).update(cipher.additionalData);

  function transformPiece(from: number, to: number): void {
    output.set(
      applyKeystream(cipher, FIRST_BODY_COUNTER + from / BLOCK_BYTES, input.subarray(from, to)),
      from,
    );
    hash.update(ciphertext.subarray(from, to));
  }

  await inBatches(input.length, pace, transformPiece, PIECE_BYTES);

  const bitLengths = new DataView(new ArrayBuffer(BLOCK_BYTES));
  bitLengths.setBigUint64(0, BigInt(cipher.additionalData.length * 8));
  bitLengths.setBigUint64(8, BigInt(input.length * 8));

  return applyKeystream(cipher, TAG_COUNTER, hash.update(new Uint8Array(bitLengths.buffer)).digest());
}

/** Gives the ciphertext, followed by its tag. */
export async function encrypt(cipher: Cipher, plaintext: Uint8Array, pace: Pace): Promise<Uint8Array> {
  const output = new Uint8Array(plaintext.length + TAG_BYTES);
  const tag = await transform(cipher, { input: plaintext, output, ciphertext: output }, pace);

  output.set(tag, plaintext.length);
  return output;
}

/** Null if the tag does not fit: the key is wrong, or something was changed. */
export async function decrypt(cipher: Cipher, tagged: Uint8Array, pace: Pace): Promise<Uint8Array | null> {
  const ciphertext = tagged.subarray(0, -TAG_BYTES);
  const output = new Uint8Array(ciphertext.length);
  const tag = await transform(cipher, { input: ciphertext, output, ciphertext }, pace);

  return equalBytes(tag, tagged.subarray(-TAG_BYTES)) ? output : null;
}
