// The side lists name people whom the history may never have seen. Only what explains an end is kept.
import { SIDE_LISTS, type CheckedExport, type SideListName } from '../../exports/types';
import type { OwnActions } from '../../history/types';
import type { Pace } from '../../utils/pace';
import { inCalls, inOrder, insertRows, lastIdIn } from '../bulk';
import type { Sql } from '../database';

export async function insertOwnActions(
  sql: Sql,
  snapshotId: number,
  sideLists: CheckedExport['sideLists'],
  pace: Pace,
): Promise<void> {
  for (const action of SIDE_LISTS) {
    const { names, seconds } = sideLists[action];

    await inCalls(names.length, pace, (from, to) => {
      const rows = names.slice(from, to).map((name, i) => [snapshotId, action, name, seconds[from + i]]);
      return insertRows(sql, 'own_actions', inOrder('snapshot_id', 'action', 'name', 'at'), rows);
    });
  }
}

/** Keeps the entries, from this id on, that are dated after the last listing of a run which has ended. */
export async function dropUnexplaining(sql: Sql, afterId: number): Promise<void> {
  if ((await lastIdIn(sql, 'own_actions')) <= afterId) {
    return;
  }

  await sql.exec(`
    CREATE TEMP TABLE unexplaining AS
    WITH ended AS MATERIALIZED (
      SELECT name, end_position, (SELECT exported_at FROM snapshots WHERE position = end_position - 1) AS listed_at
      FROM runs WHERE end_position IS NOT NULL AND name IN (SELECT name FROM own_actions WHERE id > ${afterId}))
    SELECT * FROM own_actions WHERE id > ${afterId} AND id NOT IN (
      SELECT o.id FROM ended JOIN own_actions o USING (name) JOIN snapshots s ON s.id = o.snapshot_id
      WHERE end_position <= s.position AND o.at > listed_at);

    UPDATE snapshots SET unfollows_kept_after = max(unfollows_kept_after, coalesce(
      (SELECT max(at) FROM unexplaining WHERE snapshot_id = snapshots.id AND action = 'unfollowed'), 0));
    DELETE FROM own_actions WHERE id IN (SELECT id FROM unexplaining);
    DROP TABLE unexplaining`);
}

export async function readOwnActions(sql: Sql, snapshotId: number): Promise<OwnActions> {
  const actions: OwnActions = { unfollowed: new Map(), blocked: new Map() };
  const rows = await sql.all<{ action: SideListName; name: string; at: number }>(
    'SELECT action, name, at FROM own_actions WHERE snapshot_id = ?',
    [snapshotId],
  );

  for (const { action, name, at } of rows) {
    actions[action].set(name, at);
  }

  return actions;
}
