import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { importPick } from '../../scripts/node/importPick';
import { connect, sha256 } from '../../scripts/node/platform';
import { reportAccount, reportHistory } from '../../scripts/node/report';
import { readExport } from '../../src/exports/readExport';
import { openHistory } from '../../src/importing/openHistory';
import { saveExport } from '../../src/importing/save';
import { listAccounts } from '../../src/storage/queries/accounts';
import { createPace } from '../../src/utils/pace';
import { at, picked } from './exports';

export const NOW = at('2026-12-01');

export const read = (pick, pace = createPace()) => readExport(picked(pick), { sha256, now: NOW, pace });
export const add = (db, pick, options = {}) => importPick(db, picked(pick), { now: NOW, ...options });

/** Saves even what looks like another account's export, as a user can. */
export async function forceAdd(db, pick, allTime = false, pace = createPace()) {
  const { checked } = await read(pick);
  return saveExport(db, checked, { exportedAt: checked.facts.fileDate, allTime }, NOW, pace);
}

export async function databaseOf(...picks) {
  const db = await openHistory(connect());
  for (const pick of picks) {
    await forceAdd(db, pick);
  }
  return db;
}

export const report = (db, windowDays = 30) => db.read((sql) => reportHistory(sql, windowDays));
export const account = (db, name) => db.read((sql) => reportAccount(sql, name, 30));
export const list = (db, selection, options?) => db.read((sql) => listAccounts(sql, selection, options));
export const names = async (db, kind) => (await list(db, { kind })).map((row) => row.name);

export async function idOf(db, name) {
  const [row] = await db.read((sql) => sql.all('SELECT id FROM accounts WHERE name = ?', [name]));
  return row.id;
}

/** The record and all that is derived from it, without ids, which depend on the order of imports. */
export function historyOf(db) {
  return db.read(async (sql) => {
    const rows = async (query) => (await sql.all(query)).map((row) => JSON.stringify(row)).sort();
    const of = (table, columns) =>
      `(SELECT json_group_array(json_array(${columns}) ORDER BY ${columns}) FROM ${table} WHERE account_id = a.id)`;
    const follows = of(
      'follows',
      'list, since, listed_as, begins_at, arrival, first_seen, last_seen, ended_by, unclear',
    );
    const aliases = of('aliases', 'position, name, renamed_to, old_name_seen');
    return {
      snapshots: await rows('SELECT position, exported_at, all_time, facts, verdict FROM snapshots'),
      runs: await rows('SELECT list, name, since, begins, ends FROM runs'),
      accounts: await rows(
        `SELECT name, deleted, ${follows} AS follows, ${aliases} AS aliases FROM accounts a`,
      ),
    };
  });
}

const folders = [];
afterAll(() => folders.forEach((folder) => rmSync(folder, { recursive: true })));

export function tempPath(name) {
  folders.push(mkdtempSync(join(tmpdir(), 'follower-test-')));
  return join(folders.at(-1), name);
}
