import { buf as crc32 } from 'crc-32';
import { Inflate } from 'fflate';

import { inBatches, type Pace } from '../utils/pace';
import { MAX_LIST_FILE_BYTES } from './limits';
import { Blocked } from './problems';
import { viewOf, type Source } from './source';
import type { ZipEntry } from './zipDirectory';

const HEADER_SIGNATURE = 0x04034b50;
const HEADER_SIZE = 30;
const STORED = 0;
const DEFLATED = 8;
const INFLATE_STEP = 16 * 1024;
const CRC_STEP = 256 * 1024;

/** Sees a file's bytes in order, as soon as they are there, and throws to stop the reading. */
export type Watcher = (bytes: Uint8Array) => Promise<void>;

/** Checks that the entry's own header names the same file as the directory, and says where its data starts. */
export async function checkHeader(source: Source, entry: ZipEntry): Promise<number> {
  const header = viewOf(await source.bytes(entry.headerOffset, HEADER_SIZE));
  const nameStart = entry.headerOffset + HEADER_SIZE;
  const nameLength = header.getUint16(26, true);
  const path = new TextDecoder().decode(await source.bytes(nameStart, nameLength));

  if (header.getUint32(0, true) !== HEADER_SIGNATURE || path !== entry.path) {
    throw new Blocked('damaged-zip', source.name);
  }

  return nameStart + nameLength + header.getUint16(28, true);
}

/** Null for bad data. It stops at the declared size, so a ZIP that understates it costs no more. */
async function inflate(
  packed: Uint8Array,
  size: number,
  watch: Watcher,
  pace: Pace,
): Promise<Uint8Array | null> {
  const output = new Uint8Array(size);
  let filled = 0;
  const stream = new Inflate((chunk) => {
    output.set(chunk, filled);
    filled += chunk.length;
  });

  for (let from = 0; from < packed.length; from += INFLATE_STEP) {
    const start = filled;

    try {
      stream.push(packed.subarray(from, from + INFLATE_STEP), from + INFLATE_STEP >= packed.length);
    } catch {
      return null;
    }

    await watch(output.subarray(start, filled));
    await pace.rest(from / packed.length);
  }

  return output.subarray(0, filled);
}

export async function readZipEntry(
  source: Source,
  entry: ZipEntry,
  watch: Watcher,
  pace: Pace,
): Promise<Uint8Array> {
  if (entry.encrypted || (entry.method !== STORED && entry.method !== DEFLATED)) {
    throw new Blocked('unsupported-zip', source.name);
  }

  if (entry.packedSize > MAX_LIST_FILE_BYTES) {
    throw new Blocked('too-large');
  }

  const packed = await source.bytes(await checkHeader(source, entry), entry.packedSize);
  const bytes =
    entry.method === STORED ? packed : await inflate(packed, entry.size, watch, pace.share(0, 0.5));

  if (bytes?.length !== entry.size) {
    throw new Blocked('damaged-zip', source.name);
  }

  if (entry.method === STORED) {
    await watch(bytes);
  }

  let crc = 0;
  const addToCrc = (from: number, to: number): number => (crc = crc32(bytes.subarray(from, to), crc));
  await inBatches(bytes.length, pace.share(0.5, 1), addToCrc, CRC_STEP);

  if (crc !== entry.crc) {
    throw new Blocked('damaged-zip', source.name);
  }

  return bytes;
}
