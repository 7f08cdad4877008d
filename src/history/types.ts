// docs/architecture.md has a glossary of these words.
import type { ExportFacts, ListName, Pairs, PerList, SideListName } from '../exports/types';

/** The user's answer to "Is that all of them?". `allFiles` is the yes where a file seems to be missing. */
export const ANSWERS = ['allTime', 'allFiles', 'notSure'] as const;
export type Answer = (typeof ANSWERS)[number];

/** What the user may decide about an export. */
export type Choices = {
  exportedAt: number;
  /** The user has chosen the day. */
  dateSet: boolean;
  answer: Answer | null;
};

/** A stored export. Its `position` counts from 1 in date order, and is how the history refers to it. */
export type Snapshot = ExportFacts &
  Choices & {
    id: number;
    position: number;
    importedAt: number;
    /** Every entry of its list of unfollows after this time was kept. Null if it had no whole list. */
    unfollowsKeptAfter: number | null;
  };

/** The first and the last few seconds of some follows, each from the outside inwards. */
export type Extremes = { oldest: number[]; newest: number[] };

/** All that the rules on date ranges need to know of an export's lists. */
export type Outline = PerList<Extremes>;

/** The seconds in which an export that may be cut short lists every follow. Null is an open end. */
export type Range = { from: number | null; to: number | null };

export type DoubtCause =
  | 'missingFile'
  | 'lastYear'
  | 'lastThreeYears'
  | 'olderDropped'
  | 'followsOlder'
  | 'newerDropped'
  | 'followsNewer'
  | 'recentStart';

/** How far an export reaches, judged against those before it. */
export type Coverage = {
  /** Why it may be cut short, also when the user has confirmed it. */
  doubt: DoubtCause | null;
  /** It is in doubt, and not confirmed. */
  partial: boolean;
  range: PerList<Range>;
  /** Whether every follow of the list is known once this export is added, if only from earlier ones. */
  complete: PerList<boolean>;
  /** This export alone shows who follows and who does not. */
  checked: boolean;
  /** It lists everybody who has followed since the previous export. */
  reachesBack: boolean;
  startsLater: boolean;
  tooSmallToJudge: boolean;
  /** Of the followers who stand after it. */
  standing: Extremes;
};

/** What the history concluded at a snapshot. `followerCount` includes the `carried` followers. */
export type Verdict = Coverage & { followerCount: number; carried: number };

export type JudgedSnapshot = Snapshot & Verdict & { outline: Outline };

/** The pairs that the previous export lists and this one does not, and the reverse. */
export type Delta = PerList<{ dropped: Pairs; added: Pairs }>;

/** The kept entries of an export's side lists: when the user unfollowed or blocked each name. */
export type OwnActions = Record<SideListName, Map<string, number>>;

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

/** Exports that did not list a follow which `backAt` lists again. `endedBy` is null if it was carried. */
export type Gap = { endedBy: number | null; backAt: number };

/** What the user did after the follow was last listed. */
export type Explanation = Partial<Record<SideListName, number>>;

/** One unbroken follow, through any renames and gaps. Exports are given by position. */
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
  /** The export that shows its end. Null while it is listed or carried. */
  endedBy: number | null;
  /** It ended, but may only have been renamed. */
  unclear: boolean;
  gaps: readonly Gap[];
  explanation: Explanation | null;
};

/** A follow that has ended, with the positions that it then has. */
export type EndedFollow = Follow & { lastSeen: number; endedBy: number };

/** It happened after the export `oldNameSeen`, and shows in the one at `position`. */
export type Rename = {
  from: string;
  to: string;
  oldNameSeen: number;
  position: number;
  /** It rests on a second that other follows share, and the other list says nothing. */
  inferred: boolean;
};

export type Account = {
  id: number;
  name: string;
  /** Oldest first. */
  follows: Follow[];
  renames: readonly Rename[];
  /** Set while its settled follows are left out: the place among all of each follow that was loaded. */
  loadedSeqs?: number[];
  /** It differs from what is stored. */
  changed: boolean;
};

/** Something happened after one time and by another. */
export type Span = { after: number; by: number };
