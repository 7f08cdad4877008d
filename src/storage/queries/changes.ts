import { checkedFollowers } from '../../history/certainty';
import { EVENT_SIGNS, type EventKind } from '../../history/events';
import type { JudgedSnapshot } from '../../history/types';
import type { Sql } from '../database';
import { readSnapshots } from '../record/snapshots';
import { countAccounts } from './accounts';
import { CHANGE_PARTS, type ChangePart } from './selections';

/** What an export shows against the one before it. */
export type Change = {
  previous: JudgedSnapshot;
  snapshot: JudgedSnapshot;
  /** How many accounts each part lists. */
  counts: Record<ChangePart, number>;
  /** What each part adds to the follower count. Together they lead from the one export's to the other's. */
  effects: Record<ChangePart, number>;
  /** How many followers could be checked for a loss, or null if all could. */
  checked: number | null;
};

type Count = { kind: EventKind | 'renamed'; position: number; count: number };

export const PARTS = Object.keys(CHANGE_PARTS) as ChangePart[];

function perPart(value: (part: ChangePart) => number): Record<ChangePart, number> {
  return Object.fromEntries(PARTS.map((part) => [part, value(part)])) as Record<ChangePart, number>;
}

function toChange(previous: JudgedSnapshot, snapshot: JudgedSnapshot, allCounts: Count[]): Change {
  const shown = allCounts.filter(({ position }) => position === snapshot.position);
  const countOf = (kind: Count['kind']): number => shown.find((each) => each.kind === kind)?.count ?? 0;

  function sum(part: ChangePart, weight: (kind: EventKind) => number): number {
    const kinds: readonly EventKind[] = CHANGE_PARTS[part];
    return kinds.reduce((total, kind) => total + weight(kind) * countOf(kind), 0);
  }

  return {
    previous,
    snapshot,
    counts: { ...perPart((part) => sum(part, () => 1)), renamed: countOf('renamed') },
    effects: perPart((part) => sum(part, (kind) => EVENT_SIGNS[kind])),
    checked: checkedFollowers(previous, snapshot),
  };
}

/** The change between each two of these consecutive snapshots, oldest first. */
export async function readChanges(sql: Sql, snapshots: JudgedSnapshot[]): Promise<Change[]> {
  if (snapshots.length < 2) {
    return [];
  }

  const among = `position BETWEEN ${snapshots[1].position} AND ${snapshots[snapshots.length - 1].position}`;
  const counts = await sql.all<Count>(
    `SELECT kind, position, count(*) AS count FROM events
     WHERE kind IN (SELECT value FROM json_each(?)) AND ${among} GROUP BY kind, position
     UNION ALL SELECT 'renamed', position, count(*) FROM renames WHERE ${among} GROUP BY position`,
    [JSON.stringify(Object.keys(EVENT_SIGNS))],
  );

  return snapshots.slice(1).map((snapshot, i) => toChange(snapshots[i], snapshot, counts));
}

/** Newest first. The first export has no change. */
export async function readImportHistory(
  sql: Sql,
): Promise<{ snapshot: JudgedSnapshot; change: Change | undefined }[]> {
  const snapshots = await readSnapshots(sql);
  const changes = await readChanges(sql, snapshots);
  return snapshots.map((snapshot, i) => ({ snapshot, change: changes[i - 1] })).reverse();
}

export type ChangeDetail = Change & { isLatest: boolean; doneConfirmed: number; doneStillFollowed: number };

/** Null for the first export, and for one that is not stored. */
export async function readChange(sql: Sql, snapshotId: number): Promise<ChangeDetail | null> {
  const snapshots = await readSnapshots(sql);
  const position = snapshots.findIndex(({ id }) => id === snapshotId) + 1;

  if (position < 2) {
    return null;
  }

  const [change] = await readChanges(sql, snapshots.slice(position - 2, position));
  return {
    ...change,
    isLatest: position === snapshots.length,
    doneConfirmed: await countAccounts(sql, { kind: 'doneConfirmed', position }),
    doneStillFollowed: await countAccounts(sql, { kind: 'doneStillFollowed', position }),
  };
}
