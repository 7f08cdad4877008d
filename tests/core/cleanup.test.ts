import { countHour } from '../../src/cleanup/hourlyLimit';
import { followClockBack, readCleanup, recordDone, undoDone } from '../../src/cleanup/queue';
import { at, on, ONE, T, THREE, TWO, U, V } from '../support/exports';
import { add, databaseOf, idOf, names } from '../support/history';

const ms = (day, clock) => at(day, clock) * 1000;
const actionsOf = async (db) => (await db.read((sql) => readCleanup(sql, 0))).actionsMs;

/** The export is of ONE at noon. */
async function withDone(...timesMs) {
  const db = await databaseOf(on(ONE, {}, { star0: T, star1: U, star2: V }));
  for (const [index, atMs] of timesMs.entries()) {
    await recordDone(db, await idOf(db, `star${index}`), atMs);
  }
  return db;
}

test("Undo takes back an account's latest Done, and no other", async () => {
  const [earlier, other, latest] = [ms(TWO, '10:00:00'), ms(TWO, '10:01:00'), ms('2026-03-19', '10:00:00')];
  const db = await withDone(earlier, other);
  await add(db, on(THREE, {}, { star0: T, star1: U }), { now: at(THREE, '18:00:00') });
  const id = await idOf(db, 'star0');
  expect(await recordDone(db, id, latest)).toBe(true);

  await undoDone(db, id);
  expect([await actionsOf(db), await names(db, 'cleanup')]).toEqual([
    [other, earlier],
    ['star0', 'star1'],
  ]);
});

describe('with the clock set back', () => {
  const DONE = [ms(TWO, '06:00:00'), ms(TWO, '10:00:00'), ms(TWO, '10:00:45')];

  test('the actions in the future keep their spacing and end now, and the others stay', async () => {
    const db = await withDone(...DONE);
    await followClockBack(db, ms(TWO, '07:00:00'));
    expect(await actionsOf(db)).toEqual([ms(TWO, '07:00:00'), ms(TWO, '06:59:15'), ms(TWO, '06:00:00')]);
  });

  test('no action moves before the latest export', async () => {
    const db = await withDone(...DONE);
    await followClockBack(db, ms(ONE, '12:01:00'));
    expect(await actionsOf(db)).toEqual([ms(ONE, '12:01:00'), ms(ONE, '12:00:15'), ms(ONE, '12:00:01')]);
  });

  test('a clock behind the export changes nothing, and locks nothing', async () => {
    const db = await withDone(...DONE);
    const nowMs = ms('2001-01-01', '00:00:00');
    await followClockBack(db, nowMs);
    expect(await actionsOf(db)).toEqual([...DONE].reverse());
    expect(countHour(Array(50).fill(DONE[0]), nowMs)).toEqual({ count: 0, unlocksAtMs: null });
  });
});

test('an action counts from the start of its own second', () => {
  expect([5999, 6000].map((atMs) => countHour([atMs], 5000).count)).toEqual([1, 0]);
});
