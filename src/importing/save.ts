// The ways in which the stored history changes. Each is one transaction.
import { clampExportDate } from '../exports/exportDate';
import type { CheckedExport } from '../exports/types';
import { Ledger } from '../history/ledger';
import { isAlreadyImported, positionAmong } from '../history/placement';
import { step } from '../history/step';
import type { Delta, JudgedSnapshot, Snapshot } from '../history/types';
import type { Pace } from '../utils/pace';
import type { Database, Sql } from '../storage/database';
import { clearAccounts, loadLedger, saveLedger } from '../storage/derived/ledger';
import { reattachMarks } from '../storage/record/marks';
import { insertLists, readDeltas, readLists, removeLists } from '../storage/record/runs';
import {
  insertSnapshot,
  readSnapshotRecords,
  readSnapshots,
  removeSnapshot,
  writeVerdict,
} from '../storage/record/snapshots';

/** What the user may decide about an export. */
export type Choices = Pick<Snapshot, 'exportedAt' | 'allTime'>;

const sizeOf = ({ followers, following }: Delta): number =>
  [followers, following].reduce(
    (sum, { gone, appeared }) => sum + gone.names.length + appeared.names.length,
    1,
  );

/** Steps through the last snapshots, one for each delta, and stores the outcome. */
async function advance(sql: Sql, ledger: Ledger, deltas: Delta[], pace: Pace): Promise<void> {
  const snapshots = await readSnapshots(sql);
  const judged: JudgedSnapshot[] = snapshots.slice(0, snapshots.length - deltas.length);
  const total = deltas.reduce((sum, delta) => sum + sizeOf(delta), 0);
  const stepping = pace.share(0, 0.35);
  let done = 0;

  for (const delta of deltas) {
    const snapshot = snapshots[judged.length];
    const stepPace = stepping.share(done / total, (done += sizeOf(delta)) / total);
    const verdict = await step(ledger, judged, snapshot, delta, stepPace);
    await writeVerdict(sql, snapshot.id, verdict);
    judged.push({ ...snapshot, ...verdict });
  }

  await saveLedger(sql, ledger, snapshots, pace.share(0.35, 0.98));
  await reattachMarks(sql, pace.share(0.98, 1));
  // The last chance to cancel before the commit.
  await pace.pause();
}

/** Rebuilds all that is derived from the runs. */
export async function replay(sql: Sql, pace: Pace): Promise<void> {
  await clearAccounts(sql, pace);
  const deltas = await readDeltas(sql, (await readSnapshots(sql)).length, pace.share(0, 0.15));
  await advance(sql, new Ledger(), deltas, pace.share(0.15, 1));
}

/** Stores an export, unless it is stored already, and says whether it did. */
export function saveExport(
  db: Database,
  { facts, lists }: CheckedExport,
  choices: Choices,
  now: number,
  pace: Pace,
): Promise<boolean> {
  return db.write(async (sql) => {
    const stored = await readSnapshots(sql);

    if (isAlreadyImported(facts, stored)) {
      return false;
    }

    const exportedAt = clampExportDate(choices.exportedAt, facts, now);
    const position = positionAmong(stored, exportedAt);
    const id = Math.max(0, ...stored.map((snapshot) => snapshot.id)) + 1;
    const delta = await insertLists(sql, lists, position, stored.length, pace.share(0, 0.25));
    await insertSnapshot(sql, { id, facts, exportedAt, allTime: choices.allTime, importedAt: now }, position);

    if (position <= stored.length) {
      await replay(sql, pace.share(0.25, 1));
    } else {
      await advance(sql, await loadLedger(sql, delta, pace.share(0.25, 0.3)), [delta], pace.share(0.3, 1));
    }

    return true;
  });
}

export function deleteSnapshot(db: Database, id: number, pace: Pace): Promise<void> {
  return db.write(async (sql) => {
    const stored = await readSnapshots(sql);
    const position = stored.find((snapshot) => snapshot.id === id)?.position;

    if (!position) {
      return;
    }

    await removeLists(sql, position, stored.length, pace.share(0, 0.1));
    await removeSnapshot(sql, position);
    await replay(sql, pace.share(0.1, 1));
  });
}

export function correctSnapshot(
  db: Database,
  id: number,
  choices: Choices,
  now: number,
  pace: Pace,
): Promise<void> {
  return db.write(async (sql) => {
    const records = await readSnapshotRecords(sql);
    const from = records.findIndex((record) => record.id === id) + 1;

    if (from === 0) {
      return;
    }

    const record = records[from - 1];
    const others = records.filter((other) => other !== record);
    const exportedAt = clampExportDate(choices.exportedAt, record.facts, now);
    const to = positionAmong(others, exportedAt, id);

    if (to !== from) {
      const lists = await readLists(sql, from, pace.share(0, 0.1));
      await removeLists(sql, from, records.length, pace.share(0.1, 0.2));
      await insertLists(sql, lists, to, others.length, pace.share(0.2, 0.3));
    }

    await removeSnapshot(sql, from);
    await insertSnapshot(sql, { ...record, exportedAt, allTime: choices.allTime }, to);
    await replay(sql, pace.share(0.3, 1));
  });
}
