// Moves accounts between the derived tables and a ledger.
import { LISTS } from '../../exports/types';
import { isDeleted } from '../../history/account';
import { beginningOf } from '../../history/arrivals';
import { Ledger } from '../../history/ledger';
import { Arrival, type Account, type ArrivalKind, type Delta, type Snapshot } from '../../history/types';
import { inBatches, type Pace } from '../../utils/pace';
import { GIVEN, inCalls, inOrder, insertRows, lastIdIn, LIST_ID, selectColumns, selectRows } from '../bulk';
import type { Sql, SqlValue } from '../database';

const FOLLOW_COLUMNS = [
  'account_id',
  'seq',
  'list',
  'since',
  'listed_as',
  'begins_at',
  'arrival',
  'first_seen',
  'last_seen',
  'ended_by',
  'unclear',
];
const ALIAS_COLUMNS = ['account_id', 'seq', 'name', 'renamed_to', 'old_name_seen', 'position'];
type AliasRow = [number, number, string, string, number, number];
type Nullable = number | null;
type FollowRow = [
  number,
  number,
  number,
  number,
  string | null,
  number,
  ArrivalKind,
  number,
  Nullable,
  Nullable,
  number,
];

/** Rewriting stored accounts touches scattered pages, and takes far longer than adding to empty tables. */
const REWRITES_PER_CALL = 500;

/** The accounts that share a name or an absent second with the delta, and those carried forward. */
async function findTouched(sql: Sql, delta: Delta, pace: Pace): Promise<number[]> {
  const ids = new Set<number>();

  async function collect(column: string, source: string, values?: SqlValue[]): Promise<void> {
    const [found] = await selectColumns<[number[]]>(
      sql,
      [column],
      source,
      values && [JSON.stringify(values)],
    );

    for (let i = 0; i < found.length; i++) {
      ids.add(found[i]);
    }

    await pace.rest();
  }

  for (const list of LISTS) {
    const absent = `list = ${LIST_ID[list]} AND last_seen IS NOT NULL`;
    await collect('account_id', `follows INDEXED BY follows_by_end WHERE ${absent} AND ended_by IS NULL`);
    const { gone, appeared } = delta[list];

    for (const { names } of [gone, appeared]) {
      await inCalls(names.length, pace, async (from, to) => {
        await collect('id', `accounts WHERE name ${GIVEN}`, names.slice(from, to));
        await collect('account_id', `follows WHERE listed_as ${GIVEN}`, names.slice(from, to));
      });
    }

    await inCalls(appeared.seconds.length, pace, (from, to) => {
      const source = `follows INDEXED BY follows_absent WHERE ${absent} AND since ${GIVEN}`;
      return collect('account_id', source, appeared.seconds.slice(from, to));
    });
  }

  return [...ids];
}

async function readAccounts(sql: Sql, ids: number[]): Promise<Map<number, Account>> {
  const given = [JSON.stringify(ids)];
  const inSequence = (table: string): string =>
    `(SELECT * FROM ${table} WHERE account_id ${GIVEN} ORDER BY account_id, seq)`;

  const accounts = new Map<number, Account>();

  for (const [id, name] of await selectRows<[number, string]>(
    sql,
    'id, name',
    `accounts WHERE id ${GIVEN}`,
    given,
  )) {
    accounts.set(id, { id, name, follows: [], renames: [], changed: false });
  }

  for (const row of await selectRows<FollowRow>(sql, FOLLOW_COLUMNS.join(), inSequence('follows'), given)) {
    const account = accounts.get(row[0]);
    account?.follows.push({
      account,
      list: LISTS[row[2]],
      since: row[3],
      name: row[4] ?? account.name,
      arrival: row[6],
      firstSeen: row[7],
      lastSeen: row[8],
      endedBy: row[9],
      unclear: row[10] === 1,
    });
  }

  const aliases = await selectRows<AliasRow>(sql, ALIAS_COLUMNS.join(), inSequence('aliases'), given);

  for (const [id, , from, to, oldNameSeen, position] of aliases) {
    const account = accounts.get(id);

    if (account) {
      account.renames = [...account.renames, { from, to, oldNameSeen, position }];
    }
  }

  return accounts;
}

