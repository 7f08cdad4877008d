import { useEffect, useState, type ReactNode } from 'react';

import { useAction } from '../../hooks/useAction';
import { useTexts } from '../../hooks/useTexts';
import type { Entitlement } from '../../purchase/entitlement';
import { Button } from '../Button';
import { BlockingScreen } from './BlockingScreen';

type PurchaseGateProps = { entitlement: Entitlement; children: ReactNode };

export function PurchaseGate({ entitlement, children }: PurchaseGateProps): ReactNode {
  const { t } = useTexts();
  const run = useAction();
  const [unlocked, setUnlocked] = useState<boolean | null>(null);
  const [asking, setAsking] = useState(false);
  useEffect(() => void entitlement.isUnlocked().then(setUnlocked, () => setUnlocked(false)), [entitlement]);

  async function askAgain(): Promise<void> {
    setAsking(true);
    setUnlocked(await entitlement.restore().finally(() => setAsking(false)));
  }

  if (unlocked !== false) {
    return unlocked && children;
  }

  return (
    <BlockingScreen icon="lock-closed-outline" title={t('locked.title')} body={t('locked.body')}>
      <Button label={t('common.tryAgain')} disabled={asking} onPress={() => run(askAgain)} />
      <Button label={t('locked.openStore')} look="secondary" onPress={() => run(entitlement.purchase)} />
    </BlockingScreen>
  );
}
