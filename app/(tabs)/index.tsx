import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../src/components/AppText';
import { Button } from '../../src/components/Button';
import { Chip } from '../../src/components/Chip';
import { FollowerHistory } from '../../src/components/home/FollowerHistory';
import { LatestChange } from '../../src/components/home/LatestChange';
import { Numbers } from '../../src/components/home/Numbers';
import { Welcome } from '../../src/components/home/Welcome';
import { RequestExportButton } from '../../src/components/RequestExportButton';
import { RoundButton } from '../../src/components/RoundButton';
import { Section } from '../../src/components/Section';
import { TabScreen } from '../../src/components/TabScreen';
import { Tappable } from '../../src/components/Tappable';
import { useAppState } from '../../src/hooks/useAppState';
import { useOpenExport } from '../../src/hooks/useOpenExport';
import { useQuery } from '../../src/hooks/useQuery';
import { useTexts } from '../../src/hooks/useTexts';
import { readOverview } from '../../src/storage/queries/overview';
import { shared } from '../../src/theme/shared';

export default function HomeScreen(): ReactNode {
  const { t, format } = useTexts();
  const overview = useQuery(readOverview);
  const reminder = useAppState((state) => state.settings.reminder);
  const openExport = useOpenExport();

  if (overview === undefined) {
    return <View style={shared.page} />;
  }

  if (overview === null) {
    return <Welcome />;
  }

  const { latest } = overview;
  return (
    <TabScreen
      title={t('tabs.home')}
      actions={<RoundButton icon="add" label={t('home.importNext')} onPress={openExport} />}
    >
      <View style={styles.status}>
        <AppText kind="note">{t('home.exportOf', { date: format.date(latest.exportedAt) })}</AppText>
        <Tappable onPress={() => router.navigate('/settings')} style={[shared.centre, styles.reminder]}>
          <Chip
            icon={reminder === 'off' ? 'notifications-off-outline' : 'notifications-outline'}
            label={t(`reminder.chip.${reminder}`)}
          />
        </Tappable>
      </View>
      <Numbers overview={overview} />
      <LatestChange overview={overview} />
      <FollowerHistory complete={latest.complete} />
      <Section title={t('home.next')}>
        <AppText kind="note">{t('home.lastImport', { date: format.date(latest.importedAt) })}</AppText>
        <Button label={t('common.openExport')} icon="folder-open-outline" onPress={openExport} />
        <RequestExportButton look="secondary" />
      </Section>
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  status: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 8,
    marginTop: -12,
    marginBottom: -8,
  },
  reminder: { maxWidth: '100%' },
});