/** A ledger with all that a step needs for this delta, and no more. */
export async function loadLedger(sql: Sql, delta: Delta, pace: Pace): Promise<Ledger> {
  const lastId = await lastIdIn(sql, 'accounts');
  const ledger = new Ledger(lastId + 1);
  const ids = lastId === 0 ? [] : await findTouched(sql, delta, pace.share(0, 0.3));
  await inCalls(ids.length, pace.share(0.3, 1), async (from, to) => {
    (await readAccounts(sql, ids.slice(from, to))).forEach((account) => ledger.load(account));
  });
  return ledger;
}

async function writeAccounts(sql: Sql, accounts: Account[], snapshots: Snapshot[]): Promise<void> {
  const accountRows: SqlValue[][] = [];
  const aliasRows: SqlValue[][] = [];
  const followRows: SqlValue[][] = [];
  // Most follows are followers from the first export to whom nothing has happened. They take the
  // columns' defaults, which makes their rows a fifth as long.
  const plainRows: SqlValue[][] = [];

  for (let i = 0; i < accounts.length; i++) {
    const { id, name, follows, renames } = accounts[i];

    if (follows.length === 0) {
      continue;
    }

    accountRows.push(isDeleted(accounts[i]) ? [id, name, 1] : [id, name]);

    for (let seq = 0; seq < renames.length; seq++) {
      const { from, to, oldNameSeen, position } = renames[seq];
      aliasRows.push([id, seq, from, to, oldNameSeen, position]);
    }

    for (let seq = 0; seq < follows.length; seq++) {
      const follow = follows[seq];
      const { list, since, arrival, firstSeen, lastSeen, endedBy } = follow;
      const beginsAt = beginningOf(follow, snapshots);
      const listedAs = follow.name === name ? null : follow.name;
      const untouched = seq === 0 && firstSeen === 1 && lastSeen === null && listedAs === null;

      if (untouched && list === 'followers' && arrival === Arrival.earlier && beginsAt === since) {
        plainRows.push([id, since]);
      } else {
        const unclear = Number(follow.unclear);
        followRows.push([
          id,
          seq,
          LIST_ID[list],
          since,
          listedAs,
          beginsAt,
          arrival,
          firstSeen,
          lastSeen,
          endedBy,
          unclear,
        ]);
      }
    }
  }

  await insertRows(sql, 'accounts', { id: '$0', name: '$1', deleted: 'coalesce($2, 0)' }, accountRows);
  await insertRows(sql, 'aliases', inOrder(...ALIAS_COLUMNS), aliasRows);
  await insertRows(sql, 'follows', { account_id: '$0', since: '$1', begins_at: '$1' }, plainRows);
  await insertRows(sql, 'follows', inOrder(...FOLLOW_COLUMNS), followRows);
}

/** Writes the accounts that changed. */
export async function saveLedger(
  sql: Sql,
  { changed }: Ledger,
  snapshots: Snapshot[],
  pace: Pace,
): Promise<void> {
  const lastStoredId = await lastIdIn(sql, 'accounts');

  async function write(from: number, to: number): Promise<void> {
    const accounts = changed.slice(from, to);

    if (lastStoredId > 0) {
      const given = [JSON.stringify(accounts.map(({ id }) => id))];
      await sql.run(`DELETE FROM follows WHERE account_id ${GIVEN}`, given);
      await sql.run(`DELETE FROM aliases WHERE account_id ${GIVEN}`, given);
      await sql.run(`DELETE FROM accounts WHERE id ${GIVEN}`, given);
    }

    await writeAccounts(sql, accounts, snapshots);
  }

  await inBatches(changed.length, pace, write, lastStoredId > 0 ? REWRITES_PER_CALL : undefined);
}

export async function clearAccounts(sql: Sql, pace: Pace): Promise<void> {
  for (const table of ['follows', 'aliases', 'accounts']) {
    await pace.pause();
    await sql.exec(`DELETE FROM ${table}`);
  }
}
