// Brings stored accounts back as the objects that the rules work on.
import { LISTS } from '../../exports/types';
import { NO_GAPS } from '../../history/arrivals';
import { Ledger } from '../../history/ledger';
import type { Account, ArrivalKind, Delta } from '../../history/types';
import type { Pace } from '../../utils/pace';
import { GIVEN, inCalls, lastIdIn, LIST_ID, selectColumns } from '../bulk';
import type { Sql, SqlValue } from '../database';

type Columns<Row> = { [Key in keyof Row]: Row[Key][] };

type FollowRow = Record<'accountId' | 'seq' | 'list' | 'since' | 'firstSeen' | 'unclear', number> &
  Record<'lastSeen' | 'endedBy', number | null> &
  Record<'listedAs' | 'gaps' | 'explanation', string | null> & { arrival: ArrivalKind };

type RenameRow = Record<'accountId' | 'oldNameSeen' | 'position' | 'inferred', number> &
  Record<'from' | 'to', string>;

const FOLLOW_COLUMNS: Record<keyof FollowRow, string> = {
  accountId: 'account_id',
  seq: 'seq',
  list: 'list',
  since: 'since',
  listedAs: 'listed_as',
  arrival: 'arrival',
  firstSeen: 'first_seen',
  lastSeen: 'last_seen',
  endedBy: 'ended_by',
  unclear: 'unclear',
  gaps: 'gaps',
  explanation: 'explanation',
};

const RENAME_COLUMNS: Record<keyof RenameRow, string> = {
  accountId: 'account_id',
  from: 'old_name',
  to: 'new_name',
  oldNameSeen: 'old_name_seen',
  position: 'position',
  inferred: 'inferred',
};

/** Whether accounts are read with their settled follows. */
type Depth = 'whole' | 'recent';

function inSequence(table: string, condition: string = 'TRUE'): string {
  return `(SELECT * FROM ${table} WHERE account_id ${GIVEN} AND ${condition} ORDER BY account_id, seq)`;
}

async function addFollows(
  sql: Sql,
  accounts: Map<number, Account>,
  given: SqlValue[],
  depth: Depth,
): Promise<void> {
  const source = depth === 'whole' ? inSequence('follows') : inSequence('follows', 'NOT settled');
  const rows = await selectColumns<Columns<FollowRow>>(sql, FOLLOW_COLUMNS, source, given);

  rows.accountId.forEach((id, i) => {
    const account = accounts.get(id);
    const gaps = rows.gaps[i];
    const explanation = rows.explanation[i];

    if (!account) {
      return;
    }

    // A jump in `seq` shows that some were left out.
    if (rows.seq[i] > account.follows.length) {
      account.loadedSeqs = rows.seq.slice(i - account.follows.length, i + 1);
    }

    account.follows.push({
      account,
      list: LISTS[rows.list[i]],
      since: rows.since[i],
      name: rows.listedAs[i] ?? account.name,
      arrival: rows.arrival[i],
      firstSeen: rows.firstSeen[i],
      lastSeen: rows.lastSeen[i],
      endedBy: rows.endedBy[i],
      unclear: rows.unclear[i] === 1,
      gaps: gaps === null ? NO_GAPS : JSON.parse(gaps),
      explanation: explanation === null ? null : JSON.parse(explanation),
    });
  });
}

async function addRenames(sql: Sql, accounts: Map<number, Account>, given: SqlValue[]): Promise<void> {
  const rows = await selectColumns<Columns<RenameRow>>(sql, RENAME_COLUMNS, inSequence('renames'), given);

  rows.accountId.forEach((id, i) => {
    const account = accounts.get(id);

    if (account) {
      account.renames = account.renames.concat({
        from: rows.from[i],
        to: rows.to[i],
        oldNameSeen: rows.oldNameSeen[i],
        position: rows.position[i],
        inferred: rows.inferred[i] === 1,
      });
    }
  });
}

