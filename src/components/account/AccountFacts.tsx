import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useTexts } from '../../hooks/useTexts';
import { reasonText, spanText } from '../../i18n/phrases';
import type { AccountDetail, FollowDetail } from '../../storage/queries/accountDetail';
import { shared } from '../../theme/shared';
import { AppText } from '../AppText';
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

  const why = loss && reasonText(texts, loss);
  const reason = loss?.reason;
  const causes =
    (reason === 'goneFromBoth' || reason === 'goneFromBothOrUnfollowed') && t(`sections.${reason}.note`);

  return (
    <View>
      {theirs && sinceRow(t(theirs.end ? 'account.followedYouSince' : 'account.followsYouSince'), theirs)}
      {theirs?.end && (
        <FactRow label={t(loss ? 'flags.left' : 'rows.leftOrRenamed')}>{spanText(texts, theirs.end)}</FactRow>
      )}
      {why && (
        <View style={shared.ruled}>
          <AppText color="mutedInk">{t('account.known')}</AppText>
          <AppText kind="row">{why}</AppText>
          {causes && <AppText kind="note">{causes}</AppText>}
        </View>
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
