import { countHour } from '../../src/cleanup/hourlyLimit';
import { readCleanup, recordDone } from '../../src/cleanup/queue';
import { deleteSnapshot } from '../../src/importing/delete';
import { setIgnored } from '../../src/storage/record/marks';
import { createPace } from '../../src/utils/pace';
import { at, crowd, FOUR, on, ONE, T, THREE, TWO, U } from '../support/exports';
import { add, correct, databaseOf, idOf, names, NOW } from '../support/history';
import { detailOf } from '../support/weekly';

const MINUTE_MS = 60_000;

test('marks stay with their account through renames, older imports, deletions and corrections', async () => {
  const db = await databaseOf(on(TWO, {}, { b: U, twin: U }));
  await recordDone(db, await idOf(db, 'b'), NOW * 1000);
  await setIgnored(db, await idOf(db, 'b'), true);
  const changes = [
    ['c', () => add(db, on(THREE, {}, { c: U, twin: U, b: at('2026-03-15') }))],
    ['c', () => add(db, on(ONE, {}, { a: U, twin: U, extra: T }))],
    ['c', () => deleteSnapshot(db, 1, createPace())],
    ['a', () => correct(db, 3, { exportedAt: at(FOUR) })],
    ['a', () => deleteSnapshot(db, 2, createPace())],
  ];
  for (const [name, change] of changes) {
    await change();
    expect(await names(db, 'ignored')).toEqual([name]);
    expect((await detailOf(db, name)).timeline[0]).toEqual({ kind: 'done', at: NOW });
  }
});

test('a mark waits while its account is in no export, and passes to nobody else', async () => {
  const withStar = on(TWO, {}, { star: U, twin: U });
  const db = await databaseOf(on(ONE, {}, { twin: U }), withStar);
  await setIgnored(db, await idOf(db, 'star'), true);
  await deleteSnapshot(db, 2, createPace());
  expect(await names(db, 'ignored')).toEqual([]);
  await add(db, withStar);
  expect(await names(db, 'ignored')).toEqual(['star']);
});

test('clean-up counts a double tap once, and refuses the 51st until the first is over an hour old', async () => {
  const db = await databaseOf(on(ONE, {}, crowd('star', 60)));
  const done = async (name, minute, ms = 0) =>
    recordDone(db, await idOf(db, name), NOW * 1000 + minute * MINUTE_MS + ms);
  expect(await Promise.all([done('star0', 0), done('star0', 0)])).toEqual([true, false]);
  for (let i = 1; i < 50; i++) {
    expect(await done(`star${i}`, i)).toBe(true);
  }
  expect([await done('star50', 59), await done('star50', 60), await done('star50', 60, 1)]).toEqual([
    false,
    false,
    true,
  ]);

  const { actionsMs, waiting, next } = await db.read((sql) => readCleanup(sql, 0));
  expect([waiting, next.name]).toEqual([9, 'star51']);
  expect(countHour(actionsMs, NOW * 1000 + 61 * MINUTE_MS)).toEqual({
    count: 50,
    unlocksAtMs: NOW * 1000 + 61 * MINUTE_MS + 1,
  });
});
