import dayjs from 'dayjs';
import Papa from 'papaparse';

import type { ListedAccount } from '../storage/queries/accounts';
import { profileUrl } from './links';

type SharedAccount = Pick<ListedAccount, 'name' | 'deleted' | 'youFollowSince'>;

/** What a spreadsheet would run as a formula, or turn into a number or a truth value. */
const NOT_KEPT_AS_TEXT = /^[=+\-@\t\r]|^[\d.]+(e\d+)?$|^(true|false)$/i;

export function toCsv(accounts: SharedAccount[], list: string): string {
  const data = accounts.map(({ name, deleted, youFollowSince }) => [
    name,
    deleted ? '' : profileUrl(name),
    youFollowSince === null ? '' : dayjs.unix(youFollowSince).format('YYYY-MM-DD'),
    list,
  ]);
  const fields = ['name', 'profile_url', 'followed_since', 'list'];
  return `\uFEFF${Papa.unparse({ fields, data }, { escapeFormulae: NOT_KEPT_AS_TEXT })}\r\n`;
}

export function toText(accounts: SharedAccount[], heading: string): string {
  return [heading, ...accounts.map((account) => account.name)].join('\n');
}
