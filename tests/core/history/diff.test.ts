import { T, U, V } from '../../support/exports';
import { DELETED, expectHistory, LATER, LATEST } from '../../support/weekly';

// prettier-ignore
const CASES = {
  'nothing changes': { exports: [[{ x: T }], [{ x: T }]], changes: [{}], starts: [T], fans: ['x'] },
  'a mutual leaves': {
    exports: [[{ x: T }, { x: U }], [{}, { x: U }]],
    changes: [{ lost: ['x'] }], starts: [T], notFollowingBack: ['x'], youStillFollow: ['x'] },
  'a mutual leaves, and the user then unfollows': {
    exports: [[{ x: T }, { x: U }], [{}, { x: U }], []], changes: [{ lost: ['x'] }, {}], starts: [T] },
  'a mutual is gone from both lists': { exports: [[{ x: T }, { x: U }], []], changes: [{ lost: ['x'] }], starts: [T] },
  'the user unfollows a mutual': { exports: [[{ x: T }, { x: U }], [{ x: T }]], changes: [{}], starts: [T], fans: ['x'] },
  'a new follower': { exports: [[], [{ n: LATER }]], changes: [{ gained: ['n'] }], starts: [LATER], fans: ['n'] },
  'a followed account follows back': {
    exports: [[{}, { x: U }], [{ x: LATER }, { x: U }]], changes: [{ gained: ['x'] }], starts: [LATER], mutual: ['x'] },
  'the user follows someone': { exports: [[], [{}, { star: LATER }]], changes: [{}], notFollowingBack: ['star'] },
  'one second apart is no rename': {
    exports: [[{ a: T, k: V }], [{ b: T + 1, k: V }]],
    changes: [{ lost: ['a'], back: ['b'] }], starts: [T, T + 1, V], fans: ['b', 'k'] },
  'first seen with a second older than the newest': {
    exports: [[{ k: V }], [{ k: V, x: T }]], changes: [{ back: ['x'] }], starts: [T, V], fans: ['k', 'x'] },
  'first seen at the newest second': {
    exports: [[{ k: V }], [{ k: V, x: V }]], changes: [{ gained: ['x'] }], starts: [V, V], fans: ['k', 'x'] },
  'first seen with a second older than the newest of any earlier export': {
    exports: [[{ k: V }], [], [{ x: T }]], changes: [{ lost: ['k'] }, { back: ['x'] }], starts: [T, V], fans: ['x'] },
  'a newer follow of the user says nothing of a new follower': {
    exports: [[{}, { star: V }], [{ x: T }, { star: V }]],
    changes: [{ gained: ['x'] }], starts: [T], fans: ['x'], notFollowingBack: ['star'] },
  'left and followed again between two exports': {
    exports: [[{ x: T }, { x: U }], [{ x: LATER }, { x: U }]],
    changes: [{ lost: ['x'], gained: ['x'] }], starts: [T, LATER], mutual: ['x'] },
  'followed again before the newest follower': {
    exports: [[{ x: T, k: V }], [{ x: U, k: V }]],
    changes: [{ lost: ['x'], gained: ['x'] }], starts: [T, U, V], fans: ['k', 'x'] },
  'left, and followed again a week later': {
    exports: [[{ x: T }, { x: U }], [{}, { x: U }], [{ x: LATEST }, { x: U }]],
    changes: [{ lost: ['x'] }, { gained: ['x'] }], starts: [T, LATEST], mutual: ['x'] },
  'left twice': {
    exports: [[{ x: T }, { x: U }], [{ x: LATER }, { x: U }], [{}, { x: U }]],
    changes: [{ lost: ['x'], gained: ['x'] }, { lost: ['x'] }], starts: [T, LATER],
    notFollowingBack: ['x'], youStillFollow: ['x'] },
  'a lost name is back with a second that an earlier export would have shown': {
    exports: [[{ x: T, k: V }], [{ k: V }], [{ x: U, k: V }]],
    changes: [{ lost: ['x'] }, { back: ['x'] }], starts: [T, U, V], fans: ['k', 'x'] },
  'a name passes to an older follow': {
    exports: [[{ x: U, k: V }], [{ x: T, k: V }]],
    changes: [{ lost: ['x'], back: ['x'] }], starts: [T, U, V], fans: ['k', 'x'] },

  'away and back': {
    exports: [[{ x: T }, { x: U }], [{}, { x: U }], [{ x: T }, { x: U }]],
    changes: [{ away: ['x'] }, { back: ['x'] }], starts: [T], mutual: ['x'] },
  'away from both lists and back': {
    exports: [[{ x: T }, { x: U }], [], [], [{ x: T }, { x: U }]],
    changes: [{ away: ['x'] }, {}, { back: ['x'] }], starts: [T], mutual: ['x'] },
  'away twice': {
    exports: [[{ x: T }], [], [{ x: T }], [], [{ x: T }]],
    changes: [{ away: ['x'] }, { back: ['x'] }, { away: ['x'] }, { back: ['x'] }], starts: [T], fans: ['x'] },
  'away, back and gone': {
    exports: [[{ x: T }], [], [{ x: T }], []],
    changes: [{ away: ['x'] }, { back: ['x'] }, { lost: ['x'] }], starts: [T] },

  'a deleted account': {
    exports: [[{ x: T }, { x: U }], [{}, { [DELETED]: U }]],
    changes: [{ lost: ['x'] }], starts: [T], notFollowingBack: ['x'] },
  'a deleted account returns': {
    exports: [[{ x: T }, { x: U }], [{}, { [DELETED]: U }], [{ x: T }, { x: U }]],
    changes: [{ away: ['x'] }, { back: ['x'] }], starts: [T], mutual: ['x'] },
  'an account that was first seen deleted returns': {
    exports: [[{}, { [DELETED]: U }], [{}, { x: U }]], changes: [{}], notFollowingBack: ['x'] },
  "a deleted account's name is taken": {
    exports: [[{ x: T }, { x: U }], [{}, { [DELETED]: U }], [{ x: LATEST }, { [DELETED]: U }]],
    changes: [{ lost: ['x'] }, { gained: ['x'] }], starts: [T, LATEST], fans: ['x'], notFollowingBack: ['x'] },
  'a name that only ends like that of a deleted account': {
    exports: [[{ a: T }], [{ a__deleted__: T }]],
    changes: [{ renamed: [['a', 'a__deleted__']] }], starts: [T], fans: ['a__deleted__'] },
};

test.each(Object.entries(CASES))('%s', (_, history) => expectHistory(history));
