import type { ExportFacts, ListName, Pairs, PerList } from '../exports/types';

/** A stored export. Its `position` counts from 1 in date order, and is how the history refers to it. */
export type Snapshot = ExportFacts & {
  id: number;
  position: number;
  exportedAt: number;
  importedAt: number;
  /** The user's "I chose All time", which overrules every sign of a cut. */
  allTime: boolean;
};

export type CutSign = 'older-followers-gone' | 'following-starts-earlier' | 'round-range' | 'full-last-part';

/** How far an export reaches, judged against the history before it. */
export type Coverage = {
  /** Why it looks cut short, also when the user has overruled that. */
  signs: CutSign[];
  partial: boolean;
  /** Whether all followers are known once this export is added. */
  complete: boolean;
  startsLater: boolean;
};

/** What the history concluded at a snapshot. The follower count includes those carried forward. */
export type Verdict = Coverage & { standingFollowers: number };

export type JudgedSnapshot = Snapshot & Verdict;

/** The (name, second) pairs that an export lists and the one before did not, and the reverse. */
export type Delta = PerList<{ gone: Pairs; appeared: Pairs }>;

/** How a follow entered the history. The numbers are stored. */
export const Arrival = {
  /** It began before the previous export, and stands at its own date. */
  earlier: 0,
  new: 1,
  /** It may be an old follow under a new name. */
  unclear: 2,
  /** It has no date and need not be new. */
  undated: 3,
} as const;
export type ArrivalKind = (typeof Arrival)[keyof typeof Arrival];

/** One unbroken follow, through any renames and absences. Exports are given by position. */
export type Follow = {
  account: Account;
  list: ListName;
  since: number;
  /** The name that its list last showed. One list can lag behind a rename. */
  name: string;
  arrival: ArrivalKind;
  firstSeen: number;
  /** Null while the latest export lists it. */
  lastSeen: number | null;
  /** The export that shows it gone. Null while it is listed or carried forward. */
  endedBy: number | null;
  /** It ended, but may only have been renamed. */
  unclear: boolean;
};

/** It happened after the export `oldNameSeen`, and shows in the one at `position`. */
export type Rename = { from: string; to: string; oldNameSeen: number; position: number };

export type Account = {
  id: number;
  name: string;
  /** Oldest first. */
  follows: Follow[];
  renames: readonly Rename[];
  /** It differs from what is stored. */
  changed: boolean;
};
