// Puts the answers of the app's own queries into the shape that `analyze` prints.
import dayjs from 'dayjs';

import { isoWeekOf, periodsBetween } from '../../src/history/periods';
import type { Sql } from '../../src/storage/database';
import { latestStint, readAccount } from '../../src/storage/queries/accountDetail';
import { listAccounts } from '../../src/storage/queries/accounts';
import { readOverview } from '../../src/storage/queries/overview';
import type { Reason, Selection } from '../../src/storage/queries/selections';
import { readCurve, readTimeline, readTrend } from '../../src/storage/queries/timeSeries';
import { readSnapshots } from '../../src/storage/record/snapshots';
import { toIso } from './importPick';

type Change = { lost: string[]; gained: string[]; renamed: string[][]; unclear: string[] };
type Weeks = Record<string, { lost: number | null; gained: number }>;
type AccountReport = { name: string; formerNames: string[]; leftAfter: string | null; leftBy: string | null };

type Report = {
  numbers: Record<'followers' | 'following' | 'mutual' | 'notFollowingBack', number | null> | null;
  lists: Record<string, string[]>;
  changes: Change[];
  weeks: Weeks;
  curve: Record<string, number>;
};

async function namesIn(sql: Sql, selection: Selection, reason?: Reason): Promise<string[]> {
  const accounts = await listAccounts(sql, selection);
  return accounts.flatMap((account) => (!reason || account.reason === reason ? [account.name] : [])).sort();
}

async function changeAt(sql: Sql, position: number): Promise<Change> {
  const renames = await sql.all<{ name: string; renamed_to: string }>(
    'SELECT name, renamed_to FROM aliases WHERE position = ? ORDER BY name, renamed_to',
    [position],
  );
  const left = await namesIn(sql, { kind: 'left', position });
  return {
    lost: left.concat(await namesIn(sql, { kind: 'leftEarlier', position })).sort(),
    gained: await namesIn(sql, { kind: 'gained', position }),
    renamed: renames.map((rename) => [rename.name, rename.renamed_to]),
    unclear: await namesIn(sql, { kind: 'unclear', position }),
  };
}

async function weeks(sql: Sql): Promise<Weeks> {
  const rows = (await readTrend(sql, 'week')).filter((row) => row.lost || row.gained).reverse();
  return Object.fromEntries(
    rows.map(({ start, lost, gained }) => {
      const { year, week } = isoWeekOf(start);
      return [`${year}-W${String(week).padStart(2, '0')}`, { lost, gained }];
    }),
  );
}

async function curve(sql: Sql): Promise<Report['curve']> {
  const timeline = await readTimeline(sql);

  if (!timeline) {
    return {};
  }

  const months = periodsBetween(
    'month',
    timeline.firstFollowerAt,
    timeline.exports[timeline.exports.length - 1].at,
  );
  const counts = await readCurve(
    sql,
    timeline,
    months.map((month) => month.end - 1),
  );
  return Object.fromEntries(months.map((month, i) => [dayjs.unix(month.start).format('YYYY-MM'), counts[i]]));
}

export async function reportHistory(sql: Sql, windowDays: number): Promise<Report> {
  const overview = await readOverview(sql);
  const changes: Change[] = [];

  for (const { position } of (await readSnapshots(sql)).slice(1)) {
    changes.push(await changeAt(sql, position));
  }

  return {
    numbers: overview && {
      followers: overview.followers,
      following: overview.following,
      mutual: overview.mutual,
      notFollowingBack: overview.notFollowingBack,
    },
    lists: {
      notFollowingBack: await namesIn(sql, { kind: 'notFollowingBack' }),
      youStillFollow: await namesIn(sql, { kind: 'youStillFollow' }),
      followUnfollow: await namesIn(sql, { kind: 'followUnfollow', windowDays }, 'left'),
      maybeFollowUnfollow: await namesIn(sql, { kind: 'followUnfollow', windowDays }, 'possiblyLeftEarly'),
      ignored: await namesIn(sql, { kind: 'ignored' }),
    },
    changes,
    weeks: await weeks(sql),
    curve: await curve(sql),
  };
}

/** The account that was last listed under this name, or else the one that last gave it up. */
export async function reportAccount(
  sql: Sql,
  name: string,
  windowDays: number,
): Promise<AccountReport | null> {
  const [found] = await sql.all<{ id: number }>(
    `SELECT id, 0 AS former, (SELECT max(coalesce(last_seen, 1e9)) FROM follows WHERE account_id = id) AS seen
     FROM accounts WHERE name = ?
     UNION ALL SELECT account_id, 1, position FROM aliases WHERE name = ? ORDER BY former, seen DESC LIMIT 1`,
    [name.toLowerCase(), name.toLowerCase()],
  );
  const account = found && (await readAccount(sql, found.id, windowDays));

  if (!account) {
    return null;
  }

  const end = latestStint(account, 'followers')?.end;
  const loss = end?.unclear ? null : end;
  return {
    name: account.name,
    formerNames: [...new Set(account.renames.map((rename) => rename.from))],
    leftAfter: loss ? toIso(loss.after) : null,
    leftBy: loss ? toIso(loss.by) : null,
  };
}
