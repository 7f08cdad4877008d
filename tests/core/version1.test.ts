import { spawnSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { copyFileSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { connect } from '../../scripts/node/platform';
import { openHistory } from '../../src/importing/openHistory';
import { at, FOUR, on, ONE, T, U } from '../support/exports';
import { add, databaseOf, historyOf, tempPath } from '../support/history';
import { intercepted } from '../support/intercepted';
import { fill, MINE, restore, visible } from '../support/stored';
import { fixture } from '../support/version1';

const EXPECTED = JSON.parse(readFileSync(fixture('expected.json'), 'utf8'));

function copyOfDatabase() {
  const file = tempPath('followers.db');
  copyFileSync(fixture('followers.db'), file);
  return file;
}

async function restored(name, password?) {
  const db = await databaseOf();
  await restore(db, readFileSync(fixture(name)), password);
  return db;
}

test.each([
  ['followers.db', 'f90ee217aa3f852549fd4f99f5bd87d479f5271133b95a0f955084f6bb8fbe47'],
  ['plain.fabackup', '6eb95a17c106a1ee79c4bfbd8130354a4563bd756fbb15e8e30ba77d64726f87'],
  ['encrypted.fabackup', '23abcbb26ddf25cf167ea1b3215ac0993552d859e201c90c9f92ca3ad24e18f0'],
  ['expected.json', '48a2e26e95ab7cd9117af524a40901cfed8bf2e7c180175ccbae05748be296e5'],
])('%s is as version 1 wrote it', (name, sha256) => {
  expect(
    createHash('sha256')
      .update(readFileSync(fixture(name)))
      .digest('hex'),
  ).toBe(sha256);
});

test.each([
  ['the database', () => openHistory(connect(copyOfDatabase()))],
  ['a plain backup', () => restored('plain.fabackup')],
  ['an encrypted backup', () => restored('encrypted.fabackup', 'version one')],
])('%s opens whole, and takes the next export', async (_, opening) => {
  const db = await opening();
  expect(await visible(db)).toMatchObject(EXPECTED);
  expect((await historyOf(db)).accounts).toEqual((await historyOf(await fill(await databaseOf()))).accounts);

  const first = on(ONE, { before: T, gone: U, quick: at('2026-03-01'), undated: 0 }, MINE);
  expect((await add(db, first)).status).toBe('duplicate');

  await add(db, on(FOUR, { undated: 0, fresh: at('2026-03-16') }, MINE));
  const { changes, lists, cleanup } = await visible(db);
  expect([changes.at(-1).lost, lists.ignored, cleanup]).toEqual([['after'], ['star'], ['gone', 'quick']]);
});

describe('the upgrade leaves the old database whole', () => {
  async function contentsOf(sql) {
    const tables = await sql.all("SELECT name, sql FROM sqlite_master WHERE type = 'table'");
    const rows = await Promise.all(tables.map(({ name }) => sql.all(`SELECT * FROM ${name}`)));
    return [await sql.all('PRAGMA user_version'), tables, rows];
  }

  async function expectWhole(sql) {
    expect(await contentsOf(sql)).toEqual(await contentsOf(connect(copyOfDatabase())));
  }

  test('whichever database call fails', async () => {
    const sql = connect(copyOfDatabase());
    let failures = 0;

    for (; ; failures++) {
      let calls = 0;
      const failing = intercepted(
        sql,
        () => calls++ === failures && Promise.reject(new Error('disk I/O error')),
      );
      const error = await openHistory(failing).then(
        () => null,
        (thrown) => thrown,
      );

      if (!error) {
        break;
      }

      expect(error.message).toBe('disk I/O error');
      await expectWhole(sql);
    }

    expect(failures).toBeGreaterThan(30);
    expect(await visible(await openHistory(sql))).toMatchObject(EXPECTED);
  });

  test('when the disk is full', async () => {
    const sql = connect(copyOfDatabase());
    const [{ page_count: pages }] = await sql.all('PRAGMA page_count');
    await sql.exec(`PRAGMA max_page_count = ${pages + 2}`);
    await expect(openHistory(sql)).rejects.toMatchObject({ message: 'database or disk is full' });
    await expectWhole(sql);

    await sql.exec('PRAGMA max_page_count = 1000000');
    expect(await visible(await openHistory(sql))).toMatchObject(EXPECTED);
  });

  test.each(['20', 'commit'])('when the process is killed at call %s', async (call) => {
    const file = copyOfDatabase();
    const script = join(__dirname, '../support/killedMidway.ts');
    expect(spawnSync(process.execPath, ['-r', 'tsx/cjs', script, file, 'migration', call]).signal).toBe(
      'SIGKILL',
    );
    expect(readFileSync(file).equals(readFileSync(fixture('followers.db')))).toBe(false);

    await expectWhole(connect(file));
    expect(await visible(await openHistory(connect(file)))).toMatchObject(EXPECTED);
  });
});
