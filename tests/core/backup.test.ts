import { createDecipheriv, pbkdf2Sync } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { dirname } from 'node:path';

import * as fc from 'fast-check';

import { connect } from '../../scripts/node/platform';
import { BackupRefused } from '../../src/backup/problems';
import { defaultSettings } from '../../src/settings/settings';
import { openHistory } from '../../src/importing/openHistory';
import { eraseAll } from '../../src/storage/erase';
import { damaged, flipped, fuzzing } from '../support/damage';
import { on, ONE, T } from '../support/exports';
import { databaseOf, tempPath } from '../support/history';
import { backUp, everything, fill, open, restore, SETTINGS, visible } from '../support/stored';

const PASSWORD = 'zażółć gęślą';
const problemOf = (opening) =>
  opening.then(
    () => 'opened',
    (error) => (error instanceof BackupRefused ? error.problem : error),
  );

let db, plain, locked;
beforeAll(async () => {
  db = await fill(await databaseOf());
  plain = Buffer.from(await backUp(db));
  locked = Buffer.from(await backUp(db, PASSWORD));
}, 120_000);

test('a restore replaces everything with what was backed up', async () => {
  const other = await databaseOf(on(ONE, { stranger: T }));
  await restore(other, plain);
  expect(await everything(other)).toEqual(await everything(db));
});

test("Node's own crypto decrypts a backup as docs/backup-format.md describes", () => {
  const headerLine = locked.subarray(0, locked.indexOf('\n') + 1);
  const header = JSON.parse(headerLine.toString());
  const salt = Buffer.from(header.salt, 'base64');
  expect([header.format, header.version, header.encrypted, salt.length]).toEqual(['fa-backup', 2, true, 16]);

  const key = pbkdf2Sync(PASSWORD, salt, 210_000, 32, 'sha256');
  const decipher = createDecipheriv('aes-256-gcm', key, Buffer.from(header.nonce, 'base64'));
  decipher.setAAD(headerLine).setAuthTag(locked.subarray(-16));
  const body = Buffer.concat([decipher.update(locked.subarray(headerLine.length, -16)), decipher.final()]);
  expect(body.equals(plain.subarray(plain.indexOf('\n') + 1))).toBe(true);
  expect(locked.includes('steady')).toBe(false);
});

test('a password opens it however its accents are composed', async () => {
  expect((await open(locked, PASSWORD.normalize('NFD'))).settings).toEqual(SETTINGS);
});

const edited = (bytes, from, to) => Buffer.from(bytes.toString('latin1').replace(from, to), 'latin1');

test.each([
  ['wrong-password', 'a wrong password', () => open(locked, 'guess')],
  ['wrong-password', 'a changed byte', () => open(flipped(locked, 500, 1), PASSWORD)],
  ['wrong-password', 'a changed header', () => open(edited(locked, '{"format"', '{ "format"'), PASSWORD)],
  ['damaged', 'a salt of 18 bytes', () => open(edited(locked, '==","nonce', 'AA","nonce'), PASSWORD)],
  ['damaged', 'a nonce of 10 bytes', () => open(edited(locked, /..","length/, '==","length'), PASSWORD)],
  ['damaged', 'no room for a tag', () => open(edited(locked, /\d+}\n[^]*/, '2}\nab'), PASSWORD)],
  ['cut-off', 'a short file', () => open(locked.subarray(0, -1), PASSWORD)],
  ['cut-off', 'half a header', () => open(plain.subarray(0, 40))],
  ['damaged', 'an edited name', () => open(edited(plain, 'star', 'stir'))],
  ['newer-version', 'version 3', () => open(Buffer.from('{"format":"fa-backup","version":3}\n'))],
  ['not-a-backup', 'an export', () => open(on(ONE)[0].bytes)],
  ['not-a-backup', 'an empty file', () => open(new Uint8Array())],
])('%s: %s', async (problem, _, opening) => {
  expect(await problemOf(opening())).toBe(problem);
});

test('a backup cut off or changed anywhere gives the same data or a named problem', async () => {
  const expected = await open(plain);
  const check = async (bytes) => {
    const result = await open(bytes).catch((error) => error);
    if (result instanceof Error) {
      expect(result).toBeInstanceOf(BackupRefused);
    } else {
      expect(result).toEqual(expected);
    }
  };
  await fc.assert(fc.asyncProperty(damaged(plain), check), fuzzing(2000));
  for (let place = 0; place <= plain.indexOf('\n'); place++) {
    await check(flipped(plain, place, 3));
  }
});

test.each([
  ['the space is given back', false],
  ['even that fails', true],
])('after Delete all data nothing is readable on disk, when %s', async (_, vacuumFails) => {
  const file = tempPath('followers.db');
  const sql = connect(file);
  const exec = (text) =>
    vacuumFails && text === 'VACUUM' ? Promise.reject(new Error('full')) : sql.exec(text);
  const stored = await fill(await openHistory({ ...sql, exec }));
  expect(readFileSync(file).includes('steady')).toBe(true);
  await eraseAll(stored, defaultSettings('pl'));
  expect(readdirSync(dirname(file))).toEqual(['followers.db']);
  expect(readFileSync(file).toString('latin1')).not.toMatch(/steady|star"|spam|quick|fileHash|07:30/);
  expect(await visible(stored)).toMatchObject({ numbers: null, settings: defaultSettings('pl') });
});
