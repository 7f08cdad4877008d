import { router } from 'expo-router';

import { pickExport } from '../platform/picker';
import { holdPick } from '../platform/waitingPick';
import { useAction } from './useAction';

/** Opens the picker, and then the Import screen. If that is in front already, it starts anew. */
export function useOpenExport(): () => void {
  const run = useAction();

  async function openExport(): Promise<void> {
    const pick = await pickExport();

    if (pick) {
      router.navigate({ pathname: '/import', params: { ticket: holdPick(pick) } });
    }
  }

  return () => void run(openExport);
}
