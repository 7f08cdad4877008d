import { useCallback, useEffect, useState } from 'react';

import type { Entitlement } from '../purchase/entitlement';

type Status = 'starting' | 'unconfirmed' | 'retrying' | 'needsReinstall' | 'unlocked';
type PurchaseCheck = { status: Status; retry(): void };

/** After this long the lock shows, or its button works again. The store's answer is still taken. */
const PATIENCE_MS = 8000;

export function usePurchaseCheck(entitlement: Entitlement): PurchaseCheck {
  const [status, setStatus] = useState<Status>('starting');

  const follow = useCallback(
    (answer: Promise<boolean>) => {
      // Several questions can be open at once, and one yes is enough.
      const settle = (next: Status): void =>
        setStatus((current) => (current === 'unlocked' ? current : next));
      const refused = entitlement.refusalIsFinal ? 'needsReinstall' : 'unconfirmed';
      const timer = setTimeout(() => settle('unconfirmed'), PATIENCE_MS);

      answer
        .then((yes) => settle(yes ? 'unlocked' : refused))
        .catch(() => settle('unconfirmed'))
        .finally(() => clearTimeout(timer));
    },
    [entitlement],
  );

  useEffect(() => follow(entitlement.isUnlocked()), [entitlement, follow]);

  function retry(): void {
    setStatus('retrying');
    follow(entitlement.restore());
  }

  return { status, retry };
}
