import type { EventKind } from '../../history/events';
import type { Reason } from '../../history/reasons';
import type { Relation } from '../../history/relation';
import type { Sql } from '../database';
import { FORMER_NAME_SEPARATOR } from '../derived/rows';
import { IS_DONE, selectionSql, type Section, type Selection, type SelectionSql } from './selections';

/** What puts an account into a list of events. */
export type ListedEvent = {
  event: EventKind | 'renamed' | null;
  since: number | null;
  after: number | null;
  by: number | null;
  reason: Reason | null;
  reasonAt: number | null;
};

export type ListedAccount = ListedEvent & {
  id: number;
  name: string;
  deleted: number;
  done: number;
  relation: Relation;
  /** The former name that fits the search, or else the latest. */
  formerly: string | null;
  /** Latest first. */
  formerNames: string[];
  /** Null where the follow does not stand, or has no date. */
  followsYouSince: number | null;
  youFollowSince: number | null;
  section: Section;
};

type ListOptions = { search?: string; limit?: number };

/** The number of accounts in each section that has any. */
export type SectionCounts = Partial<Record<Section, number>>;

const EVENT_COLUMNS = {
  event: 'e.kind',
  since: 'nullif(e.since, 0)',
  after: 'e.span_after',
  by: 'e.span_by',
  reason: 'e.reason',
  reasonAt: 'e.reason_at',
};

/** A search finds any part of a current or former name. */
function searchText(search: string): string {
  return search.trim().replace(/^@/, '').toLowerCase();
}

const FITS = '(instr(name, ?) OR instr(former_names, ?))';

/** The query from FROM onwards, with its parameters. */
function sourceOf(
  { events, where }: SelectionSql,
  text: string,
  purpose: 'list' | 'count',
): { source: string; params: string[] } {
  const params = text ? [text, text] : [];

  if (!events) {
    return { source: `accounts a WHERE ${where} AND ${text ? FITS : 1}`, params };
  }

  // One letter soon fills a page. For more, a pass over all names beats looking up each event's, and the +
  // keeps that pass a filter.
  const looksUpNames = text.length === 1;
  const fits = looksUpNames ? FITS : `+e.account_id IN (SELECT id FROM accounts WHERE ${FITS})`;
  // CROSS JOIN makes SQLite start from the events.
  const join = purpose === 'list' || looksUpNames ? 'CROSS JOIN accounts a ON a.id = e.account_id' : '';
  return { source: `${events} e ${join} WHERE ${text ? fits : 1} AND ${where}`, params };
}

export async function listAccounts(
  sql: Sql,
  selection: Selection,
  options: ListOptions = {},
): Promise<ListedAccount[]> {
  const query = selectionSql(selection);
  const { events, once = '1', order, sections } = query;
  const text = searchText(options.search ?? '');
  const { source, params } = sourceOf(query, text, 'list');
  const eventColumns = Object.entries(EVENT_COLUMNS).map(
    ([name, column]) => `${events ? column : 'NULL'} AS "${name}"`,
  );

  const rows = await sql.all<Omit<ListedAccount, 'section' | 'formerNames'> & { section: number }>(
    `SELECT a.id, a.name, a.deleted, a.relation, a.former_names AS formerly,
       nullif(a.follower_since, 0) AS followsYouSince, nullif(a.following_since, 0) AS youFollowSince,
       (a.following_since IS NOT NULL AND ${IS_DONE}) AS done, ${sections?.index ?? 0} AS section, ${eventColumns.join()}
     FROM ${source} AND ${once}
     ORDER BY ${sections ? 'section,' : ''} ${order} LIMIT ${Math.trunc(options.limit ?? -1)}`,
    params,
  );

  return rows.map((row) => {
    const formerNames = row.formerly ? row.formerly.split(FORMER_NAME_SEPARATOR) : [];
    const formerly = formerNames.find((name) => name.includes(text)) ?? formerNames[0] ?? null;
    return Object.assign(row, { formerly, formerNames, section: sections?.names[row.section] ?? 'main' });
  });
}

export async function countSections(
  sql: Sql,
  selection: Selection,
  search: string = '',
): Promise<SectionCounts> {
  const query = selectionSql(selection);
  const { once, sections } = query;
  const { source, params } = sourceOf(query, searchText(search), 'count');

  const rows = await sql.all<{ section: number; count: number }>(
    `SELECT ${sections?.index ?? 0} AS section, count(${once ? 'DISTINCT e.account_id' : '*'}) AS count
     FROM ${source} ${sections ? 'GROUP BY section' : ''}`,
    params,
  );

  const filled = rows.filter(({ count }) => count > 0);
  return Object.fromEntries(filled.map(({ section, count }) => [sections?.names[section] ?? 'main', count]));
}

/** Accounts that are not confirmed, or only possibly in a list, are not in its count. */
export function standsApart(section: string): boolean {
  return section === 'notConfirmed' || section === 'possibly';
}

export function totalOf(counts: SectionCounts): number {
  return Object.entries(counts).reduce(
    (sum, [section, count]) => sum + (standsApart(section) ? 0 : count),
    0,
  );
}

export async function countAccounts(sql: Sql, selection: Selection): Promise<number> {
  return totalOf(await countSections(sql, selection));
}

type ListPage = {
  selection: Selection;
  search: string;
  accounts: ListedAccount[];
  counts: SectionCounts;
};

function countListed(accounts: ListedAccount[]): SectionCounts {
  const counts: SectionCounts = {};

  for (const { section } of accounts) {
    counts[section] = (counts[section] ?? 0) + 1;
  }

  return counts;
}

export async function readListPage(
  sql: Sql,
  selection: Selection,
  options: Required<ListOptions>,
): Promise<ListPage> {
  const { search, limit } = options;
  const accounts = await listAccounts(sql, selection, options);
  const counts =
    accounts.length < limit ? countListed(accounts) : await countSections(sql, selection, search);
  return { selection, search, accounts, counts };
}
