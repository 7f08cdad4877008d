import type { DocumentPickerAsset } from 'expo-document-picker';

import type { PickedFile } from '../exports/types';

export function toPickedFile({ name, uri, file }: DocumentPickerAsset): PickedFile & { discard(): void } {
  return {
    name,
    async open() {
      if (!file) {
        throw new Error(`${name} cannot be read.`);
      }

      return {
        size: file.size,
        read: async (offset, length) =>
          new Uint8Array(await file.slice(offset, offset + length).arrayBuffer()),
        close: () => undefined,
      };
    },
    discard: () => URL.revokeObjectURL(uri),
  };
}
