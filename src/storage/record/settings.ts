import { settingsSchema, type Settings } from '../../settings/settings';
import type { Sql } from '../database';

export async function readSettings(sql: Sql): Promise<Settings | undefined> {
  const [row] = await sql.all<{ value: string }>('SELECT value FROM settings');
  return row && settingsSchema.parse(JSON.parse(row.value));
}

export function writeSettings(sql: Sql, settings: Settings): Promise<void> {
  return sql.run('REPLACE INTO settings (id, value) VALUES (1, ?)', [
    JSON.stringify(settingsSchema.parse(settings)),
  ]);
}
