// The chart and Trend.
import { at, crowd, on, ONE, T, THREE } from '../tests/support/exports';
import { expect, test } from './support/app';

const readout = (app) => app.button('Previous day').locator('..');

/** 211 followers in January and in July, of whom 181 are replaced at one a day. */
const TURNOVER = [
  on('2026-01-01', crowd('old', 181, '2022-01-01')),
  on('2026-07-01', crowd('new', 181, '2026-01-02')),
];

test('the chart opens on the tracked time, ends at the latest export and invents no peak', async ({
  app,
}) => {
  await app.import(...TURNOVER);
  await expect(app.control('tab', 'Tracked')).toHaveAttribute('aria-selected', 'true');
  await expect(app.chart()).toHaveAccessibleName(
    /Jan.1,.2026: 211 followers\. Apr.1,.2026: About 211 followers\. Jul.1,.2026: 211 followers$/,
  );
  await expect(readout(app)).toContainText(/^211 followersJul.1,.2026/);
  await app.tap('Next day');
  await app.tap('Previous day');
  await expect(readout(app)).toContainText(/^About 211 followersJun.30,.2026/);
  await app.tab('All');
  await expect(app.chart()).toHaveAccessibleName(/^Follower history\. Jan.1,.2019: At least 1 follower\./);
});

test.describe('by touch', () => {
  test.use({ hasTouch: true });

  test('a finger that is dragged over the chart reads one day after another', async ({ app, page }) => {
    await app.import(...TURNOVER);
    await app.chart().scrollIntoViewIfNeeded();
    const { x, y, width } = await app.chart().boundingBox();
    const browser = await page.context().newCDPSession(page);
    const touch = (type, share) =>
      browser.send('Input.dispatchTouchEvent', { type, touchPoints: [{ x: x + share * width, y: y + 60 }] });

    await touch('touchStart', 0.02);
    await expect(readout(app)).toContainText(/^211 followersJan.1,.2026/);
    for (const share of [0.1, 0.2, 0.4, 0.62]) {
      await touch('touchMove', share);
    }
    await expect(readout(app)).toContainText(/^About 211 followersApr/);
    await touch('touchMove', 0.995);
    await expect(readout(app)).toContainText(/^211 followersJul.1,.2026/);
  });
});

test('Trend shows unknown losses as unknown, the span that known ones cover, and the net change', async ({
  app,
  page,
}) => {
  const n = at('2026-03-10');
  await app.import(
    on(ONE, { x: T }),
    on(THREE, { n }),
    on('2026-03-25', { a: at('2026-03-23'), b: at('2026-03-24') }),
  );
  await app.tab('Trend');
  await expect(app.button(/^Week 10, 2026/)).toHaveText(/unknownunknown$/);
  await expect(app.button(/^Week 11, 2026/)).toHaveText(/unknown\+1$/);
  await expect(app.button(/^Week 12, 2026/)).toHaveText(/−10Left: Mar.4 – Mar.18,.2026$/);
  await expect(app.button(/^Week 13, 2026/)).toHaveText(/−1\+2Left: Mar.18 – Mar.25,.2026Net about \+1$/);
  await expect(app.button(/^Week 13, 2026/)).toContainText(/Until Mar.25/);

  await app.tap(/^Week 11, 2026/);
  await expect(app.text('Mar 9 – Mar 15, 2026')).toBeVisible();
  await app.expectNames(['n']);
  await page.getByLabel('Search by name').fill('x');
  await expect(app.text('No match')).toBeVisible();
  await app.tab('Left');
  await expect(app.text('Not known')).toBeVisible();
});

test('before the first export, Trend has only the periods in which somebody followed', async ({ app }) => {
  await app.import(on(ONE, { x: at('2024-05-05') }));
  await app.tab('Trend');
  await app.tab('Year');
  await expect(app.button(/^20\d\d/)).toHaveText([
    /^2026Until Mar.4unknownunknown$/,
    '2024unknownat least +1',
    '2019unknownat least +30',
  ]);
});

test('unclear accounts can be found under their period', async ({ app }) => {
  await app.import(on(ONE, { a: T, c: T }), on(THREE, { d: T }));
  await expect(app.news()).toContainText('Nobody is known to have left');
  await app.tab('Trend');
  await app.tap(/^Week 12, 2026/);
  await app.tab('Unclear');
  await expect(app.rows()).toHaveCount(3);
});
