import * as fc from 'fast-check';

import { connect } from '../../scripts/node/platform';
import { reviewCorrection } from '../../src/importing/correct';
import { deleteSnapshot } from '../../src/importing/delete';
import { inspect } from '../../src/importing/inspect';
import { openHistory } from '../../src/importing/openHistory';
import { deriveAll } from '../../src/importing/replay';
import { review } from '../../src/importing/review';
import { readChanges } from '../../src/storage/queries/changes';
import { readCurve } from '../../src/storage/queries/timeSeries';
import { createPace } from '../../src/utils/pace';
import { fuzzing } from '../support/damage';
import { at } from '../support/exports';
import { colliding, dayOf, refollowing, simulated } from '../support/histories';
import { add, correct, historyOf, names, NOW, read, report, snapshotsOf } from '../support/history';

const save = (db, { pick, answer }) => add(db, pick, { answer, overruled: true });

async function databaseOf(exports) {
  const db = await openHistory(connect());
  for (const each of exports) {
    await save(db, each);
  }
  return db;
}

/** `historyOf` finds rows through their account, so it would not see these. */
const strayRows = (db) =>
  db.read((sql) =>
    sql.all(`
      SELECT account_id FROM follows WHERE account_id NOT IN (SELECT id FROM accounts)
      UNION ALL SELECT account_id FROM renames WHERE account_id NOT IN (SELECT id FROM accounts)
      UNION ALL SELECT account_id FROM events
        WHERE (account_id, seq, since) NOT IN (SELECT account_id, seq, since FROM follows)`),
  );

const shuffled = (exports, draw) =>
  draw(fc.shuffledSubarray, [...exports.keys()], { minLength: exports.length }).map((i) => exports[i]);

/** Every export's figures add up, and the curve meets each checked export's count. */
async function expectFiguresAddUp(db) {
  const snapshots = await snapshotsOf(db);

  for (const { previous, snapshot, effects } of await db.read((sql) => readChanges(sql, snapshots))) {
    const total = Object.values(effects).reduce((sum, effect) => sum + effect, previous.followerCount);
    expect(total).toBe(snapshot.followerCount);
  }

  const checked = snapshots.filter((snapshot) => snapshot.checked);
  const times = checked.map(({ exportedAt }) => exportedAt);
  const curve = await db.read((sql) => readCurve(sql, snapshots, times));
  expect(curve).toMatchObject(
    checked.map(({ followers }) => ({ count: followers.count, certainty: 'exact' })),
  );
}

/** The curve and the lists end at Home's counts. */
async function expectHomeCounts(db) {
  const { curve, numbers, lists } = await report(db);

  expect(Object.values(curve).at(-1)).toBe(numbers.followers);
  expect(await names(db, 'followers')).toHaveLength(numbers.followers);
  expect(await names(db, 'mutual')).toHaveLength(numbers.mutual);
  expect(lists.notFollowingBack).toHaveLength(numbers.notFollowingBack ?? 0);
}

async function expectSameAfterReplay(db) {
  const stepped = await historyOf(db);
  expect(await strayRows(db)).toEqual([]);

  await db.write((sql) => deriveAll(sql, createPace()));
  expect(await historyOf(db)).toEqual(stepped);
}

describe.each([
  ['a busy account', simulated, 10],
  ['colliding names and seconds', colliding, 25],
  ['many follows of one account', refollowing, 15],
])('with %s', (_, histories, runs) => {
  const holds = (check, { sideLists = true, times = 1 } = {}) =>
    fc.assert(fc.asyncProperty(histories({ sideLists }), fc.gen(), check), fuzzing(runs * times));

  // Importing takes most of the time, so these three share one database.
  test('the figures agree with each other, and step by step equals a replay', () =>
    holds(
      async (exports) => {
        const db = await databaseOf(exports);
        await expectFiguresAddUp(db);
        await expectHomeCounts(db);
        await expectSameAfterReplay(db);
      },
      { times: 4 },
    ));

  // What is kept of a side list depends on what was stored when it came, so these two go without.
  test('any import order gives the same history', () =>
    holds(
      async (exports, draw) => {
        const inAnyOrder = await databaseOf(shuffled(exports, draw));
        expect(await historyOf(inAnyOrder)).toEqual(await historyOf(await databaseOf(exports)));
      },
      { sideLists: false },
    ));

  test('deleting a snapshot equals never having imported it', () =>
    holds(
      async (exports, draw) => {
        const index = draw(fc.nat, exports.length - 1);
        const db = await databaseOf(exports);
        await deleteSnapshot(db, index + 1, createPace());
        expect(await historyOf(db)).toEqual(await historyOf(await databaseOf(exports.toSpliced(index, 1))));
      },
      { sideLists: false },
    ));

  test('moving a snapshot and moving it back changes nothing', () =>
    holds(async (exports, draw) => {
      const [index, week] = [draw(fc.nat, exports.length - 1), draw(fc.nat, exports.length)];
      const db = await databaseOf(exports);
      const before = await historyOf(db);

      await correct(db, index + 1, { exportedAt: at(dayOf(week + 0.3)) });
      await correct(db, index + 1, { exportedAt: at(dayOf(index)) });
      expect(await historyOf(db)).toEqual(before);
    }));

  test('what is reviewed is what is stored, for an import and for a changed answer', () =>
    holds(async (exports, draw) => {
      const db = await openHistory(connect());
      const expectStored = async ({ judged }) => {
        const { position: _position, followerCount: _count, carried: _carried, ...shown } = judged;
        const { unfollowsKeptAfter: _keptAfter, ...verdict } = shown;
        expect((await snapshotsOf(db)).find(({ id }) => id === judged.id)).toMatchObject(verdict);
      };

      for (const each of shuffled(exports, draw)) {
        const { checked } = await read(each.pick);
        const inspection = await db.read((sql) => inspect(sql, [checked], createPace()));
        const { decisions } = review(inspection, [{ answer: each.answer, overruled: true }], NOW);
        await save(db, each);
        await expectStored(decisions[0]);
      }

      const stored = await snapshotsOf(db);
      const snapshot = stored[draw(fc.nat, stored.length - 1)];
      const answers = { answer: snapshot.answer === 'allTime' ? 'notSure' : 'allTime' };
      await correct(db, snapshot.id, answers);
      await expectStored(reviewCorrection(stored, snapshot, answers, NOW));
    }));
});

test('nobody whom the latest export names as a follower is said not to follow back', () =>
  fc.assert(
    fc.asyncProperty(simulated({ sideLists: true }), async (exports) => {
      const { notFollowingBack, youStillFollow } = (await report(await databaseOf(exports))).lists;
      const { indexOf } = (await read(exports.at(-1).pick)).checked.lists.followers;
      expect([...notFollowingBack, ...youStillFollow].filter((name) => indexOf.has(name))).toEqual([]);
    }),
    fuzzing(25),
  ));
