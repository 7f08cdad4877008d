import { Blocked } from './problems';
import type { PickedFile } from './types';

/** An open file whose reads give exactly the bytes asked for, or a named problem. */
export type Source = {
  name: string;
  size: number;
  bytes(offset: number, length: number): Promise<Uint8Array>;
};

export async function withSource<T>(file: PickedFile, work: (source: Source) => Promise<T>): Promise<T> {
  const { name } = file;
  const unreadable = (): never => {
    throw new Blocked('unreadable', name);
  };
  const open = await file.open().catch(unreadable);

  async function bytes(offset: number, length: number): Promise<Uint8Array> {
    if (offset < 0 || offset + length > open.size) {
      throw new Blocked('damaged-zip', name);
    }

    const read = await open.read(offset, length).catch(unreadable);
    return read.length === length ? read : unreadable();
  }

  try {
    return await work({ name, size: open.size, bytes });
  } finally {
    open.close();
  }
}

export function viewOf(bytes: Uint8Array): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
}
