import { T, U, V } from '../../support/exports';
import { names } from '../../support/history';
import { AT_ONE, AT_TWO, detailOf, expectHistory, LATER, LATEST, partOf, weekly } from '../../support/weekly';

const ONE_SKIPPED = { skipped: { followers: 1 } };

describe('a follow without a date', () => {
  // prettier-ignore
  const CASES = {
    'stays': { exports: [[{ a: 0 }], [{ a: 0 }]], changes: [{}], fans: ['a'] },
    'is new': { exports: [[], [{ a: 0 }]], changes: [{ gained: ['a'] }], fans: ['a'] },
    'leaves': { exports: [[{ a: 0 }], []], changes: [{ lost: ['a'] }] },
    'leaves beside a new follower': {
      exports: [[{ a: 0 }], [{ b: LATER }]], changes: [{ lost: ['a'], gained: ['b'] }], starts: [LATER], fans: ['b'] },
    'may be renamed to another without one': { exports: [[{ a: 0 }], [{ b: 0 }]], changes: [{ unclear: ['a', 'b'] }], fans: ['b'] },
    'may be renamed to one with an old date': {
      exports: [[{ a: 0, k: V }], [{ b: T, k: V }]], changes: [{ unclear: ['a'], back: ['b'] }], starts: [T, V], fans: ['b', 'k'] },
    "may be any leaver's new name": {
      exports: [[{ a: T }, { a: U }], [{ b: 0 }, { a: U }]],
      changes: [{ unclear: ['a', 'b'] }], starts: [T], fans: ['b'], notConfirmed: ['a'] },
    'is not the new name of one who followed again': {
      exports: [[{ a: T }], [{ a: LATER, b: 0 }]],
      changes: [{ lost: ['a'], gained: ['a', 'b'] }], starts: [T, LATER], fans: ['a', 'b'] },
    'may be the new name of a leaver beside one who followed again': {
      exports: [[{ a: T, c: U }], [{ a: LATER, b: 0 }]],
      changes: [{ lost: ['a'], gained: ['a'], unclear: ['b', 'c'] }], starts: [T, U, LATER], fans: ['a', 'b'] },
    'has lost its date': { exports: [[{ a: T }], [{ a: 0 }]], changes: [{}], starts: [T], fans: ['a'] },
    'loses its date and gets it back': { exports: [[{ a: T }], [{ a: 0 }], [{ a: T }]], changes: [{}, {}], starts: [T], fans: ['a'] },
    'gets a date, by which a rename is then found': {
      exports: [[{ a: 0 }], [{ a: T }], [{ b: T }]], changes: [{}, { renamed: [['a', 'b']] }], starts: [T], fans: ['b'] },
    'gets a date after it was last listed': {
      exports: [[{ a: 0 }], [{ a: LATER }]], changes: [{ lost: ['a'], gained: ['a'] }], starts: [LATER], fans: ['a'] },
    'is away and back': { exports: [[{ a: 0 }], [], [{ a: 0 }]], changes: [{ away: ['a'] }, { back: ['a'] }], fans: ['a'] },
    'is renamed in following': {
      exports: [[{ a: 0 }, { a: U }], [{ b: 0 }, { b: U }]], changes: [{ renamed: [['a', 'b']] }], mutual: ['b'] },
  };

  test.each(Object.entries(CASES))('%s', (_, history) => expectHistory(history));

  test.each([
    [AT_ONE, []],
    [AT_ONE + 1, ['a']],
  ])('that gets the date %d is a new follow only after the export that listed it', async (since, lost) => {
    const db = await weekly([{ a: 0 }], [{ a: since }]);
    expect((await partOf(db, 'left', 2)).map(({ name }) => name)).toEqual(lost);
  });
});

describe('an unreadable entry', () => {
  // prettier-ignore
  const CASES = {
    'carries a dropped follower forward': {
      exports: [[{ x: T }, { x: U }], [{}, { x: U }, ONE_SKIPPED]], changes: [{}], starts: [T], mutual: ['x'] },
    'is readable again': {
      exports: [[{ x: T }], [{}, {}, ONE_SKIPPED], [{ x: T }]], changes: [{}, {}], starts: [T], fans: ['x'] },
    'is gone in the next export, and the follower with it': {
      exports: [[{ x: T }, { x: U }], [{}, { x: U }, ONE_SKIPPED], [{}, { x: U }]],
      changes: [{}, { lost: ['x'] }], starts: [T], notFollowingBack: ['x'], youStillFollow: ['x'] },
    'is still there in the next export, and may be the follower': {
      exports: [[{ x: T }, { x: U }], [{}, { x: U }, ONE_SKIPPED], [{}, { x: U }, ONE_SKIPPED]],
      changes: [{}, { unclear: ['x'] }], starts: [T], notConfirmed: ['x'] },
    'that was there before hides no loss': {
      exports: [[{ x: T }, {}, ONE_SKIPPED], [{}, {}, ONE_SKIPPED]], changes: [{ lost: ['x'] }], starts: [T] },
    'hides no new follow of the same name': {
      exports: [[{ x: T }], [{ x: LATER }, {}, ONE_SKIPPED]], changes: [{ lost: ['x'], gained: ['x'] }], starts: [T, LATER], fans: ['x'] },
    'may be an account that the user has just followed': {
      exports: [[{}, { star: U }], [{}, { star: U, n: LATER }, ONE_SKIPPED]], changes: [{}], notFollowingBack: ['star'], notConfirmed: ['n'] },
    'in following hides no loss, and carries the follow of the user': {
      exports: [[{ x: T }, { star: U }], [{}, {}, { skipped: { following: 1 } }]],
      changes: [{ lost: ['x'] }], starts: [T], notConfirmed: ['star'] },
  };

  test.each(Object.entries(CASES))('%s', (_, history) => expectHistory(history));

  test('leaves the date of the last listing on the account', async () => {
    const db = await weekly([{ x: T }], [{ x: T }], [{ n: LATEST }, {}, ONE_SKIPPED]);
    expect((await detailOf(db, 'x')).theirs).toEqual({ since: T, carriedFrom: AT_TWO, end: null });
    expect(await names(db, 'notFollowedBack')).toEqual(['n', 'x']);
  });
});
