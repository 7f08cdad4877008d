import type { ExportFacts } from '../../exports/types';
import type { JudgedSnapshot, Snapshot, Verdict } from '../../history/types';
import type { Sql } from '../database';

type SnapshotRecord = Pick<Snapshot, 'id' | 'exportedAt' | 'importedAt' | 'allTime'> & {
  facts: ExportFacts;
};

type Row = Omit<SnapshotRecord, 'facts' | 'allTime'> & {
  position: number;
  allTime: number;
  facts: string;
  verdict: string | null;
};

function readRows(sql: Sql, ending: string = 'ORDER BY position'): Promise<Row[]> {
  return sql.all<Row>(`
    SELECT id, position, exported_at AS exportedAt, imported_at AS importedAt, all_time AS allTime, facts, verdict
    FROM snapshots ${ending}`);
}

function toSnapshot({ facts, verdict, allTime, ...row }: Row): JudgedSnapshot {
  return { ...JSON.parse(facts), ...JSON.parse(verdict ?? '{}'), ...row, allTime: allTime === 1 };
}

/** Oldest first. */
export async function readSnapshots(sql: Sql): Promise<JudgedSnapshot[]> {
  return (await readRows(sql)).map(toSnapshot);
}

/** The latest snapshot and the one before it, as far as they exist. */
export async function readLatestSnapshots(sql: Sql): Promise<JudgedSnapshot[]> {
  return (await readRows(sql, 'ORDER BY position DESC LIMIT 2')).map(toSnapshot);
}

/** The snapshots without what is derived, oldest first. */
export async function readSnapshotRecords(sql: Sql): Promise<SnapshotRecord[]> {
  return (await readRows(sql)).map(({ id, exportedAt, importedAt, allTime, facts }) => ({
    id,
    exportedAt,
    importedAt,
    allTime: allTime === 1,
    facts: JSON.parse(facts),
  }));
}

export async function insertSnapshot(sql: Sql, record: SnapshotRecord, position: number): Promise<void> {
  await sql.run('UPDATE snapshots SET position = position + 1 WHERE position >= ?', [position]);
  await sql.run(
    'INSERT INTO snapshots (id, position, exported_at, imported_at, all_time, facts) VALUES (?, ?, ?, ?, ?, ?)',
    [
      record.id,
      position,
      record.exportedAt,
      record.importedAt,
      Number(record.allTime),
      JSON.stringify(record.facts),
    ],
  );
}

export async function removeSnapshot(sql: Sql, position: number): Promise<void> {
  await sql.run('DELETE FROM snapshots WHERE position = ?', [position]);
  await sql.run('UPDATE snapshots SET position = position - 1 WHERE position > ?', [position]);
}

export function writeVerdict(sql: Sql, id: number, verdict: Verdict): Promise<void> {
  return sql.run('UPDATE snapshots SET verdict = ? WHERE id = ?', [JSON.stringify(verdict), id]);
}
