import { FlashList } from '@shopify/flash-list';
import { useCallback, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useQuery } from '../../hooks/useQuery';
import { useTexts } from '../../hooks/useTexts';
import type { Sql } from '../../storage/database';
import { readListPage, type ListedAccount } from '../../storage/queries/accounts';
import type { Selection } from '../../storage/queries/selections';
import { shared } from '../../theme/shared';
import { AppText } from '../AppText';
import { EmptyState } from '../EmptyState';
import { SearchField } from '../SearchField';
import { AccountRow } from './AccountRow';
import { SwipeToIgnore } from './SwipeToIgnore';

type AccountListProps = {
  /** Memoized. */
  selection: Selection;
  above?: ReactNode;
  hint?: string;
  empty: ReactNode;
  swipeable?: boolean;
};

const FIRST_PAGE = 100;

export function AccountList({ selection, above, hint, empty, swipeable }: AccountListProps): ReactNode {
  const { t } = useTexts();
  const [search, setSearch] = useState('');
  const [limit, setLimit] = useState(FIRST_PAGE);
  const page = useQuery(
    useCallback((sql: Sql) => readListPage(sql, selection, { search, limit }), [selection, search, limit]),
  );
  const { accounts = [], total } = page?.selection === selection ? page : {};

  const renderItem = useCallback(
    ({ item, index }: { item: ListedAccount; index: number }) => (
      <>
        {item.reason === 'possiblyLeftEarly' && page?.accounts[index - 1]?.reason !== item.reason && (
          <View style={[shared.inset, styles.divider]}>
            <AppText kind="section">{t('lists.possibly')}</AppText>
            <AppText kind="note">{t('lists.possiblyNote')}</AppText>
          </View>
        )}
        {swipeable ? (
          <SwipeToIgnore account={item} ignored={item.reason === 'ignored'} />
        ) : (
          <AccountRow account={item} />
        )}
      </>
    ),
    [page, swipeable, t],
  );

  const noMatch = (
    <EmptyState icon="search-outline" title={t('lists.noMatch')} body={t('lists.noMatchBody')} />
  );
  return (
    <FlashList
      data={accounts}
      renderItem={renderItem}
      keyExtractor={(item) => `${item.id} ${item.reason} ${item.at}`}
      onEndReached={() => accounts.length === limit && setLimit(limit * 2)}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      ListHeaderComponent={
        <View style={[shared.inset, shared.stack, styles.header]}>
          {above}
          <View style={total === 0 && styles.hidden}>
            <SearchField onSearch={setSearch} />
          </View>
          {total ? (
            <AppText kind="note">
              {[t('lists.count', { count: total }), hint].filter(Boolean).join(' · ')}
            </AppText>
          ) : null}
        </View>
      }
      ListEmptyComponent={
        total === undefined ? null : <View style={shared.inset}>{total === 0 ? empty : noMatch}</View>
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingVertical: 10 },
  hidden: { display: 'none' },
  divider: { gap: 2, paddingTop: 16, paddingBottom: 4 },
});
