import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useTexts } from '../../hooks/useTexts';
import { spanText } from '../../i18n/accountNotes';
import { latestStint, type AccountDetail, type Stint } from '../../storage/queries/accountDetail';
import { FactRow } from '../FactRow';

type AccountFactsProps = { account: AccountDetail };

export function AccountFacts({ account }: AccountFactsProps): ReactNode {
  const texts = useTexts();
  const { t, format } = texts;
  const theirs = latestStint(account, 'followers');
  const mine = latestStint(account, 'following');
  const since = (stint: Stint): string =>
    stint.since === null ? t('rows.undated') : format.date(stint.since);

  return (
    <View>
      {theirs && (
        <FactRow
          label={t(theirs.end ? 'account.followedYouSince' : 'account.followsYouSince')}
          note={
            theirs.carriedFrom === null
              ? undefined
              : t('account.carried', { date: format.date(theirs.carriedFrom) })
          }
        >
          {since(theirs)}
        </FactRow>
      )}
      {theirs?.end && (
        <FactRow label={t(theirs.end.unclear ? 'flags.leftOrRenamed' : 'flags.left')}>
          {spanText(texts, theirs.end)}
        </FactRow>
      )}
      {mine?.end === null && <FactRow label={t('account.youFollowSince')}>{since(mine)}</FactRow>}
      {[...account.renames].reverse().map(({ from, after }, index) => (
        <FactRow
          key={index}
          label={t('account.formerName')}
          note={t('account.lastSeen', { date: format.date(after) })}
        >
          {from}
        </FactRow>
      ))}
    </View>
  );
}
