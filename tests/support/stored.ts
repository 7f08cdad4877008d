import { nodeCrypto, sha256 } from '../../scripts/node/platform';
import { createBackup, openBackup } from '../../src/backup/backup';
import { readSealed } from '../../src/backup/container';
import { fileInMemory } from '../../src/sample/inventedExport';
import { recordDone } from '../../src/cleanup/queue';
import { setIgnored } from '../../src/storage/record/marks';
import { readSettings, writeSettings } from '../../src/storage/record/settings';
import { restoreAll } from '../../src/backup/restore';
import { createPace } from '../../src/utils/pace';
import { at, on, ONE, T, THREE, TWO, U, V } from './exports';
import { forceAdd, historyOf, idOf, names, NOW, report } from './history';

export const SETTINGS = {
  language: 'pl',
  reminder: 'weekly',
  reminderTime: '07:30',
  reminderChosenAt: NOW,
  fuWindowDays: 14,
};

export const MINE = { star: V, spam: V + 1, gone: U, quick: at('2026-03-02') };

/** Gives an empty database some of everything that a user can store. */
export async function fill(db) {
  await forceAdd(db, on(ONE, { before: T, gone: U, quick: at('2026-03-01'), undated: 0 }, MINE));
  await forceAdd(db, on(TWO, { after: T, undated: 0 }, MINE));
  await forceAdd(db, on(THREE, { after: T, undated: 0, fresh: at('2026-03-16') }, MINE));
  await setIgnored(db, await idOf(db, 'star'), true);
  await recordDone(db, await idOf(db, 'spam'), NOW * 1000);
  await db.write((sql) => writeSettings(sql, SETTINGS));
  return db;
}

/** What the user sees of a database. */
export async function visible(db) {
  return {
    ...(await report(db)),
    cleanup: await names(db, 'cleanup'),
    settings: await db.read(readSettings),
  };
}

export const everything = async (db) => [await visible(db), await historyOf(db)];

export const backUp = (db, password = '') =>
  createBackup(db, { settings: SETTINGS, password, crypto: nodeCrypto, pace: createPace() });

export const open = async (bytes, password = '') =>
  openBackup(await readSealed(fileInMemory('backup', bytes)), password, sha256, createPace());

export const restore = async (db, bytes, password = '') =>
  restoreAll(db, await open(bytes, password), createPace());
