// The backup file's outer layer: a line of JSON, then the body. See docs/backup-format.md.
import { gcm } from '@noble/ciphers/aes.js';
import { pbkdf2Async } from '@noble/hashes/pbkdf2.js';
import { sha256 as hmacHash } from '@noble/hashes/sha2.js';
import { bytesToHex, concatBytes } from '@noble/hashes/utils.js';
import * as z from 'zod';

import type { PickedFile } from '../exports/types';
import type { Sha256 } from '../utils/digest';
import { BackupRefused, parseJson } from './problems';
import { BACKUP_VERSION } from './version';

export type Crypto = { sha256: Sha256; randomBytes(length: number): Uint8Array };

const FORMAT = 'fa-backup';
const ITERATIONS = 210_000;
const TAG_BYTES = 16;
const LONGEST_HEADER = 1024;
const LONGEST_BODY = 1024 ** 3;
const NEWLINE = 10;

const common = {
  format: z.literal(FORMAT),
  version: z.int().min(1).max(BACKUP_VERSION),
  length: z.int().min(0).max(LONGEST_BODY),
};
const headerSchema = z.discriminatedUnion('encrypted', [
  z.object({ ...common, encrypted: z.literal(false), sha256: z.string() }),
  z.object({
    ...common,
    encrypted: z.literal(true),
    salt: z.base64().length(24),
    nonce: z.base64().length(16),
  }),
]);
type Header = z.infer<typeof headerSchema>;

export type SealedBackup = { header: Header; headerLine: Uint8Array; body: Uint8Array<ArrayBuffer> };

const toBase64 = (bytes: Uint8Array): string => btoa(String.fromCharCode(...bytes));
const fromBase64 = (text: string): Uint8Array =>
  Uint8Array.from(atob(text), (letter) => letter.charCodeAt(0));
const toLine = (header: Header): Uint8Array => new TextEncoder().encode(`${JSON.stringify(header)}\n`);

function deriveKey(password: string, salt: Uint8Array): Promise<Uint8Array> {
  // Keyboards differ in how they compose accents, and a backup moves between phones.
  return pbkdf2Async(hmacHash, password.normalize('NFC'), salt, { c: ITERATIONS, dkLen: 32, asyncTick: 30 });
}

/** An empty password leaves the body readable. */
export async function seal(
  body: Uint8Array<ArrayBuffer>,
  password: string,
  crypto: Crypto,
): Promise<Uint8Array> {
  const identity = { format: FORMAT, version: BACKUP_VERSION } as const;

  if (password === '') {
    const sha256 = bytesToHex(await crypto.sha256(body));
    return concatBytes(toLine({ ...identity, encrypted: false, sha256, length: body.length }), body);
  }

  const [salt, nonce] = [crypto.randomBytes(16), crypto.randomBytes(12)];
  const length = body.length + TAG_BYTES;
  const line = toLine({ ...identity, encrypted: true, salt: toBase64(salt), nonce: toBase64(nonce), length });
  return concatBytes(line, gcm(await deriveKey(password, salt), nonce, line).encrypt(body));
}

function parseHeader(start: Uint8Array): Pick<SealedBackup, 'header' | 'headerLine'> {
  if (!new TextDecoder().decode(start).includes(`"${FORMAT}"`)) {
    throw new BackupRefused('not-a-backup');
  }

  const headerLine = start.subarray(0, start.indexOf(NEWLINE) + 1);

  if (headerLine.length === 0) {
    throw new BackupRefused(start.length < LONGEST_HEADER ? 'cut-off' : 'damaged');
  }

  const json = parseJson(headerLine);

  if (z.validate(z.object({ version: z.number().gt(BACKUP_VERSION) }), json)) {
    throw new BackupRefused('newer-version');
  }

  const { data: header } = headerSchema.safeParse(json);

  if (!header) {
    throw new BackupRefused('damaged');
  }

  return { header, headerLine };
}

/** The header is checked first, so a large file that is no backup is not loaded. */
export async function readSealed(picked: PickedFile): Promise<SealedBackup> {
  const unreadable = (): never => {
    throw new BackupRefused('unreadable');
  };
  const file = await picked.open().catch(unreadable);

  try {
    const { header, headerLine } = parseHeader(
      await file.read(0, Math.min(file.size, LONGEST_HEADER)).catch(unreadable),
    );
    const length = file.size - headerLine.length;

    if (length !== header.length) {
      throw new BackupRefused(length < header.length ? 'cut-off' : 'damaged');
    }

    const body = new Uint8Array(await file.read(headerLine.length, length).catch(unreadable));
    return { header, headerLine, body };
  } finally {
    file.close();
  }
}

export async function unseal(sealed: SealedBackup, password: string, sha256: Sha256): Promise<Uint8Array> {
  const { header, headerLine, body } = sealed;

  if (!header.encrypted) {
    if (bytesToHex(await sha256(body)) !== header.sha256) {
      throw new BackupRefused('damaged');
    }

    return body;
  }

  const key = await deriveKey(password, fromBase64(header.salt));

  try {
    return gcm(key, fromBase64(header.nonce), headerLine).decrypt(body);
  } catch {
    throw new BackupRefused('wrong-password');
  }
}
