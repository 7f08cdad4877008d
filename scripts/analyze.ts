import { parseArgs } from 'node:util';

import { DEFAULT_WINDOW_DAYS } from '../src/settings/settings';
import { openDatabase } from '../src/storage/database';
import { importPick, type ImportResult } from './node/importPick';
import { connect, pickAt } from './node/platform';
import { reportAccount, reportHistory } from './node/report';

const USAGE =
  'Usage: npm run -s analyze -- [--db FILE] [--all-time] [--window DAYS] [--account NAME] [EXPORT...]';

async function main(): Promise<void> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      db: { type: 'string' },
      'all-time': { type: 'boolean' },
      window: { type: 'string' },
      account: { type: 'string' },
    },
  });
  const windowDays = Number(values.window ?? DEFAULT_WINDOW_DAYS);

  if (!Number.isInteger(windowDays) || windowDays < 1) {
    throw new Error('--window takes a whole number of days.');
  }

  const db = await openDatabase(connect(values.db));
  const imports: ImportResult[] = [];

  for (const path of positionals) {
    imports.push(await importPick(db, pickAt(path), { allTime: values['all-time'] }));
  }

  const report = await db.read(async (sql) => ({
    ...(await reportHistory(sql, windowDays)),
    account: values.account === undefined ? undefined : await reportAccount(sql, values.account, windowDays),
  }));
  console.log(JSON.stringify({ imports, ...report }, null, 2));
}

main().catch((error: unknown) => {
  console.error(`${error instanceof Error ? error.message : String(error)}\n${USAGE}`);
  process.exitCode = 1;
});
