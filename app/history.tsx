import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Callout } from '../src/components/Callout';
import { SnapshotRow } from '../src/components/change/SnapshotRow';
import { PushedScreen } from '../src/components/PushedScreen';
import { useQuery } from '../src/hooks/useQuery';
import { useTexts } from '../src/hooks/useTexts';
import { readImportHistory } from '../src/storage/queries/changes';

export default function HistoryScreen(): ReactNode {
  const { t } = useTexts();
  const entries = useQuery(readImportHistory) ?? [];

  return (
    <PushedScreen title={t('history.title')}>
      <View>
        {entries.map(({ snapshot, change }) => (
          <SnapshotRow key={snapshot.id} snapshot={snapshot} change={change} />
        ))}
      </View>
      {entries.length === 1 && <Callout body={t('secondExport.home')} />}
    </PushedScreen>
  );
}
