import { useEffect, useEffectEvent } from 'react';
import { useDispatch } from 'react-redux';

import { i18n } from '../i18n';
import { uiChanged } from '../state/slices';
import { useAppState } from './useAppState';
import { usePrompts } from './usePrompts';
import { useScheduledReminder } from './useScheduledReminder';
import { useTexts } from './useTexts';

/** Makes the language and the scheduled reminder follow the settings, however those were changed. */
export function useSettingsEffects(): void {
  const { t } = useTexts();
  const dispatch = useDispatch();
  const { tell } = usePrompts({ appWide: true });
  const language = useAppState((state) => state.settings.language);
  const unsaved = useAppState((state) => state.ui.settingsUnsaved);

  useEffect(() => void i18n.changeLanguage(language), [language]);
  useScheduledReminder();

  const reportUnsaved = useEffectEvent(() => {
    dispatch(uiChanged({ settingsUnsaved: false }));
    void tell(t('errors.failed'), t('errors.settingsUnsaved'));
  });

  useEffect(() => {
    if (unsaved) {
      reportUnsaved();
    }
  }, [unsaved]);
}
