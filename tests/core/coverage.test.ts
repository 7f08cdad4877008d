import { correctSnapshot } from '../../src/importing/save';
import { readOverview } from '../../src/storage/queries/overview';
import { reviewExport } from '../../src/importing/review';
import { createPace } from '../../src/utils/pace';
import { DAY } from '../../src/utils/time';
import {
  at,
  crowd,
  exported,
  files,
  loose,
  on,
  ONE,
  SMALL_FILES,
  STEADY,
  T,
  THREE,
  TWO,
  U,
  V,
  without,
  zipped,
} from '../support/exports';
import { account, add, databaseOf, names, NOW, read, report } from '../support/history';

const RECENT = crowd('recent', 30, '2025-04-01', 10 * DAY);
const FULL = crowd('f', 10_000, '2019-01-01', 600);

async function lastImport(...picks) {
  const db = await databaseOf(...picks.slice(0, -1));
  return { db, ...(await add(db, picks.at(-1))), ...(await report(db)) };
}

describe('a first export', () => {
  test.each([
    ['with following that starts years earlier', exported(ONE, RECENT, STEADY)],
    [
      'of exactly a year, before October 2025',
      exported('2025-03-04', crowd('a', 36, '2024-03-10'), { b: V }),
    ],
    [
      'of exactly three years, before October 2025',
      exported('2025-03-04', crowd('a', 36, '2022-03-10'), { b: V }),
    ],
    ['of loose files that end on a full part', loose(files(FULL, { star: U }))],
  ])('%s is partial, and accuses nobody', async (_, pick) => {
    const { db, problems, numbers, lists } = await lastImport(pick);
    expect(problems).toContain('partial');
    expect([numbers.notFollowingBack, lists.notFollowingBack, await names(db, 'cleanup')]).toEqual([
      null,
      [],
      [],
    ]);
  });

  test.each([
    ['of a young account', exported(ONE, RECENT, crowd('b', 30, '2025-03-30')), 30],
    ['with few, old followers', exported(ONE, { a: T }, STEADY), 30],
    ['without followers', exported(ONE, {}, STEADY), 30],
    ['of exactly 10,000 in a ZIP', exported(ONE, FULL, { star: U }), 1],
  ])('%s is complete', async (_, pick, notFollowingBack) => {
    expect((await lastImport(pick)).numbers.notFollowingBack).toBe(notFollowingBack);
  });
});

test('"I chose All time" overrules the signs, and can be taken back', async () => {
  const db = await databaseOf();
  await add(db, exported(ONE, RECENT, STEADY), { allTime: true });
  expect((await report(db)).numbers.notFollowingBack).toBe(30);
  await correctSnapshot(db, 1, { exportedAt: at(ONE), allTime: false }, NOW, createPace());
  expect((await report(db)).numbers.notFollowingBack).toBeNull();
});

test('a partial export carries older followers forward, and still shows a loss in its range', async () => {
  const { problems, numbers, changes, lists } = await lastImport(
    on(ONE, RECENT, { star: U }),
    exported(TWO, without(RECENT, 'recent7'), { ...STEADY, star: U }),
  );
  expect([problems, numbers.followers, changes[0].lost]).toEqual([['partial'], 59, ['recent7']]);
  expect(lists.notFollowingBack).toEqual(['star']);
});

test('a loss that was out of range has the longer span, and is kept apart on Home', async () => {
  const { db } = await lastImport(
    on(ONE, { ...RECENT, x: T }),
    exported(TWO, RECENT, STEADY),
    on(THREE, RECENT),
  );
  expect(await account(db, 'x')).toMatchObject({
    leftAfter: `${ONE}T12:00:00Z`,
    leftBy: `${THREE}T12:00:00Z`,
  });
  expect((await db.read(readOverview)).change).toMatchObject({ left: 0, leftEarlier: 1, gained: 0 });
});

test.each([
  [
    'months that no export covers',
    [on(ONE), exported('2026-09-02', crowd('late', 20, '2026-08-05'), STEADY)],
    null,
  ],
  ['an empty followers file', [on(ONE), exported(TWO, {}, STEADY)], null],
  ['an all-time export after a partial one', [exported(ONE, RECENT, STEADY), on(TWO, RECENT)], 0],
  [
    "a small account's last year",
    [exported(ONE, { a: T, b: U, ...RECENT }, { a: V }), exported(TWO, RECENT, { a: V })],
    0,
  ],
  [
    'a part that ends inside a shared second',
    [exported(ONE, { ...FULL, twin: FULL.f0 }, { twin: U }), loose(files(FULL, { twin: U, f1: at(TWO) }))],
    0,
  ],
])('%s loses nobody', async (_, picks, notFollowingBack) => {
  const { changes, numbers } = await lastImport(...picks);
  expect([changes[0].lost, numbers.notFollowingBack]).toEqual([[], notFollowingBack]);
});

test('the oldest follower leaving is a loss, not a cut', async () => {
  const { problems, changes } = await lastImport(on(ONE, { first: at('2018-01-01') }), on(TWO));
  expect([problems, changes[0].lost]).toEqual([['starts-later'], ['first']]);
});

test.each([
  [
    'an older account',
    exported(TWO, crowd('p', 40, '2018-06-01', 7 * DAY + 1), crowd('q', 40, '2018-06-02', 7 * DAY + 1)),
    'blocked',
  ],
  ['a younger account', exported(TWO, crowd('p', 40, '2026-01-01'), crowd('q', 40, '2026-01-02')), 'blocked'],
  ['the same account after a purge', on(TWO), 'saved'],
  [
    'the same account under a new name',
    zipped(TWO, files(STEADY, STEADY), { name: `instagram-new-${TWO}-x.zip` }),
    'saved',
  ],
])('an export of %s', async (_, pick, status) => {
  const found = await lastImport(on(ONE, crowd('bot', 900, '2025-01-01', 60)), pick);
  expect([found.status, found.problems.includes('other-account')]).toEqual([status, status === 'blocked']);
  expect(found.changes).toHaveLength(status === 'saved' ? 1 : 0);
});

test.each([
  ['re-zipped', zipped(ONE, SMALL_FILES, { deflate: true, name: 'copy.zip' }), 'duplicate'],
  ['unpacked', loose(SMALL_FILES), 'duplicate'],
  ['a week later', zipped(TWO, SMALL_FILES), 'saved'],
])('the same lists, %s', async (_, pick, status) => {
  const db = await databaseOf(zipped(ONE, SMALL_FILES));
  await correctSnapshot(db, 1, { exportedAt: at(TWO), allTime: false }, NOW, createPace());
  expect((await add(db, pick)).status).toBe(status);
});

test('an estimated date needs confirming unless it is after the latest export', async () => {
  const db = await databaseOf(on(ONE));
  const needsConfirming = async (followers) => {
    const { checked } = await read(loose(files({ ...STEADY, ...followers }, STEADY)));
    const choices = { exportedAt: checked.facts.fileDate, allTime: false };
    return (await db.read((sql) => reviewExport(sql, checked, choices, createPace()))).dateNeedsConfirming;
  };
  expect([await needsConfirming({ x: T }), await needsConfirming({ x: at(TWO) })]).toEqual([true, false]);
});
