import type { Sql } from '../database';

/** The version of the rules that the derived tables follow. */
export async function readRulesVersion(sql: Sql): Promise<number> {
  const [{ version }] = await sql.all<{ version: number }>('SELECT version FROM rules');
  return version;
}

export function writeRulesVersion(sql: Sql, version: number): Promise<void> {
  return sql.run('UPDATE rules SET version = ?', [version]);
}
