import type { Sha256 } from '../utils/digest';
import type { Pace } from '../utils/pace';
import { dateExport } from './exportDate';
import { findLists, type ListFile } from './findLists';
import { FULL_PART } from './limits';
import { countHeadStart, describeList, hashLists } from './listFacts';
import { guessContents } from './paths';
import { Blocked } from './problems';
import { readLists } from './readLists';
import { LISTS, perList, type CheckedExport, type Contents, type PickedFile, type Reading } from './types';

type ReadOptions = { sha256: Sha256; now: number; pace: Pace };

async function check(files: ListFile[], { sha256, now, pace }: ReadOptions): Promise<CheckedExport> {
  const { lists, partSizes, skipped } = await readLists(files, pace.share(0.05, 0.95));
  const ending = pace.share(0.95, 1);
  const described = {
    followers: await describeList(lists.followers, now, ending),
    following: await describeList(lists.following, now, ending),
  };
  const zipped = files.filter((file) => file.entry);
  const names = zipped.flatMap((file) => [file.picked.name, file.folder]);
  const entryTime = Math.max(0, ...zipped.map((file) => file.entry?.time ?? 0)) || null;
  const followersAreLoose = !zipped.some((file) => file.list === 'followers');

  return {
    lists,
    facts: {
      ...described,
      ...dateExport(names, entryTime, described, now),
      fileHash: await hashLists(lists, sha256, ending),
      skipped,
      headStart: countHeadStart(lists.following, described.followers.oldest),
      endsOnFullPart: followersAreLoose && partSizes.followers.get(partSizes.followers.size) === FULL_PART,
    },
  };
}

/** Turns one pick into two checked lists, or the problem that blocks it. Rejects only when cancelled. */
export async function readExport(pick: PickedFile[], options: ReadOptions): Promise<Reading> {
  const contents: Contents = { parts: perList(() => []), format: null };

  try {
    const { files, somePaths } = await findLists(pick, options.pace.share(0, 0.05));
    const fileNames = pick.map((file) => file.name);

    if (files.length === 0) {
      throw new Blocked(guessContents(fileNames, somePaths));
    }

    files.sort((a, b) => a.part - b.part);
    const json = files.filter((file) => !file.html);
    const html = LISTS.some(
      (list) => files.some((file) => file.list === list) && !json.some((file) => file.list === list),
    );
    contents.format = html ? 'html' : 'json';
    contents.parts = perList((list) => [
      ...new Set((html ? files : json).filter((file) => file.list === list).map((file) => file.baseName)),
    ]);

    if (html) {
      throw new Blocked('html');
    }

    return { ...contents, checked: await check(json, options) };
  } catch (error) {
    if (error instanceof Blocked) {
      return { ...contents, blocker: error.problem };
    }

    throw error;
  }
}
