import dayjs from 'dayjs';
import { openSettings } from 'expo-linking';
import type { ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { useDispatch } from 'react-redux';

import { Button } from '../src/components/Button';
import { Callout } from '../src/components/Callout';
import { FactRow } from '../src/components/FactRow';
import { MomentField } from '../src/components/MomentField';
import { PushedScreen } from '../src/components/PushedScreen';
import { ChoiceRow } from '../src/components/settings/ChoiceRow';
import { useAction } from '../src/hooks/useAction';
import { useAppState } from '../src/hooks/useAppState';
import { useData } from '../src/hooks/useData';
import { useTexts } from '../src/hooks/useTexts';
import { LANGUAGE_NAMES } from '../src/i18n';
import { LANGUAGES, REMINDERS, type Language, type Reminder } from '../src/settings/settings';
import { sampleWindowChanged } from '../src/state/sampleWindow';
import { settingsChanged } from '../src/state/slices';
import { nowInSeconds } from '../src/utils/time';

const WINDOW_DAYS = [3, 7, 14, 30, 60, 90];
const IN_BROWSER = Platform.OS === 'web';

export default function SettingsScreen(): ReactNode {
  const { t } = useTexts();
  const dispatch = useDispatch();
  const run = useAction();
  const { isSample } = useData();
  const { language, reminder, reminderTime, fuWindowDays } = useAppState((state) => state.settings);
  const denied = useAppState((state) => state.ui.reminderDenied) && reminder === 'off';
  const daysText = (count: number): string => t('settings.days', { count });

  function handleLanguage(chosen: Language): void {
    dispatch(settingsChanged({ language: chosen }));
  }

  function handleWindow(days: number): void {
    dispatch(isSample ? sampleWindowChanged(days) : settingsChanged({ fuWindowDays: days }));
  }

  function handleReminder(chosen: Reminder): void {
    dispatch(settingsChanged({ reminder: chosen, reminderChosenAt: nowInSeconds() }));
  }

  function handleTime(time: Date): void {
    dispatch(settingsChanged({ reminderTime: dayjs(time).format('HH:mm') }));
  }

  return (
    <PushedScreen title={t('settings.title')}>
      <View>
        <ChoiceRow
          icon="language-outline"
          title={t('settings.language')}
          values={LANGUAGES}
          current={language}
          label={(each) => LANGUAGE_NAMES[each]}
          onChange={handleLanguage}
        />
        <ChoiceRow
          icon="repeat-outline"
          title={t('settings.window')}
          note={t('settings.windowNote', { days: daysText(fuWindowDays) })}
          values={WINDOW_DAYS}
          current={fuWindowDays}
          label={daysText}
          onChange={handleWindow}
        />
        <ChoiceRow
          icon="notifications-outline"
          title={t('reminder.title')}
          values={REMINDERS}
          current={reminder}
          label={(each) => t(`reminder.${each}`)}
          onChange={handleReminder}
        />
        {reminder !== 'off' && (
          <FactRow label={t('reminder.time')}>
            <MomentField
              mode="time"
              label={t('reminder.time')}
              value={dayjs(`2000-01-01T${reminderTime}`).toDate()}
              onChange={handleTime}
            />
          </FactRow>
        )}
      </View>

      {denied && (
        <Callout
          tone="caution"
          title={t('reminder.denied')}
          body={t(IN_BROWSER ? 'reminder.deniedInBrowser' : 'reminder.deniedBody')}
        >
          {!IN_BROWSER && <Button label={t('reminder.openSettings')} onPress={() => run(openSettings)} />}
        </Callout>
      )}

      {IN_BROWSER && reminder !== 'off' && <Callout body={t('reminder.inBrowser')} />}
    </PushedScreen>
  );
}
