import { router } from 'expo-router';
import { Tabs, type BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';

import { TabBar, TABS } from '../../src/components/frame/TabBar';
import { UndoBar } from '../../src/components/frame/UndoBar';
import { useQuery } from '../../src/hooks/useQuery';
import { readLatestSnapshots } from '../../src/storage/record/snapshots';

function openTab(route: string): void {
  router.navigate(route === 'index' ? '/' : `/${route}`);
}

export default function TabsLayout(): ReactNode {
  const hasExports = Boolean(useQuery(readLatestSnapshots)?.length);

  function renderFooter({ state, insets }: BottomTabBarProps): ReactNode {
    if (!hasExports) {
      return null;
    }

    return (
      <>
        <UndoBar />
        <TabBar state={state} insets={insets} onOpen={openTab} />
      </>
    );
  }

  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={renderFooter}>
      {TABS.map(({ route }) => (
        <Tabs.Screen key={route} name={route} />
      ))}
    </Tabs>
  );
}
