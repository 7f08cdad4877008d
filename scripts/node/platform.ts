// What the phone supplies to the app's core, supplied by Node: files, SHA-256 and SQLite.
import { createHash, getRandomValues } from 'node:crypto';
import { closeSync, fstatSync, openSync, readdirSync, readSync, statSync } from 'node:fs';
import { basename, join } from 'node:path';

import BetterSqlite from 'better-sqlite3';

import type { Crypto } from '../../src/backup/container';
import type { PickedFile } from '../../src/exports/types';
import type { Sql, SqlValue } from '../../src/storage/database';
import type { Sha256 } from '../../src/utils/digest';

export const sha256: Sha256 = async (bytes) => new Uint8Array(createHash('sha256').update(bytes).digest());

function fileAt(path: string): PickedFile {
  return {
    name: basename(path),
    async open() {
      const descriptor = openSync(path, 'r');
      return {
        size: fstatSync(descriptor).size,
        async read(offset, length) {
          const bytes = new Uint8Array(length);
          return bytes.subarray(0, readSync(descriptor, bytes, 0, length, offset));
        },
        close: () => closeSync(descriptor),
      };
    },
  };
}

/** A file, or all the files in a folder. */
export function pickAt(path: string): PickedFile[] {
  if (!statSync(path, { throwIfNoEntry: false })?.isDirectory()) {
    return [fileAt(path)];
  }

  return readdirSync(path, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => fileAt(join(entry.parentPath, entry.name)));
}

export function connect(file: string = ':memory:'): Sql & { close(): void } {
  const connection = new BetterSqlite(file);
  // The driver binds every number as REAL, where expo-sqlite binds whole numbers as INTEGER.
  const bind = (params: SqlValue[] = []): unknown[] =>
    params.map((value) => (typeof value === 'number' && Number.isInteger(value) ? BigInt(value) : value));
  return {
    exec: async (statements) => void connection.exec(statements),
    run: async (statement, params) => void connection.prepare(statement).run(bind(params)),
    all: async <Row>(statement: string, params?: SqlValue[]) =>
      connection.prepare(statement).all(bind(params)) as Row[],
    close: () => void connection.close(),
  };
}

export const nodeCrypto: Crypto = {
  sha256,
  randomBytes: (length) => getRandomValues(new Uint8Array(length)),
};
