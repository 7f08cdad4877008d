import { countHour } from '../../src/cleanup/hourlyLimit';
import { readCleanup, recordDone } from '../../src/cleanup/queue';
import { correctSnapshot, deleteSnapshot } from '../../src/importing/save';
import { setIgnored } from '../../src/storage/record/marks';
import { readAccount } from '../../src/storage/queries/accountDetail';
import { readOverview } from '../../src/storage/queries/overview';
import { createPace } from '../../src/utils/pace';
import { at, crowd, FOUR, on, ONE, T, THREE, TWO, U } from '../support/exports';
import { add, databaseOf, idOf, names, NOW } from '../support/history';

const MINUTE_MS = 60_000;

test('marks stay with their account through renames, older imports, deletions and corrections', async () => {
  const db = await databaseOf(on(TWO, {}, { b: U, twin: U }));
  await recordDone(db, await idOf(db, 'b'), NOW * 1000);
  await setIgnored(db, await idOf(db, 'b'), true);
  const changes = [
    ['c', () => add(db, on(THREE, {}, { c: U, twin: U, b: at('2026-03-15') }))],
    ['c', () => add(db, on(ONE, {}, { a: U, twin: U, extra: T }))],
    ['c', () => deleteSnapshot(db, 1, createPace())],
    ['a', () => correctSnapshot(db, 3, { exportedAt: at(FOUR), allTime: false }, NOW, createPace())],
    ['a', () => deleteSnapshot(db, 2, createPace())],
  ];
  for (const [name, change] of changes) {
    await change();
    expect(await names(db, 'ignored')).toEqual([name]);
    const id = await idOf(db, name);
    expect((await db.read((sql) => readAccount(sql, id, 30))).cleanedUpAt).toEqual([NOW]);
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

test("Home's count leaves out the ignored, and counts only those who do not follow back", async () => {
  const db = await databaseOf(on(ONE, {}, { star: U, other: T }));
  for (const name of ['star', 'steady0']) {
    await setIgnored(db, await idOf(db, name), true);
  }
  expect(await db.read(readOverview)).toMatchObject({ notFollowingBack: 1, ignored: 1, mutual: 30 });
  expect(await names(db, 'cleanup')).toEqual(['other']);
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

test('Done is only intent: an account still followed in the next export returns', async () => {
  const db = await databaseOf(on(ONE, {}, { kept: T, dropped: U }));
  for (const name of ['kept', 'dropped']) {
    await recordDone(db, await idOf(db, name), NOW * 1000);
  }
  expect([await names(db, 'cleanup'), await names(db, 'notFollowingBack')]).toEqual([
    [],
    ['dropped', 'kept'],
  ]);
  await add(db, on(TWO, {}, { kept: T }), { now: NOW + 60 });
  expect(await names(db, 'cleanup')).toEqual(['kept']);
});
