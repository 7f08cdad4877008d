import { followersCertainty, followingCertainty, weakest, type Certainty } from '../../history/certainty';
import type { Relation } from '../../history/relation';
import type { JudgedSnapshot } from '../../history/types';
import type { Sql } from '../database';
import { readLatestSnapshots } from '../record/snapshots';
import { countSections, listAccounts, type ListedAccount } from './accounts';
import { readChanges, type Change } from './changes';

export type Figure = { count: number; certainty: Certainty };

export type Overview = Record<'followers' | 'following' | 'mutual', Figure> & {
  latest: JudgedSnapshot;
  /** Without the ignored. Null while the followers are not complete. */
  notFollowingBack: number | null;
  /** How many more would be in `notFollowingBack` if they were not ignored. */
  ignored: number;
  notConfirmed: number;
  change: Change | null;
  /** The first few of those whom the latest export shows lost. */
  leavers: ListedAccount[];
};

const LEAVERS_SHOWN = 3;

export async function readOverview(sql: Sql): Promise<Overview | null> {
  const snapshots = (await readLatestSnapshots(sql)).reverse();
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

  return {
    latest,
    followers,
    following,
    mutual: { count: countOf('mutual'), certainty: weakest(followers.certainty, following.certainty) },
    notFollowingBack: latest.complete.followers ? main : null,
    ignored: countOf('notFollowingBack') - main,
    notConfirmed,
    change: (await readChanges(sql, snapshots))[0] ?? null,
    leavers: await listAccounts(sql, left, { limit: LEAVERS_SHOWN }),
  };
}
