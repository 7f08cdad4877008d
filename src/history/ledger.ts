import { perList, UNDATED, type ListName } from '../exports/types';
import { forEachPaced, type Pace } from '../utils/pace';
import { byLatestListing, isDeleted, isListed, latestIn, listedIn } from './account';
import type { Account, Follow, Rename } from './types';

const NO_RENAMES: readonly Rename[] = [];

/** A map to several values. Most keys have one, which needs no array. */
class Index<Key, Value extends object> {
  private readonly map = new Map<Key, Value | Value[]>();

  add(key: Key, value: Value): void {
    if (!this.map.has(key)) {
      this.map.set(key, value);
    } else if (!this.get(key).includes(value)) {
      this.map.set(key, [...this.get(key), value]);
    }
  }

  has(key: Key): boolean {
    return this.map.has(key);
  }

  get(key: Key): Value[] {
    const found = this.map.get(key) ?? [];
    return Array.isArray(found) ? found : [found];
  }
}

/**
 * The accounts that a step works on, with its indexes. In a replay it holds the whole history; for the
 * newest export only the accounts that the export touches.
 */
export class Ledger {
  /** Accounts to write. One left without follows was merged into another, and is to be removed. */
  readonly changed: Account[] = [];
  /** Accounts that the current step has split off from others. */
  readonly splitOff: Account[] = [];
  /** Follows that the latest export does not list and that have not ended. */
  readonly missing = perList(() => new Set<Follow>());
  /** An account that came without its settled follows was revised, so the step's outcome is void. */
  needsSettled = false;

  // Both indexes only grow, so what they hold is checked on use.
  private readonly byName = new Index<string, Account>();
  private readonly bySecond = perList(() => new Index<number, Follow>());
  private unindexed: Follow[] = [];

  private created = 0;

  /** Accounts with lower ids are stored ones. */
  constructor(readonly firstNewId: number) {}

  /** Takes in a stored account. */
  load(account: Account): void {
    this.indexName(account, account.name);

    for (const follow of account.follows) {
      this.noteSecond(follow);

      if (follow.name !== account.name) {
        this.indexName(account, follow.name);
      }

      if (!isListed(follow) && follow.endedBy === null) {
        this.missing[follow.list].add(follow);
      }
    }
  }

  create(name: string): Account {
    const id = this.firstNewId + this.created++;
    const account: Account = { id, name, follows: [], renames: NO_RENAMES, changed: true };
    this.changed.push(account);
    this.byName.add(name, account);
    return account;
  }

  /** The account's latest follows have changed. */
  touch(account: Account): void {
    if (!account.changed) {
      this.changed.push(account);
    }

    account.changed = true;
  }

  /** Something in the account's past has changed. */
  revise(account: Account): void {
    this.touch(account);
    this.needsSettled ||= account.loadedSeqs !== undefined;
  }

  indexName(account: Account, name: string): void {
    this.byName.add(name, account);
  }

  /** The follow's second is indexed later, since a first export never looks one up. */
  noteSecond(follow: Follow): void {
    if (follow.since !== UNDATED) {
      this.unindexed.push(follow);
    }
  }

  async indexSeconds(pace: Pace): Promise<void> {
    const follows = this.unindexed;
    this.unindexed = [];
    await forEachPaced(follows, pace, (follow) => this.bySecond[follow.list].add(follow.since, follow));
  }

  knowsSecond(list: ListName, since: number): boolean {
    return this.bySecond[list].has(since);
  }

  /** Every follow that the list has ever shown at this second. */
  followsAt(list: ListName, since: number): Follow[] {
    return this.bySecond[list].get(since);
  }

  /** The follow that `list` shows under this name. */
  listed(list: ListName, name: string): Follow | undefined {
    for (const account of this.byName.get(name)) {
      const follow = listedIn(account, list);

      if (follow?.name === name) {
        return follow;
      }
    }

    return undefined;
  }

  /** The account that was last seen with this as its current name. */
  holder(name: string): Account | undefined {
    if (!this.byName.has(name)) {
      return undefined;
    }

    return this.byName
      .get(name)
      .filter((account) => account.name === name && !isDeleted(account))
      .flatMap((account) =>
        [latestIn(account, 'followers') ?? [], latestIn(account, 'following') ?? []].flat(),
      )
      .sort(byLatestListing)[0]?.account;
  }

  unlist(follow: Follow, lastSeen: number): void {
    follow.lastSeen = lastSeen;
    this.missing[follow.list].add(follow);
    this.touch(follow.account);
  }

  /** Lists a follow again, which withdraws its end if it had one. */
  relist(follow: Follow, name: string, position: number): void {
    const { lastSeen, list } = follow;
    // An end that this same export gave it was never shown, and leaves no gap.
    const endedBy = follow.endedBy === position ? null : follow.endedBy;

    // A carried follower's gap changes no answer, and a large account has very many.
    if (endedBy !== null || (list === 'following' && lastSeen !== position - 1)) {
      follow.gaps = [...follow.gaps, { endedBy, backAt: position }];
    }

    follow.name = name;
    follow.lastSeen = null;
    follow.endedBy = null;
    follow.unclear = false;
    follow.explanation = null;
    this.missing[list].delete(follow);
    this.indexName(follow.account, name);
    this.revise(follow.account);
  }

  /** A follow that has already ended keeps its date. */
  end(follow: Follow, position: number, unclear: boolean): void {
    if (follow.endedBy !== null) {
      this.revise(follow.account);
    }

    follow.endedBy ??= position;
    follow.unclear = unclear;
    this.missing[follow.list].delete(follow);
    this.touch(follow.account);
  }
}
