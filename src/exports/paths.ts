import type { Problem } from './problems';
import type { ListName, SideListName } from './types';

export type ListPath = {
  list: ListName | SideListName;
  part: number;
  html: boolean;
  folder: string;
  baseName: string;
};

const LIST_FILE = /^(followers|following)(?:_(\d+))?\.(json|html?)$/;
const SIDE_LIST_FILE = /^(?:recently_(unfollowed)|blocked)_(?:profiles|accounts)\.json$/;

// How browsers, phones and desktops mark a copy, in the app's six languages.
const COPY = '(?:copy|kopie|kopia|c(?:o|ó|o\u0301)pia)';
const COPY_PREFIX = new RegExp(`^(?:${COPY}(?: \\(\\d+\\))?(?: (?:of|von|de|di|pliku))? )+`);
const COPY_SUFFIX = new RegExp(` ?\\(\\d+\\)|[ -]\\d+|[ _–—-]+\\(?${COPY}\\)?`, 'g');
const ADDED_ENDING = /(\.json|\.html?)(?:\.json|\.txt)+$/;

// A list that was renamed, and one that has lost or changed its ending.
const OTHER_NAME = /^(?!\._|.*hashtags).*follow(ers|ing).*\.(json|txt)$/i;
const OTHER_ENDING = /^(followers_\d+|following)(\.json\.(?!zip$)\w+)?$/;

/** Threads and Facebook keep files of the same names in these folders. */
const OTHER_FOLDER = /(^|\/)(__macosx\/.*|threads|connections\/followers|friends_and_followers)$/;
const FACEBOOK = /(^|\/)facebook-|your_facebook_activity|connections\/(followers|friends)\/|friends_and_/i;
const MEDIA = /(^|\/)(media|your_instagram_activity|messages)\//i;
const LONGEST_FILE_NAME = 255;

function withoutCopyMarks(baseName: string): string {
  const name = baseName.slice(0, LONGEST_FILE_NAME).toLowerCase();
  return name.replace(COPY_PREFIX, '').replace(COPY_SUFFIX, '').replace(ADDED_ENDING, '$1');
}

export function parseListPath(path: string): ListPath | null {
  const folders = path.split(/[\\/]/).filter((segment) => segment !== '' && segment !== '.');
  const baseName = folders.pop() ?? '';
  const folder = folders.join('/').toLowerCase();

  if (OTHER_FOLDER.test(folder)) {
    return null;
  }

  const name = withoutCopyMarks(baseName);
  const main = LIST_FILE.exec(name);

  if (main) {
    const list = main[1] === 'followers' ? 'followers' : 'following';
    return { list, part: Number(main[2] ?? 1), html: main[3] !== 'json', folder, baseName };
  }

  const side = SIDE_LIST_FILE.exec(name);
  return side && { list: side[1] ? 'unfollowed' : 'blocked', part: 1, html: false, folder, baseName };
}

/** A picked file that seems to be one of the two lists, under a name that does not say so for certain. */
export function isRenamedList(fileName: string): boolean {
  return OTHER_NAME.test(fileName) || OTHER_ENDING.test(withoutCopyMarks(fileName));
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

/** Says what a picked file without lists seems to be, from its name and some paths inside it. */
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
