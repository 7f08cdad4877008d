// Databases and backups in the form that version 1 wrote, for what the fixtures do not hold.
import { createHash } from 'node:crypto';
import { join } from 'node:path';

import { connect } from '../../scripts/node/platform';
import { VERSION_1 } from '../../src/storage/migrations/version1';
import { NOW } from './history';
import { SETTINGS } from './stored';

/** These files were written by version 1. They are never regenerated: every later release must open them. */
export const fixture = (name) => join(__dirname, '../fixtures/v1', name);

function listFacts(follows) {
  const seconds = Object.values(follows);
  return { count: seconds.length, oldest: Math.min(...seconds), newest: Math.max(...seconds) };
}

function runsOf(exports) {
  const runs = [];

  exports.forEach(({ followers, following }, i) => {
    [followers, following].forEach((follows, list) => {
      for (const [name, since] of Object.entries(follows)) {
        const ongoing = runs.find((run) => run.join() === [list, name, since, run[3], i + 1].join());
        const run = ongoing ?? runs[runs.push([list, name, since, i + 1]) - 1];
        run[4] = i + 1 === exports.length ? null : i + 2;
      }
    });
  });

  return runs;
}

/** Each export has `followers`, `following` and `fileDate`, and may have `exportedAt`, `allTime` and other facts. */
export function version1Body(exports) {
  const snapshots = exports.map(({ followers, following, exportedAt, allTime = false, ...facts }, i) => ({
    id: i + 1,
    exportedAt: exportedAt ?? facts.fileDate,
    importedAt: NOW,
    allTime,
    facts: {
      followers: listFacts(followers),
      following: listFacts(following),
      dateEstimated: false,
      fileHash: `hash ${i}`,
      skipped: 0,
      headStart: 0,
      endsOnFullPart: false,
      ...facts,
    },
  }));

  return { settings: SETTINGS, snapshots, runs: runsOf(exports), marks: [], anchors: [], cleanupActions: [] };
}

/** Its derived tables stay empty, since no later version reads them. */
export async function version1Database({ settings, snapshots, runs }) {
  const sql = connect();
  await sql.exec(`${VERSION_1} PRAGMA user_version = 1`);
  await sql.run('INSERT INTO settings VALUES (1, ?)', [JSON.stringify(settings)]);

  for (const [i, { id, exportedAt, importedAt, allTime, facts }] of snapshots.entries()) {
    const row = [id, i + 1, exportedAt, importedAt, Number(allTime), JSON.stringify(facts)];
    await sql.run('INSERT INTO snapshots VALUES (?, ?, ?, ?, ?, ?, NULL)', row);
  }

  for (const run of runs) {
    await sql.run('INSERT INTO runs VALUES (NULL, ?, ?, ?, ?, ?)', run);
  }

  return sql;
}

/** A backup without a password, with a right checksum. */
export function backupOf(body, version) {
  const bytes = Buffer.from(JSON.stringify(body));
  const sha256 = createHash('sha256').update(bytes).digest('hex');
  const header = { format: 'fa-backup', version, encrypted: false, sha256, length: bytes.length };
  return Buffer.concat([Buffer.from(`${JSON.stringify(header)}\n`), bytes]);
}
