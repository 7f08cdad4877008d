import { useFocusEffect } from 'expo-router';
import { useCallback, useState, type ReactNode } from 'react';
import { Modal, Platform } from 'react-native';

import { useOutsideLinks } from '../hooks/useOutsideLinks';
import { useTexts } from '../hooks/useTexts';
import { Button } from './Button';
import { RequestSheet } from './request/RequestSheet';

type RequestExportButtonProps = { look?: 'primary' | 'secondary' };

/** Shows the settings to change, and then opens Instagram's export page. */
export function RequestExportButton({ look = 'primary' }: RequestExportButtonProps): ReactNode {
  const { t } = useTexts();
  const { requestExport } = useOutsideLinks();
  const [sheet, setSheet] = useState<'closed' | 'open' | 'accepted'>('closed');

  const closeSheet = useCallback(() => setSheet('closed'), []);
  useFocusEffect(useCallback(() => closeSheet, [closeSheet]));

  function handleOpenPage(): void {
    // iOS cannot present "Needs internet" until the sheet has gone.
    if (Platform.OS === 'ios') {
      setSheet('accepted');
      return;
    }

    closeSheet();
    requestExport();
  }

  function handleSheetGone(): void {
    if (sheet === 'accepted') {
      closeSheet();
      requestExport();
    }
  }

  return (
    <>
      <Button
        label={t('common.requestExport')}
        icon="open-outline"
        look={look}
        onPress={() => setSheet('open')}
      />

      <Modal
        transparent
        statusBarTranslucent
        navigationBarTranslucent
        visible={sheet === 'open'}
        aria-label={t('request.title')}
        onRequestClose={closeSheet}
        onDismiss={handleSheetGone}
      >
        <RequestSheet onOpenPage={handleOpenPage} onCancel={closeSheet} />
      </Modal>
    </>
  );
}
