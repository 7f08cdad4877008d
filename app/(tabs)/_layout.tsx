import { router } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';

import { TabBar, TABS } from '../../src/components/frame/TabBar';
import { useQuery } from '../../src/hooks/useQuery';
import { readLatestSnapshots } from '../../src/storage/record/snapshots';

export default function TabsLayout(): ReactNode {
  const hasExports = Boolean(useQuery(readLatestSnapshots)?.length);
  const open = (route: string): void => router.navigate(route === 'index' ? '/' : `/${route}`);
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      tabBar={({ state, insets }) => hasExports && <TabBar state={state} insets={insets} onOpen={open} />}
    >
      {TABS.map(({ route }) => (
        <Tabs.Screen key={route} name={route} />
      ))}
    </Tabs>
  );
}
