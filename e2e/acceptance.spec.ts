import Papa from 'papaparse';

import {
  exported,
  FOLLOWING,
  on,
  ONE,
  SMALL_FILES,
  T,
  TWO,
  U,
  V,
  without,
  zipped,
} from '../tests/support/exports';
import { expect, test } from './support/app';

const SMALL_ZIP = zipped(ONE, SMALL_FILES);

test('acceptance 1: a fresh install shows the empty state', async ({ app, page }) => {
  await expect(app.button('Request export')).toBeVisible();
  await expect(app.button('Open export file')).toBeVisible();
  await expect(page.getByRole('tab')).toHaveCount(0);
  await page.goto('/lists');
  await expect(app.text('Never signs in')).toBeVisible();
  await expect(page.locator('input, iframe')).toHaveCount(0);
});

test('acceptance 2: Home shows the numbers, also after a restart', async ({ app, page }) => {
  await app.pick(SMALL_ZIP);
  await app.save();
  await app.expectNumbers(3, 5, 2, 3);
  await page.reload();
  await app.tap(/^Not following back/);
  await app.expectNames(['00731', 'club_1', 'star']);
  await expect(app.row('star')).toContainText('You follow since Jan 1, 2022');
});

test('acceptance 3: a missing following file blocks the import', async ({ app, page }) => {
  await app.pick(zipped(ONE, without(SMALL_FILES, FOLLOWING)));
  await expect(page.getByRole('alert')).toContainText("following.json wasn't found");
  await expect(app.button('Save')).toHaveCount(0);
  await page.goto('/');
  await expect(app.text('Never signs in')).toBeVisible();
});

test('acceptance 4: the same ZIP is imported once', async ({ app }) => {
  await app.import(SMALL_ZIP);
  await app.pick(SMALL_ZIP);
  await expect(app.text('Already imported')).toBeVisible();
  await expect(app.button('Save')).toHaveCount(0);
  await app.back();
  await app.more('Import history');
  await expect(app.text('Followers: 3 · Following: 5')).toHaveCount(1);
});

test('acceptance 5: a lost follower is in You still follow and in Trend', async ({ app }) => {
  await app.import(on(ONE, { x: T }, { x: U }), on(TWO, {}, { x: U }));
  await app.list('You still follow');
  await app.expectNames(['x']);
  await expect(app.row('x')).toContainText('between Mar 4, 2026 and Mar 11, 2026');
  await app.tab('Trend');
  await expect(app.button(/^Week 11, 2026/)).toContainText('−1');
  await app.tap(/^Week 11, 2026/);
  await expect(app.control('heading', 'Week 11, 2026')).toBeVisible();
  await app.expectNames(['x']);
});

test('acceptance 6: a rename is no unfollow', async ({ app }) => {
  await app.import(on(ONE, { a: T }), on(TWO, { b: T }));
  await expect(app.news()).toContainText('Nobody left');
  await expect(app.button(/ New$/)).toHaveCount(0);
  await app.tap('1 Renamed');
  await expect(app.row('b')).toContainText('formerly a');
  await app.row('b').click();
  await expect(app.text('Former name').last().locator('../..')).toHaveText(/^Former name.*2026a$/);
  await expect(app.text('Renamed from a to b')).toBeVisible();
});

test('acceptance 7: a swipe ignores, and a swipe restores', async ({ app }) => {
  await app.import(SMALL_ZIP);
  await app.list('Not following back');
  await app.swipe('club_1');
  await app.expectNames(['00731', 'star']);
  await app.tab('Home');
  await app.expectNumbers(3, 5, 2, 2);
  await expect(app.text('1 more is ignored')).toBeVisible();
  await app.list('Ignored');
  await app.expectNames(['club_1']);
  await app.swipe('club_1');
  await app.expectNames([]);
  await app.list('Not following back');
  await app.expectNames(['00731', 'club_1', 'star']);
});

test('acceptance 9: a list of two is shared as CSV or text', async ({ app }) => {
  await app.import(exported(ONE, { fan: T }, { star: U, '=sum(1,2)': V }));
  await app.tab('Lists');
  const share = (format) => app.download(() => app.tap('Share list').then(() => app.answer(format)));

  const { name, bytes } = await share('CSV for spreadsheets');
  expect([name, ...bytes.subarray(0, 3)]).toEqual(['not-following-back.csv', 0xef, 0xbb, 0xbf]);
  expect(Papa.parse(bytes.toString(), { skipEmptyLines: true }).data).toEqual([
    ['name', 'profile_url', 'followed_since', 'list'],
    ["'=sum(1,2)", 'https://www.instagram.com/%3Dsum(1%2C2)', '2024-07-07', 'Not following back'],
    ['star', 'https://www.instagram.com/star', '2024-06-06', 'Not following back'],
  ]);
  expect((await share('Text')).bytes.toString()).toBe('Not following back\n=sum(1,2)\nstar');
});

test('acceptance 10: a backup returns everything, with the right password only', async ({ app, page }) => {
  await app.import(on(ONE, { x: T }, { x: U, star: V }), on(TWO, {}, { x: U, star: V }));
  await app.tab('Lists');
  await app.swipe('star');
  await app.more('Settings');
  await app.menu('Follow-unfollow window');
  await app.answer('14 days');
  await app.back();
  await app.menu(/^Backup/);
  await page.getByLabel('Password for this backup').fill('horse battery');
  await app.tap('Create backup');
  await expect(app.text('The two passwords differ.')).toBeVisible();
  await page.getByLabel('Repeat the password').fill('horse battery');
  const backup = await app.download(() => app.tap('Create backup'));
  await app.back();
  await app.menu('Delete all data');
  await app.answer('Delete');

  await app.tap('Restore a backup');
  await app.restore(backup, 'wrong');
  await expect(app.text('Wrong password or damaged file')).toBeVisible({ timeout: 90_000 });
  await app.back();
  await expect(app.text('Never signs in', { exact: true })).toBeVisible();

  await app.tap('Restore a backup');
  await app.restore(backup, 'horse battery');
  await app.control('heading', 'Home').waitFor({ timeout: 90_000 });
  await page.reload();
  await app.expectNumbers(30, 32, 30, 1);
  await expect(app.news()).toContainText('1 follower has left');
  await app.list('Ignored');
  await app.expectNames(['star']);
  await app.more('Settings');
  await expect(app.text('14 days after you follow back')).toBeVisible();
});

test('acceptance 11: a reminder without permission reads off', async ({ app, context }) => {
  await context.grantPermissions([]);
  await app.import(SMALL_ZIP);
  await app.tap('Reminder off');
  await app.menu('Export reminder');
  await app.answer('Daily');
  await expect(app.text("Notifications aren't allowed")).toBeVisible();
  await expect(app.button('Export reminder Off')).toBeVisible();
});
