import type { Pace } from '../utils/pace';
import { addEntries } from './entries';
import type { ListFile } from './findLists';
import { MAX_ENTRIES, MAX_PARTS, MAX_TOTAL_BYTES } from './limits';
import { readEntries } from './listFile';
import { Blocked } from './problems';
import { emptyList, LISTS, perList, type FollowList, type PerList } from './types';

type ListSoFar = {
  list: FollowList;
  /** The number of entries in each part, by part number. */
  partSizes: Map<number, number>;
  skipped: number;
};

const ZIP_OWNER = /^instagram-([^-]+)-\d{4}-/i;

function checkOneAccount(files: ListFile[]): void {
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

function checkSize(files: ListFile[]): void {
  const totalBytes = files.reduce((sum, file) => sum + (file.entry?.size ?? 0), 0);

  if (totalBytes > MAX_TOTAL_BYTES || files.some((file) => file.part > MAX_PARTS)) {
    throw new Blocked('too-large');
  }
}

/** A part that was picked twice is harmless. Two different ones come from two exports. */
async function checkCopy(soFar: ListSoFar, file: ListFile, entries: unknown[], pace: Pace): Promise<void> {
  const { seconds, indexOf } = soFar.list;
  const copy = emptyList();
  await addEntries(copy, entries, pace);

  const isKnown = (name: string, i: number): boolean => seconds[indexOf.get(name) ?? -1] === copy.seconds[i];

  if (entries.length !== soFar.partSizes.get(file.part) || !copy.names.every(isKnown)) {
    throw new Blocked('different-copies', file.baseName);
  }
}

async function addPart(soFar: ListSoFar, file: ListFile, entries: unknown[], pace: Pace): Promise<void> {
  if (soFar.partSizes.has(file.part)) {
    return checkCopy(soFar, file, entries, pace);
  }

  const skipped = await addEntries(soFar.list, entries, pace);

  if (skipped > 0 && skipped === entries.length) {
    throw new Blocked('unknown-layout', file.baseName);
  }

  soFar.skipped += skipped;
  soFar.partSizes.set(file.part, entries.length);
}

/** Reads the JSON list files, one in memory at a time. */
export async function readLists(parts: PerList<ListFile[]>, pace: Pace): Promise<PerList<ListSoFar>> {
  const files = [...parts.followers, ...parts.following];
  checkOneAccount(files);
  checkParts(perList((list) => parts[list].map((file) => file.part)));
  checkSize(files);

  const read = perList((): ListSoFar => ({ list: emptyList(), partSizes: new Map(), skipped: 0 }));
  let entryCount = 0;
  let filesDone = 0;

  for (const list of LISTS) {
    for (const file of parts[list]) {
      const filePace = pace.share(filesDone / files.length, ++filesDone / files.length);
      const entries = await readEntries(file, filePace.share(0, 0.8));
      await filePace.rest(0.9);
      entryCount += entries?.length ?? 0;

      if (entryCount > MAX_ENTRIES) {
        throw new Blocked('too-large');
      }

      if (entries) {
        await addPart(read[list], file, entries, filePace.share(0.9, 1));
      }
    }
  }

  // A loose file may have turned out to be Threads'.
  checkParts(perList((list) => [...read[list].partSizes.keys()]));
  return read;
}
