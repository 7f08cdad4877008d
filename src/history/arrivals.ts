import { UNDATED, type ListName, type Pairs } from '../exports/types';
import { inBatches, type Pace } from '../utils/pace';
import { isListed, latestIn, otherList } from './account';
import type { Matches } from './claims';
import { covers } from './coverage';
import { releaseListed } from './identity';
import type { Ledger } from './ledger';
import {
  Arrival,
  type ArrivalKind,
  type Follow,
  type Gap,
  type JudgedSnapshot,
  type Snapshot,
} from './types';

type Arrivals = { list: ListName; added: Pairs; matches: Matches; earlier: JudgedSnapshot[] };

/** Newcomers that no second can tell from a renamed follow. */
export type Unplaced = { undated: Follow[]; anyEarlier: boolean };

export const NO_GAPS: readonly Gap[] = [];

/** Says how a follow that is first seen at this second entered the history. */
function arrivalRule(earlier: JudgedSnapshot[], list: ListName): (since: number) => ArrivalKind {
  const previous = earlier.at(-1);

  if (!previous) {
    return (since) => (since === UNDATED ? Arrival.undated : Arrival.earlier);
  }

  const newestIn = (of: ListName): number => Math.max(...earlier.map((snapshot) => snapshot[of].newest ?? 0));
  const newestSeen = newestIn(list) || newestIn(otherList(list));

  return (since) => {
    const wasCovered = covers(previous.range[list], since);

    if (since === UNDATED) {
      return wasCovered ? Arrival.new : Arrival.undated;
    }

    // An older follow would have been in an earlier export, had it not been away or out of range.
    const isNew = since >= newestSeen && (wasCovered || since > previous.exportedAt);
    return isNew ? Arrival.new : Arrival.earlier;
  };
}

/** Without a date on one side, the name alone joins two follows, unless the new one began after an end. */
function continuesByName(follow: Follow, since: number, earlier: JudgedSnapshot[]): boolean {
  if (follow.lastSeen === null || (since !== UNDATED && follow.since !== UNDATED)) {
    return false;
  }

  return since <= earlier[follow.lastSeen - 1].exportedAt;
}

/** Where a follow enters the curve and the trend: at its own second, or else at the export that shows it. */
export function startOf({ since, arrival, firstSeen }: Follow, snapshots: Snapshot[]): number {
  const { exportedAt } = snapshots[firstSeen - 1];
  return since === UNDATED || since > exportedAt || arrival === Arrival.unclear ? exportedAt : since;
}

/** Whether the trend counts the follow as new, in the period of its own second. */
export function hasOwnStart({ since, arrival }: Follow): boolean {
  return since !== UNDATED && (arrival === Arrival.earlier || arrival === Arrival.new);
}

/** Enters the added pairs that continue no follow by their second. */
export async function addArrivals(ledger: Ledger, arrivals: Arrivals, pace: Pace): Promise<Unplaced> {
  const { list, added, earlier } = arrivals;
  const position = earlier.length + 1;
  const matches = arrivals.matches[list];
  const arrivalAt = arrivalRule(earlier, list);
  const unplaced: Unplaced = { undated: [], anyEarlier: false };

  function continueByName(follow: Follow, name: string, since: number): void {
    if (since !== UNDATED) {
      follow.since = since;
      follow.arrival = follow.arrival === Arrival.undated ? Arrival.earlier : follow.arrival;
      ledger.noteSecond(follow);
    }

    ledger.relist(follow, name, position);
  }

  function add(name: string, since: number): void {
    const match = matches.get(name);

    if (match === 'continued') {
      return;
    }

    const holder = ledger.holder(name);
    const last = holder && latestIn(holder, list);

    if (last && continuesByName(last, since, earlier)) {
      return continueByName(last, name, since);
    }

    const followedAgain =
      last !== undefined && !isListed(last) && last.endedBy === null && since > last.since;
    const arrival = followedAgain ? Arrival.new : arrivalAt(since);

    const follow: Follow = {
      account: holder ?? ledger.create(name),
      list,
      since,
      name,
      arrival: match === 'unclear' ? Arrival.unclear : arrival,
      firstSeen: position,
      lastSeen: null,
      endedBy: null,
      unclear: false,
      gaps: NO_GAPS,
      explanation: null,
    };

    if (holder) {
      releaseListed(ledger, holder, list);
      ledger.touch(holder);
    }

    // A follow that began before the previous export can make an earlier loss a follow-unfollow.
    if (holder && since < (earlier.at(-1)?.exportedAt ?? UNDATED)) {
      ledger.revise(holder);
    }

    // `push` would reserve room for many follows in every account.
    follow.account.follows = holder ? holder.follows.concat(follow) : [follow];
    ledger.noteSecond(follow);

    if (since === UNDATED) {
      unplaced.undated.push(follow);
    } else if (arrival === Arrival.earlier) {
      unplaced.anyEarlier = true;
    }
  }

  await inBatches(added.names.length, pace, (from, to) => {
    for (let i = from; i < to; i++) {
      add(added.names[i], added.seconds[i]);
    }
  });

  return unplaced;
}
