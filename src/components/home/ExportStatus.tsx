import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Snapshot } from '../../history/types';
import { dateIsEstimate } from '../../history/warnings';
import { useAppState } from '../../hooks/useAppState';
import { useTexts } from '../../hooks/useTexts';
import { shared } from '../../theme/shared';
import { AppText } from '../AppText';
import { Chip } from '../Chip';
import { Tappable } from '../Tappable';

type ExportStatusProps = { latest: Snapshot; ageDays: number };

/** The latest export's date and age, and the reminder. */
export function ExportStatus({ latest, ageDays }: ExportStatusProps): ReactNode {
  const { t, format } = useTexts();
  const reminder = useAppState((state) => state.settings.reminder);
  const age = ageDays === 0 ? t('home.fromToday') : t('home.age', { count: ageDays });

  return (
    <View style={styles.status}>
      <View style={styles.words}>
        <AppText kind="note" color="ink">
          {t('home.exportOf', { date: format.date(latest.exportedAt) })}
        </AppText>
        <AppText kind="note">{dateIsEstimate(latest) ? t('home.estimated') : age}</AppText>
      </View>
      <Tappable onPress={() => router.navigate('/settings')} style={[shared.centre, styles.reminder]}>
        <Chip
          icon={reminder === 'off' ? 'notifications-off-outline' : 'notifications-outline'}
          label={t(`reminder.chip.${reminder}`)}
        />
      </Tappable>
    </View>
  );
}

const styles = StyleSheet.create({
  status: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 8,
    marginTop: -12,
    marginBottom: -6,
  },
  words: { flexShrink: 1 },
  reminder: { maxWidth: '100%' },
});
