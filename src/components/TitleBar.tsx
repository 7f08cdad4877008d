import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTexts } from '../hooks/useTexts';
import { goBack } from '../navigation/routes';
import { palette } from '../theme/palette';
import { shared, TAP_TARGET } from '../theme/shared';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Tappable } from './Tappable';

type TitleBarProps = { title: string };

export function TitleBar({ title }: TitleBarProps): ReactNode {
  const { t } = useTexts();
  return (
    <View style={[shared.line, styles.bar]}>
      <Tappable aria-label={t('common.back')} onPress={goBack} style={shared.centre}>
        <Icon name="chevron-back" size={26} />
      </Tappable>
      <AppText kind="header" role="heading" centred style={styles.title}>
        {title}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { gap: 0, padding: 6, borderBottomWidth: 1, borderBottomColor: palette.hairline },
  title: { flex: 1, marginRight: TAP_TARGET },
});
