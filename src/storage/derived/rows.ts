// What the rules conclude of an account, as rows of the derived tables.
import { formerNames, isDeleted, latestIn, stands } from '../../history/account';
import { hasOwnStart, startOf } from '../../history/arrivals';
import { eventsOf, LOSS_GROUPS } from '../../history/events';
import type { Standing } from '../../history/relation';
import { type Account, type Follow, type JudgedSnapshot } from '../../history/types';
import { inOrder, LIST_ID } from '../bulk';
import type { SqlValue } from '../database';

export type Row = SqlValue[];

export const FORMER_NAME_SEPARATOR = '\n';

/** In the order of the cells that the functions below give. */
export const COLUMNS = {
  accounts: inOrder(
    'id',
    'name',
    'follower_since',
    'following_since',
    'relation',
    'you_still_follow',
    'deleted',
    'former_names',
  ),
  renames: inOrder('account_id', 'seq', 'old_name', 'new_name', 'old_name_seen', 'position', 'inferred'),
  follows: inOrder(
    'account_id',
    'seq',
    'list',
    'since',
    'listed_as',
    'starts_at',
    'own_start',
    'arrival',
    'first_seen',
    'last_seen',
    'ended_by',
    'unclear',
    'gaps',
    'explanation',
    'settled',
  ),
  events: inOrder(
    'account_id',
    'seq',
    'position',
    'kind',
    'since',
    'span_after',
    'span_by',
    'reason',
    'reason_at',
    'loss_group',
    'certain_window',
    'possible_window',
  ),
};

function standingSince(follow: Follow | undefined): number | null {
  return follow && stands(follow) ? follow.since : null;
}

export function accountRow(account: Account, { relation, youStillFollow }: Standing): Row {
  return [
    account.id,
    account.name,
    standingSince(latestIn(account, 'followers')),
    standingSince(latestIn(account, 'following')),
    relation,
    Number(youStillFollow),
    Number(isDeleted(account)),
    account.renames.length > 0 ? formerNames(account).join(FORMER_NAME_SEPARATOR) : null,
  ];
}

export function renameRows({ id, renames }: Account): Row[] {
  return renames.map(({ from, to, oldNameSeen, position, inferred }, seq) => [
    id,
    seq,
    from,
    to,
    oldNameSeen,
    position,
    Number(inferred),
  ]);
}

export function followRow(follow: Follow, seq: number, isSettled: boolean, snapshots: JudgedSnapshot[]): Row {
  const { account, gaps, explanation } = follow;
  return [
    account.id,
    seq,
    LIST_ID[follow.list],
    follow.since,
    follow.name === account.name ? null : follow.name,
    startOf(follow, snapshots),
    Number(hasOwnStart(follow)),
    follow.arrival,
    follow.firstSeen,
    follow.lastSeen,
    follow.endedBy,
    Number(follow.unclear),
    gaps.length > 0 ? JSON.stringify(gaps) : null,
    explanation && JSON.stringify(explanation),
    Number(isSettled),
  ];
}

export function eventRows(follow: Follow, seq: number, snapshots: JudgedSnapshot[]): Row[] {
  return eventsOf(follow, snapshots).map(({ position, kind, span, reason, at, group, windows }) => [
    follow.account.id,
    seq,
    position,
    kind,
    follow.since,
    span?.after ?? null,
    span?.by ?? null,
    reason ?? null,
    at ?? null,
    group ? LOSS_GROUPS.indexOf(group) : null,
    windows?.certain ?? null,
    windows?.possible ?? null,
  ]);
}
