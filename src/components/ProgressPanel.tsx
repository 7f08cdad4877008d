import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { CircularProgressBase } from 'react-native-circular-progress-indicator';

import { useTexts } from '../hooks/useTexts';
import { palette } from '../theme/palette';
import { shared } from '../theme/shared';
import { AppText } from './AppText';
import { Button } from './Button';

/** Without `progress`, the length of the wait is unknown. */
type ProgressPanelProps = { title: string; note?: string; progress?: number; onCancel: () => void };

export function ProgressPanel({ title, note, progress, onCancel }: ProgressPanelProps): ReactNode {
  const { t } = useTexts();
  const percent = Math.round((progress ?? 0) * 100);
  return (
    <View style={styles.frame}>
      {progress === undefined ? (
        <ActivityIndicator size="large" color={palette.accentInk} aria-label={title} />
      ) : (
        <View accessible role="progressbar" aria-label={title} aria-valuenow={percent} style={shared.centre}>
          <CircularProgressBase
            value={percent}
            radius={64}
            duration={120}
            activeStrokeColor={palette.accent}
            inActiveStrokeColor={palette.hairline}
          >
            <AppText kind="figure">{t('common.percent', { percent })}</AppText>
          </CircularProgressBase>
        </View>
      )}
      <AppText kind="header" centred>
        {title}
      </AppText>
      {note ? (
        <AppText color="mutedInk" centred>
          {note}
        </AppText>
      ) : null}
      <Button label={t('common.cancel')} look="secondary" onPress={onCancel} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flexGrow: 1, justifyContent: 'center', gap: 20 },
});
