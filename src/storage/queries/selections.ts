// Every list of accounts in the app. They only filter and order what src/history has concluded.
// A + before `list` or `kind` keeps SQLite on one account's few rows, and off the index of all such rows.
import { LOSS_GROUPS, type EventKind } from '../../history/events';
import type { Relation } from '../../history/relation';
import { LIST_ID } from '../bulk';

/** The parts of an export's change, with the events that each lists. */
export const CHANGE_PARTS = {
  left: ['lost'],
  gained: ['gained'],
  renamed: [],
  back: ['back'],
  away: ['away'],
  found: ['found'],
  unclear: ['unclearEnd', 'unclearStart'],
  ownStart: ['ownStart'],
  ownEnd: ['ownEnd'],
} as const satisfies Record<string, EventKind[]>;
export type ChangePart = keyof typeof CHANGE_PARTS;

type PlainKind =
  | 'everyone'
  | 'followers'
  | 'notFollowedBack'
  | 'following'
  | 'mutual'
  | 'notFollowingBack'
  | 'youStillFollow'
  | 'ignored'
  | 'cleanup';

export type Selection =
  | { kind: PlainKind }
  | { kind: 'followUnfollow'; windowDays: number }
  /** What the exports from one position to another show. */
  | { kind: ChangePart; from: number; to: number }
  | { kind: 'doneConfirmed' | 'doneStillFollowed'; position: number }
  | { kind: 'gainedIn'; start: number; end: number };

export type Section = 'main' | 'notConfirmed' | 'possibly' | (typeof LOSS_GROUPS)[number];

/** The accounts are `a`. In a list of events, each account's event is `e`, and only `order` may use `a`. */
export type SelectionSql = {
  /** A table or subquery with the columns of `events`. */
  events?: string;
  where: string;
  /** Leaves one event for each account. */
  once?: string;
  order: string;
  /** The list's sections in order, and the SQL for a row's index in them. */
  sections?: { names: readonly Section[]; index: string };
};

const dateOf = (position: string | number): string =>
  `(SELECT exported_at FROM snapshots WHERE position = ${position})`;

const isDoneBetween = (from: string, to: string): string => `a.id IN (
  SELECT account_id FROM marks m JOIN cleanup_actions c ON c.mark_id = m.id
  WHERE account_id IS NOT NULL AND at_ms / 1000 >= ${from} AND at_ms / 1000 < ${to})`;

/** Done is only intent, until an export that was built later confirms it or not. */
export const IS_DONE = isDoneBetween(
  '(SELECT max(exported_at) FROM snapshots)',
  String(Number.MAX_SAFE_INTEGER),
);
const IGNORED_IDS = '(SELECT account_id FROM marks WHERE ignored AND account_id IS NOT NULL)';
export const IS_IGNORED = `a.id IN ${IGNORED_IDS}`;

const IS_FOLLOWED = 'a.following_since IS NOT NULL';
const NEWEST_FOLLOWED_FIRST = 'a.following_since DESC, a.id';

function quoted(words: readonly (Relation | EventKind)[]): string {
  return words.map((word) => `'${word}'`).join();
}

function followedAs(...relations: Relation[]): string {
  return `${IS_FOLLOWED} AND a.relation IN (${quoted(relations)})`;
}

function isLastEvent(kinds: readonly EventKind[], condition: string = '1'): string {
  // The + keeps SQLite on the account's few events, and off the index of all of that kind.
  return `NOT EXISTS (SELECT 1 FROM events later WHERE later.account_id = e.account_id
    AND +later.kind IN (${quoted(kinds)}) AND (later.position, later.seq) > (e.position, e.seq) AND ${condition})`;
}

const NO_REASON = 'NULL AS reason, NULL AS reason_at';

function renamedSql(from: number, to: number): SelectionSql {
  // Beside max(), SQLite takes the other columns from the same row: the account's latest rename.
  const events = `(
    SELECT account_id, 'renamed' AS kind, max(position) AS position, NULL AS since, ${NO_REASON},
      ${dateOf('r.old_name_seen')} AS span_after, ${dateOf('r.position')} AS span_by
    FROM renames r WHERE position BETWEEN ${from} AND ${to} GROUP BY account_id)`;
  return { events, where: '1', order: 'e.position DESC, a.name' };
}

function gainedInSql(start: number, end: number): SelectionSql {
  const isGain = `list = ${LIST_ID.followers} AND own_start`;

  return {
    events: `(
      SELECT account_id, 'gained' AS kind, starts_at AS since, NULL AS span_after, NULL AS span_by, ${NO_REASON}
      FROM follows WHERE ${isGain})`,
    where: `e.since >= ${start} AND e.since < ${end}`,
    once: `NOT EXISTS (
      SELECT 1 FROM follows WHERE account_id = e.account_id AND +${isGain} AND starts_at > e.since AND starts_at < ${end})`,
    order: 'e.since DESC',
  };
}

