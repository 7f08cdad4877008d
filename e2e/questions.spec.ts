// Exports that cannot tell: what the app asks, and how it shows a guess.
import { readFileSync } from 'node:fs';

import {
  at,
  crowd,
  exported,
  files,
  FOLLOWING,
  loose,
  on,
  ONE,
  PART_1,
  SMALL_FILES,
  STEADY,
  T,
  THREE,
  TWO,
  U,
  V,
  without,
  zipped,
} from '../tests/support/exports';
import { expect, test } from './support/app';

/** Thirty followers, from 1 April 2025 to 16 January 2026. */
const RECENT = crowd('recent', 30, '2025-04-01', 864_000);
const NOT_SURE = 'No, or not sure';

test('Save waits for the answer, and a cut export shows no names until the user says All time', async ({
  app,
}) => {
  await app.pick(exported(ONE, RECENT, STEADY));
  await expect(
    app.text('This export lists 30 followers, the first from Apr 1, 2025. Is that all of them?'),
  ).toBeVisible();
  await expect(app.text('It seems to cover only the last year.')).toBeVisible();
  await expect(app.button('Save')).toBeDisabled();
  await app.choose(NOT_SURE);
  await expect(app.text('kept from your earlier exports')).toHaveCount(0);
  await expect(app.button('Request export')).toBeVisible();
  await app.save();

  await app.expectNumbers('at least 30', 30, 'at least 0');
  await expect(app.button(/^Not following back/)).toHaveCount(0);
  await app.tab('Lists');
  await expect(app.control('tab', 'Not following back')).toBeVisible();
  await expect(app.text("Can't tell who doesn't follow back").last()).toBeVisible();
  await app.expectNames([]);
  await expect(app.button('Clean-up')).toHaveCount(0);

  await app.more('Import history');
  await app.tap(/^Correct or delete/);
  await expect(app.control('radio', NOT_SURE)).toBeChecked();
  await app.choose('I chose All time');
  await app.tap('Save');
  await app.answer('Save');
  await app.at('Import history');
  await app.back();
  await app.tab('Home');
  await app.expectNumbers(30, 30, 0, 30);
});

test('Home and the Left list say how many followers a last-year export could check', async ({ app }) => {
  await app.import(on(ONE, RECENT, { star: U }));
  await app.pick(exported(TWO, without(RECENT, 'recent7'), { ...STEADY, star: U, fresh: at('2026-03-09') }));
  await app.choose(NOT_SURE);
  await expect(app.text('kept from your earlier exports')).toBeVisible();
  await app.save();

  await expect(app.news()).toContainText(/^At least 1 has left.*recent7Only 30 followers could be checked/);
  await app.expectNumbers('about 59', 32, 'about 30', 1);
  await expect(app.text('1 more is not confirmed')).toBeVisible();
  await expect(app.button('Request export')).toBeInViewport();
  await app.news().click();
  await expect(app.control('tab', 'Left at least 1')).toBeVisible();
  await expect(app.text('Only 30 followers could be checked')).toBeVisible();
  await expect(app.button('Request export')).toBeVisible();
  await app.back();

  await app.list('Not following back');
  await app.expectNames(['star', 'fresh']);
  await expect(app.control('heading', 'Not confirmed · 1')).toBeVisible();
  await expect(app.text(/^1 account/)).toBeVisible();
  expect(await app.share('Text')).toBe('Not following back\nstar\n\nNot confirmed\nfresh');
});

