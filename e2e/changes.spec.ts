// Each export's change, and finding anyone.
import { followerEntries, LIST_FOLDER } from '../src/sample/inventedExport';
import {
  at,
  crowd,
  files,
  on,
  ONE,
  SMALL_FILES,
  STEADY,
  T,
  THREE,
  TWO,
  U,
  V,
  zipped,
} from '../tests/support/exports';
import { expect, test } from './support/app';

const LATER = at('2026-03-08');

test('the page groups the leavers, says what is known of each, and adds up', async ({ app, page }) => {
  const theirs = { fan: at('2022-01-01'), kept: T, both: T + 1, dropped: T + 2, banned: T + 3, again: T + 4 };
  await app.import(
    on(ONE, { ...theirs, before: V }, { kept: U, both: U + 1, dropped: U + 2, banned: U + 3 }),
    zipped(TWO, {
      ...files({ ...STEADY, after: V, again: LATER, fresh: LATER + 1 }, { ...STEADY, kept: U }),
      [`${LIST_FOLDER}recently_unfollowed_profiles.json`]: followerEntries({ dropped: LATER }),
      [`${LIST_FOLDER}blocked_profiles.json`]: followerEntries({ banned: LATER }),
    }),
  );
  await expect(app.news()).toContainText(/^6 followers have left.*kept, both, fan and 3 more$/);
  await page.setViewportSize({ width: 360, height: 1300 });
  await app.news().click();

  await app.at(/^Mar.4 – Mar.11,.2026$/);
  await expect(page.getByTestId('change-sum')).toHaveText(/202637Left−6New\+2Followers, Mar.11,.202633$/);
  await app.expectNames(['kept', 'both', 'fan', 'dropped', 'banned', 'again']);
  await expect(app.control('heading', 'You still follow them · 1')).toBeVisible();
  await expect(app.text('The account was deactivated, or blocked or removed you.')).toBeVisible();
  await expect(app.row('fan')).toContainText("You didn't follow themFollowed you for 4 years");
  await expect(app.row('dropped')).toContainText('You unfollowed them on Mar 8, 2026');
  await expect(app.row('banned')).toContainText('You blocked them on Mar 8, 2026');
  await expect(app.row('again')).toContainText('Followed again on Mar 8, 2026');
  await expect(app.control('tab', /^(Back|Unclear)/)).toHaveCount(0);

  await app.row('again').click();
  await expect(app.text('between Mar 4, 2026 and Mar 8, 2026')).toBeVisible();
  await app.back();
  await app.row('dropped').click();
  await expect(app.text('You unfollowed them', { exact: true }).locator('..')).toContainText('Mar 8, 2026');
  await app.back();
  await app.row('both').click();
  await expect(app.text('No longer listed as followed by you')).toBeVisible();
  await expect(app.text(/You unfollowed|You no longer followed/)).toHaveCount(0);
});

test('the length of a short follow is a minimum, as its last day is not known', async ({ app }) => {
  await app.import(on(ONE, { brief: at('2026-02-22'), longer: at('2025-11-20') }), on(TWO));
  await app.news().click();
  await expect(app.row('brief')).toContainText('Followed you for at least 10 days');
  await expect(app.row('longer')).toContainText('Followed you for at least 3 months');
});

test('Import history opens an earlier change, and the figures explain who was only away', async ({
  app,
  page,
}) => {
  await app.import(on(ONE, { a: T, sleeper: U }), on(TWO, { b: T }), on(THREE, { a: T, sleeper: U }));
  await expect(app.news()).toContainText('Nobody left');
  await app.tap('1 Back');
  await expect(page.getByTestId('change-sum')).toHaveText(/31Back\+1.*32$/);
  await app.expectNames(['sleeper']);
  await app.back();

  await app.more('Import history');
  await app.tap(/^Mar.11,.2026 Renamed:.1 · Only.away:.1/);
  await app.expectNames(['a']);
  await app.row('a').click();
  await expect(app.text('Former name', { exact: true })).toHaveCount(1);
  await expect(app.text('Former name', { exact: true }).locator('../..')).toHaveText(/2026b$/);
});

