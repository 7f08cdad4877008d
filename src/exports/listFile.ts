// One list file, from its bytes to its entries.
import { inBatches, type Pace } from '../utils/pace';
import type { ListFile } from './findLists';
import { MAX_LIST_FILE_BYTES, MAX_VALUES_IN_FILE } from './limits';
import { Blocked } from './problems';
import { withSource } from './source';
import { readZipEntry } from './zipEntry';

const WRAPPERS = {
  followers: 'relationships_followers',
  following: 'relationships_following',
  unfollowed: 'relationships_unfollowed_users',
  blocked: 'relationships_blocked_users',
};

const [COMMA, BRACKET, BRACE] = new TextEncoder().encode(',[{');
const COUNT_STEP = 256 * 1024;

function readBytes({ picked, entry }: ListFile, pace: Pace): Promise<Uint8Array> {
  return withSource(picked, (source) => {
    if ((entry ?? source).size > MAX_LIST_FILE_BYTES) {
      throw new Blocked('too-large');
    }

    return entry ? readZipEntry(source, entry, pace) : source.bytes(0, source.size);
  });
}

/** Parsing takes memory for each value, however short. Instagram's parts are too small to need counting. */
async function checkValueCount(bytes: Uint8Array, pace: Pace): Promise<void> {
  let values = 0;

  function count(from: number, to: number): void {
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

  if (bytes.length > MAX_VALUES_IN_FILE) {
    await inBatches(bytes.length, pace, count, COUNT_STEP);
  }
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
  const bytes = await readBytes(file, pace.share(0, 0.9));
  await checkValueCount(bytes, pace.share(0.9, 1));
  let content = parse(bytes, file);

  if (typeof content === 'object' && content !== null && !Array.isArray(content)) {
    if (Object.keys(content).some((key) => key.startsWith('text_post_app'))) {
      return null;
    }

    content = Reflect.get(content, WRAPPERS[file.list]) ?? content;
  }

  return Array.isArray(content) ? content : [content];
}
