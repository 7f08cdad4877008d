import Papa from 'papaparse';

import type { ListedAccount } from '../storage/queries/accounts';
import { isoDay } from '../utils/time';
import { profileUrl } from './links';

type Section = { title: string; accounts: Pick<ListedAccount, 'name' | 'deleted' | 'youFollowSince'>[] };

/** What a spreadsheet would run as a formula, or turn into a number or a truth value. */
const NOT_KEPT_AS_TEXT = /^[=+\-@\t\r]|^[\d.]+(e\d+)?$|^(true|false)$/i;

export function toCsv(sections: Section[]): string {
  const data = sections.flatMap(({ title, accounts }) =>
    accounts.map(({ name, deleted, youFollowSince }) => [
      name,
      deleted ? '' : profileUrl(name),
      youFollowSince === null ? '' : isoDay(youFollowSince),
      title,
    ]),
  );
  const fields = ['name', 'profile_url', 'followed_since', 'list'];
  return `\uFEFF${Papa.unparse({ fields, data }, { escapeFormulae: NOT_KEPT_AS_TEXT })}\r\n`;
}

export function toText(sections: Section[]): string {
  return sections
    .filter(({ accounts }) => accounts.length > 0)
    .map(({ title, accounts }) => [title, ...accounts.map((account) => account.name)].join('\n'))
    .join('\n\n');
}
