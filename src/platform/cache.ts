import { Directory, File, Paths } from 'expo-file-system';

import { listInboxCopies } from './inboxes';

type CacheFolder = 'shared';

const COPY_PREFIX = 'picked';

/** The names of the copies that wait to be read, or are being read. */
const copiesInUse = new Set<string>();
let copyCount = 0;

function remove(item: File | Directory): void {
  if (item.exists) {
    item.delete();
  }
}

export function cacheFile(folder: CacheFolder, name: string): File {
  const directory = new Directory(Paths.cache, folder);
  directory.create({ idempotent: true });

  return new File(directory, name);
}

export function clearCacheFolder(folder: CacheFolder): void {
  remove(new Directory(Paths.cache, folder));
}

/** A place for the app's copy of a picked file. Only `deleteCopy` removes it while the app runs. */
export function reserveCopy(): File {
  const name = `${COPY_PREFIX}-${Date.now()}-${++copyCount}`;
  copiesInUse.add(name);

  return new File(Paths.cache, name);
}

export function deleteCopy(copy: File): void {
  copiesInUse.delete(copy.name);
  remove(copy);
}

/** Spares the copies in use, since a file that starts the app arrives before the start-up calls this. */
export function clearCachedFiles(): void {
  const leftOver = Paths.cache
    .list()
    .filter(({ name }) => name.startsWith(COPY_PREFIX) && !copiesInUse.has(name));

  [...leftOver, ...listInboxCopies()].forEach(remove);
  clearCacheFolder('shared');
}
