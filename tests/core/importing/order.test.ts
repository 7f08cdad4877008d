import { dateOnDay } from '../../../src/history/order';
import { DAY, HOUR } from '../../../src/utils/time';
import { at, files, loose, on, ONE, STEADY, T, THREE, TWO, U, zipped } from '../../support/exports';
import { add, correct, databaseOf, NOW, read, report, snapshotsOf } from '../../support/history';
import { reviewPick } from '../../support/reviewing';
import { inZone } from '../../support/timeZone';
import { AT_FOUR, AT_ONE, AT_THREE, AT_TWO, EARLY, LATER } from '../../support/weekly';

const contents = (followers) => files({ ...STEADY, ...followers }, STEADY);
const looseWith = (followers) => loose(contents(followers));
const builtAt = (time, followers = {}) =>
  zipped(ONE, contents(followers), { unixTime: time, name: 'export.zip' });
/** Zipped again long after, so that only its name dates it. */
const namedOnly = (day, followers = {}) => zipped(day, contents(followers), { unixTime: NOW });

const orderOf = async (db, pick, answers = {}) => (await reviewPick(db, pick, [answers])).decisions[0].order;
const asks = async (db, pick) => (await orderOf(db, pick)).places.length > 0;
const datesOf = async (db) => (await snapshotsOf(db)).map(({ exportedAt }) => exportedAt);

describe('whether the user is asked which is newer', () => {
  // prettier-ignore
  test.each([
    ['ZIPs a second apart', builtAt(AT_ONE, { x: T }), builtAt(AT_ONE + 1), false],
    ['ZIPs of one second', builtAt(AT_ONE, { x: T }), builtAt(AT_ONE), true],
    ['loose files with a follow after the ZIP', builtAt(AT_ONE), looseWith({ n: AT_ONE + 1 }), false],
    ['loose files with no follow after the ZIP', builtAt(AT_ONE), looseWith({ n: AT_ONE }), true],
    ["loose files from later on a ZIP's day", on(ONE, { x: T, k: AT_ONE - HOUR }), looseWith({ k: AT_ONE - HOUR }), true],
    ['a ZIP after the newest follow of loose files', looseWith({ k: U }), on(ONE, { x: T, k: U }), true],
    ['a ZIP before the newest follow of loose files', looseWith({ n: LATER }), on(ONE), false],
    ['a ZIP at the start of a day that only a name gives', namedOnly(TWO, { x: T }), builtAt(at(TWO, '00:00:00')), true],
    ['a ZIP before that day', namedOnly(TWO, { x: T }), builtAt(at(TWO, '00:00:00') - 1), false],
    ['a ZIP at the end of that day', namedOnly(TWO, { x: T }), builtAt(at(TWO, '23:59:59')), true],
    ['a ZIP after that day', namedOnly(TWO, { x: T }), builtAt(at(TWO, '23:59:59') + 1), false],
    ["a ZIP of that day, before the other's newest follow", namedOnly(TWO, { n: AT_TWO - HOUR }), builtAt(AT_TWO - 2 * HOUR), false],
  ])('%s', async (_, stored, pick, isAsked) => {
    const { decisions, canSave } = await reviewPick(await databaseOf(stored), pick);
    expect([decisions[0].order.places.length, decisions[0].waiting, canSave]).toEqual([isAsked ? 2 : 0, isAsked, !isAsked]);
  });

  test('loose files are no newer than their import', async () => {
    const db = await databaseOf();
    await add(db, looseWith({ x: T }), { now: AT_ONE });
    expect([await asks(db, builtAt(AT_ONE)), await asks(db, builtAt(AT_ONE + 1))]).toEqual([true, false]);
  });

  test('a day that the user has chosen settles all but that day, on the local calendar', () =>
    inZone('Asia/Tokyo', async () => {
      const db = await databaseOf(looseWith({ x: T }));
      await correct(db, 1, { exportedAt: AT_TWO });
      const midnight = at(TWO, '00:00:00') - 9 * HOUR;
      const times = [midnight - 1, midnight, midnight + DAY - 1, midnight + DAY];
      expect(await Promise.all(times.map((time) => asks(db, builtAt(time))))).toEqual([
        false,
        true,
        true,
        false,
      ]);
    }));

  test('the question offers each place that the files allow', async () => {
    const db = await databaseOf(on(ONE), on(TWO), on(THREE));
    expect(await orderOf(db, looseWith({ n: LATER }))).toEqual({
      position: null,
      places: [
        { position: 2, after: AT_ONE, before: AT_TWO },
        { position: 3, after: AT_TWO, before: AT_THREE },
        { position: 4, after: AT_THREE, before: null },
      ],
    });
    expect((await orderOf(db, namedOnly(ONE, { x: T }))).places).toEqual([
      { position: 1, after: null, before: AT_ONE },
      { position: 2, after: AT_ONE, before: AT_TWO },
    ]);
  });

  test('a place that the files rule out is no answer, and a date can be one', async () => {
    const db = await databaseOf(on(ONE), on(TWO));
    const pick = looseWith({ n: LATER });
    const canSave = async (answers) => (await reviewPick(db, pick, [answers])).canSave;
    expect([
      await canSave({ position: 1 }),
      await canSave({ position: 2 }),
      await canSave({ exportedAt: AT_THREE }),
    ]).toEqual([false, true, true]);
    expect(await orderOf(db, on(THREE), { position: 3 })).toEqual({ places: [], position: null });
  });
});

