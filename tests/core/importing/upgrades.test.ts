import { connect } from '../../../scripts/node/platform';
import { needsAnswer } from '../../../src/history/coverage';
import { warningsOf } from '../../../src/history/warnings';
import { openHistory } from '../../../src/importing/openHistory';
import { readOverview } from '../../../src/storage/queries/overview';
import { on, ONE, RECENT, STEADY, T, THREE, U } from '../../support/exports';
import { add, correct, databaseOf, report, snapshotsOf } from '../../support/history';
import { intercepted } from '../../support/intercepted';
import { everything, fill, restore } from '../../support/stored';
import { backupOf, version1Body, version1Database } from '../../support/version1';
import { AT_ONE, AT_THREE, AT_TWO } from '../../support/weekly';

/** Upgrades the same exports as a database and as a backup, which must come out alike. */
async function upgraded(...exports) {
  const body = version1Body(exports);
  const opened = await openHistory(await version1Database(body));
  const restored = await databaseOf();
  await restore(restored, backupOf(body, 1));

  const snapshots = await snapshotsOf(opened);
  const found = await report(opened);
  expect([await snapshotsOf(restored), await report(restored)]).toEqual([snapshots, found]);
  return { db: opened, latest: snapshots.at(-1), ...found };
}

describe('from version 1', () => {
  const plain = { followers: STEADY, following: STEADY, fileDate: AT_ONE };
  const nineOlder = Object.fromEntries(Object.entries(STEADY).slice(0, 9));
  const lastYear = { followers: RECENT, following: nineOlder, fileDate: AT_ONE };

  test('an export that is now in doubt names nobody, and asks', async () => {
    const { latest, numbers } = await upgraded(lastYear);
    expect([latest.doubt, needsAnswer(latest), numbers.notFollowingBack]).toEqual(['lastYear', true, null]);
  });

  test.each([
    ['allTime', [false, false, false]],
    ['notSure', [true, true, false]],
  ])('Home asks about the latest export, then once about the oldest: %s', async (answer, partials) => {
    const { db } = await upgraded(
      lastYear,
      { ...lastYear, followers: { ...RECENT, x: AT_ONE + 9 }, fileDate: AT_TWO },
      { ...lastYear, followers: { ...RECENT, y: AT_TWO + 9 }, fileDate: AT_THREE },
    );
    const asked = async () => (await db.read(readOverview)).unanswered;

    expect(await asked()).toMatchObject({ exportedAt: AT_THREE });
    await correct(db, (await asked()).id, { answer: 'allTime' });
    expect(await asked()).toMatchObject({ exportedAt: AT_ONE });
    await correct(db, (await asked()).id, { answer });

    expect(await asked()).toBeUndefined();
    expect((await snapshotsOf(db)).map(({ partial }) => partial)).toEqual(partials);
  });

  test('"I chose All time" stays the answer', async () => {
    const { latest, numbers } = await upgraded({ ...lastYear, allTime: true });
    expect([latest.answer, needsAnswer(latest), numbers.notFollowingBack]).toEqual(['allTime', false, 9]);
  });

  test('"I chose All time" says nothing of a missing file', async () => {
    const { latest } = await upgraded({ ...plain, allTime: true, endsOnFullPart: true });
    expect([latest.doubt, needsAnswer(latest)]).toEqual(['missingFile', true]);
  });

  test('the doubt that needs the lists themselves is found', async () => {
    expect((await upgraded({ ...plain, following: RECENT })).latest.doubt).toBe('followsNewer');
  });

  test.each([
    [AT_ONE, ['date-estimated']],
    [AT_TWO, []],
  ])('an estimated date that stands at %d has the warnings %j', async (exportedAt, warnings) => {
    const { latest } = await upgraded({ ...plain, dateEstimated: true, exportedAt });
    expect([latest.exportedAt, warningsOf(latest)]).toEqual([exportedAt, warnings]);
  });

  test('a follower whose entry was skipped is no longer lost, and the next export decides', async () => {
    const following = { ...STEADY, x: U };
    const { db, latest, changes, lists } = await upgraded(
      { followers: { ...STEADY, x: T }, following, fileDate: AT_ONE },
      { followers: STEADY, following, fileDate: AT_TWO, skipped: 1 },
    );
    expect([warningsOf(latest), changes[0].lost, lists.youStillFollow]).toEqual([
      ['skipped-entries'],
      [],
      [],
    ]);

    await add(db, on(THREE, {}, { x: U }));
    expect((await report(db)).lists.youStillFollow).toEqual(['x']);
  });

  test('a database without exports opens empty', async () => {
    expect((await upgraded()).numbers).toBeNull();
  });
});

describe('the version of the rules', () => {
  test('a database that older rules judged is replayed from its record', async () => {
    const sql = connect();
    const before = await everything(await fill(await openHistory(sql)));
    await sql.exec(`UPDATE rules SET version = version - 1; UPDATE accounts SET relation = 'none';
      UPDATE snapshots SET verdict = '{}', outline = '{}'; DELETE FROM events`);
    expect(await everything(await openHistory(sql))).toEqual(before);
  });

  test("a database that today's rules judged is opened without a write", async () => {
    const sql = connect();
    await add(await openHistory(sql), on(ONE));
    const statements = [];
    await openHistory(intercepted(sql, (statement) => statements.push(statement)));
    expect(statements.filter((statement) => /INSERT|UPDATE|DELETE/.test(statement))).toEqual([]);
  });
});
