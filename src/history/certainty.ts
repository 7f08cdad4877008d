// How far a figure can be trusted. Every screen takes its "at least" and "about" from here.
import type { JudgedSnapshot } from './types';

export type Certainty = 'exact' | 'about' | 'atLeast';

/** Of the follower count at an export. */
export function followersCertainty({ complete, checked }: JudgedSnapshot): Certainty {
  if (!complete.followers) {
    return 'atLeast';
  }

  return checked ? 'exact' : 'about';
}

/** Of the following count, of which the export itself lists `snapshot.following.count`. */
export function followingCertainty(snapshot: JudgedSnapshot, count: number): Certainty {
  if (!snapshot.complete.following) {
    return 'atLeast';
  }

  return count > snapshot.following.count ? 'about' : 'exact';
}

export function weakest(...certainties: Certainty[]): Certainty {
  return (['atLeast', 'about'] as const).find((each) => certainties.includes(each)) ?? 'exact';
}

/** How many followers an export could check for a loss, or null if it could check all. */
export function checkedFollowers(previous: JudgedSnapshot, snapshot: JudgedSnapshot): number | null {
  const checkedAll = previous.complete.followers && snapshot.carried === 0;
  return checkedAll ? null : previous.followerCount - snapshot.carried;
}
