// Decides which appeared pairs continue a known follow. A rename keeps the second, so only pairs at
// the same second are ever compared, and names are never compared for likeness.
import { LISTS, perList, UNDATED, type ListName, type PerList } from '../exports/types';
import { forEachPaced, inBatches, type Pace } from '../utils/pace';
import { isDeleted, isListed, listedIn, otherList } from './account';
import { mergeNamesake, rename, resume, splitOffSuccessor } from './identity';
import type { Ledger } from './ledger';
import { Arrival, type Account, type Delta, type Follow } from './types';

/** The appeared names and the absent follows at one second of one list. */
type Group = { list: ListName; names: Set<string>; absent: Follow[] };

/** Appeared names that are not simply newcomers. */
export type Matches = PerList<Map<string, 'continued' | 'unclear'>>;

type Matching = {
  ledger: Ledger;
  position: number;
  matches: Matches;
  /**
   * Follows that show their account under another name, with the last export that had the old one.
   * They are applied last, so that names can be swapped.
   */
  renaming: Map<Follow, number>;
};

async function groupBySecond(ledger: Ledger, delta: Delta, pace: Pace): Promise<Group[]> {
  let groups: Group[] = [];

  for (const list of LISTS) {
    const { names, seconds } = delta[list].appeared;
    const bySecond = new Map<number, Group>();
    await inBatches(names.length, pace, (from, to) => {
      for (let i = from; i < to; i++) {
        if (seconds[i] === UNDATED || !ledger.hasAbsentAt(list, seconds[i])) {
          continue;
        }

        let group = bySecond.get(seconds[i]);

        if (!group) {
          group = { list, names: new Set(), absent: ledger.absentAt(list, seconds[i]) };
          bySecond.set(seconds[i], group);
        }

        group.names.add(names[i]);
      }
    });
    const ascending = Float64Array.from(bySecond.keys()).sort();
    groups = groups.concat(Array.from(ascending).flatMap((second) => bySecond.get(second) ?? []));
  }

  return groups;
}

/** Where the two lists disagree on the new name, the followers list decides. */
function renamingFollow({ renaming }: Matching, account: Account): Follow | undefined {
  const follows = account.follows.filter((follow) => renaming.has(follow));
  return follows.find((follow) => follow.list === 'followers') ?? follows[0];
}

/** The last export before `position` that listed the account. */
function lastListing({ renaming, position }: Matching, account: Account): number {
  return Math.max(
    ...account.follows.map((follow) => renaming.get(follow) ?? follow.lastSeen ?? position - 1),
  );
}

function claim(matching: Matching, group: Group, follow: Follow, name: string): void {
  const { ledger } = matching;
  splitOffSuccessor(ledger, follow);
  // A pair that is back unchanged says nothing against a rename that the other list still shows.
  const lagging = name === follow.name && listedIn(follow.account, otherList(group.list)) !== undefined;

  if (name !== follow.account.name && !lagging) {
    matching.renaming.set(follow, lastListing(matching, follow.account));
  }

  resume(ledger, follow, name);
  group.names.delete(name);
  matching.matches[group.list].set(name, 'continued');
}

function claimByName(matching: Matching, group: Group, nameOf: (follow: Follow) => string): void {
  for (const follow of group.absent) {
    if (group.names.size === 0) {
      return;
    }

    if (!isListed(follow) && group.names.has(nameOf(follow))) {
      claim(matching, group, follow, nameOf(follow));
    }
  }
}

/** Follows that ended earlier come into question only when the missing ones cannot explain the names. */
function candidates(group: Group, possible: (follow: Follow) => boolean): Follow[] {
  const absent = group.absent.filter((follow) => !isListed(follow) && possible(follow));
  const missing = absent.filter((follow) => follow.endedBy === null);
  return missing.length >= group.names.size ? missing : absent;
}

function claimOneToOne(matching: Matching, group: Group, possible: (follow: Follow) => boolean): void {
  if (group.names.size !== 1) {
    return;
  }

  const [only, ...others] = candidates(group, possible);

  if (only && others.length === 0 && !only.unclear) {
    claim(matching, group, only, [...group.names][0]);
  }
}

/** Whether the other list leaves open that this follow's account has a new name. */
function nameIsUnknown({ account, list }: Follow): boolean {
  return !listedIn(account, otherList(list)) && (list === 'following' || !isDeleted(account));
}

function settleByOtherList(matching: Matching, group: Group): void {
  claimByName(matching, group, ({ account }) => renamingFollow(matching, account)?.name ?? account.name);

  // A name that the other list gives to another account is not the new name of one that was just here.
  if (candidates(group, nameIsUnknown).every((follow) => follow.lastSeen === matching.position - 1)) {
    for (const name of group.names) {
      if (matching.ledger.listed(otherList(group.list), name)) {
        group.names.delete(name);
      }
    }
  }

  claimOneToOne(matching, group, nameIsUnknown);
}

function leaveUnclear({ ledger, matches, position }: Matching, group: Group): void {
  const open = group.names.size > 0 ? candidates(group, nameIsUnknown) : [];

  for (const follow of open) {
    ledger.end(follow, position, true);
  }

  if (open.length > 0) {
    for (const name of group.names) {
      matches[group.list].set(name, 'unclear');
    }
  }
}

/** An unclear newcomer that vanishes as an unclear leaver returns may be that account, renamed back. */
function possiblyRenamedBack({ absent, names }: Group): Follow[] {
  if (!absent.some((follow) => follow.unclear && names.has(follow.name))) {
    return [];
  }

  return absent.filter((follow) => follow.endedBy === null && follow.arrival === Arrival.unclear);
}

export async function matchBySecond(
  ledger: Ledger,
  delta: Delta,
  position: number,
  pace: Pace,
): Promise<Matches> {
  const matching: Matching = { ledger, position, matches: perList(() => new Map()), renaming: new Map() };
  const groups = await groupBySecond(ledger, delta, pace);
  const doubtful: Follow[] = [];

  await forEachPaced(groups, pace, (group) => {
    for (const follow of possiblyRenamedBack(group)) {
      doubtful.push(follow);
    }

    claimByName(matching, group, (follow) => follow.name);
    claimByName(matching, group, (follow) => follow.account.name);
    claimOneToOne(matching, group, () => true);
  });

  // What one list settles can settle more of the other, so go on until nothing changes.
  const open = groups.filter((group) => group.names.size > 0);
  const namesLeft = (): number => open.reduce((sum, group) => sum + group.names.size, 0);

  for (let before = Infinity; namesLeft() < before;) {
    before = namesLeft();
    await forEachPaced(open, pace, (group) => settleByOtherList(matching, group));
  }

  await forEachPaced(open, pace, (group) => leaveUnclear(matching, group));

  for (const follow of doubtful) {
    if (!isListed(follow)) {
      ledger.end(follow, position, true);
    }
  }

  const renamed = [...matching.renaming].filter(
    ([follow]) => renamingFollow(matching, follow.account) === follow,
  );
  await forEachPaced(renamed, pace, ([follow, oldNameSeen]) => rename(ledger, follow, oldNameSeen, position));
  await forEachPaced(renamed, pace, ([follow]) => mergeNamesake(ledger, follow));
  return matching.matches;
}
