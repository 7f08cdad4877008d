import { isoWeekOf, periodsBetween } from '../../../src/history/periods';
import { readPeriod, readTrend } from '../../../src/storage/queries/timeSeries';
import {
  at,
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
  V,
  without,
  zipped,
} from '../../support/exports';
import { databaseOf, list } from '../../support/history';
import { inZone } from '../../support/timeZone';
import { AT_ONE, AT_THREE, AT_TWO, LATER, LATEST, weekly } from '../../support/weekly';

const midnight = (day) => at(day, '00:00:00');
const trend = (db, unit) => inZone('UTC', () => db.read((sql) => readTrend(sql, unit)));
const exportedAt = (day, clock, followers = {}) =>
  zipped(day, files({ ...STEADY, ...followers }, STEADY), { unixTime: at(day, clock) });

test('a gain falls in its own week, a loss in that of its export, and other weeks know no losses', async () => {
  const db = await databaseOf(on(ONE, { x: T, y: U }), on(THREE, { n: LATER }));
  const rows = await trend(db, 'week');

  expect(rows.slice(0, 3)).toEqual([
    {
      start: midnight('2026-03-16'),
      end: midnight('2026-03-23'),
      gained: 0,
      gainedAtLeast: false,
      lost: { count: 2, after: AT_ONE, by: AT_THREE, atLeast: false },
      net: null,
    },
    {
      start: midnight('2026-03-09'),
      end: midnight('2026-03-16'),
      gained: 1,
      gainedAtLeast: false,
      lost: null,
      net: null,
    },
    {
      start: midnight('2026-03-02'),
      end: midnight('2026-03-09'),
      gained: 0,
      gainedAtLeast: true,
      lost: null,
      net: null,
    },
  ]);
  expect(rows.at(-1)).toMatchObject({ start: midnight('2018-12-31'), gained: 6, lost: null });
});

test('each week has its own losses, and their net with the gains', async () => {
  const db = await weekly(
    [{ x: T, y: U, k: V }],
    [{ y: U, k: V, a: LATER, b: LATER + 1, c: LATER + 2 }],
    [{ k: V, b: LATER + 1, c: LATER + 2 }],
  );
  expect((await trend(db, 'week')).slice(0, 2)).toMatchObject([
    { gained: 0, lost: { count: 2, after: AT_TWO, by: AT_THREE }, net: -2 },
    { gained: 3, lost: { count: 1, after: AT_ONE, by: AT_TWO }, net: 2 },
  ]);
});

test('a month and a year say from when their losses are known', async () => {
  const db = await weekly([{ x: T, y: U }], [{ y: U }], [{ n: LATEST }]);
  const known = {
    gained: 1,
    gainedAtLeast: true,
    lost: { count: 2, after: AT_ONE, by: AT_THREE },
    net: null,
  };
  const [months, years] = [await trend(db, 'month'), await trend(db, 'year')];

  expect(months[0]).toMatchObject({ start: midnight('2026-03-01'), end: midnight('2026-04-01'), ...known });
  expect(years[0]).toMatchObject({ start: midnight('2026-01-01'), end: midnight('2027-01-01'), ...known });
  expect(years.map(({ gained }) => gained)).toEqual([1, 0, 2, 0, 0, 0, 0, 30]);
  expect(months).toHaveLength(7 * 12 + 3);
});

test('unclear accounts are neither lost nor new, and stand under their period', async () => {
  const db = await weekly([{ a: LATER - 7 * 86_400, c: LATER - 7 * 86_400 }], [{ d: LATER - 7 * 86_400 }]);
  const [second, first] = await trend(db, 'week');
  expect([second.lost.count, second.gained, first.gained]).toEqual([0, 0, 2]);
  expect(await db.read((sql) => readPeriod(sql, second))).toMatchObject({
    from: 2,
    to: 2,
    unclear: 3,
    lost: { count: 0 },
  });
  expect(await db.read((sql) => readPeriod(sql, first))).toEqual({
    from: 0,
    to: 0,
    unclear: 0,
    lost: null,
    gainedAtLeast: true,
  });
});

test('losses are "at least" where a follower could not be checked, and later ones have the longer span', async () => {
  const db = await databaseOf(
    on(ONE, { ...RECENT, x: T }),
    exported(TWO, without(RECENT, 'recent7'), STEADY),
    on(THREE, without(RECENT, 'recent7')),
  );
  expect((await trend(db, 'week')).slice(0, 2)).toMatchObject([
    { lost: { count: 1, after: AT_ONE, by: AT_THREE, atLeast: false }, net: null },
    { lost: { count: 1, after: AT_ONE, by: AT_TWO, atLeast: true }, gainedAtLeast: false, net: null },
  ]);
  expect((await trend(db, 'month'))[0].lost).toMatchObject({ count: 2, atLeast: true });
});

test('losses are "at least" after an export that was cut', async () => {
  const db = await databaseOf(exported(ONE, RECENT, STEADY), on(TWO, RECENT));
  expect((await trend(db, 'week'))[0]).toMatchObject({ lost: { count: 0, atLeast: true }, net: null });
});

test('gains are "at least" in the weeks that a cut export does not reach', async () => {
  const late = crowd('late', 3, '2026-03-26');
  const cut = zipped('2026-03-30', files(late, STEADY), { unixTime: midnight('2026-03-30') });
  const db = await databaseOf(
    exportedAt('2026-03-02', '00:00:00'),
    exportedAt('2026-03-16', '00:00:00'),
    cut,
    on('2026-04-08', late),
  );
  expect(
    (await trend(db, 'week'))
      .slice(0, 7)
      .map(({ gainedAtLeast }) => gainedAtLeast)
      .reverse(),
  ).toEqual([...[true, false, false], ...[true, true, true], false]);
});

test('a week runs from its first second, and its net needs an export in the week before', async () => {
  const db = await databaseOf(
    exportedAt('2026-03-02', '00:00:00', { x: T }),
    exportedAt('2026-03-09', '00:00:00'),
  );
  expect((await trend(db, 'week')).slice(0, 2)).toMatchObject([
    { lost: { count: 1 }, net: -1 },
    { lost: null },
  ]);
});

test("a period's new followers are those of its own seconds, each once", async () => {
  const [start, end] = [midnight('2026-03-02'), midnight('2026-03-16')];
  const db = await weekly(
    [{ before: start - 1, first: start, twice: start + 5, undated: 0 }, { star: start + 1 }],
    [{ before: start - 1, first: start, twice: LATER, undated: 0 }],
    [{ before: start - 1, twice: LATER, last: end - 1, after: end, undated: 0 }],
  );
  expect(await list(db, { kind: 'gainedIn', start, end })).toMatchObject([
    { name: 'last', since: end - 1 },
    { name: 'twice', since: LATER },
    { name: 'first', since: start },
  ]);
});

test('an empty history has no trend', async () => {
  expect(await trend(await databaseOf(), 'week')).toEqual([]);
});

test('days follow the local calendar through a change of the clock', async () => {
  const [from, to] = [at('2026-03-28'), at('2026-03-29', '22:00:00')];
  expect(await inZone('Europe/Berlin', () => periodsBetween('day', from, to))).toEqual([
    { start: at('2026-03-27', '23:00:00'), end: at('2026-03-28', '23:00:00') },
    { start: at('2026-03-28', '23:00:00'), end: to },
    { start: to, end: at('2026-03-30', '22:00:00') },
  ]);
  expect(isoWeekOf(at('2021-01-01'))).toEqual({ year: 2020, week: 53 });
});
