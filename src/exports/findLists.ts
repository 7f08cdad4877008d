import { forEachPaced, type Pace } from '../utils/pace';
import { MAX_PARTS } from './limits';
import { mayBeList, parseListPath, resemblesPart, type ListPath } from './paths';
import { Blocked } from './problems';
import { withSource, type Source } from './source';
import type { PickedFile } from './types';
import { listZip, type ZipEntry } from './zipDirectory';
import { checkHeader } from './zipEntry';

/** `entry` is null for a loose file. */
export type ListFile = ListPath & { picked: PickedFile; entry: ZipEntry | null; size: number };

/** `somePaths` are the first paths in the ZIPs, from which a pick without lists can be explained. */
type Found = { files: ListFile[]; somePaths: string[] };

const PATHS_KEPT = 200;

async function isZip(source: Source): Promise<boolean> {
  const start = await source.bytes(0, Math.min(2, source.size));
  return /\.zip$/i.test(source.name) || String.fromCharCode(...start) === 'PK';
}

async function searchZip(picked: PickedFile, source: Source, found: Found, pace: Pace): Promise<void> {
  const wanted = (path: string): boolean => {
    if (found.somePaths.length < PATHS_KEPT) {
      found.somePaths.push(path);
    }

    return mayBeList(path);
  };
  const others: ZipEntry[] = [];
  const nextParts = new Set<string>();
  await forEachPaced(await listZip(source, wanted, pace), pace, (entry) => {
    const path = parseListPath(entry.path);

    if (!path) {
      return void others.push(entry);
    }

    found.files.push({ ...path, picked, entry, size: entry.size });
    nextParts.add(entry.path.replace(/_\d+(?=\D*$)/, `_${path.part + 1}`));

    if (nextParts.size > 2 * MAX_PARTS) {
      throw new Blocked('too-large');
    }
  });

  // The directory has no checksum, and a last part with a damaged name would be missed without a trace.
  const expected = [...nextParts];

  for (const entry of others) {
    if (expected.some((next) => resemblesPart(entry.path, next))) {
      await checkHeader(source, entry);
    }

    await pace.rest();
  }
}

/** Finds the list files of a pick by name alone. */
export async function findLists(pick: PickedFile[], pace: Pace): Promise<Found> {
  const found: Found = { files: [], somePaths: [] };

  for (const [index, picked] of pick.entries()) {
    const loose = parseListPath(picked.name);

    // The other files of an unpacked export are private, and stay closed.
    if (!loose && pick.length > 1 && /\.(?!zip$)\w+$/i.test(picked.name)) {
      continue;
    }

    await withSource(picked, async (source) => {
      if (loose) {
        found.files.push({ ...loose, picked, entry: null, size: source.size });
      } else if (await isZip(source)) {
        await searchZip(picked, source, found, pace.share(index / pick.length, (index + 1) / pick.length));
      }
    });
  }

  return found;
}
