import { T, U, V } from '../../support/exports';
import { expectHistory, LATER, LATEST } from '../../support/weekly';

const A_TO_B = { renamed: [['a', 'b']] };

// prettier-ignore
const CASES = {
  'a follower': { exports: [[{ a: T }], [{ b: T }]], changes: [A_TO_B], starts: [T], fans: ['b'] },
  'a followed account': { exports: [[{}, { a: U }], [{}, { b: U }]], changes: [A_TO_B], notFollowingBack: ['b'] },
  'a mutual': { exports: [[{ a: T }, { a: U }], [{ b: T }, { b: U }]], changes: [A_TO_B], starts: [T], mutual: ['b'] },
  'following shows it a week late': {
    exports: [[{ a: T }, { a: U }], [{ b: T }, { a: U }], [{ b: T }, { b: U }]],
    changes: [A_TO_B, {}], starts: [T], mutual: ['b'] },
  'followers show it a week late': {
    exports: [[{ a: T }, { a: U }], [{ a: T }, { b: U }], [{ b: T }, { b: U }]],
    changes: [A_TO_B, {}], starts: [T], mutual: ['b'] },
  'following never shows it, and the user unfollows': {
    exports: [[{ a: T }, { a: U }], [{ b: T }, { a: U }], [{ b: T }]], changes: [A_TO_B, {}], starts: [T], fans: ['b'] },
  'the follow that lags is away and back': {
    exports: [[{ a: T }, { a: U }], [{ b: T }, { a: U }], [{ b: T }], [{ b: T }, { a: U }]],
    changes: [A_TO_B, {}, {}], starts: [T], mutual: ['b'] },
  'the follow that lagged is back alone': {
    exports: [[{ a: T }, { a: U }], [{ b: T }, { a: U }], [], [{}, { a: U }]],
    changes: [A_TO_B, { lost: ['a'] }, { renamed: [['b', 'a']] }], starts: [T], notFollowingBack: ['a'], youStillFollow: ['a'] },
  'the lists disagree on the new name': {
    exports: [[{ a: T }, { a: U }], [{ b: T }, { c: U }]], changes: [A_TO_B], starts: [T], mutual: ['b'] },
  'a chain and back': {
    exports: [[{ a: T }], [{ b: T }], [{ c: T }], [{ a: T }]],
    changes: [A_TO_B, { renamed: [['b', 'c']] }, { renamed: [['c', 'a']] }], starts: [T], fans: ['a'] },
  'a swap': {
    exports: [[{ a: T, b: U }, { a: V }], [{ b: T, a: U }, { b: V }]],
    changes: [{ renamed: [['a', 'b'], ['b', 'a']] }], starts: [T, U], mutual: ['b'], fans: ['a'] },
  'renamed and left': {
    exports: [[{ a: T }, { a: U }], [{}, { b: U }]],
    changes: [{ ...A_TO_B, lost: ['b'] }], starts: [T], notFollowingBack: ['b'], youStillFollow: ['b'] },
  'renamed and followed again': {
    exports: [[{ a: T }, { a: U }], [{ b: LATER }, { b: U }]],
    changes: [{ ...A_TO_B, lost: ['b'], gained: ['b'] }], starts: [T, LATER], mutual: ['b'] },
  'renamed, and followed by the user': {
    exports: [[{ a: T }], [{ b: T }, { b: LATER }]], changes: [A_TO_B], starts: [T], mutual: ['b'] },
  'away and back renamed': {
    exports: [[{ a: T }], [], [{ b: T }]], changes: [{ away: ['b'] }, { ...A_TO_B, back: ['b'] }], starts: [T], fans: ['b'] },

  'the freed name is taken by a new follower': {
    exports: [[{ a: T }], [{ b: T, a: LATER }]], changes: [{ ...A_TO_B, gained: ['a'] }], starts: [T, LATER], fans: ['a', 'b'] },
  'the freed name is followed by the user': {
    exports: [[{ a: T }], [{ b: T }], [{ b: T }, { a: LATEST }]],
    changes: [A_TO_B, {}], starts: [T], fans: ['b'], notFollowingBack: ['a'] },
  'away, its name taken, and back': {
    exports: [[{ a: T }], [{ a: LATER }], [{ a: LATER, b: T }]],
    changes: [{ away: ['b'], gained: ['a'] }, { ...A_TO_B, back: ['b'] }], starts: [T, LATER], fans: ['a', 'b'] },
  'a mutual is away, a fan takes its name, and it is back': {
    exports: [[{ a: T }, { a: U }], [{ a: LATER }], [{ a: LATER, b: T }, { b: U }]],
    changes: [{ away: ['b'], gained: ['a'] }, { ...A_TO_B, back: ['b'] }], starts: [T, LATER], mutual: ['b'], fans: ['a'] },
  'a fan is away, a mutual takes its name, and it is back': {
    exports: [[{ a: T }], [{ a: LATER }, { a: LATER + 9 }], [{ a: LATER, b: T }, { a: LATER + 9 }]],
    changes: [{ away: ['b'], gained: ['a'] }, { ...A_TO_B, back: ['b'] }], starts: [T, LATER], mutual: ['a'], fans: ['b'] },
  'away, and back once the one who took its name has renamed': {
    exports: [[{ z: T }], [{ a: T }], [{ a: LATER }], [{ c: LATER }], [{ c: LATER, a: T }]],
    changes: [{ renamed: [['z', 'a']] }, { away: ['a'], gained: ['c'] }, { renamed: [['a', 'c']] }, { back: ['a'] }],
    starts: [T, LATER], fans: ['a', 'c'] },
  'the name goes to the account that had it last': {
    exports: [[{ a: T, z: U }], [{ z: U }], [{ a: U }], [{ a: U }, { a: LATEST }]],
    changes: [{ lost: ['a'] }, { renamed: [['z', 'a']] }, {}], starts: [T, U], mutual: ['a'] },

  'following already had the new name': {
    exports: [[{ a: T }, { b: U }], [{ b: T }, { b: U }]], changes: [A_TO_B], starts: [T], mutual: ['b'] },
  'followers already had the new name': {
    exports: [[{ b: T }, { a: U }], [{ b: T }, { b: U }]], changes: [A_TO_B], starts: [T], mutual: ['b'] },
  'following already had the new name, after a rename of its own': {
    exports: [[{ a: T }, { z: U }], [{ a: T }, { b: U }], [{ b: T }, { b: U }]],
    changes: [{ renamed: [['z', 'b']] }, A_TO_B], starts: [T], mutual: ['b'] },
  'each list shows the rename of what seemed two accounts': {
    exports: [[{ a: T }, { z: U }], [{ b: T }, { b: U }]],
    changes: [{ renamed: [['a', 'b'], ['z', 'b']] }], starts: [T], mutual: ['b'] },
  'following has both the old and the new name': {
    exports: [[{ a: T }, { a: U, b: V }], [{ b: T }, { a: U, b: V }]],
    changes: [A_TO_B], starts: [T], mutual: ['b'], notFollowingBack: ['a'] },
  'following adds the new name beside the old': {
    exports: [[{ a: T }, { a: U }], [{ b: T }, { a: U, b: LATER }]],
    changes: [A_TO_B], starts: [T], mutual: ['b'], notFollowingBack: ['a'] },
  'the new name is that of a followed account that once left': {
    exports: [[{ a: T, b: V }, { b: U }], [{ a: T }, { b: U }], [{ b: T }, { b: U }]],
    changes: [{ lost: ['b'] }, A_TO_B], starts: [T, V], mutual: ['b'] },
  'the new name is one that following still shows for another account': {
    exports: [[{ a: T, b: V }, { b: U }], [{ b: T, c: V }, { b: U }]],
    changes: [{ renamed: [['a', 'b'], ['b', 'c']] }], starts: [T, V], mutual: ['c'], fans: ['b'] },
};

test.each(Object.entries(CASES))('%s', (_, history) => expectHistory(history));
