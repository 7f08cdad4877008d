import { useEffect, useEffectEvent } from 'react';
import { useDispatch } from 'react-redux';

import { i18n } from '../i18n';
import { replaceReminder } from '../notifications/notifier';
import { scheduleOf } from '../notifications/schedule';
import { settingsChanged, uiChanged } from '../state/slices';
import { createQueue } from '../utils/queue';
import { useAppState } from './useAppState';
import { usePrompts } from './usePrompts';

const inTurn = createQueue();

/** Makes the language and the scheduled reminder follow the settings, however those were changed. */
export function useSettingsEffects(): void {
  const dispatch = useDispatch();
  const { tell } = usePrompts({ appWide: true });
  const settings = useAppState((state) => state.settings);
  const unsaved = useAppState((state) => state.ui.settingsUnsaved);
  const { language, reminder, reminderTime, reminderChosenAt } = settings;
  const t = i18n.getFixedT(language);

  useEffect(() => void i18n.changeLanguage(language), [language]);

  const syncReminder = useEffectEvent(async () => {
    const schedule = scheduleOf(settings);
    const notice = {
      title: t('reminder.noticeTitle'),
      body: t('reminder.noticeBody'),
      channelName: t('reminder.title'),
    };
    let scheduled = false;

    try {
      scheduled = await inTurn(() => replaceReminder(schedule, notice));

      if (schedule) {
        dispatch(uiChanged({ reminderDenied: !scheduled }));
      }
    } catch (error) {
      void tell(t('reminder.title'), t('errors.tryAgain', { detail: String(error) }));
    }

    if (!scheduled) {
      dispatch(settingsChanged({ reminder: 'off' }));
    }
  });
  useEffect(() => void syncReminder(), [language, reminder, reminderTime, reminderChosenAt]);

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
