import type { Database, Sql } from '../storage/database';
import { countAccounts, listAccounts, type ListedAccount } from '../storage/queries/accounts';
import { markOf } from '../storage/record/marks';
import { readLatestSnapshots } from '../storage/record/snapshots';
import { countHour, HOURLY_LIMIT } from './hourlyLimit';

export type Cleanup = {
  /** Clean-up is closed while some followers are unknown. */
  open: boolean;
  next: ListedAccount | undefined;
  /** How many accounts come before `next`. */
  skipped: number;
  waiting: number;
  /** The latest actions, newest first. */
  actionsMs: number[];
};

const QUEUE = { kind: 'cleanup' } as const;

async function readLatestActions(sql: Sql): Promise<number[]> {
  const rows = await sql.all<{ at_ms: number }>(
    'SELECT at_ms FROM cleanup_actions ORDER BY id DESC LIMIT ?',
    [HOURLY_LIMIT],
  );
  return rows.map((row) => row.at_ms);
}

export async function readCleanup(sql: Sql, skipped: number): Promise<Cleanup> {
  const [latest] = await readLatestSnapshots(sql);
  const head = await listAccounts(sql, QUEUE, { limit: skipped + 1 });

  return {
    open: latest?.complete.followers ?? true,
    next: head.at(skipped),
    skipped,
    waiting: await countAccounts(sql, QUEUE),
    actionsMs: await readLatestActions(sql),
  };
}

/**
 * Records Done, unless the hour is full or the account has left the queue, as on a double tap.
 * `limit` saves reading the whole queue, for a caller who knows that the account is among its first.
 */
export function recordDone(
  db: Database,
  accountId: number,
  nowMs: number,
  { limit }: { limit?: number } = {},
): Promise<boolean> {
  return db.write(async (sql) => {
    if (countHour(await readLatestActions(sql), nowMs).unlocksAtMs !== null) {
      return false;
    }

    const queue = await listAccounts(sql, QUEUE, { limit });

    if (!queue.some(({ id }) => id === accountId)) {
      return false;
    }

    const markId = await markOf(sql, accountId);
    await sql.run('INSERT INTO cleanup_actions (mark_id, at_ms) VALUES (?, ?)', [markId, nowMs]);
    return true;
  });
}

/** Takes back the account's latest Done. */
export function undoDone(db: Database, accountId: number): Promise<void> {
  return db.write(async (sql) => {
    await sql.run(
      'DELETE FROM cleanup_actions WHERE id = (SELECT max(id) FROM cleanup_actions WHERE mark_id = ?)',
      [await markOf(sql, accountId)],
    );
  });
}

/**
 * After the clock was set back, moves the actions that now lie in the future so that the latest is now,
 * and a break goes on where it was. None moves before the latest export, which would forget that it is Done.
 */
export function followClockBack(db: Database, nowMs: number): Promise<void> {
  return db.write(async (sql) => {
    const [latest] = await readLatestSnapshots(sql);
    const afterExportMs = ((latest?.exportedAt ?? 0) + 1) * 1000;

    // A clock that is behind the export is wrong itself, and no reason to change anything.
    if (nowMs < afterExportMs) {
      return;
    }

    const [{ aheadMs }] = await sql.all<{ aheadMs: number | null }>(
      'SELECT max(at_ms) - ? AS aheadMs FROM cleanup_actions',
      [nowMs],
    );
    await sql.run('UPDATE cleanup_actions SET at_ms = max(at_ms - ?, ?) WHERE at_ms > ?', [
      aheadMs,
      afterExportMs,
      nowMs,
    ]);
  });
}
