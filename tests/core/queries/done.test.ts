import { recordDone } from '../../../src/cleanup/queue';
import { readChange } from '../../../src/storage/queries/changes';
import { at, crowd, on, ONE, T, THREE, TWO, U, V } from '../../support/exports';
import { add, databaseOf, idOf, list, names } from '../../support/history';
import { AT_ONE, AT_TWO, LATER, LATEST } from '../../support/weekly';

const done = async (db, name, time) => recordDone(db, await idOf(db, name), time * 1000);

test('Done outlasts the import of an export that was built before it', async () => {
  const stars = crowd('star', 140, '2019-01-01', 60);
  const db = await databaseOf(on('2026-01-01', {}, stars));

  for (let i = 0; i < 52; i++) {
    await done(db, `star${i}`, at('2026-01-06') + i * 100);
  }

  await add(db, on('2026-01-05', {}, stars), { now: at('2026-01-07') });
  expect(await names(db, 'cleanup')).toHaveLength(88);
  expect(await names(db, 'notFollowingBack')).toHaveLength(140);
});

test.each([
  [-1, ['x']],
  [0, []],
])('Done %d s from the next export, which still lists the follow, leaves %j to do', async (offset, queue) => {
  const db = await databaseOf(on(ONE, {}, { x: T }));
  await done(db, 'x', AT_TWO + offset);
  expect(await names(db, 'cleanup')).toEqual([]);
  await add(db, on(TWO, {}, { x: T }));
  expect(await names(db, 'cleanup')).toEqual(queue);
});

test('each export says which of the accounts marked Done before it are unfollowed, and which are not', async () => {
  const rest = { kept: T, later: V };
  const db = await databaseOf(
    on(ONE, {}, { ...rest, dropped: U, unmarked: U + 1, unclear: U + 2, twin: U + 2 }),
  );
  const doneAt = { kept: AT_ONE, dropped: LATER, unclear: LATER, later: LATEST };

  for (const [name, time] of Object.entries(doneAt)) {
    await done(db, name, time);
  }

  await add(db, on(TWO, {}, { ...rest, renamed: U + 2 }));
  await add(db, on(THREE, {}, { renamed: U + 2 }));
  const namesAt = async (kind, position) => (await list(db, { kind, position })).map(({ name }) => name);

  expect([await namesAt('doneConfirmed', 2), await namesAt('doneStillFollowed', 2)]).toEqual([
    ['dropped'],
    ['kept'],
  ]);
  expect([await namesAt('doneConfirmed', 3), await namesAt('doneStillFollowed', 3)]).toEqual([['later'], []]);
  expect(await db.read((sql) => readChange(sql, 3))).toMatchObject({
    doneConfirmed: 1,
    doneStillFollowed: 0,
  });
  expect(await list(db, { kind: 'everyone' }, { search: 'later' })).toMatchObject([{ done: 0 }]);
});
