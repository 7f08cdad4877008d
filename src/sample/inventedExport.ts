// Writes listings in the layout of a real export.
import { FULL_PART } from '../exports/limits';
import type { PickedFile } from '../exports/types';
import type { Listing } from './simulation';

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

/** The list files' contents, by path. */
export function exportFiles({ followers, following }: Listing): Record<string, unknown> {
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
