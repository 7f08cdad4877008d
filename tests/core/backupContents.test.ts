import { BACKUP_VERSION } from '../../src/backup/version';
import {
  at,
  blocks,
  files,
  loose,
  on,
  ONE,
  RECENT,
  STEADY,
  T,
  THREE,
  TWO,
  U,
  unfollows,
  V,
} from '../support/exports';
import { add, correct, databaseOf, list, snapshotsOf } from '../support/history';
import { backUp, everything, fill, open, restore } from '../support/stored';
import { backupOf, version1Body } from '../support/version1';
import { LATER, onWith } from '../support/weekly';

const IN_2106 = at('2106-01-01');

async function bodyOf(db) {
  const bytes = Buffer.from(await backUp(db));
  return JSON.parse(bytes.subarray(bytes.indexOf('\n') + 1).toString());
}

test("a backup keeps the answers, a chosen date and the user's own unfollows and blocks", async () => {
  const db = await databaseOf(
    on(ONE, { ...RECENT, x: T, y: U, z: V }, { x: T, y: U, z: V }),
    onWith(TWO, RECENT, {}, { ...unfollows({ x: LATER }), ...blocks({ y: LATER + 9 }) }),
  );
  await add(db, loose(files({ ...RECENT, n: at('2026-03-15') }, STEADY)), { answer: 'allTime' });
  await correct(db, 3, { exportedAt: at(THREE) });
  const restored = await databaseOf();
  await restore(restored, await backUp(db));

  expect(await snapshotsOf(restored)).toEqual(await snapshotsOf(db));
  expect((await snapshotsOf(restored))[2]).toMatchObject({
    exportedAt: at(THREE),
    dateSet: true,
    answer: 'allTime',
  });
  expect(await list(restored, { kind: 'left', from: 2, to: 2 })).toMatchObject([
    { name: 'z', reason: 'goneFromBoth' },
    { name: 'x', reason: 'youUnfollowed', reasonAt: LATER },
    { name: 'y', reason: 'youBlocked', reasonAt: LATER + 9 },
  ]);
});

test('a backup of an empty app restores to an empty app', async () => {
  const db = await fill(await databaseOf());
  await restore(db, await backUp(await databaseOf()));
  expect((await everything(db))[1]).toEqual({ snapshots: [], runs: [], accounts: [] });
});

test('a setting that a backup does not have gets its default', async () => {
  const body = { ...(await bodyOf(await databaseOf())), settings: { language: 'de' } };
  expect((await open(backupOf(body, BACKUP_VERSION))).settings).toMatchObject({
    language: 'de',
    reminder: 'off',
    fuWindowDays: 30,
  });
});

describe('a backup with a right checksum', () => {
  const steady = (body) => body.runs.filter(([listId, name]) => listId === 0 && name in STEADY);
  let whole;
  beforeAll(async () => void (whole = await bodyOf(await fill(await databaseOf()))));

  test('opens as it was written', async () => {
    expect(await open(backupOf(whole, BACKUP_VERSION))).toEqual(whole);
  });

  test.each([
    ['a run is missing', (body) => body.runs.pop()],
    ['a run ends after the last export', (body) => (body.runs[0][4] = 9)],
    ['a name is no text', (body) => (body.runs[0][1] = 7)],
    ['an export lists a name twice', (body) => (steady(body)[0][1] = steady(body)[1][1])],
    ['an anchor is repeated', (body) => body.anchors.push(body.anchors[0])],
    ['a mark is repeated', (body) => body.marks.push(body.marks[0])],
    ['a mark is missing', (body) => body.marks.pop()],
    ['two exports have one id', (body) => (body.snapshots[1].id = body.snapshots[0].id)],
    ['exports are out of order', (body) => (body.snapshots[0].exportedAt = 2e9)],
    ['an export is dated 2106', (body) => (body.snapshots[2].exportedAt = IN_2106)],
    ['a follow is dated 2106', (body) => (body.runs[0][2] = IN_2106)],
    ['Done is dated 2106', (body) => (body.cleanupActions[0][1] = IN_2106 * 1000)],
    ['an unfollow belongs to no export', (body) => body.ownActions.push([9, 'unfollowed', 'gone', LATER])],
    ['an answer is unknown', (body) => (body.snapshots[0].answer = 'maybe')],
    ['a table is missing', (body) => delete body.anchors],
    ['a setting is unknown', (body) => (body.settings.language = 'xx')],
  ])('is refused when %s', async (_, spoil) => {
    const body = JSON.parse(JSON.stringify(whole));
    spoil(body);
    await expect(open(backupOf(body, BACKUP_VERSION))).rejects.toMatchObject({ problem: 'damaged' });
  });

  test.each([
    ['it has no exports', (body) => delete body.snapshots],
    ['an export is dated 2106', (body) => (body.snapshots[0].exportedAt = IN_2106)],
    ['an export lists a name twice', (body) => (body.runs[0][1] = body.runs[1][1])],
  ])('of version 1 is refused when %s', async (_, spoil) => {
    const body = version1Body([{ followers: STEADY, following: STEADY, fileDate: at(ONE) }]);
    spoil(body);
    await expect(open(backupOf(body, 1))).rejects.toMatchObject({ problem: 'damaged' });
  });
});
