import { writeFileSync } from 'node:fs';

import {
  at,
  crowd,
  files,
  on,
  ONE,
  SMALL_FILES,
  T,
  THREE,
  TWO,
  U,
  V,
  zipFile,
  zipped,
} from '../tests/support/exports';
import { App, expect, test } from './support/app';

test('deleting exports rebuilds the history, down to the welcome', async ({ app }) => {
  await app.import(on(ONE, { x: T }, { star: U }));
  await app.tab('Lists');
  await app.swipe('star');
  await app.expectNames([]);
  await app.tab('Home');
  await app.pick(on(TWO));
  await app.button('Save').dblclick();
  await expect(app.news()).toContainText('1 follower has left');
  await app.more('Import history');
  for (const day of ['Mar 11, 2026', 'Mar 4, 2026']) {
    await app.tap(`Correct or delete: ${day}`);
    await app.menu('Delete this export');
    await app.answer('Delete');
  }
  await expect(app.text('Never signs in', { exact: true })).toBeVisible();
  await app.menu('Delete all data');
  await app.answer('Delete');
  await expect(app.button('Delete all data')).toHaveCount(0);
});

test('cancelling, leaving or closing in mid-import stores nothing', async ({ app, page }, testInfo) => {
  const { name, bytes } = zipFile(ONE, files(crowd('f', 250_000, '2019-01-01', 60), { star: U }), {
    deflate: true,
  });
  const path = testInfo.outputPath(name);
  writeFileSync(path, bytes);
  const interruptions = [
    ['Reading your export', () => app.tap('Cancel')],
    [
      'Saving',
      () =>
        app
          .tap('Cancel')
          .then(() => app.button('Save').waitFor())
          .then(app.back),
    ],
    ['Saving', app.back],
    ['Saving', () => page.goto('/')],
  ];
  for (const [stage, interrupt] of interruptions) {
    await app.pick(path);
    if (stage === 'Saving') {
      await app.tap('Save');
    }
    await expect(app.control('progressbar', stage)).not.toHaveAttribute('aria-valuenow', '0');
    await interrupt();
    await expect(app.text('Never signs in', { exact: true })).toBeVisible();
    await page.goto('/');
    await expect(app.text('Never signs in', { exact: true })).toBeVisible();
  }
});

test('search finds a former name, and a long list loads as it scrolls', async ({ app, page }) => {
  const stars = crowd('star', 260, '2020-01-01');
  await app.import(on(ONE, {}, { ...stars, before: V }), on(TWO, {}, { ...stars, after: V }));
  await app.tab('Lists');
  await page.getByLabel('Search by name').pressSequentially('befo');
  await app.expectNames(['after']);
  await app.tap('Clear search');
  await app.row('star259').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 4000);
    await expect(app.row('star0')).toBeInViewport({ timeout: 300 });
  }).toPass();
});

test('follow-unfollow lists the certain before the possible', async ({ app }) => {
  const mine = { quick: at('2026-03-02'), slow: at('2026-02-12') };
  await app.import(on(ONE, { quick: at('2026-03-01'), slow: at('2026-02-11') }, mine), on(THREE, {}, mine));
  await app.list('Follow-unfollow');
  await app.expectNames(['quick', 'slow']);
  await expect(app.control('heading', 'Possibly · 1')).toBeVisible();
  await expect(app.text('1 account · Swipe left to ignore')).toBeVisible();

  await app.swipe('quick');
  await expect(app.text('Swipe left to ignore', { exact: true })).toBeVisible();
});

test("sample data never mixes with the user's own", async ({ app, page }) => {
  await app.tap('Try sample data');
  await expect(app.news()).toContainText(/^\d+ followers have left/);
  await page.reload();
  await app.tap('Leave sample');
  await app.tap('Try sample data');
  await app.at('Home');
  await app.import(zipped(ONE, SMALL_FILES));
  await app.expectNumbers(3, 5, 2, 3);
  await page.reload();
  await app.expectNumbers(3, 5, 2, 3);
  await expect(app.text('Sample data', { exact: true })).toHaveCount(0);
});

test('language and reminder are kept, and dates and plurals follow the language', async ({
  app,
  page,
  context,
}) => {
  await context.grantPermissions(['notifications']);
  await app.import(zipped(ONE, SMALL_FILES));
  await app.more('Settings');
  await app.menu('Export reminder');
  await app.answer('Weekly');
  await page.getByLabel('Time').fill('07:30');
  await app.menu('Language');
  await app.answer('Polski');
  await app.tap('Wstecz');
  await app.tab('Listy');
  await expect(app.text('3 konta')).toBeVisible();
  await page.goto('/');
  await expect(app.text('Eksport z 4 mar 2026')).toBeVisible();
  await app.tap('Co tydzień');
  await expect(page.getByLabel('Godzina')).toHaveValue('07:30');
});

test('a second tab says why it cannot open the data, and erases nothing', async ({ app, page, context }) => {
  await app.import(zipped(ONE, SMALL_FILES));
  const second = new App(await context.newPage());
  await second.page.goto('/');
  await expect(second.text("Your data can't be opened")).toBeVisible();
  await page.close();
  await second.tap('Try again');
  await second.expectNumbers(3, 5, 2, 3);
});
