import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '../../src/components/AppText';
import { MenuRow } from '../../src/components/MenuRow';
import { TabScreen } from '../../src/components/TabScreen';
import { useData } from '../../src/hooks/useData';
import { useEraseAll } from '../../src/hooks/useEraseAll';
import { useTexts } from '../../src/hooks/useTexts';

const PAGES = [
  { page: 'settings', icon: 'settings-outline' },
  { page: 'history', icon: 'time-outline' },
  { page: 'instructions', icon: 'help-circle-outline' },
] as const;

const OWN_DATA_PAGES = [
  { page: 'backup', icon: 'archive-outline' },
  { page: 'restore', icon: 'refresh-outline' },
] as const;

export default function MoreScreen(): ReactNode {
  const { t } = useTexts();
  const { isSample } = useData();
  const eraseAll = useEraseAll();

  return (
    <TabScreen title={t('tabs.more')}>
      <View>
        {[...PAGES, ...(isSample ? [] : OWN_DATA_PAGES)].map(({ page, icon }) => (
          <MenuRow
            key={page}
            icon={icon}
            label={t(`${page}.title`)}
            onPress={() => router.navigate(`/${page}`)}
          />
        ))}
        {!isSample && <MenuRow danger icon="trash-outline" label={t('erase.title')} onPress={eraseAll} />}
      </View>
      <AppText kind="note" centred>
        {t('more.about')}
      </AppText>
    </TabScreen>
  );
}
