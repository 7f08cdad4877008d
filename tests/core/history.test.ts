import { setIgnored } from '../../src/storage/record/marks';
import { readAccount } from '../../src/storage/queries/accountDetail';
import { readChart } from '../../src/storage/queries/chart';
import { at, FOUR, on, ONE, T, THREE, TWO, U, V } from '../support/exports';
import { account, databaseOf, idOf, list, NOW, report } from '../support/history';

const NOTHING = { lost: [], gained: [], renamed: [], unclear: [] };
const LATER = at('2026-03-09');
const DELETED = '__deleted__abcdefghij';
const DAYS = [ONE, TWO, THREE, FOUR];

/** Each export is `[followers, following]`, a week after the one before. */
const weekly = (...exports) => databaseOf(...exports.map((lists, i) => on(DAYS[i], ...lists)));

// prettier-ignore
const CASES = {
  'a loss': [[[{ x: T }, { x: U }], [{}, { x: U }]], [{ lost: ['x'] }], { youStillFollow: ['x'], notFollowingBack: ['x'] }],
  'a new follower': [[[], [{ n: LATER }]], [{ gained: ['n'] }]],
  'a rename': [[[{ a: T }, { a: U }], [{ b: T }, { b: U }]], [{ renamed: [['a', 'b']] }]],
  'a rename that one list shows a week late': [
    [[{ a: T }, { a: U }], [{ b: T }, { a: U }], [{ b: T }, { b: U }]], [{ renamed: [['a', 'b']] }, {}]],
  'a chain and back': [
    [[{ a: T }], [{ b: T }], [{ c: T }], [{ a: T }]],
    [{ renamed: [['a', 'b']] }, { renamed: [['b', 'c']] }, { renamed: [['c', 'a']] }]],
  'a swap': [[[{ a: T, b: U }], [{ b: T, a: U }]], [{ renamed: [['a', 'b'], ['b', 'a']] }]],
  'a freed name taken': [[[{ a: T }], [{ b: T, a: LATER }]], [{ renamed: [['a', 'b']], gained: ['a'] }]],
  'renamed and left': [
    [[{ a: T }, { a: U }], [{}, { b: U }]], [{ renamed: [['a', 'b']], lost: ['b'] }],
    { youStillFollow: ['b'], notFollowingBack: ['b'] }],
  'a rename to a name that the other list already had': [
    [[{ a: T }, { b: U }], [{ b: T }, { b: U }]], [{ renamed: [['a', 'b']] }]],
  'one second apart': [[[{ a: T, k: V }], [{ b: T + 1, k: V }]], [{ lost: ['a'] }]],
  'a shared second, one renamed': [[[{ a: T, k: T }], [{ b: T, k: T }]], [{ renamed: [['a', 'b']] }]],
  'a shared second, one left and later one renamed': [
    [[{ a: T, k: T }], [{ k: T }], [{ b: T }]], [{ lost: ['a'] }, { renamed: [['k', 'b']] }]],
  'a shared second, settled by a rename in following': [
    [[{ a: T, c: T }, { c: U }], [{ d: T }, { d: U }]], [{ renamed: [['c', 'd']], lost: ['a'] }]],
  'a shared second, settled by a name still in following': [
    [[{ a: T, c: T }, { c: U }], [{ d: T }, { c: U }]], [{ renamed: [['a', 'd']], lost: ['c'] }],
    { youStillFollow: ['c'], notFollowingBack: ['c'] }],
  'a shared second in following, settled by followers': [
    [[{ a: T, c: V }, { a: U, c: U }], [{ b: T, d: V }, { b: U, d: U }]], [{ renamed: [['a', 'b'], ['c', 'd']] }]],
  'a shared second, unclear': [[[{ a: T, c: T }], [{ d: T }]], [{ unclear: ['a', 'c', 'd'] }]],
  'unclear, then renamed back': [
    [[{ a: T, c: T }], [{ d: T }], [{ a: T }]], [{ unclear: ['c', 'd'] }, { unclear: ['d'] }]],
  'two lost at one second, and one back under a new name': [
    [[{ a: T, c: T }], [], [{ d: T }]], [{ unclear: ['a', 'c'] }, { unclear: ['d'] }]],
  'no date is no rename': [[[{ a: 0 }], [{ b: 0 }]], [{ lost: ['a'], gained: ['b'] }]],
  'a date that comes and goes': [[[{ a: T }], [{ a: 0 }], [{ a: T }]], [{}, {}]],
  'an undated follower renamed in following': [
    [[{ a: 0 }, { a: U }], [{ b: 0 }, { b: U }]], [{ renamed: [['a', 'b']] }]],
  'away and back': [[[{ x: T }, { x: U }], [{}, { x: U }], [{ x: T }, { x: U }]], [{}, {}]],
  'away and back renamed': [[[{ x: T }], [], [{ z: T }]], [{}, { renamed: [['x', 'z']] }]],
  'away, its name taken, and back': [
    [[{ x: T }], [{ x: LATER }], [{ x: LATER, z: T }]], [{ gained: ['x'] }, { renamed: [['x', 'z']] }]],
  'first seen with an old date': [[[{ k: V }], [{ k: V, x: T }]], [{}]],
  'left and followed again': [[[{ x: T }, { x: U }], [{ x: LATER }, { x: U }]], [{ lost: ['x'], gained: ['x'] }]],
  'a deleted account': [[[{ x: T }, { x: U }], [{}, { [DELETED]: U }]], [{ lost: ['x'] }], { notFollowingBack: ['x'] }],
  'a deleted account that returns': [[[{ x: T }, { x: U }], [{}, { [DELETED]: U }], [{ x: T }, { x: U }]], [{}, {}]],
};

