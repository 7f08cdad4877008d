import { Directory, File, Paths } from 'expo-file-system';

const FOLDERS = ['shared', 'picked'] as const;
type CacheFolder = (typeof FOLDERS)[number];

export function remove(item: File | Directory): void {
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

export function clearCachedFiles(): void {
  FOLDERS.forEach(clearCacheFolder);
}
