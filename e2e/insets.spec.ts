// A browser has no notch and no home bar, so Chromium is told to report a phone's.
import { readdirSync } from 'node:fs';

import { at, crowd, on, ONE, T, TWO, U } from '../tests/support/exports';
import { expect, test } from './support/app';

const INSETS = { top: 59, bottom: 34 };

/** Each file in app/ with an address that shows it, and a text that says it is ready. */
const ROUTES = {
  '(tabs)/index': ['/', 'Follower history'],
  '(tabs)/lists': ['/lists', 'star19'],
  '(tabs)/trend': ['/trend', 'Week 11, 2026'],
  '(tabs)/more': ['/more', 'Delete all data'],
  'account/[id]': ['/account/1', 'Open profile'],
  accounts: ['/accounts?kind=following', /^\d+ accounts/],
  backup: ['/backup', 'Create backup'],
  'change/[id]': ['/change/2', /^1 account/],
  cleanup: ['/cleanup', 'In the queue'],
  history: ['/history', 'Mar 11, 2026'],
  import: ['/import', 'Open export file'],
  instructions: ['/instructions', 'Request export'],
  period: [`/period?unit=year&start=${at('2019-06-01')}&side=gained`, /^\d+ accounts/],
  restore: ['/restore', 'Choose backup file'],
  settings: ['/settings', 'Language'],
  'snapshot/[id]': ['/snapshot/1', 'Delete this export'],
};

// The smallest phone, so that most screens scroll.
test.use({ viewport: { width: 360, height: 600 } });

/** Runs in the page. The texts and controls that cannot be scrolled clear of the insets. */
async function coveredByInsets({ top, bottom }) {
  const inView = (selector) =>
    [...document.querySelectorAll(selector)].filter(
      (element) => element.checkVisibility({ opacityProperty: true }) && !element.closest('[inert]'),
    );

  function visiblePart(element) {
    let { top: from, bottom: to } = element.getBoundingClientRect();
    for (let parent = element.parentElement; parent; parent = parent.parentElement) {
      if (getComputedStyle(parent).overflowY !== 'visible') {
        const frame = parent.getBoundingClientRect();
        [from, to] = [Math.max(from, frame.top), Math.min(to, frame.bottom)];
      }
    }
    return { from, to };
  }

  async function afterScrollingTo(offset, isCovered) {
    for (const scroller of inView('div').filter((each) =>
      /auto|scroll/.test(getComputedStyle(each).overflowY),
    )) {
      scroller.scrollTop = offset;
    }
    await new Promise((resolve) => setTimeout(resolve, 150));
    return inView('[dir=auto], [role=button], [role=tab], [role=switch], input')
      .filter((element) => {
        const part = visiblePart(element);
        return part.to > part.from && isCovered(part);
      })
      .map((element) => element.textContent || element.ariaLabel);
  }

  return [
    ...(await afterScrollingTo(0, ({ from }) => from < top - 1)),
    ...(await afterScrollingTo(1e6, ({ to }) => to > innerHeight - bottom + 1)),
  ];
}

async function expectClear(app, screen, ready) {
  await app.text(ready).first().waitFor();
  expect.soft(await app.page.evaluate(coveredByInsets, INSETS), screen).toEqual([]);
}

test.beforeEach(async ({ app }) => {
  const session = await app.page.context().newCDPSession(app.page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets: INSETS });
});

test('every route is in the table', () => {
  const routes = readdirSync('app', { recursive: true })
    .filter((file) => file.endsWith('.tsx') && !/(^|\/)[_+]/.test(file))
    .map((file) => file.replace('.tsx', ''));
  expect(Object.keys(ROUTES).sort()).toEqual(routes.sort());
});

test('every route stays clear of the notch and the home bar', async ({ app, page }) => {
  const stars = crowd('star', 20, '2020-01-01');
  await app.import(on(ONE, { x: T }, { x: U, ...stars }), on(TWO, {}, stars));

  for (const [route, [address, ready]] of Object.entries(ROUTES)) {
    await page.goto(address);
    await expectClear(app, route, ready);
  }
});

test('so do the welcome, the report, the sample, a sheet and Undo', async ({ app }) => {
  await expectClear(app, 'welcome', 'Open export file');
  await app.pick(on(ONE));
  await expectClear(app, 'report', 'Save');
  await app.back();

  await app.tap('Try sample data');
  await expectClear(app, 'sample', 'Follower history');
  await app.tab('Lists');
  await app.tap('Clean-up');
  await app.tap('Keep');
  await expectClear(app, 'undo', 'Undo');
  await app.back();
  await app.more('Settings');
  await app.menu('Language');
  await expectClear(app, 'sheet', 'Polski');
});

test('so does the crash screen, whose Try again brings the app back', async ({ app, page }) => {
  await app.import(on(ONE));
  await app.more('Import history');
  await app.button(/^Mar 4, 2026/).waitFor();
  await page.evaluate(() => {
    const { prototype } = Intl.NumberFormat;
    const working = Object.getOwnPropertyDescriptor(prototype, 'format');
    window.repair = () => void Object.defineProperty(prototype, 'format', working);
    Object.defineProperty(prototype, 'format', { configurable: true, value: undefined });
  });
  await app.tap(/^Mar 4, 2026/);
  await expectClear(app, 'crash', "That didn't work");

  await page.evaluate('window.repair()');
  await app.tap('Try again');
  await expect(app.text('Mar 4, 2026').first()).toBeVisible();
});
