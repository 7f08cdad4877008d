import { countHour, HOURLY_LIMIT } from '../cleanup/hourlyLimit';
import type { Database, Sql } from './database';
import { markOf } from './marks';
import { selectionSql } from './queries/selections';

export async function readLatestActions(sql: Sql): Promise<number[]> {
  const rows = await sql.all<{ at_ms: number }>(
    'SELECT at_ms FROM cleanup_actions ORDER BY at_ms DESC LIMIT ?',
    [HOURLY_LIMIT],
  );
  return rows.map((row) => row.at_ms);
}

/** Records Done, unless the hour is full or the account has left the queue, as on a double tap. */
export function recordDone(db: Database, accountId: number, nowMs: number): Promise<boolean> {
  return db.write(async (sql) => {
    if (countHour(await readLatestActions(sql), nowMs).unlocksAtMs !== null) return false;
    const queued = await sql.all(`SELECT 1 FROM (${selectionSql({ kind: 'cleanup' }).rows}) WHERE id = ?`, [
      accountId,
    ]);
    if (queued.length === 0) return false;
    await sql.run('INSERT INTO cleanup_actions (mark_id, at_ms) VALUES (?, ?)', [
      await markOf(sql, accountId),
      nowMs,
    ]);
    return true;
  });
}
