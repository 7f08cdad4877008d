import type { Problem } from './problems';

export const LISTS = ['followers', 'following'] as const;
export type ListName = (typeof LISTS)[number];
export type PerList<T> = Record<ListName, T>;

export function perList<T>(make: (list: ListName) => T): PerList<T> {
  return { followers: make('followers'), following: make('following') };
}

/** The user's own recent unfollows, and their blocks. */
export const SIDE_LISTS = ['unfollowed', 'blocked'] as const;
export type SideListName = (typeof SIDE_LISTS)[number];

/** The `since` of a follow whose entry has no usable time. */
export const UNDATED = 0;

/** Follows as two parallel arrays, which take far less time and memory than an object each. */
export type Pairs = { names: string[]; seconds: number[] };

export function noPairs(): Pairs {
  return { names: [], seconds: [] };
}

/** One list of one export. Each name stands in it once. */
export type FollowList = Pairs & { indexOf: Map<string, number> };

export function emptyList(): FollowList {
  return { ...noPairs(), indexOf: new Map() };
}

/** It is not `whole` if its file is missing or broken, or an entry lacks its name or time. */
export type SideList = Pairs & { whole: boolean };

export type OpenFile = {
  size: number;
  read(offset: number, length: number): Promise<Uint8Array>;
  close(): void;
};

export type PickedFile = { name: string; open(): Promise<OpenFile> };

/** `oldest` and `newest` are null when no entry is dated. `skipped` entries could not be read. */
export type ListFacts = { count: number; oldest: number | null; newest: number | null; skipped: number };

/** What an export says of itself. It never changes, and is stored with the snapshot. */
export type ExportFacts = PerList<ListFacts> & {
  /** The export's date as read, before any correction. */
  fileDate: number;
  dateEstimated: boolean;
  /** Noon UTC of the day in the name of its ZIP or folder. */
  namedDate: number | null;
  fileHash: string;
  /** The last followers part was full, and a further one may have been left out of the pick. */
  endsOnFullPart: boolean;
};

export type CheckedExport = {
  facts: ExportFacts;
  lists: PerList<FollowList>;
  sideLists: Record<SideListName, SideList>;
};

/** What was found of one export: the picked file that holds it, and its list files by base name. */
export type Contents = { fileName: string; parts: PerList<string[]>; format: 'json' | 'html' | null };

export type Reading = Contents &
  ({ checked: CheckedExport; blocker?: undefined } | { checked?: undefined; blocker: Problem });
