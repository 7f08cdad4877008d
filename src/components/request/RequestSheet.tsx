import type { ReactNode } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTexts } from '../../hooks/useTexts';
import { palette } from '../../theme/palette';
import { COLUMN_WIDTH, shared } from '../../theme/shared';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { ExportSettings } from './ExportSettings';

type RequestSheetProps = { onOpenPage: () => void; onCancel: () => void };

/** What to change in Instagram's form, shown before the app is left for it. */
export function RequestSheet({ onOpenPage, onCancel }: RequestSheetProps): ReactNode {
  const { t } = useTexts();
  const { top, bottom } = useSafeAreaInsets();

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={t('request.title')}
      onRequestClose={onCancel}
    >
      <View style={[styles.backdrop, { paddingTop: top + 24 }]}>
        <Pressable aria-hidden tabIndex={-1} onPress={onCancel} style={StyleSheet.absoluteFill} />

        <View style={[styles.sheet, { paddingBottom: bottom }]}>
          <View style={styles.handle} />

          <ScrollView tabIndex={0} contentContainerStyle={[shared.inset, shared.stack]}>
            <AppText kind="header" role="heading" centred>
              {t('request.title')}
            </AppText>
            <AppText kind="note" centred>
              {t('request.way')}
            </AppText>
            <ExportSettings />
          </ScrollView>

          <View style={[shared.inset, shared.stack, styles.buttons]}>
            <Button label={t('request.openPage')} icon="open-outline" onPress={onOpenPage} />
            <Button label={t('common.cancel')} look="secondary" onPress={onCancel} />
          </View>
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', backgroundColor: palette.dim },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: COLUMN_WIDTH,
    borderTopLeftRadius: 20,
    borderTopRightRadius: 20,
    backgroundColor: palette.page,
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginVertical: 10,
    borderRadius: 2,
    backgroundColor: palette.faint,
  },
  buttons: { paddingVertical: 14 },
});
