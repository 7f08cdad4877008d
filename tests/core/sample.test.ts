import { connect, sha256 } from '../../scripts/node/platform';
import { warningsOf } from '../../src/history/warnings';
import { openHistory } from '../../src/importing/openHistory';
import { fillWithSample } from '../../src/sample/fillWithSample';
import { listAccounts } from '../../src/storage/queries/accounts';
import { readChanges } from '../../src/storage/queries/changes';
import { readSnapshots } from '../../src/storage/record/snapshots';
import { DAY } from '../../src/utils/time';
import { at } from '../support/exports';

const NOW = at('2027-01-06', '09:30:00');

/** What the sample shows when it is opened at `now`. */
async function sampleAt(now) {
  const db = await openHistory(connect());
  await fillWithSample(db, sha256, now);

  return db.read(async (sql) => {
    const snapshots = await readSnapshots(sql);
    const changes = await readChanges(sql, snapshots);
    const latest = {};

    for (const kind of Object.keys(changes[0].counts)) {
      latest[kind] = await listAccounts(sql, { kind, from: snapshots.length, to: snapshots.length });
    }

    const followUnfollow = await listAccounts(sql, { kind: 'followUnfollow', windowDays: 30 });
    return { snapshots, counts: changes.map(({ counts }) => counts), latest, followUnfollow };
  });
}

const byName = (accounts, key) => Object.fromEntries(accounts.map((account) => [account.name, account[key]]));

let sample;
beforeAll(async () => (sample = await sampleAt(NOW)));

test('the latest export shows each kind of leaver', () => {
  expect(byName(sample.latest.left, 'reason')).toMatchObject({
    'willow.prints': 'stillFollowed',
    clover_climbs: 'goneFromBoth',
    'basil.beats': 'youUnfollowed',
    win_prizes_4u: 'youBlocked',
    'thistle.reads': 'notFollowed',
    poppy_paddles: 'followedAgain',
    'slate.sounds': 'deleted',
  });
  expect(byName(sample.followUnfollow, 'section')).toMatchObject({
    daily_glow_tips: 'main',
    'maple.deals': 'possibly',
  });
});

test("the latest export shows a rename, a return, an unclear group and the user's own changes", () => {
  const { renamed, back, unclear, ownStart, ownEnd } = sample.latest;

  expect(byName(renamed, 'formerly')).toMatchObject({ 'rowan.builds': 'rowan_at_uni' });
  expect(byName(back, 'relation')).toMatchObject({ 'aspen.knits': 'mutual' });
  expect(byName(unclear, 'event')).toEqual({
    'cobalt.kites': 'unclearEnd',
    flint_cooks: 'unclearEnd',
    'supper.by.flint': 'unclearStart',
  });
  expect(byName(ownStart, 'relation')).toMatchObject({ 'harbour.museum': 'notFollowingBack' });
  expect(byName(ownEnd, 'reason')).toMatchObject({ gadget_weekly: 'youUnfollowed' });
});

test('eight exports of a few hundred followers raise no question and no warning', () => {
  expect(sample.snapshots).toHaveLength(8);

  for (const snapshot of sample.snapshots) {
    expect([snapshot.doubt, warningsOf(snapshot)]).toEqual([null, []]);
    expect(snapshot.followerCount).toBeGreaterThan(300);
    expect(snapshot.followerCount).toBeLessThan(600);
  }
});

test.each([
  ['2026-03-29', '00:00:00'],
  ['2026-10-25', '23:59:59'],
  ['2028-02-29', '12:00:00'],
  ['2025-10-20', '06:00:00'],
])('the sample is the same on %s at %s, and two days old', async (day, clock) => {
  const outline = ({ snapshots, counts, latest }) => ({
    snapshots: snapshots.map(({ followerCount, doubt }) => ({ followerCount, doubt })),
    counts,
    latest: Object.values(latest).map((accounts) => byName(accounts, 'reason')),
  });
  const other = await sampleAt(at(day, clock));

  expect(outline(other)).toEqual(outline(sample));
  expect(other.snapshots.at(-1).exportedAt).toBe(at(day) - 2 * DAY);
});
