// An invented account whose true history is known. It supplies the sample data, and tests the history.
import { LISTS, perList, type ListName, type PerList } from '../exports/types';
import { seededRandom, type Random } from '../utils/random';
import { DAY } from '../utils/time';

export type Person = {
  /** Oldest first. No name is ever used by two people. */
  names: string[];
  since: PerList<number | null>;
  /** Deactivated, and so in no export. */
  away: boolean;
};

/** Chances are in thousandths, for each person and week, but `sharedSecond` for each follow. */
type Chances = Record<'leave' | 'join' | 'rename' | 'deactivate' | 'followAgain' | 'sharedSecond', number>;

type SimulationOptions = {
  seed: number;
  people: number;
  start: number;
  years: number;
  chances: Chances;
};

/** Names with their seconds, as an export would list them. */
export type Listing = PerList<Record<string, number>>;

const WORDS =
  'amber birch cedar dune ember fern glade hazel iris juniper kelp lark moss nectar opal pine quill reed sage tide'.split(
    ' ',
  );
const THINGS =
  'otter heron studio bakes travels films garden runs sketch notes fox cycles pottery lens radio'.split(' ');

export class Simulation {
  readonly people: Person[] = [];
  now: number;
  private readonly random: Random;
  private readonly chances: Chances;
  private readonly usedNames = new Set<string>();
  private readonly usedSeconds = new Set<number>();

  constructor({ seed, people, start, years, chances }: SimulationOptions) {
    this.random = seededRandom(seed);
    this.chances = chances;
    this.now = start;
    const span = years * 365 * DAY;

    for (let i = 0; i < people; i++) {
      this.join(start - Math.min(1 + this.random(span), 1 + this.random(2 * span)));
    }
  }

  /** Lets a week pass. */
  advance(): void {
    const { leave, join, rename, deactivate, followAgain } = this.chances;
    const thisWeek = (): number => this.now + 1 + this.random(7 * DAY - 1);

    for (const person of [...this.people]) {
      if (person.away) {
        person.away = !this.happens(400);
        continue;
      }

      const { followers, following } = person.since;
      // Those who have just been followed back leave far more often.
      const justFollowedBack = following !== null && this.now - following < 21 * DAY;

      if (followers !== null && this.happens(justFollowedBack ? 12 * leave : leave)) {
        person.since.followers = null;
      } else if (followers === null && this.happens(followAgain)) {
        person.since.followers = this.freeSecond(thisWeek());
      }

      if (following !== null && this.happens(leave / 3)) {
        person.since.following = null;
      }

      if (this.happens(rename)) {
        person.names.push(this.freeName());
      }

      person.away = this.happens(deactivate);

      if (followers !== null && this.happens(join)) {
        this.join(thisWeek(), this.now + 7 * DAY);
      }
    }

    this.now += 7 * DAY;
  }

  /** With `rangeDays`, the followers are cut as Instagram's date range cuts them. */
  listing(rangeDays: number = Infinity): Listing {
    const listing: Listing = perList(() => ({}));

    for (const { names, since, away } of this.people) {
      for (const list of away ? [] : LISTS) {
        const second = since[list];
        const inRange = list === 'following' || this.now - (second ?? 0) <= rangeDays * DAY;

        if (second !== null && inRange) {
          listing[list][names[names.length - 1]] = second;
        }
      }
    }

    return listing;
  }

  private happens(thousandths: number): boolean {
    return this.random(1_000_000) < thousandths * 1000;
  }

  private freeName(): string {
    const pick = (from: string[] | string): string => from[this.random(from.length)];
    let name = `${pick(WORDS)}${pick('._')}${pick(THINGS)}`;

    while (this.usedNames.has(name)) {
      name += this.random(10);
    }

    this.usedNames.add(name);
    return name;
  }

  private freeSecond(wanted: number): number {
    let second = wanted;

    while (this.usedSeconds.has(second)) {
      second--;
    }

    this.usedSeconds.add(second);
    return second;
  }

  private join(wanted: number, until: number = this.now): void {
    const at = this.freeSecond(wanted);
    const kind = this.random(10);
    const lists: ListName[] = kind < 5 ? ['followers', 'following'] : [kind < 9 ? 'followers' : 'following'];
    const followedBackAt = this.freeSecond(Math.min(until, at + 60 + this.random(DAY)));
    // Approving several requests at once gives them one second.
    do {
      const since = perList((list) =>
        lists.includes(list) ? (list === 'followers' ? at : followedBackAt) : null,
      );
      this.people.push({ names: [this.freeName()], since, away: false });

      if (this.happens(500)) {
        lists.length = 1;
      }
    } while (this.happens(this.chances.sharedSecond));
  }
}
