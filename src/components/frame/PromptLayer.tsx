import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { AccessibilityInfo, BackHandler, Keyboard, StyleSheet, View } from 'react-native';

import type { PromptLayerProps } from './promptLayerProps';

/** A plain view over the app. iOS drops a `Modal` without a word while the picker or share sheet is up. */
export function PromptLayer({ title, onCancel, children }: PromptLayerProps): ReactNode {
  const handleBackPress = useEffectEvent(() => {
    onCancel();
    return true;
  });

  useEffect(() => {
    Keyboard.dismiss();
    AccessibilityInfo.announceForAccessibility(title);

    const subscription = BackHandler.addEventListener('hardwareBackPress', handleBackPress);
    return () => subscription.remove();
  }, [title]);

  return (
    <View aria-modal onAccessibilityEscape={onCancel} style={StyleSheet.absoluteFill}>
      {children}
    </View>
  );
}
