// An invented account whose true history is known. It supplies the sample data, and tests the history.
import { seededRandom, type Random } from '../utils/random';
import { DAY } from '../utils/time';
import { nameInventor } from './inventedNames';
import { listingOf, type DateRange, type Listing, type Person, type SideListing } from './person';

export type { Listing } from './person';

/** In thousandths, for each person and week. The last two are for each new follower. */
export type Chances = Record<
  | 'leave'
  | 'join'
  | 'followAgain'
  | 'rename'
  | 'deactivate'
  | 'delete'
  | 'ownFollow'
  | 'ownUnfollow'
  | 'ownBlock'
  | 'followBack'
  | 'sharedSecond',
  number
>;

/** The account as it is at the start. */
export type Profile = {
  followers: number;
  /** Accounts that the user follows, and that never followed the user. */
  stars: number;
  ageDays: number;
  /** The first and the last days of its life in which it gained no follower. */
  silentDays?: { first?: number; last?: number };
  chances: Chances;
};

/** A third of the names that vanish are renames, and about 2.6% of followers share their second. */
export const USUAL_CHANCES: Chances = {
  leave: 3,
  join: 6,
  followAgain: 4,
  rename: 2,
  deactivate: 1,
  delete: 0.1,
  ownFollow: 2,
  ownUnfollow: 1.5,
  ownBlock: 0.1,
  followBack: 500,
  sharedSecond: 13,
};

const WEEK = 7 * DAY;
const RETURN_CHANCE = 250;
/** Those who have just been followed back leave far more often. */
const QUITTING = { within: 3 * WEEK, factor: 12 };

export class Simulation {
  readonly people: Person[] = [];
  now: number;
  private readonly random: Random;
  private readonly chances: Chances;
  private readonly inventName: () => string;

  constructor(profile: Profile, seed: number, start: number) {
    const { followers, stars, ageDays, silentDays: { first = 0, last = 0 } = {} } = profile;
    const born = start - ageDays * DAY;
    this.random = seededRandom(seed);
    this.inventName = nameInventor(this.random);
    this.chances = profile.chances;
    this.now = start;

    while (this.people.length < followers) {
      this.addFollowers(this.between(born + first * DAY, start - last * DAY));
    }

    for (let i = 0; i < stars; i++) {
      this.add({ followers: null, following: this.between(born, start) });
    }

    for (const person of this.people) {
      person.state = this.happens(4 * this.chances.deactivate) ? 'away' : 'active';
    }
  }

  advance(weeks: number = 1): void {
    for (let week = 0; week < weeks; week++) {
      this.now += WEEK;

      for (const person of [...this.people]) {
        if (person.state === 'active') {
          this.letThemAct(person);
          this.letUserAct(person);
          this.changeAccount(person);
        } else if (person.state === 'away' && this.happens(RETURN_CHANCE)) {
          person.state = 'active';
        }
      }
    }
  }

  listing(range?: DateRange): Listing & SideListing {
    return listingOf(this.people, this.now, range);
  }

  private letThemAct({ since, ownActions }: Person): void {
    const { leave, join, followAgain } = this.chances;

    if (since.followers === null) {
      since.followers = !ownActions.blocked && this.happens(followAgain) ? this.thisWeek() : null;
      return;
    }

    const justFollowedBack = since.following !== null && this.now - since.following < QUITTING.within;

    if (this.happens(justFollowedBack ? QUITTING.factor * leave : leave)) {
      since.followers = null;
    }

    if (this.happens(join)) {
      this.addFollowers(this.thisWeek());
    }
  }

  private letUserAct(person: Person): void {
    const { ownFollow, ownUnfollow, ownBlock } = this.chances;
    const { since, ownActions } = person;

    if (ownActions.blocked) {
      return;
    }

    if (this.happens(ownBlock)) {
      person.since = { followers: null, following: null };
      ownActions.blocked = this.thisWeek();
    } else if (since.following === null) {
      since.following = this.happens(ownFollow) ? this.thisWeek() : null;
    } else if (this.happens(ownUnfollow)) {
      since.following = null;
      ownActions.unfollowed = this.thisWeek();
    }
  }

  private changeAccount(person: Person): void {
    if (this.happens(this.chances.rename)) {
      person.names.push(this.inventName());
    }

    if (this.happens(this.chances.deactivate)) {
      person.state = 'away';
    } else if (this.happens(this.chances.delete)) {
      person.state = 'deleted';
      person.since.followers = null;
    }
  }

  /** Approving several requests at once gives them one second. */
  private addFollowers(second: number): void {
    do {
      const followedBackAt = this.between(second, Math.min(this.now, second + DAY));
      this.add({
        followers: second,
        following: this.happens(this.chances.followBack) ? followedBackAt : null,
      });
    } while (this.happens(this.chances.sharedSecond));
  }

  private add(since: Person['since']): void {
    this.people.push({ names: [this.inventName()], since, state: 'active', ownActions: {} });
  }

  private happens(thousandths: number): boolean {
    return this.random(1_000_000) < thousandths * 1000;
  }

  private between(after: number, by: number): number {
    return by - this.random(by - after);
  }

  private thisWeek(): number {
    return this.between(this.now - WEEK, this.now);
  }
}
