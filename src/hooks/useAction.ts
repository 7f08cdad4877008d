import { useCallback, useRef } from 'react';

import { Cancelled } from '../utils/pace';
import { usePrompts } from './usePrompts';
import { useTexts } from './useTexts';

type RunAction = (action: () => Promise<unknown>) => Promise<void>;

/** Runs what a tap asks for. A second tap meanwhile is dropped, and a failure is shown. */
export function useAction(): RunAction {
  const { tell } = usePrompts();
  const { t } = useTexts();
  const running = useRef(false);

  return useCallback(
    async (action) => {
      if (running.current) {
        return;
      }

      running.current = true;

      try {
        await action();
      } catch (error) {
        if (error instanceof Cancelled) {
          return;
        }

        const diskFull = /disk is full|no space|quota/i.test(String(error));
        void tell(
          t('errors.failed'),
          diskFull ? t('errors.diskFull') : t('errors.tryAgain', { detail: String(error) }),
        );
      } finally {
        running.current = false;
      }
    },
    [t, tell],
  );
}
