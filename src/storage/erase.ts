import type { Settings } from '../settings/settings';
import { createPace, type Pace } from '../utils/pace';
import type { Database, Sql } from './database';
import { clearDerived } from './derived/writeAccounts';
import { writeSettings } from './record/settings';

export async function clearAll(sql: Sql, settings: Settings, pace: Pace): Promise<void> {
  await clearDerived(sql, pace);

  for (const table of ['cleanup_actions', 'anchors', 'marks', 'own_actions', 'runs', 'snapshots']) {
    await pace.pause();
    await sql.exec(`DELETE FROM ${table}`);
  }

  await writeSettings(sql, settings);
}

/** Leaves only `settings`. `secure_delete` overwrites what is deleted, so nothing stays readable in the file. */
export async function eraseAll(db: Database, settings: Settings): Promise<void> {
  await db.write((sql) => clearAll(sql, settings, createPace()));
  // This only gives the space back. The data is gone whether it works or not.
  await db.read((sql) => sql.exec('VACUUM')).catch(() => undefined);
}
