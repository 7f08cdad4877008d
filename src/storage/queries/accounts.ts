import type { Sql } from '../database';
import { selectionSql, type Reason, type Selection } from './selections';

export type ListedAccount = {
  id: number;
  name: string;
  deleted: number;
  /** The former name that fits the search, or else the latest. */
  formerly: string | null;
  reason: Reason;
  at: number | null;
  after: number | null;
  youFollowSince: number | null;
};

type ListOptions = { search?: string; limit?: number };

/** A search finds any part of a current or former name. */
export function listAccounts(
  sql: Sql,
  selection: Selection,
  { search = '', limit = -1 }: ListOptions = {},
): Promise<ListedAccount[]> {
  const text = search.trim().replace(/^@/, '').toLowerCase();
  const { rows, order, large } = selectionSql(selection, text.length > 1);
  // In a large list one letter soon fills a page. For more, a pass over all names beats looking up each row's.
  const formerNameFits = 'SELECT account_id FROM aliases WHERE instr(name, ?)';
  const found =
    large && text.length > 1
      ? `WHERE e.id IN (SELECT id FROM accounts NOT INDEXED WHERE instr(name, ?) UNION ALL ${formerNameFits})`
      : `WHERE instr((SELECT name FROM accounts WHERE id = e.id), ?) OR e.id IN (${formerNameFits})`;
  return sql.all<ListedAccount>(
    `SELECT id, a.name, a.deleted, reason, at, after,
       (SELECT name FROM aliases WHERE account_id = id AND name <> a.name
        ORDER BY instr(name, ?) > 0 DESC, seq DESC LIMIT 1) AS formerly,
       (SELECT nullif(since, 0) FROM follows WHERE account_id = id AND +list = 1
        ORDER BY seq DESC LIMIT 1) AS youFollowSince
     FROM (SELECT * FROM (${rows}) e ${text ? found : ''} ORDER BY ${order} LIMIT ${Math.trunc(limit)})
     CROSS JOIN accounts a USING (id) ORDER BY ${order}`,
    text ? [text, text, text] : [text],
  );
}

export async function countAccounts(sql: Sql, selection: Selection): Promise<number> {
  const [{ count }] = await sql.all<{ count: number }>(
    `SELECT count(*) AS count FROM (${selectionSql(selection).rows})`,
  );
  return count;
}

/** `total` counts the whole list, whatever the search. */
type ListPage = { selection: Selection; accounts: ListedAccount[]; total: number };

export async function readListPage(sql: Sql, selection: Selection, options: ListOptions): Promise<ListPage> {
  return {
    selection,
    accounts: await listAccounts(sql, selection, options),
    total: await countAccounts(sql, selection),
  };
}
