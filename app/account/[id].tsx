import { useLocalSearchParams } from 'expo-router';
import { useCallback, type ReactNode } from 'react';

import { AccountFacts } from '../../src/components/account/AccountFacts';
import { AccountFlags } from '../../src/components/account/AccountFlags';
import { AccountHeading } from '../../src/components/account/AccountHeading';
import { AccountTimeline } from '../../src/components/account/AccountTimeline';
import { Button } from '../../src/components/Button';
import { Callout } from '../../src/components/Callout';
import { EmptyState } from '../../src/components/EmptyState';
import { PushedScreen } from '../../src/components/PushedScreen';
import { SwitchRow } from '../../src/components/SwitchRow';
import { useAction } from '../../src/hooks/useAction';
import { useAppState } from '../../src/hooks/useAppState';
import { useData } from '../../src/hooks/useData';
import { useOutsideLinks } from '../../src/hooks/useOutsideLinks';
import { useQuery } from '../../src/hooks/useQuery';
import { useTexts } from '../../src/hooks/useTexts';
import type { Sql } from '../../src/storage/database';
import { setIgnored } from '../../src/storage/record/marks';
import { readAccount } from '../../src/storage/queries/accountDetail';
import { readLatestSnapshots } from '../../src/storage/record/snapshots';

export default function AccountScreen(): ReactNode {
  const { t } = useTexts();
  const id = Number(useLocalSearchParams<{ id: string }>().id) || 0;
  const windowDays = useAppState((state) => state.settings.fuWindowDays);
  const account = useQuery(useCallback((sql: Sql) => readAccount(sql, id, windowDays), [id, windowDays]));
  const onlyOneExport = useQuery(readLatestSnapshots)?.length === 1;
  const { openProfile } = useOutsideLinks();
  const { shown } = useData();
  const run = useAction();

  return (
    <PushedScreen title={t('account.title')}>
      {account === null && (
        <EmptyState icon="person-outline" title={t('lists.empty')} body={t('account.gone')} />
      )}
      {account && (
        <>
          <AccountHeading name={account.name}>
            <AccountFlags account={account} />
          </AccountHeading>
          {!account.deleted && (
            <Button
              label={t('account.openProfile')}
              icon="open-outline"
              onPress={() => openProfile(account.name)}
            />
          )}
          <AccountFacts account={account} />
          <SwitchRow
            label={t('lists.ignore')}
            note={t('account.ignoreNote')}
            value={account.ignored}
            onChange={(ignored) => run(() => setIgnored(shown, id, ignored))}
          />
          <AccountTimeline moments={account.timeline} />
          {onlyOneExport && <Callout body={t('secondExport.account')} />}
        </>
      )}
    </PushedScreen>
  );
}
