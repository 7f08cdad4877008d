import { spawnSync } from 'node:child_process';
import { copyFileSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { connect } from '../../scripts/node/platform';
import { defaultSettings } from '../../src/settings/settings';
import { openHistory } from '../../src/importing/openHistory';
import { deleteSnapshot } from '../../src/importing/delete';
import { NewerDatabase } from '../../src/storage/migrations/migrate';
import { readSnapshots } from '../../src/storage/record/snapshots';
import { eraseAll } from '../../src/storage/erase';
import { Cancelled, createPace } from '../../src/utils/pace';
import { at, crowd, FOUR, on, ONE, T } from '../support/exports';
import { correct, databaseOf, forceAdd, tempPath } from '../support/history';
import { intercepted } from '../support/intercepted';
import { backUp, everything, fill, restore } from '../support/stored';

const MANY = crowd('many', 1500, '2025-01-01', 60);
const NEWEST = on(FOUR, { renamed: T, ...MANY });
let backup;
beforeAll(async () => void (backup = await backUp(await databaseOf(on(ONE, MANY)))));

const JOBS = {
  save: (db, pace?) => forceAdd(db, NEWEST, false, pace),
  'save of an older export': (db, pace?) => forceAdd(db, on('2026-03-08', MANY), false, pace),
  replay: (db, pace = createPace()) => deleteSnapshot(db, 2, pace),
  correction: (db, pace = createPace()) => correct(db, 1, { exportedAt: at(FOUR), answer: 'allTime' }, pace),
  restore: (db) => restore(db, backup),
};

async function after(job) {
  const db = await fill(await databaseOf());
  await job(db);
  return everything(db);
}

test.each(Object.entries(JOBS))('%s leaves the old state whichever database call fails', async (_, job) => {
  let callsLeft = Infinity;
  const sql = intercepted(connect(), () => {
    if (callsLeft-- === 0) {
      throw new Error('disk I/O error');
    }
  });
  const db = await fill(await openHistory(sql));
  const before = await everything(db);

  let failures = 0;
  for (; ; failures++) {
    callsLeft = failures;
    const error = await job(db).then(
      () => null,
      (thrown) => thrown,
    );
    callsLeft = Infinity;
    if (!error) {
      break;
    }
    expect(error.message).toBe('disk I/O error');
    expect(await everything(db)).toEqual(before);
  }
  expect(failures).toBeGreaterThan(15);
  expect(await everything(db)).toEqual(await after(job));
});

test.each(['save', 'save of an older export', 'replay', 'correction'])(
  '%s leaves the old state whenever it is cancelled',
  async (name) => {
    let callsLeft = Infinity;
    let controller;
    const db = await fill(
      await openHistory(intercepted(connect(), () => callsLeft-- === 0 && controller.abort())),
    );
    const before = await everything(db);
    let cancels = 0;
    for (; ; cancels++) {
      [callsLeft, controller] = [cancels, new AbortController()];
      const error = await JOBS[name](db, createPace({ signal: controller.signal })).then(
        () => null,
        (thrown) => thrown,
      );
      callsLeft = Infinity;
      if (!error) {
        break;
      }
      expect(error).toBeInstanceOf(Cancelled);
      expect(await everything(db)).toEqual(before);
    }
    expect(cancels).toBeGreaterThan(15);
  },
);

test.each(['save', 'save of an older export', 'restore'])(
  '%s leaves the old state when the disk is full',
  async (name) => {
    const sql = connect(tempPath('followers.db'));
    const db = await fill(await openHistory(sql));
    const before = await everything(db);
    const [{ page_count: pages }] = await sql.all('PRAGMA page_count');
    await sql.exec(`PRAGMA max_page_count = ${pages + 1}`);
    await expect(JOBS[name](db)).rejects.toMatchObject({ message: 'database or disk is full' });
    expect(await everything(db)).toEqual(before);

    await sql.exec('PRAGMA max_page_count = 1000000');
    await JOBS[name](db);
    expect(await everything(db)).toEqual(await after(JOBS[name]));
  },
);

describe('a killed process', () => {
  const run = (...args) =>
    spawnSync(process.execPath, ['-r', 'tsx/cjs', join(__dirname, '../support/killedMidway.ts'), ...args], {
      encoding: 'utf8',
    });

  test.each(['save', 'replay', 'restore'])('in the middle of a %s leaves the old state', async (job) => {
    const original = tempPath('followers.db');
    const before = await everything(await fill(await openHistory(connect(original))));
    const input = tempPath('input.zip');
    writeFileSync(input, job === 'restore' ? backup : NEWEST[0].bytes);
    const copy = () => {
      const file = tempPath('followers.db');
      copyFileSync(original, file);
      return file;
    };

    const calls = Number(run(copy(), job, '0', input).stdout);
    for (const call of [calls >> 1, calls - 4, 'commit']) {
      const file = copy();
      expect(run(file, job, String(call), input).status).not.toBe(0);
      if (call === 'commit') {
        expect(readFileSync(file).equals(readFileSync(original))).toBe(false);
      }
      expect(await everything(await openHistory(connect(file)))).toEqual(before);
    }
  });

  test('in the middle of a migration leaves a database that opens', async () => {
    const file = tempPath('followers.db');
    expect(run(file, 'migration', 'commit').status).not.toBe(0);
    expect(await everything(await fill(await openHistory(connect(file))))).toEqual(
      await after(() => undefined),
    );
  });
});

test('a migration leaves nothing behind when a call fails or the disk is full', async () => {
  const sql = connect();
  await sql.exec('PRAGMA max_page_count = 4');
  await expect(openHistory(sql)).rejects.toMatchObject({ message: 'database or disk is full' });
  await sql.exec('PRAGMA max_page_count = 1000000');
  for (let fatal = 0; fatal < 6; fatal++) {
    let calls = 0;
    const failing = intercepted(sql, () =>
      calls++ === fatal ? Promise.reject(new Error('failed')) : undefined,
    );
    await expect(openHistory(failing)).rejects.toThrow('failed');
    expect(await sql.all('SELECT name FROM sqlite_master')).toEqual([]);
  }
  expect(await (await openHistory(sql)).read(readSnapshots)).toEqual([]);
});

test.each(['save', 'replay', 'restore'])('a %s that is started twice happens once', async (name) => {
  expect(await after((db) => Promise.all([JOBS[name](db), JOBS[name](db)]))).toEqual(await after(JOBS[name]));
});

test('a query never sees half of a change', async () => {
  const db = await fill(await databaseOf());
  const erasing = eraseAll(db, defaultSettings('en'));
  expect(await db.read(readSnapshots)).toEqual([]);
  await erasing;
});

test('a database from a newer version, or a file that is none, is refused and left alone', async () => {
  const [newer, junk] = [tempPath('newer.db'), tempPath('junk.db')];
  const sql = connect(newer);
  await fill(await openHistory(sql));
  await sql.exec('PRAGMA user_version = 99');
  writeFileSync(junk, 'not a database'.repeat(100));
  const bytes = [readFileSync(newer), readFileSync(junk)];

  await expect(openHistory(connect(newer))).rejects.toBeInstanceOf(NewerDatabase);
  await expect(openHistory(connect(junk))).rejects.toMatchObject({ message: 'file is not a database' });
  expect([readFileSync(newer).equals(bytes[0]), readFileSync(junk).equals(bytes[1])]).toEqual([true, true]);
});
