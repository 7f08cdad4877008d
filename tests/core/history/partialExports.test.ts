import { needsAnswer } from '../../../src/history/coverage';
import { warningsOf } from '../../../src/history/warnings';
import { readOverview } from '../../../src/storage/queries/overview';
import { DAY } from '../../../src/utils/time';
import {
  at,
  crowd,
  exported,
  files,
  FOUR,
  loose,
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
import {
  account,
  add,
  correct,
  databaseOf,
  forceAdd,
  names,
  report,
  snapshotsOf,
} from '../../support/history';
import { AT_ONE, detailOf, LATER, LATEST, onWith, partOf } from '../../support/weekly';

const NO_NAMES = { notFollowingBack: [], notConfirmed: [], youStillFollow: [] };
const lastYear = (day, followers = {}, following = {}) =>
  exported(day, { ...RECENT, ...followers }, { ...STEADY, ...following });

async function after(...picks) {
  const db = await databaseOf(...picks);
  const latest = (await snapshotsOf(db)).at(-1);
  return { db, latest, cleanup: await names(db, 'cleanup'), ...(await report(db)) };
}

describe('a first export that may be cut', () => {
  test.each([
    ['has no new follower that year', exported(ONE, {}, crowd('mutual', 60))],
    ['follows nine older accounts', exported(ONE, RECENT, crowd('mutual', 9))],
    ['has seven followers', exported(ONE, crowd('f', 7, '2025-06-01'), crowd('mutual', 5))],
    ['is cut in both lists', exported('2025-03-04', crowd('a', 36, '2024-03-10'), { b: V })],
    ['covers three years', exported('2025-03-04', crowd('a', 36, '2022-03-10'), { b: V })],
    ['ends in the past', on(ONE, {}, RECENT)],
  ])('and %s names nobody', async (_, pick) => {
    const { latest, numbers, lists, cleanup } = await after(pick);
    expect([latest.partial, numbers.notFollowingBack, cleanup]).toEqual([true, null, []]);
    expect(lists).toMatchObject(NO_NAMES);
  });

  test.each([
    [null, true, true],
    ['notSure', true, false],
    ['allTime', false, false],
  ])('with the answer %s is partial: %s, and asks: %s', async (answer, partial, asks) => {
    const db = await databaseOf();
    await add(db, lastYear(ONE), { answer });
    const [snapshot] = await snapshotsOf(db);
    expect([snapshot.doubt, snapshot.partial, needsAnswer(snapshot)]).toEqual(['lastYear', partial, asks]);
    expect((await report(db)).numbers.notFollowingBack).toBe(partial ? null : 30);
  });

  test('can be confirmed later, and that can be taken back', async () => {
    const db = await databaseOf(lastYear(ONE));
    await correct(db, 1, { answer: 'allTime' });
    expect(await names(db, 'cleanup')).toHaveLength(30);
    await correct(db, 1, { answer: 'notSure' });
    expect(await names(db, 'cleanup')).toEqual([]);
  });
});

describe('a last-year export after one of all time', () => {
  test('carries older followers forward, and still shows a loss in its range', async () => {
    const { numbers, changes, lists } = await after(
      on(ONE, RECENT, { star: U, recent7: V }),
      exported(TWO, without(RECENT, 'recent7'), { ...STEADY, star: U, recent7: V }),
    );
    expect(numbers).toEqual({ followers: 59, following: 32, mutual: 30, notFollowingBack: 2 });
    expect(changes).toMatchObject([{ lost: ['recent7'], gained: [], unclear: [], away: [] }]);
    expect(lists).toMatchObject({ notFollowingBack: ['recent7', 'star'], youStillFollow: ['recent7'] });
  });

  test.each([
    [-1, []],
    [0, ['x']],
  ])('proves a loss from its oldest follower on: %d s', async (offset, lost) => {
    const { changes } = await after(on(ONE, { ...RECENT, x: RECENT.recent0 + offset }), lastYear(TWO));
    expect(changes[0].lost).toEqual(lost);
  });

  test('carries a follower without a date', async () => {
    expect((await after(on(ONE, { ...RECENT, x: 0 }), lastYear(TWO))).numbers.followers).toBe(61);
  });

  test.each([
    [0, 0],
    [1, null],
  ])(
    'stays complete only if it reaches back to that export: %d s later',
    async (offset, notFollowingBack) => {
      const { numbers, changes } = await after(on(ONE), exported(TWO, { n: AT_ONE + offset }, STEADY));
      expect([numbers.followers, numbers.notFollowingBack, changes[0].gained]).toEqual([
        31,
        notFollowingBack,
        ['n'],
      ]);
    },
  );

  test('with an empty followers file loses nobody', async () => {
    const { numbers, changes, lists } = await after(on(ONE), exported(TWO, {}, STEADY));
    expect([numbers.followers, numbers.notFollowingBack, changes[0].lost]).toEqual([30, null, []]);
    expect(lists).toMatchObject(NO_NAMES);
  });

  test('leaves a loss out of its range to the next of all time, with the longer span', async () => {
    const { db, changes } = await after(on(ONE, { ...RECENT, x: T }), lastYear(TWO), on(THREE, RECENT));
    expect(changes).toMatchObject([
      { lost: [], away: [] },
      { lost: ['x'], back: [], gained: [] },
    ]);
    expect(await account(db, 'x')).toMatchObject({
      leftAfter: `${ONE}T12:00:00Z`,
      leftBy: `${THREE}T12:00:00Z`,
    });
    expect(await db.read(readOverview)).toMatchObject({ leftEarlier: 1, leavers: [] });
  });

  test('leaves a rename out of its range to the next of all time, at a shared second too', async () => {
    const [before, renamed] = ['a', 'b'].map((name) => ({ ...RECENT, [name]: T, k: T }));
    const { db, changes } = await after(on(ONE, before), lastYear(TWO), on(THREE, renamed));
    expect(changes[1]).toMatchObject({ lost: [], unclear: [], renamed: [['a', 'b']] });
    expect((await detailOf(db, 'b')).formerNames).toEqual([
      { name: 'a', lastSeenAt: AT_ONE, inferred: true },
    ]);
  });
});

describe('a followed account while followers are unchecked', () => {
  const first = (followers = {}, following = {}) => on(ONE, { ...RECENT, ...followers }, following);
  const second = (followers = {}, following = {}) => on(TWO, { ...RECENT, ...followers }, following);
  const X = { x: U };
  const GAP = exported('2026-09-02', crowd('late', 20, '2026-08-05'), { ...STEADY, ...X });

  // prettier-ignore
  test.each([
    ['did not follow back before', [first({}, X), lastYear(TWO, {}, X)], { notFollowingBack: ['x'] }],
    ['had left before', [first({ x: T }, X), second({}, X), lastYear(THREE, {}, X)], { notFollowingBack: ['x'], youStillFollow: ['x'] }],
    ['is newly followed, and may be a renamed follower', [first({ a: T }), lastYear(TWO, {}, { x: LATER })], { notConfirmed: ['x'] }],
    ['is an old mutual who is back', [first({ x: T }, X), second(), lastYear(THREE, {}, X)], { notConfirmed: ['x'] }],
    ['was away, and back in an export of all time',
      [first({}, X), second(), on(THREE, RECENT, X), lastYear(FOUR, {}, X)], { notFollowingBack: ['x'] }],
    ['was away twice', [first({}, X), second(), on(THREE, RECENT, X), lastYear(FOUR), lastYear('2026-03-27', {}, X)], { notConfirmed: ['x'] }],
    ['was renamed', [first({}, { a: U }), lastYear(TWO, {}, X)], { notFollowingBack: ['x'] }],
    ['was missing from following while an entry was unreadable',
      [first({}, X), onWith(TWO, RECENT, {}, { skipped: { following: 1 } }), lastYear(THREE, {}, X)], { notConfirmed: ['x'] }],
    ['followed, was followed and left within their range',
      [first(), lastYear(TWO, { x: LATER }, { x: LATER + 9 }), lastYear(THREE, {}, { x: LATER + 9 })], { notFollowingBack: ['x'], youStillFollow: ['x'] }],
    ['is checked by the next export of all time', [first(), lastYear(TWO, {}, { x: LATER }), on(THREE, RECENT, { x: LATER })], { notFollowingBack: ['x'] }],
    ['left within the range of exports that are all cut',
      [lastYear(ONE, { x: at('2026-01-01') }, X), lastYear(TWO, {}, X)], { youStillFollow: ['x'] }],
    ['had left before months that no export covers', [first({ x: T }, X), second({}, X), GAP], {}],
    ['left within a range that ends in the past', [first({ x: at('2019-01-10', '13:00:00') }, X), on(TWO, {}, X)], {}],
  ])('that %s', async (_, picks, expected) => {
    const { lists, cleanup, numbers } = await after(...picks);
    expect(lists).toMatchObject({ ...NO_NAMES, ...expected });
    expect([cleanup, numbers.notFollowingBack ?? 0]).toEqual([expected.notFollowingBack ?? [], cleanup.length]);
  });
});

describe('a range that ends in the past', () => {
  test('carries the newest followers forward', async () => {
    const { latest, numbers, changes, lists } = await after(on(ONE, RECENT, RECENT), on(TWO, {}, RECENT));
    expect([latest.doubt, changes[0].lost]).toEqual(['newerDropped', []]);
    expect(numbers).toEqual({ followers: 60, following: 60, mutual: 60, notFollowingBack: null });
    expect(lists).toMatchObject(NO_NAMES);
  });

  test.each([
    [0, ['x']],
    [1, []],
  ])('proves a loss up to its newest follower: %d s', async (offset, lost) => {
    const { changes } = await after(on(ONE, { ...RECENT, x: STEADY.steady29 + offset }), on(TWO));
    expect(changes[0].lost).toEqual(lost);
  });

  test('proves the loss of the oldest follower, and carries one without a date', async () => {
    const { changes } = await after(on(ONE, { ...RECENT, first: at('2018-01-01'), undated: 0 }), on(TWO));
    expect(changes[0].lost).toEqual(['first']);
  });

  test.each([
    [0, 'found'],
    [1, 'gained'],
  ])('makes new only those who followed after its export: %d s', async (offset, part) => {
    const db = await databaseOf(on(ONE, {}, RECENT), on(TWO, { x: AT_ONE + offset }, RECENT));
    expect(await partOf(db, part, 2)).toMatchObject([{ name: 'x' }]);
  });
});

describe('the following list of a partial export', () => {
  const OLD = crowd('old', 10, '2018-01-01');
  const NEW = crowd('new', 10, '2026-02-10');
  const MIDDLE = crowd('middle', 5, '2025-06-01');
  const x = { x: at('2017-01-01') };

  // prettier-ignore
  test.each([
    ['is whole where ten follows are older', { ...OLD, ...x }, exported(TWO, RECENT, OLD), 10, 'exact'],
    ['is cut where nine are', { ...OLD, ...x }, exported(TWO, RECENT, without(OLD, 'old5')), 10, 'about'],
    ['is cut where it is empty', x, exported(TWO, RECENT, {}), 1, 'atLeast'],
    ['is cut at its start, whatever is newer', { ...NEW, ...x }, exported(TWO, { recent0: RECENT.recent0 }, NEW), 11, 'atLeast'],
    ['is whole at a cut end where ten follows are newer', { ...NEW, x: at('2026-03-01') }, exported(TWO, STEADY, NEW), 10, 'exact'],
    ['is cut at its end too where they are not', { ...MIDDLE, x: at('2026-03-01') }, exported(TWO, STEADY, MIDDLE), 6, 'atLeast'],
    ['is cut at its end where it is empty', MIDDLE, exported(TWO, STEADY, {}), 5, 'atLeast'],
  ])('%s', async (_, before, pick, count, certainty) => {
    const db = await databaseOf(exported(ONE, { ...STEADY, ...RECENT }, before), pick);
    expect((await db.read(readOverview)).following).toEqual({ count, certainty });
  });
});

describe('after an export that was cut', () => {
  test('one of all time finds the older followers, who are not new', async () => {
    const { db, changes, lists } = await after(
      lastYear(ONE, {}, { star: U }),
      on(TWO, { ...RECENT, undated: 0 }, { star: U }),
    );
    expect(changes).toMatchObject([{ lost: [], gained: [], back: [] }]);
    expect([(await partOf(db, 'found', 2)).length, lists.notFollowingBack]).toEqual([31, ['star']]);
  });

  test('the range moves on, and loses nobody', async () => {
    const later = Object.fromEntries(Object.entries(RECENT).slice(7));
    const { changes, numbers } = await after(lastYear(ONE), exported('2026-06-03', later, STEADY));
    expect([changes[0].lost, numbers.followers, numbers.notFollowingBack]).toEqual([[], 30, null]);
  });

  test('without followers, the newest follow of the user tells who is new', async () => {
    const db = await databaseOf();
    await forceAdd(db, exported(ONE, {}, { ...STEADY, star: U }), true);
    await forceAdd(db, exported(TWO, { old: U - DAY, n: U + DAY }, { ...STEADY, star: U }), true);
    expect((await report(db)).changes).toMatchObject([{ gained: ['n'], back: ['old'] }]);
  });
});

test('loose files without their second part name it, and only "all files" confirms them', async () => {
  const [full, mutuals] = [crowd('f', 10_000, '2020-01-01', 600), crowd('mutual', 50, '2019-01-01')];
  const db = await databaseOf();
  const { cause, problems } = await add(db, loose(files(full, mutuals)), { answer: 'allTime' });
  expect([cause, problems[0], await names(db, 'cleanup')]).toEqual(['missingFile', 'partial', []]);

  const [snapshot] = await snapshotsOf(db);
  // The next part may go on at the very second at which this one ends.
  expect([needsAnswer(snapshot), snapshot.range.followers]).toEqual([true, { from: full.f0 + 1, to: null }]);

  await correct(db, 1, { answer: 'allFiles' });
  expect(await names(db, 'cleanup')).toHaveLength(50);
});

describe('the warnings', () => {
  const first = { first: at('2018-01-01') };

  // prettier-ignore
  test.each([
    ['a first export', [on(ONE)], []],
    ['the same start', [on(ONE), on(TWO, { n: LATER })], []],
    ['an earlier start', [on(ONE), on(TWO, first)], []],
    ['the oldest follower leaving', [on(ONE, first), on(TWO)], ['starts-later']],
    ['a cut export', [on(ONE, RECENT), lastYear(TWO)], ['partial']],
    ['a first follower', [exported(ONE, {}, { a: T }), exported(TWO, { a: LATER }, { a: T })], []],
    ['no follower left', [exported(ONE, { a: T }, { a: T }), exported(TWO, {}, { a: T })], ['empty-list']],
    ['no follows', [exported(ONE, STEADY, {})], ['empty-list']],
    ['a skipped follow', [onWith(ONE, {}, {}, { skipped: { following: 1 } })], ['skipped-entries']],
    ['a skipped entry in each list', [onWith(ONE, {}, {}, { skipped: { followers: 1, following: 1 } })], ['skipped-entries']],
    ['loose files', [loose(files({ ...STEADY, n: LATEST }, STEADY))], ['date-estimated']],
  ])('of %s', async (_, picks, warnings) => {
    expect(warningsOf((await snapshotsOf(await databaseOf(...picks))).at(-1))).toEqual(warnings);
  });

  test('no longer miss a date once the user has set it', async () => {
    const db = await databaseOf(loose(files(STEADY, STEADY)));
    await correct(db, 1, { exportedAt: AT_ONE });
    expect(warningsOf((await snapshotsOf(db))[0])).toEqual([]);
  });
});
