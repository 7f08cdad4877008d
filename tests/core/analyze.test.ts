// Runs the command itself, which is also the only way to give a test its own time zone.
import { spawnSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';

import { at, files, on, ONE, STEADY, T, TWO, zipped } from '../support/exports';
import { tempPath } from '../support/history';

function analyze(picks, flags = [], env = {}) {
  const paths = picks.map(([{ name, bytes }]) => {
    const path = tempPath(name);
    writeFileSync(path, bytes);
    return path;
  });
  const args = ['-r', 'tsx/cjs', 'scripts/analyze.ts', ...flags, ...paths];
  const { status, stdout, stderr } = spawnSync(process.execPath, args, {
    encoding: 'utf8',
    env: { ...process.env, ...env },
  });
  return status === 0 ? JSON.parse(stdout) : stderr;
}

test('it keeps a history in --db, and runs without a JIT', () => {
  const db = ['--db', tempPath('followers.db')];
  analyze([on(ONE, { a: T })], db);
  const output = analyze([on(TWO, { b: T }), zipped(TWO, {})], [...db, '--account', 'b'], {
    NODE_OPTIONS: '--jitless',
  });
  expect(output).toMatchObject({
    imports: [
      { status: 'saved', problems: [], exportedAt: `${TWO}T12:00:00Z`, skipped: 0 },
      { status: 'blocked', problems: ['not-an-export'] },
    ],
    numbers: { followers: 31, following: 30, mutual: 30, notFollowingBack: 0 },
    account: { formerNames: ['a'], leftBy: null },
  });
});

test('it explains a bad option', () => {
  expect(analyze([], ['--window', 'soon'])).toContain('--window takes a whole number');
});

/** For each zone, the instant of a local midnight, and the weeks and months on its two sides. */
test.each([
  ['UTC', '2021-01-04T00:00:00Z', ['2020-W53', '2021-W01'], null],
  ['Pacific/Kiritimati', '2024-01-01T00:00:00+14:00', ['2023-W52', '2024-W01'], '2023-12'],
  ['America/Los_Angeles', '2024-01-01T00:00:00-08:00', ['2023-W52', '2024-W01'], '2023-12'],
  ['Asia/Kathmandu', '2020-12-28T00:00:00+05:45', ['2020-W52', '2020-W53'], null],
  ['Europe/Warsaw', '2024-04-01T00:00:00+02:00', ['2024-W13', '2024-W14'], '2024-03'],
  ['Europe/Berlin', '2025-10-27T00:00:00+01:00', ['2025-W43', '2025-W44'], null],
  ['America/Santiago', '2024-09-09T00:00:00-03:00', ['2024-W36', '2024-W37'], null],
])('in %s a week ends at %s', (TZ, midnight, [before, after], endingMonth) => {
  const second = Date.parse(midnight) / 1000;
  const pick = zipped(ONE, files({ ...STEADY, early: second - 1, late: second, later: second + 1 }, STEADY));
  const { weeks, curve } = analyze([pick], [], { TZ });
  expect([weeks[before].gained, weeks[after].gained]).toEqual([1, 2]);
  if (endingMonth) {
    expect(curve[endingMonth]).toBe(31);
  }
});

test("a loss falls in its export's week on the local calendar", () => {
  const sundayEvening = zipped('2026-03-15', files(STEADY, STEADY), {
    unixTime: at('2026-03-15', '20:00:00'),
  });
  const weeksIn = (TZ) => analyze([on(ONE, { x: T }), sundayEvening], [], { TZ }).weeks;
  expect([weeksIn('America/New_York')['2026-W11'].lost, weeksIn('Asia/Tokyo')['2026-W12'].lost]).toEqual([
    1, 1,
  ]);
});
