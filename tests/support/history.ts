import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { importPick } from '../../scripts/node/importPick';
import { connect, sha256 } from '../../scripts/node/platform';
import { reportAccount, reportHistory } from '../../scripts/node/report';
import { readPick } from '../../src/exports/readPick';
import { correctSnapshot } from '../../src/importing/correct';
import { openHistory } from '../../src/importing/openHistory';
import { listAccounts } from '../../src/storage/queries/accounts';
import { readSnapshots } from '../../src/storage/record/snapshots';
import { createPace } from '../../src/utils/pace';
import { at, picked } from './exports';

export const NOW = at('2026-12-01');

export const readAll = (pick, pace = createPace()) => readPick(picked(pick), { sha256, now: NOW, pace });
export const read = async (pick, pace?) => (await readAll(pick, pace))[0];

/** `options` are the user's answers, with `now` and `pace`. The range's answer is "No, or not sure" unless given. */
export const addAll = (db, pick, options = {}) => importPick(db, picked(pick), { now: NOW, ...options });
export const add = async (db, pick, options = {}) => (await addAll(db, pick, options))[0];

/** Saves even what looks like another account's export, as a user can. */
export const forceAdd = (db, pick, allTime = false, pace = createPace()) =>
  add(db, pick, { overruled: true, answer: allTime ? 'allTime' : 'notSure', pace });

export const correct = (db, id, answers, pace = createPace()) => correctSnapshot(db, id, answers, NOW, pace);

export async function databaseOf(...picks) {
  const db = await openHistory(connect());
  for (const pick of picks) {
    await forceAdd(db, pick);
  }
  return db;
}

export const snapshotsOf = (db) => db.read(readSnapshots);
export const report = (db, windowDays = 30) => db.read((sql) => reportHistory(sql, windowDays));
export const account = (db, name) => db.read((sql) => reportAccount(sql, name, 30));
export const list = (db, selection, options?) => db.read((sql) => listAccounts(sql, selection, options));
export const names = async (db, kind) => (await list(db, { kind })).map((row) => row.name);

export async function idOf(db, name) {
  const [row] = await db.read((sql) => sql.all('SELECT id FROM accounts WHERE name = ?', [name]));
  return row.id;
}

const OF_ACCOUNT = {
  follows: `list, since, listed_as, starts_at, own_start, arrival, first_seen, last_seen, ended_by, unclear,
    gaps, explanation, settled, seq`,
  renames: 'position, old_name, new_name, old_name_seen, inferred',
  events: `position, kind, since, span_after, span_by, reason, reason_at, loss_group, certain_window,
    possible_window`,
};

/** The record and all that is derived from it, without ids, which depend on the order of imports. */
export function historyOf(db) {
  const ofAccount = Object.entries(OF_ACCOUNT).map(
    ([table, columns]) => `(SELECT json_group_array(json_array(${columns}) ORDER BY ${columns})
      FROM ${table} WHERE account_id = a.id) AS ${table}`,
  );

  return db.read(async (sql) => {
    const rows = async (query) => (await sql.all(query)).map((row) => JSON.stringify(row)).sort();

    return {
      snapshots: await rows('SELECT position, exported_at, answer, facts, outline, verdict FROM snapshots'),
      runs: await rows('SELECT list, name, since, first_position, end_position FROM runs'),
      accounts: await rows(`SELECT name, follower_since, following_since, relation, you_still_follow, deleted,
        former_names, ${ofAccount.join()} FROM accounts a`),
    };
  });
}

const folders = [];
afterAll(() => folders.forEach((folder) => rmSync(folder, { recursive: true })));

export function tempPath(name) {
  folders.push(mkdtempSync(join(tmpdir(), 'follower-test-')));
  return join(folders.at(-1), name);
}
