import { readChange, readImportHistory } from '../../../src/storage/queries/changes';
import { readOverview, readReach } from '../../../src/storage/queries/overview';
import { setIgnored } from '../../../src/storage/record/marks';
import {
  crowd,
  exported,
  on,
  ONE,
  RECENT,
  STEADY,
  T,
  THREE,
  TWO,
  U,
  V,
  without,
} from '../../support/exports';
import { databaseOf, idOf } from '../../support/history';
import { LATER, onWith, weekly } from '../../support/weekly';

const NO_PARTS = {
  left: 0,
  gained: 0,
  renamed: 0,
  back: 0,
  away: 0,
  found: 0,
  unclear: 0,
  ownStart: 0,
  ownEnd: 0,
};
const lastYear = (day, followers = RECENT, following = {}) =>
  exported(day, followers, { ...STEADY, ...following });
const overviewOf = async (...picks) => (await databaseOf(...picks)).read(readOverview);

test('an empty history has no overview, and one export no change', async () => {
  expect(await overviewOf()).toBeNull();
  expect(await overviewOf(on(ONE, { fan: T }, { a: U, b: V }))).toMatchObject({
    followers: { count: 31, certainty: 'exact' },
    following: { count: 32, certainty: 'exact' },
    mutual: { count: 30, certainty: 'exact' },
    notFollowingBack: 2,
    ignored: 0,
    notConfirmed: 0,
    change: null,
    leavers: [],
  });
});

test('the count leaves out the ignored, of whom it counts only those who do not follow back', async () => {
  const db = await databaseOf(on(ONE, {}, { star: U, other: T }));

  for (const name of ['star', 'steady0']) {
    await setIgnored(db, await idOf(db, name), true);
  }

  expect(await db.read(readOverview)).toMatchObject({
    notFollowingBack: 1,
    ignored: 1,
    mutual: { count: 30 },
  });
});

test('the first three leavers are shown, those whom the user still follows first', async () => {
  const gone = crowd('gone', 5, '2020-01-01');
  const { leavers, change, leftEarlier } = await overviewOf(
    on(ONE, { ...gone, k: V }, { gone4: U }),
    on(TWO, { k: V }, { gone4: U }),
  );
  expect([leavers.map(({ name }) => name), change.counts.left, leftEarlier]).toEqual([
    ['gone4', 'gone0', 'gone1'],
    5,
    0,
  ]);
});

// prettier-ignore
test.each([
  ['two exports of all time', [on(ONE), on(TWO)], ['exact', 'exact', 'exact'], null],
  ['all time, then the last year', [on(ONE, RECENT), lastYear(TWO, without(RECENT, 'recent7'))], ['about', 'exact', 'about'], 30],
  ['the last year twice', [lastYear(ONE), lastYear(TWO)], ['atLeast', 'exact', 'atLeast'], 30],
  ['the last year, then all time', [lastYear(ONE), on(TWO, RECENT)], ['exact', 'exact', 'exact'], 30],
  ['an unreadable follower', [on(ONE, { x: T }), onWith(TWO, {}, {}, { skipped: { followers: 1 } })], ['about', 'exact', 'about'], 30],
  ['an unreadable newcomer', [on(ONE), onWith(TWO, {}, {}, { skipped: { followers: 1 } })], ['about', 'exact', 'about'], null],
  ['an unreadable follow', [on(ONE, {}, { x: T }), onWith(TWO, {}, {}, { skipped: { following: 1 } })], ['exact', 'about', 'about'], null],
  ['a following list that is cut off', [on(ONE, RECENT), exported(TWO, RECENT, {})], ['about', 'atLeast', 'atLeast'], 30],
])('how far the figures can be trusted after %s', async (_, picks, certainties, checked) => {
  const db = await databaseOf(...picks);
  const { followers, following, mutual, change } = await db.read(readOverview);
  expect([followers, following, mutual].map(({ certainty }) => certainty)).toEqual(certainties);
  expect([change.checked, (await db.read(readReach)).everyLossKnown]).toEqual([checked, checked === null]);
});

test("a change's parts lead from one follower count to the next", async () => {
  const stays = { k: V };
  const db = await weekly(
    [{ ...stays, left: T, a: T + 1, away: T + 2, u1: U, u2: U, u3: U }, { dropped: T }],
    [{ ...stays, n1: LATER, n2: LATER + 1, b: T + 1, back: T + 3, u4: U }, { star: LATER }],
    [{ ...stays, n1: LATER, n2: LATER + 1, b: T + 1, back: T + 3, u4: U, away: T + 2 }, { star: LATER }],
  );

  expect(await db.read((sql) => readChange(sql, 2))).toMatchObject({
    previous: { followerCount: 37 },
    snapshot: { followerCount: 36 },
    counts: {
      left: 1,
      gained: 2,
      renamed: 1,
      back: 1,
      away: 1,
      found: 0,
      unclear: 4,
      ownStart: 1,
      ownEnd: 1,
    },
    effects: { ...NO_PARTS, left: -1, gained: 2, back: 1, away: -1, unclear: -2 },
    isLatest: false,
  });
  expect(await db.read((sql) => readChange(sql, 3))).toMatchObject({
    counts: { ...NO_PARTS, back: 1 },
    isLatest: true,
  });
  expect([await db.read((sql) => readChange(sql, 1)), await db.read((sql) => readChange(sql, 9))]).toEqual([
    null,
    null,
  ]);
});

test('the import history gives each export its own change, newest first', async () => {
  const db = await databaseOf(lastYear(ONE), on(TWO, RECENT), on(THREE, without(RECENT, 'recent7')));
  expect(
    (await db.read(readImportHistory)).map(({ snapshot, change }) => [snapshot.position, change?.effects]),
  ).toEqual([
    [3, { ...NO_PARTS, left: -1 }],
    [2, { ...NO_PARTS, found: 30 }],
    [1, undefined],
  ]);
});
