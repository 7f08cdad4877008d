import type { DocumentPickerAsset } from 'expo-document-picker';
import { File, FileMode } from 'expo-file-system';
import { Platform } from 'react-native';

import type { OpenFile, PickedFile } from '../exports/types';
import { cacheFile, remove } from './cache';

let copies = 0;

/** Null if the file's provider can only stream it. */
function openSeekable(file: File): OpenFile | null {
  const handle = file.open(FileMode.ReadOnly);

  if (handle.offset === null || handle.size === null) {
    handle.close();
    return null;
  }

  return {
    size: handle.size,
    async read(offset, length) {
      handle.offset = offset;
      return handle.readBytes(length);
    },
    close: () => handle.close(),
  };
}

export function toPickedFile({ name, uri }: DocumentPickerAsset): PickedFile & { discard(): void } {
  // iOS hands over a copy in the app's own tmp folder. Android hands over the user's file itself.
  let copy = Platform.OS === 'ios' && uri.includes('/tmp/') ? new File(uri) : null;
  return {
    name,
    async open() {
      let opened = openSeekable(copy ?? new File(uri));

      if (!opened && !copy) {
        copy = cacheFile('picked', String(++copies));
        await new File(uri).copy(copy);
        opened = openSeekable(copy);
      }

      if (!opened) {
        throw new Error(`${name} cannot be read.`);
      }

      return opened;
    },
    discard() {
      if (copy) {
        remove(copy);
      }
    },
  };
}
