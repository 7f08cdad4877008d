import { reviewCorrection } from '../../../src/importing/correct';
import { deleteSnapshot } from '../../../src/importing/delete';
import { createPace } from '../../../src/utils/pace';
import {
  at,
  exported,
  files,
  loose,
  on,
  ONE,
  RECENT,
  STEADY,
  T,
  THREE,
  TWO,
  U,
  unfollows,
  V,
} from '../../support/exports';
import { add, correct, databaseOf, historyOf, NOW, report, snapshotsOf } from '../../support/history';
import { AT_FOUR, AT_ONE, AT_THREE, AT_TWO, LATER, onWith } from '../../support/weekly';

const PICKS = [on(ONE, { x: T, y: U, k: V }), on(TWO, { y: U, k: V }), on(THREE, { k: V })];

const remove = (db, id) => deleteSnapshot(db, id, createPace());
const idsOf = async (db) => (await snapshotsOf(db)).map(({ id }) => id);

async function reviewOf(db, id, answers) {
  const stored = await snapshotsOf(db);
  return reviewCorrection(
    stored,
    stored.find((each) => each.id === id),
    answers,
    NOW,
  );
}

describe('deleting an export', () => {
  test.each([
    [1, ['y']],
    [2, ['x', 'y']],
    [3, ['x']],
  ])('number %d leaves the losses %j, as if it had never been imported', async (id, lost) => {
    const db = await databaseOf(...PICKS);
    await remove(db, id);
    expect((await report(db)).changes).toMatchObject([{ lost }]);
    expect(await historyOf(db)).toEqual(await historyOf(await databaseOf(...PICKS.toSpliced(id - 1, 1))));
  });

  test('that is the only one leaves nothing, and a second time changes nothing', async () => {
    const db = await databaseOf(PICKS[0]);
    await remove(db, 1);
    await remove(db, 1);
    expect(await historyOf(db)).toEqual({ snapshots: [], runs: [], accounts: [] });
  });

  test('drops the unfollows that explained its follows', async () => {
    const db = await databaseOf(
      on(ONE, {}, { x: U }),
      onWith(TWO, {}, {}, unfollows({ x: LATER, stranger: LATER })),
    );
    const kept = () => db.read((sql) => sql.all('SELECT name FROM own_actions'));
    expect(await kept()).toEqual([{ name: 'x' }]);
    await remove(db, 1);
    expect(await kept()).toEqual([]);
  });
});

describe('correcting an export', () => {
  // prettier-ignore
  test.each([
    [1, AT_ONE + 60, [1, 2, 3], [{ lost: ['x'] }, { lost: ['y'] }]],
    [1, AT_FOUR, [2, 3, 1], [{ lost: [], away: ['y'] }, { back: ['x', 'y'] }]],
    [1, at('2026-03-15'), [2, 1, 3], [{ back: ['x'] }, { lost: ['x', 'y'] }]],
    [3, at('2026-03-08'), [1, 3, 2], [{ lost: ['x'], away: ['y'] }, { back: ['y'] }]],
    [2, at('2026-03-01'), [2, 1, 3], [{ back: ['x'] }, { lost: ['x', 'y'] }]],
  ])('number %d to the date %d gives the order %j', async (id, exportedAt, order, changes) => {
    const db = await databaseOf(...PICKS);
    expect((await reviewOf(db, id, { exportedAt })).position).toBe(order.indexOf(id) + 1);
    await correct(db, id, { exportedAt });

    expect([await idsOf(db), (await snapshotsOf(db))[order.indexOf(id)].exportedAt]).toEqual([order, exportedAt]);
    expect((await report(db)).changes).toMatchObject(changes);
  });

  test('to a date before its newest follow, or in the future, stops there', async () => {
    const db = await databaseOf(PICKS[0]);
    const dateAfter = async (exportedAt) => (await reviewOf(db, 1, { exportedAt })).judged.exportedAt;
    expect([await dateAfter(T), await dateAfter(NOW + 1)]).toEqual([V, NOW]);
  });

  test("to another export's day asks which is newer", async () => {
    const db = await databaseOf(...PICKS);
    expect(await reviewOf(db, 1, { exportedAt: AT_TWO })).toMatchObject({
      waiting: true,
      order: { places: [{ position: 1 }, { position: 2 }], position: null },
    });
  });

  test('keeps its answer with a new date, and its place with a new answer', async () => {
    const db = await databaseOf(on(ONE, RECENT));
    await add(db, loose(files(RECENT, STEADY)), { position: 2, now: AT_TWO });
    await add(db, on(THREE, RECENT));
    await correct(db, 2, { answer: 'allTime' });
    expect(await reviewOf(db, 2, {})).toMatchObject({
      waiting: false,
      position: 2,
      judged: { exportedAt: AT_TWO, dateSet: false },
    });

    await correct(db, 2, { exportedAt: AT_TWO - 60 });
    expect((await snapshotsOf(db))[1]).toMatchObject({
      id: 2,
      answer: 'allTime',
      dateSet: true,
      partial: false,
    });
  });

  test('can change its place alone', async () => {
    const db = await databaseOf(PICKS[0]);
    await add(db, loose(files({ ...STEADY, y: U, k: V }, STEADY)), { position: 1, now: AT_THREE });
    await correct(db, 2, { position: 2 });
    expect([await idsOf(db), (await report(db)).changes[0].lost]).toEqual([[1, 2], ['x']]);
  });

  test('judges the later exports again', async () => {
    const db = await databaseOf(exported(ONE, RECENT, STEADY), exported(TWO, RECENT, STEADY));
    await correct(db, 1, { answer: 'allTime' });
    expect((await snapshotsOf(db))[1]).toMatchObject({ doubt: null, partial: false });
  });

  test('that was deleted meanwhile changes nothing', async () => {
    const db = await databaseOf(...PICKS);
    await correct(db, 9, { exportedAt: AT_FOUR });
    expect(await idsOf(db)).toEqual([1, 2, 3]);
  });
});
