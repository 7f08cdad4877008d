// Each call into SQLite crosses to native code, so rows travel in batches, as one JSON text each.
import { inBatches, type Pace } from '../utils/pace';
import type { Sql, SqlValue } from './database';

export const ROWS_PER_CALL = 5000;

/** An error ends the whole transaction anyway, so SQLite need keep no journal to undo the one statement. */
export const INSERT = 'INSERT OR FAIL INTO';

export const LIST_ID = { followers: 0, following: 1 } as const;

/** Follows a column, and takes a JSON array of its values as the parameter. */
export const GIVEN = 'IN (SELECT value FROM json_each(?))';

/** `columns` maps each column to its SQL, in which `$0`, `$1`... are the cells of a row. */
export async function insertRows(
  sql: Sql,
  table: string,
  columns: Record<string, string | number>,
  rows: readonly SqlValue[][],
): Promise<void> {
  if (rows.length === 0) {
    return;
  }

  const values = Object.values(columns)
    .join()
    .replace(/\$(\d+)/g, 'value->>$1');
  const statement = `${INSERT} ${table} (${Object.keys(columns).join()}) SELECT ${values} FROM jsonb_each(?)`;
  await sql.run(statement, [JSON.stringify(rows)]);
}

/** Columns that take a row's cells in order. */
export function inOrder(...names: string[]): Record<string, string> {
  return Object.fromEntries(names.map((name, i) => [name, `$${i}`]));
}

export function inCalls(
  count: number,
  pace: Pace,
  work: (from: number, to: number) => unknown,
): Promise<void> {
  return inBatches(count, pace, work, ROWS_PER_CALL);
}

/** Selects each expression as an array, under its key. `source` is the query from FROM onwards. */
export async function selectColumns<Columns extends Record<string, unknown[]>>(
  sql: Sql,
  expressions: Record<keyof Columns, string>,
  source: string,
  params: SqlValue[] = [],
): Promise<Columns> {
  const arrays = Object.entries(expressions).map(
    ([key, expression]) => `json_group_array(${expression}) AS "${key}"`,
  );
  const [row] = await sql.all<Record<string, string>>(`SELECT ${arrays.join()} FROM ${source}`, params);
  return Object.fromEntries(Object.entries(row).map(([key, json]) => [key, JSON.parse(json)])) as Columns;
}

/** Selects rows as arrays. `source` is the query from FROM onwards. */
export async function selectRows<Row extends SqlValue[]>(
  sql: Sql,
  expressions: string,
  source: string,
  params: SqlValue[] = [],
): Promise<Row[]> {
  const { rows } = await selectColumns<{ rows: Row[] }>(
    sql,
    { rows: `json_array(${expressions})` },
    source,
    params,
  );
  return rows;
}

/** The rows that this connection has ever written. While it stays the same, so does the data. */
export async function countWrites(sql: Sql): Promise<number> {
  const [{ writes }] = await sql.all<{ writes: number }>('SELECT total_changes() AS writes');
  return writes;
}

/** 0 for an empty table. */
export async function lastIdIn(sql: Sql, table: string): Promise<number> {
  const [{ last }] = await sql.all<{ last: number | null }>(`SELECT max(id) AS last FROM ${table}`);
  return last ?? 0;
}

/** Calls `work` with SQL conditions that cover the table's ids, one batch each. */
export async function inIdRanges(
  sql: Sql,
  table: string,
  pace: Pace,
  work: (range: string) => Promise<unknown>,
  size: number = 2 * ROWS_PER_CALL,
): Promise<void> {
  await inBatches(await lastIdIn(sql, table), pace, (from, to) => work(`id > ${from} AND id <= ${to}`), size);
}
