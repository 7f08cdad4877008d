import { DAY } from '../../../src/utils/time';
import {
  at,
  crowd,
  exported,
  files,
  loose,
  on,
  ONE,
  STEADY,
  T,
  THREE,
  TWO,
  U,
  V,
  without,
} from '../../support/exports';
import { databaseOf, forceAdd, snapshotsOf } from '../../support/history';

/** `count` follows, a second apart, from `since` on. */
const from = (since, count, prefix = 'f') =>
  Object.fromEntries(Array.from({ length: count }, (_, i) => [`${prefix}${i}`, since + i]));

const YOUNG = from(at('2026-01-01'), 10);
const confirmed = (pick) => ({ pick });

/** Why the last of these exports is in doubt. Only a `confirmed` one has the answer "I chose All time". */
async function doubtOf(...picks) {
  const db = await databaseOf();

  for (const each of picks) {
    await forceAdd(db, each.pick ?? each, 'pick' in each);
  }

  return (await snapshotsOf(db)).at(-1).doubt;
}

describe('the start', () => {
  test.each([
    [1098, null],
    [1097, 'lastThreeYears'],
    [1066, 'lastThreeYears'],
    [1065, 'recentStart'],
    [367, 'recentStart'],
    [366, 'lastYear'],
    [335, 'lastYear'],
    [334, 'recentStart'],
  ])('with an oldest follower of %d days: %s', async (days, doubt) => {
    expect(await doubtOf(exported(ONE, from(at(ONE) - days * DAY, 10), {}))).toBe(doubt);
  });

  test('without a follower, or without a date', async () => {
    expect(await doubtOf(exported(ONE, {}, STEADY))).toBe('recentStart');
    expect(await doubtOf(exported(ONE, { a: 0 }, STEADY))).toBe('recentStart');
  });

  test.each([
    [2, null],
    [3, 'olderDropped'],
  ])('when %d older followers are dropped: %s', async (count, doubt) => {
    expect(await doubtOf(on(ONE, from(at('2018-01-01'), count)), on(TWO))).toBe(doubt);
  });

  test('when every follower is dropped', async () => {
    expect(await doubtOf(on(ONE), exported(TWO, {}, STEADY))).toBe('olderDropped');
  });

  test('when older followers were carried through the previous export', async () => {
    const [older, old] = [from(at('2018-01-01'), 3), { k: at('2018-06-01') }];
    expect(await doubtOf(on(ONE, { ...older, ...old }), on(TWO), on(THREE, old))).toBe('olderDropped');
  });

  test('when the older followers were already lost', async () => {
    const [first, second] = [from(at('2017-01-01'), 2, 'a'), from(at('2018-01-01'), 2, 'b')];
    expect(await doubtOf(on(ONE, { ...first, ...second }), on(TWO, second), on(THREE))).toBeNull();
  });

  test.each([
    [20, 10, 1, 'followsOlder'],
    [19, 10, 1, null],
    [20, 9, 1, null],
    [20, 10, 0, null],
  ])(
    'with %d followers and %d follows that are 30 days and %d s older: %s',
    async (count, follows, seconds, doubt) => {
      const oldest = at('2020-01-01');
      const following = {
        ...from(oldest - 30 * DAY - seconds - follows + 1, follows, 'mine'),
        ...from(oldest, 12),
      };
      expect(await doubtOf(exported(ONE, from(oldest, count), following))).toBe(doubt);
    },
  );

  test('is not shown by follows without a date', async () => {
    const undated = Object.fromEntries(Object.keys(from(0, 10)).map((name) => [name, 0]));
    expect(await doubtOf(on(ONE, {}, undated))).toBeNull();
  });
});

