import { useSyncExternalStore } from 'react';

import { nowInSeconds } from '../utils/time';

function subscribe(onTick: () => void): () => void {
  const timer = setInterval(onTick, 1000);
  return () => clearInterval(timer);
}

/** The start of the current second. */
export function useNowMs(): number {
  return useSyncExternalStore(subscribe, nowInSeconds) * 1000;
}
