import { defaultDatabaseDirectory, openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';
import { Platform } from 'react-native';

import { openDatabase, type Database } from '../storage/database';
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

async function open(name: string, prepare?: () => Promise<void> | undefined): Promise<OpenedDatabase> {
  const connection = await connect(name);

  try {
    await prepare?.();
    const db = await openDatabase({
      exec: (statements) => connection.execAsync(statements),
      run: async (statement, params = []) => void (await connection.runAsync(statement, params)),
      all: (statement, params = []) => connection.getAllAsync(statement, params),
    });
    return { ...db, close: () => db.read(() => connection.closeAsync()) };
  } catch (error) {
    await connection.closeAsync();
    throw error;
  }
}

export function openOwnDatabase(): Promise<OpenedDatabase> {
  return open('followers.db', () => installInfo?.excludeFromBackup?.(defaultDatabaseDirectory));
}

export function openMemoryDatabase(): Promise<OpenedDatabase> {
  return open(':memory:');
}
