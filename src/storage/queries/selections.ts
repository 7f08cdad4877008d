// Every list of accounts in the app, as SQL with the columns of `entry`.
import { Arrival } from '../../history/types';
import { DAY } from '../../utils/time';

export type Selection =
  | { kind: 'followers' | 'following' | 'mutual' | 'notFollowingBack' | 'youStillFollow' | 'ignored' }
  | { kind: 'followUnfollow'; windowDays: number }
  /** The change that the export at `position` shows. */
  | { kind: 'left' | 'leftEarlier' | 'gained' | 'renamed' | 'unclear'; position: number }
  | { kind: 'lostIn' | 'gainedIn'; start: number; end: number }
  | { kind: 'cleanup' };

/** Why an account is in a list, which decides what `at` and `after` mean. */
export type Reason =
  | 'followsYou'
  | 'youFollow'
  | 'left'
  | 'possiblyLeftEarly'
  | 'renamed'
  | 'leftOrRenamed'
  | 'newOrRenamed'
  | 'ignored';

/** A `large` list can hold every follower. */
type SelectionSql = { rows: string; order: string; large: boolean };

export const dateOf = (position: string): string =>
  `(SELECT exported_at FROM snapshots WHERE position = ${position})`;

function entry(reason: string, at: string, after: string = 'NULL', sortBy: string = at): string {
  return `SELECT f.account_id AS id, ${reason} AS reason, ${at} AS at, ${after} AS after, ${sortBy} AS rank`;
}

const quoted = (reason: Reason): string => `'${reason}'`;
const began = (reason: Reason): string => entry(quoted(reason), 'nullif(f.since, 0)');
/** For lists that can hold every follower, and are read in the order of an index. */
const BEGAN_IN_ORDER = entry(quoted('followsYou'), 'nullif(f.since, 0)', 'NULL', 'f.begins_at');
const ended = (reason: string): string => entry(reason, dateOf('f.ended_by'), dateOf('f.last_seen'));

function stands(list: 0 | 1): string {
  return `EXISTS (SELECT 1 FROM follows s WHERE s.account_id = f.account_id AND +s.list = ${list} AND s.ended_by IS NULL)`;
}

export const IS_IGNORED = 'EXISTS (SELECT 1 FROM marks m WHERE m.account_id = f.account_id AND m.ignored)';
const IS_DELETED = '(SELECT deleted FROM accounts WHERE id = f.account_id)';
export const I_FOLLOW = 'follows f INDEXED BY follows_by_start WHERE f.list = 1 AND f.ended_by IS NULL';
export const FOLLOWS_ME = stands(0);
const ENDED = 'follows f INDEXED BY follows_by_end WHERE f.list = 0 AND f.last_seen IS NOT NULL';
const ARRIVED = 'follows f INDEXED BY follows_by_arrival WHERE f.list = 0 AND f.arrival IN (1, 2)';
/** The follows that the trend counts as new. */
export const HAS_OWN_START = `arrival IN (${Arrival.earlier}, ${Arrival.new})`;

/** While some followers are unknown, nobody can be said not to follow back. */
const COMPLETE = "(SELECT verdict->>'complete' FROM snapshots ORDER BY position DESC LIMIT 1)";
const NOT_FOLLOWING_BACK = `FROM ${I_FOLLOW} AND ${COMPLETE} AND NOT ${FOLLOWS_ME} AND NOT ${IS_IGNORED}`;

/** Done is only intent, and hides an account until the next export comes in. */
const DONE_SINCE_LAST_EXPORT = `EXISTS (
  SELECT 1 FROM marks m JOIN cleanup_actions c ON c.mark_id = m.id WHERE m.account_id = f.account_id
  AND c.at_ms >= 1000 * (SELECT imported_at FROM snapshots ORDER BY position DESC LIMIT 1))`;

/** `f` is a follower's lost follow, and `mine` the user's follow of the same account. */
const LOST_AND_FOLLOWED = `
  FROM follows mine CROSS JOIN follows f ON f.account_id = mine.account_id
  WHERE mine.list = 1 AND +f.list = 0 AND f.ended_by IS NOT NULL AND NOT f.unclear
  AND NOT ${IS_DELETED}`;

function nextFollow(condition: string): string {
  return `EXISTS (SELECT 1 FROM follows n WHERE n.account_id = f.account_id AND +n.list = 0 AND n.seq > f.seq AND ${condition})`;
}

