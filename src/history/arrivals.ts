import { UNDATED, type ListName, type Pairs } from '../exports/types';
import { inBatches, type Pace } from '../utils/pace';
import { followsIn, isListed, otherList } from './account';
import { coveredFrom } from './coverage';
import { releaseListed, resume } from './identity';
import type { Ledger } from './ledger';
import type { Matches } from './matching';
import { Arrival, type ArrivalKind, type Follow, type JudgedSnapshot, type Snapshot } from './types';

type Arrivals = {
  list: ListName;
  appeared: Pairs;
  matches: Matches;
  snapshot: Snapshot;
  earlier: JudgedSnapshot[];
};

/** A follow from before this second would have been in an earlier export, had it not been away or out of range. */
function newFrom(earlier: JudgedSnapshot[], list: ListName): number {
  if (earlier.length === 0) {
    return Infinity;
  }

  const newest = (of: ListName): number => Math.max(...earlier.map((snapshot) => snapshot[of].newest ?? 0));
  return newest(list) || newest(otherList(list));
}

/** Without a date on one side, the name alone joins two follows, unless the new one began after a loss. */
function continuesByName(follow: Follow, since: number, earlier: JudgedSnapshot[]): boolean {
  if (follow.lastSeen === null || (since !== UNDATED && follow.since !== UNDATED)) {
    return false;
  }

  return follow.endedBy === null || since <= earlier[follow.lastSeen - 1].exportedAt;
}

/** Where a follow enters the curve and the trend: at its own second, or else at the export that shows it. */
export function beginningOf({ since, arrival, firstSeen }: Follow, snapshots: Snapshot[]): number {
  const { exportedAt } = snapshots[firstSeen - 1];
  return since === UNDATED || since > exportedAt || arrival === Arrival.unclear ? exportedAt : since;
}

/** Enters the appeared pairs that continue no follow by their second. */
export async function addArrivals(ledger: Ledger, arrivals: Arrivals, pace: Pace): Promise<void> {
  const { list, appeared, snapshot, earlier } = arrivals;
  const { position } = snapshot;
  const matches = arrivals.matches[list];
  const firstNewSecond = newFrom(earlier, list);
  const previous = earlier.at(-1);
  const undatedArrival =
    previous && coveredFrom(previous, previous, list) === UNDATED ? Arrival.new : Arrival.undated;

  function add(name: string, since: number): void {
    const match = matches.get(name);

    if (match === 'continued') {
      return;
    }

    const holder = ledger.holder(name);
    const last = holder && followsIn(holder, list).at(-1);

    if (last && continuesByName(last, since, earlier)) {
      if (since !== UNDATED) {
        last.since = since;
      }

      return resume(ledger, last, name);
    }

    const followedAgain =
      last !== undefined && !isListed(last) && last.endedBy === null && since > last.since;
    let arrival: ArrivalKind = since >= firstNewSecond || followedAgain ? Arrival.new : Arrival.earlier;

    if (since === UNDATED) {
      arrival = undatedArrival;
    }

    if (match === 'unclear') {
      arrival = Arrival.unclear;
    }

    const account = holder ?? ledger.create(name);
    const follow: Follow = {
      account,
      list,
      since,
      name,
      arrival,
      firstSeen: position,
      lastSeen: null,
      endedBy: null,
      unclear: false,
    };

    if (holder) {
      releaseListed(ledger, holder, list);
      ledger.touch(holder);
    }

    // `push` would reserve room for many follows in every account.
    account.follows = holder ? holder.follows.concat(follow) : [follow];
  }

  await inBatches(appeared.names.length, pace, (from, to) => {
    for (let i = from; i < to; i++) {
      add(appeared.names[i], appeared.seconds[i]);
    }
  });
}
