import dayjs from 'dayjs';
import { openSettings } from 'expo-linking';
import type { ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { useDispatch } from 'react-redux';

import { Button } from '../src/components/Button';
import { Callout } from '../src/components/Callout';
import { FactRow } from '../src/components/FactRow';
import { MenuRow } from '../src/components/MenuRow';
import { MomentField } from '../src/components/MomentField';
import { PushedScreen } from '../src/components/PushedScreen';
import { useAction } from '../src/hooks/useAction';
import { useAppState } from '../src/hooks/useAppState';
import { usePrompts } from '../src/hooks/usePrompts';
import { useTexts } from '../src/hooks/useTexts';
import { LANGUAGE_NAMES } from '../src/i18n';
import { LANGUAGES, REMINDERS, type Reminder, type Settings } from '../src/settings/settings';
import { settingsChanged } from '../src/state/slices';
import { nowInSeconds } from '../src/utils/time';

const WINDOWS = [3, 7, 14, 30, 60, 90];
const IN_BROWSER = Platform.OS === 'web';

export default function SettingsScreen(): ReactNode {
  const { t } = useTexts();
  const dispatch = useDispatch();
  const { choose } = usePrompts();
  const run = useAction();
  const { language, reminder, reminderTime, fuWindowDays } = useAppState((state) => state.settings);
  const denied = useAppState((state) => state.ui.reminderDenied) && reminder === 'off';

  const change = (changes: Partial<Settings>): void => void dispatch(settingsChanged(changes));
  const frequency = (value: Reminder): string => t(`reminder.${value}`);
  const days = (count: number): string => t('settings.days', { count });

  function ask<T>(
    title: string,
    values: readonly T[],
    label: (value: T) => string,
    current: T,
    apply: (value: T) => void,
  ): void {
    void run(async () => {
      const value = await choose(title, values, label, current);

      if (value !== null) {
        apply(value);
      }
    });
  }

  return (
    <PushedScreen title={t('settings.title')}>
      <View>
        <MenuRow
          icon="language-outline"
          label={t('settings.language')}
          note={LANGUAGE_NAMES[language]}
          onPress={() =>
            ask(
              t('settings.language'),
              LANGUAGES,
              (each) => LANGUAGE_NAMES[each],
              language,
              (value) => change({ language: value }),
            )
          }
        />
        <MenuRow
          icon="repeat-outline"
          label={t('settings.window')}
          note={t('settings.windowNote', { days: days(fuWindowDays) })}
          onPress={() =>
            ask(t('settings.window'), WINDOWS, days, fuWindowDays, (value) => change({ fuWindowDays: value }))
          }
        />
        <MenuRow
          icon="notifications-outline"
          label={t('reminder.title')}
          note={frequency(reminder)}
          onPress={() =>
            ask(t('reminder.title'), REMINDERS, frequency, reminder, (value) =>
              change({ reminder: value, reminderChosenAt: nowInSeconds() }),
            )
          }
        />
        {reminder !== 'off' && (
          <FactRow label={t('reminder.time')}>
            <MomentField
              mode="time"
              label={t('reminder.time')}
              value={dayjs(`2000-01-01T${reminderTime}`).toDate()}
              onChange={(time) => change({ reminderTime: dayjs(time).format('HH:mm') })}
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
