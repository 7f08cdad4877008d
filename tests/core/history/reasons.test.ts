import { DAY } from '../../../src/utils/time';
import {
  at,
  blocks,
  crowd,
  exported,
  files,
  on,
  ONE,
  RECENT,
  STEADY,
  T,
  THREE,
  TWO,
  U,
  unfollows,
  V,
  zipped,
} from '../../support/exports';
import { databaseOf, list } from '../../support/history';
import {
  AT_ONE,
  AT_THREE,
  AT_TWO,
  DELETED,
  detailOf,
  LATER,
  LATEST,
  onWith,
  partOf,
  weekly,
} from '../../support/weekly';

const MUTUAL = [{ x: T }, { x: U }];
const FAN = [{ x: T }];
const goneWith = (more) => [{}, {}, more];

async function expectReason(db, reason, reasonAt = null) {
  const [row] = await list(db, { kind: 'left', from: 1, to: 9 }, { search: 'x' });
  expect([row.reason, row.reasonAt]).toEqual([reason, reasonAt]);
}

describe('what is known of a loss', () => {
  // prettier-ignore
  test.each([
    ['the user still follows', [MUTUAL, [{}, { x: U }]], 'stillFollowed', null],
    ['the user unfollowed and follows again', [MUTUAL, [{}, { x: LATER + 9 }, unfollows({ x: LATER })]], 'stillFollowed', null],
    ['the user followed then', [MUTUAL, [{}, { x: U }], goneWith(unfollows({ x: LATEST }))], 'followedThen', null],
    ['the user followed from that export on', [FAN, [{}, { x: LATER }], []], 'followedThen', null],
    ['the user followed anew in the span', [MUTUAL, [{}, { x: LATER }], []], 'followedThen', null],
    ['the user unfollowed', [MUTUAL, goneWith(unfollows({ x: LATER }))], 'youUnfollowed', LATER],
    ['the user unfollowed a second after the export', [MUTUAL, goneWith(unfollows({ x: AT_ONE + 1 }))], 'youUnfollowed', AT_ONE + 1],
    ['the unfollow is no later than the export', [MUTUAL, goneWith(unfollows({ x: AT_ONE }))], 'goneFromBoth', null],
    ['the unfollow explains an earlier follow', [MUTUAL, [{ x: T }, { x: LATER }, unfollows({ x: LATER - 9 })], goneWith(unfollows({ x: LATER - 9 }))], 'goneFromBoth', null],
    ['the unfollow is at the second of the last listing', [MUTUAL, [{ x: T }, { x: LATER }], goneWith(unfollows({ x: AT_TWO }))], 'goneFromBoth', null],
    ['the user blocked', [MUTUAL, goneWith(blocks({ x: LATER }))], 'youBlocked', LATER],
    ['the user blocked a fan', [FAN, goneWith(blocks({ x: LATER }))], 'youBlocked', LATER],
    ['the user unfollowed and blocked', [MUTUAL, goneWith({ ...unfollows({ x: LATER }), ...blocks({ x: LATER + 9 }) })], 'youUnfollowed', LATER],
    ['only following knew the name that the user unfollowed', [[{ a: T }, { a: U }], [{ x: T }, { a: U }], goneWith(unfollows({ a: LATEST }))], 'youUnfollowed', LATEST],
    ['the list of unfollows is empty', [MUTUAL, goneWith(unfollows({}))], 'goneFromBoth', null],
    ['there is no list of unfollows', [MUTUAL, goneWith(blocks({}))], 'goneFromBothOrUnfollowed', null],
    ['the list of unfollows lacks a date', [MUTUAL, goneWith(unfollows({ other: 0 }))], 'goneFromBothOrUnfollowed', null],
    ['the list of unfollows has an unknown name, which may be theirs', [MUTUAL, goneWith(unfollows({ other: LATER }))], 'goneFromBothOrUnfollowed', null],
    ['the list of unfollows explains another', [[{ x: T }, { x: U, star: V }], goneWith(unfollows({ star: LATER }))], 'goneFromBoth', null],
    ['they followed again', [MUTUAL, [{ x: LATER }, { x: U }]], 'followedAgain', LATER],
    ['the user did not follow', [FAN, []], 'notFollowed', null],
    ['the user had unfollowed before', [MUTUAL, [{ x: T }, {}, unfollows({ x: LATER })], []], 'notFollowed', null],
    ['the user followed only later', [FAN, [], [{}, { x: LATEST }], []], 'notFollowed', null],
    ['the account was deleted', [MUTUAL, [{}, { [DELETED]: U }]], 'deleted', null],
    ["the user's follow may be an unreadable entry", [MUTUAL, goneWith({ skipped: { following: 1 } })], 'unknown', null],
    ["the user's follow may be renamed", [MUTUAL, [{}, { undated: 0 }]], 'unknown', null],
  ])('when %s', async (_, exports, reason, reasonAt) => {
    await expectReason(await weekly(...exports), reason, reasonAt);
  });

  test.each([
    ['2026-05-03', 'goneFromBoth'],
    ['2026-05-04', 'goneFromBothOrUnfollowed'],
  ])('the list of unfollows reaches back 60 days: on %s it gives %s', async (day, reason) => {
    await expectReason(await databaseOf(on(ONE, ...MUTUAL), onWith(day, {}, {}, unfollows({}))), reason);
  });

  test('a range that ends in the past cuts the list of unfollows too', async () => {
    const x = { x: STEADY.steady5 + 1 };
    const db = await databaseOf(on(ONE, { ...RECENT, ...x }, x), onWith(TWO, {}, {}, unfollows({})));
    await expectReason(db, 'goneFromBothOrUnfollowed');
  });

  test.each([
    [AT_ONE, 'goneFromBoth'],
    [AT_ONE + 1, 'goneFromBothOrUnfollowed'],
  ])('a range that begins at %d cuts the list of unfollows too', async (first, reason) => {
    const cut = zipped(THREE, { ...files({ first }, STEADY), ...unfollows({}) });
    const db = await databaseOf(
      on(ONE, {}, { x: U }),
      onWith(TWO, { x: LATER }, {}, { skipped: { following: 1 } }),
      cut,
    );
    await expectReason(db, reason);
  });

  test('with a cut following list, the user may have followed them', async () => {
    const x = { x: RECENT.recent9 + DAY };
    const mine = crowd('mine', 3, '2025-06-01');
    await expectReason(
      await databaseOf(exported(ONE, { ...RECENT, ...x }, mine), exported(TWO, RECENT, mine)),
      'unknown',
    );
  });

  test("the user's unfollow explains a loss that only a later export shows", async () => {
    const cut = zipped(TWO, { ...files(RECENT, STEADY), ...unfollows({ x: LATER }) });
    const db = await databaseOf(on(ONE, { ...RECENT, x: T }, { x: U }), cut, on(THREE, RECENT));
    await expectReason(db, 'youUnfollowed', LATER);
    expect((await detailOf(db, 'x')).loss).toEqual({ reason: 'youUnfollowed', at: LATER });
  });

  test('a return takes back the explanation', async () => {
    await expectReason(await weekly(FAN, goneWith(blocks({ x: LATER })), FAN, []), 'notFollowed');
  });
});

