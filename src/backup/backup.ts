import type { Settings } from '../settings/settings';
import type { Database } from '../storage/database';
import { dumpAll } from './restore';
import type { Sha256 } from '../utils/digest';
import type { Pace } from '../utils/pace';
import { seal, unseal, type Crypto, type SealedBackup } from './container';
import { decodeContents, encodeContents, type BackupContents } from './contents';

type BackupOptions = { settings: Settings; password: string; crypto: Crypto; pace: Pace };

export async function createBackup(
  db: Database,
  { settings, password, crypto, pace }: BackupOptions,
): Promise<Uint8Array> {
  const stored = await db.read((sql) => dumpAll(sql, pace));
  const file = await seal(await encodeContents({ ...stored, settings }, pace), password, crypto);
  await pace.rest(1);
  return file;
}

/** Decrypts and validates the whole backup, and stores nothing. */
export async function openBackup(
  sealed: SealedBackup,
  password: string,
  sha256: Sha256,
  pace: Pace,
): Promise<BackupContents> {
  return decodeContents(await unseal(sealed, password, sha256), sealed.header.version, pace);
}
