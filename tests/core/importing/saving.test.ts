import { connect } from '../../../scripts/node/platform';
import { deleteSnapshot } from '../../../src/importing/delete';
import { openHistory } from '../../../src/importing/openHistory';
import { review } from '../../../src/importing/review';
import { createPace } from '../../../src/utils/pace';
import {
  crowd,
  exported,
  files,
  FOUR,
  loose,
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
import { add, addAll, databaseOf, NOW, report, snapshotsOf } from '../../support/history';
import { intercepted } from '../../support/intercepted';
import { inspectPick, reviewPick, save } from '../../support/reviewing';
import { AT_ONE, AT_TWO, LATER } from '../../support/weekly';

const [FIRST, SECOND, THIRD] = [on(ONE, { x: T, y: U, k: V }), on(TWO, { y: U, k: V }), on(THREE, { k: V })];
const STRANGER = exported('2026-03-12', crowd('p', 30, '2018-06-01'), crowd('q', 30, '2018-06-01'));

const lostOf = async (db) => (await report(db)).changes.map(({ lost }) => lost);
const statusesOf = (results) => results.map(({ status }) => status);

/** A database that notes the statements which it runs from now on. */
async function watched(...picks) {
  const statements = [];
  const db = await openHistory(intercepted(connect(), (statement) => statements.push(statement)));

  for (const pick of picks) {
    await add(db, pick);
  }

  statements.length = 0;
  const count = (pattern) => statements.filter((statement) => pattern.test(statement)).length;
  return { db, replays: () => count(/^DELETE FROM accounts$/), scans: () => count(/"ids".*FROM runs/) };
}

describe('the check report', () => {
  test('has the export as it will be stored', async () => {
    const db = await databaseOf(FIRST);
    const { decisions, canSave } = await reviewPick(db, SECOND);
    await add(db, SECOND, { answer: null });

    expect([canSave, decisions[0].blocker, decisions[0].warnings]).toEqual([true, null, []]);
    expect(decisions[0].judged).toMatchObject({
      id: 2,
      exportedAt: AT_TWO,
      importedAt: NOW,
      dateSet: false,
      answer: null,
    });
    expect((await snapshotsOf(db))[1]).toMatchObject(decisions[0].judged);
  });

  test('judges an export between others as the stored history does', async () => {
    const [thirty, six] = [crowd('f', 30, '2026-01-01'), crowd('old', 6, '2025-11-01')];
    const three = without(six, 'old0', 'old1', 'old2');
    const db = await databaseOf();

    for (const [day, older] of [
      [ONE, six],
      [TWO, three],
      [FOUR, six],
    ]) {
      await add(db, exported(day, { ...thirty, ...older }, thirty), { answer: 'allTime' });
    }

    const inspection = await inspectPick(db, exported(THREE, thirty, thirty));
    const [{ judged }] = review(inspection, [{ answer: 'notSure' }], NOW).decisions;
    await save(db, inspection, [{ answer: 'notSure' }]);

    expect([judged.doubt, judged.partial]).toEqual(['olderDropped', true]);
    expect((await snapshotsOf(db))[2]).toMatchObject(judged);
  });

  test.each([
    [{}, false],
    [{ answer: 'notSure' }, true],
    [{ answer: 'allTime' }, true],
  ])('of an export in doubt, with %j, can be saved: %s', async (answers, canSave) => {
    const pick = [...FIRST, ...exported(TWO, RECENT, STEADY)];
    expect((await reviewPick(await databaseOf(), pick, [{}, answers])).canSave).toBe(canSave);
  });

  test('of a blocked export judges it alone, asks no order, and cannot be saved', async () => {
    const { decisions, canSave } = await reviewPick(await databaseOf(FIRST), STRANGER);
    expect([canSave, decisions[0].blocker, decisions[0].judged.doubt]).toEqual([
      false,
      'other-account',
      null,
    ]);
    expect(decisions[0].order).toEqual({ places: [], position: null });
  });

  test('that has gone stale is made again on saving', async () => {
    const db = await databaseOf(FIRST, SECOND);
    const inspection = await inspectPick(db, THIRD);
    await deleteSnapshot(db, 2, createPace());
    await save(db, inspection);
    expect(await lostOf(db)).toEqual([['x', 'y']]);

    expect((await save(db, inspection)).decisions[0].blocker).toBe('duplicate');
    expect(await snapshotsOf(db)).toHaveLength(2);
  });
});

describe('one export', () => {
  test('that is the newest is added without a replay, and the runs are scanned once', async () => {
    const { db, replays, scans } = await watched(FIRST, SECOND);
    await add(db, THIRD);
    expect([await lostOf(db), replays(), scans()]).toEqual([[['x'], ['y']], 0, 2]);
  });

  test.each([
    ['first', [SECOND, THIRD, FIRST]],
    ['between', [FIRST, THIRD, SECOND]],
    ['between, nearer to the next', [FIRST, THIRD, on('2026-03-17', { y: U, k: V })]],
  ])('that belongs %s takes its place', async (_, picks) => {
    expect(await lostOf(await databaseOf(...picks))).toEqual([['x'], ['y']]);
  });

  test('that is blocked changes nothing', async () => {
    const { db, replays } = await watched(FIRST);
    expect([(await add(db, STRANGER)).status, await lostOf(db), replays()]).toEqual(['blocked', [], 0]);
  });
});

describe('several exports in one pick', () => {
  test.each([
    ['an empty history', [], [THIRD, FIRST, SECOND]],
    ['an older export', [FIRST], [THIRD, SECOND]],
    ['a newer export', [THIRD], [SECOND, FIRST]],
    ['an export between them', [SECOND], [THIRD, FIRST]],
  ])('are added to %s in date order, with one replay', async (_, stored, picked) => {
    const { db, replays } = await watched(...stored);
    expect(statusesOf(await addAll(db, picked.flat()))).toEqual(picked.map(() => 'saved'));
    expect([await lostOf(db), replays()]).toEqual([[['x'], ['y']], 1]);
  });

  test('are saved beside a damaged one, a stored one and that of another account', async () => {
    const db = await databaseOf(FIRST);
    const damaged = { name: 'cut.zip', bytes: on(FOUR)[0].bytes.subarray(0, 500) };
    const results = await addAll(db, [damaged, ...THIRD, ...STRANGER, ...SECOND, ...FIRST]);

    expect(statusesOf(results)).toEqual(['duplicate', 'saved', 'blocked', 'saved', 'blocked']);
    expect([results[2].problems, results[4].problems]).toEqual([['other-account'], ['damaged']]);
    expect(await lostOf(db)).toEqual([['x'], ['y']]);
  });

  test('are compared with each other', async () => {
    const contents = files({ ...STEADY, n: LATER }, STEADY);
    const copy = zipped(THREE, contents, { name: 'copy.zip' });
    const results = await addAll(await databaseOf(), [...zipped(TWO, contents), ...copy, ...STRANGER]);
    expect(statusesOf(results)).toEqual(['saved', 'blocked', 'duplicate']);
  });

  test.each([
    ['followers', (strangers) => [strangers, STEADY]],
    ['following', (strangers) => [STEADY, strangers]],
  ])('are told apart by their %s alone', async (_, listsWith) => {
    const mixed = exported(TWO, ...listsWith(crowd('p', 30, '2019-01-01', 86_000 - 1)));
    expect(statusesOf(await addAll(await databaseOf(), [...on(ONE), ...mixed]))).toEqual([
      'saved',
      'blocked',
    ]);
  });

  test('can be saved while a blocked one is in doubt', async () => {
    const stranger = exported(TWO, crowd('p', 30, '2026-01-01'), crowd('q', 30, '2026-01-01'));
    const { decisions, canSave } = await reviewPick(await databaseOf(), [...FIRST, ...stranger]);
    expect([decisions[1].blocker, decisions[1].judged.partial, canSave]).toEqual([
      'other-account',
      true,
      true,
    ]);
  });

  test('take their own answers', async () => {
    const db = await databaseOf();
    const inspection = await inspectPick(db, [...FIRST, ...loose(files({ ...STEADY, y: U, k: V }, STEADY))]);
    await save(db, inspection, [{ exportedAt: AT_TWO }, {}]);
    expect((await snapshotsOf(db)).map(({ exportedAt }) => exportedAt)).toEqual([AT_ONE, AT_TWO]);
    expect(await lostOf(db)).toEqual([['x']]);
  });
});
