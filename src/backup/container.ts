// The backup file's outer layer: a line of JSON, then the body. See docs/backup-format.md.
import { bytesToHex, concatBytes } from '@noble/hashes/utils.js';
import * as z from 'zod';

import type { PickedFile } from '../exports/types';
import type { Sha256 } from '../utils/digest';
import { createPace, type Pace } from '../utils/pace';
import { decrypt, encrypt, NONCE_BYTES, TAG_BYTES } from './cipher';
import { deriveKey, KEY_ROUNDS } from './passwordKey';
import { BackupRefused, parseJson } from './problems';
import { BACKUP_VERSION } from './version';

export type Crypto = { sha256: Sha256; randomBytes(length: number): Uint8Array };

const FORMAT = 'fa-backup';
const SALT_BYTES = 16;
/** Without a JIT, one round of the key takes as long as encrypting this many bytes. */
const BYTES_PER_KEY_ROUND = 130;
const LONGEST_HEADER = 1024;
const LONGEST_BODY = 1024 ** 3;
const NEWLINE = 10;

const toBase64 = (bytes: Uint8Array): string => btoa(String.fromCharCode(...bytes));
const fromBase64 = (text: string): Uint8Array =>
  Uint8Array.from(atob(text), (letter) => letter.charCodeAt(0));

const base64Of = (length: number): z.ZodType<string> =>
  z.string().refine((text) => z.validate(z.base64(), text) && fromBase64(text).length === length);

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
    salt: base64Of(SALT_BYTES),
    nonce: base64Of(NONCE_BYTES),
    length: common.length.min(TAG_BYTES),
  }),
]);
type Header = z.infer<typeof headerSchema>;

export type SealedBackup = { header: Header; headerLine: Uint8Array; body: Uint8Array<ArrayBuffer> };

const toLine = (header: Header): Uint8Array => new TextEncoder().encode(`${JSON.stringify(header)}\n`);

/** Shares the progress by the time that each step takes, so that the time left can be told from it. */
function splitPace(pace: Pace, bodyLength: number): { keyPace: Pace; cipherPace: Pace } {
  const keyShare = KEY_ROUNDS / (KEY_ROUNDS + bodyLength / BYTES_PER_KEY_ROUND);
  return { keyPace: pace.share(0, keyShare), cipherPace: pace.share(keyShare, 1) };
}

/** An empty password leaves the body readable. */
export async function seal(
  body: Uint8Array<ArrayBuffer>,
  password: string,
  crypto: Crypto,
  pace: Pace = createPace(),
): Promise<Uint8Array> {
  const identity = { format: FORMAT, version: BACKUP_VERSION } as const;

  if (password === '') {
    const sha256 = bytesToHex(await crypto.sha256(body));
    return concatBytes(toLine({ ...identity, encrypted: false, sha256, length: body.length }), body);
  }

  const salt = crypto.randomBytes(SALT_BYTES);
  const nonce = crypto.randomBytes(NONCE_BYTES);
  const length = body.length + TAG_BYTES;
  const line = toLine({ ...identity, encrypted: true, salt: toBase64(salt), nonce: toBase64(nonce), length });

  const { keyPace, cipherPace } = splitPace(pace, length);
  const key = await deriveKey(password, salt, keyPace);
  return concatBytes(line, await encrypt({ key, nonce, additionalData: line }, body, cipherPace));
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

/** Checks all that can be checked without the password, and the header before a large body is loaded. */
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

export async function unseal(
  sealed: SealedBackup,
  password: string,
  sha256: Sha256,
  pace: Pace,
): Promise<Uint8Array> {
  const { header, headerLine, body } = sealed;

  if (!header.encrypted) {
    if (bytesToHex(await sha256(body)) !== header.sha256) {
      throw new BackupRefused('damaged');
    }

    return body;
  }

  const { keyPace, cipherPace } = splitPace(pace, body.length);
  const key = await deriveKey(password, fromBase64(header.salt), keyPace);
  const plaintext = await decrypt(
    { key, nonce: fromBase64(header.nonce), additionalData: headerLine },
    body,
    cipherPace,
  );

  if (!plaintext) {
    throw new BackupRefused('wrong-password');
  }

  return plaintext;
}
