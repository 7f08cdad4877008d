import type { Texts } from './formats';
import type { Span } from '../storage/queries/accountDetail';
import type { ListedAccount } from '../storage/queries/accounts';

export function spanText({ t, format }: Texts, { after, by }: Span): string {
  return t('rows.between', { from: format.date(after), to: format.date(by) });
}

/** Why an account is in its list. */
export function reasonText(
  texts: Texts,
  { reason, at, after, youFollowSince }: ListedAccount,
): string | null {
  const { t, format } = texts;

  if (reason === 'ignored') {
    return youFollowSince === null ? null : t('rows.youFollow', { date: format.date(youFollowSince) });
  }

  if (at === null) {
    return t('rows.undated');
  }

  const span = after === null ? '' : spanText(texts, { after, by: at });
  return t(reason === 'possiblyLeftEarly' ? 'rows.left' : `rows.${reason}`, { date: format.date(at), span });
}