export async function readAccounts(sql: Sql, ids: number[], depth: Depth = 'whole'): Promise<Account[]> {
  const given = [JSON.stringify(ids)];
  const source = `accounts WHERE id ${GIVEN}`;
  const rows = await selectColumns<{ id: number[]; name: string[] }>(
    sql,
    { id: 'id', name: 'name' },
    source,
    given,
  );
  const accounts = new Map<number, Account>();

  rows.id.forEach((id, i) =>
    accounts.set(id, { id, name: rows.name[i], follows: [], renames: [], changed: false }),
  );
  await addFollows(sql, accounts, given, depth);
  await addRenames(sql, accounts, given);
  return [...accounts.values()];
}

async function selectIds(sql: Sql, column: string, source: string, values?: SqlValue[]): Promise<number[]> {
  const given = values && [JSON.stringify(values)];
  return (await selectColumns<{ ids: number[] }>(sql, { ids: column }, source, given)).ids;
}

/** The names under which a list still shows an account that has another name now. */
const LAGGING_NAMES = 'SELECT listed_as FROM follows WHERE listed_as IS NOT NULL AND +last_seen IS NULL';

/** The accounts that share a name with the delta or with a lagging follow, and those with a carried follow. */
async function findByName(sql: Sql, delta: Delta, pace: Pace): Promise<number[]> {
  const found = [
    await selectIds(sql, 'account_id', 'follows WHERE last_seen IS NOT NULL AND ended_by IS NULL'),
    await selectIds(sql, 'id', `accounts WHERE name IN (${LAGGING_NAMES})`),
  ];

  for (const { names } of LISTS.flatMap((list) => [delta[list].dropped, delta[list].added])) {
    await inCalls(names.length, pace, async (from, to) => {
      const batch = names.slice(from, to);
      found.push(await selectIds(sql, 'id', `accounts WHERE name ${GIVEN}`, batch));
      found.push(await selectIds(sql, 'account_id', `follows WHERE listed_as ${GIVEN}`, batch));
    });
  }

  return found.flat();
}

/** The accounts that ever had a follow at the second of an added pair. */
async function findBySecond(sql: Sql, delta: Delta, pace: Pace): Promise<number[]> {
  const found: number[][] = [];

  for (const list of LISTS) {
    const { seconds } = delta[list].added;
    const startingThere = `follows WHERE list = ${LIST_ID[list]} AND starts_at ${GIVEN}`;
    const startingElsewhere = `follows WHERE since <> starts_at AND since ${GIVEN}`;

    await inCalls(seconds.length, pace, async (from, to) => {
      const batch = seconds.slice(from, to);
      found.push(await selectIds(sql, 'account_id', startingThere, batch));
      found.push(await selectIds(sql, 'account_id', startingElsewhere, batch.filter(Boolean)));
    });
  }

  return found.flat();
}

export async function emptyLedger(sql: Sql): Promise<Ledger> {
  return new Ledger((await lastIdIn(sql, 'accounts')) + 1);
}

/**
 * A ledger with all that a step needs for this delta, and no more. With `everyFollowed`, each account that
 * the user follows is in it too, and will be written again. An account that shares a second is always whole.
 */
export async function loadLedger(
  sql: Sql,
  delta: Delta,
  { everyFollowed, depth }: { everyFollowed: boolean; depth: Depth },
  pace: Pace,
): Promise<Ledger> {
  const ledger = await emptyLedger(sql);
  const followed = new Set(
    everyFollowed ? await selectIds(sql, 'id', 'accounts WHERE following_since IS NOT NULL') : [],
  );
  const bySecond = new Set(await findBySecond(sql, delta, pace.share(0, 0.1)));
  const others = new Set([...followed, ...(await findByName(sql, delta, pace.share(0.1, 0.3)))]);

  function load(ids: number[], idsDepth: Depth, share: Pace): Promise<void> {
    return inCalls(ids.length, share, async (from, to) => {
      for (const account of await readAccounts(sql, ids.slice(from, to), idsDepth)) {
        ledger.load(account);

        if (followed.has(account.id)) {
          ledger.touch(account);
        }
      }
    });
  }

  await load([...bySecond], 'whole', pace.share(0.3, 0.5));
  await load(
    [...others].filter((id) => !bySecond.has(id)),
    depth,
    pace.share(0.5, 1),
  );
  return ledger;
}
