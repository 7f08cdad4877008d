import { LISTS, type ListName } from '../../exports/types';
import { Arrival } from '../../history/types';
import type { Sql } from '../database';
import { dateOf, followUnfollowRows, type Reason } from './selections';

/** Something happened after one export and by another. */
export type Span = { after: number; by: number };

export type Stint = {
  list: ListName;
  since: number | null;
  firstSeenAt: number;
  arrivalUnclear: boolean;
  /** The last export that listed it, if later ones do not reach back to it. */
  carriedFrom: number | null;
  end: (Span & { unclear: boolean }) | null;
};

export type AccountDetail = {
  id: number;
  name: string;
  deleted: boolean;
  ignored: boolean;
  followUnfollow: 'certain' | 'possible' | null;
  /** Oldest first, as are the stints. */
  renames: (Span & { from: string; to: string })[];
  stints: Stint[];
  cleanedUpAt: number[];
};

type FollowRow = Record<'list' | 'since' | 'arrival' | 'unclear' | 'firstSeenAt', number> &
  Record<'lastSeenAt' | 'endedAt', number | null>;

function toStint({ list, since, arrival, unclear, firstSeenAt, lastSeenAt, endedAt }: FollowRow): Stint {
  return {
    list: LISTS[list],
    since: since || null,
    firstSeenAt,
    arrivalUnclear: arrival === Arrival.unclear,
    carriedFrom: endedAt === null ? lastSeenAt : null,
    end:
      endedAt === null || lastSeenAt === null
        ? null
        : { after: lastSeenAt, by: endedAt, unclear: unclear === 1 },
  };
}

export async function readAccount(sql: Sql, id: number, windowDays: number): Promise<AccountDetail | null> {
  const [account] = await sql.all<{ name: string; deleted: number; ignored: number | null }>(
    'SELECT name, deleted, (SELECT max(ignored) FROM marks WHERE account_id = a.id) AS ignored FROM accounts a WHERE id = ?',
    [id],
  );

  if (!account) {
    return null;
  }

  const follows = await sql.all<FollowRow>(
    `SELECT list, since, arrival, unclear, ${dateOf('f.first_seen')} AS firstSeenAt,
       ${dateOf('f.last_seen')} AS lastSeenAt, ${dateOf('f.ended_by')} AS endedAt
     FROM follows f WHERE account_id = ? ORDER BY seq`,
    [id],
  );
  const renames = await sql.all<AccountDetail['renames'][number]>(
    `SELECT name AS "from", renamed_to AS "to", ${dateOf('a.old_name_seen')} AS after, ${dateOf('a.position')} AS "by"
     FROM aliases a WHERE account_id = ? ORDER BY seq`,
    [id],
  );
  const [flag] = await sql.all<{ reason: Reason }>(
    followUnfollowRows(windowDays, `mine.account_id = ${Math.trunc(id)}`),
  );
  const actions = await sql.all<{ at: number }>(
    'SELECT at_ms / 1000 AS at FROM marks m JOIN cleanup_actions c ON c.mark_id = m.id WHERE account_id = ?',
    [id],
  );

  return {
    id,
    name: account.name,
    deleted: account.deleted === 1,
    ignored: account.ignored === 1,
    followUnfollow: flag ? (flag.reason === 'left' ? 'certain' : 'possible') : null,
    renames,
    stints: follows.map(toStint),
    cleanedUpAt: actions.map((action) => action.at),
  };
}

export function latestStint({ stints }: AccountDetail, list: ListName): Stint | undefined {
  return stints.filter((stint) => stint.list === list).at(-1);
}
