import { router } from 'expo-router';
import { useCallback, useMemo, type ReactNode } from 'react';
import { useDispatch } from 'react-redux';

import { AppText } from '../../src/components/AppText';
import { Button } from '../../src/components/Button';
import { ChipRow } from '../../src/components/ChipRow';
import { EmptyState } from '../../src/components/EmptyState';
import { AccountList } from '../../src/components/lists/AccountList';
import { ListIncomplete } from '../../src/components/lists/ListIncomplete';
import { TabScreen } from '../../src/components/TabScreen';
import { useAppState } from '../../src/hooks/useAppState';
import { useData } from '../../src/hooks/useData';
import { useQuery } from '../../src/hooks/useQuery';
import { useTexts } from '../../src/hooks/useTexts';
import { uiChanged } from '../../src/state/slices';
import type { Sql } from '../../src/storage/database';
import { LIST_TABS, readListCounts } from '../../src/storage/queries/overview';
import type { Selection } from '../../src/storage/queries/selections';

export default function ListsScreen(): ReactNode {
  const { t, format } = useTexts();
  const dispatch = useDispatch();
  const { isSample } = useData();
  const kind = useAppState((state) => state.ui.listTab);
  const visit = useAppState((state) => state.ui.visits.lists);
  const windowDays = useAppState((state) => state.settings.fuWindowDays);

  const counts = useQuery(useCallback((sql: Sql) => readListCounts(sql, windowDays), [windowDays]));
  const selection = useMemo((): Selection => ({ kind, windowDays }), [kind, windowDays]);
  const isKnown = counts?.[kind] !== null;

  function explainEmpty(): ReactNode {
    if (isKnown || kind === 'ignored') {
      return <EmptyState icon="people-outline" title={t('lists.empty')} body={t(`empty.${kind}`)} />;
    }

    if (kind === 'notFollowingBack') {
      return <ListIncomplete list="followers" />;
    }

    return (
      <EmptyState icon="hourglass-outline" title={t('secondExport.title')} body={t(`secondExport.${kind}`)} />
    );
  }

  const choices = LIST_TABS.map((value) => {
    const count = counts?.[value] ?? null;
    return { value, label: t(`titles.${value}`), count: count === null ? undefined : format.number(count) };
  });

  const header = (
    <>
      <ChipRow choices={choices} current={kind} onChange={(listTab) => dispatch(uiChanged({ listTab }))} />
      <AppText kind="note">{t(`about.${kind}`, { days: t('settings.days', { count: windowDays }) })}</AppText>
    </>
  );

  const cleanupButton = kind === 'notFollowingBack' && counts && isKnown && (
    <Button
      label={t('cleanup.title')}
      icon="person-remove-outline"
      look="link"
      onPress={() => router.navigate('/cleanup')}
    />
  );

  return (
    <TabScreen title={t('tabs.lists')} actions={cleanupButton} list>
      {/* A new key clears the search. */}
      <AccountList
        key={`${visit} ${isSample}`}
        swipeable
        selection={selection}
        title={t(`titles.${kind}`)}
        hint={t(kind === 'ignored' ? 'lists.swipeToRestore' : 'lists.swipeToIgnore')}
        above={header}
        empty={explainEmpty()}
        unknown={!isKnown}
      />
    </TabScreen>
  );
}
