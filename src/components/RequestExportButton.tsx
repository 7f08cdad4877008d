import type { ReactNode } from 'react';

import { useOutsideLinks } from '../hooks/useOutsideLinks';
import { useTexts } from '../hooks/useTexts';
import { Button } from './Button';

type RequestExportButtonProps = { look?: 'primary' | 'secondary' };

export function RequestExportButton({ look = 'primary' }: RequestExportButtonProps): ReactNode {
  const { t } = useTexts();
  const { requestExport } = useOutsideLinks();
  return <Button label={t('common.requestExport')} icon="open-outline" look={look} onPress={requestExport} />;
}
