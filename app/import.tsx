import type { ReactNode } from 'react';

import { Button } from '../src/components/Button';
import { EmptyState } from '../src/components/EmptyState';
import { BlockedReport } from '../src/components/import/BlockedReport';
import { CheckReport } from '../src/components/import/CheckReport';
import { PushedScreen } from '../src/components/PushedScreen';
import { Working } from '../src/components/Working';
import { useExportReading } from '../src/hooks/useExportReading';
import { useTexts } from '../src/hooks/useTexts';
import { goBack } from '../src/navigation/routes';

export default function ImportScreen(): ReactNode {
  const { t } = useTexts();
  const { reading, progress, pickAnother } = useExportReading();

  if (progress === null && reading) {
    return reading.checked ? (
      <CheckReport checked={reading.checked} contents={reading} onPickAnother={pickAnother} />
    ) : (
      <BlockedReport problem={reading.blocker} contents={reading} onPickAnother={pickAnother} />
    );
  }
  return (
    <PushedScreen title={t('import.title')}>
      {progress === null ? (
        <EmptyState icon="folder-open-outline" title={t('import.nothing')} body={t('import.nothingBody')}>
          <Button label={t('common.openExport')} onPress={pickAnother} />
        </EmptyState>
      ) : (
        <Working title={t('import.reading')} progress={progress} onCancel={goBack} />
      )}
    </PushedScreen>
  );
}