describe('the answer', () => {
  test('that loose files are newer than a ZIP shows the leavers, and dates them at their import', async () => {
    const db = await databaseOf(on(ONE, { x: T, k: U }));
    await add(db, looseWith({ k: U }), { position: 2 });
    expect([await datesOf(db), (await report(db)).changes[0].lost]).toEqual([[AT_ONE, NOW], ['x']]);
  });

  test('that a ZIP is older than stored loose files moves those', async () => {
    const db = await databaseOf();
    await add(db, looseWith({ k: U }), { now: AT_THREE });
    await add(db, on(ONE, { x: T, k: U }), { position: 1 });
    expect([await datesOf(db), (await report(db)).changes[0].lost]).toEqual([[AT_ONE, AT_THREE], ['x']]);
  });

  test('that loose files are older keeps their date', async () => {
    const db = await databaseOf(on(ONE));
    await add(db, looseWith({ x: EARLY }), { position: 1 });
    expect([await datesOf(db), (await report(db)).changes[0].lost]).toEqual([[EARLY, AT_ONE], ['x']]);
  });

  test('that loose files lie between two ZIPs dates them halfway', async () => {
    const db = await databaseOf(
      builtAt(AT_ONE),
      builtAt(AT_THREE, { a: LATER }),
      builtAt(AT_FOUR, { b: LATER }),
    );
    await add(db, looseWith({ x: EARLY }), { position: 2 });
    expect(await datesOf(db)).toEqual([AT_ONE, AT_TWO, AT_THREE, AT_FOUR]);
  });

  test('that a ZIP is newer than the noon of a name moves that noon before it', async () => {
    const db = await databaseOf(namedOnly(TWO, { x: T }));
    await add(db, builtAt(AT_TWO - HOUR), { position: 2 });
    expect([await datesOf(db), (await report(db)).changes[0].lost]).toEqual([
      [AT_TWO - HOUR - 1, AT_TWO - HOUR],
      ['x'],
    ]);
  });

  test('that loose files are newer than a ZIP at their newest follow moves them on', async () => {
    const db = await databaseOf(on(ONE, { x: T, k: AT_ONE }));
    await add(db, looseWith({ k: AT_ONE }), { position: 2 });
    expect(await datesOf(db)).toEqual([AT_ONE, NOW]);
  });

  test('is not needed by a script: the dates decide, and a tie goes by the order of import', async () => {
    const db = await databaseOf(builtAt(AT_ONE, { x: T }));
    expect((await add(db, builtAt(AT_ONE))).orderUnknown).toBe(true);
    expect([await datesOf(db), (await report(db)).changes[0].lost]).toEqual([[AT_ONE, AT_ONE], ['x']]);
  });
});

describe('a chosen day', () => {
  async function dateOn(newestFollow, [month, day], now = NOW) {
    const { facts } = (await read(looseWith({ n: newestFollow }))).checked;
    return inZone('Europe/Berlin', () => dateOnDay(facts, new Date(2026, month - 1, day), now));
  }

  const lateEvening = at('2026-03-20', '22:30:00');

  test('keeps the time of day on the day that the clocks go forward', async () => {
    expect(await dateOn(lateEvening, [3, 29])).toBe(at('2026-03-29', '21:30:00'));
  });

  test('is never before the newest follow, nor in the future', async () => {
    expect(await dateOn(lateEvening, [3, 1])).toBe(lateEvening);
    expect(await dateOn(lateEvening, [3, 25], AT_FOUR)).toBe(AT_FOUR);
  });
});
