import type { Sha256 } from '../utils/digest';
import type { Pace } from '../utils/pace';
import { dateExport } from './exportDate';
import type { ListFile } from './findLists';
import { FULL_PART } from './limits';
import { describeList, hashLists } from './listFacts';
import { Blocked } from './problems';
import { readLists } from './readLists';
import { readSideList } from './readSideList';
import { LISTS, perList, type CheckedExport, type PerList, type Reading } from './types';

export type ReadOptions = { sha256: Sha256; now: number; pace: Pace };

async function check(
  files: ListFile[],
  parts: PerList<ListFile[]>,
  pickHasGaps: boolean,
  { sha256, now, pace }: ReadOptions,
): Promise<CheckedExport> {
  const { followers, following } = await readLists(parts, pace.share(0, 0.95));
  const lists = { followers: followers.list, following: following.list };

  const ending = pace.share(0.95, 1);
  const described = {
    followers: { ...(await describeList(lists.followers, now, ending)), skipped: followers.skipped },
    following: { ...(await describeList(lists.following, now, ending)), skipped: following.skipped },
  };

  const zipped = [...parts.followers, ...parts.following].filter((file) => file.entry);
  const names = zipped.flatMap((file) => [file.picked.name, file.folder]);
  const entryTime = Math.max(0, ...zipped.map((file) => file.entry?.time ?? 0)) || null;
  const lastPartIsFull = followers.partSizes.get(followers.partSizes.size) === FULL_PART;
  const beside = files.filter((file) => file.folder === parts.followers[0].folder);

  return {
    lists,
    sideLists: {
      unfollowed: await readSideList(beside, 'unfollowed', ending),
      blocked: await readSideList(beside, 'blocked', ending),
    },
    facts: {
      ...described,
      ...dateExport(names, entryTime, described, now),
      fileHash: await hashLists(lists, sha256, ending),
      endsOnFullPart: lastPartIsFull && (zipped.length === 0 || pickHasGaps),
    },
  };
}

/**
 * Turns the files of one export into two checked lists, or the problem that blocks it. A pick has gaps when
 * one of its files was refused, which may have held a further part.
 */
export async function readExport(
  files: ListFile[],
  pickHasGaps: boolean,
  options: ReadOptions,
): Promise<Reading> {
  const all = perList((list) => files.filter((file) => file.list === list).sort((a, b) => a.part - b.part));
  const json = perList((list) => all[list].filter((file) => !file.html));
  const isHtml = LISTS.some((list) => all[list].length > 0 && json[list].length === 0);

  const contents = {
    fileName: [...all.followers, ...all.following][0].picked.name,
    format: isHtml ? 'html' : 'json',
    parts: perList((list) => [...new Set((isHtml ? all : json)[list].map((file) => file.baseName))]),
  } as const;

  if (isHtml) {
    return { ...contents, blocker: { kind: 'html' } };
  }

  try {
    return { ...contents, checked: await check(files, json, pickHasGaps, options) };
  } catch (error) {
    if (error instanceof Blocked) {
      return { ...contents, blocker: error.problem };
    }

    throw error;
  }
}
