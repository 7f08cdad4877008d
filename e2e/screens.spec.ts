// Visits clean-up, More, the settings, backup and restore.
import { on, ONE, T, U } from '../tests/support/exports';
import { like, tour } from './support/tour';

const LONG = 'wwwmmm_a_name_of_thirty_signs0';

tour('the tools are accessible', async ({ app, page, context, t, check }) => {
  await app.import(on(ONE, {}, { [LONG]: T, star: U }));
  await app.tab(t.tabs.lists);
  await app.tap(t.cleanup.title);
  await app.button(t.cleanup.done).click({ trial: true });
  await check('cleanup', t.cleanup.skip);
  await app.tap(t.cleanup.keep);
  await app.control('heading', 'star').waitFor();
  await app.tap(t.cleanup.skip);
  await check('cleanup-end', like(t.undo.kept));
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
  await app.menu(t.instructions.title);
  await check('instructions', t.steps.format.note);
  await app.back();

  await app.tap(t.backup.title);
  await check('backup', t.backup.intro);
  await page.getByLabel(t.backup.password).fill('x');
  await page.getByLabel(t.backup.repeat).fill('x');
  const backup = await app.download(() => app.tap(t.backup.create));
  await check('backup-offered', t.backup.offered);
  await app.back();

  await app.menu(t.restore.title);
  await app.restore(backup, 'y');
  await app.answer(t.restore.replace);
  await check('restore', t.restore.problems['wrong-password'].title);
});
