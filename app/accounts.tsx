import { Redirect, useLocalSearchParams } from 'expo-router';
import { useMemo, useState, type ReactNode } from 'react';

import { AppText } from '../src/components/AppText';
import { EmptyState } from '../src/components/EmptyState';
import { AccountList } from '../src/components/lists/AccountList';
import { ListIncomplete } from '../src/components/lists/ListIncomplete';
import { PushedScreen } from '../src/components/PushedScreen';
import { Segments } from '../src/components/Segments';
import { useQuery } from '../src/hooks/useQuery';
import { useTexts } from '../src/hooks/useTexts';
import { ACCOUNT_LISTS, type AccountListKind } from '../src/navigation/routes';
import { readReach, type Reach } from '../src/storage/queries/overview';
import type { Selection } from '../src/storage/queries/selections';

const FOLLOWER_LISTS = ['followers', 'notFollowedBack'] as const;
type FollowerList = (typeof FOLLOWER_LISTS)[number];
type Kind = AccountListKind | FollowerList;

function selectionOf(kind: Kind): Selection {
  return kind === 'left' || kind === 'renamed' ? { kind, from: 1, to: Number.MAX_SAFE_INTEGER } : { kind };
}

/** Whether the exports may have left some accounts out of the list. */
function mayLackSome(kind: Kind, { complete, everyLossKnown }: Reach): boolean {
  const lacking: Record<Kind, boolean> = {
    followers: !complete.followers,
    notFollowedBack: !complete.followers,
    following: !complete.following,
    mutual: !complete.followers || !complete.following,
    left: !everyLossKnown,
    renamed: !everyLossKnown,
    everyone: false,
  };
  return lacking[kind];
}

/** The lists that Home opens. */
export default function AccountsScreen(): ReactNode {
  const { t } = useTexts();
  const params = useLocalSearchParams<{ kind: string; search?: string }>();
  const [followerList, setFollowerList] = useState<FollowerList>('followers');
  const reach = useQuery(readReach);

  const opened = ACCOUNT_LISTS.find((each) => each === params.kind);
  const kind = opened === 'followers' ? followerList : opened;
  const selection = useMemo(() => kind && selectionOf(kind), [kind]);

  if (!opened || !kind || !selection || reach === null) {
    return <Redirect href="/" />;
  }

  const needsSecondExport = 'from' in selection && reach?.exports === 1;

  function explainEmpty(): ReactNode {
    if (needsSecondExport) {
      return (
        <EmptyState icon="hourglass-outline" title={t('secondExport.title')} body={t('secondExport.home')} />
      );
    }

    return <EmptyState icon="people-outline" title={t('lists.empty')} body={t('empty.other')} />;
  }

  const header = (
    <>
      {opened === 'followers' && (
        <Segments
          values={FOLLOWER_LISTS}
          current={followerList}
          label={(each) => t(each === 'followers' ? 'lists.all' : 'titles.notFollowedBack')}
          onChange={setFollowerList}
        />
      )}
      <AppText kind="note">
        {t(`about.${kind}`)} {reach && mayLackSome(kind, reach) && t('lists.mayLackSome')}
      </AppText>
    </>
  );

  // With some of the user's follows unknown, the list would name accounts that they do follow.
  if (kind === 'notFollowedBack' && !reach?.complete.following) {
    return (
      <PushedScreen title={t(`titles.${opened}`)}>
        {header}
        {reach && <ListIncomplete list="following" />}
      </PushedScreen>
    );
  }

  return (
    <PushedScreen title={t(`titles.${opened}`)} list>
      <AccountList
        selection={selection}
        title={t(`titles.${kind}`)}
        firstSearch={params.search}
        above={header}
        empty={explainEmpty()}
      />
    </PushedScreen>
  );
}
