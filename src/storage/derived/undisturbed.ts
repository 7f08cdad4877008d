// Most of a large account are followers from the first export whom every export lists, and whose name and
// second stand nowhere else. No rule ever looks at them, so they go from the runs straight into the tables.
import { UNDATED } from '../../exports/types';
import { DELETED_PREFIX } from '../../history/account';
import type { Pace } from '../../utils/pace';
import { inIdRanges, INSERT, LIST_ID, ROWS_PER_CALL } from '../bulk';
import type { Sql } from '../database';

/** Each account takes the id of its run, and the columns' defaults for all else. */
export async function insertUndisturbed(sql: Sql, firstExportAt: number, pace: Pace): Promise<void> {
  const isSteady = `list = ${LIST_ID.followers} AND first_position = 1 AND end_position IS NULL
    AND since > ${UNDATED} AND since <= ${firstExportAt} AND name NOT GLOB '${DELETED_PREFIX}*'`;

  await sql.exec(`
    CREATE TEMP TABLE other_names (name TEXT PRIMARY KEY) WITHOUT ROWID;
    CREATE TEMP TABLE other_seconds (since INTEGER PRIMARY KEY)`);

  await inIdRanges(sql, 'runs', pace.share(0, 0.2), (range) =>
    sql.exec(`
      INSERT OR IGNORE INTO other_names SELECT name FROM runs WHERE ${range} AND NOT (${isSteady});
      INSERT OR IGNORE INTO other_seconds SELECT since FROM runs
      WHERE ${range} AND list = ${LIST_ID.followers} AND (first_position > 1 OR end_position IS NOT NULL)`),
  );

  await inIdRanges(
    sql,
    'runs',
    pace.share(0.2, 1),
    (range) =>
      sql.exec(`
      ${INSERT} accounts (id, name, follower_since) SELECT id, name, since FROM runs
      WHERE ${range} AND name NOT IN other_names AND since NOT IN other_seconds;
      ${INSERT} follows (account_id, since, starts_at)
      SELECT id, follower_since, follower_since FROM accounts WHERE ${range}`),
    ROWS_PER_CALL,
  );

  await sql.exec('DROP TABLE other_names; DROP TABLE other_seconds');
}
