import type { JudgedSnapshot } from '../../history/types';
import type { Sql } from '../database';
import { readLatestSnapshots } from '../record/snapshots';
import { countAccounts } from './accounts';
import { FOLLOWS_ME, I_FOLLOW, IS_IGNORED } from './selections';

export const CHANGE_KINDS = ['left', 'gained', 'renamed', 'unclear', 'leftEarlier'] as const;

export type Overview = {
  latest: JudgedSnapshot;
  followers: number;
  following: number;
  mutual: number;
  /** Without the ignored. Null while the followers are not complete. */
  notFollowingBack: number | null;
  /** How many more would be in `notFollowingBack` if they were not ignored. */
  ignored: number;
  change: (Record<(typeof CHANGE_KINDS)[number], number> & { since: number }) | null;
};

export async function readOverview(sql: Sql): Promise<Overview | null> {
  const [latest, previous] = await readLatestSnapshots(sql);

  if (!latest) {
    return null;
  }

  const [{ following, mutual, ignored }] = await sql.all<Record<'following' | 'mutual' | 'ignored', number>>(`
    WITH followed AS MATERIALIZED (SELECT ${FOLLOWS_ME} AS back, ${IS_IGNORED} AS hidden FROM ${I_FOLLOW})
    SELECT count(*) AS following, total(back) AS mutual, total(hidden AND NOT back) AS ignored FROM followed`);

  const change = previous && {
    since: previous.exportedAt,
    left: 0,
    gained: 0,
    renamed: 0,
    unclear: 0,
    leftEarlier: 0,
  };

  if (change) {
    for (const kind of CHANGE_KINDS) {
      change[kind] = await countAccounts(sql, { kind, position: latest.position });
    }
  }

  return {
    latest,
    followers: latest.standingFollowers,
    following,
    mutual,
    notFollowingBack: latest.complete ? following - mutual - ignored : null,
    ignored: latest.complete ? ignored : 0,
    change: change ?? null,
  };
}
