// Visits every screen. With SCREENSHOTS set to a folder, it also saves a picture of each there.
import { de } from '../src/i18n/locales/de';
import { en } from '../src/i18n/locales/en';
import { es } from '../src/i18n/locales/es';
import { pl } from '../src/i18n/locales/pl';
import {
  at,
  crowd,
  exported,
  files,
  FOLLOWING,
  loose,
  on,
  ONE,
  SMALL_FILES,
  STEADY,
  T,
  THREE,
  TWO,
  V,
  without,
  zipped,
} from '../tests/support/exports';
import { test } from './support/app';
import { audit, enlargeText } from './support/audit';

const LONG = 'wwwmmm_a_name_of_thirty_signs0';
const LONGER_AGO = 'mmmwww.its_former_long_name_01';

for (const [locale, t, scale] of [
  ['en', en, 1],
  ['de', de, 1.3],
  ['es', es, 1.3],
  ['pl', pl, 1.3],
]) {
  test.describe(`in ${locale}, text at ${scale}`, () => {
    test.use({ locale, texts: t, deviceScaleFactor: process.env.SCREENSHOTS ? 2 : 1 });

    let check;
    test.beforeEach(async ({ app, page }) => {
      await app.button(t.common.openExport).waitFor();
      await page.evaluate(enlargeText, scale);
      check = async (screen, ready) => {
        await (typeof ready === 'string' ? app.text(ready) : ready).last().waitFor();
        await page.mouse.move(0, 0);
        await audit(page, screen);
        if (process.env.SCREENSHOTS) {
          await page.screenshot({ path: `${process.env.SCREENSHOTS}/${locale}-${screen}.png` });
        }
      };
    });

    test('the sample screens are accessible', async ({ app, page }) => {
      await check('welcome', t.welcome.noSignIn);
      await app.tap(t.sample.open);
      await check('home', page.getByRole('img'));
      await app.tab(t.chart.quarter);
      await page.getByRole('img').click();
      await app.button(t.common.requestExport).scrollIntoViewIfNeeded();
      await check('chart', t.home.next);
      await app.tab(t.tabs.lists);
      await check('lists', app.rows());
      await app.tab(t.titles.followUnfollow);
      await check('follow-unfollow', app.rows());
      await app.rows().first().click();
      await check('account', t.timeline.title);
      await app.back();
      await app.tab(t.tabs.trend);
      await app.at(t.tabs.trend);
      await check('trend', app.button(/20\d\d/));
      await app
        .button(/20\d\d/)
        .first()
        .click();
      await check('period', app.rows());
      await app.back();
      await app.more(t.history.title);
      await app.at(t.history.title);
      await check('history', app.button(/20\d\d/));
    });

    test('the import screens are accessible', async ({ app }) => {
      await app.pick(zipped(ONE, without(SMALL_FILES, FOLLOWING)));
      await check('blocked', t.import.missing);
      await app.pick(exported(ONE, crowd('recent', 30, '2025-04-01'), STEADY), t.import.another);
      await check('partial', t.import.allTime);
      await app.save();
      await check('home-partial', t.incomplete.title);
      await app.list(t.titles.youStillFollow);
      await check('empty', t.secondExport.title);
      await app.tab(t.tabs.home);
      await app.pick(loose(files({ ...crowd('recent', 30, '2025-04-01'), ...STEADY }, STEADY)));
      await check('confirm-date', t.import.dateIsRightNote);
    });

    test('the other screens are accessible, with the longest names', async ({ app, page, context }) => {
      const [theirs, mine] = [at('2026-02-11'), at('2026-02-12')];
      await app.pick(on(ONE, { [LONGER_AGO]: theirs, a: T, c: T }, { [LONGER_AGO]: mine }));
      await check('report', t.import.good);
      await app.save();
      await app.import(
        on(TWO, { [LONG]: theirs, a: T, c: T }, { [LONG]: mine }),
        on(THREE, { d: T, n: V }, { [LONG]: mine, z: at(TWO) }),
      );
      await app.tap(`3 ${t.home.unclear}`);
      await check('unclear', app.rows());
      await app.back();
      await app.list(t.titles.followUnfollow);
      await check('possibly', app.row(LONG));
      await app.row(LONG).click();
      await check('long-account', t.timeline.title);
      await app.text(t.timeline.followersBegan, { exact: true }).scrollIntoViewIfNeeded();
      await check('timeline', t.timeline.title);
      await app.back();
      await app.tab(t.titles.notFollowingBack);
      await app.tap(t.cleanup.title);
      await app.button(t.cleanup.done).click({ trial: true });
      await check('cleanup', t.cleanup.skip);
      await app.back();

      await app.tab(t.tabs.more);
      await check('more', t.more.about);
      await app.menu(t.erase.title);
      await check('dialog', t.erase.body);
      await app.answer(t.common.cancel);
      await app.menu(t.settings.title);
      await context.grantPermissions([]);
      await app.menu(t.reminder.title);
      await check('sheet', t.reminder.monthly);
      await app.answer(t.reminder.daily);
      await check('settings', t.reminder.denied);
      await app.back();
      await app.menu(t.history.title);
      await app.at(t.history.title);
      await app.button(/2026/).first().click();
      await check('snapshot', t.history.imported);
      await app.back();
      await app.back();
      await app.menu(t.instructions.title);
      await check('instructions', t.steps.format.note);
      await app.back();
      await app.tap(t.backup.title);
      await check('backup', t.backup.intro);
      await page.getByLabel(t.backup.password).fill('x');
      await page.getByLabel(t.backup.repeat).fill('x');
      const backup = await app.download(async () => {
        await app.tap(t.backup.create);
        await check('wait', page.getByRole('progressbar').or(app.text(t.backup.offered)));
      });
      await app.back();
      await app.menu(t.restore.title);
      await app.restore(backup, 'y');
      await app.answer(t.restore.replace);
      await check('restore', t.restore.problems['wrong-password'].title);
    });
  });
}
