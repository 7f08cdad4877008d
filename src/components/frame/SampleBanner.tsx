import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useData } from '../../hooks/useData';
import { useTexts } from '../../hooks/useTexts';
import { goHome } from '../../navigation/routes';
import { palette } from '../../theme/palette';
import { MARGIN, shared } from '../../theme/shared';
import { AppText } from '../AppText';
import { Button } from '../Button';

export function SampleBanner(): ReactNode {
  const { t } = useTexts();
  const { isSample, leaveSample } = useData();

  if (!isSample) {
    return null;
  }

  function leave(): void {
    goHome();
    leaveSample();
  }

  return (
    <View style={[shared.line, styles.banner]}>
      <AppText kind="chip" style={shared.fill}>
        {t('sample.banner')}
      </AppText>
      <Button label={t('sample.leave')} look="link" onPress={leave} />
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { paddingLeft: MARGIN, paddingRight: MARGIN - 10, backgroundColor: palette.cautionWash },
});
