import { useDispatch } from 'react-redux';

import { clearCachedFiles } from '../platform/cache';
import { defaultSettings } from '../settings/settings';
import { settingsChanged } from '../state/slices';
import { eraseAll } from '../storage/erase';
import { useAction } from './useAction';
import { useAppState } from './useAppState';
import { useData } from './useData';
import { usePrompts } from './usePrompts';
import { useTexts } from './useTexts';

/** Deletes all data after a confirmation. Only the language stays, so that the app remains readable. */
export function useEraseAll(): () => void {
  const run = useAction();
  const dispatch = useDispatch();
  const { own } = useData();
  const { confirm } = usePrompts();
  const { t } = useTexts();
  const language = useAppState((state) => state.settings.language);

  async function eraseAfterAsking(): Promise<void> {
    const action = { label: t('common.delete'), danger: true };

    if (!(await confirm(t('erase.question'), t('erase.body'), action))) {
      return;
    }

    const settings = defaultSettings(language);
    await eraseAll(own, settings);
    dispatch(settingsChanged(settings));
    clearCachedFiles();
  }

  return () => void run(eraseAfterAsking);
}
