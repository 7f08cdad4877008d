// Usage: killedMidway.ts DATABASE JOB CALL [FILE]. Does the job, and is killed at that database call.
import { connect, pickAt, sha256 } from '../../scripts/node/platform';
import { importPick } from '../../scripts/node/importPick';
import { openBackup } from '../../src/backup/backup';
import { readSealed } from '../../src/backup/container';
import { openHistory } from '../../src/importing/openHistory';
import { deleteSnapshot } from '../../src/importing/delete';
import { restoreAll } from '../../src/backup/restore';
import { createPace } from '../../src/utils/pace';
import { intercepted } from './intercepted';

const [file, job, fatalCall, input] = process.argv.slice(2);
const connection = connect(file);
let calls = 0;
// Opening has a transaction of its own, which is the job only for a migration.
let hasBegun = job === 'migration';

const sql = intercepted(connection, async (statement) => {
  if (!hasBegun) {
    return;
  }

  // A tiny cache makes SQLite write to the file long before the commit.
  if (statement.startsWith('BEGIN')) {
    await connection.exec('PRAGMA cache_size = 1');
  }

  if (++calls === Number(fatalCall) || (fatalCall === 'commit' && statement === 'COMMIT')) {
    process.kill(process.pid, 'SIGKILL');
  }
});

const pace = createPace();
const jobs = {
  migration: async () => undefined,
  save: (db) => importPick(db, pickAt(input)),
  replay: (db) => deleteSnapshot(db, 2, pace),
  restore: async (db) =>
    restoreAll(db, await openBackup(await readSealed(pickAt(input)[0]), '', sha256, pace), pace),
};

openHistory(sql)
  .then((db) => {
    hasBegun = true;
    return jobs[job](db);
  })
  .then(() => console.log(calls));
