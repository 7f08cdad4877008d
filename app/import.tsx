import type { ReactNode } from 'react';

import { Button } from '../src/components/Button';
import { EmptyState } from '../src/components/EmptyState';
import { PickReport } from '../src/components/import/PickReport';
import { PushedScreen } from '../src/components/PushedScreen';
import { ProgressPanel } from '../src/components/ProgressPanel';
import { useExportReading } from '../src/hooks/useExportReading';
import { useTexts } from '../src/hooks/useTexts';
import { goBack } from '../src/navigation/routes';

export default function ImportScreen(): ReactNode {
  const { t } = useTexts();
  const { readings, progress, pickAnother } = useExportReading();

  if (progress === null && readings) {
    return <PickReport readings={readings} onPickAnother={pickAnother} />;
  }

  return (
    <PushedScreen title={t('import.title')}>
      {progress === null ? (
        <EmptyState icon="folder-open-outline" title={t('import.nothing')} body={t('import.nothingBody')}>
          <Button label={t('common.openExport')} onPress={pickAnother} />
        </EmptyState>
      ) : (
        <ProgressPanel title={t('import.reading')} progress={progress} onCancel={goBack} />
      )}
    </PushedScreen>
  );
}
