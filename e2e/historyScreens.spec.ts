// Visits the screens of the history and of importing.
import {
  at,
  crowd,
  exported,
  files,
  FOLLOWING,
  loose,
  on,
  ONE,
  PART_1,
  SMALL_FILES,
  STEADY,
  T,
  THREE,
  TWO,
  U,
  V,
  without,
  zipped,
} from '../tests/support/exports';
import { like, tour } from './support/tour';

const LONG = 'wwwmmm_a_name_of_thirty_signs0';
const LONGER_AGO = 'mmmwww.its_former_long_name_01';
const RECENT = crowd('recent', 30, '2025-03-20', 864_000);
const HTML = { [PART_1.replace('json', 'html')]: '<html>', [FOLLOWING.replace('json', 'html')]: '<html>' };

tour('the sample screens are accessible', async ({ app, page, t, check }) => {
  const scroll = (by) => page.mouse.move(180, 500).then(() => page.mouse.wheel(0, by));
  await app.tap(t.sample.open);
  await check('home', app.chart());
  await app.chart().click();
  await app.text(t.titles.renamed).scrollIntoViewIfNeeded();
  await check('chart', t.home.next);

  await app.tap(like(t.news.since));
  await check('change', app.rows());
  await scroll(470);
  await check('change-groups', t.sections.goneFromBoth.note);
  await app
    .rows()
    .filter({ hasText: like(t.reasons.youUnfollowed) })
    .first()
    .click();
  await check('account', t.timeline.title);
  await app.back();
  await app.tab(new RegExp(`^${t.parts.unclear}`));
  await check('change-unclear', t.rows.newOrRenamed);
  await app.back();

  await app.menu(t.titles.left);
  await check('everyone-who-left', app.rows());
  await app.back();
  await app.menu(t.titles.renamed);
  await check('renames', app.rows());
  await app.back();
  await app.tap(new RegExp(`^\\d+ ${t.titles.followers}$`));
  await app.tab(t.titles.notFollowedBack);
  await check('followers', t.about.notFollowedBack);
  await app.back();
  await app.tap(t.lists.searchEveryone);
  await page.getByLabel(t.lists.search, { exact: true }).fill('fox');
  await check('search', app.rows().first().filter({ hasText: 'fox' }));
  await app.back();

  await app.tab(t.tabs.lists);
  await check('lists', app.rows());
  await app.list(t.titles.followUnfollow);
  await check('follow-unfollow', app.rows());
  await app.tab(t.tabs.trend);
  await app.at(t.tabs.trend);
  await check('trend', app.button(/20\d\d/));
  await app.button(like(t.trend.covers)).first().click();
  await check('period', app.rows());
  await app.back();
  await app.more(t.history.title);
  await check('history', t.history.first);
});

tour('the import screens are accessible', async ({ app, t, check }) => {
  await app.pick(zipped(ONE, without(SMALL_FILES, FOLLOWING)));
  await check('blocked', t.import.missing);
  await app.pick(zipped(ONE, HTML), t.import.another);
  await check('html', t.problems.html.title);
  await app.pick(exported(ONE, RECENT, STEADY), t.import.another);
  await check('question', t.question.allTime);
  await app.choose(t.question.notSure);
  await check('question-answered', t.question.ifIncomplete);
  await app.save();
  await check('home-incomplete', t.incomplete.followers);
  await app.list(t.titles.youStillFollow);
  await check('empty', t.secondExport.title);
  await app.tab(t.tabs.home);

  await app.pick(loose(files({ ...RECENT, ...STEADY }, STEADY)));
  await check('order', t.order.question);
  await app.back();
  await app.pick([
    ...on(TWO, RECENT, { star: U }),
    ...zipped('2026-03-12', HTML),
    ...on(THREE, RECENT, { star: U }),
  ]);
  await check('several', like(t.import.several));
  await app.save();

  await app.pick(
    exported('2026-03-25', without(RECENT, 'recent0', 'recent7'), {
      ...STEADY,
      star: U,
      fresh: at(THREE) + 9,
    }),
  );
  await app.choose(t.question.notSure);
  await app.save();
  await check('home-unchecked', app.button(like(t.news.since)).filter({ hasText: 'recent7' }));
  await app.tap(like(t.news.since));
  await check('change-unchecked', app.rows());
  await app.back();
  await app.list(t.titles.notFollowingBack);
  await check('not-confirmed', t.sections.notConfirmed.note);
  await app.more(t.history.title);
  await app.button(like(t.history.edit)).first().click();
  await check('snapshot', t.history.imported);
});

tour('the longest names fit', async ({ app, t, check }) => {
  const [theirs, mine] = [at('2026-02-11'), at('2026-02-12')];
  await app.pick(on(ONE, { [LONGER_AGO]: theirs, a: T, c: T }, { [LONGER_AGO]: mine }));
  await check('report', t.import.good);
  await app.save();
  await app.import(
    on(TWO, { [LONG]: theirs, a: T, c: T }, { [LONG]: mine }),
    on(THREE, { d: T, n: V }, { [LONG]: mine, z: at(TWO) }),
  );
  await check('long-home', LONG);
  await app.list(t.titles.followUnfollow);
  await check('possibly', app.row(LONG));
  await app.row(LONG).click();
  await check('long-account', t.timeline.title);
  await app.text(t.timeline.followersStart, { exact: true }).scrollIntoViewIfNeeded();
  await check('timeline', t.timeline.title);
});
