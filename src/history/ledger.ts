import { perList, UNDATED, type ListName } from '../exports/types';
import { byLatestListing, isDeleted, isListed, listedIn } from './account';
import type { Account, Follow, Rename } from './types';

const NO_RENAMES: readonly Rename[] = [];
const NO_ACCOUNTS: readonly Account[] = [];

/**
 * The accounts that a step works on, with its indexes. In a replay it holds the whole history; for the
 * newest export only the accounts that the export touches.
 */
export class Ledger {
  /** Accounts to write. One left without follows was merged into another, and is to be removed. */
  readonly changed: Account[] = [];
  /** Follows that the latest export does not list and that have not ended. */
  readonly missing = perList(() => new Set<Follow>());

  // Both indexes only grow, so what they hold is checked on use. Most names have one account, and no array.
  private readonly byName = new Map<string, Account | Account[]>();
  private readonly absentBySecond = perList(() => new Map<number, Follow[]>());

  constructor(private nextId: number = 1) {}

  /** Takes in a stored account. */
  load(account: Account): void {
    this.indexName(account, account.name);

    for (const follow of account.follows) {
      this.indexName(account, follow.name);

      if (!isListed(follow)) {
        this.indexAbsent(follow);
      }
    }
  }

  create(name: string): Account {
    const account: Account = { id: this.nextId++, name, follows: [], renames: NO_RENAMES, changed: true };
    this.changed.push(account);
    this.indexName(account, name);
    return account;
  }

  touch(account: Account): void {
    if (!account.changed) {
      this.changed.push(account);
    }

    account.changed = true;
  }

  indexName(account: Account, name: string): void {
    const known = this.byName.get(name);

    if (known === undefined) {
      this.byName.set(name, account);
    } else if (!this.named(name).includes(account)) {
      this.byName.set(name, [...this.named(name), account]);
    }
  }

  /** The follow that `list` shows under this name. */
  listed(list: ListName, name: string): Follow | undefined {
    for (const account of this.named(name)) {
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

    return this.named(name)
      .filter((account) => account.name === name && !isDeleted(account))
      .flatMap((account) => account.follows)
      .sort(byLatestListing)[0]?.account;
  }

  /** The missing and ended follows at this second, latest first. */
  absentAt(list: ListName, since: number): Follow[] {
    const follows = [...new Set(this.absentBySecond[list].get(since))];
    return follows.filter((follow) => !isListed(follow)).sort(byLatestListing);
  }

  hasAbsentAt(list: ListName, since: number): boolean {
    return this.absentBySecond[list].has(since);
  }

  unlist(follow: Follow, lastSeen: number): void {
    follow.lastSeen = lastSeen;
    this.indexAbsent(follow);
    this.touch(follow.account);
  }

  /** Lists a follow again, which withdraws its loss if it had one. */
  relist(follow: Follow, name: string): void {
    follow.name = name;
    follow.lastSeen = follow.endedBy = null;
    follow.unclear = false;
    this.missing[follow.list].delete(follow);
    this.indexName(follow.account, name);
    this.touch(follow.account);
  }

  /** A follow that has already ended keeps its date. */
  end(follow: Follow, position: number, unclear: boolean): void {
    follow.endedBy ??= position;
    follow.unclear = unclear;
    this.missing[follow.list].delete(follow);
    this.touch(follow.account);
  }

  private named(name: string): readonly Account[] {
    const known = this.byName.get(name) ?? NO_ACCOUNTS;
    return 'id' in known ? [known] : known;
  }

  private indexAbsent(follow: Follow): void {
    if (follow.endedBy === null) {
      this.missing[follow.list].add(follow);
    }

    if (follow.since === UNDATED) {
      return;
    }

    const others = this.absentBySecond[follow.list].get(follow.since);

    if (others) {
      others.push(follow);
    } else {
      this.absentBySecond[follow.list].set(follow.since, [follow]);
    }
  }
}
