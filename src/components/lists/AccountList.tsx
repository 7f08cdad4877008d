import { FlashList, type ListRenderItemInfo } from '@shopify/flash-list';
import { useCallback, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useQuery } from '../../hooks/useQuery';
import { useShareList } from '../../hooks/useShareList';
import { useTexts } from '../../hooks/useTexts';
import { openAccounts } from '../../navigation/routes';
import type { Sql } from '../../storage/database';
import { readListPage, totalOf, type ListedAccount } from '../../storage/queries/accounts';
import type { Selection } from '../../storage/queries/selections';
import { shared } from '../../theme/shared';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { EmptyState } from '../EmptyState';
import { RoundButton } from '../RoundButton';
import { SearchField } from '../SearchField';
import { AccountRow, SelectionContext } from './AccountRow';
import { SectionHeading } from './SectionHeading';
import { SwipeToIgnore } from './SwipeToIgnore';

type AccountListProps = {
  /** Memoized. */
  selection: Selection;
  /** The list's name in a share. */
  title: string;
  firstSearch?: string;
  above?: ReactNode;
  hint?: string;
  empty: ReactNode;
  /** The exports cannot give this list. `empty` says so, also while a search is on. */
  unknown?: boolean;
  swipeable?: boolean;
};

const FIRST_PAGE = 100;

export function AccountList({
  selection,
  title,
  firstSearch = '',
  above,
  hint,
  empty,
  unknown,
  swipeable,
}: AccountListProps): ReactNode {
  const { t } = useTexts();
  const [search, setSearch] = useState(firstSearch);
  const [limit, setLimit] = useState(FIRST_PAGE);

  const answer = useQuery(
    useCallback((sql: Sql) => readListPage(sql, selection, { search, limit }), [selection, search, limit]),
  );
  const page = answer?.selection === selection ? answer : undefined;
  const { accounts = [], counts = {} } = page ?? {};
  const share = useShareList(selection, title, page?.search ?? search);
  const isEmpty = accounts.length === 0 && (unknown || page?.search === '');
  const total = totalOf(counts);
  // Accounts that stand apart have their own count, and a 0 above them would read as a mistake.
  const summary = [total > 0 && t('lists.count', { count: total }), hint].filter(Boolean).join(' · ');

  const renderItem = useCallback(
    ({ item, index }: ListRenderItemInfo<ListedAccount>) => (
      <>
        {item.section !== 'main' && page?.accounts[index - 1]?.section !== item.section && (
          <SectionHeading section={item.section} counts={page?.counts ?? {}} />
        )}
        {swipeable ? (
          <SwipeToIgnore account={item} ignored={selection.kind === 'ignored'} />
        ) : (
          <AccountRow account={item} />
        )}
      </>
    ),
    [page, swipeable, selection],
  );

  function loadMore(): void {
    if (accounts.length === limit) {
      setLimit(limit * 2);
    }
  }

  const header = (
    <View style={[shared.inset, shared.stack, styles.header]}>
      {above}
      <View style={[shared.line, styles.tools, isEmpty && styles.hidden]}>
        <View style={shared.fill}>
          <SearchField
            firstText={firstSearch}
            autoFocus={selection.kind === 'everyone' && firstSearch === ''}
            onSearch={setSearch}
          />
        </View>
        {accounts.length > 0 && <RoundButton icon="share-outline" label={t('share.title')} onPress={share} />}
      </View>
      {accounts.length > 0 && summary !== '' && <AppText kind="note">{summary}</AppText>}
    </View>
  );

  const noMatch = (
    <EmptyState icon="search-outline" title={t('lists.noMatch')} body={t('lists.noMatchBody')}>
      {selection.kind !== 'everyone' && (
        <Button
          label={t('lists.searchEveryone')}
          look="secondary"
          onPress={() => openAccounts('everyone', search)}
        />
      )}
    </EmptyState>
  );

  return (
    <SelectionContext value={selection}>
      <FlashList
        data={accounts}
        renderItem={renderItem}
        keyExtractor={({ id, event }) => `${id} ${event}`}
        onEndReached={loadMore}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        ListHeaderComponent={header}
        ListEmptyComponent={page && <View style={shared.inset}>{isEmpty ? empty : noMatch}</View>}
      />
    </SelectionContext>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: 10, paddingBottom: 4 },
  tools: { gap: 8 },
  hidden: { display: 'none' },
});
