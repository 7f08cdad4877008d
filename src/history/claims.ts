// The state that the passes of `matchBySecond` share, and the one way in which they change it.
import { LISTS, perList, type ListName, type PerList } from '../exports/types';
import { inBatches, type Pace } from '../utils/pace';
import { byLatestListing, isListed, listedIn, otherList } from './account';
import { splitOffSuccessor } from './identity';
import type { Ledger } from './ledger';
import type { Account, Delta, Follow } from './types';

/** The added names and the unlisted follows at one second of one list. */
export type Group = {
  list: ListName;
  names: Set<string>;
  /** Latest first. */
  unlisted: Follow[];
  /** More than one follow has this second. */
  shared: boolean;
};

/** Added names that are not simply newcomers. */
export type Matches = PerList<Map<string, 'continued' | 'unclear'>>;

export type Matching = {
  ledger: Ledger;
  position: number;
  delta: Delta;
  matches: Matches;
  /** Follows that show their account under another name. They are applied last, so names can be swapped. */
  renaming: Map<Follow, { oldNameSeen: number; inferred: boolean }>;
};

export function startMatching(ledger: Ledger, delta: Delta, position: number): Matching {
  return { ledger, position, delta, matches: perList(() => new Map()), renaming: new Map() };
}

/** Oldest first in each list, so that the order of an export's entries decides nothing. */
export async function groupBySecond({ ledger, delta }: Matching, pace: Pace): Promise<Group[]> {
  let groups: Group[] = [];
  await ledger.indexSeconds(pace);

  for (const list of LISTS) {
    const { names, seconds } = delta[list].added;
    const namesAt = new Map<number, Set<string>>();

    await inBatches(names.length, pace, (from, to) => {
      for (let i = from; i < to; i++) {
        if (ledger.knowsSecond(list, seconds[i])) {
          namesAt.set(seconds[i], (namesAt.get(seconds[i]) ?? new Set<string>()).add(names[i]));
        }
      }
    });

    const ascending = Float64Array.from(namesAt.keys()).sort();

    const toGroup = (second: number): Group => {
      const follows = ledger.followsAt(list, second);
      const unlisted = follows.filter((follow) => !isListed(follow)).sort(byLatestListing);
      return { list, names: new Set(namesAt.get(second)), unlisted, shared: follows.length > 1 };
    };

    await inBatches(ascending.length, pace, (from, to) => {
      groups = groups.concat(Array.from(ascending.subarray(from, to), toGroup));
    });
  }

  return groups;
}

/** Where the two lists disagree on the new name, the followers list decides. */
export function renamingFollow({ renaming }: Matching, account: Account): Follow | undefined {
  return LISTS.map((list) => listedIn(account, list)).find((follow) => follow && renaming.has(follow));
}

/** The last export before this one that listed the account. */
function lastListing({ renaming, position }: Matching, account: Account): number {
  const listings = account.follows.map(
    (follow) => renaming.get(follow)?.oldNameSeen ?? follow.lastSeen ?? position - 1,
  );
  return Math.max(...listings);
}

/** Decides that the added name continues the follow. */
export function claim(
  matching: Matching,
  group: Group,
  follow: Follow,
  name: string,
  inferred: boolean = false,
): void {
  const { ledger, position } = matching;
  splitOffSuccessor(ledger, follow);

  // A pair that is back unchanged says nothing against a rename that the other list still shows.
  const lagging = name === follow.name && listedIn(follow.account, otherList(group.list)) !== undefined;

  if (name !== follow.account.name && !lagging) {
    matching.renaming.set(follow, { oldNameSeen: lastListing(matching, follow.account), inferred });
  }

  ledger.relist(follow, name, position);
  group.names.delete(name);
  matching.matches[group.list].set(name, 'continued');
}

export function claimByName(matching: Matching, group: Group, nameOf: (follow: Follow) => string): void {
  for (const follow of group.unlisted) {
    if (!isListed(follow) && group.names.has(nameOf(follow))) {
      claim(matching, group, follow, nameOf(follow));
    }
  }
}

/** Follows that ended earlier come into question only when the missing ones cannot explain the names. */
export function candidates(group: Group, possible: (follow: Follow) => boolean = () => true): Follow[] {
  const unlisted = group.unlisted.filter((follow) => !isListed(follow) && possible(follow));
  const missing = unlisted.filter((follow) => follow.endedBy === null);
  return missing.length >= group.names.size ? missing : unlisted;
}

/** The one follow and the one name that are left in a group, if that is so. */
export function lonePair(
  group: Group,
  possible?: (follow: Follow) => boolean,
): { follow: Follow; name: string } | null {
  const [follow, ...others] = candidates(group, possible);
  const isAlone = group.names.size === 1 && follow && others.length === 0 && !follow.unclear;
  return isAlone ? { follow, name: [...group.names][0] } : null;
}
