import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useEffect, useId } from 'react';

/** A browser may refuse the lock. The work goes on without it. */
function doWithout(): void {}

/** Keeps the screen from locking, which would stop the timers that long work runs on. */
export function useScreenAwake(needed: boolean): void {
  const tag = useId();

  useEffect(() => {
    if (!needed) {
      return;
    }

    const activated = activateKeepAwakeAsync(tag).catch(doWithout);

    // In a browser, a lock that is released before it was granted would be held for good.
    return () => void activated.then(() => deactivateKeepAwake(tag)).catch(doWithout);
  }, [needed, tag]);
}
