import { UNDATED } from '../../exports/types';
import { formerNames, hasEnded, isDeleted, isListed, isLoss, latestIn } from '../../history/account';
import { reasonOf, spanOf, type DatedReason } from '../../history/reasons';
import type { Relation } from '../../history/relation';
import { timelineOf, type Moment } from '../../history/timeline';
import type { Follow, JudgedSnapshot, Span } from '../../history/types';
import type { Sql } from '../database';
import { readAccounts } from '../derived/readAccounts';
import { readSnapshots } from '../record/snapshots';
import { IS_IGNORED, isOnlyPossible, withinWindow } from './selections';

export type FollowDetail = {
  since: number | null;
  /** The date of the last export that listed it, if later ones could not show it. */
  carriedFrom: number | null;
  end: (Span & { unclear: boolean }) | null;
};

export type AccountDetail = {
  id: number;
  name: string;
  deleted: boolean;
  ignored: boolean;
  relation: Relation;
  followUnfollow: 'certain' | 'possible' | null;
  /** The latest follow in each direction. */
  theirs: FollowDetail | null;
  mine: FollowDetail | null;
  /** What is known of why they are lost, if they are. */
  loss: DatedReason | null;
  /** Latest first. */
  formerNames: { name: string; lastSeenAt: number; inferred: boolean }[];
  timeline: Moment[];
};

function describe(follow: Follow | undefined, snapshots: JudgedSnapshot[]): FollowDetail | null {
  if (!follow) {
    return null;
  }

  const since = follow.since === UNDATED ? null : follow.since;

  if (hasEnded(follow)) {
    return { since, carriedFrom: null, end: { ...spanOf(follow, snapshots), unclear: follow.unclear } };
  }

  const lastListing = snapshots[(follow.lastSeen ?? snapshots.length) - 1];
  return { since, carriedFrom: isListed(follow) ? null : lastListing.exportedAt, end: null };
}

export async function readAccount(sql: Sql, id: number, windowDays: number): Promise<AccountDetail | null> {
  const [account] = await readAccounts(sql, [id]);

  if (!account) {
    return null;
  }

  const snapshots = await readSnapshots(sql);
  const [{ relation, ignored, onlyPossible }] = await sql.all<{
    relation: Relation;
    ignored: number;
    onlyPossible: number | null;
  }>(
    `SELECT relation, ${IS_IGNORED} AS ignored,
       (SELECT min(${isOnlyPossible(windowDays)}) FROM events WHERE account_id = a.id AND ${withinWindow(windowDays)}) AS onlyPossible
     FROM accounts a WHERE id = ?`,
    [id],
  );
  const actions = await sql.all<{ at: number }>(
    'SELECT at_ms / 1000 AS at FROM marks m JOIN cleanup_actions c ON c.mark_id = m.id WHERE account_id = ?',
    [id],
  );

  const theirs = latestIn(account, 'followers');
  const lastRenames = new Map(account.renames.map((rename) => [rename.from, rename]));
  const certainty = onlyPossible ? 'possible' : 'certain';

  return {
    id,
    name: account.name,
    deleted: isDeleted(account),
    ignored: ignored === 1,
    relation,
    followUnfollow: onlyPossible === null ? null : certainty,
    theirs: describe(theirs, snapshots),
    mine: describe(latestIn(account, 'following'), snapshots),
    loss: isLoss(theirs) ? reasonOf(theirs, snapshots) : null,
    formerNames: formerNames(account)
      .flatMap((name) => lastRenames.get(name) ?? [])
      .map(({ from, oldNameSeen, inferred }) => ({
        name: from,
        lastSeenAt: snapshots[oldNameSeen - 1].exportedAt,
        inferred,
      })),
    timeline: timelineOf(
      account,
      snapshots,
      actions.map(({ at }) => at),
    ),
  };
}

/** The account that was last listed under this name, or else the one that last gave it up. */
export async function findAccount(sql: Sql, name: string): Promise<number | undefined> {
  const [found] = await sql.all<{ id: number }>(
    `SELECT id, 0 AS former, (SELECT max(coalesce(last_seen, 1e9)) FROM follows WHERE account_id = id) AS seen
     FROM accounts WHERE name = ?
     UNION ALL SELECT account_id, 1, position FROM renames WHERE old_name = ? ORDER BY former, seen DESC LIMIT 1`,
    [name.toLowerCase(), name.toLowerCase()],
  );
  return found?.id;
}

/** Every rename that the export at `position` shows. */
export function readRenames(sql: Sql, position: number): Promise<{ from: string; to: string }[]> {
  return sql.all(
    'SELECT old_name AS "from", new_name AS "to" FROM renames WHERE position = ? ORDER BY 1, 2',
    [position],
  );
}
