import { File, FileMode } from 'expo-file-system';

import type { OpenFile } from '../exports/types';
import { createQueue } from '../utils/queue';
import { deleteCopy, reserveCopy } from './cache';
import { isInboxCopy } from './inboxes';
import { providedFiles, type ProvidedFiles } from './providedFiles';

/** The way to a file's bytes. `release` ends any wait, and deletes the app's copy if there is one. */
type FileAccess = { open(): Promise<OpenFile>; release(): void };

let providedCount = 0;

/** `File.open` blocks until the file is there, so it is for the app's own copies only. */
function openCopy(copy: File): OpenFile {
  const handle = copy.open(FileMode.ReadOnly);
  const inTurn = createQueue();

  return {
    size: handle.size ?? 0,
    read: (offset, length) =>
      inTurn(() => {
        handle.offset = offset;
        return handle.readBytes(length);
      }),
    close: () => handle.close(),
  };
}

/** iOS may purge its copy at any time, so that is moved at once. A move only renames it. */
function takeInboxCopy(uri: string): FileAccess {
  const copy = reserveCopy();

  try {
    new File(uri).moveSync(copy);
  } catch {
    // It has gone already, which `open` reports.
  }

  return { open: async () => openCopy(copy), release: () => deleteCopy(copy) };
}

/** Reads the file where it is, so that a large export is not copied. Only a stream has to be. */
function askProvider(provider: ProvidedFiles, uri: string): FileAccess {
  const id = ++providedCount;
  const copy = reserveCopy();

  return {
    async open() {
      const size = await provider.open(id, uri);

      if (size === null) {
        await provider.copy(id, copy.uri);
        return openCopy(copy);
      }

      return { size, read: (offset, length) => provider.read(id, offset, length), close: () => undefined };
    },
    release() {
      void provider.close(id);
      deleteCopy(copy);
    },
  };
}

/** For the user's own file where the app's module is missing, as it is in Expo Go. */
function copyFirst(uri: string): FileAccess {
  const copy = reserveCopy();

  return {
    async open() {
      await new File(uri).copy(copy);
      return openCopy(copy);
    },
    release: () => deleteCopy(copy),
  };
}

export function accessFile(uri: string): FileAccess {
  if (isInboxCopy(uri)) {
    return takeInboxCopy(uri);
  }

  return providedFiles ? askProvider(providedFiles, uri) : copyFirst(uri);
}
