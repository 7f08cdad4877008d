import { parseArgs } from 'node:util';

import type { Answer } from '../src/history/types';
import { openHistory } from '../src/importing/openHistory';
import { DEFAULT_WINDOW_DAYS } from '../src/settings/settings';
import { importPick, type ImportResult } from './node/importPick';
import { connect, pickAt } from './node/platform';
import { reportAccount, reportHistory } from './node/report';

const USAGE =
  'Usage: npm run -s analyze -- [--db FILE] [--all-time] [--confirm N]... [--all-files] [--window DAYS] [--account NAME] [EXPORT...]';

async function main(): Promise<void> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      db: { type: 'string' },
      'all-time': { type: 'boolean' },
      'all-files': { type: 'boolean' },
      confirm: { type: 'string', multiple: true },
      window: { type: 'string' },
      account: { type: 'string' },
    },
  });
  const windowDays = Number(values.window ?? DEFAULT_WINDOW_DAYS);
  const confirmed = values.confirm?.map(Number) ?? [];

  if (!Number.isInteger(windowDays) || windowDays < 1) {
    throw new Error('--window takes a whole number of days.');
  }

  if (confirmed.some((number) => positionals[number - 1] === undefined)) {
    throw new Error('--confirm takes the number of an EXPORT, counted from 1.');
  }

  function answerFor(number: number): Answer {
    if (values['all-files']) {
      return 'allFiles';
    }

    return values['all-time'] || confirmed.includes(number) ? 'allTime' : 'notSure';
  }

  const db = await openHistory(connect(values.db));
  const imports: ImportResult[] = [];

  for (const [index, path] of positionals.entries()) {
    imports.push(...(await importPick(db, pickAt(path), { answer: answerFor(index + 1) })));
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
