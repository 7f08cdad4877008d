import type { ListName } from '../exports/types';
import type { Account, EndedFollow, Follow } from './types';

export const DELETED_PREFIX = '__deleted__';

export function isDeletedName(name: string): boolean {
  return name.startsWith(DELETED_PREFIX);
}

export function isListed(follow: Follow): boolean {
  return follow.lastSeen === null;
}

/** A follow stands while it is listed or carried. */
export function stands(follow: Follow | undefined): boolean {
  return follow?.endedBy === null;
}

export function hasEnded(follow: Follow): follow is EndedFollow {
  return follow.endedBy !== null;
}

/** The one definition of a loss: a follower's follow that has certainly ended. */
export function isLoss(follow: Follow | undefined): follow is EndedFollow & { unclear: false } {
  return follow?.list === 'followers' && follow.endedBy !== null && !follow.unclear;
}

export function isDeleted({ follows }: Account): boolean {
  let deleted = false;

  for (let i = follows.length - 1; i >= 0; i--) {
    if (isDeletedName(follows[i].name)) {
      deleted = true;
    } else if (isListed(follows[i])) {
      return false;
    }
  }

  return deleted;
}

export function otherList(list: ListName): ListName {
  return list === 'followers' ? 'following' : 'followers';
}

export function followsIn(account: Account, list: ListName): Follow[] {
  return account.follows.filter((follow) => follow.list === list);
}

/** The account's latest follow in a list. No earlier one stands. */
export function latestIn({ follows }: Account, list: ListName): Follow | undefined {
  for (let i = follows.length - 1; i >= 0; i--) {
    if (follows[i].list === list) {
      return follows[i];
    }
  }

  return undefined;
}

export function listedIn(account: Account, list: ListName): Follow | undefined {
  const follow = latestIn(account, list);
  return follow && isListed(follow) ? follow : undefined;
}

/** The follow that the same account began next in the same list. */
export function nextFollow(follow: Follow): Follow | undefined {
  const { follows } = follow.account;
  return follows.slice(follows.lastIndexOf(follow) + 1).find((other) => other.list === follow.list);
}

/** Past follows that no rule reads or changes unless it revises the account, so that a step can do without. */
export function settledFollows(account: Account): Follow[] {
  const { follows } = account;

  if (follows.length < 2 || follows.some(({ name }) => isDeletedName(name))) {
    return [];
  }

  const theirs = latestIn(account, 'followers');
  const mine = latestIn(account, 'following');
  const lastSeen = theirs?.lastSeen ?? Infinity;

  // A follow of the user's that outlasted theirs still helps to explain why they are gone.
  return follows.filter(
    (follow) => follow !== theirs && follow !== mine && hasEnded(follow) && follow.endedBy <= lastSeen,
  );
}

/** Latest first, and without the name that it has again now. */
export function formerNames({ name, renames }: Account): string[] {
  return [...new Set(renames.map((rename) => rename.from).reverse())].filter((former) => former !== name);
}

/** Breaks ties, so that the order of an export's entries never decides anything. */
function byListAndName(a: Follow, b: Follow): number {
  const [first, second] = a.list === b.list ? [a.name, b.name] : [a.list, b.list];
  return Number(first > second) - Number(first < second);
}

/** Orders follows by how lately an export listed them, latest first. */
export function byLatestListing(a: Follow, b: Follow): number {
  const latest = Number.MAX_SAFE_INTEGER;
  return (
    (b.lastSeen ?? latest) - (a.lastSeen ?? latest) ||
    b.since - a.since ||
    b.firstSeen - a.firstSeen ||
    byListAndName(a, b)
  );
}
