import type { ReactNode } from 'react';

import { useAction } from '../../hooks/useAction';
import { usePurchaseCheck } from '../../hooks/usePurchaseCheck';
import { useTexts } from '../../hooks/useTexts';
import type { Entitlement } from '../../purchase/entitlement';
import { Button } from '../Button';
import { BlockingScreen } from './BlockingScreen';

type PurchaseGateProps = { entitlement: Entitlement; children: ReactNode };

export function PurchaseGate({ entitlement, children }: PurchaseGateProps): ReactNode {
  const { t } = useTexts();
  const run = useAction();
  const { status, retry } = usePurchaseCheck(entitlement);

  function openStore(): void {
    void run(entitlement.purchase);
  }

  if (status === 'starting') {
    return null;
  }

  if (status === 'unlocked') {
    return children;
  }

  if (status === 'needsReinstall') {
    return (
      <BlockingScreen icon="download-outline" title={t('locked.reinstall')} body={t('locked.reinstallBody')}>
        <Button label={t('locked.openStore')} onPress={openStore} />
      </BlockingScreen>
    );
  }

  return (
    <BlockingScreen icon="lock-closed-outline" title={t('locked.title')} body={t('locked.body')}>
      <Button label={t('common.tryAgain')} disabled={status === 'retrying'} onPress={retry} />
      <Button label={t('locked.openStore')} look="secondary" onPress={openStore} />
    </BlockingScreen>
  );
}
