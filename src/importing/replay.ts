// Derives the history from the record: all of it, or the step to the newest export alone.
import { LISTS } from '../exports/types';
import { judgeCoverage } from '../history/coverage';
import type { Ledger } from '../history/ledger';
import { changesEveryStanding } from '../history/relation';
import { step } from '../history/step';
import type { Delta, JudgedSnapshot } from '../history/types';
import type { Sql } from '../storage/database';
import { emptyLedger, loadLedger } from '../storage/derived/readAccounts';
import { insertUndisturbed } from '../storage/derived/undisturbed';
import { clearDerived, saveLedger } from '../storage/derived/writeAccounts';
import { reattachMarks } from '../storage/record/marks';
import { readOwnActions } from '../storage/record/ownActions';
import { readDeltas, readOutlines } from '../storage/record/readRuns';
import { readSnapshots, writeOutline, writeVerdict } from '../storage/record/snapshots';
import type { Pace } from '../utils/pace';

function sizeOf(delta: Delta): number {
  return LISTS.reduce(
    (sum, list) => sum + delta[list].dropped.names.length + delta[list].added.names.length,
    1,
  );
}

/** Steps through the last of the snapshots, one for each delta, and returns them all with their verdicts. */
async function stepThrough(
  sql: Sql,
  ledger: Ledger,
  snapshots: JudgedSnapshot[],
  deltas: Delta[],
  pace: Pace,
): Promise<JudgedSnapshot[]> {
  const judged = snapshots.slice(0, snapshots.length - deltas.length);
  const total = deltas.reduce((sum, delta) => sum + sizeOf(delta), 0);
  let done = 0;

  for (const delta of deltas) {
    const snapshot = snapshots[judged.length];
    const next = { snapshot, delta, ownActions: await readOwnActions(sql, snapshot.id) };
    const verdict = await step(
      ledger,
      judged,
      next,
      pace.share(done / total, (done + sizeOf(delta)) / total),
    );

    await writeVerdict(sql, snapshot.id, verdict);
    judged.push({ ...snapshot, ...verdict });
    done += sizeOf(delta);
  }

  return judged;
}

async function store(sql: Sql, ledger: Ledger, judged: JudgedSnapshot[], pace: Pace): Promise<void> {
  await saveLedger(sql, ledger, judged, pace.share(0, 0.98));
  await reattachMarks(sql, pace.share(0.98, 1));

  // The last chance to cancel before the commit.
  await pace.pause();
}

/** Adds the newest snapshot to the history of the others. `delta` is its change from the one before. */
export async function advance(sql: Sql, delta: Delta, pace: Pace): Promise<void> {
  const snapshots = await readSnapshots(sql);
  const earlier = snapshots.slice(0, -1);
  const next = judgeCoverage(snapshots[earlier.length], earlier);
  const everyFollowed = changesEveryStanding(earlier[earlier.length - 1], next);

  // The recent follows nearly always do, so an import takes no longer as an account's past grows.
  for (const depth of ['recent', 'whole'] as const) {
    const ledger = await loadLedger(sql, delta, { everyFollowed, depth }, pace.share(0, 0.1));
    const judged = await stepThrough(sql, ledger, snapshots, [delta], pace.share(0.1, 0.4));

    if (!ledger.needsSettled) {
      return store(sql, ledger, judged, pace.share(0.4, 1));
    }
  }
}

/** Rebuilds the accounts and the verdicts. */
export async function replay(sql: Sql, pace: Pace): Promise<void> {
  await clearDerived(sql, pace);
  const snapshots = await readSnapshots(sql);
  await insertUndisturbed(sql, snapshots[0]?.exportedAt ?? 0, pace.share(0, 0.4));

  const deltas = await readDeltas(sql, snapshots.length, pace.share(0.4, 0.5));
  const ledger = await emptyLedger(sql);
  const judged = await stepThrough(sql, ledger, snapshots, deltas, pace.share(0.5, 0.7));
  await store(sql, ledger, judged, pace.share(0.7, 1));
}

/** Derives everything from the record alone, the outlines too, which no other change affects. */
export async function deriveAll(sql: Sql, pace: Pace): Promise<void> {
  const snapshots = await readSnapshots(sql);
  const outlines = await readOutlines(sql, snapshots, pace.share(0, 0.1));

  for (const [index, { id }] of snapshots.entries()) {
    await writeOutline(sql, id, outlines[index]);
  }

  await replay(sql, pace.share(0.1, 1));
}
