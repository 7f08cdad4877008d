import { recordDone } from '../../../src/cleanup/queue';
import { findAccount, readAccount } from '../../../src/storage/queries/accountDetail';
import { setIgnored } from '../../../src/storage/record/marks';
import { blocks, T, U, unfollows, V } from '../../support/exports';
import { idOf, NOW } from '../../support/history';
import {
  AT_FOUR,
  AT_ONE,
  AT_THREE,
  AT_TWO,
  DELETED,
  detailOf,
  LATER,
  LATEST,
  weekly,
} from '../../support/weekly';

const FIRST_WEEK = { after: AT_ONE, by: AT_TWO };
const SECOND_WEEK = { after: AT_TWO, by: AT_THREE };

const start = (list, at, more = {}) => ({ kind: 'start', at, list, dated: true, unclear: false, ...more });
const end = (list, span, unclear = false) => ({ kind: 'end', at: span.by, list, unclear, span });
const renamed = (from, to, span) => ({ kind: 'renamed', at: span.by, from, to, inferred: false, span });

test('an account has its names, its latest follows, its marks and its story', async () => {
  const db = await weekly([{ a: T }, { a: U }], [{ b: T }, { b: U }], [{}, { b: U }]);
  const id = await idOf(db, 'b');
  await recordDone(db, id, NOW * 1000 + 999);
  expect((await detailOf(db, 'b')).ignored).toBe(false);
  await setIgnored(db, id, true);

  expect(await detailOf(db, 'b')).toEqual({
    id,
    name: 'b',
    deleted: false,
    ignored: true,
    relation: 'notFollowingBack',
    followUnfollow: null,
    theirs: { since: T, carriedFrom: null, end: { ...SECOND_WEEK, unclear: false } },
    mine: { since: U, carriedFrom: null, end: null },
    loss: { reason: 'stillFollowed' },
    formerNames: [{ name: 'a', lastSeenAt: AT_ONE, inferred: false }],
    timeline: [
      { kind: 'done', at: NOW },
      end('followers', SECOND_WEEK),
      renamed('a', 'b', FIRST_WEEK),
      start('following', U),
      start('followers', T),
    ],
  });
  expect(await db.read((sql) => readAccount(sql, 999, 30))).toBeNull();
});

// prettier-ignore
test.each([
  ['a fan', [[{ x: T }]], { relation: 'follower', mine: null, loss: null }],
  ['a follower without a date', [[{ x: 0 }, { x: U }]], { relation: 'mutual', theirs: { since: null } }],
  ['one who followed again', [[{ x: T }], [{ x: LATER }]], { theirs: { since: LATER, end: null }, loss: null }],
  ['one who may be renamed', [[{ x: T }], [{ y: 0 }]], { relation: 'none', theirs: { end: { unclear: true } }, loss: null }],
  ['one whom the user unfollowed', [[{}, { x: U }], []], { relation: 'none', theirs: null, mine: { end: FIRST_WEEK }, loss: null }],
  ['a deleted account', [[{}, { x: U }], [{}, { [DELETED]: U }]], { deleted: true, formerNames: [] }],
  ['a deleted account that is dropped', [[{}, { x: U }], [{}, { [DELETED]: U }], []], { deleted: true }],
  ['a deleted account that followers still list', [[{ x: T }, { x: U }], [{ x: T }, { [DELETED]: U }]], { deleted: false }],
  ['an account that was first seen deleted', [[{}, { [DELETED]: U }], [{}, { x: U }]], { deleted: false, formerNames: [] }],
])('the page of %s', async (_, exports, expected) => {
  expect(await detailOf(await weekly(...exports), 'x')).toMatchObject(expected);
});

