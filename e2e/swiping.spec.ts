// A finger, as Chromium's own touch events: unlike a mouse, it also scrolls.
import { crowd, on, ONE } from '../tests/support/exports';
import { expect, test } from './support/app';

test.use({ hasTouch: true, isMobile: true });

const STEPS = 12;

async function drag(app, name, { right = 0, down = 0 }) {
  const box = await app.row(name).boundingBox();
  const start = { x: box.x + box.width / 2 - right / 2, y: box.y + box.height / 2 };
  const session = await app.page.context().newCDPSession(app.page);
  const touch = (type, ...touchPoints) => session.send('Input.dispatchTouchEvent', { type, touchPoints });

  await touch('touchStart', start);
  for (let step = 1; step <= STEPS; step++) {
    await touch('touchMove', { x: start.x + (right * step) / STEPS, y: start.y + (down * step) / STEPS });
  }
  // A finger that rests before it lifts throws nothing.
  await app.page.waitForTimeout(200);
  await touch('touchEnd');
  await session.detach();
}

const offsets = (app) =>
  app
    .rows()
    .evaluateAll((rows) => [...new Set(rows.map((row) => Math.round(row.getBoundingClientRect().x)))]);

async function openLists(app, count) {
  await app.import(on(ONE, {}, crowd('star', count, '2020-01-01')));
  await app.tab('Lists');
  await app.row(`star${count - 1}`).waitFor();
}

test('a swipe ignores, a swipe restores, and Undo takes back either', async ({ app }) => {
  await openLists(app, 3);
  await drag(app, 'star1', { right: -200 });
  await app.expectNames(['star2', 'star0']);
  await expect(app.text('Ignored star1')).toBeVisible();
  await app.button('Undo').tap();
  await app.expectNames(['star2', 'star1', 'star0']);
  await expect.poll(() => offsets(app)).toEqual([0]);

  await drag(app, 'star1', { right: -200 });
  await app.expectNames(['star2', 'star0']);
  await app.tab(/^Ignored/);
  await app.expectNames(['star1']);
  await expect.poll(() => offsets(app)).toEqual([0]);
  await drag(app, 'star1', { right: 200 });
  await app.expectNames([]);
  await expect(app.text('Restored star1')).toBeVisible();
  await app.button('Undo').tap();
  await app.expectNames(['star1']);
});

test('a short swipe, a swipe to the right and a scroll neither ignore nor open', async ({ app, page }) => {
  await openLists(app, 40);
  await drag(app, 'star39', { right: -30 });
  await drag(app, 'star38', { right: 200 });
  await drag(app, 'star34', { right: -20, down: -400 });

  await expect(app.row('star29')).toBeInViewport();
  await expect.poll(() => offsets(app)).toEqual([0]);
  await expect(app.text(/^40 accounts/)).toBeAttached();
  await expect(app.button('Undo')).toHaveCount(0);
  await expect(page).toHaveURL('/lists');
});

test("rows are recycled, and none keeps another's swipe", async ({ app, page }) => {
  await openLists(app, 90);
  await app.row('star89').evaluate((row) => (row.dataset.swiped = 'yes'));
  await app.row('star85').evaluate((row) => (row.dataset.untouched = 'yes'));
  await drag(app, 'star89', { right: -200 });
  await expect(app.text(/^89 accounts/)).toBeVisible();

  await app.row('star85').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 400);
    await expect(app.row('star0')).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [50] });

  await expect(page.locator('[data-untouched]')).toHaveText(/star[0-3]?\dYou/);
  await expect(page.locator('[data-swiped]')).toHaveText(/star[0-3]?\dYou/);
  await expect.poll(() => offsets(app)).toEqual([0]);
  await page.locator('[data-swiped]').tap();
  await expect(page).toHaveURL(/account/);
});
