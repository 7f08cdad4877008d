import type { Settings } from '../settings/settings';
import type { Database } from '../storage/database';
import { dumpAll } from './restore';
import type { Sha256 } from '../utils/digest';
import type { Pace } from '../utils/pace';
import { seal, unseal, type Crypto, type SealedBackup } from './container';
import { decodeContents, encodeContents, type BackupContents } from './contents';

type BackupOptions = { settings: Settings; password: string; crypto: Crypto; pace: Pace };

/** With a password, this share of the time goes to the password, and the rest to the contents. */
const PASSWORD_SHARE = 0.96;

export async function createBackup(
  db: Database,
  { settings, password, crypto, pace }: BackupOptions,
): Promise<Uint8Array> {
  const contentsPace = password ? pace.share(0, 1 - PASSWORD_SHARE) : pace;
  const stored = await db.read((sql) => dumpAll(sql, contentsPace.share(0, 0.5)));
  const body = await encodeContents({ ...stored, settings }, contentsPace.share(0.5, 1));
  const file = await seal(body, password, crypto, pace.share(1 - PASSWORD_SHARE, 1));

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
  const { encrypted, version } = sealed.header;
  const body = await unseal(sealed, password, sha256, pace.share(0, PASSWORD_SHARE));
  const contents = await decodeContents(body, version, encrypted ? pace.share(PASSWORD_SHARE, 1) : pace);

  await pace.rest(1);
  return contents;
}
