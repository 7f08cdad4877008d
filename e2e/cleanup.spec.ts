import { at, crowd, on, ONE, T, THREE, TWO, U, V } from '../tests/support/exports';
import { expect, test } from './support/app';

const THREE_STARS = { first: T, second: U, third: V };

const setClock = (app, clock, day = TWO) => app.page.clock.setFixedTime(at(day, clock) * 1000);
const expectCard = (app, name) => expect(app.control('heading', name)).toBeVisible();
const expectTimeLeft = (app, time) => expect(app.page.getByRole('timer')).toHaveText(time);

async function expectFigures(app, done, waiting) {
  await expect(app.text('Done in the last hour').locator('..')).toHaveText(new RegExp(`^${done} of 50`));
  await expect(app.text('In the queue').locator('..')).toHaveText(`${waiting}In the queue`);
}

async function openCleanup(app, following) {
  await app.import(on(ONE, {}, following));
  await app.tab('Lists');
  await app.tap('Clean-up');
}

test('acceptance 8: clean-up locks at 50 until an hour after the first', async ({ app, page }) => {
  await setClock(app, '05:00:00');
  await openCleanup(app, crowd('star', 53, '2020-01-01'));
  await setClock(app, '10:00:00');
  await app.tap('Done');
  await expectFigures(app, 1, 52);
  await setClock(app, '10:20:00');
  for (let done = 2; done <= 50; done++) {
    await app.tap('Done');
    await expectFigures(app, done, 53 - done);
  }
  await expectTimeLeft(app, '40 minutes');
  await setClock(app, '10:59:15');
  await expectTimeLeft(app, '45 seconds');

  await setClock(app, '11:00:00');
  await page.reload();
  await expect(app.text('Time for a break')).toBeVisible();
  await expect(app.button('Done')).toHaveCount(0);
  await setClock(app, '11:00:01');
  await expectCard(app, 'star50');
  await app.tap('Done');
  await expectTimeLeft(app, '20 minutes');

  await test.step('with the clock set back five hours, the break goes on where it was', async () => {
    await setClock(app, '06:00:01');
    await page.reload();
    await expectTimeLeft(app, '20 minutes');
    await setClock(app, '06:15:00');
    await expectTimeLeft(app, '5 minutes');
    await setClock(app, '06:20:01');
    await expectFigures(app, 1, 2);
    await expectCard(app, 'star51');
  });
});

for (const [button, done, waiting] of [
  ['Done', 1, 2],
  ['Keep', 0, 2],
  ['Skip', 0, 3],
]) {
  test(`a double tap on ${button} passes one card`, async ({ app }) => {
    await openCleanup(app, THREE_STARS);
    await app.button(button).dblclick({ delay: 40 });
    await app.button(button).click({ trial: true });
    await expectCard(app, 'second');
    await expectFigures(app, done, waiting);
  });
}

test('a kept account is ignored, and is not in the queue on the next visit', async ({ app }) => {
  await openCleanup(app, THREE_STARS);
  await app.tap('Keep');
  await expect(app.text('Kept first, now in Ignored')).toBeVisible();
  await app.back();
  await expect(app.button('Undo')).toHaveCount(0);
  await app.tab(/^Ignored/);
  await app.expectNames(['first']);
  await app.tab(/^Not following back/);
  await app.tap('Clean-up');
  await expectCard(app, 'second');
});

for (const button of ['Done', 'Keep']) {
  test(`Undo takes back ${button} and shows the card again, also after a Skip`, async ({ app }) => {
    await openCleanup(app, THREE_STARS);
    await app.tap(button);
    await expectCard(app, 'second');
    await app.tap('Skip');
    await expectCard(app, 'third');

    await app.tap('Undo');
    await expectCard(app, 'first');
    await expectFigures(app, 0, 3);
    await expect(app.button('Undo')).toHaveCount(0);
  });
}

test('Skip passes over a card, and a Done account that is still followed returns', async ({ app }) => {
  await setClock(app, '10:00:00');
  await openCleanup(app, { first: T, second: U });
  await app.tap('Skip');
  await expectCard(app, 'second');
  await app.tap('Done');
  await app.tap('Show the skipped');
  await expectCard(app, 'first');
  await expectFigures(app, 1, 1);
  await app.back();
  await app.tab('Home');

  await setClock(app, '18:00:00', THREE);
  await app.import(on(THREE, {}, { first: T, second: U }));
  await app.tab('Lists');
  await app.tap('Clean-up');
  await expectFigures(app, 0, 2);
});
