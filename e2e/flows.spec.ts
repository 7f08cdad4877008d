import { writeFileSync } from 'node:fs';

import {
  at,
  crowd,
  exported,
  files,
  loose,
  on,
  ONE,
  SMALL_FILES,
  STEADY,
  T,
  THREE,
  TWO,
  U,
  V,
  zipFile,
  zipped,
} from '../tests/support/exports';
import { App, expect, test } from './support/app';

const RECENT = crowd('recent', 30, '2025-04-01', 864_000);

test('an export cut short shows no names, until the user says All time', async ({ app }) => {
  await app.pick(exported(ONE, RECENT, STEADY));
  await expect(app.text('Looks cut short')).toBeVisible();
  await app.save();
  await app.expectNumbers('at least 30', 30, 'at least 0');
  await expect(app.button(/^Not following back/)).toHaveCount(0);
  await app.tab('Lists');
  await expect(app.text('Older followers are missing').last()).toBeVisible();
  await app.expectNames([]);
  await expect(app.button('Clean-up')).toHaveCount(0);

  await app.more('Import history');
  await app.menu('Mar 4, 2026');
  await app.control('switch', 'I chose All time').click();
  await app.tap('Save');
  await app.answer('Save');
  await app.at('Import history');
  await app.back();
  await app.tab('Home');
  await app.expectNumbers(30, 30, 0, 30);
});

test('Save waits for a doubtful date, and uses the corrected one', async ({ app, page }) => {
  await app.import(on(ONE, { x: T }));
  await app.pick(loose(files(STEADY, STEADY)));
  await expect(app.button('Save')).toBeDisabled();
  await page.getByLabel("Export's date").fill(TWO);
  await app.save();
  await expect(app.text('Export of Mar 11, 2026')).toBeVisible();
  await expect(app.button('−1 Left')).toBeVisible();
});

test("another account's export needs a confirmation", async ({ app }) => {
  await app.import(on(ONE));
  await app.pick(exported(TWO, crowd('p', 40, '2018-06-01', 604_801), crowd('q', 40, '2018-06-02', 604_801)));
  await expect(app.text('This looks like another account')).toBeVisible();
  await expect(app.button('Save')).toHaveCount(0);
  await app.tap('Import anyway');
  await app.answer('Import anyway');
  await app.expectNumbers(40, 40, 0, 40);
});

test('deleting exports rebuilds the history, down to the welcome', async ({ app }) => {
  await app.import(on(ONE, { x: T }, { star: U }));
  await app.tab('Lists');
  await app.swipe('star');
  await app.expectNames([]);
  await app.tab('Home');
  await app.pick(on(TWO));
  await app.button('Save').dblclick();
  await expect(app.button('−1 Left')).toBeVisible();
  await app.more('Import history');
  for (const day of ['Mar 11, 2026', 'Mar 4, 2026']) {
    await app.menu(day);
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
  await expect(app.text('Possibly', { exact: true })).toBeVisible();
});

test('the chart shows the date and count under the finger', async ({ app, page }) => {
  await app.import(on(ONE, { x: T }), on(TWO));
  const chart = page.getByRole('img', { name: /^Follower history\. Jan 1, 2019: At least 1 follower\./ });
  await chart.click({ position: { x: 100, y: 80 } });
  await expect(app.text('At least 30 followers').locator('..')).toContainText(/202[01]/);
});

test("sample data never mixes with the user's own", async ({ app, page }) => {
  await app.tap('Try sample data');
  await expect(app.button(/^−\d+ Left/)).toBeVisible();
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
