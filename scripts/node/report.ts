// Puts the answers of the app's own queries into the shape that `analyze` prints.
import dayjs from 'dayjs';

import { isoWeekOf, periodsBetween } from '../../src/history/periods';
import type { Sql } from '../../src/storage/database';
import { findAccount, readAccount, readRenames } from '../../src/storage/queries/accountDetail';
import { listAccounts, type ListedAccount } from '../../src/storage/queries/accounts';
import { readOverview } from '../../src/storage/queries/overview';
import type { ChangePart } from '../../src/storage/queries/selections';
import { readCurve, readLifetime, readTrend } from '../../src/storage/queries/timeSeries';
import { readSnapshots } from '../../src/storage/record/snapshots';
import { toIso } from './importPick';

type Change = Record<
  'lost' | 'gained' | 'unclear' | 'back' | 'away' | 'youUnfollowed' | 'youBlocked',
  string[]
> & {
  renamed: string[][];
};
type AccountReport = { name: string; formerNames: string[]; leftAfter: string | null; leftBy: string | null };

type Report = {
  numbers: Record<'followers' | 'following' | 'mutual' | 'notFollowingBack', number | null> | null;
  lists: Record<string, string[]>;
  changes: Change[];
  /** `lost` counts the losses that the week's exports show. It is all of them only in `weeksWithKnownLosses`. */
  weeks: Record<string, { lost: number; gained: number }>;
  weeksWithKnownLosses: string[];
  curve: Record<string, number>;
};

function namesOf(
  accounts: ListedAccount[],
  fits: (account: ListedAccount) => boolean = () => true,
): string[] {
  return accounts
    .filter(fits)
    .map(({ name }) => name)
    .sort();
}

async function changeAt(sql: Sql, position: number): Promise<Change> {
  const part = (kind: ChangePart): Promise<ListedAccount[]> =>
    listAccounts(sql, { kind, from: position, to: position });
  const left = await part('left');

  return {
    lost: namesOf(left),
    gained: namesOf(await part('gained')),
    renamed: (await readRenames(sql, position)).map(({ from, to }) => [from, to]),
    unclear: namesOf(await part('unclear')),
    back: namesOf(await part('back')),
    away: namesOf(await part('away')),
    youUnfollowed: namesOf(left, ({ reason }) => reason === 'youUnfollowed'),
    youBlocked: namesOf(left, ({ reason }) => reason === 'youBlocked'),
  };
}

function weekName(start: number): string {
  const { year, week } = isoWeekOf(start);
  return `${year}-W${String(week).padStart(2, '0')}`;
}

async function weeks(sql: Sql): Promise<Pick<Report, 'weeks' | 'weeksWithKnownLosses'>> {
  const rows = (await readTrend(sql, 'week')).reverse();
  const filled = rows.filter(({ lost, gained }) => lost || gained);

  return {
    weeks: Object.fromEntries(
      filled.map(({ start, lost, gained }) => [weekName(start), { lost: lost?.count ?? 0, gained }]),
    ),
    weeksWithKnownLosses: rows
      .filter(({ lost }) => lost && !lost.atLeast)
      .map(({ start }) => weekName(start)),
  };
}

async function curve(sql: Sql): Promise<Report['curve']> {
  const snapshots = await readSnapshots(sql);

  if (snapshots.length === 0) {
    return {};
  }

  const { start, end } = await readLifetime(sql, snapshots);
  const monthEnds = periodsBetween('month', start, end).map((month) => Math.min(month.end - 1, end));
  const points = await readCurve(sql, snapshots, monthEnds);
  return Object.fromEntries(points.map(({ at, count }) => [dayjs.unix(at).format('YYYY-MM'), count]));
}

export async function reportHistory(sql: Sql, windowDays: number): Promise<Report> {
  const overview = await readOverview(sql);
  const notFollowingBack = await listAccounts(sql, { kind: 'notFollowingBack' });
  const followUnfollow = await listAccounts(sql, { kind: 'followUnfollow', windowDays });
  const changes: Change[] = [];

  for (const { position } of (await readSnapshots(sql)).slice(1)) {
    changes.push(await changeAt(sql, position));
  }

  return {
    numbers: overview && {
      followers: overview.followers.count,
      following: overview.following.count,
      mutual: overview.mutual.count,
      notFollowingBack: overview.notFollowingBack,
    },
    lists: {
      notFollowingBack: namesOf(notFollowingBack, ({ section }) => section === 'main'),
      notConfirmed: namesOf(notFollowingBack, ({ section }) => section === 'notConfirmed'),
      youStillFollow: namesOf(await listAccounts(sql, { kind: 'youStillFollow' })),
      followUnfollow: namesOf(followUnfollow, ({ section }) => section === 'main'),
      maybeFollowUnfollow: namesOf(followUnfollow, ({ section }) => section === 'possibly'),
      ignored: namesOf(await listAccounts(sql, { kind: 'ignored' })),
    },
    changes,
    ...(await weeks(sql)),
    curve: await curve(sql),
  };
}

export async function reportAccount(
  sql: Sql,
  name: string,
  windowDays: number,
): Promise<AccountReport | null> {
  const id = await findAccount(sql, name);
  const account = id === undefined ? null : await readAccount(sql, id, windowDays);

  if (!account) {
    return null;
  }

  const span = account.loss && account.theirs?.end;
  return {
    name: account.name,
    formerNames: account.formerNames.map((former) => former.name).reverse(),
    leftAfter: span ? toIso(span.after) : null,
    leftBy: span ? toIso(span.by) : null,
  };
}
