import * as fc from 'fast-check';

import { simulateExports } from '../../scripts/node/simulatedYear';
import { Simulation } from '../../src/sample/simulation';
import { correctSnapshot, deleteSnapshot, replay } from '../../src/importing/save';
import { createPace } from '../../src/utils/pace';
import { DAY } from '../../src/utils/time';
import { fuzzing } from '../support/damage';
import { at, exported, ONE } from '../support/exports';
import { databaseOf, historyOf, names, NOW, report } from '../support/history';

const dayOf = (week) => new Date((at(ONE) + week * 7 * DAY) * 1000).toISOString().slice(0, 10);
const picksOf = (listings) =>
  listings.map(({ followers, following }, i) => exported(dayOf(i), followers, following));

/** A busy account, in which the rare things happen weekly. */
const simulated = fc
  .tuple(fc.nat(), fc.array(fc.boolean(), { minLength: 2, maxLength: 6 }))
  .map(([seed, cuts]) => {
    const chances = { leave: 40, join: 60, rename: 100, deactivate: 60, followAgain: 100, sharedSecond: 250 };
    const simulation = new Simulation({ seed, people: 40, start: at(ONE) - 7 * DAY, years: 3, chances });
    return cuts.map((cut) => (simulation.advance(), simulation.listing(cut ? 365 : Infinity)));
  });

/** Any lists at all over a few names and seconds, so that names and seconds collide all the time. */
const anyList = fc.dictionary(
  fc.constantFrom('a', 'b', 'c', 'd', 'e', '__deleted__x'),
  fc.constantFrom(0, at('2020-01-01'), at('2021-01-01'), at('2026-01-01'), at('2026-02-01')),
);
const chaotic = fc.array(fc.record({ followers: anyList, following: anyList }), {
  minLength: 2,
  maxLength: 7,
  size: 'max',
});

describe.each([
  ['simulated', simulated, 25],
  ['arbitrary', chaotic, 150],
])('with %s exports', (_, listings, runs) => {
  const holds = (check) =>
    fc.assert(
      fc.asyncProperty(listings, fc.gen(), (each, draw) => check(picksOf(each), draw)),
      fuzzing(runs),
    );

  test('step by step equals a replay', () =>
    holds(async (picks) => {
      const db = await databaseOf(...picks);
      const stepped = await historyOf(db);
      await db.write((sql) => replay(sql, createPace()));
      expect(await historyOf(db)).toEqual(stepped);
    }));

  test('any import order gives the same history', () =>
    holds(async (picks, draw) => {
      const order = draw(fc.shuffledSubarray, [...picks.keys()], { minLength: picks.length });
      const shuffled = await databaseOf(...order.map((i) => picks[i]));
      expect(await historyOf(shuffled)).toEqual(await historyOf(await databaseOf(...picks)));
    }));

  test('deleting a snapshot equals never having imported it', () =>
    holds(async (picks, draw) => {
      const index = draw(fc.nat, picks.length - 1);
      const db = await databaseOf(...picks);
      await deleteSnapshot(db, index + 1, createPace());
      expect(await historyOf(db)).toEqual(await historyOf(await databaseOf(...picks.toSpliced(index, 1))));
    }));

  test('moving a snapshot and moving it back changes nothing', () =>
    holds(async (picks, draw) => {
      const [index, week] = [draw(fc.nat, picks.length - 1), draw(fc.nat, picks.length)];
      const db = await databaseOf(...picks);
      const before = await historyOf(db);
      for (const day of [dayOf(week), dayOf(index)]) {
        await correctSnapshot(db, index + 1, { exportedAt: at(day), allTime: false }, NOW, createPace());
      }
      expect(await historyOf(db)).toEqual(before);
    }));

  test("the curve and the lists end at Home's counts", () =>
    holds(async (picks) => {
      const db = await databaseOf(...picks);
      const { curve, numbers, lists } = await report(db);
      const followers = await db.read((sql) =>
        sql.all('SELECT DISTINCT account_id FROM follows WHERE list = 0 AND ended_by IS NULL'),
      );
      expect([Object.values(curve).at(-1), followers.length]).toEqual([numbers.followers, numbers.followers]);
      expect(await names(db, 'mutual')).toHaveLength(numbers.mutual);
      expect(lists.notFollowingBack).toHaveLength(numbers.notFollowingBack ?? 0);
    }));
});

test('nobody whom the latest export lists as a follower is said not to follow back', () =>
  fc.assert(
    fc.asyncProperty(simulated, async (listings) => {
      const { notFollowingBack } = (await report(await databaseOf(...picksOf(listings)))).lists;
      expect(notFollowingBack.filter((name) => name in listings.at(-1).followers)).toEqual([]);
    }),
    fuzzing(50),
  ));

test('nobody who stayed and is seen again is reported lost', () =>
  fc.assert(
    fc.asyncProperty(fc.nat(), async (seed) => {
      expect((await simulateExports(seed, 400, 12)).app.wrong).toBe(0);
    }),
    fuzzing(10),
  ));

test('over a year, at least 99% of the leavers are found, where a diff by name accuses hundreds', async () => {
  const { app, plainDiffUncut } = await simulateExports(11, 1500, 52);
  expect(app.leavers).toBeGreaterThan(200);
  expect(app.found / app.leavers).toBeGreaterThanOrEqual(0.99);
  expect([app.wrong, plainDiffUncut.wrong > 100]).toEqual([0, true]);
});
