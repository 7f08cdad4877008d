// Sorts the list files of one pick into exports.
import { dateInNames } from './exportDate';
import type { ListFile } from './findLists';
import { LISTS } from './types';

function holdsList(files: ListFile[]): boolean {
  return files.some(({ list }) => list === 'followers' || list === 'following');
}

function holdsBothLists(files: ListFile[]): boolean {
  return LISTS.every((list) => files.some((file) => file.list === list));
}

function dateOf(files: ListFile[]): number | null {
  return dateInNames([files[0].picked.name]);
}

/** The ZIPs of a split download have the same day in their names, and no list file in common. */
function areOneDownload(files: ListFile[], others: ListFile[]): boolean {
  const isInOthers = ({ list, part }: ListFile): boolean =>
    others.some((other) => other.list === list && other.part === part);
  return dateOf(files) === dateOf(others) && !holdsBothLists(others) && !files.some(isInOthers);
}

/** Each array of `found` has the list files of one picked file. Loose files are one export together. */
export function splitPick(found: ListFile[][]): ListFile[][] {
  const zips = found.filter((files) => files[0]?.entry);
  const exports = zips.filter(holdsBothLists).map((files) => [...files]);

  for (const files of zips.filter((each) => !holdsBothLists(each))) {
    const download = exports.find((each) => areOneDownload(each, files));

    if (download) {
      download.push(...files);
    } else {
      exports.push([...files]);
    }
  }

  const loose = found.flat().filter((file) => !file.entry);
  return [...exports, loose].filter(holdsList);
}
