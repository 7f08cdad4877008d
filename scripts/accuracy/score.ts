// Holds what the app's own queries say against a simulation's truth.
import type { Listing, Person } from '../../src/sample/person';
import type { Sql } from '../../src/storage/database';
import { readRenames } from '../../src/storage/queries/accountDetail';
import { listAccounts, type ListedAccount } from '../../src/storage/queries/accounts';

export const NO_SCORE = {
  exports: 0,
  /** Exports that were taken for another account's. */
  refused: 0,
  /** Names that a list showed, and those of them that were followers at that export. */
  named: 0,
  wrongLeft: 0,
  wrongNotFollowingBack: 0,
  wrongYouStillFollow: 0,
  /** Followers whom a comparison of names would have called lost. */
  wrongByName: 0,
  renames: 0,
  wrongRenames: 0,
  /** Follows that an export listed and that had ended by a last export of All time. */
  leavers: 0,
  leaversUnclear: 0,
  leaversMissed: 0,
  allTimeExports: 0,
  needlessQuestions: 0,
};

export type Score = typeof NO_SCORE;

export function sum(scores: Partial<Score>[]): Score {
  const total = { ...NO_SCORE };

  for (const key of Object.keys(total) as (keyof Score)[]) {
    total[key] = scores.reduce((count, score) => count + (score[key] ?? 0), 0);
  }

  return total;
}

/** The people as they are at one export. */
export class Truth {
  private readonly indexOf = new Map<string, number>();

  constructor(private readonly people: Person[]) {
    people.forEach(({ names }, index) => names.forEach((name) => this.indexOf.set(name, index)));
  }

  areOne(name: string, other: string): boolean {
    return this.indexOf.get(name) === this.indexOf.get(other);
  }

  /** The second of their follow. A deactivated account does not follow, since no export could list it. */
  followsSince(name: string): number | null {
    const person = this.personOf(name);
    return person?.state === 'active' ? person.since.followers : null;
  }

  hasEnded(name: string, since: number): boolean {
    return this.personOf(name)?.since.followers !== since;
  }

  /** The same for one unbroken follow under any of its names. */
  keyOf(name: string, since: number | null): string {
    return `${this.indexOf.get(name)} ${since}`;
  }

  private personOf(name: string): Person | undefined {
    return this.people[this.indexOf.get(name) ?? -1];
  }
}

/** Scores the lists as the user sees them right after the export at `position` is saved. */
export async function scoreLists(sql: Sql, position: number, truth: Truth): Promise<Partial<Score>> {
  const left = await listAccounts(sql, { kind: 'left', from: position, to: position });
  const followed = await listAccounts(sql, { kind: 'notFollowingBack' });
  const notFollowingBack = followed.filter(({ section }) => section === 'main');
  const youStillFollow = await listAccounts(sql, { kind: 'youStillFollow' });
  const renames = await readRenames(sql, position);
  const follows = ({ name }: ListedAccount): boolean => truth.followsSince(name) !== null;

  return {
    named: left.length + notFollowingBack.length + youStillFollow.length,
    wrongLeft: left.filter(({ name, since }) => truth.followsSince(name) === since).length,
    wrongNotFollowingBack: notFollowingBack.filter(follows).length,
    wrongYouStillFollow: youStillFollow.filter(follows).length,
    renames: renames.length,
    wrongRenames: renames.filter(({ from, to }) => !truth.areOne(from, to)).length,
  };
}

export function scoreDiffByName(previous: Listing, current: Listing, truth: Truth): Partial<Score> {
  const vanished = Object.entries(previous.followers).filter(([name]) => !(name in current.followers));
  return { wrongByName: vanished.filter(([name, since]) => truth.followsSince(name) === since).length };
}

/** Scores the whole history. `listings` are those of the stored exports. */
export async function scoreLeavers(sql: Sql, listings: Listing[], truth: Truth): Promise<Partial<Score>> {
  async function followsIn(kind: 'left' | 'unclear'): Promise<Set<string>> {
    const keys = new Set<string>();

    for (let position = 2; position <= listings.length; position++) {
      for (const { name, since } of await listAccounts(sql, { kind, from: position, to: position })) {
        keys.add(truth.keyOf(name, since));
      }
    }

    return keys;
  }

  const ended = listings
    .flatMap(({ followers }) => Object.entries(followers))
    .filter(([name, since]) => truth.hasEnded(name, since));
  const leavers = [...new Set(ended.map(([name, since]) => truth.keyOf(name, since)))];

  const left = await followsIn('left');
  const unclear = await followsIn('unclear');
  const notLeft = leavers.filter((key) => !left.has(key));
  const leaversUnclear = notLeft.filter((key) => unclear.has(key)).length;

  return { leavers: leavers.length, leaversUnclear, leaversMissed: notLeft.length - leaversUnclear };
}
