// What each export shows of a follow. A follower's events add up to the change in the follower count.
import { UNDATED } from '../exports/types';
import { hasEnded, isLoss } from './account';
import { covers } from './coverage';
import { followUnfollowWindows, reasonOf, spanOf, type DatedReason, type Windows } from './reasons';
import { Arrival, type EndedFollow, type Follow, type JudgedSnapshot, type Span } from './types';

/** What each kind of event adds to the follower count. */
export const EVENT_SIGNS = {
  lost: -1,
  gained: 1,
  /** A later export lists them again, with their old second. */
  away: -1,
  back: 1,
  /** They followed earlier, and the previous export could not show it. */
  found: 1,
  unclearEnd: -1,
  unclearStart: 1,
  ownStart: 0,
  ownEnd: 0,
} as const;

export type EventKind = keyof typeof EVENT_SIGNS;

/** An export's losses stand in these groups, in this order. `earlier` ones may lie before the previous export. */
export const LOSS_GROUPS = [
  'stillFollowed',
  'goneFromBoth',
  'goneFromBothOrUnfollowed',
  'others',
  'earlier',
] as const;
type LossGroup = (typeof LOSS_GROUPS)[number];

type FollowEvent = Partial<DatedReason> & {
  kind: EventKind;
  position: number;
  span?: Span;
  group?: LossGroup;
  windows?: Windows | null;
};

function startKind({ arrival, since, firstSeen }: Follow, snapshots: JudgedSnapshot[]): EventKind {
  if (arrival === Arrival.new) {
    return 'gained';
  }

  if (arrival === Arrival.unclear) {
    return 'unclearStart';
  }

  const previous = snapshots[firstSeen - 2];
  return since !== UNDATED && covers(previous.range.followers, since) ? 'back' : 'found';
}

function lossEvent(loss: EndedFollow, snapshots: JudgedSnapshot[]): FollowEvent {
  const { reason, at } = reasonOf(loss, snapshots);
  const group = LOSS_GROUPS.find((each) => each === reason) ?? 'others';

  return {
    kind: 'lost',
    position: loss.endedBy,
    span: spanOf(loss, snapshots),
    reason,
    at,
    group: loss.lastSeen < loss.endedBy - 1 ? 'earlier' : group,
    windows: followUnfollowWindows(loss, snapshots),
  };
}

function followerEvents(follow: Follow, snapshots: JudgedSnapshot[]): FollowEvent[] {
  const events: FollowEvent[] = [];

  if (follow.firstSeen > 1) {
    events.push({ kind: startKind(follow, snapshots), position: follow.firstSeen });
  }

  for (const { endedBy, backAt } of follow.gaps) {
    if (endedBy !== null) {
      events.push({ kind: 'away', position: endedBy }, { kind: 'back', position: backAt });
    }
  }

  if (isLoss(follow)) {
    events.push(lossEvent(follow, snapshots));
  } else if (hasEnded(follow)) {
    events.push({ kind: 'unclearEnd', position: follow.endedBy, span: spanOf(follow, snapshots) });
  }

  return events;
}

/** The user is said to have unfollowed only with their own list as proof. */
export function ownEndReason({ explanation }: Follow): DatedReason {
  if (explanation?.unfollowed) {
    return { reason: 'youUnfollowed', at: explanation.unfollowed };
  }

  return explanation?.blocked ? { reason: 'youBlocked', at: explanation.blocked } : { reason: 'unknown' };
}

function ownEvents(follow: Follow, snapshots: JudgedSnapshot[]): FollowEvent[] {
  const events: FollowEvent[] = [];

  if (follow.arrival === Arrival.new) {
    events.push({ kind: 'ownStart', position: follow.firstSeen });
  }

  if (hasEnded(follow) && !follow.unclear) {
    const span = spanOf(follow, snapshots);
    events.push({ kind: 'ownEnd', position: follow.endedBy, span, ...ownEndReason(follow) });
  }

  return events;
}

export function eventsOf(follow: Follow, snapshots: JudgedSnapshot[]): FollowEvent[] {
  return follow.list === 'followers' ? followerEvents(follow, snapshots) : ownEvents(follow, snapshots);
}
