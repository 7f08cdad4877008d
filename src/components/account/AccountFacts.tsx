import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useTexts } from '../../hooks/useTexts';
import { reasonText, spanText } from '../../i18n/phrases';
import type { AccountDetail, FollowDetail } from '../../storage/queries/accountDetail';
import { FactRow } from '../FactRow';

type AccountFactsProps = { account: AccountDetail };

export function AccountFacts({ account }: AccountFactsProps): ReactNode {
  const texts = useTexts();
  const { t, format } = texts;
  const { theirs, mine, loss, formerNames } = account;

  function sinceRow(label: string, { since, carriedFrom }: FollowDetail): ReactNode {
    const note = carriedFrom === null ? undefined : t('account.carried', { date: format.date(carriedFrom) });

    return (
      <FactRow label={label} note={note}>
        {since === null ? t('rows.undated') : format.date(since)}
      </FactRow>
    );
  }

  function whyNote(): string | undefined {
    if (loss?.reason === 'goneFromBoth' || loss?.reason === 'goneFromBothOrUnfollowed') {
      return `${reasonText(texts, loss)}. ${t(`sections.${loss.reason}.note`)}`;
    }

    return (loss && reasonText(texts, loss)) ?? undefined;
  }

  return (
    <View>
      {theirs && sinceRow(t(theirs.end ? 'account.followedYouSince' : 'account.followsYouSince'), theirs)}
      {theirs?.end && (
        <FactRow label={t(loss ? 'flags.left' : 'rows.leftOrRenamed')} note={whyNote()}>
          {spanText(texts, theirs.end)}
        </FactRow>
      )}
      {mine?.end === null && sinceRow(t('account.youFollowSince'), mine)}
      {formerNames.map(({ name, lastSeenAt, inferred }) => (
        <FactRow
          key={name}
          label={t(inferred ? 'account.likelyFormerName' : 'account.formerName')}
          note={t('account.lastSeen', { date: format.date(lastSeenAt) })}
        >
          {name}
        </FactRow>
      ))}
    </View>
  );
}
