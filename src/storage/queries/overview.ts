import {
  checkedFollowers,
  followersCertainty,
  followingCertainty,
  weakest,
  type Certainty,
} from '../../history/certainty';
import { exportToAskAbout } from '../../history/coverage';
import type { Relation } from '../../history/relation';
import type { JudgedSnapshot } from '../../history/types';
import type { Sql } from '../database';
import { readLatestSnapshots, readSnapshots } from '../record/snapshots';
import { countAccounts, countSections, listAccounts, type ListedAccount } from './accounts';
import { readChanges, type Change } from './changes';

export type Figure = { count: number; certainty: Certainty };

export type Overview = Record<'followers' | 'following' | 'mutual', Figure> & {
  latest: JudgedSnapshot;
  /** A stored export that came into doubt after it was saved. */
  unanswered: JudgedSnapshot | undefined;
  /** Without the ignored. Null while the followers are not complete. */
  notFollowingBack: number | null;
  /** How many more would be in `notFollowingBack` if they were not ignored. */
  ignored: number;
  notConfirmed: number;
  change: Change | null;
  /** How many of the change's losses may lie before the previous export. */
  leftEarlier: number;
  /** The first few of the others. */
  leavers: ListedAccount[];
};

const LEAVERS_SHOWN = 3;

export async function readOverview(sql: Sql): Promise<Overview | null> {
  const snapshots = await readSnapshots(sql);
  const latest = snapshots.at(-1);

  if (!latest) {
    return null;
  }

  const followed = await sql.all<{ relation: Relation; count: number }>(
    'SELECT relation, count(*) AS count FROM accounts WHERE following_since IS NOT NULL GROUP BY relation',
  );
  const countOf = (relation: Relation): number =>
    followed.find((each) => each.relation === relation)?.count ?? 0;
  const followingCount = followed.reduce((sum, { count }) => sum + count, 0);

  const followers = { count: latest.followerCount, certainty: followersCertainty(latest) };
  const following = { count: followingCount, certainty: followingCertainty(latest, followingCount) };
  const { main = 0, notConfirmed = 0 } = await countSections(sql, { kind: 'notFollowingBack' });
  const left = { kind: 'left', from: latest.position, to: latest.position } as const;
  const leavers = await listAccounts(sql, left, { limit: LEAVERS_SHOWN });

  return {
    latest,
    unanswered: exportToAskAbout(snapshots),
    followers,
    following,
    mutual: { count: countOf('mutual'), certainty: weakest(followers.certainty, following.certainty) },
    notFollowingBack: latest.complete.followers ? main : null,
    ignored: countOf('notFollowingBack') - main,
    notConfirmed,
    change: (await readChanges(sql, snapshots.slice(-2)))[0] ?? null,
    leftEarlier: (await countSections(sql, left)).earlier ?? 0,
    leavers: leavers.filter(({ section }) => section !== 'earlier'),
  };
}

export const LIST_TABS = ['notFollowingBack', 'youStillFollow', 'followUnfollow', 'ignored'] as const;
export type ListTab = (typeof LIST_TABS)[number];

/** Null for a list that the stored exports cannot give. */
export async function readListCounts(sql: Sql, windowDays: number): Promise<Record<ListTab, number | null>> {
  const [latest, previous] = await readLatestSnapshots(sql);
  const count = (kind: ListTab): Promise<number> => countAccounts(sql, { kind, windowDays });

  return {
    notFollowingBack: latest?.complete.followers ? await count('notFollowingBack') : null,
    youStillFollow: previous ? await count('youStillFollow') : null,
    followUnfollow: previous ? await count('followUnfollow') : null,
    ignored: await count('ignored'),
  };
}

/** How much the stored exports know, taken together. */
export type Reach = Pick<JudgedSnapshot, 'complete'> & { exports: number; everyLossKnown: boolean };

export async function readReach(sql: Sql): Promise<Reach | null> {
  const snapshots = await readSnapshots(sql);
  const latest = snapshots.at(-1);

  if (!latest) {
    return null;
  }

  const everyLossKnown = snapshots.slice(1).every((each, i) => checkedFollowers(snapshots[i], each) === null);
  return { complete: latest.complete, exports: snapshots.length, everyLossKnown };
}
