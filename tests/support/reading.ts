// What the reader makes of a pick, in a form that a test can state.
import { sha256 } from '../../scripts/node/platform';
import { readPick } from '../../src/exports/readPick';
import { LIST_FOLDER } from '../../src/sample/inventedExport';
import { createPace } from '../../src/utils/pace';
import { ONE, PART_1, SMALL_FILES, zipFile, zipped } from './exports';
import { NOW } from './history';

export const asRecord = ({ names, seconds }) =>
  Object.fromEntries(names.map((name, i) => [name, seconds[i]]));

/** The two lists as times by name, or the problem that blocks them. */
export const listsOf = ({ checked, blocker }) =>
  blocker ?? { followers: asRecord(checked.lists.followers), following: asRecord(checked.lists.following) };

/** Like `readAll`, for files that the test opens itself. */
export const readFiles = (files) => readPick(files, { sha256, now: NOW, pace: createPace() });

export const mapFiles = (change) =>
  Object.fromEntries(Object.entries(SMALL_FILES).map(([path, json]) => change(path, json)));
export const moved = (folder) => mapFiles((path, json) => [path.replace(LIST_FOLDER, folder), json]);
export const withFollowers = (content, options?) =>
  zipped(ONE, { ...SMALL_FILES, [PART_1]: content }, options);

/** A ZIP whose bytes `patch` has changed. It is told where the first directory record starts. */
export function patched(patch, options = {}) {
  const file = zipFile(ONE, SMALL_FILES, options);
  patch(file.bytes, file.bytes.indexOf('PK\x01\x02'));
  return [file];
}