test('an All time export after a cut one checks only those whom that one listed', async ({ app }) => {
  await app.pick(exported(ONE, RECENT, STEADY));
  await app.choose(NOT_SURE);
  await app.save();
  await app.import(on(TWO, RECENT));
  await expect(app.news()).toContainText(/^Nobody is known to have left.*Only 30 followers could be checked/);
  await app.expectNumbers(60, 30, 30, 0);

  await app.more('Import history');
  await app.tap(/^Correct or delete: Mar.4/);
  await expect(app.text('Nobody whom it may leave out counts as having left.')).toBeVisible();
  await expect(app.text(/doesn't follow back|can save it/)).toHaveCount(0);
});

test('loose files without their last part name the missing file', async ({ app }) => {
  const all = files(crowd('f', 10_050, '2019-01-01', 600), { f0: U });
  await app.pick(loose(without(all, PART_1.replace('_1', '_2'))));
  await expect(app.text('followers_2.json may be missing from the files that you chose.')).toBeVisible();
  await expect(app.control('radio', 'I chose All time')).toHaveCount(0);
  await app.choose(NOT_SURE);
  await app.save();
  await expect(app.text("Can't tell who doesn't follow back")).toBeVisible();
});

test('a history from version 1 whose latest export is now in doubt has its question on Home', async ({
  app,
}) => {
  await app.tap('Restore a backup');
  await app.restore({ name: 'young.fabackup', bytes: readFileSync('tests/fixtures/v1/young.fabackup') });
  await expect(app.text(/^This export lists 30 followers.*Is that all of them\?/)).toBeVisible();
  await expect(app.button(/^Not following back/)).toHaveCount(0);
  await app.choose('I chose All time');
  await app.expectNumbers(30, 31, 30, 1);
  await expect(app.text('Is that all of them?')).toHaveCount(0);
});

test('after loose files, an older ZIP waits for the order, and the leaver stays a leaver', async ({
  app,
}) => {
  await app.import(loose(files(STEADY, STEADY)));
  await expect(app.text('The date is an estimate')).toBeVisible();
  await app.pick(on(ONE, { x: T }));
  await expect(app.text('Which export is newer?')).toBeVisible();
  await expect(app.button('Save')).toBeDisabled();
  await app.choose(/^This one is older/);
  await app.save();
  await expect(app.news()).toContainText(/^1 follower has left.*x$/);
});

test("loose files from a ZIP's own day ask for the order, and their span is that one day", async ({
  app,
  page,
}) => {
  await app.import(on(ONE, { x: T }, { x: U }));
  await app.pick(loose(files(STEADY, { ...STEADY, x: U })));
  await page.getByLabel("Export's date").fill(ONE);
  await expect(app.text('No date in the files')).toHaveCount(0);
  await expect(app.button('Save')).toBeDisabled();
  await app.choose(/^This one is newer/);
  await app.save();
  await app.list('You still follow');
  await expect(app.row('x')).toContainText('Gone on Mar 4, 2026');
});

test('a date that cannot be right is refused aloud, and one on the day of a clock change is kept', async ({
  app,
  page,
}) => {
  await app.import(on(ONE, { x: T }));
  await app.pick(loose(files({ ...STEADY, late: at('2026-03-20', '22:30:00') }, STEADY)));
  await page.getByLabel("Export's date").fill('2026-03-19');
  await page.getByLabel("Export's date").blur();
  await expect(page.getByRole('alert')).toContainText('Choose a day from Mar 20, 2026');
  await expect(app.button('Save')).toBeDisabled();
  await page.getByLabel("Export's date").fill('2026-03-29');
  await app.save();
  await expect(app.text('Export of Mar 29, 2026')).toBeVisible();
  await app.more('Import history');
  await expect(app.text('No date in the files')).toHaveCount(0);
});

test("another account's export needs a confirmation", async ({ app }) => {
  await app.import(on(ONE));
  await app.pick(exported(TWO, crowd('p', 40, '2018-06-01', 604_801), crowd('q', 40, '2018-06-02', 604_801)));
  await expect(app.text('This looks like another account')).toBeVisible();
  await expect(app.button('Save')).toHaveCount(0);
  await app.tap('Import anyway');
  await app.answer('Import anyway');
  await app.save();
  await app.expectNumbers(40, 40, 0, 40);
});

test('several exports in one pick have one report, and a blocked one stops no other', async ({ app }) => {
  const blocked = zipped('2026-03-12', without(SMALL_FILES, FOLLOWING));
  await app.pick([...on(THREE), ...blocked, ...on(ONE, { x: T, y: V }), ...on(TWO, { y: V })]);
  await expect(app.text('Exports to save: 3 of 4')).toBeVisible();
  await expect(app.text('The following list is missing')).toBeVisible();
  await app.save();
  await expect(app.news()).toContainText(/^1 follower has leftSince Mar.11.*y$/);
});

test('an HTML export shows all three settings and the request button', async ({ app }) => {
  await app.pick(
    zipped(ONE, { [PART_1.replace('json', 'html')]: '<', [FOLLOWING.replace('json', 'html')]: '<' }),
  );
  for (const right of ['Only Followers and following', 'All time', 'JSON']) {
    await expect(app.text(right, { exact: true })).toBeVisible();
  }
  await expect(app.button('Request export')).toBeVisible();
});
