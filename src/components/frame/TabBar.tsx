import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTexts } from '../../hooks/useTexts';
import { palette } from '../../theme/palette';
import { shared } from '../../theme/shared';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Tappable } from '../Tappable';

export const TABS = [
  { route: 'index', label: 'tabs.home', icon: 'home-outline' },
  { route: 'lists', label: 'tabs.lists', icon: 'people-outline' },
  { route: 'trend', label: 'tabs.trend', icon: 'stats-chart-outline' },
  { route: 'more', label: 'tabs.more', icon: 'ellipsis-horizontal-circle-outline' },
] as const;

type TabBarProps = Pick<BottomTabBarProps, 'state' | 'insets'> & { onOpen: (route: string) => void };

export function TabBar({ state, insets, onOpen }: TabBarProps): ReactNode {
  const { t } = useTexts();
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {TABS.map(({ route, label, icon }) => {
        const selected = state.routes[state.index].name === route;
        const color = selected ? 'accentInk' : 'mutedInk';
        return (
          <Tappable
            key={route}
            role="tab"
            aria-selected={selected}
            onPress={() => onOpen(route)}
            style={[shared.centre, styles.tab]}
          >
            <Icon name={icon} size={24} color={color} />
            <AppText kind="chip" color={color} maxFontSizeMultiplier={1.3}>
              {t(label)}
            </AppText>
          </Tappable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: palette.hairline,
    backgroundColor: palette.bar,
  },
  tab: { flex: 1, paddingVertical: 7 },
});
