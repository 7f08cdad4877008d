import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useScreenAwake } from '../hooks/useScreenAwake';
import { useTexts } from '../hooks/useTexts';
import { palette } from '../theme/palette';
import { AppText } from './AppText';
import { Button } from './Button';
import { ProgressRing } from './ProgressRing';

type ProgressPanelProps = {
  title: string;
  note?: string;
  /** From 0 to 1. Without it, the length of the wait is unknown. */
  progress?: number;
  /** Without it, the work cannot be cancelled. */
  onCancel?: () => void;
};

/** Keeps the screen awake while it shows. */
export function ProgressPanel({ title, note, progress, onCancel }: ProgressPanelProps): ReactNode {
  const { t } = useTexts();
  useScreenAwake(true);

  return (
    <View style={styles.frame}>
      {progress === undefined ? (
        <ActivityIndicator size="large" color={palette.accentInk} aria-label={title} />
      ) : (
        <ProgressRing label={title} progress={progress} />
      )}

      <AppText kind="header" centred>
        {title}
      </AppText>

      {note ? (
        <AppText color="mutedInk" centred>
          {note}
        </AppText>
      ) : null}

      {onCancel && <Button label={t('common.cancel')} look="secondary" onPress={onCancel} />}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flexGrow: 1, justifyContent: 'center', gap: 20 },
});
