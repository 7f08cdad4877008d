// Writes listings in the layout of a real export.
import { zipSync } from 'fflate';

import { FULL_PART } from '../exports/limits';
import type { PickedFile } from '../exports/types';
import type { Listing, SideListing } from './person';

export const LIST_FOLDER = 'connections/followers_and_following/';

function newestFirst(follows: Record<string, number>): [string, number][] {
  return Object.entries(follows).sort((a, b) => b[1] - a[1]);
}

export function followerEntries(follows: Record<string, number>): object[] {
  return newestFirst(follows).map(([value, timestamp]) => ({
    title: '',
    media_list_data: [],
    string_list_data: [{ href: `https://www.instagram.com/${value}`, value, timestamp }],
  }));
}

/** The shape that the side lists have had since May 2026. */
export function labelledEntries(follows: Record<string, number>): object[] {
  return newestFirst(follows).map(([name, timestamp]) => ({
    timestamp,
    media: [],
    label_values: [
      { label: 'URL', value: '' },
      { label: 'Name', value: 'Some Body' },
      { label: 'Username', value: name },
    ],
  }));
}

/** The list files' contents, by path. */
export function exportFiles(listing: Listing & Partial<SideListing>): Record<string, unknown> {
  const { followers, following, unfollowed, blocked } = listing;
  const files: Record<string, unknown> = {};
  const entries = followerEntries(followers);

  for (let from = 0; from === 0 || from < entries.length; from += FULL_PART) {
    files[`${LIST_FOLDER}followers_${from / FULL_PART + 1}.json`] = entries.slice(from, from + FULL_PART);
  }

  files[`${LIST_FOLDER}following.json`] = {
    relationships_following: newestFirst(following).map(([title, timestamp]) => ({
      title,
      string_list_data: [{ href: `https://www.instagram.com/_u/${title}`, timestamp }],
    })),
  };

  if (unfollowed) {
    files[`${LIST_FOLDER}recently_unfollowed_profiles.json`] = labelledEntries(unfollowed);
  }

  if (blocked) {
    files[`${LIST_FOLDER}blocked_profiles.json`] = labelledEntries(blocked);
  }

  return files;
}

export function exportName(time: number): string {
  return `instagram-sample-${new Date(time * 1000).toISOString().slice(0, 10)}-Ab3dEf7h.zip`;
}

export function fileInMemory(name: string, bytes: Uint8Array): PickedFile {
  const read = async (offset: number, length: number): Promise<Uint8Array> =>
    bytes.subarray(offset, offset + length);
  return { name, open: async () => ({ size: bytes.length, read, close: () => undefined }) };
}

/** Its entries carry no time, so it is dated at noon UTC on the day of `time`, in any time zone. */
export function exportZip(files: Record<string, unknown>, time: number): PickedFile {
  const encoder = new TextEncoder();
  const encoded = Object.entries(files).map(([path, json]) => [path, encoder.encode(JSON.stringify(json))]);
  const bytes = zipSync(Object.fromEntries(encoded), { level: 0, mtime: new Date(1980, 0, 2) });
  return fileInMemory(exportName(time), bytes);
}
