import { RULES_VERSION } from '../history/version';
import { openDatabase, type Database, type Sql } from '../storage/database';
import { readRulesVersion, writeRulesVersion } from '../storage/derived/rulesVersion';
import { readLatestSnapshots } from '../storage/record/snapshots';
import { createPace, type Pace } from '../utils/pace';
import { deriveAll } from './replay';

async function judgeByTodaysRules(sql: Sql, pace: Pace): Promise<void> {
  if ((await readRulesVersion(sql)) === RULES_VERSION) {
    return;
  }

  if ((await readLatestSnapshots(sql)).length > 0) {
    await deriveAll(sql, pace);
  }

  await writeRulesVersion(sql, RULES_VERSION);
}

/** Opens a database. One from an earlier release is migrated and replayed, in one transaction. */
export function openHistory(connection: Sql, pace: Pace = createPace()): Promise<Database> {
  return openDatabase(connection, (sql) => judgeByTodaysRules(sql, pace));
}
