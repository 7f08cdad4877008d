import type { ListName } from '../exports/types';
import type { Account, Follow } from './types';

export function isDeletedName(name: string): boolean {
  return name.startsWith('__deleted__');
}

export function isListed(follow: Follow): boolean {
  return follow.lastSeen === null;
}

export function isDeleted({ follows }: Account): boolean {
  let deleted = false;

  for (let i = 0; i < follows.length; i++) {
    if (isDeletedName(follows[i].name)) {
      deleted = true;
    } else if (follows[i].lastSeen === null) {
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

export function listedIn(account: Account, list: ListName): Follow | undefined {
  return account.follows.find((follow) => follow.list === list && isListed(follow));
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
