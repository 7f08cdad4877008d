import type { Pace } from '../utils/pace';
import { addEntries } from './entries';
import type { ListFile } from './findLists';
import { readEntries } from './listFile';
import { Blocked } from './problems';
import { emptyList, noPairs, UNDATED, type SideList, type SideListName } from './types';

/** A side list is optional: one that is missing or broken gives no entries, and no problem. */
export async function readSideList(files: ListFile[], name: SideListName, pace: Pace): Promise<SideList> {
  const none: SideList = { ...noPairs(), whole: false };
  const candidates = files.filter((file) => file.list === name);

  // Of two loose files, either may be that of Threads or of another export.
  if (candidates.length !== 1) {
    return none;
  }

  try {
    const entries = await readEntries(candidates[0], pace);

    if (!entries) {
      return none;
    }

    const list = emptyList();
    const skipped = await addEntries(list, entries, pace);
    return {
      names: list.names,
      seconds: list.seconds,
      whole: skipped === 0 && !list.seconds.includes(UNDATED),
    };
  } catch (error) {
    if (error instanceof Blocked) {
      return none;
    }

    throw error;
  }
}
