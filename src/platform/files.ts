import type { DocumentPickerAsset } from 'expo-document-picker';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';

import type { OpenFile, PickedFile } from '../exports/types';

const SHARED = 'shared';
const PICKED = 'picked';
let copies = 0;

function remove(item: File | Directory): void {
  if (item.exists) item.delete();
}

function cacheFile(folder: string, name: string): File {
  const directory = new Directory(Paths.cache, folder);
  directory.create({ idempotent: true });
  return new File(directory, name);
}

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
        copy = cacheFile(PICKED, String(++copies));
        await new File(uri).copy(copy);
        opened = openSeekable(copy);
      }
      if (!opened) throw new Error(`${name} cannot be read.`);
      return opened;
    },
    discard() {
      if (copy) remove(copy);
    },
  };
}

/** The receiving app may read the file after the sheet has closed, so it stays until the next share or start. */
export async function shareFile(name: string, content: string | Uint8Array, mimeType: string): Promise<void> {
  remove(new Directory(Paths.cache, SHARED));
  const file = cacheFile(SHARED, name);
  file.create();
  await file.write(content);
  await shareAsync(file.uri, { mimeType });
}

export async function shareText(_name: string, message: string): Promise<void> {
  await Share.share({ message });
}

export function clearCachedFiles(): void {
  for (const folder of [SHARED, PICKED]) remove(new Directory(Paths.cache, folder));
}