export function followUnfollowRows(windowDays: number, condition: string): string {
  const windowEnd = `mine.since + ${Math.trunc(windowDays) * DAY}`;
  const reason = `iif(${dateOf('f.ended_by')} <= ${windowEnd}, ${quoted('left')}, ${quoted('possiblyLeftEarly')})`;
  const stints = `${ended(reason)} ${LOST_AND_FOLLOWED} AND ${condition}
    AND f.since > 0 AND mine.since > f.since AND mine.since <= ${dateOf('f.ended_by')}
    AND (mine.ended_by IS NULL OR mine.ended_by >= f.ended_by) AND ${dateOf('f.last_seen')} < ${windowEnd}
    AND NOT ${nextFollow('n.since > 0 AND n.since <= mine.since')}`;
  // One row an account: a certain stint before a possible one, then the latest.
  return `SELECT id, reason, at, after, rank FROM (
    SELECT *, row_number() OVER (PARTITION BY id ORDER BY reason, at DESC) AS place FROM (${stints})) WHERE place = 1`;
}

function rowsOf(selection: Selection, byAccount: boolean): string {
  const followers = `${BEGAN_IN_ORDER} FROM follows f WHERE ${byAccount ? '+' : ''}f.list = 0`;
  const left = ended(quoted('left'));
  const at = 'position' in selection ? Math.trunc(selection.position) : 0;
  const during =
    'start' in selection ? `BETWEEN ${Math.trunc(selection.start)} AND ${Math.trunc(selection.end) - 1}` : '';

  switch (selection.kind) {
    case 'followers':
      return `${followers} AND f.ended_by IS NULL`;
    case 'following':
      return `${began('youFollow')} FROM ${I_FOLLOW}`;
    case 'mutual':
      return `${began('youFollow')} FROM ${I_FOLLOW} AND ${FOLLOWS_ME}`;
    case 'notFollowingBack':
      return `${began('youFollow')} ${NOT_FOLLOWING_BACK}`;
    case 'cleanup':
      return `${began('youFollow')} ${NOT_FOLLOWING_BACK} AND NOT ${DONE_SINCE_LAST_EXPORT}`;
    case 'youStillFollow':
      return `${left} ${LOST_AND_FOLLOWED} AND mine.ended_by IS NULL AND NOT ${IS_IGNORED}
        AND NOT ${FOLLOWS_ME} AND NOT ${nextFollow('1')}`;
    case 'followUnfollow':
      return followUnfollowRows(selection.windowDays, `NOT ${IS_IGNORED}`);
    case 'ignored':
      return `${entry(quoted('ignored'), 'NULL', 'NULL', 'max(f.id)')} FROM marks f WHERE f.ignored AND f.account_id IS NOT NULL GROUP BY f.account_id`;
    case 'left':
      return `${left} FROM ${ENDED} AND f.ended_by = ${at} AND f.unclear = 0 AND f.last_seen = ${at - 1}`;
    case 'leftEarlier':
      return `${left} FROM ${ENDED} AND f.ended_by = ${at} AND f.unclear = 0 AND f.last_seen < ${at - 1}`;
    case 'gained':
      return `${began('followsYou')} FROM ${ARRIVED} AND f.first_seen = ${at} AND f.arrival = ${Arrival.new}`;
    case 'renamed':
      return `${entry(quoted('renamed'), dateOf(`${at}`), dateOf('f.old_name_seen'))} FROM aliases f WHERE f.position = ${at} GROUP BY f.account_id`;
    case 'unclear':
      return `${ended(quoted('leftOrRenamed'))} FROM ${ENDED} AND f.ended_by = ${at} AND f.unclear = 1
        UNION ALL ${entry(quoted('newOrRenamed'), dateOf(`${at}`))} FROM ${ARRIVED} AND f.first_seen = ${at} AND f.arrival = ${Arrival.unclear}`;
    case 'lostIn':
      return `${left} FROM ${ENDED} AND f.unclear = 0 AND f.ended_by IN (SELECT position FROM snapshots WHERE exported_at ${during})`;
    case 'gainedIn':
      return `${followers} AND f.begins_at ${during} AND ${HAS_OWN_START}`;
  }
}

/** `byAccount` keeps SQLite from walking a large list's index, for a caller that names the accounts. */
export function selectionSql(selection: Selection, byAccount: boolean = false): SelectionSql {
  const rows = rowsOf(selection, byAccount);
  const large = selection.kind === 'followers' || selection.kind === 'gainedIn';

  if (selection.kind === 'cleanup') {
    return { rows, large, order: 'rank, id' };
  }

  return { rows, large, order: large ? 'rank DESC' : 'reason, rank DESC, id' };
}
