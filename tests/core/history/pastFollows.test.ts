// An import leaves out the follows that later ones have replaced. In each case here, one of them matters again.
import { at, T, U, unfollows, V } from '../../support/exports';
import { report } from '../../support/history';
import { AT_TWO, EARLY, LATER, LATEST, reasonsAt, weekly } from '../../support/weekly';

test('each new follow is one lost and one new', async () => {
  const seconds = [T, LATER, LATEST, at('2026-03-24'), at('2026-03-31')];
  const { changes, numbers } = await report(await weekly(...seconds.map((x) => [{ x }, { x: U }])));

  expect(changes.map(({ lost, gained }) => [lost, gained])).toEqual(Array(4).fill([['x'], ['x']]));
  expect(numbers).toMatchObject({ followers: 31, mutual: 31 });
});

test('a replaced follow that is back under a new name withdraws its loss', async () => {
  const db = await weekly([{ x: T }], [{ x: LATER }], [{ x: LATEST }], [{ x: LATEST, y: T }]);
  const { changes, numbers } = await report(db);

  expect(changes[0]).toMatchObject({ lost: [], away: ['y'], gained: ['x'] });
  expect(changes[2]).toMatchObject({ back: ['y'], renamed: [['x', 'y']] });
  expect(numbers.followers).toBe(32);
});

test("the user's follow that shows up late makes a replaced follow a follow-unfollow", async () => {
  const before = [[{ x: EARLY }], [{ x: LATER }]];
  const late = [{ x: LATER }, { x: EARLY + 60 }];

  expect((await report(await weekly(...before))).lists.followUnfollow).toEqual([]);
  expect((await report(await weekly(...before, late))).lists.followUnfollow).toEqual(['x']);
});

test("a replaced follow of the user's still explains the loss that it outlasted", async () => {
  const db = await weekly([{ x: T }, { x: U }], [{}, { x: U }], [{}, { x: LATEST }], []);
  expect(await reasonsAt(db, 2)).toEqual(['followedThen']);
});

test("the user's unfollow explains a loss after a replaced follow", async () => {
  const db = await weekly(
    [{ x: T }, { x: V }],
    [{ x: LATER }, { x: V }],
    [{}, {}, unfollows({ x: AT_TWO + 60 })],
  );
  expect([await reasonsAt(db, 2), await reasonsAt(db, 3)]).toEqual([['followedAgain'], ['youUnfollowed']]);
});
