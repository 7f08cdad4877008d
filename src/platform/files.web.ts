import type { DocumentPickerAsset } from 'expo-document-picker';

import type { PickedFile } from '../exports/types';

/** The address of the last download, which holds its content in memory. */
let download = '';

export function toPickedFile({ name, uri, file }: DocumentPickerAsset): PickedFile & { discard(): void } {
  return {
    name,
    async open() {
      if (!file) throw new Error(`${name} cannot be read.`);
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

export function clearCachedFiles(): void {
  URL.revokeObjectURL(download);
}

/** A browser has no dependable share sheet, so the file is downloaded. */
export async function shareFile(name: string, content: string | Uint8Array, type: string): Promise<void> {
  clearCachedFiles();
  download = URL.createObjectURL(
    new Blob([typeof content === 'string' ? content : new Uint8Array(content)], { type }),
  );
  Object.assign(document.createElement('a'), { href: download, download: name }).click();
}

export function shareText(name: string, message: string): Promise<void> {
  return shareFile(name, message, 'text/plain');
}
