import { ROW_TABLES, type BackupContents } from './contents';
import { type Pace } from '../utils/pace';
import { inCalls, inIdRanges, inOrder, insertRows, selectRows } from '../storage/bulk';
import type { Database, Sql, SqlValue } from '../storage/database';
import { deriveAll } from '../importing/replay';
import { clearAll } from '../storage/erase';
import { insertSnapshot, readSnapshotRecords } from '../storage/record/snapshots';

const TABLES = {
  runs: { table: 'runs', columns: ['list', 'name', 'since', 'first_position', 'end_position'] },
  ownActions: { table: 'own_actions', columns: ['snapshot_id', 'action', 'name', 'at'] },
  marks: { table: 'marks', columns: ['id', 'ignored'] },
  anchors: { table: 'anchors', columns: ['mark_id', 'list', 'name', 'since'] },
  cleanupActions: { table: 'cleanup_actions', columns: ['mark_id', 'at_ms'] },
};

export async function dumpAll(sql: Sql, pace: Pace): Promise<Omit<BackupContents, 'settings'>> {
  async function rowsOf<Row extends SqlValue[]>(key: keyof typeof TABLES): Promise<Row[]> {
    const { table, columns } = TABLES[key];
    const rows: Row[] = [];
    await inIdRanges(sql, table, pace, async (range) => {
      rows.push(...(await selectRows<Row>(sql, columns.join(), `${table} WHERE ${range}`)));
    });
    return rows;
  }

  return {
    snapshots: await readSnapshotRecords(sql),
    runs: await rowsOf('runs'),
    ownActions: await rowsOf('ownActions'),
    marks: await rowsOf('marks'),
    anchors: await rowsOf('anchors'),
    cleanupActions: await rowsOf('cleanupActions'),
  };
}

/** Replaces everything, settings included, in one transaction. */
export function restoreAll(db: Database, contents: BackupContents, pace: Pace): Promise<void> {
  return db.write(async (sql) => {
    await clearAll(sql, contents.settings, pace);

    for (const [index, record] of contents.snapshots.entries()) {
      await insertSnapshot(sql, record, index + 1);
    }

    for (const key of ROW_TABLES) {
      const { table, columns } = TABLES[key];
      const rows = contents[key];
      await inCalls(rows.length, pace.share(0, 0.2), (from, to) =>
        insertRows(sql, table, inOrder(...columns), rows.slice(from, to)),
      );
    }

    await deriveAll(sql, pace.share(0.2, 1));
  });
}
