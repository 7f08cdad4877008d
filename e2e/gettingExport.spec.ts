// From the welcome to Instagram's export page. With SCREENSHOTS set to a folder, it also saves pictures there.
import { de } from '../src/i18n/locales/de';
import { en } from '../src/i18n/locales/en';
import { ONE, SMALL_FILES, zipped } from '../tests/support/exports';
import { expect, test } from './support/app';
import { audit, enlargeText } from './support/audit';

const EXPORT_PAGE = 'https://accountscenter.instagram.com/info_and_permissions/dyi/';
const ACCENT = 'rgb(82, 186, 215)';
const GREY = 'rgb(242, 242, 242)';
const SMALL_ZIP = zipped(ONE, SMALL_FILES);

const recordLinks = (page) =>
  page.evaluate(() => {
    window.opened = [];
    window.open = (url) => void window.opened.push(url);
  });
const expectLinks = (page, links) => expect.poll(() => page.evaluate('window.opened')).toEqual(links);

test.use({ viewport: { width: 360, height: 640 } });

for (const [locale, t, scale] of [
  ['en', en, 1],
  ['de', de, 1.3],
]) {
  test.describe(`in ${locale}, text at ${scale}`, () => {
    test.use({ locale, texts: t, deviceScaleFactor: process.env.SCREENSHOTS ? 2 : 1 });

    test('the way to an export is accessible, and its buttons stay in view', async ({ app, page }) => {
      async function check(screen, ...buttons) {
        for (const name of buttons) {
          await expect(app.button(name)).toBeInViewport({ ratio: 1 });
        }
        await page.mouse.move(0, 0);
        await audit(page, screen);
        if (process.env.SCREENSHOTS) {
          await page.screenshot({ path: `${process.env.SCREENSHOTS}/${locale}-${screen}.png` });
        }
      }

      await app.text(t.welcome.oneAccount).waitFor();
      await page.evaluate(enlargeText, scale);
      await check('small-welcome', t.common.requestExport, t.common.openExport);
      await app.text(t.welcome.notAffiliated).scrollIntoViewIfNeeded();
      await check('small-welcome-end', t.common.requestExport, t.common.openExport);

      await app.tap(t.common.requestExport);
      await check('request', t.request.openPage, t.common.cancel);
      await page.context().setOffline(true);
      await app.answer(t.request.openPage);
      await check('offline', t.links.openAnyway);
      await app.answer(t.common.cancel);

      await app.menu(t.instructions.title);
      await app.at(t.instructions.title);
      await check('small-instructions', t.common.requestExport);
      await app.text(t.instructions.open).scrollIntoViewIfNeeded();
      await check('small-instructions-end', t.common.requestExport);
    });
  });
}

test('the sheet shows the three settings before the page opens', async ({ app, page }) => {
  await recordLinks(page);
  await app.tap('Request export');

  for (const name of [
    'Customize information: choose Only Followers and following instead of Everything',
    'Date range: choose All time instead of Last year',
    'Format: choose JSON instead of HTML',
  ]) {
    await expect(app.control('group', name)).toBeInViewport({ ratio: 1 });
  }
  await expectLinks(page, []);

  await app.answer("Open Instagram's page");
  await expectLinks(page, [EXPORT_PAGE]);
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('Request export leads until the page has been opened', async ({ app, page }) => {
  async function expectColours(request, open) {
    await expect(app.button('Request export')).toHaveCSS('background-color', request);
    await expect(app.button('Open export file')).toHaveCSS('background-color', open);
  }

  await recordLinks(page);
  await app.tap('Request export');
  await app.answer('Cancel');
  await expectColours(ACCENT, GREY);

  await app.menu('Instructions');
  await app.at('Instructions');
  await app.tap('Request export');
  await app.answer("Open Instagram's page");
  await app.back();
  await expectColours(GREY, ACCENT);
  await expectLinks(page, [EXPORT_PAGE]);

  await page.reload();
  await expectColours(GREY, ACCENT);
});

test('the sheet closes on Escape, and when another screen comes to the front', async ({ app, page }) => {
  await app.tap('Request export');
  await app.at('Change three settings');
  await page.keyboard.press('Escape');
  await expect(page.getByRole('dialog')).toHaveCount(0);

  await app.menu('Settings');
  await app.at('Settings');
  await page.goBack();
  await app.tap('Request export');
  await app.at('Change three settings');
  await page.goForward();
  await app.at('Settings');
  await expect(page.getByRole('dialog')).toHaveCount(0);

  await app.back();
  await app.button('Request export').click({ trial: true });
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test("links open Instagram's pages in another tab", async ({ app, page }) => {
  await app.import(SMALL_ZIP);
  await recordLinks(page);
  await app.tap('Request export');
  await app.answer("Open Instagram's page");
  await app.tab('Lists');
  await app.row('star').click();
  await app.tap('Open profile');
  await expectLinks(page, [EXPORT_PAGE, 'https://www.instagram.com/star']);
});

test('acceptance 12: it works offline, and says when a link cannot', async ({ app, page, context }) => {
  await app.button('Open export file').waitFor();
  await recordLinks(page);
  await context.setOffline(true);
  await app.import(SMALL_ZIP);
  await app.expectNumbers(3, 5, 2, 3);

  await app.tap('Request export');
  await app.answer("Open Instagram's page");
  await app.at('Needs internet');
  await app.answer('Cancel');

  await app.tab('Lists');
  await app.row('star').click();
  await app.tap('Open profile');
  await app.at('Needs internet');
  await expectLinks(page, []);
  await app.answer('Open anyway');
  await expectLinks(page, ['https://www.instagram.com/star']);
});

for (const [browser, wakeLock] of [
  ['has no wake lock', () => delete Navigator.prototype.wakeLock],
  ['refuses the wake lock', () => (navigator.wakeLock.request = () => Promise.reject(new Error('Refused')))],
]) {
  test(`an import works in a browser that ${browser}`, async ({ app, page }) => {
    await page.evaluate(`void (${wakeLock})()`);
    await app.import(SMALL_ZIP);
    await app.expectNumbers(3, 5, 2, 3);
  });
}
