import { defaultDatabaseDirectory, openDatabaseAsync } from 'expo-sqlite';

import { openDatabase, type Database } from '../storage/database';
import { installInfo } from './installInfo';

export type OpenedDatabase = Database & { close(): Promise<void> };

async function open(name: string, prepare?: () => Promise<void> | undefined): Promise<OpenedDatabase> {
  const connection = await openDatabaseAsync(name, { useNewConnection: true });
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
