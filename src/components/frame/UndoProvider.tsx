import { usePathname } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';

import { OfferUndoContext, UndoOfferContext, type UndoOffer } from '../../hooks/useUndo';

type UndoProviderProps = { children: ReactNode };

/** An offer ends with its screen: elsewhere an import can give its account's id to somebody else. */
export function UndoProvider({ children }: UndoProviderProps): ReactNode {
  const pathname = usePathname();
  const [offer, setOffer] = useState<UndoOffer | null>(null);

  useEffect(() => () => setOffer(null), [pathname]);

  return (
    <OfferUndoContext value={setOffer}>
      <UndoOfferContext value={offer}>{children}</UndoOfferContext>
    </OfferUndoContext>
  );
}
