// A range with both a start and an end can leave out a single follower at its end.
import { DAY } from '../../../src/utils/time';
import { at, crowd, exported, ONE, RECENT, STEADY, TWO } from '../../support/exports';
import { add, databaseOf, report } from '../../support/history';

/** Twenty follows from 1 May 2024, which is neither one nor three years before the exports. */
const INSIDE = crowd('inside', 20, '2024-05-01');
const X = { x: at('2026-03-01') };
const MONTH_BEFORE = at(TWO) - 30 * DAY;

async function namedAfter(kept, { older = STEADY, answer = 'notSure' } = {}) {
  const following = { ...STEADY, ...X };
  const db = await databaseOf();
  await add(db, exported(ONE, { ...older, ...kept, ...X }, following), { answer: 'allTime' });
  await add(db, exported(TWO, kept, following), { answer });

  const { changes, lists } = await report(db);
  return [
    changes[0].lost.includes('x'),
    lists.youStillFollow.includes('x'),
    lists.notFollowingBack.includes('x'),
  ];
}

const [NAMED, NOT_NAMED] = [Array(3).fill(true), Array(3).fill(false)];

test.each([
  ['older followers are dropped too', INSIDE, {}],
  ['the user follows much older accounts', INSIDE, { older: crowd('older', 1) }],
  ['the newest follower left in it is over 30 days old', { ...INSIDE, k: MONTH_BEFORE - 1 }, {}],
])('one newer follower that an export drops is carried forward when %s', async (_, kept, options) => {
  expect(await namedAfter(kept, options)).toEqual(NOT_NAMED);
});

test.each([
  ['the newest follower left in it is 30 days old', { ...INSIDE, k: MONTH_BEFORE }, {}],
  ['it starts at the mark of a year', RECENT, {}],
  ['its start is not in doubt', STEADY, {}],
  ['the user chose All time', INSIDE, { answer: 'allTime' }],
])('that follower is lost when %s', async (_, kept, options) => {
  expect(await namedAfter(kept, options)).toEqual(NAMED);
});