describe('the timeline', () => {
  const MUTUAL = [{ x: T }, { x: U }];
  const STARTS = [start('following', U), start('followers', T)];

  // prettier-ignore
  test.each([
    ['a mutual who is gone from both lists', [MUTUAL, []], [end('following', FIRST_WEEK), end('followers', FIRST_WEEK), ...STARTS]],
    ['a mutual whom the user unfollowed', [MUTUAL, [{}, {}, unfollows({ x: LATER })]],
      [end('followers', FIRST_WEEK), { kind: 'youUnfollowed', at: LATER }, ...STARTS]],
    ['a mutual whom the user blocked', [MUTUAL, [{}, {}, blocks({ x: LATER })]],
      [end('followers', FIRST_WEEK), { kind: 'youBlocked', at: LATER }, ...STARTS]],
    ['a mutual who was away', [MUTUAL, [], MUTUAL], [{ kind: 'back', at: AT_THREE }, { kind: 'away', at: AT_TWO }, ...STARTS]],
    ['a mutual whose entries were unreadable', [MUTUAL, [{}, {}, { skipped: { followers: 1, following: 1 } }], MUTUAL], STARTS],
    ['one who followed again', [[{ x: T }], [{ x: LATER }]],
      [start('followers', LATER), end('followers', { after: AT_ONE, by: LATER }), start('followers', T)]],
    ['a follower without a date', [[], [{ x: 0 }]], [start('followers', AT_TWO, { dated: false })]],
    ['one who left or renamed', [[{ x: T, c: T }], [{ d: T }]], [end('followers', FIRST_WEEK, true), start('followers', T)]],
    ['a name that may be a new one', [[{ a: T, c: T }], [{ x: T }]], [start('followers', T, { unclear: true })]],
    ['a rename while away', [[{ a: T }], [], [{ x: T }]],
      [{ kind: 'back', at: AT_THREE }, renamed('a', 'x', { after: AT_ONE, by: AT_THREE }), { kind: 'away', at: AT_TWO }, start('followers', T)]],
  ])('of %s', async (_, exports, timeline) => {
    expect((await detailOf(await weekly(...exports), 'x')).timeline).toEqual(timeline);
  });
});

describe('former names', () => {
  // prettier-ignore
  test.each([
    ['come latest first', [[{ a: T }], [{ b: T }], [{ x: T }]], [['b', AT_TWO], ['a', AT_ONE]]],
    ['leave out the name that it has again', [[{ x: T }], [{ b: T }], [{ x: T }]], [['b', AT_TWO]]],
    ['hold each name once', [[{ a: T }], [{ b: T }], [{ a: T }], [{ x: T }]], [['a', AT_THREE], ['b', AT_TWO]]],
    ['were last seen in either list', [[{ a: T }, { a: U }], [{}, { a: U }], [{ x: T }, { x: U }]], [['a', AT_TWO]]],
    ['were last seen before both lists lost them', [[{ a: T }, { a: U }], [], [{ x: T }, { x: U }]], [['a', AT_ONE]]],
    ['of two accounts that prove to be one are joined',
      [[{ a: T }, { z: U }], [{ b: T }, { z: U }], [{ b: T }, { x: U }], [{ x: T }, { x: U }]], [['b', AT_THREE], ['z', AT_TWO], ['a', AT_ONE]]],
    ['stay with the account that had them when its name was taken',
      [[{ z: T }], [{ a: T }], [{ a: LATER }], [{ c: LATER }], [{ c: LATER, x: T }]], [['a', AT_TWO], ['z', AT_ONE]]],
    ['go with the account that took a name',
      [[{ a: T }], [{ a: LATER }], [{ b: LATER }], [{ b: LATER }], [{ x: LATER, a: T }]], [['b', AT_FOUR], ['a', AT_TWO]]],
  ])('%s', async (_, exports, expected) => {
    const { formerNames } = await detailOf(await weekly(...exports), 'x');
    expect(formerNames.map(({ name, lastSeenAt }) => [name, lastSeenAt])).toEqual(expected);
  });
});

test('a name finds the account that has it, or else the one that gave it up last', async () => {
  const db = await weekly(
    [{ a: T, k: U, gone: V }],
    [{ b: T, a: U }],
    [{ b: T, c: U, k: LATEST }],
    [{ gone: T, c: U, k: LATEST }],
  );
  const sinceOf = (name) =>
    db.read(async (sql) => (await readAccount(sql, await findAccount(sql, name), 30)).theirs.since);
  expect([await sinceOf('K'), await sinceOf('a'), await sinceOf('gone')]).toEqual([LATEST, U, T]);
  expect(await db.read((sql) => findAccount(sql, 'nobody'))).toBeUndefined();
});
