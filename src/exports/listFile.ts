// One list file, from its bytes to its entries.
import { inBatches, type Pace } from '../utils/pace';
import type { ListFile } from './findLists';
import { MAX_LIST_FILE_BYTES, MAX_VALUES_IN_FILE } from './limits';
import { Blocked } from './problems';
import { withSource } from './source';
import { readZipEntry, type Watcher } from './zipEntry';

const WRAPPERS = {
  followers: 'relationships_followers',
  following: 'relationships_following',
  unfollowed: 'relationships_unfollowed_users',
  blocked: 'relationships_blocked_users',
};

const [COMMA, BRACKET, BRACE] = new TextEncoder().encode(',[{');
const COUNT_STEP = 256 * 1024;

/** Parsing takes memory for each value, however short. Instagram's parts are too small to need counting. */
function valueLimit(fileSize: number, pace: Pace): Watcher {
  let values = 0;

  function count(bytes: Uint8Array, from: number, to: number): void {
    for (let i = from; i < to; i++) {
      const byte = bytes[i];

      if (byte === COMMA || byte === BRACKET || byte === BRACE) {
        values++;
      }
    }

    if (values > MAX_VALUES_IN_FILE) {
      throw new Blocked('too-large');
    }
  }

  return async (bytes) => {
    if (fileSize > MAX_VALUES_IN_FILE) {
      await inBatches(bytes.length, pace, (from, to) => count(bytes, from, to), COUNT_STEP);
    }
  };
}

function readBytes({ picked, entry }: ListFile, pace: Pace): Promise<Uint8Array> {
  return withSource(picked, async (source) => {
    const { size } = entry ?? source;
    const watch = valueLimit(size, pace.share(0, 0));

    if (size > MAX_LIST_FILE_BYTES) {
      throw new Blocked('too-large');
    }

    if (entry) {
      return readZipEntry(source, entry, watch, pace);
    }

    const bytes = await source.bytes(0, size);
    await watch(bytes);
    return bytes;
  });
}

function parse(bytes: Uint8Array, file: ListFile): unknown {
  try {
    return JSON.parse(new TextDecoder().decode(bytes));
  } catch {
    throw new Blocked('damaged-json', file.baseName);
  }
}

/**
 * The entries of a list file, or null if the file belongs to Threads. A list may be bare or wrapped,
 * and a list of one may come without its array.
 */
export async function readEntries(file: ListFile, pace: Pace): Promise<unknown[] | null> {
  let content = parse(await readBytes(file, pace), file);

  if (typeof content === 'object' && content !== null && !Array.isArray(content)) {
    if (Object.keys(content).some((key) => key.startsWith('text_post_app'))) {
      return null;
    }

    content = Reflect.get(content, WRAPPERS[file.list]) ?? content;
  }

  return Array.isArray(content) ? content : [content];
}
