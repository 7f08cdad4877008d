import type { Sql } from '../database';
import { SCHEMA_1 } from './version1';

/** Migration n takes a database from version n - 1 to n. A released one is never edited. */
const MIGRATIONS: readonly string[] = [SCHEMA_1];

export class NewerDatabase extends Error {}

export async function migrate(
  sql: Sql,
  inTransaction: (work: () => Promise<void>) => Promise<void>,
): Promise<void> {
  const [{ user_version: version }] = await sql.all<{ user_version: number }>('PRAGMA user_version');

  if (version > MIGRATIONS.length) {
    throw new NewerDatabase('The database is from a newer version of the app.');
  }

  if (version === MIGRATIONS.length) {
    return;
  }

  await inTransaction(async () => {
    for (const migration of MIGRATIONS.slice(version)) {
      await sql.exec(migration);
    }

    await sql.exec(`PRAGMA user_version = ${MIGRATIONS.length}`);
  });
}
