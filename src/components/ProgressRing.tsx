import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CircularProgressBase } from 'react-native-circular-progress-indicator';

import { useTexts } from '../hooks/useTexts';
import { palette } from '../theme/palette';
import { shared } from '../theme/shared';
import { AppText } from './AppText';

type ProgressRingProps = { label: string; progress: number };

export function ProgressRing({ label, progress }: ProgressRingProps): ReactNode {
  const { t } = useTexts();
  const percent = Math.round(progress * 100);

  return (
    <View accessible role="progressbar" aria-label={label} aria-valuenow={percent} style={shared.centre}>
      <CircularProgressBase
        value={percent}
        radius={64}
        duration={120}
        activeStrokeColor={palette.accent}
        inActiveStrokeColor={palette.hairline}
      />

      {/* The ring places its children with a style that React Native no longer has, so they get no height. */}
      <View style={[StyleSheet.absoluteFill, shared.centre]}>
        <AppText kind="figure" maxFontSizeMultiplier={1.5}>
          {t('common.percent', { percent })}
        </AppText>
      </View>
    </View>
  );
}
