// What a screen shows and does after the data or the route has changed under it.
import { crowd, on, ONE, SMALL_FILES, T, TWO, zipped } from '../tests/support/exports';
import { expect, test } from './support/app';

async function deleteAllData(app) {
  await app.more('Delete all data');
  await app.answer('Delete');
  await expect(app.button('Open export file')).toBeVisible();
}

test('every tab opens after Delete all data and a new import, with no old search', async ({ app, page }) => {
  await app.import(on(ONE, {}, { old: T }));
  await app.tab('Trend');
  await app.tab('Lists');
  await page.getByLabel('Search by name').fill('old');
  await deleteAllData(app);
  await app.import(zipped(ONE, SMALL_FILES));

  for (const tab of ['More', 'Trend', 'Lists']) {
    await app.tab(tab);
    await expect(app.control('heading', tab)).toBeVisible();
  }
  await app.expectNames(['00731', 'club_1', 'star']);
  await app.more('Settings');
  await app.at('Settings');
});

test('a list keeps its place after a change, and keeps up while it is covered', async ({ app, page }) => {
  await app.import(on(ONE, {}, crowd('star', 80, '2020-01-01')));
  await app.tab('Lists');
  await app.row('star79').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 4000);
    await expect(app.row('star0')).toBeInViewport({ timeout: 300 });
  }).toPass();

  await app.swipe('star2');
  await expect(app.row('star2')).toHaveCount(0);
  await expect(app.row('star1')).toBeInViewport();

  await app.row('star3').click();
  await app.control('switch', /^Ignore/).click();
  await expect(page.getByText(/^78 accounts/)).toBeAttached();
});

test('Back cancels an open dialog, and the next one opens', async ({ app, page }) => {
  await app.import(on(ONE, { x: T }), on(TWO));
  await app.more('Import history');
  await app.tap('Correct or delete: Mar 11, 2026');
  await app.menu('Delete this export');
  await expect(page.getByRole('dialog')).toBeVisible();

  await page.goBack();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(app.button(/^Mar \d+, 2026/)).toHaveCount(2);

  await app.tap('Correct or delete: Mar 11, 2026');
  await app.menu('Delete this export');
  await app.answer('Delete');
  await expect(app.button(/^Mar \d+, 2026/)).toHaveText([/Mar\s4/]);
});

test('a list that is not known says so, also with an old search on', async ({ app, page }) => {
  await app.import(on(ONE, {}, { star: T, club: T + 1 }));
  await app.tab('Lists');
  await page.getByLabel('Search by name').fill('star');
  await app.expectNames(['star']);

  await app.list('You still follow');
  await expect(app.text('Needs a second export')).toBeVisible();
  await app.list('Not following back');
  await app.expectNames(['star']);
  await expect(page.getByLabel('Search by name')).toHaveValue('star');
});
