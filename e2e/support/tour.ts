import { de } from '../../src/i18n/locales/de';
import { en } from '../../src/i18n/locales/en';
import { es } from '../../src/i18n/locales/es';
import { pl } from '../../src/i18n/locales/pl';
import { test } from './app';
import { audit, enlargeText } from './audit';

const LOOKS = [
  { locale: 'en', t: en, scale: 1 },
  { locale: 'de', t: de, scale: 1.3 },
  { locale: 'es', t: es, scale: 1.3 },
  { locale: 'pl', t: pl, scale: 1.3 },
];

/** Matches a text whatever fills its placeholders. */
export const like = (text) => new RegExp(text.replace(/[.?()+*]/g, '\\$&').replace(/{{.*?}}/g, '.+'));

/**
 * A test in four languages. `check(name, ready)` audits the screen once `ready` shows, and saves a picture
 * of it if SCREENSHOTS names a folder.
 */
export function tour(title, visit) {
  for (const { locale, t, scale } of LOOKS) {
    test.describe(`in ${locale}, text at ${scale}`, () => {
      test.use({ locale, texts: t, deviceScaleFactor: process.env.SCREENSHOTS ? 2 : 1 });

      test(title, async ({ app, page, context }) => {
        await app.button(t.common.openExport).waitFor();
        await page.evaluate(enlargeText, scale);

        async function check(screen, ready) {
          await (ready.waitFor ? ready : app.text(ready)).last().waitFor();
          await page.mouse.move(0, 0);
          await audit(page, screen);

          if (process.env.SCREENSHOTS) {
            await page.screenshot({ path: `${process.env.SCREENSHOTS}/${locale}-${screen}.png` });
          }
        }

        await visit({ app, page, context, t, check });
      });
    });
  }
}
