import type { ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import { useTexts } from '../../hooks/useTexts';
import { shared } from '../../theme/shared';
import { AppText } from '../AppText';
import { Icon } from '../Icon';

const PROMISES = [
  { icon: 'key-outline', text: 'welcome.noSignIn' },
  { icon: 'phone-portrait-outline', text: 'welcome.staysHere' },
  { icon: 'person-outline', text: 'welcome.oneAccount' },
] as const;

/** The app's name, what it is for and what it promises. */
export function WelcomeHeading(): ReactNode {
  const { t } = useTexts();

  return (
    <View style={shared.stack}>
      <View style={shared.line}>
        <Image source={require('../../../assets/icon.png')} aria-hidden style={styles.icon} />
        <AppText kind="page" role="heading">
          {t('common.appName')}
        </AppText>
      </View>

      <AppText>{t('welcome.pitch')}</AppText>

      <View style={styles.promises}>
        {PROMISES.map(({ icon, text }) => (
          <View key={text} style={[shared.line, styles.promise]}>
            <Icon name={icon} size={16} color="accentInk" />
            <AppText kind="chip">{t(text)}</AppText>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  icon: { width: 40, height: 40, borderRadius: 11 },
  promises: { gap: 3 },
  promise: { gap: 8 },
});
