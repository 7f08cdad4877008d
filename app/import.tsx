import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '../src/components/Button';
import { EmptyState } from '../src/components/EmptyState';
import { PickReport } from '../src/components/import/PickReport';
import { ProgressPanel } from '../src/components/ProgressPanel';
import { PushedScreen } from '../src/components/PushedScreen';
import { useExportReading } from '../src/hooks/useExportReading';
import { useOpenExport } from '../src/hooks/useOpenExport';
import { useTexts } from '../src/hooks/useTexts';
import { goBack } from '../src/navigation/routes';

type ImportOfPickProps = { ticket?: string };

function ImportOfPick({ ticket }: ImportOfPickProps): ReactNode {
  const { t } = useTexts();
  const { readings, progress } = useExportReading(ticket);
  const openExport = useOpenExport();

  if (progress === null && readings) {
    return <PickReport readings={readings} onPickAnother={openExport} />;
  }

  return (
    <PushedScreen title={t('import.title')}>
      {progress === null ? (
        <EmptyState icon="folder-open-outline" title={t('import.nothing')} body={t('import.nothingBody')}>
          <Button label={t('common.openExport')} onPress={openExport} />
        </EmptyState>
      ) : (
        <ProgressPanel title={t('import.reading')} progress={progress} onCancel={goBack} />
      )}
    </PushedScreen>
  );
}

export default function ImportScreen(): ReactNode {
  const { ticket } = useLocalSearchParams<{ ticket?: string }>();

  // A new pick cancels the work on the earlier one, and keeps none of the choices made for it.
  return <ImportOfPick key={ticket} ticket={ticket} />;
}
