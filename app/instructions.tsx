import type { ReactNode } from 'react';

import { ExportSteps } from '../src/components/ExportSteps';
import { PushedScreen } from '../src/components/PushedScreen';
import { RequestExportButton } from '../src/components/RequestExportButton';
import { useTexts } from '../src/hooks/useTexts';

export default function InstructionsScreen(): ReactNode {
  const { t } = useTexts();
  return (
    <PushedScreen title={t('instructions.title')} footer={<RequestExportButton />}>
      <ExportSteps />
    </PushedScreen>
  );
}
