import { settledFollows } from '../../history/account';
import type { Ledger } from '../../history/ledger';
import { standingRule } from '../../history/relation';
import type { Account, JudgedSnapshot } from '../../history/types';
import { inBatches, type Pace } from '../../utils/pace';
import { GIVEN, insertRows } from '../bulk';
import type { Sql } from '../database';
import { accountRow, COLUMNS, eventRows, followRow, renameRows, type Row } from './rows';

const TABLES = ['accounts', 'renames', 'follows', 'events'] as const;

/** Rewriting stored accounts touches scattered pages, and takes far longer than adding to empty tables. */
const REWRITES_PER_CALL = 500;

/** The place of a follow among all of its account's, also those that were not loaded. */
function seqOf({ loadedSeqs }: Account, index: number): number {
  if (!loadedSeqs) {
    return index;
  }

  const last = loadedSeqs.length - 1;
  return loadedSeqs[index] ?? loadedSeqs[last] + index - last;
}

/** Removes all that was loaded of the accounts. */
async function removeStored(sql: Sql, accounts: Account[]): Promise<void> {
  const wholeIds = accounts.filter(({ loadedSeqs }) => !loadedSeqs).map(({ id }) => id);
  const followKeys = accounts.flatMap(({ id, loadedSeqs = [] }) => loadedSeqs.map((seq) => [id, seq]));

  const ids = [JSON.stringify(accounts.map(({ id }) => id))];
  await sql.run(`DELETE FROM accounts WHERE id ${GIVEN}`, ids);
  await sql.run(`DELETE FROM renames WHERE account_id ${GIVEN}`, ids);

  for (const table of ['follows', 'events']) {
    await sql.run(`DELETE FROM ${table} WHERE account_id ${GIVEN}`, [JSON.stringify(wholeIds)]);

    if (followKeys.length > 0) {
      // The columns' affinity lets SQLite look the pairs up in the key.
      const keys = 'SELECT CAST(value->>0 AS INTEGER), CAST(value->>1 AS INTEGER) FROM json_each(?)';
      await sql.run(`DELETE FROM ${table} WHERE (account_id, seq) IN (${keys})`, [
        JSON.stringify(followKeys),
      ]);
    }
  }
}

/** Writes the accounts that changed. `snapshots` are all the stored ones, judged. */
export async function saveLedger(
  sql: Sql,
  ledger: Ledger,
  snapshots: JudgedSnapshot[],
  pace: Pace,
): Promise<void> {
  const { changed } = ledger;
  const isRewrite = changed.some(({ id }) => id < ledger.firstNewId);
  const standingOf = standingRule(snapshots);

  function addRows(account: Account, rows: Record<(typeof TABLES)[number], Row[]>): void {
    rows.accounts.push(accountRow(account, standingOf(account)));
    rows.renames.push(...renameRows(account));

    const settled = settledFollows(account);

    account.follows.forEach((follow, index) => {
      const seq = seqOf(account, index);
      rows.follows.push(followRow(follow, seq, settled.includes(follow), snapshots));
      rows.events.push(...eventRows(follow, seq, snapshots));
    });
  }

  async function write(from: number, to: number): Promise<void> {
    const rows = { accounts: [], renames: [], follows: [], events: [] };
    const accounts = changed.slice(from, to);

    if (isRewrite) {
      await removeStored(sql, accounts);
    }

    for (const account of accounts.filter(({ follows }) => follows.length > 0)) {
      addRows(account, rows);
    }

    for (const table of TABLES) {
      await insertRows(sql, table, COLUMNS[table], rows[table]);
    }
  }

  await inBatches(changed.length, pace, write, isRewrite ? REWRITES_PER_CALL : undefined);
}

export async function clearDerived(sql: Sql, pace: Pace): Promise<void> {
  for (const table of TABLES) {
    await pace.pause();
    await sql.exec(`DELETE FROM ${table}`);
  }
}
