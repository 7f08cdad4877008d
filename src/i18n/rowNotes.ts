// What a row says under an account's name: only what the list and its section do not say already.
import type { ListedAccount } from '../storage/queries/accounts';
import type { Selection } from '../storage/queries/selections';
import { DAY } from '../utils/time';
import type { Texts } from './formats';
import { followedForText, reasonText, spanText } from './phrases';

type Note = string | null;

function dated(
  { t, format }: Texts,
  key: 'rows.followsYou' | 'rows.youFollow' | 'rows.youFollowed',
  at: number | null,
): string {
  return at === null ? t('rows.undated') : t(key, { date: format.date(at) });
}

function knownReason(texts: Texts, { reason, reasonAt }: ListedAccount): Note {
  return reason && reasonText(texts, { reason, at: reasonAt ?? undefined });
}

function lossNotes(texts: Texts, account: ListedAccount, selection: Selection, span: Note): Note[] {
  const { reason, section, since, after } = account;
  const listSaysWhy = section === reason || selection.kind === 'youStillFollow';
  const why = listSaysWhy ? null : knownReason(texts, account);

  if (span) {
    return [texts.t('rows.left', { span }), why];
  }

  // The follow lasted at least until the export that last listed it.
  const lastedADay = since !== null && after !== null && after - since >= DAY;
  return [why, lastedADay ? followedForText(texts, since, after) : dated(texts, 'rows.followsYou', since)];
}

function standingNote(texts: Texts, account: ListedAccount, { kind }: Selection): Note {
  const { relation, followsYouSince, youFollowSince } = account;

  if (kind === 'followers' || kind === 'notFollowedBack') {
    return dated(texts, 'rows.followsYou', followsYouSince);
  }

  const isFollowed = relation !== 'follower' && relation !== 'none';
  return kind === 'everyone' || !isFollowed
    ? texts.t(`relations.${relation}`)
    : dated(texts, 'rows.youFollow', youFollowSince);
}

function eventNotes(texts: Texts, account: ListedAccount, selection: Selection): Note[] {
  const { t } = texts;
  const { event, since, after, by, section } = account;
  const spanIsInHeader = 'from' in selection && selection.from === selection.to && section !== 'earlier';
  const span = after === null || by === null || spanIsInHeader ? null : spanText(texts, { after, by });

  switch (event) {
    case null:
      return [standingNote(texts, account, selection)];
    case 'lost':
      return lossNotes(texts, account, selection, span);
    case 'renamed':
      return [span && t('rows.renamed', { span })];
    case 'unclearEnd':
      return [t('rows.leftOrRenamed')];
    case 'unclearStart':
      return [t('rows.newOrRenamed')];
    case 'ownStart':
      return [dated(texts, 'rows.youFollowed', since)];
    case 'ownEnd':
      return [knownReason(texts, account) ?? dated(texts, 'rows.youFollowed', since)];
    default:
      return [dated(texts, 'rows.followsYou', since)];
  }
}

export function rowNotes(texts: Texts, account: ListedAccount, selection: Selection): string[] {
  const { t } = texts;
  const { deleted, formerly, formerNames } = account;
  const former = selection.kind === 'renamed' ? formerNames.join(', ') : formerly;

  const notes = [
    deleted ? t('reasons.deleted') : null,
    former && t('rows.formerly', { name: former }),
    ...eventNotes(texts, account, selection),
  ];
  return [...new Set(notes.flatMap((note) => note || []))];
}