describe('the span of a loss', () => {
  // prettier-ignore
  test.each([
    ['ends at the export that shows it', [FAN, FAN, []], AT_TWO, AT_THREE],
    ['ends at a new follow before that', [FAN, [{ x: LATER }]], AT_ONE, LATER],
    ['is not moved by a new follow after that', [FAN, [], [{ x: LATEST }]], AT_ONE, AT_TWO],
    ['is not emptied by a new follow at its start', [FAN, [{ x: AT_ONE }]], AT_ONE, AT_TWO],
    ['ends at the export where the new follow is dated in the future', [FAN, [{ x: at('2040-01-01') }]], AT_ONE, AT_TWO],
  ])('%s', async (_, exports, after, by) => {
    const db = await weekly(...exports);
    expect(await list(db, { kind: 'left', from: 1, to: 9 })).toMatchObject([{ name: 'x', since: T, after, by }]);
  });
});

test("the user's own ended follow is an unfollow or a block only with their own list as proof", async () => {
  const db = await weekly(
    [{}, { unfollowed: T, blocked: T + 1, vanished: T + 2, a: U, b: U }],
    [
      {},
      { c: U, fresh: LATER, old: V - 400 * DAY },
      { ...unfollows({ unfollowed: LATER }), ...blocks({ blocked: LATER + 9 }) },
    ],
  );
  expect(await partOf(db, 'ownEnd', 2)).toMatchObject([
    { name: 'vanished', reason: 'unknown', reasonAt: null, after: AT_ONE, by: AT_TWO },
    { name: 'blocked', reason: 'youBlocked', reasonAt: LATER + 9 },
    { name: 'unfollowed', reason: 'youUnfollowed', reasonAt: LATER },
  ]);
  expect(await partOf(db, 'ownStart', 2)).toMatchObject([{ name: 'fresh', since: LATER }]);
});
