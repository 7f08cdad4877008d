// A name can pass from one account to another. Each follow must end up with the right one.
import { at, T, U, V } from '../../support/exports';
import { list, report } from '../../support/history';
import { detailOf, LATEST, reasonsAt, weekly } from '../../support/weekly';

test.each([
  ['older', T, U],
  ['newer', U, T],
])(
  'a new follow goes to the account that had the name last, not to the %s one before it',
  async (_, first, second) => {
    const db = await weekly(
      [{ x: first, y: second }],
      [{ y: second }],
      [{ x: second }],
      [],
      [{ x: at('2026-03-31') }],
    );

    expect([await reasonsAt(db, 2), await reasonsAt(db, 4)]).toEqual([['notFollowed'], ['followedAgain']]);
    expect(await list(db, { kind: 'followers' }, { search: 'y' })).toContainEqual(
      expect.objectContaining({ name: 'x', formerly: 'y' }),
    );
  },
);

test("when an old follow is back, the user's follows stay with the accounts that they began with", async () => {
  const db = await weekly(
    [{ x: T }, { x: U }],
    [],
    [{ x: LATEST }, { x: LATEST + 9 }],
    [{ x: LATEST, y: T }, { x: LATEST + 9 }],
  );

  expect(await detailOf(db, 'x')).toMatchObject({ relation: 'mutual', mine: { since: LATEST + 9 } });
  expect(await detailOf(db, 'y')).toMatchObject({ relation: 'follower', mine: { since: U } });
});

test('two who share a second are back under their own names, beside a third who was never seen', async () => {
  const { changes } = await report(
    await weekly([{ a: T, b: T, n: V }], [{ n: V }], [{ a: T, b: T, c: T, n: V }]),
  );

  expect(changes).toMatchObject([
    { lost: [], away: ['a', 'b'] },
    { back: ['a', 'b', 'c'], renamed: [], unclear: [] },
  ]);
});

test('a rename that both lists show one after the other is listed once', async () => {
  const db = await weekly([{ a: T }], [{ b: T }, { a: V }], [{ b: T }, { b: V }]);

  expect((await detailOf(db, 'b')).formerNames.map(({ name }) => name)).toEqual(['a']);
  expect((await report(db)).numbers).toMatchObject({ mutual: 31, notFollowingBack: 0 });
});
