// Short histories of weekly exports, and what the screens would read of them.
import { readAccount } from '../../src/storage/queries/accountDetail';
import { at, files, FOUR, ONE, STEADY, T, THREE, TWO, U, V, zipped } from './exports';
import { databaseOf, idOf, list, names, report } from './history';

const DAYS = [ONE, TWO, THREE, FOUR, '2026-04-01'];
export const [AT_ONE, AT_TWO, AT_THREE, AT_FOUR] = DAYS.map((day) => at(day));

/** Times shortly before the first, the second and the third export. */
export const [EARLY, LATER, LATEST] = [at('2026-03-01'), at('2026-03-10'), at('2026-03-17')];
export const DELETED = '__deleted__abcdefghij';

/** Like `on`, with further files, and with entries in a list that cannot be read. */
export function onWith(day, followers = {}, following = {}, { skipped = {}, ...more } = {}) {
  const contents = files({ ...STEADY, ...followers }, { ...STEADY, ...following });
  const [followerEntries, { relationships_following: followingEntries }] = Object.values(contents);
  const unreadable = (count = 0) => Array(count).fill({ title: '', string_list_data: [] });

  followerEntries.push(...unreadable(skipped.followers));
  followingEntries.push(...unreadable(skipped.following));
  return zipped(day, { ...contents, ...more });
}

/** Each export is the arguments of `onWith`, a week after the one before. */
export const weekly = (...exports) => databaseOf(...exports.map((lists, i) => onWith(DAYS[i], ...lists)));

export async function detailOf(db, name, windowDays = 30) {
  const id = await idOf(db, name);
  return db.read((sql) => readAccount(sql, id, windowDays));
}

/** One part of what the export at `position` shows. */
export const partOf = (db, kind, position) => list(db, { kind, from: position, to: position });

export const reasonsAt = async (db, position) =>
  (await partOf(db, 'left', position)).map(({ reason }) => reason);

const WEEK_OF = {
  [T]: '2024-W18',
  [T + 1]: '2024-W18',
  [U]: '2024-W23',
  [V]: '2024-W27',
  [EARLY]: '2026-W09',
  [LATER]: '2026-W11',
  [LATEST]: '2026-W12',
};
const NO_CHANGE = {
  lost: [],
  gained: [],
  renamed: [],
  unclear: [],
  back: [],
  away: [],
  youUnfollowed: [],
  youBlocked: [],
};

function expectedWeeks(starts, changes) {
  const weeks = {};
  const week = (name) => (weeks[name] ??= { lost: 0, gained: 0 });

  starts.forEach((since) => week(WEEK_OF[since]).gained++);
  changes.forEach(({ lost = [] }, i) => (week(`2026-W${11 + i}`).lost = lost.length));
  return weeks;
}

/**
 * Checks every change, week, list and number of a history, but for the steady mutuals. `starts` has the
 * second of each follow that the trend counts as new. A list that is not named must be empty.
 */
export async function expectHistory({ exports, changes, starts = [], ...lists }) {
  const { mutual = [], fans = [], notFollowingBack = [], notConfirmed = [] } = lists;
  const { youStillFollow = [], followUnfollow = [], maybeFollowUnfollow = [] } = lists;
  const db = await weekly(...exports);
  const found = await report(db);
  const listed = async (kind) => (await names(db, kind)).filter((name) => !(name in STEADY)).sort();

  expect(found.changes).toEqual(changes.map((change) => ({ ...NO_CHANGE, ...change })));
  expect(Object.fromEntries(Object.entries(found.weeks).filter(([week]) => week > '2020'))).toEqual(
    expectedWeeks(starts, changes),
  );

  expect(found.lists).toEqual({
    notFollowingBack,
    notConfirmed,
    youStillFollow,
    followUnfollow,
    maybeFollowUnfollow,
    ignored: [],
  });
  expect([await listed('mutual'), await listed('notFollowedBack'), await listed('cleanup')]).toEqual([
    mutual,
    fans,
    notFollowingBack,
  ]);

  expect(found.numbers).toEqual({
    followers: 30 + mutual.length + fans.length,
    following: 30 + mutual.length + notFollowingBack.length + notConfirmed.length,
    mutual: 30 + mutual.length,
    notFollowingBack: notFollowingBack.length,
  });
  expect(found.curve['2019-01']).toBe(30);
  expect(Object.values(found.curve).at(-1)).toBe(found.numbers.followers);
}
