import { useCallback, useRef } from 'react';

import { Cancelled } from '../utils/pace';
import { usePrompts } from './usePrompts';
import { useTexts } from './useTexts';

type RunAction = (action: () => Promise<unknown>) => Promise<void>;

/** In a browser, a full disk is an I/O error (code 10), which expo-sqlite can replace with a failed finalize. */
const STORAGE_FAILURE = /disk is full|no space|quota|disk I\/O error|error finalizing statement/i;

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

        const diskFull = STORAGE_FAILURE.test(String(error));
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
