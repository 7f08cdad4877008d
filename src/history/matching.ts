// Decides which added pairs continue a known follow. A rename keeps the second, so only pairs at the
// same second are ever compared, and names are never compared for likeness.
import { perList, type PerList } from '../exports/types';
import { forEachPaced, type Pace } from '../utils/pace';
import { isDeleted, isListed, latestIn, listedIn, nextFollow, otherList, stands } from './account';
import {
  candidates,
  claim,
  claimByName,
  groupBySecond,
  lonePair,
  renamingFollow,
  startMatching,
  type Group,
  type Matches,
  type Matching,
} from './claims';
import { mergeNamesake, rename } from './identity';
import type { Ledger } from './ledger';
import { Arrival, type Delta, type Follow } from './types';

/** An unclear newcomer that is dropped as an unclear leaver returns may be that account, renamed back. */
function possiblyRenamedBack({ unlisted, names }: Group): Follow[] {
  if (!unlisted.some((follow) => follow.unclear && names.has(follow.name))) {
    return [];
  }

  return unlisted.filter((follow) => follow.endedBy === null && follow.arrival === Arrival.unclear);
}

function claimKnownNames(matching: Matching, group: Group): void {
  claimByName(matching, group, (follow) => follow.name);
  claimByName(matching, group, (follow) => follow.account.name);
}

/** The account followed again, and the other list has had it under that name from before then until now. */
function hasKeptItsName(follow: Follow): boolean {
  const next = nextFollow(follow);
  const twin = listedIn(follow.account, otherList(follow.list));
  return next !== undefined && twin !== undefined && twin.firstSeen < next.firstSeen;
}

function claimUnsharedSecond(matching: Matching, group: Group): void {
  const pair = group.shared ? null : lonePair(group);

  if (pair && !hasKeptItsName(pair.follow)) {
    claim(matching, group, pair.follow, pair.name);
  }
}

/** Each list has one follow and one name left at a shared second, and they tell of the same rename. */
function claimWhereListsAgree(matching: Matching, groups: Group[]): void {
  const proposals = new Map<string, { group: Group; follow: Follow }>();

  for (const group of groups) {
    const pair = lonePair(group);

    if (!pair) {
      continue;
    }

    const other = proposals.get(pair.name);
    proposals.set(pair.name, { group, follow: pair.follow });

    if (other?.follow.account === pair.follow.account) {
      claim(matching, other.group, other.follow, pair.name);
      claim(matching, group, pair.follow, pair.name);
    }
  }
}

function claimRenamesOfOtherList(matching: Matching, group: Group): void {
  claimByName(matching, group, ({ account }) => renamingFollow(matching, account)?.name ?? account.name);
}

/** Whether the other list leaves open that this follow's account has a new name. */
function nameIsOpen({ account, list }: Follow): boolean {
  return !listedIn(account, otherList(list)) && (list === 'following' || !isDeleted(account));
}

/** A name that the other list gives to another account is not the new name of one that was just here. */
function ruleOutTakenNames({ ledger, position }: Matching, group: Group): void {
  if (candidates(group, nameIsOpen).some((follow) => follow.lastSeen !== position - 1)) {
    return;
  }

  for (const name of group.names) {
    if (ledger.listed(otherList(group.list), name)) {
      group.names.delete(name);
    }
  }
}

/** The other list would have shown a rename, had it listed the account as lately, or the new name now. */
function otherListKnows(
  { ledger }: Matching,
  added: PerList<Set<string>>,
  follow: Follow,
  name: string,
): boolean {
  const other = otherList(follow.list);
  const twin = latestIn(follow.account, other);
  const knowsAccount = twin !== undefined && (twin.lastSeen ?? Infinity) >= (follow.lastSeen ?? Infinity);
  return knowsAccount || added[other].has(name) || ledger.listed(other, name) !== undefined;
}

/**
 * Settles a shared second by what is left, where the other list has nothing against it. A follow that ended
 * earlier is not settled so: the name may as well be that of one who was away in every export until now.
 */
function claimByElimination(matching: Matching, group: Group, added: PerList<Set<string>>): void {
  const wasAlone = lonePair(group);

  if (!wasAlone) {
    ruleOutTakenNames(matching, group);
  }

  const pair = wasAlone ?? lonePair(group, nameIsOpen);

  if (pair && stands(pair.follow) && !otherListKnows(matching, added, pair.follow, pair.name)) {
    claim(matching, group, pair.follow, pair.name, true);
  }
}

/** What one list settles can settle more of the other, so this goes on until nothing changes. */
async function settleSharedSeconds(matching: Matching, groups: Group[], pace: Pace): Promise<void> {
  const added = perList((list) => new Set(groups.length > 0 ? matching.delta[list].added.names : []));
  const countNames = (): number => groups.reduce((sum, group) => sum + group.names.size, 0);
  let namesBefore: number;

  do {
    namesBefore = countNames();
    await forEachPaced(groups, pace, (group) => claimRenamesOfOtherList(matching, group));
    claimWhereListsAgree(matching, groups);

    if (countNames() === namesBefore) {
      await forEachPaced(groups, pace, (group) => claimByElimination(matching, group, added));
    }
  } while (countNames() < namesBefore);
}

function leaveUnclear({ ledger, matches, position }: Matching, group: Group): void {
  const pair = lonePair(group);
  const open = pair ? [pair.follow] : candidates(group, nameIsOpen);

  if (open.length === 0) {
    return;
  }

  for (const follow of open) {
    ledger.end(follow, position, true);
  }

  for (const name of group.names) {
    matches[group.list].set(name, 'unclear');
  }
}

async function applyRenames(matching: Matching, pace: Pace): Promise<void> {
  const { ledger, position, renaming } = matching;
  const deciding = [...renaming].filter(([follow]) => renamingFollow(matching, follow.account) === follow);

  await forEachPaced(deciding, pace, ([follow, evidence]) =>
    rename(ledger, follow, { ...evidence, position }),
  );
  await forEachPaced(deciding, pace, ([follow]) => mergeNamesake(ledger, follow));
}

export async function matchBySecond(
  ledger: Ledger,
  delta: Delta,
  position: number,
  pace: Pace,
): Promise<Matches> {
  const matching = startMatching(ledger, delta, position);
  const groups = position > 1 ? await groupBySecond(matching, pace) : [];
  const renamedBack = groups.flatMap(possiblyRenamedBack);
  const open = (): Group[] => groups.filter((group) => group.names.size > 0 && group.unlisted.length > 0);

  await forEachPaced(open(), pace, (group) => claimKnownNames(matching, group));
  await forEachPaced(open(), pace, (group) => claimUnsharedSecond(matching, group));
  await settleSharedSeconds(matching, open(), pace);
  await forEachPaced(open(), pace, (group) => leaveUnclear(matching, group));

  for (const follow of renamedBack.filter((each) => !isListed(each))) {
    ledger.end(follow, position, true);
  }

  await applyRenames(matching, pace);
  return matching.matches;
}
