// A follower who was away in every export so far can turn up at a second that others share.
import { on, ONE, T, THREE, TWO, U } from '../support/exports';
import { databaseOf, report } from '../support/history';

async function changesOf(...picks) {
  const { changes } = await report(await databaseOf(...picks));
  return changes.map(({ lost, renamed, unclear }) => ({ lost, renamed, unclear }));
}

test('a new name at a shared second is not taken for a follower who was lost earlier', async () => {
  expect(await changesOf(on(ONE, { a: T, k: T }), on(TWO, { k: T }), on(THREE, { b: T, k: T }))).toEqual([
    { lost: [], renamed: [], unclear: ['a'] },
    { lost: [], renamed: [], unclear: ['b'] },
  ]);
});

test('it is that follower where the following list shows the same rename', async () => {
  const picks = [on(ONE, { a: T, k: T }, { a: U }), on(TWO, { k: T }), on(THREE, { b: T, k: T }, { b: U })];

  expect(await changesOf(...picks)).toEqual([
    { lost: [], renamed: [], unclear: [] },
    { lost: [], renamed: [['a', 'b']], unclear: [] },
  ]);
});