describe('the end', () => {
  test.each([
    [2, null],
    [3, 'newerDropped'],
  ])('when %d newer followers are dropped: %s', async (count, doubt) => {
    expect(await doubtOf(on(ONE, from(T, count)), on(TWO))).toBe(doubt);
  });

  test('when newer followers were carried through the previous export', async () => {
    expect(await doubtOf(on(ONE, { ...from(U, 3), k: T }), on(TWO), on(THREE, { k: T }))).toBe(
      'newerDropped',
    );
  });

  test.each([
    [20, 10, 1, 'followsNewer'],
    [19, 10, 1, null],
    [20, 9, 1, null],
    [20, 10, 0, null],
  ])(
    'with %d followers and %d follows that are 30 days and %d s newer: %s',
    async (count, follows, seconds, doubt) => {
      const newest = at('2020-01-01');
      const following = { ...from(newest + 30 * DAY + seconds, follows, 'mine'), ...from(newest - DAY, 12) };
      expect(await doubtOf(exported(ONE, from(newest - count + 1, count), following))).toBe(doubt);
    },
  );

  test('is not shown by follows that are dated in the future', async () => {
    expect(await doubtOf(on(ONE, {}, from(at('2040-01-01'), 10)))).toBeNull();
  });

  test('is named after the start', async () => {
    expect(await doubtOf(on(ONE, { ...from(at('2018-01-01'), 3, 'a'), ...from(T, 3) }), on(TWO))).toBe(
      'olderDropped',
    );
  });
});

describe('asking once', () => {
  const young = (day, followers = YOUNG) => exported(day, followers, {});

  // prettier-ignore
  test.each([
    ['a confirmed export has the same start', [confirmed(young(ONE)), young(TWO, without(YOUNG, 'f5'))], null],
    ['an export before the last was confirmed', [confirmed(young(ONE)), young(TWO, without(YOUNG, 'f0')), young(THREE)], null],
    ['the export with that start was not confirmed', [young(ONE), young(TWO)], 'recentStart'],
    ['the confirmed export starts later', [confirmed(young(ONE)), young(TWO, { ...YOUNG, x: YOUNG.f0 - 1 })], 'recentStart'],
    ['the export with that start was too small to judge', [young(ONE, without(YOUNG, 'f9')), young(TWO)], 'recentStart'],
    ['an older follower has been dropped since',
      [confirmed(young(ONE)), confirmed(young(TWO, { ...YOUNG, x: YOUNG.f0 - 1 })), young(THREE)], 'recentStart'],
    ['a confirmed export has the same end', [confirmed(on(ONE, {}, from(T, 10))), on(TWO, {}, from(T, 10))], null],
    ['the export with that end was not confirmed', [on(ONE, {}, from(T, 10)), on(TWO, {}, from(T, 10))], 'followsNewer'],
  ])('when %s', async (_, picks, doubt) => {
    expect(await doubtOf(...picks)).toBe(doubt);
  });
});

describe('a very small account', () => {
  const recent = { n: at('2026-01-01') };

  test.each([
    [4, null],
    [5, 'recentStart'],
  ])('with 5 followers and %d follows: %s', async (follows, doubt) => {
    expect(await doubtOf(exported(ONE, from(recent.n, 5), from(recent.n, follows)))).toBe(doubt);
  });

  test.each([
    [{ a: T }, null],
    [{ a: T, b: U }, 'olderDropped'],
  ])('that drops the older %j: %s', async (older, doubt) => {
    expect(
      await doubtOf(exported(ONE, { ...older, ...recent }, { a: V }), exported(TWO, recent, { a: V })),
    ).toBe(doubt);
  });

  test('that drops its followers has no end to doubt', async () => {
    expect(await doubtOf(exported(ONE, { a: T }, { a: V }), exported(TWO, {}, { a: V }))).toBeNull();
  });

  test('is judged once its history was larger', async () => {
    const small = exported(THREE, { f1: YOUNG.f1 }, {});
    const larger = exported(TWO, { f1: YOUNG.f1 }, YOUNG);
    expect(await doubtOf(exported(ONE, {}, {}), larger, small)).toBe('recentStart');
  });
});

test('loose files that end on a full part may lack one, whatever else they suggest', async () => {
  const full = crowd('f', 10_000, '2025-03-10', 600);
  expect(await doubtOf(loose(files(full, { star: at('2026-03-04') })))).toBe('missingFile');
});
