// What is known of why a follower is lost. None of it proves that they unfollowed.
import { UNDATED } from '../exports/types';
import { DAY } from '../utils/time';
import { followsIn, hasEnded, isDeleted, listedIn, nextFollow } from './account';
import { startOf } from './arrivals';
import type { EndedFollow, Explanation, Follow, JudgedSnapshot, Span } from './types';

export type Reason =
  | 'stillFollowed'
  /** The user's own list of unfollows rules out that they unfollowed too. */
  | 'goneFromBoth'
  | 'goneFromBothOrUnfollowed'
  | 'youUnfollowed'
  | 'youBlocked'
  | 'followedAgain'
  | 'followedThen'
  | 'notFollowed'
  | 'deleted'
  | 'unknown';

/** `at` is the date of the unfollow, the block or the new follow. */
export type DatedReason = { reason: Reason; at?: number };

/** Instagram's list of the user's unfollows reaches back no further. */
const UNFOLLOWS_REACH = 60 * DAY;

/** A follow ended after it was last listed, and before the same account followed again. */
export function spanOf(follow: EndedFollow, snapshots: JudgedSnapshot[]): Span {
  const after = snapshots[follow.lastSeen - 1].exportedAt;
  const shownAt = snapshots[follow.endedBy - 1].exportedAt;
  const next = nextFollow(follow);
  const againAt = next ? startOf(next, snapshots) : Infinity;
  return { after, by: againAt > after ? Math.min(shownAt, againAt) : shownAt };
}

/** The user's follow of the account that stood at some time in the span of the loss. */
function followBack(loss: EndedFollow): Follow | undefined {
  return followsIn(loss.account, 'following')
    .filter((mine) => mine.firstSeen <= loss.endedBy && (mine.endedBy ?? Infinity) > loss.lastSeen)
    .at(-1);
}

function explanationOf(loss: EndedFollow, mine: Follow | undefined): Explanation {
  const endedMeanwhile = mine && hasEnded(mine) && mine.endedBy <= loss.endedBy;
  return { ...(endedMeanwhile ? mine.explanation : null), ...loss.explanation };
}

function unfollowIsRuledOut(mine: EndedFollow, snapshots: JudgedSnapshot[]): boolean {
  const { exportedAt, unfollowsKeptAfter, range } = snapshots[mine.endedBy - 1];

  if (unfollowsKeptAfter === null || range.followers.to !== null) {
    return false;
  }

  const coveredAfter = Math.max(exportedAt - UNFOLLOWS_REACH, unfollowsKeptAfter, range.followers.from ?? 0);
  return coveredAfter <= snapshots[mine.lastSeen - 1].exportedAt;
}

function reasonInLists(loss: EndedFollow, mine: Follow | undefined, snapshots: JudgedSnapshot[]): Reason {
  if (!mine) {
    return snapshots[loss.lastSeen - 1].complete.following ? 'notFollowed' : 'unknown';
  }

  if ((mine.lastSeen ?? Infinity) >= loss.endedBy) {
    return 'followedThen';
  }

  if (!hasEnded(mine) || mine.unclear) {
    return 'unknown';
  }

  return unfollowIsRuledOut(mine, snapshots) ? 'goneFromBoth' : 'goneFromBothOrUnfollowed';
}

export function reasonOf(loss: EndedFollow, snapshots: JudgedSnapshot[]): DatedReason {
  const next = nextFollow(loss);

  if (next) {
    return { reason: 'followedAgain', at: startOf(next, snapshots) };
  }

  if (isDeleted(loss.account)) {
    return { reason: 'deleted' };
  }

  if (listedIn(loss.account, 'following')) {
    return { reason: 'stillFollowed' };
  }

  const mine = followBack(loss);
  const { unfollowed, blocked } = explanationOf(loss, mine);

  if (unfollowed) {
    return { reason: 'youUnfollowed', at: unfollowed };
  }

  return blocked ? { reason: 'youBlocked', at: blocked } : { reason: reasonInLists(loss, mine, snapshots) };
}

/** The shortest windows, in days, for which a loss is certainly or possibly a follow-unfollow. */
export type Windows = { certain: number | null; possible: number };

/** Null unless they followed first, the user followed back, and they left while that follow stood. */
export function followUnfollowWindows(loss: EndedFollow, snapshots: JudgedSnapshot[]): Windows | null {
  const { after, by } = spanOf(loss, snapshots);

  const mine = followsIn(loss.account, 'following').find(
    ({ since, endedBy }) => since > loss.since && since < by && (endedBy ?? Infinity) >= loss.endedBy,
  );

  if (!mine || loss.since === UNDATED || isDeleted(loss.account) || explanationOf(loss, mine).blocked) {
    return null;
  }

  // Where the user followed after they were last seen, they may have left before that.
  const wereMutual = mine.since <= after;

  return {
    certain: wereMutual ? Math.ceil((by - mine.since) / DAY) : null,
    possible: Math.floor((after - mine.since) / DAY) + 1,
  };
}
