import { router } from 'expo-router';
import { useMemo, type ReactNode } from 'react';
import { useDispatch } from 'react-redux';

import { Button } from '../../src/components/Button';
import { EmptyState } from '../../src/components/EmptyState';
import { AccountList } from '../../src/components/lists/AccountList';
import { FollowersIncomplete } from '../../src/components/lists/FollowersIncomplete';
import { RoundButton } from '../../src/components/RoundButton';
import { Segments } from '../../src/components/Segments';
import { TabScreen } from '../../src/components/TabScreen';
import { useAppState } from '../../src/hooks/useAppState';
import { useQuery } from '../../src/hooks/useQuery';
import { useShareList } from '../../src/hooks/useShareList';
import { useTexts } from '../../src/hooks/useTexts';
import { LIST_TABS, uiChanged } from '../../src/state/slices';
import type { Selection } from '../../src/storage/queries/selections';
import { readLatestSnapshots } from '../../src/storage/record/snapshots';

export default function ListsScreen(): ReactNode {
  const { t } = useTexts();
  const dispatch = useDispatch();
  const kind = useAppState((state) => state.ui.listTab);
  const windowDays = useAppState((state) => state.settings.fuWindowDays);
  const [latest, previous] = useQuery(readLatestSnapshots) ?? [];
  const selection = useMemo((): Selection => ({ kind, windowDays }), [kind, windowDays]);
  const share = useShareList(selection, t(`titles.${kind}`));

  function explainEmpty(): ReactNode {
    if (kind === 'notFollowingBack' && latest?.complete === false) {
      return <FollowersIncomplete />;
    }

    if ((kind === 'youStillFollow' || kind === 'followUnfollow') && !previous) {
      return (
        <EmptyState
          icon="hourglass-outline"
          title={t('secondExport.title')}
          body={t(`secondExport.${kind}`)}
        />
      );
    }

    return <EmptyState icon="people-outline" title={t('lists.empty')} body={t(`empty.${kind}`)} />;
  }

  const actions = (
    <>
      {kind === 'notFollowingBack' && latest?.complete && (
        <Button
          label={t('cleanup.title')}
          icon="person-remove-outline"
          look="link"
          onPress={() => router.navigate('/cleanup')}
        />
      )}
      <RoundButton icon="share-outline" label={t('share.title')} onPress={share} />
    </>
  );
  return (
    <TabScreen title={t('tabs.lists')} actions={actions} list>
      <AccountList
        swipeable
        selection={selection}
        hint={t(kind === 'ignored' ? 'lists.swipeToRestore' : 'lists.swipeToIgnore')}
        empty={explainEmpty()}
        above={
          <Segments
            twoColumns
            values={LIST_TABS}
            current={kind}
            label={(each) => t(`titles.${each}`)}
            onChange={(listTab) => dispatch(uiChanged({ listTab }))}
          />
        }
      />
    </TabScreen>
  );
}
