import type { Sql } from '../database';
import { VERSION_1 } from './version1';
import { VERSION_2 } from './version2';

/** Migration n takes a database from version n - 1 to n. A released one is never edited. */
const MIGRATIONS: readonly string[] = [VERSION_1, VERSION_2];

export class NewerDatabase extends Error {}

/** Runs inside the caller's transaction. */
export async function migrate(sql: Sql): Promise<void> {
  const [{ user_version: version }] = await sql.all<{ user_version: number }>('PRAGMA user_version');

  if (version > MIGRATIONS.length) {
    throw new NewerDatabase('The database is from a newer version of the app.');
  }

  for (let next = version; next < MIGRATIONS.length; next++) {
    await sql.exec(MIGRATIONS[next]);
    await sql.exec(`PRAGMA user_version = ${next + 1}`);
  }
}
