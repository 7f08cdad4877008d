import { Stack } from 'expo-router';
import { hide } from 'expo-splash-screen';
import { useEffect, type ReactNode } from 'react';

import { useSettingsEffects } from '../../hooks/useSettingsEffects';
import { shared } from '../../theme/shared';

export function Screens(): ReactNode {
  useSettingsEffects();
  useEffect(hide, []);

  return <Stack screenOptions={{ headerShown: false, contentStyle: shared.page }} />;
}
