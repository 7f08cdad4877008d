import { defaultDatabaseDirectory, openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';
import { Platform } from 'react-native';

import { openHistory } from '../importing/openHistory';
import type { Database, Sql } from '../storage/database';
import type { Pace } from '../utils/pace';
import { installInfo } from './installInfo';

export type OpenedDatabase = Database & { close(): Promise<void> };

const RETRY_MS = 500;

/** After a reload, a browser lets the old page's worker hold the files for up to two seconds more. */
async function connect(
  name: string,
  retries: number = Platform.OS === 'web' ? 6 : 0,
): Promise<SQLiteDatabase> {
  try {
    return await openDatabaseAsync(name, { useNewConnection: true });
  } catch (error) {
    if (retries === 0) {
      throw error;
    }

    await new Promise((resolve) => setTimeout(resolve, RETRY_MS));
    return connect(name, retries - 1);
  }
}

async function open(
  name: string,
  pace?: Pace,
  prepare?: () => Promise<void> | undefined,
): Promise<OpenedDatabase> {
  const connection = await connect(name);

  try {
    await prepare?.();
    const sql: Sql = {
      exec: (statements) => connection.execAsync(statements),
      run: async (statement, params = []) => void (await connection.runAsync(statement, params)),
      all: (statement, params = []) => connection.getAllAsync(statement, params),
    };
    const db = await openHistory(sql, pace);
    return { ...db, close: () => db.read(() => connection.closeAsync()) };
  } catch (error) {
    await connection.closeAsync();
    throw error;
  }
}

/** `pace` hears of the progress of an upgrade. */
export function openOwnDatabase(pace: Pace): Promise<OpenedDatabase> {
  return open('followers.db', pace, () => installInfo?.excludeFromBackup?.(defaultDatabaseDirectory));
}

export function openMemoryDatabase(): Promise<OpenedDatabase> {
  return open(':memory:');
}
