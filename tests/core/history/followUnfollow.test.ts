import { DAY } from '../../../src/utils/time';
import { at, blocks, T, U } from '../../support/exports';
import { report } from '../../support/history';
import { AT_ONE, AT_TWO, DELETED, detailOf, EARLY, LATER, LATEST, weekly } from '../../support/weekly';

const THEIRS = { x: EARLY };
/** Two days before the first export, and nine before the second. */
const MINE = { x: at('2026-03-02') };

const leftAfter = (mine, theirs = EARLY) => [
  [{ x: theirs }, { x: mine }],
  [{}, { x: mine }],
];

// prettier-ignore
test.each([
  ['the export that shows them gone ends the window', leftAfter(MINE.x), 9, 'certain'],
  ['that export is a second late', leftAfter(MINE.x - 1), 9, 'possible'],
  ['the window ends a second after they were last seen', leftAfter(MINE.x + 1), 2, 'possible'],
  ['the window ends as they are last seen', leftAfter(MINE.x), 2, null],
  ['they left long after', leftAfter(U, T), 30, null],
  ['the user followed back a second later', leftAfter(EARLY + 1), 30, 'certain'],
  ['both followed at one second', leftAfter(EARLY), 30, null],
  ['the user followed first', leftAfter(EARLY - DAY), 30, null],
  ['their follow has no date', leftAfter(MINE.x, 0), 30, null],
  ['the user followed back as they were last seen', leftAfter(AT_ONE), 30, 'certain'],
  ['the user followed back after they were last seen', [[THEIRS], [{}, { x: AT_ONE + 1 }]], 30, 'possible'],
  ['the user followed as they were seen gone', [[THEIRS], [{}, { x: AT_TWO }]], 30, null],
  ['the user followed after they had left', [[THEIRS], [], [{}, { x: LATEST }]], 30, null],
  ['the user followed after they came back', [[THEIRS], [{ x: LATER }, { x: LATER + 9 }]], 30, null],
  ['the user never followed', [[THEIRS], []], 30, null],
  ['the user left too', [[THEIRS, MINE], []], 30, 'certain'],
  ['the user left later', [[THEIRS, MINE], [{}, MINE], []], 30, 'certain'],
  ['the user left first', [[THEIRS, MINE], [THEIRS], []], 30, null],
  ['the user blocked them', [[THEIRS, MINE], [{}, {}, blocks({ x: LATER })]], 30, null],
  ['the user blocked them after they had left', [[THEIRS, MINE], [{}, MINE], [{}, {}, blocks({ x: LATEST })]], 30, 'certain'],
  ['the account was deleted', [[THEIRS, MINE], [{}, { [DELETED]: MINE.x }]], 30, null],
  ['they were only away', [[THEIRS, MINE], [{}, MINE], [THEIRS, MINE]], 30, null],
  ['they may be renamed', [[THEIRS, MINE], [{ undated: 0 }, MINE]], 30, null],
  ['it is certain once and possible later', [[THEIRS, MINE], [{ x: LATER }], [{}, { x: LATEST }]], 30, 'certain'],
  ['it is possible once and certain later',
    [[THEIRS], [{}, { x: LATER }], [{ x: LATEST }, { x: LATEST + 9 }], [{}, { x: LATEST + 9 }]], 30, 'certain'],
])('when %s', async (_, exports, windowDays, expected) => {
  const db = await weekly(...exports);
  expect((await report(db, windowDays)).lists).toMatchObject({
    followUnfollow: expected === 'certain' ? ['x'] : [],
    maybeFollowUnfollow: expected === 'possible' ? ['x'] : [],
  });
  expect((await detailOf(db, 'x', windowDays)).followUnfollow).toBe(expected);
});
