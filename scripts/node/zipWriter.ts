// Writes ZIPs for tests and benchmarks with Node's zlib, independently of the code that reads them.
import { closeSync, openSync, writeSync } from 'node:fs';
import { crc32, deflateRawSync } from 'node:zlib';

export type ZipOptions = {
  /** The time on the entries' clock, as if that were UTC. */
  clock: number;
  unixTime?: number;
  deflate?: boolean;
  zip64?: boolean;
  comment?: string;
};

/** Text and bytes go in as they are, a number stands for that many zero bytes, and the rest becomes JSON. */
export type ZipFiles = Record<string, unknown>;

type Field = [bytes: 1 | 2 | 4 | 8, value: number];

export function encodeFile(content: unknown): Uint8Array {
  if (ArrayBuffer.isView(content)) {
    return content as Uint8Array;
  }

  return Buffer.from(typeof content === 'string' ? content : JSON.stringify(content, null, 2));
}

function pack(...fields: Field[]): Buffer {
  return Buffer.concat(
    fields.map(([bytes, value]) => {
      const field = Buffer.alloc(8);
      field.writeBigUInt64LE(BigInt(value));
      return field.subarray(0, bytes);
    }),
  );
}

const u16 = (value: number): Field => [2, value];
const u32 = (value: number): Field => [4, value];
const u64 = (value: number): Field => [8, value];

function dosTime(clock: number): Field[] {
  const at = new Date(clock * 1000);
  return [
    u16((at.getUTCHours() << 11) | (at.getUTCMinutes() << 5) | (at.getUTCSeconds() >> 1)),
    u16(((at.getUTCFullYear() - 1980) << 9) | ((at.getUTCMonth() + 1) << 5) | at.getUTCDate()),
  ];
}

/** The ZIP's pieces in order. A number is a run of zero bytes. */
function* pieces(files: ZipFiles, options: ZipOptions): Generator<Uint8Array | number> {
  const { clock, unixTime, deflate, zip64, comment = '' } = options;
  const small = (value: number): Field => u32(zip64 ? 0xffffffff : value);
  const directory: Buffer[] = [];
  const zeroCrcs = new Map<number, number>();
  let offset = 0;

  for (const [path, content] of Object.entries(files)) {
    const plain = typeof content === 'number' ? content : encodeFile(content);
    const zeros = typeof plain === 'number';

    if (zeros && !zeroCrcs.has(plain)) {
      zeroCrcs.set(plain, crc32(Buffer.alloc(plain)));
    }

    const data = deflate && !zeros ? deflateRawSync(plain) : plain;
    const [size, packedSize] = [plain, data].map((each) => (typeof each === 'number' ? each : each.length));
    const name = Buffer.from(path);
    const extra = Buffer.concat([
      zip64 ? pack(u16(1), u16(24), u64(size), u64(packedSize), u64(offset)) : pack(),
      unixTime ? pack(u16(0x5455), u16(5), [1, 1], u32(unixTime)) : pack(),
    ]);
    const shared = [
      ...[u16(45), u16(0x800), u16(deflate && !zeros ? 8 : 0), ...dosTime(clock)],
      ...[u32(zeros ? (zeroCrcs.get(plain) ?? 0) : crc32(plain)), small(packedSize), small(size)],
      ...[u16(name.length), u16(extra.length)],
    ];
    const header = Buffer.concat([pack(u32(0x04034b50), ...shared), name, extra]);
    directory.push(
      pack(u32(0x02014b50), u16(45), ...shared, u16(0), u16(0), u16(0), u32(0), small(offset)),
      name,
      extra,
    );
    yield header;
    yield data;
    offset += header.length + packedSize;
  }

  const listing = Buffer.concat(directory);
  const count = directory.length / 3;
  yield listing;

  if (zip64) {
    yield pack(u32(0x06064b50), u64(44), u16(45), u16(45), u32(0), u32(0), u64(count), u64(count));
    yield pack(
      u64(listing.length),
      u64(offset),
      u32(0x07064b50),
      u32(0),
      u64(offset + listing.length),
      u32(1),
    );
  }

  const shortCount = u16(zip64 ? 0xffff : count);
  yield pack(
    u32(0x06054b50),
    u32(0),
    shortCount,
    shortCount,
    small(listing.length),
    small(offset),
    u16(comment.length),
  );
  yield Buffer.from(comment);
}

export function zipBytes(files: ZipFiles, options: ZipOptions): Buffer {
  return Buffer.concat(
    [...pieces(files, options)].map((piece) => (typeof piece === 'number' ? Buffer.alloc(piece) : piece)),
  );
}

/** Zero bytes are left as holes, so a ZIP of many gigabytes takes little disk space. */
export function writeZip(path: string, files: ZipFiles, options: ZipOptions): void {
  const descriptor = openSync(path, 'w');
  let position = 0;

  for (const piece of pieces(files, options)) {
    position += typeof piece === 'number' ? piece : writeSync(descriptor, piece, 0, piece.length, position);
  }

  closeSync(descriptor);
}
