// How an account and the user stand to each other after the latest export.
import { isDeleted, isListed, isLoss, latestIn, stands } from './account';
import type { Account, Coverage, Follow, JudgedSnapshot } from './types';

export type Relation =
  | 'mutual'
  /** They follow, and the user does not. */
  | 'follower'
  | 'notFollowingBack'
  /** The user follows them, and they may be a follower whom the latest export could not show. */
  | 'notConfirmed'
  /** The user follows them, while some followers are not known at all. */
  | 'followed'
  | 'none';

export type Standing = {
  relation: Relation;
  /** They are lost, have not followed again, and the user still follows them. */
  youStillFollow: boolean;
};

/** Whether the next export can change the standing of accounts that it neither adds nor drops. */
export function changesEveryStanding(previous: Coverage, next: Coverage): boolean {
  return !previous.checked || !next.checked;
}

/** Returns the rule that gives an account's standing after these exports. */
export function standingRule(snapshots: JudgedSnapshot[]): (account: Account) => Standing {
  const lastChecked = snapshots.map((snapshot) => snapshot.checked).lastIndexOf(true) + 1;
  // Every export after this one has shown all who followed in the meantime.
  const watchedFrom = snapshots.map((snapshot) => snapshot.reachesBack).lastIndexOf(false) + 1;
  const followersAreComplete = snapshots.at(-1)?.complete.followers;

  /** The last export that showed that the account does not follow, or 0. */
  function lastProof(theirs: Follow | undefined): number {
    const lostAt = theirs?.endedBy ?? 0;
    const couldShowReturn = snapshots[lostAt - 1]?.range.followers.to === null;
    return Math.max(lastChecked, couldShowReturn ? lostAt : 0);
  }

  /** The user's follow has been listed without a break since an export that showed no follow back. */
  function isConfirmed(mine: Follow, theirs: Follow | undefined): boolean {
    const listedFrom = mine.gaps.at(-1)?.backAt ?? mine.firstSeen;
    return isListed(mine) && !theirs?.unclear && lastProof(theirs) >= Math.max(listedFrom, watchedFrom);
  }

  return (account) => {
    const theirs = latestIn(account, 'followers');
    const mine = latestIn(account, 'following');

    if (!mine || !stands(mine)) {
      return { relation: stands(theirs) ? 'follower' : 'none', youStillFollow: false };
    }

    if (stands(theirs)) {
      return { relation: 'mutual', youStillFollow: false };
    }

    const confirmed = isConfirmed(mine, theirs);
    const youStillFollow = confirmed && isLoss(theirs) && !isDeleted(account);

    if (!followersAreComplete) {
      return { relation: 'followed', youStillFollow };
    }

    return { relation: confirmed ? 'notFollowingBack' : 'notConfirmed', youStillFollow };
  };
}
