import { createContext, useContext } from 'react';

/** `message` says what was just done. */
export type UndoOffer = { message: string; undo(): Promise<void> };

export const UndoOfferContext = createContext<UndoOffer | null>(null);

// A context of its own, so that a new offer does not render every row of a list again.
export const OfferUndoContext = createContext<(offer: UndoOffer | null) => void>(() => {
  throw new Error('useOfferUndo needs an UndoProvider.');
});

/** The latest action on this screen that can be taken back. */
export function useUndoOffer(): UndoOffer | null {
  return useContext(UndoOfferContext);
}

export function useOfferUndo(): (offer: UndoOffer | null) => void {
  return useContext(OfferUndoContext);
}
