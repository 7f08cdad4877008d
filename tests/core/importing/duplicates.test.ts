import { HOUR } from '../../../src/utils/time';
import { at, files, loose, on, ONE, SMALL_FILES, STEADY, T, THREE, TWO, zipped } from '../../support/exports';
import { add, correct, databaseOf, report, snapshotsOf } from '../../support/history';
import { LATER } from '../../support/weekly';

const original = zipped(ONE, SMALL_FILES);
const builtAt = (time, options = {}) => zipped(ONE, SMALL_FILES, { unixTime: time, ...options });

// prettier-ignore
test.each([
  ['the same file', original, original, 'duplicate'],
  ['unpacked', original, loose(SMALL_FILES), 'duplicate'],
  ['the ZIP that loose files came from', loose(SMALL_FILES), original, 'duplicate'],
  ['zipped again, without a date in the name', original, zipped(TWO, SMALL_FILES, { name: 'copy.zip', deflate: true }), 'duplicate'],
  ['zipped again the next day, under the same name', original, builtAt(at(ONE) + 20 * HOUR), 'duplicate'],
  ['with the same name, after one that was zipped the next day', builtAt(at(ONE) + 20 * HOUR), original, 'duplicate'],
  ['under its name, after a renamed copy of that day', builtAt(at(ONE, '23:59:59'), { name: 'copy.zip' }), original, 'duplicate'],
  ['under its name, after a renamed copy with its time', builtAt(at(ONE) + 20 * HOUR, { name: 'copy.zip' }), builtAt(at(ONE) + 20 * HOUR), 'duplicate'],
  ['in a new export of the next day', original, zipped('2026-03-05', SMALL_FILES), 'saved'],
  ['in an export of the day before', original, zipped('2026-03-03', SMALL_FILES), 'saved'],
])('the same lists, %s', async (_, stored, pick, status) => {
  const db = await databaseOf(stored);
  expect((await add(db, pick)).status).toBe(status);
  expect(await snapshotsOf(db)).toHaveLength(status === 'saved' ? 2 : 1);
});

test('a corrected date does not make a file new', async () => {
  const db = await databaseOf(original);
  await correct(db, 1, { exportedAt: at(TWO) });
  expect((await add(db, original)).status).toBe('duplicate');
});

test('an old export that is zipped again after a newer one loses nobody, even when the user insists', async () => {
  const db = await databaseOf(on(ONE, { x: T }), on(TWO, { n: LATER }));
  const again = zipped(THREE, files({ ...STEADY, x: T }, STEADY), { name: 'Archive.zip' });
  expect((await add(db, again, { overruled: true })).status).toBe('duplicate');
  expect((await report(db)).changes).toMatchObject([{ lost: ['x'], gained: ['n'] }]);
});
