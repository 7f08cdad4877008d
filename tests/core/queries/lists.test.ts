import { recordDone } from '../../../src/cleanup/queue';
import { countAccounts, countSections, readListPage } from '../../../src/storage/queries/accounts';
import { readListCounts } from '../../../src/storage/queries/overview';
import { setIgnored } from '../../../src/storage/record/marks';
import { at, exported, on, ONE, RECENT, STEADY, T, TWO, U, unfollows, V } from '../../support/exports';
import { databaseOf, idOf, list, NOW } from '../../support/history';
import {
  AT_ONE,
  AT_THREE,
  AT_TWO,
  DELETED,
  EARLY,
  LATER,
  LATEST,
  partOf,
  weekly,
} from '../../support/weekly';

/** The list's names in order, without the steady mutuals. Its count must be that of the rows. */
async function namesIn(db, selection, search?) {
  const rows = await list(db, selection, { search });
  const counts = await db.read((sql) => countSections(sql, selection, search));
  expect(Object.values(counts).reduce((sum, count) => sum + count, 0)).toBe(rows.length);
  return rows.map(({ name }) => name).filter((name) => !(name in STEADY));
}

const ignore = async (db, name, ignored = true) => setIgnored(db, await idOf(db, name), ignored);

/** `early` left in the first week, `late` and `quick` in the second, and the user unfollowed `dropped`. */
function everyKind() {
  const mine = { pal: T, mate: V, star: U, early: T + 1, late: V + 1, quick: EARLY + 1 };
  const staying = { pal: U, mate: U + 1, fan: T, newfan: V };
  return weekly(
    [
      { ...staying, early: T + 1, late: T + 2, dropped: T + 3, quick: EARLY },
      { ...mine, dropped: T + 3 },
    ],
    [
      { ...staying, late: T + 2, quick: EARLY },
      { ...mine, dropped: T + 3 },
    ],
    [staying, mine],
  );
}

test.each([
  ['everyone', ['dropped', 'early', 'fan', 'late', 'mate', 'newfan', 'pal', 'quick', 'star']],
  ['followers', ['newfan', 'mate', 'pal', 'fan']],
  ['notFollowedBack', ['newfan', 'fan']],
  ['following', ['quick', 'late', 'mate', 'star', 'early', 'pal']],
  ['mutual', ['mate', 'pal']],
  ['notFollowingBack', ['quick', 'late', 'star', 'early']],
  ['cleanup', ['early', 'star', 'late', 'quick']],
  ['followUnfollow', ['quick']],
  ['ignored', []],
])('%s lists its accounts in order', async (kind, expected) => {
  expect(await namesIn(await everyKind(), { kind, windowDays: 30 })).toEqual(expected);
});

test('You still follow has the latest losses first, and nobody whom the user has unfollowed', async () => {
  const [first, second, ...rest] = await namesIn(await everyKind(), { kind: 'youStillFollow' });
  expect([[first, second].sort(), rest]).toEqual([['late', 'quick'], ['early']]);
});

test('an ignored account leaves the three lists, clean-up and their counts, and stays in the others', async () => {
  const db = await everyKind();
  const counts = () => db.read((sql) => readListCounts(sql, 30));
  expect(await counts()).toEqual({ notFollowingBack: 4, youStillFollow: 3, followUnfollow: 1, ignored: 0 });

  await ignore(db, 'star');
  await ignore(db, 'quick');
  expect(await counts()).toEqual({ notFollowingBack: 2, youStillFollow: 2, followUnfollow: 0, ignored: 2 });
  expect(await namesIn(db, { kind: 'ignored' })).toEqual(['quick', 'star']);
  expect(await namesIn(db, { kind: 'cleanup' })).toEqual(['early', 'late']);
  expect(await namesIn(db, { kind: 'following' })).toHaveLength(6);

  await ignore(db, 'quick', false);
  expect(await counts()).toEqual({ notFollowingBack: 3, youStillFollow: 3, followUnfollow: 1, ignored: 1 });
});

test('a list that the exports cannot give has no count', async () => {
  const db = await databaseOf(exported(ONE, RECENT, STEADY));
  expect(await db.read((sql) => readListCounts(sql, 30))).toEqual({
    notFollowingBack: null,
    youStillFollow: null,
    followUnfollow: null,
    ignored: 0,
  });
});

test('a row has both dates and its flags', async () => {
  const db = await weekly(
    [
      { pal: T, undated: 0 },
      { pal: U, undated: 0, x: V },
    ],
    [
      { pal: T, undated: 0 },
      { pal: U, undated: 0, [DELETED]: V },
    ],
  );
  await recordDone(db, await idOf(db, 'x'), NOW * 1000);
  const rows = await list(db, { kind: 'everyone' });

  expect(rows.filter(({ name }) => !(name in STEADY))).toMatchObject([
    {
      name: 'pal',
      relation: 'mutual',
      followsYouSince: T,
      youFollowSince: U,
      deleted: 0,
      done: 0,
      event: null,
    },
    { name: 'undated', relation: 'mutual', followsYouSince: null, youFollowSince: null },
    {
      name: 'x',
      relation: 'notFollowingBack',
      followsYouSince: null,
      youFollowSince: V,
      deleted: 1,
      done: 1,
    },
  ]);
});

