import type { Problem } from './problems';

export const LISTS = ['followers', 'following'] as const;
export type ListName = (typeof LISTS)[number];
export type PerList<T> = Record<ListName, T>;

export function perList<T>(make: (list: ListName) => T): PerList<T> {
  return { followers: make('followers'), following: make('following') };
}

/** The `since` of a follow whose entry has no usable time. */
export const UNDATED = 0;

/** Follows as two parallel arrays, which take far less time and memory than an object each. */
export type Pairs = { names: string[]; seconds: number[] };

/** One list of one export. Each name stands in it once. */
export type FollowList = Pairs & { indexOf: Map<string, number> };

export type OpenFile = {
  size: number;
  read(offset: number, length: number): Promise<Uint8Array>;
  close(): void;
};

export type PickedFile = { name: string; open(): Promise<OpenFile> };

/** `oldest` and `newest` are null when no entry is dated. */
export type ListFacts = { count: number; oldest: number | null; newest: number | null };

/** What an export says of itself. It never changes, and is stored with the snapshot. */
export type ExportFacts = PerList<ListFacts> & {
  /** The export's date as read, before any correction. */
  fileDate: number;
  dateEstimated: boolean;
  fileHash: string;
  skipped: number;
  /** How many followed accounts are over 30 days older than the oldest follower. */
  headStart: number;
  /** The files were loose and the last followers part was full, so another may not have been picked. */
  endsOnFullPart: boolean;
};

export type CheckedExport = { facts: ExportFacts; lists: PerList<FollowList> };

/** The list files that were found, by base name. */
export type Contents = { parts: PerList<string[]>; format: 'json' | 'html' | null };

export type Reading = Contents &
  ({ checked: CheckedExport; blocker?: undefined } | { checked?: undefined; blocker: Problem });
