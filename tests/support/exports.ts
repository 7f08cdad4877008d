// Invented exports, as real ZIPs.
import { zipBytes, encodeFile } from '../../scripts/node/zipWriter';
import {
  exportFiles,
  exportName,
  fileInMemory,
  followerEntries,
  LIST_FOLDER,
} from '../../src/sample/inventedExport';
import { DAY, HOUR } from '../../src/utils/time';

export const PART_1 = `${LIST_FOLDER}followers_1.json`;
export const FOLLOWING = `${LIST_FOLDER}following.json`;

export const at = (day, clock = '12:00:00') => Date.parse(`${day}T${clock}Z`) / 1000;

export const crowd = (prefix, count, start = '2019-01-01', step = DAY) =>
  Object.fromEntries(Array.from({ length: count }, (_, i) => [`${prefix}${i}`, at(start) + i * step]));

export const without = (record, ...keys) =>
  Object.fromEntries(Object.entries(record).filter(([key]) => !keys.includes(key)));

export const files = (followers, following) => exportFiles({ followers, following });

/** A file is `{ name, bytes }`, and a pick is an array of them. The true time goes into the UT field. */
export function zipFile(day, contents, { name = exportName(at(day)), ...options } = {}) {
  return { name, bytes: zipBytes(contents, { clock: at(day) - 8 * HOUR, unixTime: at(day), ...options }) };
}

export const zipped = (day, contents, options?) => [zipFile(day, contents, options)];
export const exported = (day, followers, following) => zipped(day, files(followers, following));

export const loose = (contents) =>
  Object.entries(contents).map(([path, content]) => ({
    name: path.split('/').pop(),
    bytes: encodeFile(content),
  }));

export const picked = (pick) => pick.map(({ name, bytes }) => fileInMemory(name, bytes));

export const [ONE, TWO, THREE, FOUR] = ['2026-03-04', '2026-03-11', '2026-03-18', '2026-03-25'];
export const [T, U, V] = [at('2024-05-05'), at('2024-06-06'), at('2024-07-07')];
export const STEADY = crowd('steady', 30);
/** Thirty follows from 1 April 2025 to 16 January 2026: all that a range of the last year leaves. */
export const RECENT = crowd('recent', 30, '2025-04-01', 10 * DAY);

/** An export with these follows beside thirty mutuals who never change. */
export const on = (day, followers = {}, following = {}) =>
  exported(day, { ...STEADY, ...followers }, { ...STEADY, ...following });

const sideList = (wrapper, times) => ({ [wrapper]: followerEntries(times) });

/** The user's own lists of unfollows and blocks, to go beside `files`. Each takes times by name. */
export const unfollows = (times) => ({
  [`${LIST_FOLDER}recently_unfollowed_profiles.json`]: sideList('relationships_unfollowed_users', times),
});
export const blocks = (times) => ({
  [`${LIST_FOLDER}blocked_profiles.json`]: sideList('relationships_blocked_users', times),
});

/** 3 followers and 5 followed, of whom 2 are mutual. */
export const SMALL = {
  followers: { ann: at('2020-01-05'), 'bo.b': at('2021-06-01'), fan: at('2023-02-02') },
  following: {
    ann: at('2020-01-06'),
    'bo.b': at('2021-05-30'),
    star: at('2022-01-01'),
    club_1: at('2024-04-04'),
    '00731': at('2025-05-05'),
  },
};
export const SMALL_FILES = exportFiles(SMALL);
