import { openSettings } from 'expo-linking';
import { usePathname } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';
import { useDispatch } from 'react-redux';

import { i18n } from '../i18n';
import { replaceReminder } from '../notifications/notifier';
import { scheduleOf } from '../notifications/schedule';
import { settingsChanged, uiChanged } from '../state/slices';
import { createQueue } from '../utils/queue';
import { useAppState } from './useAppState';
import { usePrompts } from './usePrompts';

const inTurn = createQueue();

/** Keeps the scheduled reminder as the settings say. One that cannot be scheduled is turned off, with the reason. */
export function useScheduledReminder(): void {
  const dispatch = useDispatch();
  const pathname = usePathname();
  const { tell, confirm } = usePrompts({ appWide: true });
  const settings = useAppState((state) => state.settings);
  const { language, reminder, reminderTime, reminderChosenAt } = settings;
  // After a restore, the screens are still in the former language at this point.
  const t = i18n.getFixedT(language);

  // An event of its own, so that it sees the screen and the language after the wait for the permission.
  const explainDenial = useEffectEvent(async () => {
    // Settings shows the hint in its place.
    if (pathname === '/settings') {
      return;
    }

    if (Platform.OS === 'web') {
      await tell(t('reminder.denied'), t('reminder.deniedInBrowser'));
    } else if (
      await confirm(t('reminder.denied'), t('reminder.deniedBody'), { label: t('reminder.openSettings') })
    ) {
      await openSettings();
    }
  });

  const schedule = useEffectEvent(async () => {
    const wanted = scheduleOf(settings);
    const notice = {
      title: t('reminder.noticeTitle'),
      body: t('reminder.noticeBody'),
      channelName: t('reminder.title'),
    };

    try {
      const allowed = await inTurn(() => replaceReminder(wanted, notice));

      if (wanted) {
        dispatch(uiChanged({ reminderDenied: !allowed }));
      }

      if (!allowed) {
        dispatch(settingsChanged({ reminder: 'off' }));
        await explainDenial();
      }
    } catch (error) {
      dispatch(settingsChanged({ reminder: 'off' }));
      await tell(t('reminder.title'), t('errors.tryAgain', { detail: String(error) }));
    }
  });

  useEffect(() => void schedule(), [language, reminder, reminderTime, reminderChosenAt]);
}
