// One account's story, as far as the exports show it.
import { UNDATED, type ListName } from '../exports/types';
import { hasEnded } from './account';
import { ownEndReason } from './events';
import { spanOf } from './reasons';
import { Arrival, type Account, type Follow, type JudgedSnapshot, type Span } from './types';

/** `at` orders the moments. Where the day is not known, there is a `span`. */
export type Moment = { at: number } & (
  | { kind: 'start'; list: ListName; dated: boolean; unclear: boolean }
  | { kind: 'end'; list: ListName; unclear: boolean; span: Span }
  | { kind: 'away' | 'back' | 'youUnfollowed' | 'youBlocked' | 'done' }
  | { kind: 'renamed'; from: string; to: string; inferred: boolean; span: Span }
);

function momentsOf(follow: Follow, snapshots: JudgedSnapshot[]): Moment[] {
  const { list, since, firstSeen, explanation } = follow;
  const dateOf = (position: number): number => snapshots[position - 1].exportedAt;
  const dated = since !== UNDATED;
  const unclear = follow.arrival === Arrival.unclear;
  const moments: Moment[] = [{ kind: 'start', at: dated ? since : dateOf(firstSeen), list, dated, unclear }];

  for (const { endedBy, backAt } of follow.gaps) {
    if (list === 'followers' && endedBy !== null) {
      moments.push({ kind: 'away', at: dateOf(endedBy) }, { kind: 'back', at: dateOf(backAt) });
    }
  }

  if (explanation?.unfollowed) {
    moments.push({ kind: 'youUnfollowed', at: explanation.unfollowed });
  }

  if (explanation?.blocked) {
    moments.push({ kind: 'youBlocked', at: explanation.blocked });
  }

  const isExplained = list === 'following' && ownEndReason(follow).reason !== 'unknown';

  if (hasEnded(follow) && !isExplained) {
    const span = spanOf(follow, snapshots);
    moments.push({ kind: 'end', at: span.by, list, unclear: follow.unclear, span });
  }

  return moments;
}

/** Latest first. `doneAt` has the times at which the account was marked Done in clean-up. */
export function timelineOf(account: Account, snapshots: JudgedSnapshot[], doneAt: number[]): Moment[] {
  const renames = account.renames.map(({ from, to, inferred, oldNameSeen, position }): Moment => {
    const span = { after: snapshots[oldNameSeen - 1].exportedAt, by: snapshots[position - 1].exportedAt };
    return { kind: 'renamed', at: span.by, from, to, inferred, span };
  });

  const moments = [
    ...renames,
    ...account.follows.flatMap((follow) => momentsOf(follow, snapshots)),
    ...doneAt.map((at): Moment => ({ kind: 'done', at })),
  ];

  // Both of a mutual's follows tell of the same unfollow or block.
  const distinct = new Map(moments.map((moment) => [JSON.stringify(moment), moment]));
  return [...distinct.values()].sort((a, b) => a.at - b.at).reverse();
}
