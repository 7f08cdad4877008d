// Somebody who was away in every export so far can turn up at the second of another's past follow.
import { T, U, V } from '../../support/exports';
import { names, report } from '../../support/history';
import { LATEST, weekly } from '../../support/weekly';

async function outcomeOf(...exports) {
  const db = await weekly(...exports);
  const { changes, lists } = await report(db);
  const mutual = (await names(db, 'mutual')).filter((name) => !name.startsWith('steady')).sort();
  return {
    renamed: changes.flatMap(({ renamed }) => renamed),
    notFollowingBack: lists.notFollowingBack,
    mutual,
  };
}

const LEFT_AND_FOLLOWED_AGAIN = [
  [{ a: T }, { a: U }],
  [{}, { a: U }],
  [{ a: LATEST }, { a: U }],
];

test.each([
  ['followed', { a: U, b: V }, ['a', 'b']],
  ['not followed', { a: U }, ['a']],
])('one who is %s is not the new name of a mutual who has followed again', async (_, following, mutual) => {
  const outcome = await outcomeOf(...LEFT_AND_FOLLOWED_AGAIN, [{ a: LATEST, b: T }, following]);
  expect(outcome).toEqual({ renamed: [], notFollowingBack: [], mutual });
});

test.each([
  ['following shows the rename too', [...LEFT_AND_FOLLOWED_AGAIN, [{ a: LATEST, b: T }, { b: U }]], ['b']],
  [
    'the user has followed only the later holder of the name',
    [[{ a: T }], [], [{ a: LATEST }, { a: LATEST }], [{ a: LATEST, b: T }, { a: LATEST }]],
    ['a'],
  ],
])('it is a rename where %s', async (_, exports, mutual) => {
  expect(await outcomeOf(...exports)).toEqual({ renamed: [['a', 'b']], notFollowingBack: [], mutual });
});

test('two mutuals who were taken for one are both mutuals once an export lists both', async () => {
  const { notFollowingBack, mutual } = await outcomeOf(
    [{ a: T }, { a: U }],
    [{ b: T }, { b: V }],
    [
      { a: T, b: T },
      { a: U, b: V },
    ],
  );
  expect({ notFollowingBack, mutual }).toEqual({ notFollowingBack: [], mutual: ['a', 'b'] });
});

test('a follow that lagged under a name joins the follower of that name, whom the export leaves unchanged', async () => {
  const { notFollowingBack, mutual } = await outcomeOf(
    [{ a: T }, { a: U }],
    [{ b: T }, { a: U }],
    [{ a: T, b: T }, { a: U }],
    [
      { a: T, b: T },
      { a: U, b: LATEST },
    ],
  );
  expect({ notFollowingBack, mutual }).toEqual({ notFollowingBack: [], mutual: ['a', 'b'] });
});
