import { readChart } from '../../../src/storage/queries/timeSeries';
import { DAY } from '../../../src/utils/time';
import {
  at,
  crowd,
  exported,
  files,
  FOUR,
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
import { databaseOf } from '../../support/history';
import { inZone } from '../../support/timeZone';
import { AT_ONE, AT_TWO, LATER, weekly } from '../../support/weekly';

const chart = (db, range = 'tracked') => inZone('UTC', () => db.read((sql) => readChart(sql, range)));
const counts = async (db, range?) => (await chart(db, range)).map(({ count }) => count);
const endOf = (day) => at(day, '23:59:59');
const pointOn = (points, day) => points.find((point) => point.at >= at(day, '00:00:00'));

/** Fourteen followers, so that two leave for each day of a week. */
const LEAVERS = crowd('leaver', 14, '2020-01-01');
const KEEPER = { keeper: V };
const ALL = [{ ...LEAVERS, ...KEEPER }];

test('losses are spread over their span, and only an export is exact', async () => {
  const points = await chart(await weekly(ALL, [KEEPER]));
  expect(points.map(({ count }) => count)).toEqual([45, 42, 40, 38, 36, 34, 32, 31]);
  expect([points[0], points[1], points[7]]).toEqual([
    { at: AT_ONE, count: 45, certainty: 'exact', isExport: true },
    { at: endOf('2026-03-05'), count: 42, certainty: 'about', isExport: false },
    { at: AT_TWO, count: 31, certainty: 'exact', isExport: true },
  ]);
});

test('steady turnover makes no peak', async () => {
  const db = await databaseOf(
    on('2026-01-01', crowd('old', 181, '2022-01-01')),
    on('2026-07-01', crowd('new', 181, '2026-01-02')),
  );
  const all = await counts(db);
  expect([all.length, Math.min(...all) >= 210, Math.max(...all)]).toEqual([182, true, 211]);
});

test('a new follower counts from their own second, and one who followed again only once', async () => {
  const db = await weekly(
    [{ x: T }],
    [{ x: at('2026-03-06'), n: endOf('2026-03-08'), m: endOf('2026-03-08') + 1 }],
  );
  expect(await counts(db)).toEqual([31, 30, 31, 31, 32, 33, 33, 33]);
});

test('unclear and undated followers come and go at the export that shows them', async () => {
  expect(await counts(await weekly([{ a: T, b: T, c: T }], [{ d: T }]))).toEqual([
    33, 33, 33, 33, 33, 33, 33, 31,
  ]);
  expect(await counts(await weekly([], [{ undated: 0 }]))).toEqual([30, 30, 30, 30, 30, 30, 30, 31]);
});

test('followers who were away go and return gradually', async () => {
  expect(await counts(await weekly(ALL, [KEEPER], ALL))).toEqual([
    45, 42, 40, 38, 36, 34, 32, 31, 34, 36, 38, 40, 42, 44, 45,
  ]);
});

test('before the first export it knows only those who stayed', async () => {
  const points = await chart(await weekly([{ x: T }], []), 'all');
  expect(points[0]).toEqual({ at: endOf('2019-01-01'), count: 1, certainty: 'atLeast', isExport: false });
  expect([pointOn(points, '2024-05-04').count, pointOn(points, '2024-05-05').count]).toEqual([30, 31]);
  expect(pointOn(points, '2026-03-03')).toMatchObject({ count: 31, certainty: 'atLeast' });
});

test('a partial export is "about", and a stretch whose followers are not complete "at least"', async () => {
  const certaintiesOf = async (...picks) => {
    const points = await chart(await databaseOf(...picks));
    return [ONE, '2026-03-07', TWO].map((day) => pointOn(points, day).certainty);
  };
  const lastYear = (day) => exported(day, RECENT, STEADY);

  expect(await certaintiesOf(on(ONE, RECENT), lastYear(TWO))).toEqual(['exact', 'about', 'about']);
  expect(await certaintiesOf(lastYear(ONE), on(TWO, RECENT))).toEqual(['atLeast', 'atLeast', 'exact']);
  expect(await certaintiesOf(on(ONE), exported(TWO, { n: LATER }, STEADY))).toEqual([
    'exact',
    'atLeast',
    'atLeast',
  ]);
});

test('a loss that a partial export could not show is spread over both weeks', async () => {
  const db = await databaseOf(
    on(ONE, { ...RECENT, ...LEAVERS }),
    exported(TWO, RECENT, STEADY),
    on(THREE, RECENT),
  );
  const points = await chart(db);
  expect([ONE, TWO, THREE].map((day) => pointOn(points, day).count)).toEqual([74, 67, 60]);
});

test('it ends at the count of a partial export, whoever is away', async () => {
  const some = without(RECENT, 'recent3', 'recent4');
  const db = await databaseOf(
    on(ONE, RECENT),
    on(TWO, some),
    on(THREE, some),
    exported(FOUR, RECENT, STEADY),
  );
  const points = await chart(db);
  expect([ONE, TWO, THREE, FOUR].map((day) => pointOn(points, day).count)).toEqual([60, 58, 58, 60]);
});

test('a day with two exports has one count, that of the later', async () => {
  const evening = at(ONE, '20:00:00');
  const db = await databaseOf(
    on(ONE, { x: T, y: U }),
    zipped(ONE, files(STEADY, STEADY), { unixTime: evening }),
  );
  expect((await chart(db)).slice(-2)).toMatchObject([
    { at: endOf('2026-03-03'), count: 32 },
    { at: evening, count: 30 },
  ]);
});

test.each([
  ['tracked', 14],
  ['month', 30],
  ['year', 365],
])('the range %s begins %d days before the latest export, where it ends', async (range, days) => {
  const points = await chart(await databaseOf(on(ONE), on(THREE)), range);
  expect([points.length, points.at(-1).at]).toEqual([days + 1, AT_ONE + 14 * DAY]);
});

test('one export gives a week, and none gives nothing', async () => {
  expect(await counts(await databaseOf(exported(ONE, {}, {})))).toEqual([0, 0, 0, 0, 0, 0, 0, 0]);
  expect(await chart(await databaseOf())).toEqual([]);
});
