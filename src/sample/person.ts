// The truth about invented people, and the part of it that an export shows.
import { LISTS, SIDE_LISTS, type PerList, type SideListName } from '../exports/types';
import { DAY } from '../utils/time';

export type Person = {
  /** Oldest first. No name is ever used by two people. */
  names: string[];
  since: PerList<number | null>;
  /** A deactivated account is `away`, and in no list. A deleted one stays in the following list alone. */
  state: 'active' | 'away' | 'deleted';
  /** When the user last unfollowed or blocked them. */
  ownActions: Partial<Record<SideListName, number>>;
};

/** Names with their seconds, as an export would list them. */
export type Listing = PerList<Record<string, number>>;
export type SideListing = Record<SideListName, Record<string, number>>;

/** The date range that the user asked for. All time has neither end. */
export type DateRange = { from?: number; to?: number };

/** Until then a date range cut the following list too. */
const OCTOBER_2025 = Date.UTC(2025, 9, 1) / 1000;
const UNFOLLOWS_REACH = 60 * DAY;

export function listingOf(people: Person[], now: number, range: DateRange = {}): Listing & SideListing {
  const { from = -Infinity, to = Infinity } = range;
  const inRange = (second: number): boolean => second >= from && second <= to;
  const listing: Listing & SideListing = { followers: {}, following: {}, unfollowed: {}, blocked: {} };

  const shows = {
    followers: inRange,
    following: (second: number) => now >= OCTOBER_2025 || inRange(second),
    unfollowed: (second: number) => inRange(second) && now - second <= UNFOLLOWS_REACH,
    blocked: inRange,
  };

  function enter(list: keyof typeof shows, name: string, second: number | null | undefined): void {
    if (second && shows[list](second)) {
      listing[list][name] = second;
    }
  }

  people.forEach(({ names, since, state, ownActions }, index) => {
    const name = names[names.length - 1];

    if (state === 'deleted') {
      enter('following', `__deleted__${index}`, since.following);
    } else if (state === 'active') {
      LISTS.forEach((list) => enter(list, name, since[list]));
      SIDE_LISTS.forEach((list) => enter(list, name, ownActions[list]));
    }
  });

  return listing;
}
