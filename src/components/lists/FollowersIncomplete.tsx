import type { ReactNode } from 'react';

import { useTexts } from '../../hooks/useTexts';
import { Callout } from '../Callout';
import { RequestExportButton } from '../RequestExportButton';

/** Stands where Not following back would, while some followers are unknown. */
export function FollowersIncomplete(): ReactNode {
  const { t } = useTexts();
  return (
    <Callout tone="caution" title={t('incomplete.title')} body={t('incomplete.body')}>
      <RequestExportButton />
    </Callout>
  );
}
