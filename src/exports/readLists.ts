import type { Pace } from '../utils/pace';
import { addEntries, parseListFile } from './entries';
import type { ListFile } from './findLists';
import { MAX_ENTRIES, MAX_LIST_FILE_BYTES, MAX_PARTS, MAX_TOTAL_BYTES } from './limits';
import { Blocked } from './problems';
import { withSource } from './source';
import { LISTS, perList, type FollowList, type PerList } from './types';
import { readZipEntry } from './zipEntry';

type ReadLists = {
  lists: PerList<FollowList>;
  /** The number of entries in each part, by part number. */
  partSizes: PerList<Map<number, number>>;
  skipped: number;
};

const ZIP_OWNER = /^instagram-([^-]+)-\d{4}-/i;

function checkOneExport(files: ListFile[]): void {
  const zipped = files.filter((file) => file.entry);
  const folders = new Set(zipped.map((file) => file.folder));
  const owners = new Set(zipped.flatMap((file) => ZIP_OWNER.exec(file.picked.name)?.[1] ?? []));

  if (folders.size > 1 || owners.size > 1) {
    throw new Blocked('several-accounts');
  }
}

function checkParts(parts: PerList<number[]>): void {
  for (const list of LISTS) {
    const numbers = new Set(parts[list]);

    if (numbers.size === 0) {
      throw new Blocked(`missing-${list}`);
    }

    for (let part = 1; part <= numbers.size; part++) {
      if (!numbers.has(part)) {
        throw new Blocked('missing-part', `${list}_${part}.json`);
      }
    }
  }
}

function readEntries(file: ListFile, pace: Pace): Promise<unknown[] | null> {
  return withSource(file.picked, async (source) => {
    const bytes = file.entry
      ? await readZipEntry(source, file.entry, pace)
      : await source.bytes(0, file.size);
    return parseListFile(bytes, file.list, file.baseName);
  });
}

/** Reads the JSON list files, one in memory at a time. */
export async function readLists(files: ListFile[], pace: Pace): Promise<ReadLists> {
  checkOneExport(files);
  checkParts(perList((list) => files.filter((file) => file.list === list).map((file) => file.part)));
  const totalBytes = files.reduce((sum, file) => sum + file.size, 0);
  const tooLarge = files.some((file) => file.size > MAX_LIST_FILE_BYTES || file.part > MAX_PARTS);

  if (tooLarge || totalBytes > MAX_TOTAL_BYTES) {
    throw new Blocked('too-large');
  }

  const lists = perList((): FollowList => ({ names: [], seconds: [], indexOf: new Map() }));
  const partSizes = perList(() => new Map<number, number>());
  let skipped = 0;
  let entryCount = 0;
  let bytesDone = 0;

  for (const file of files) {
    const filePace = pace.share(bytesDone / totalBytes, (bytesDone + file.size) / totalBytes);
    bytesDone += file.size;
    const entries = await readEntries(file, filePace.share(0, 0.8));

    if (!entries) {
      continue;
    }

    await filePace.rest(0.9);
    entryCount += entries.length;

    if (entryCount > MAX_ENTRIES) {
      throw new Blocked('too-large');
    }

    const list = lists[file.list];
    const sizeOfTwin = partSizes[file.list].get(file.part);
    const namesBefore = list.names.length;
    const malformed = await addEntries(list, entries, filePace.share(0.9, 1));

    if (malformed > 0 && malformed === entries.length) {
      throw new Blocked('unknown-layout', file.baseName);
    }

    if (sizeOfTwin === undefined) {
      skipped += malformed;
    }
    // A part that was picked twice is harmless. Two different ones come from two exports.
    else if (sizeOfTwin !== entries.length || list.names.length > namesBefore) {
      throw new Blocked('several-accounts');
    }

    partSizes[file.list].set(file.part, entries.length);
  }

  // A loose file may have turned out to be Threads'.
  checkParts(perList((list) => [...partSizes[list].keys()]));
  return { lists, partSizes, skipped };
}
