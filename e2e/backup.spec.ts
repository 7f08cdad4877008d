import { crowd, on, ONE, SMALL_FILES, T, TWO, zipped } from '../tests/support/exports';
import { expect, test } from './support/app';

const SMALL_ZIP = zipped(ONE, SMALL_FILES);

async function backUp(app) {
  await app.more(/^Backup/);
  const backup = await app.download(() => app.tap('Create backup'));
  await app.back();
  return backup;
}

async function setWindow(app, days) {
  await app.menu('Follow-unfollow window');
  await app.answer(days);
  await expect(app.text(`${days} after you follow back`)).toBeVisible();
}

test('the note about a backup goes when the form changes', async ({ app, page }) => {
  await app.import(SMALL_ZIP);
  await app.more(/^Backup/);
  await app.download(() => app.tap('Create backup'));
  await expect(app.text('Check that the file was saved')).toBeVisible();

  await page.getByLabel('Password for this backup').fill('one');
  await app.tap('Create backup');
  await expect(app.text('The two passwords differ.')).toBeVisible();
  await expect(app.text('Check that the file was saved')).toHaveCount(0);
});

test('a password shows progress and the time left, and Cancel returns to the form', async ({ app, page }) => {
  await app.import(SMALL_ZIP);
  await app.more(/^Backup/);
  await page.getByLabel('Password for this backup').fill('horse');
  await page.getByLabel('Repeat the password').fill('horse');
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setCPUThrottlingRate', { rate: 40 });

  await app.tap('Create backup');
  await expect(app.text(/^About \d+ (second|minute)s left/)).toBeVisible({ timeout: 60_000 });
  await expect(page.getByRole('progressbar')).not.toHaveAttribute('aria-valuenow', '0');
  await app.tap('Cancel');
  await session.send('Emulation.setCPUThrottlingRate', { rate: 1 });
  await expect(page.getByLabel('Repeat the password')).toHaveValue('horse');
  await expect(app.text('Check that the file was saved')).toHaveCount(0);
});

test('Restore asks only when there is data to replace, and every tab works after it', async ({ app }) => {
  await app.import(SMALL_ZIP);
  const backup = await backUp(app);
  await app.menu('Restore a backup');
  await app.restore(backup);
  await expect(app.text('Replace your data?')).toBeVisible();
  await app.answer('Cancel');
  await app.back();

  await app.menu('Delete all data');
  await app.answer('Delete');
  await app.tap('Restore a backup');
  await app.restore(backup);
  await app.expectNumbers(3, 5, 2, 3);
  await app.more('Settings');
  await app.at('Settings');
});

test('a restore says so when its reminder is not allowed here', async ({ app, context }) => {
  await context.grantPermissions(['notifications']);
  await app.import(SMALL_ZIP);
  await app.more('Settings');
  await app.menu('Export reminder');
  await app.answer('Weekly');
  await app.back();
  const backup = await backUp(app);
  await app.menu('Delete all data');
  await app.answer('Delete');

  await context.clearPermissions();
  await context.grantPermissions([]);
  await app.tap('Restore a backup');
  await app.restore(backup);
  await expect(app.text("Notifications aren't allowed")).toBeVisible();
  await app.answer('OK');
  await expect(app.button('Reminder off')).toBeVisible();
});

test('a full disk is named, and loses nothing', async ({ app, page, baseURL }) => {
  await app.import(on(ONE, { x: T }));
  const session = await page.context().newCDPSession(page);
  const { usage } = await session.send('Storage.getUsageAndQuota', { origin: baseURL });
  await session.send('Storage.overrideQuotaForOrigin', { origin: baseURL, quotaSize: usage });

  await app.pick(on(TWO, { x: T, ...crowd('new', 60_000, '2026-03-05', 5) }));
  await app.tap('Save');
  await expect(app.text(/^The storage is full/)).toBeVisible();

  await session.send('Storage.overrideQuotaForOrigin', { origin: baseURL });
  await page.goto('/');
  await app.expectNumbers(31, 30, 30, 0);
});

test("a window chosen in the sample is not the user's own, also after a restart", async ({ app, page }) => {
  await app.tap('Try sample data');
  await app.more('Settings');
  await setWindow(app, '3 days');
  await page.reload();
  await expect(app.text('30 days after you follow back')).toBeVisible();

  await setWindow(app, '90 days');
  await app.tap('Leave sample');
  await app.import(SMALL_ZIP);
  await app.more('Settings');
  await expect(app.text('30 days after you follow back')).toBeVisible();
});