test.each(Object.entries(CASES))('%s', async (_, [exports, changes, lists]) => {
  const found = await report(await weekly(...exports));
  expect(found.changes).toEqual(changes.map((change) => ({ ...NOTHING, ...change })));
  expect(found.lists).toMatchObject({ notFollowingBack: [], youStillFollow: [], ...lists });
});

describe('follow-unfollow', () => {
  const [first, second] = [{ x: at('2026-03-01') }, { x: at('2026-03-02') }];

  // prettier-ignore
  test.each([
    ['left within the window', [[first, second], [{}, second]], 30, ['x'], []],
    ['left, and I left too', [[first, second], []], 30, ['x'], []],
    ['the window ends between the exports', [[first, second], [{}, second]], 5, [], ['x']],
    ['the window ended before', [[first, second], [{}, second]], 1, [], []],
    ['I followed first', [[second, first], [{}, first]], 30, [], []],
    ['I left first', [[first, second], [first], []], 30, [], []],
    ['I followed after they had left', [[first], [], [{}, { x: at('2026-03-15') }]], 30, [], []],
    ['I followed after they came back', [[first], [{ x: LATER }, { x: LATER + 9 }]], 30, [], []],
    ['the account was deleted', [[first, second], [{}, { [DELETED]: second.x }]], 30, [], []],
  ])('%s', async (_, exports, windowDays, followUnfollow, maybeFollowUnfollow) => {
    expect((await report(await weekly(...exports), windowDays)).lists).toMatchObject({ followUnfollow, maybeFollowUnfollow });
  });
});

test('a loss falls in the week of its export, a gain in its own, and earlier losses are unknown', async () => {
  const { weeks } = await report(await databaseOf(on(ONE, { x: T }), on(THREE, { n: at('2026-03-06') })));
  expect(weeks).toMatchObject({
    '2024-W18': { lost: null, gained: 1 },
    '2026-W10': { lost: 0, gained: 1 },
    '2026-W12': { lost: 1, gained: 0 },
  });
});

test('the curve keeps those who left, and the chart marks each export', async () => {
  const db = await databaseOf(on(ONE, { x: T }), on('2026-04-08'));
  expect((await report(db)).curve).toMatchObject({
    '2019-01': 30,
    '2024-05': 31,
    '2026-03': 31,
    '2026-04': 30,
  });
  const points = await db.read((sql) => readChart(sql, Infinity, NOW));
  expect(points[0]).toEqual({ at: at('2019-01-01'), count: 1, isExport: false, beforeFirstExport: true });
  expect(points.filter((point) => point.isExport).map((point) => point.count)).toEqual([31, 30]);
  expect(points.at(-1)).toMatchObject({ at: NOW, count: 30 });
});

test("an account's detail has its names and every stint", async () => {
  const again = at('2026-03-20');
  const db = await weekly(
    [{ a: T }, { a: U }],
    [{ b: T }, { b: U }],
    [{}, { b: U }],
    [{ b: again }, { b: U }],
  );
  const id = await idOf(db, 'b');
  await setIgnored(db, id, true);
  expect(await db.read((sql) => readAccount(sql, id, 30))).toMatchObject({
    name: 'b',
    ignored: true,
    renames: [{ from: 'a', to: 'b', after: at(ONE), by: at(TWO) }],
    stints: [
      { list: 'followers', since: T, end: { after: at(TWO), by: at(THREE), unclear: false } },
      { list: 'following', since: U, end: null },
      { list: 'followers', since: again, end: null },
    ],
  });
  expect(await account(db, 'a')).toEqual({ name: 'b', formerNames: ['a'], leftAfter: null, leftBy: null });
});

test('a search finds former names, and takes its text literally', async () => {
  const odd = `o'); drop table runs;--%`;
  const db = await weekly(
    [{}, { first: U, [odd]: T }],
    [{}, { middle: U, [odd]: T }],
    [{}, { last: U, [odd]: T }],
  );
  const search = (text) => list(db, { kind: 'notFollowingBack' }, { search: text });
  expect(await search('')).toMatchObject([
    { name: 'last', formerly: 'middle', at: U },
    { name: odd, formerly: null },
  ]);
  expect(await search(' @FIR')).toMatchObject([{ name: 'last', formerly: 'first' }]);
  expect(await search('%')).toMatchObject([{ name: odd }]);
  expect(await search('_')).toEqual([]);
});
