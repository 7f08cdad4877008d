// Offsets and signatures are those of PKWARE's APPNOTE.TXT, sections 4.3 and 4.5.
import type { Pace } from '../utils/pace';
import { MAX_ZIP_ENTRIES } from './limits';
import { Blocked } from './problems';
import { viewOf, type Source } from './source';
import { pacificToUtc } from './zipTime';

export type ZipEntry = {
  path: string;
  encrypted: boolean;
  method: number;
  crc: number;
  packedSize: number;
  size: number;
  headerOffset: number;
  time: number | null;
};

type Directory = { start: number; size: number; count: number };

const END_SIGNATURE = 0x06054b50;
const END_SIZE = 22;
const LOCATOR_SIGNATURE = 0x07064b50;
const LOCATOR_SIZE = 20;
const END64_SIGNATURE = 0x06064b50;
const END64_SIZE = 56;
const RECORD_SIGNATURE = 0x02014b50;
const RECORD_SIZE = 46;
const ZIP64_FIELD = 0x0001;
const UNIX_TIME_FIELD = 0x5455;
const SEE_ZIP64 = 0xffffffff;
const LONGEST_TEXT = 0xffff;
/** Holds the longest possible record, whose name, extra field and comment take 64 KB each. */
const WINDOW = 256 * 1024;

function uint64(view: DataView, at: number): number {
  return view.getUint32(at, true) + view.getUint32(at + 4, true) * 2 ** 32;
}

/** The directory must end where its end record begins, which rules out the end record of a ZIP inside. */
async function findDirectory(source: Source): Promise<Directory> {
  const tailStart = Math.max(0, source.size - LOCATOR_SIZE - END_SIZE - LONGEST_TEXT);
  const tail = viewOf(await source.bytes(tailStart, source.size - tailStart));

  for (let at = tail.byteLength - END_SIZE; at >= 0; at--) {
    if (tail.getUint32(at, true) !== END_SIGNATURE) {
      continue;
    }

    let end = tailStart + at;
    let directory: Directory = {
      count: tail.getUint16(at + 10, true),
      size: tail.getUint32(at + 12, true),
      start: tail.getUint32(at + 16, true),
    };

    if (at >= LOCATOR_SIZE && tail.getUint32(at - LOCATOR_SIZE, true) === LOCATOR_SIGNATURE) {
      end = uint64(tail, at - LOCATOR_SIZE + 8);
      const record = viewOf(await source.bytes(end, END64_SIZE));

      if (record.getUint32(0, true) !== END64_SIGNATURE) {
        continue;
      }

      directory = { count: uint64(record, 32), size: uint64(record, 40), start: uint64(record, 48) };
    }

    if (directory.start + directory.size === end) {
      return directory;
    }
  }

  throw new Blocked('damaged-zip', source.name);
}

function toEntry(view: DataView, at: number, path: string): ZipEntry {
  const entry: ZipEntry = {
    path,
    encrypted: (view.getUint16(at + 8, true) & 1) === 1,
    method: view.getUint16(at + 10, true),
    time: pacificToUtc(view.getUint16(at + 14, true), view.getUint16(at + 12, true)),
    crc: view.getInt32(at + 16, true),
    packedSize: view.getUint32(at + 20, true),
    size: view.getUint32(at + 24, true),
    headerOffset: view.getUint32(at + 42, true),
  };

  let field = at + RECORD_SIZE + view.getUint16(at + 28, true);
  const extraEnd = field + view.getUint16(at + 30, true);

  while (field + 4 <= extraEnd) {
    const id = view.getUint16(field, true);
    let value = field + 4;
    field = Math.min(extraEnd, value + view.getUint16(field + 2, true));

    if (id === UNIX_TIME_FIELD && value + 5 <= field && view.getUint8(value) & 1) {
      entry.time = view.getUint32(value + 1, true);
    } else if (id === ZIP64_FIELD) {
      for (const key of ['size', 'packedSize', 'headerOffset'] as const) {
        if (entry[key] !== SEE_ZIP64 || value + 8 > field) {
          continue;
        }

        entry[key] = uint64(view, value);
        value += 8;
      }
    }
  }

  return entry;
}

/** Reads the central directory through a small window, and returns the entries whose path is wanted. */
export async function listZip(
  source: Source,
  wanted: (path: string) => boolean,
  pace: Pace,
): Promise<ZipEntry[]> {
  const { start, size, count } = await findDirectory(source);

  if (count > MAX_ZIP_ENTRIES) {
    throw new Blocked('too-large');
  }

  const decoder = new TextDecoder();
  const entries: ZipEntry[] = [];
  let seen = 0;

  for (let done = 0; done < size;) {
    const bytes = await source.bytes(start + done, Math.min(WINDOW, size - done));
    const view = viewOf(bytes);
    let at = 0;

    while (at + RECORD_SIZE <= bytes.length && view.getUint32(at, true) === RECORD_SIGNATURE) {
      const nameEnd = at + RECORD_SIZE + view.getUint16(at + 28, true);
      const next = nameEnd + view.getUint16(at + 30, true) + view.getUint16(at + 32, true);

      if (next > bytes.length) {
        break;
      }

      const path = decoder.decode(bytes.subarray(at + RECORD_SIZE, nameEnd));

      if (wanted(path)) {
        entries.push(toEntry(view, at, path));
      }

      seen++;
      at = next;
    }

    if (at === 0) {
      throw new Blocked('damaged-zip', source.name);
    }

    if (seen > MAX_ZIP_ENTRIES) {
      throw new Blocked('too-large');
    }

    done += at;
    await pace.rest(done / size);
  }

  // Writers without ZIP64 let the 16-bit count wrap around.
  if (seen % 0x10000 !== count % 0x10000) {
    throw new Blocked('damaged-zip', source.name);
  }

  return entries;
}