describe('accounts that stand apart', () => {
  async function expectSections(db, selection, rows) {
    expect((await list(db, selection)).map(({ name, section }) => [name, section])).toEqual(rows);
    expect(await db.read((sql) => countAccounts(sql, selection))).toBe(1);
  }

  test('Not confirmed comes last, and is not counted', async () => {
    const db = await databaseOf(
      on(ONE, RECENT, { star: U }),
      exported(TWO, RECENT, { ...STEADY, star: U, n: LATER }),
    );
    await expectSections(db, { kind: 'notFollowingBack' }, [
      ['star', 'main'],
      ['n', 'notConfirmed'],
    ]);
  });

  test('a possible follow-unfollow comes last, and is not counted', async () => {
    const db = await weekly(
      [{ a: EARLY, z: EARLY + 1 }, { z: EARLY + 9 }],
      [{ a: EARLY }],
      [{}, { a: LATEST }],
    );
    await expectSections(db, { kind: 'followUnfollow', windowDays: 30 }, [
      ['z', 'main'],
      ['a', 'possibly'],
    ]);
  });
});

test("an export's leavers are grouped, and the longest follow comes first in each group", async () => {
  const mutuals = { gone: T + 1, followed: U, longer: T + 2, unfollowed: T + 3 };
  const db = await weekly(
    [{ ...mutuals, fan: T, k: V }, mutuals],
    [{ k: V }, { followed: U, longer: T + 2 }, unfollows({ unfollowed: LATER })],
  );
  expect((await partOf(db, 'left', 2)).map(({ name, section }) => [name, section])).toEqual([
    ['longer', 'stillFollowed'],
    ['followed', 'stillFollowed'],
    ['gone', 'goneFromBoth'],
    ['fan', 'others'],
    ['unfollowed', 'others'],
  ]);
  expect(await partOf(await weekly([{ x: T }, { x: U }], []), 'left', 2)).toMatchObject([
    { section: 'goneFromBothOrUnfollowed' },
  ]);
});

describe('an account stands once in a list', () => {
  test('of losses, with its latest one in the range', async () => {
    const db = await weekly([{ x: T, y: U }, { x: U }], [{ x: LATER }, { x: U }], [{}, { x: U }]);
    expect(await namesIn(db, { kind: 'left', from: 2, to: 3 })).toEqual(['x', 'y']);
    expect(await namesIn(db, { kind: 'left', from: 2, to: 2 })).toEqual(['x', 'y']);
    expect(await namesIn(db, { kind: 'left', from: 3, to: 3 })).toEqual(['x']);
    expect(await list(db, { kind: 'youStillFollow' })).toMatchObject([
      { name: 'x', since: LATER, after: AT_TWO, by: AT_THREE },
    ]);
  });

  test('of renames, with its latest one in the range', async () => {
    const db = await weekly([{ a: T, m: U }], [{ b: T, n: U }], [{ z: T, n: U }]);
    expect(await list(db, { kind: 'renamed', from: 2, to: 3 })).toMatchObject([
      { name: 'z', event: 'renamed', after: AT_TWO, by: AT_THREE, formerNames: ['b', 'a'] },
      { name: 'n', after: AT_ONE, by: AT_TWO },
    ]);
    expect(await namesIn(db, { kind: 'renamed', from: 2, to: 2 })).toEqual(['n', 'z']);
  });

  test('of unclear accounts, when both its start and its end are unclear', async () => {
    const db = await weekly([{ a: T, c: T }], [{ d: T }], [{ a: T }]);
    expect(await namesIn(db, { kind: 'unclear', from: 2, to: 3 })).toEqual(['d', 'c']);
  });
});

describe('a search', () => {
  const odd = `o'); drop table runs;--%`;
  const renamedTwice = () =>
    weekly(
      ...['first', 'middle', 'last'].map((name) => [{}, { [name]: U, [odd]: T, latin: at('2020-01-01') }]),
    );

  test.each([
    [
      '',
      [
        ['last', 'middle'],
        [odd, null],
        ['latin', null],
      ],
    ],
    [' @FIR', [['last', 'first']]],
    ['ddl', [['last', 'middle']]],
    ['ast', [['last', 'middle']]],
    ['%', [[odd, null]]],
    ['_', []],
  ])('for "%s" finds any part of a current or former name, literally', async (search, expected) => {
    const rows = await list(await renamedTwice(), { kind: 'notFollowingBack' }, { search });
    expect(rows.map(({ name, formerly }) => [name, formerly])).toEqual(expected);
  });

  test('is counted in full, whatever the limit', async () => {
    const db = await renamedTwice();
    const page = await db.read((sql) =>
      readListPage(sql, { kind: 'notFollowingBack' }, { search: 'la', limit: 1 }),
    );
    expect(page).toMatchObject({ accounts: [{ name: 'last' }], counts: { main: 2 } });
  });
});
