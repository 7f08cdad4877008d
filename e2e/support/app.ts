import { readFileSync } from 'node:fs';

import { test as base, expect } from '@playwright/test';

import { en } from '../../src/i18n/locales/en';

export { expect };

/** Drives the app as a user does, in the language of `texts`. */
export class App {
  constructor(page, texts = en) {
    this.page = page;
    this.texts = texts;
  }

  /** Tabs that are not in front stay in the page, inert. */
  inFront = () => this.page.locator(':visible:not([inert] *)');
  text = (text, options = {}) => this.page.getByText(text, options).and(this.inFront());
  control = (role, name) =>
    this.page.getByRole(role, { name, exact: typeof name === 'string' }).and(this.inFront());
  button = (name) => this.control('button', name);
  tap = (name) => this.button(name).click();
  at = (title) => this.control('heading', title).waitFor();
  back = () => this.tap(this.texts.common.back);
  answer = (name) => this.page.getByRole('dialog').getByRole('button', { name, exact: true }).click();
  rows = () => this.page.getByTestId('account-row').and(this.inFront());
  row = (name) => this.rows().filter({ has: this.page.getByText(name, { exact: true }) });
  menu = (label) => this.page.getByRole('button', { name: label }).and(this.inFront()).click();

  choose = (label) => this.control('radio', label).click();
  chart = () => this.page.getByRole('img', { name: new RegExp(`^${this.texts.chart.title}`) });
  news = () => this.button(/Since \w{3}.\d/);

  /** Waits for the switch, as the tab that is left may have controls of the same names. */
  async tab(name) {
    await this.control('tab', name).click();
    await expect(this.control('tab', name)).toHaveAttribute('aria-selected', 'true');
  }

  /** `pick` is a path, or files as `{ name, bytes }`. */
  async pick(pick, button = this.texts.common.openExport) {
    const chooser = this.page.waitForEvent('filechooser');
    await this.tap(button);
    const inMemory = ({ name, bytes }) => ({
      name,
      mimeType: 'application/octet-stream',
      buffer: Buffer.from(bytes),
    });
    await (await chooser).setFiles(typeof pick === 'string' ? pick : pick.map(inMemory));
  }

  async save() {
    await this.tap(this.texts.common.save);
    await this.at(this.texts.tabs.home);
  }

  /** Each is an All time export, and the user says so if asked. */
  async import(...picks) {
    for (const pick of picks) {
      await this.pick(pick);
      await this.button(this.texts.common.save).waitFor();
      for (const answer of await this.control('radio', this.texts.question.allTime).all()) {
        await answer.click();
      }
      await this.save();
    }
  }

  async more(label) {
    await this.tab(this.texts.tabs.more);
    await this.menu(label);
  }

  async list(title) {
    await this.tab(this.texts.tabs.lists);
    await this.tab(new RegExp(`^${title}`));
  }

  /** The list recycles its rows, so their order on the screen is not their order in the page. */
  async expectNames(names) {
    const read = (rows) =>
      rows
        .filter((row) => row.checkVisibility({ opacityProperty: true }))
        .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
        .map((row) => row.children[1].firstChild.textContent);
    await expect.poll(() => this.rows().evaluateAll(read)).toEqual(names);
  }

  async expectNumbers(followers, following, mutual, notFollowingBack) {
    await expect(this.button(`${followers} Followers`)).toBeVisible();
    await expect(this.button(`${following} Following`)).toBeVisible();
    await expect(this.button(`${mutual} Mutual`)).toBeVisible();
    if (notFollowingBack !== undefined) {
      await expect(this.button(new RegExp(`^Not following back.* ${notFollowingBack}$`))).toBeVisible();
    }
  }

  async swipe(name, distance = -200) {
    await this.row(name).hover();
    const { x, y, width, height } = await this.row(name).boundingBox();
    const start = x + width / 2 - distance / 2;
    await this.page.mouse.move(start, y + height / 2);
    await this.page.mouse.down();
    await this.page.mouse.move(start + distance, y + height / 2, { steps: 12 });
    await this.page.mouse.up();
  }

  async download(action) {
    const started = this.page.waitForEvent('download', { timeout: 120_000 });
    await action();
    const download = await started;
    return { name: download.suggestedFilename(), bytes: readFileSync(await download.path()) };
  }

  async share(format) {
    const { bytes } = await this.download(() => this.tap('Share list').then(() => this.answer(format)));
    return bytes.toString();
  }

  /** An app that holds data then asks whether to replace it. */
  async restore(file, password) {
    await this.pick([file], this.texts.restore.choose);
    if (password) {
      await this.page.getByLabel(this.texts.restore.password).fill(password);
    }
    await this.tap(this.texts.restore.start);
  }
}

/** Every test fails on an uncaught error, and on any request that would leave the app's own origin. */
export const test = base.extend({
  texts: [en, { option: true }],
  app: async ({ page, context, baseURL, texts }, provide) => {
    const faults = [];
    await context.route(
      (url) => url.origin !== baseURL,
      (route) => {
        faults.push(`request to ${route.request().url()}`);
        return route.abort();
      },
    );
    page.on('websocket', (socket) => faults.push(`socket to ${socket.url()}`));
    page.on('pageerror', (error) => faults.push(String(error)));
    await page.goto('/');
    await provide(new App(page, texts));
    expect(faults).toEqual([]);
  },
});
