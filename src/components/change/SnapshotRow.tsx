import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { JudgedSnapshot } from '../../history/types';
import { warningsOf } from '../../history/warnings';
import { useTexts } from '../../hooks/useTexts';
import { changeSummary } from '../../i18n/changeTexts';
import { exportDateText } from '../../i18n/phrases';
import { openChange } from '../../navigation/routes';
import type { Change } from '../../storage/queries/changes';
import { shared } from '../../theme/shared';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { RoundButton } from '../RoundButton';
import { Tappable } from '../Tappable';

/** The first export has no change. */
type SnapshotRowProps = { snapshot: JudgedSnapshot; change: Change | undefined };

export function SnapshotRow({ snapshot, change }: SnapshotRowProps): ReactNode {
  const texts = useTexts();
  const { t, format } = texts;
  const { id, followers, following, exportedAt } = snapshot;
  const warnings = warningsOf(snapshot).map((warning) => t(`warnings.${warning}.title`));

  function openDetails(): void {
    router.navigate(`/snapshot/${id}`);
  }

  return (
    <View style={[shared.line, shared.ruled]}>
      <Tappable onPress={change ? () => openChange(id) : openDetails} style={shared.fill}>
        <View style={styles.title}>
          <AppText kind="row">{exportDateText(texts, snapshot)}</AppText>
          <Icon name="chevron-forward" size={16} color="mutedInk" />
        </View>
        <AppText kind="note" color="ink">
          {change ? changeSummary(texts, change) : t('history.first')}
        </AppText>
        <AppText kind="note">
          {t('history.counts', { followers: followers.count, following: following.count })}
        </AppText>
        {warnings.length > 0 && (
          <AppText kind="note" color="caution">
            {warnings.join(' · ')}
          </AppText>
        )}
      </Tappable>
      <RoundButton
        icon="create-outline"
        label={t('history.edit', { date: format.date(exportedAt) })}
        onPress={openDetails}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  title: { flexDirection: 'row', alignItems: 'center', gap: 2 },
});
