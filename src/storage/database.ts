import { createQueue } from '../utils/queue';
import { migrate } from './migrations/migrate';

export type SqlValue = string | number | null;

/** The three calls that the app needs of SQLite. expo-sqlite and Node's driver each supply them. */
export type Sql = {
  exec(statements: string): Promise<void>;
  run(statement: string, params?: SqlValue[]): Promise<void>;
  all<Row>(statement: string, params?: SqlValue[]): Promise<Row[]>;
};

type Work<T> = (sql: Sql) => Promise<T>;

/** All access takes turns, so no query sees or joins another's open transaction. */
export type Database = {
  read<T>(work: Work<T>): Promise<T>;
  /** One transaction. Subscribers hear of it once it is committed. */
  write<T>(work: Work<T>): Promise<T>;
  subscribe(listener: () => void): () => void;
  /** Counts the commits since the database was opened. */
  revision(): number;
};

async function inTransaction<T>(sql: Sql, work: Work<T>): Promise<T> {
  try {
    await sql.exec('BEGIN IMMEDIATE');
    const result = await work(sql);
    await sql.exec('COMMIT');
    return result;
  } catch (error) {
    // After some errors, a full disk among them, SQLite has rolled back already and refuses this.
    await sql.exec('ROLLBACK').catch(() => undefined);
    throw error;
  }
}

/** `afterMigration` runs in the migration's transaction, so both happen or neither does. */
export async function openDatabase(sql: Sql, afterMigration: Work<void>): Promise<Database> {
  // Deleted rows are overwritten, and the rollback journal, unlike a WAL, keeps no copy after a commit.
  // Scratch data stays in memory, since Android gives SQLite no folder for it.
  await sql.exec(`
    PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON; PRAGMA temp_store = MEMORY;
    PRAGMA page_size = 16384; PRAGMA cache_size = -16000`);

  await inTransaction(sql, async () => {
    await migrate(sql);
    await afterMigration(sql);
  });

  const inTurn = createQueue();
  const listeners = new Set<() => void>();
  let revision = 0;
  return {
    read: (work) => inTurn(() => work(sql)),
    async write(work) {
      const result = await inTurn(() => inTransaction(sql, work));
      revision++;

      for (const listener of listeners) {
        listener();
      }

      return result;
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    revision: () => revision,
  };
}
