import { forEachPaced, type Pace } from '../utils/pace';
import { MAX_PARTS } from './limits';
import { isRenamedList, mayBeList, parseListPath, resemblesPart, type ListPath } from './paths';
import { Blocked } from './problems';
import { withSource, type Source } from './source';
import type { PickedFile } from './types';
import { listZip, type ZipEntry } from './zipDirectory';
import { checkHeader } from './zipEntry';

/** `entry` is null for a loose file. */
export type ListFile = ListPath & { picked: PickedFile; entry: ZipEntry | null };

/** `somePaths` are the first paths in a ZIP, from which one without lists can be explained. */
type Found = { files: ListFile[]; somePaths: string[] };

const PATHS_KEPT = 200;

async function isZip(source: Source): Promise<boolean> {
  const start = await source.bytes(0, Math.min(2, source.size));
  return /\.zip$/i.test(source.name) || String.fromCharCode(...start) === 'PK';
}

async function searchZip(picked: PickedFile, source: Source, pace: Pace): Promise<Found> {
  const found: Found = { files: [], somePaths: [] };
  const others: ZipEntry[] = [];
  const nextParts = new Set<string>();

  function isWanted(path: string): boolean {
    if (found.somePaths.length < PATHS_KEPT) {
      found.somePaths.push(path);
    }

    return mayBeList(path);
  }

  function sortOut(entry: ZipEntry): void {
    const path = parseListPath(entry.path);

    if (!path) {
      others.push(entry);
      return;
    }

    found.files.push({ ...path, picked, entry });
    nextParts.add(entry.path.replace(/_\d+(?=\D*$)/, `_${path.part + 1}`));

    if (nextParts.size > 2 * MAX_PARTS) {
      throw new Blocked('too-large');
    }
  }

  await forEachPaced(await listZip(source, isWanted, pace), pace, sortOut);

  // The directory has no checksum, and a last part with a damaged name would be missed without a trace.
  const expected = [...nextParts];

  for (const entry of others) {
    if (expected.some((next) => resemblesPart(entry.path, next))) {
      await checkHeader(source, entry);
    }

    await pace.rest();
  }

  return found;
}

/** Finds the list files in one picked file, by name alone. */
export async function findLists(picked: PickedFile, pickedAlone: boolean, pace: Pace): Promise<Found> {
  const nothing: Found = { files: [], somePaths: [] };
  const loose = parseListPath(picked.name);

  if (loose) {
    return { ...nothing, files: [{ ...loose, picked, entry: null }] };
  }

  if (isRenamedList(picked.name)) {
    throw new Blocked('renamed-list', picked.name);
  }

  // The other files of an unpacked export are private, and stay closed.
  if (!pickedAlone && /\.(?!zip$)\w+$/i.test(picked.name)) {
    return nothing;
  }

  return withSource(picked, async (source) =>
    (await isZip(source)) ? searchZip(picked, source, pace) : nothing,
  );
}
