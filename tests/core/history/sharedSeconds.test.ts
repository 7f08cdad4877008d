import { T, U, V } from '../../support/exports';
import { DELETED, detailOf, expectHistory, LATER, weekly } from '../../support/weekly';

const A_TO_B = { renamed: [['a', 'b']] };

// prettier-ignore
const CASES = {
  'one renames': { exports: [[{ a: T, k: T }], [{ b: T, k: T }]], changes: [A_TO_B], starts: [T, T], fans: ['b', 'k'] },
  'one leaves': { exports: [[{ a: T, k: T }], [{ k: T }]], changes: [{ lost: ['a'] }], starts: [T, T], fans: ['k'] },
  'both leave': { exports: [[{ a: T, k: T }], []], changes: [{ lost: ['a', 'k'] }], starts: [T, T] },
  'one leaves, and later the other renames': {
    exports: [[{ a: T, k: T }], [{ a: T }], [{ b: T }]], changes: [{ lost: ['k'] }, A_TO_B], starts: [T, T], fans: ['b'] },
  'one is back under its name as the other leaves': {
    exports: [[{ a: T, k: T }], [{ k: T }], [{ a: T }]],
    changes: [{ away: ['a'] }, { lost: ['k'], back: ['a'] }], starts: [T, T], fans: ['a'] },
  'one is back under the name that following gave it meanwhile': {
    exports: [[{ a: T, k: T }, { a: U }], [{ k: T }, { b: U }], [{ b: T }, { b: U }]],
    changes: [{ ...A_TO_B, away: ['b'] }, { lost: ['k'], back: ['b'] }], starts: [T, T], mutual: ['b'] },

  'settled by a rename in following': {
    exports: [[{ a: T, c: T }, { a: U }], [{ b: T }, { b: U }]], changes: [{ ...A_TO_B, lost: ['c'] }], starts: [T, T], mutual: ['b'] },
  'settled by a name that still stands in following': {
    exports: [[{ a: T, c: T }, { c: U }], [{ b: T }, { c: U }]],
    changes: [{ ...A_TO_B, lost: ['c'] }], starts: [T, T], fans: ['b'], notFollowingBack: ['c'], youStillFollow: ['c'] },
  'settled by a deletion in following': {
    exports: [[{ a: T, c: T }, { c: U }], [{ b: T }, { [DELETED]: U }]],
    changes: [{ ...A_TO_B, lost: ['c'] }], starts: [T, T], fans: ['b'], notFollowingBack: ['c'] },
  'in following, settled by followers': {
    exports: [[{ a: T, c: V }, { a: U, c: U }], [{ b: T, d: V }, { b: U, d: U }]],
    changes: [{ renamed: [['a', 'b'], ['c', 'd']] }], starts: [T, V], mutual: ['b', 'd'] },
  'a rename in following settles one, and so the other': {
    exports: [[{ a: T, c: T }, { a: U }], [{ b: T, d: T }, { b: U }]],
    changes: [{ renamed: [['a', 'b'], ['c', 'd']] }], starts: [T, T], mutual: ['b'], fans: ['d'] },
  'each list settles more of the other': {
    exports: [[{ a: T, c: T, e: V }, { a: U, c: V, e: V }], [{ b: T, d: T, f: V }, { b: U, d: V, f: V }]],
    changes: [{ renamed: [['a', 'b'], ['c', 'd'], ['e', 'f']] }], starts: [T, T, V], mutual: ['b', 'd', 'f'] },
  'shared in both lists, which agree': {
    exports: [[{ a: T, k: T }, { a: U, k: U }], [{ b: T, k: T }, { b: U, k: U }]],
    changes: [A_TO_B], starts: [T, T], mutual: ['b', 'k'] },
  'one of two new names is that of a followed account': {
    exports: [[{ a: T, k: V }, { c: U }], [{ b: T, c: T, k: V }, { c: U }]],
    changes: [{ ...A_TO_B, back: ['c'] }], starts: [T, T, V], mutual: ['c'], fans: ['b', 'k'] },
  'two gone, and the new name is that of a followed account': {
    exports: [[{ a: T, c: T, k: V }, { d: U }], [{ d: T, k: V }, { d: U }]],
    changes: [{ lost: ['a', 'c'], back: ['d'] }], starts: [T, T, T, V], mutual: ['d'], fans: ['k'] },
  'two gone who still stand in following': {
    exports: [[{ a: T, c: T, k: V }, { a: U, c: V }], [{ d: T, k: V }, { a: U, c: V }]],
    changes: [{ lost: ['a', 'c'], back: ['d'] }], starts: [T, T, T, V], fans: ['d', 'k'],
    notFollowingBack: ['a', 'c'], youStillFollow: ['a', 'c'] },
  'renamed after the user unfollowed': {
    exports: [[{ a: T, k: T }, { a: U }], [{ a: T, k: T }], [{ b: T, k: T }]],
    changes: [{}, A_TO_B], starts: [T, T], fans: ['b', 'k'] },

  'two gone and one new': {
    exports: [[{ a: T, c: T }], [{ d: T }]], changes: [{ unclear: ['a', 'c', 'd'] }], starts: [T, T], fans: ['d'] },
  'one gone and two new': {
    exports: [[{ a: T }], [{ b: T, d: T }]], changes: [{ unclear: ['a', 'b', 'd'] }], starts: [T], fans: ['b', 'd'] },
  'two gone and one new in following': {
    exports: [[{}, { a: U, c: U }], [{}, { d: U }]], changes: [{}], notFollowingBack: ['d'] },
  'following shows both names': {
    exports: [[{ a: T, k: T }, { a: U, b: V }], [{ b: T, k: T }, { a: U, b: V }]],
    changes: [{ unclear: ['a', 'b'] }], starts: [T, T], mutual: ['b'], fans: ['k'], notConfirmed: ['a'] },
  'following keeps the old name': {
    exports: [[{ a: T, k: T }, { a: U }], [{ b: T, k: T }, { a: U }]],
    changes: [{ unclear: ['a', 'b'] }], starts: [T, T], fans: ['b', 'k'], notConfirmed: ['a'] },
  'following had the new name all along': {
    exports: [[{ a: T, k: T }, { b: U }], [{ b: T, k: T }, { b: U }]],
    changes: [{ unclear: ['a', 'b'] }], starts: [T, T], mutual: ['b'], fans: ['k'] },
  'following adds the new name': {
    exports: [[{ a: T, k: T }], [{ b: T, k: T }, { b: LATER }]],
    changes: [{ unclear: ['a', 'b'] }], starts: [T, T], mutual: ['b'], fans: ['k'] },
  'the old name is gone from following too': {
    exports: [[{ a: T, k: T }, { a: U }], [{ b: T, k: T }]], changes: [{ unclear: ['a', 'b'] }], starts: [T, T], fans: ['b', 'k'] },
  'each list gives the new name to another account': {
    exports: [[{ a: T, k: T }, { c: U, k: U }], [{ b: T, k: T }, { b: U, k: U }]],
    changes: [{ unclear: ['a', 'b'] }], starts: [T, T], mutual: ['b', 'k'] },
  'unclear, then renamed back': {
    exports: [[{ a: T, c: T }], [{ d: T }], [{ a: T }]],
    changes: [{ unclear: ['c', 'd'], away: ['a'] }, { unclear: ['d'], back: ['a'] }], starts: [T, T], fans: ['a'] },
  'unclear, then one is back beside the newcomer': {
    exports: [[{ a: T, c: T }], [{ d: T }], [{ a: T, d: T }]],
    changes: [{ unclear: ['c', 'd'], away: ['a'] }, { back: ['a'] }], starts: [T, T], fans: ['a', 'd'] },
  'unclear, then one is back as another leaves': {
    exports: [[{ a: T, c: T, k: T }], [{ d: T, k: T }], [{ a: T, d: T }]],
    changes: [{ unclear: ['c', 'd'], away: ['a'] }, { lost: ['k'], back: ['a'] }], starts: [T, T, T], fans: ['a', 'd'] },
  'unclear, then the newcomer leaves': {
    exports: [[{ a: T, c: T }], [{ d: T }], []], changes: [{ unclear: ['a', 'c', 'd'] }, { lost: ['d'] }], starts: [T, T] },
  'unclear, then the newcomer renames': {
    exports: [[{ a: T, c: T }], [{ d: T }], [{ e: T }]],
    changes: [{ unclear: ['a', 'c', 'e'] }, { renamed: [['d', 'e']] }], starts: [T, T], fans: ['e'] },
  'unclear, then one more name': {
    exports: [[{ a: T }], [{ b: T, d: T }], [{ b: T, d: T, e: T }]],
    changes: [{ unclear: ['a', 'b', 'd'] }, { unclear: ['e'] }], starts: [T], fans: ['b', 'd', 'e'] },
  'one lost, and later a new name': {
    exports: [[{ a: T, k: T }], [{ k: T }], [{ b: T, k: T }]],
    changes: [{ unclear: ['a'] }, { unclear: ['b'] }], starts: [T, T], fans: ['b', 'k'] },
  'one lost and one deleted, and later a new name': {
    exports: [[{ a: T, c: T }, { c: U }], [{}, { [DELETED]: U }], [], [{ b: T }]],
    changes: [{ lost: ['c'], unclear: ['a'] }, {}, { unclear: ['b'] }], starts: [T, T], fans: ['b'] },
  'two lost, and one is back under a new name': {
    exports: [[{ a: T, c: T }], [], [{ d: T }]], changes: [{ unclear: ['a', 'c'] }, { unclear: ['d'] }], starts: [T, T], fans: ['d'] },
  'two lost, and one is back under a name that the user has followed since': {
    exports: [[{ a: T, c: T }], [{}, { d: LATER }], [{ d: T }, { d: LATER }]],
    changes: [{ unclear: ['a', 'c'] }, { unclear: ['d'] }], starts: [T, T], mutual: ['d'] },
};

test.each(Object.entries(CASES))('%s', (_, history) => expectHistory(history));

// prettier-ignore
test.each([
  ['no other follow has its second', [[{ a: T }], [{ b: T }]], false],
  ['following shows it too', [[{ a: T, k: T }, { a: U }], [{ b: T, k: T }, { b: U }]], false],
  ['both lists show it at shared seconds', [[{ a: T, k: T }, { a: U, k: U }], [{ b: T, k: T }, { b: U, k: U }]], false],
  ['following says nothing', [[{ a: T, k: T }], [{ b: T, k: T }]], true],
])('whether a rename is only very likely, where %s', async (_, exports, inferred) => {
  expect((await detailOf(await weekly(...exports), 'b')).formerNames).toMatchObject([{ name: 'a', inferred }]);
});
