// A mutual follower renames, and the followers list cannot show it.
import { exported, on, ONE, RECENT, STEADY, T, THREE, TWO, U } from '../../support/exports';
import { databaseOf, names, report } from '../../support/history';

const ALL_TIME = on(ONE, { ...RECENT, a: T }, { a: U });
const lastYear = (day, following) => exported(day, RECENT, { ...STEADY, ...following });
const undated = (follows) => Object.fromEntries(Object.keys(follows).map((name) => [name, 0]));

async function namedAfter(...picks) {
  const db = await databaseOf(...picks);
  const { changes, lists } = await report(db);
  const lost = changes.flatMap((change) => change.lost);

  const { notFollowingBack, youStillFollow, notConfirmed } = lists;
  const isMutual = (await names(db, 'mutual')).includes('b');
  return { lost, notFollowingBack, youStillFollow, notConfirmed, isMutual };
}

const NOBODY = { lost: [], notFollowingBack: [], youStillFollow: [], notConfirmed: [] };

test('out of the range of the last year, they stay a mutual', async () => {
  expect(await namedAfter(ALL_TIME, lastYear(TWO, { b: U }))).toEqual({ ...NOBODY, isMutual: true });
});

test('back from a deactivation and out of that range, they are not confirmed', async () => {
  const named = await namedAfter(ALL_TIME, on(TWO, RECENT), lastYear(THREE, { b: U }));
  // No export has listed them as a follower since the one that showed them gone.
  expect(named).toEqual({ ...NOBODY, lost: ['b'], notConfirmed: ['b'], isMutual: false });
});

test('in a followers list that has lost all its dates, they stay a mutual', async () => {
  const pick = exported(TWO, undated({ ...STEADY, ...RECENT, b: T }), { ...STEADY, b: U });
  expect(await namedAfter(ALL_TIME, pick)).toEqual({ ...NOBODY, isMutual: true });
});
