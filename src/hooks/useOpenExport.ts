import { router } from 'expo-router';

import { pickExport, type FilePick } from '../platform/picker';
import { useAction } from './useAction';

// Open files cannot travel in a route's parameters.
let waiting: FilePick | null = null;

export function takeWaitingPick(): FilePick | null {
  const pick = waiting;
  waiting = null;
  return pick;
}

/** Opens the picker, and then the Import screen. */
export function useOpenExport(): () => void {
  const run = useAction();
  return () =>
    void run(async () => {
      waiting = await pickExport();

      if (waiting) {
        router.push('/import');
      }
    });
}
