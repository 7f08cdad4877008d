import { Redirect, useLocalSearchParams } from 'expo-router';
import { useMemo, type ReactNode } from 'react';

import { AppText } from '../src/components/AppText';
import { EmptyState } from '../src/components/EmptyState';
import { AccountList } from '../src/components/lists/AccountList';
import { PushedScreen } from '../src/components/PushedScreen';
import { useTexts } from '../src/hooks/useTexts';
import { FIGURE_KINDS } from '../src/navigation/routes';

/** The accounts behind one of Home's figures. */
export default function AccountsScreen(): ReactNode {
  const { t } = useTexts();
  const params = useLocalSearchParams<{ kind: string; position: string }>();
  const kind = FIGURE_KINDS.find((each) => each === params.kind);
  const position = Number(params.position) || 0;
  const selection = useMemo(() => kind && { kind, position }, [kind, position]);

  if (!selection) {
    return <Redirect href="/" />;
  }

  const about = t(`about.${selection.kind}`);
  return (
    <PushedScreen title={t(`titles.${selection.kind}`)} list>
      <AccountList
        selection={selection}
        above={<AppText kind="note">{about}</AppText>}
        empty={<EmptyState icon="people-outline" title={t('lists.empty')} body={t('empty.other')} />}
      />
    </PushedScreen>
  );
}
