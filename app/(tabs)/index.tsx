import { type ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '../../src/components/AppText';
import { Button } from '../../src/components/Button';
import { Callout } from '../../src/components/Callout';
import { ExportStatus } from '../../src/components/home/ExportStatus';
import { FollowerHistory } from '../../src/components/home/FollowerHistory';
import { NewsCard } from '../../src/components/home/NewsCard';
import { Numbers } from '../../src/components/home/Numbers';
import { OpenQuestion } from '../../src/components/home/OpenQuestion';
import { Welcome } from '../../src/components/home/Welcome';
import { MenuRow } from '../../src/components/MenuRow';
import { RequestExportButton } from '../../src/components/RequestExportButton';
import { RoundButton } from '../../src/components/RoundButton';
import { Section } from '../../src/components/Section';
import { TabScreen } from '../../src/components/TabScreen';
import { useAppState } from '../../src/hooks/useAppState';
import { useOpenExport } from '../../src/hooks/useOpenExport';
import { useQuery } from '../../src/hooks/useQuery';
import { useTexts } from '../../src/hooks/useTexts';
import { useToday } from '../../src/hooks/useToday';
import { openAccounts } from '../../src/navigation/routes';
import { isExportDue } from '../../src/notifications/schedule';
import { readOverview } from '../../src/storage/queries/overview';
import { shared } from '../../src/theme/shared';
import { calendarDaysBetween } from '../../src/utils/time';

export default function HomeScreen(): ReactNode {
  const { t, format } = useTexts();
  const overview = useQuery(readOverview);
  const reminder = useAppState((state) => state.settings.reminder);
  const visit = useAppState((state) => state.ui.visits.home);
  const openExport = useOpenExport();
  const today = useToday();

  if (overview === undefined) {
    return <View style={shared.page} />;
  }

  if (overview === null) {
    return <Welcome />;
  }

  const { latest, unanswered, change } = overview;
  const ageDays = Math.max(0, calendarDaysBetween(latest.exportedAt, today));
  const hasUnchecked = change !== null && change.checked !== null;
  const wantsNewExport = isExportDue(reminder, ageDays) || hasUnchecked;
  // Without all followers, the numbers bring a request button of their own.
  const requestIsOnTop = wantsNewExport && (latest.complete.followers || change !== null);

  const actions = (
    <>
      <RoundButton
        icon="search-outline"
        label={t('lists.searchEveryone')}
        onPress={() => openAccounts('everyone')}
      />
      <RoundButton icon="add" label={t('home.importNext')} onPress={openExport} />
    </>
  );

  const links = (
    <>
      {change && (
        <View>
          <MenuRow
            icon="person-remove-outline"
            label={t('titles.left')}
            onPress={() => openAccounts('left')}
          />
          <MenuRow
            icon="swap-horizontal-outline"
            label={t('titles.renamed')}
            onPress={() => openAccounts('renamed')}
          />
        </View>
      )}

      <Section title={t('home.next')}>
        <AppText kind="note">{t('home.lastImport', { date: format.date(latest.importedAt) })}</AppText>
        <Button label={t('common.openExport')} icon="folder-open-outline" onPress={openExport} />
        {!requestIsOnTop && latest.complete.followers && <RequestExportButton look="secondary" />}
      </Section>
    </>
  );

  // A new key puts the screen back at its top.
  return (
    <TabScreen key={visit} title={t('tabs.home')} actions={actions}>
      <ExportStatus latest={latest} ageDays={ageDays} />
      {unanswered && <OpenQuestion snapshot={unanswered} isLatest={unanswered === latest} />}
      {change && <NewsCard change={change} leavers={overview.leavers} leftEarlier={overview.leftEarlier} />}
      {requestIsOnTop && <RequestExportButton />}
      <Numbers overview={overview} />
      {!change && <Callout body={t('secondExport.home')} />}
      <FollowerHistory latest={latest} below={links} />
    </TabScreen>
  );
}
