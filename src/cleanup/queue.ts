import { countHour, HOURLY_LIMIT } from './hourlyLimit';
import type { Database, Sql } from '../storage/database';
import { markOf } from '../storage/record/marks';
import { countAccounts, listAccounts, type ListedAccount } from '../storage/queries/accounts';
import { selectionSql } from '../storage/queries/selections';
import { readLatestSnapshots } from '../storage/record/snapshots';

type Cleanup = {
  /** Clean-up is closed while some followers are unknown. */
  open: boolean;
  next: ListedAccount | undefined;
  waiting: number;
  /** The latest actions, newest first. */
  actionsMs: number[];
};

async function readLatestActions(sql: Sql): Promise<number[]> {
  const rows = await sql.all<{ at_ms: number }>(
    'SELECT at_ms FROM cleanup_actions ORDER BY at_ms DESC LIMIT ?',
    [HOURLY_LIMIT],
  );
  return rows.map((row) => row.at_ms);
}

export async function readCleanup(sql: Sql, skipped: number): Promise<Cleanup> {
  const [latest] = await readLatestSnapshots(sql);
  return {
    open: latest?.complete ?? true,
    next: (await listAccounts(sql, { kind: 'cleanup' }, { limit: skipped + 1 }))[skipped],
    waiting: await countAccounts(sql, { kind: 'cleanup' }),
    actionsMs: await readLatestActions(sql),
  };
}

/** Records Done, unless the hour is full or the account has left the queue, as on a double tap. */
export function recordDone(db: Database, accountId: number, nowMs: number): Promise<boolean> {
  return db.write(async (sql) => {
    if (countHour(await readLatestActions(sql), nowMs).unlocksAtMs !== null) {
      return false;
    }

    const queued = await sql.all(`SELECT 1 FROM (${selectionSql({ kind: 'cleanup' }).rows}) WHERE id = ?`, [
      accountId,
    ]);

    if (queued.length === 0) {
      return false;
    }

    await sql.run('INSERT INTO cleanup_actions (mark_id, at_ms) VALUES (?, ?)', [
      await markOf(sql, accountId),
      nowMs,
    ]);
    return true;
  });
}