function changeSql(part: ChangePart, from: number, to: number): SelectionSql {
  if (part === 'renamed') {
    return renamedSql(from, to);
  }

  const selection = {
    events: 'events',
    where: `e.kind IN (${quoted(CHANGE_PARTS[part])}) AND e.position BETWEEN ${from} AND ${to}`,
    once: isLastEvent(CHANGE_PARTS[part], `+later.position <= ${to}`),
  };

  if (from < to) {
    return { ...selection, order: 'e.position DESC' };
  }

  return part === 'left'
    ? { ...selection, order: 'e.since, a.id', sections: { names: LOSS_GROUPS, index: 'e.loss_group' } }
    : { ...selection, order: 'e.since DESC, e.kind, a.id' };
}

export function withinWindow(windowDays: number): string {
  return `possible_window <= ${Math.trunc(windowDays)}`;
}

export function isOnlyPossible(windowDays: number): string {
  return `coalesce(certain_window > ${Math.trunc(windowDays)}, 1)`;
}

function followUnfollowSql(windowDays: number): SelectionSql {
  const place = `row_number() OVER (PARTITION BY account_id ORDER BY ${isOnlyPossible(windowDays)}, position DESC)`;
  return {
    events: `(SELECT *, ${place} AS place FROM events WHERE ${withinWindow(windowDays)})`,
    where: `e.place = 1 AND e.account_id NOT IN ${IGNORED_IDS}`,
    order: 'e.position DESC, a.id',
    sections: { names: ['main', 'possibly'], index: isOnlyPossible(windowDays) },
  };
}

/** The accounts that were marked Done between the previous export and this one, and whose follow is so. */
function doneSql(position: number, follow: string): SelectionSql {
  return {
    where: `${isDoneBetween(dateOf(position - 1), dateOf(position))} AND EXISTS (
      SELECT 1 FROM follows WHERE account_id = a.id AND +list = ${LIST_ID.following} AND ${follow})`,
    order: 'a.name',
  };
}

export function selectionSql(selection: Selection): SelectionSql {
  switch (selection.kind) {
    case 'everyone':
      return { where: '1', order: 'a.name' };
    case 'followers':
      return { where: 'a.follower_since IS NOT NULL', order: 'a.follower_since DESC' };
    case 'notFollowedBack':
      return { where: `a.relation = ${quoted(['follower'])}`, order: 'a.follower_since DESC' };
    case 'following':
      return { where: IS_FOLLOWED, order: NEWEST_FOLLOWED_FIRST };
    case 'mutual':
      return { where: followedAs('mutual'), order: NEWEST_FOLLOWED_FIRST };
    case 'notFollowingBack':
      return {
        where: `${followedAs('notFollowingBack', 'notConfirmed')} AND NOT ${IS_IGNORED}`,
        order: NEWEST_FOLLOWED_FIRST,
        sections: { names: ['main', 'notConfirmed'], index: `(a.relation = ${quoted(['notConfirmed'])})` },
      };
    case 'cleanup':
      return {
        where: `${followedAs('notFollowingBack')} AND NOT ${IS_IGNORED} AND NOT ${IS_DONE}`,
        order: 'a.following_since, a.id',
      };
    case 'youStillFollow':
      return {
        events: `(SELECT e.* FROM accounts a CROSS JOIN events e ON e.account_id = a.id
          WHERE ${IS_FOLLOWED} AND a.you_still_follow)`,
        where: `+e.kind = ${quoted(['lost'])} AND e.account_id NOT IN ${IGNORED_IDS}`,
        once: isLastEvent(['lost']),
        order: 'e.position DESC, a.id',
      };
    case 'followUnfollow':
      return followUnfollowSql(selection.windowDays);
    case 'ignored':
      return { where: IS_IGNORED, order: '(SELECT max(id) FROM marks WHERE account_id = a.id) DESC' };
    case 'doneConfirmed':
      return doneSql(selection.position, `ended_by = ${selection.position} AND NOT unclear`);
    case 'doneStillFollowed':
      return doneSql(
        selection.position,
        `${selection.position} BETWEEN first_seen AND coalesce(last_seen, ${selection.position})`,
      );
    case 'gainedIn':
      return gainedInSql(Math.trunc(selection.start), Math.trunc(selection.end));
    default:
      return changeSql(selection.kind, Math.trunc(selection.from), Math.trunc(selection.to));
  }
}
