// iOS binds every number as REAL, where Android and the other tests bind whole numbers as INTEGER.
import BetterSqlite from 'better-sqlite3';

import { connect } from '../../scripts/node/platform';
import { followClockBack, readCleanup } from '../../src/cleanup/queue';
import { deleteSnapshot } from '../../src/importing/delete';
import { openHistory } from '../../src/importing/openHistory';
import { readChange, readImportHistory } from '../../src/storage/queries/changes';
import { readOverview } from '../../src/storage/queries/overview';
import { readChart, readTrend } from '../../src/storage/queries/timeSeries';
import { createPace } from '../../src/utils/pace';
import { at, FOUR, on, T, unfollows } from '../support/exports';
import { add, correct, NOW } from '../support/history';
import { backUp, everything, fill, MINE, restore } from '../support/stored';
import { detailOf, onWith } from '../support/weekly';

function connectWithReals() {
  const connection = new BetterSqlite(':memory:');
  return {
    exec: async (statements) => void connection.exec(statements),
    run: async (statement, params = []) => void connection.prepare(statement).run(params),
    all: async (statement, params = []) => connection.prepare(statement).all(params),
  };
}

const STEPS = [
  fill,
  (db) =>
    add(
      db,
      onWith(
        FOUR,
        { undated: 0, fresh: at('2026-03-16') },
        { star: MINE.star },
        unfollows({ spam: at('2026-03-20') }),
      ),
    ),
  (db) => add(db, on('2026-03-08', { between: T }, MINE)),
  (db) => correct(db, 1, { exportedAt: at('2026-03-09') }),
  (db) => followClockBack(db, (NOW - 90) * 1000 + 1),
  (db) => deleteSnapshot(db, 2, createPace()),
  async (db) => restore(db, await backUp(db)),
];

async function answersAfterEachStep(connection) {
  const db = await openHistory(connection);
  const answers = [];

  for (const step of STEPS) {
    await step(db);
    answers.push(
      await everything(db),
      await detailOf(db, 'spam'),
      await db.read(async (sql) => [
        await readOverview(sql),
        await readImportHistory(sql),
        await readChange(sql, 3),
        await readTrend(sql, 'month'),
        await readChart(sql, 'month'),
        await readCleanup(sql, 1),
      ]),
    );
  }

  return [...answers, Buffer.from(await backUp(db)).toString()];
}

test('every change and query gives the same with numbers bound as REAL', async () => {
  const reals = connectWithReals();
  expect(await reals.all('SELECT typeof(?) AS type', [1])).toEqual([{ type: 'real' }]);
  expect(await answersAfterEachStep(reals)).toEqual(await answersAfterEachStep(connect()));
});
