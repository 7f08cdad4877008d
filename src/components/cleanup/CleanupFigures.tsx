import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { HOURLY_LIMIT } from '../../cleanup/hourlyLimit';
import { useTexts } from '../../hooks/useTexts';
import { palette } from '../../theme/palette';
import { AppText } from '../AppText';

type CleanupFiguresProps = { doneInLastHour: number; waiting: number };

export function CleanupFigures({ doneInLastHour, waiting }: CleanupFiguresProps): ReactNode {
  const { t, format } = useTexts();
  const figures = [
    {
      label: t('cleanup.lastHour'),
      value: t('cleanup.count', { done: doneInLastHour, limit: HOURLY_LIMIT }),
    },
    { label: t('cleanup.waiting'), value: format.number(waiting) },
  ];

  return (
    <View style={styles.row}>
      {figures.map(({ label, value }) => (
        <View key={label} accessible style={styles.figure}>
          <AppText kind="figure" centred>
            {value}
          </AppText>
          <AppText kind="note" centred>
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 1, backgroundColor: palette.hairline },
  figure: { flex: 1, padding: 4, backgroundColor: palette.page },
});