test('after a clean-up the page says which Done accounts the export confirms', async ({ app, page }) => {
  await page.clock.setFixedTime(LATER * 1000);
  await app.import(on(ONE, {}, { first: T, second: U, third: V }));
  await app.tab('Lists');
  await app.tap('Clean-up');
  for (const name of ['first', 'second']) {
    await app.at(name);
    await app.tap('Done');
  }
  await app.at('third');
  await app.back();
  await expect(app.row('first')).toContainText('Marked Done');
  await expect(app.row('third')).not.toContainText('Marked Done');

  await page.clock.setFixedTime(at(THREE) * 1000);
  await app.tab('Home');
  await app.import(on(TWO, {}, { second: U, third: V }));
  await app.news().click();
  await expect(app.text('this export confirms 1 of the 2 that you marked Done')).toBeVisible();
  await app.tab(/^Done, but still followed/);
  await app.expectNames(['second']);
});

test('Home says how old the export is, shows Request export once it is due, and is at its top after an import', async ({
  app,
  page,
}) => {
  await page.setViewportSize({ width: 360, height: 640 });
  await page.clock.setFixedTime(at('2026-03-13') * 1000);
  await app.import(on(ONE, { x: T }), on(TWO));
  await page.reload();
  await expect(app.text('2 days old')).toBeVisible();
  await expect(app.button('Request export')).not.toBeInViewport();

  await page.clock.setFixedTime(at('2026-03-26') * 1000);
  await page.reload();
  await expect(app.button('Request export')).toBeInViewport({ ratio: 1 });
  await app.import(on(THREE));
  await expect(app.text('8 days old')).toBeInViewport();
});

test('anyone can be found, by a former name too, and everyone who left stands in one list', async ({
  app,
  page,
}) => {
  await app.import(
    on(ONE, { early: T, x: U, fan: V }),
    on(TWO, { late: T, x: LATER, fan: V }),
    on(THREE, { fan: V }),
  );
  await app.tap('Search everybody');
  await expect(page.getByLabel('Search by name')).toBeFocused();
  await page.keyboard.type('earl');
  await app.expectNames(['late']);
  await app.back();

  await app.menu('Everyone who left');
  await expect(app.text('2 accounts')).toBeVisible();
  await expect(app.rows()).toHaveCount(2);
  await app.back();
  await app.menu('All name changes');
  await expect(app.row('late')).toContainText('formerly early');
  await app.back();

  await app.tap('31 Followers');
  await app.tab("You don't follow back");
  await app.expectNames(['fan']);
  expect(await app.share('CSV for spreadsheets')).toContain(
    "fan,https://www.instagram.com/fan,,You don't follow back",
  );
});

test('the count and a share follow the search, which Home clears', async ({ app, page }) => {
  await app.import(on(ONE, {}, { ...crowd('star', 8, '2020-01-01'), club1: T, club2: U }));
  await app.tab('Lists');
  await expect(app.control('tab', 'Not following back 10')).toBeVisible();
  await page.getByLabel('Search by name').fill('club');
  await expect(app.text(/^2 accounts/)).toBeVisible();
  expect(await app.share('Text')).toBe('Not following back\nclub2\nclub1');

  await app.tab('Home');
  await app.tap(/^Not following back/);
  await expect(page.getByLabel('Search by name')).toHaveValue('');
  await expect(app.text(/^10 accounts/)).toBeVisible();
});

test('a search does not outlive the sample', async ({ app, page }) => {
  await app.tap('Try sample data');
  await app.tab('Lists');
  await page.getByLabel('Search by name').fill('fox');
  await app.tab('Home');
  await app.import(zipped(ONE, SMALL_FILES));
  await app.tab('Lists');
  await app.expectNames(['00731', 'club_1', 'star']);
});
