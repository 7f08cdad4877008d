import { useFocusEffect } from 'expo-router';
import { useCallback, useState, type ReactNode } from 'react';

import { useOutsideLinks } from '../hooks/useOutsideLinks';
import { useTexts } from '../hooks/useTexts';
import { Button } from './Button';
import { RequestSheet } from './request/RequestSheet';

type RequestExportButtonProps = { look?: 'primary' | 'secondary' };

/** Shows the settings to change, and then opens Instagram's export page. */
export function RequestExportButton({ look = 'primary' }: RequestExportButtonProps): ReactNode {
  const { t } = useTexts();
  const { requestExport } = useOutsideLinks();
  const [sheetShown, setSheetShown] = useState(false);

  // The sheet would stay over another screen that comes to the front.
  useFocusEffect(useCallback(() => () => setSheetShown(false), []));

  function handleOpenPage(): void {
    setSheetShown(false);
    requestExport();
  }

  return (
    <>
      <Button
        label={t('common.requestExport')}
        icon="open-outline"
        look={look}
        onPress={() => setSheetShown(true)}
      />

      {sheetShown && <RequestSheet onOpenPage={handleOpenPage} onCancel={() => setSheetShown(false)} />}
    </>
  );
}
