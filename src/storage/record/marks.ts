// A mark holds what the user did to an account. It is tied to the (list, name, second) triples that
// the account was ever seen with, and so outlives renames, replays and the deletion of any one export.
import type { Pace } from '../../utils/pace';
import { inIdRanges } from '../bulk';
import type { Database, Sql } from '../database';

// CROSS JOIN and + keep SQLite going from a mark to its account's few follows, and off the indexes of whole lists.

const MARKS_PER_CALL = 500;

function anchor(sql: Sql, marks: string): Promise<void> {
  return sql.exec(`
    INSERT OR IGNORE INTO anchors (mark_id, list, name, since)
    WITH chosen AS (SELECT id, account_id FROM marks WHERE ${marks}),
    names AS (
      SELECT c.id, c.account_id, a.name FROM chosen c JOIN accounts a ON a.id = c.account_id
      UNION SELECT c.id, c.account_id, r.old_name FROM chosen c JOIN renames r USING (account_id)
      UNION SELECT c.id, c.account_id, f.listed_as FROM chosen c CROSS JOIN follows f USING (account_id)
        WHERE f.listed_as IS NOT NULL)
    SELECT n.id, f.list, n.name, f.since FROM names n CROSS JOIN follows f USING (account_id)
    ORDER BY n.id, f.seq DESC`);
}

/** Points each mark at the account that fits most of its anchors, and adds what is newly known of it. */
export function reattachMarks(sql: Sql, pace: Pace): Promise<void> {
  const reattach = async (range: string): Promise<void> => {
    await sql.exec(`
      UPDATE marks SET account_id = (
        SELECT f.account_id FROM anchors n CROSS JOIN follows f
        WHERE n.mark_id = marks.id AND +f.list = n.list AND +f.since = n.since AND f.account_id IN (
          SELECT id FROM accounts WHERE name = n.name
          UNION SELECT account_id FROM renames WHERE old_name = n.name
          UNION SELECT account_id FROM follows WHERE listed_as = n.name)
        GROUP BY f.account_id ORDER BY count(*) DESC, min(n.id) LIMIT 1)
      WHERE ${range}`);
    await anchor(sql, range);
  };
  return inIdRanges(sql, 'marks', pace, reattach, MARKS_PER_CALL);
}

/** The id of the account's mark, which is made if it has none. */
export async function markOf(sql: Sql, accountId: number): Promise<number> {
  const [known] = await sql.all<{ id: number }>('SELECT id FROM marks WHERE account_id = ?', [accountId]);

  if (known) {
    return known.id;
  }

  await sql.run('INSERT INTO marks (account_id) VALUES (?)', [accountId]);
  const id = await markOf(sql, accountId);
  await anchor(sql, `id = ${id}`);
  return id;
}

export function setIgnored(db: Database, accountId: number, ignored: boolean): Promise<void> {
  return db.write(async (sql) => {
    await markOf(sql, accountId);
    // Accounts that turned out to be one have a mark each.
    await sql.run('UPDATE marks SET ignored = ? WHERE account_id = ?', [Number(ignored), accountId]);
  });
}

export async function hasMarks(sql: Sql): Promise<boolean> {
  return (await sql.all('SELECT 1 FROM marks LIMIT 1')).length > 0;
}
