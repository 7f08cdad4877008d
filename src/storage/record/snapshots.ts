import type { ExportFacts } from '../../exports/types';
import type { Choices, JudgedSnapshot, Outline, Snapshot, Verdict } from '../../history/types';
import type { Sql } from '../database';

/** A snapshot without what is derived. */
type SnapshotRecord = Omit<Snapshot, keyof ExportFacts | 'position'> & { facts: ExportFacts };

type Row = Omit<SnapshotRecord, 'facts' | 'dateSet'> & {
  position: number;
  dateSet: number;
  facts: string;
  outline: string | null;
  verdict: string | null;
};

function readRows(sql: Sql, ending: string = 'ORDER BY position'): Promise<Row[]> {
  return sql.all<Row>(`
    SELECT id, position, exported_at AS exportedAt, imported_at AS importedAt, date_set AS dateSet, answer,
      unfollows_kept_after AS unfollowsKeptAfter, facts, outline, verdict
    FROM snapshots ${ending}`);
}

/** A snapshot lacks its outline and its verdict only inside the transaction that derives them. */
function toSnapshot(row: Row): JudgedSnapshot {
  // Without a JIT this is several times faster than spreading.
  return Object.assign(JSON.parse(row.verdict ?? '{}'), JSON.parse(row.facts), {
    id: row.id,
    position: row.position,
    exportedAt: row.exportedAt,
    importedAt: row.importedAt,
    dateSet: row.dateSet === 1,
    answer: row.answer,
    unfollowsKeptAfter: row.unfollowsKeptAfter,
    outline: JSON.parse(row.outline ?? 'null'),
  });
}

/** Oldest first. */
export async function readSnapshots(sql: Sql): Promise<JudgedSnapshot[]> {
  return (await readRows(sql)).map(toSnapshot);
}

/** The latest snapshot and the one before it, as far as they exist. */
export async function readLatestSnapshots(sql: Sql): Promise<JudgedSnapshot[]> {
  return (await readRows(sql, 'ORDER BY position DESC LIMIT 2')).map(toSnapshot);
}

/** Oldest first. */
export async function readSnapshotRecords(sql: Sql): Promise<SnapshotRecord[]> {
  return (await readRows(sql)).map((row) => ({
    id: row.id,
    exportedAt: row.exportedAt,
    importedAt: row.importedAt,
    dateSet: row.dateSet === 1,
    answer: row.answer,
    unfollowsKeptAfter: row.unfollowsKeptAfter,
    facts: JSON.parse(row.facts),
  }));
}

export async function insertSnapshot(sql: Sql, record: SnapshotRecord, position: number): Promise<void> {
  await sql.run('UPDATE snapshots SET position = position + 1 WHERE position >= ?', [position]);
  await sql.run(
    `INSERT INTO snapshots (id, position, exported_at, imported_at, date_set, answer, unfollows_kept_after, facts)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?)`,
    [
      record.id,
      position,
      record.exportedAt,
      record.importedAt,
      Number(record.dateSet),
      record.answer,
      record.unfollowsKeptAfter,
      JSON.stringify(record.facts),
    ],
  );
}

export function updateSnapshot(
  sql: Sql,
  snapshot: Choices & { id: number },
  position: number,
): Promise<void> {
  const { id, exportedAt, dateSet, answer } = snapshot;
  return sql.run(
    'UPDATE snapshots SET position = ?, exported_at = ?, date_set = ?, answer = ? WHERE id = ?',
    [position, exportedAt, Number(dateSet), answer, id],
  );
}

export async function removeSnapshot(sql: Sql, position: number): Promise<void> {
  await sql.run('DELETE FROM snapshots WHERE position = ?', [position]);
  await sql.run('UPDATE snapshots SET position = position - 1 WHERE position > ?', [position]);
}

export function writeOutline(sql: Sql, id: number, outline: Outline): Promise<void> {
  return sql.run('UPDATE snapshots SET outline = ? WHERE id = ?', [JSON.stringify(outline), id]);
}

export function writeVerdict(sql: Sql, id: number, verdict: Verdict): Promise<void> {
  return sql.run('UPDATE snapshots SET verdict = ? WHERE id = ?', [JSON.stringify(verdict), id]);
}
