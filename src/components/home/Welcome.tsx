import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { useData } from '../../hooks/useData';
import { useEraseAll } from '../../hooks/useEraseAll';
import { useJob } from '../../hooks/useJob';
import { useOpenExport } from '../../hooks/useOpenExport';
import { useQuery } from '../../hooks/useQuery';
import { useTexts } from '../../hooks/useTexts';
import { hasMarks } from '../../storage/record/marks';
import { shared } from '../../theme/shared';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { ExportSteps } from '../ExportSteps';
import { Icon } from '../Icon';
import { MenuRow } from '../MenuRow';
import { RequestExportButton } from '../RequestExportButton';
import { ScrollBody } from '../ScrollBody';

const PROMISES = [
  { icon: 'key-outline', text: 'welcome.noSignIn' },
  { icon: 'phone-portrait-outline', text: 'welcome.staysHere' },
  { icon: 'information-circle-outline', text: 'welcome.notAffiliated' },
] as const;

export function Welcome(): ReactNode {
  const { t } = useTexts();
  const { showSample, isSample } = useData();
  const openExport = useOpenExport();
  const sampling = useJob();
  const eraseAll = useEraseAll();
  // Marks outlive the last export, so that they are there again after the next import.
  const marksRemain = useQuery(hasMarks) && !isSample;

  return (
    <SafeAreaView edges={['bottom']} style={shared.page}>
      <ScrollBody>
        <View style={[shared.line, styles.brand]}>
          <Image source={require('../../../assets/icon.png')} aria-hidden style={styles.icon} />
          <AppText kind="page" role="heading">
            {t('common.appName')}
          </AppText>
        </View>
        <AppText>{t('welcome.pitch')}</AppText>
        <View style={styles.promises}>
          {PROMISES.map(({ icon, text }) => (
            <View key={text} style={shared.line}>
              <Icon name={icon} size={20} color="accentInk" />
              <AppText kind="chip">{t(text)}</AppText>
            </View>
          ))}
        </View>
        <View style={shared.stack}>
          <Button label={t('common.openExport')} icon="folder-open-outline" onPress={openExport} />
          <RequestExportButton look="secondary" />
          <View style={styles.links}>
            <Button
              label={t('sample.open')}
              look="link"
              disabled={sampling.progress !== null}
              onPress={() => sampling.start(showSample)}
            />
            <Button label={t('restore.title')} look="link" onPress={() => router.navigate('/restore')} />
          </View>
        </View>
        <ExportSteps />
        <View>
          <MenuRow
            icon="settings-outline"
            label={t('settings.title')}
            onPress={() => router.navigate('/settings')}
          />
          {marksRemain && <MenuRow danger icon="trash-outline" label={t('erase.title')} onPress={eraseAll} />}
        </View>
      </ScrollBody>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  brand: { marginTop: 12 },
  icon: { width: 52, height: 52, borderRadius: 14 },
  promises: { gap: 6 },
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
});
