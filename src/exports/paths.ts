import type { Problem } from './problems';
import type { ListName } from './types';

export type ListPath = { list: ListName; part: number; html: boolean; folder: string; baseName: string };

const LIST_FILE = /^(followers|following)(?:_(\d+))?(?: ?\(\d+\))*\.(json|html?)$/i;
/** Threads and Facebook keep files of the same names in these folders. */
const OTHER_FOLDER = /(^|\/)(__macosx\/.*|threads|connections\/followers|friends_and_followers)$/;
const FACEBOOK = /(^|\/)facebook-|your_facebook_activity|connections\/(followers|friends)\/|friends_and_/i;
const MEDIA = /(^|\/)(media|your_instagram_activity|messages)\//i;

export function parseListPath(path: string): ListPath | null {
  const folders = path.split(/[\\/]/).filter((segment) => segment !== '' && segment !== '.');
  const baseName = folders.pop() ?? '';
  const match = LIST_FILE.exec(baseName);
  const folder = folders.join('/').toLowerCase();

  if (!match || OTHER_FOLDER.test(folder)) {
    return null;
  }

  return {
    list: match[1].toLowerCase() === 'followers' ? 'followers' : 'following',
    part: Number(match[2] ?? 1),
    html: match[3].toLowerCase() !== 'json',
    folder,
    baseName,
  };
}

/** A quick filter for a large directory. A list's path passes even with one byte damaged. */
export function mayBeList(path: string): boolean {
  const lower = path.toLowerCase();
  return lower.includes('follow') || lower.endsWith('.json');
}

/** Whether `path` could be the path of another part of the list at `listPath`, with one byte damaged. */
export function resemblesPart(path: string, listPath: string): boolean {
  if (path.length !== listPath.length) {
    return false;
  }

  let differences = 0;

  for (let i = 0; i < path.length; i++) {
    if (path[i] !== listPath[i]) {
      differences++;
    }
  }

  return differences <= 4;
}

/** Says what a pick without lists seems to be, from the picked files' names and some paths inside them. */
export function guessContents(fileNames: string[], innerPaths: string[]): Problem['kind'] {
  const paths = innerPaths.map((path) => path.replace(/\\/g, '/'));

  if ([...fileNames, ...paths].some((path) => FACEBOOK.test(path))) {
    return 'facebook';
  }

  if (paths.some((path) => /\.zip$/i.test(path))) {
    return 'nested-zip';
  }

  return paths.some((path) => MEDIA.test(path)) ? 'media-only' : 'not-an-export';
}
