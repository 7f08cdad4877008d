import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { useData } from '../../hooks/useData';
import { useEraseAll } from '../../hooks/useEraseAll';
import { useFlag } from '../../hooks/useFlag';
import { useJob } from '../../hooks/useJob';
import { useOpenExport } from '../../hooks/useOpenExport';
import { useQuery } from '../../hooks/useQuery';
import { useTexts } from '../../hooks/useTexts';
import { hasMarks } from '../../storage/record/marks';
import { palette } from '../../theme/palette';
import { shared } from '../../theme/shared';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { ExportSteps } from '../ExportSteps';
import { MenuRow } from '../MenuRow';
import { RequestExportButton } from '../RequestExportButton';
import { ScrollBody } from '../ScrollBody';
import { WelcomeHeading } from './WelcomeHeading';

export function Welcome(): ReactNode {
  const { t } = useTexts();
  const { showSample, isSample } = useData();
  const openExport = useOpenExport();
  const sampling = useJob();
  const eraseAll = useEraseAll();
  const requested = useFlag('exportRequested');

  // Marks outlive the last export, so that they are there again after the next import.
  const marksRemain = useQuery(hasMarks) && !isSample;

  if (requested === undefined) {
    return <View style={shared.page} />;
  }

  return (
    <SafeAreaView edges={['bottom']} style={shared.page}>
      <ScrollBody>
        <WelcomeHeading />
        <ExportSteps />

        <View style={styles.links}>
          <Button
            label={t('sample.open')}
            look="link"
            disabled={sampling.progress !== null}
            onPress={() => sampling.start(showSample)}
          />
          <Button label={t('restore.title')} look="link" onPress={() => router.navigate('/restore')} />
        </View>

        <View>
          <MenuRow
            icon="help-circle-outline"
            label={t('instructions.title')}
            onPress={() => router.navigate('/instructions')}
          />
          <MenuRow
            icon="settings-outline"
            label={t('settings.title')}
            onPress={() => router.navigate('/settings')}
          />
          {marksRemain && <MenuRow danger icon="trash-outline" label={t('erase.title')} onPress={eraseAll} />}
        </View>

        <AppText kind="note" centred>
          {t('welcome.notAffiliated')}
        </AppText>
      </ScrollBody>

      <View style={[shared.inset, shared.stack, styles.footer]}>
        <RequestExportButton look={requested ? 'secondary' : 'primary'} />
        <Button
          label={t('common.openExport')}
          icon="folder-open-outline"
          look={requested ? 'primary' : 'secondary'}
          onPress={openExport}
        />
      </View>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', marginVertical: -12 },
  footer: { paddingVertical: 12, borderTopWidth: 1, borderTopColor: palette.hairline },
});
