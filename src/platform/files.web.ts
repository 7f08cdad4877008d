import type { OpenFile, PickedFile } from '../exports/types';
import type { HandedFile } from './files';

export function toPickedFile({ name, uri, file }: HandedFile): PickedFile & { discard(): void } {
  async function open(): Promise<OpenFile> {
    if (!file) {
      throw new Error(`${name} cannot be read.`);
    }

    return {
      size: file.size,
      read: async (offset, length) => new Uint8Array(await file.slice(offset, offset + length).arrayBuffer()),
      close: () => undefined,
    };
  }

  return { name, open, discard: () => URL.revokeObjectURL(uri) };
}
