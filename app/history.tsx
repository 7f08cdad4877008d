import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Callout } from '../src/components/Callout';
import { MenuRow } from '../src/components/MenuRow';
import { PushedScreen } from '../src/components/PushedScreen';
import { warningsOf } from '../src/history/warnings';
import { useQuery } from '../src/hooks/useQuery';
import { useTexts } from '../src/hooks/useTexts';
import { readSnapshots } from '../src/storage/record/snapshots';

export default function HistoryScreen(): ReactNode {
  const { t, format } = useTexts();
  const snapshots = useQuery(readSnapshots) ?? [];

  return (
    <PushedScreen title={t('history.title')}>
      <View>
        {[...snapshots].reverse().map((snapshot) => (
          <MenuRow
            key={snapshot.id}
            icon="document-text-outline"
            label={format.date(snapshot.exportedAt)}
            note={t('history.counts', {
              followers: snapshot.followers.count,
              following: snapshot.following.count,
            })}
            warning={warningsOf(snapshot)
              .map((warning) => t(`warnings.${warning}.title`))
              .join(' · ')}
            onPress={() => router.navigate(`/snapshot/${snapshot.id}`)}
          />
        ))}
      </View>
      {snapshots.length === 1 && <Callout body={t('secondExport.home')} />}
    </PushedScreen>
  );
}
