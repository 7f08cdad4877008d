// Follows are joined into accounts by name. These mend the joins that a later export proves wrong.
import { isDeletedName, isListed, latestIn, nextFollow, otherList } from './account';
import type { Ledger } from './ledger';
import type { Account, Follow, Rename } from './types';

function move(ledger: Ledger, follows: Follow[], to: Account): void {
  for (const follow of follows) {
    const from = follow.account;
    ledger.revise(from);
    from.follows = from.follows.filter((other) => other !== follow);
    follow.account = to;
    ledger.indexName(to, follow.name);
  }

  to.follows = [...to.follows, ...follows];
  ledger.revise(to);
}

/** An old follow is back, so it never broke, and later follows under its name were someone else's. */
export function splitOffSuccessor(ledger: Ledger, returned: Follow): void {
  const { account } = returned;
  const next = nextFollow(returned);

  if (!next) {
    return;
  }

  const successor = ledger.create(account.name);
  const later = account.follows.filter((follow, seq) =>
    follow.list === returned.list
      ? seq > account.follows.indexOf(returned)
      : follow.firstSeen >= next.firstSeen,
  );
  move(ledger, later, successor);
  ledger.splitOff.push(successor);

  successor.renames = account.renames.filter((rename) => rename.position > next.firstSeen);
  account.renames = account.renames.filter((rename) => rename.position <= next.firstSeen);
  account.name = successor.renames[0]?.from ?? account.name;
  ledger.indexName(account, account.name);
}

/** An account is listed once in a list. A follow still listed under its former name is someone else's. */
export function releaseListed(ledger: Ledger, account: Account, list: Follow['list']): void {
  const stale = latestIn(account, list);

  if (stale && isListed(stale)) {
    move(ledger, [stale], ledger.create(stale.name));
    ledger.splitOff.push(stale.account);
  }
}

/** `renamed` has given its account a name that the other list knows as another account's. */
export function mergeNamesake(ledger: Ledger, renamed: Follow): void {
  const { account, list } = renamed;
  const twin = ledger.listed(otherList(list), account.name);
  const namesake = twin?.account;

  if (
    renamed.name !== account.name ||
    !twin ||
    !namesake ||
    namesake === account ||
    namesake.name !== account.name
  ) {
    return;
  }

  releaseListed(ledger, account, otherList(list));
  releaseListed(ledger, namesake, list);

  const known = account.renames.map(({ from, to }) => `${from} ${to}`);
  const added = namesake.renames.filter(({ from, to }) => !known.includes(`${from} ${to}`));
  account.renames = [...added, ...account.renames].sort((a, b) => a.position - b.position);

  move(ledger, namesake.follows, account);

  // The two listed follows stay the latest of their lists.
  const past = account.follows
    .filter((follow) => !isListed(follow))
    .sort((a, b) => a.firstSeen - b.firstSeen);
  account.follows = [...past, twin, renamed];
}

/** A split can part two follows that the export lists under one name. They are one account. */
export function rejoinSplitOff(ledger: Ledger): void {
  // A merge can split off another account, which this loop then reaches too.
  for (const account of ledger.splitOff) {
    const [follow, ...others] = account.follows.filter(isListed);
    const twin = follow && others.length === 0 && ledger.listed(otherList(follow.list), follow.name);

    if (twin) {
      mergeNamesake(ledger, twin);
    }
  }

  ledger.splitOff.length = 0;
}

/** A deleted account keeps its last name, and neither deletion nor its undoing counts as a rename. */
export function rename(ledger: Ledger, follow: Follow, evidence: Omit<Rename, 'from' | 'to'>): void {
  const { account, name } = follow;

  if (isDeletedName(name) || name === account.name) {
    return;
  }

  if (!isDeletedName(account.name)) {
    account.renames = [...account.renames, { from: account.name, to: name, ...evidence }];
  }

  account.name = name;
  ledger.revise(account);
}
