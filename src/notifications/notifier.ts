import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { Notice, Schedule } from './schedule';

const CHANNEL = 'reminder';

function triggerOf(schedule: Schedule): Notifications.SchedulableNotificationTriggerInput {
  const { DAILY, WEEKLY, MONTHLY } = Notifications.SchedulableTriggerInputTypes;
  const common = { hour: schedule.hour, minute: schedule.minute, channelId: CHANNEL };

  if (schedule.every === 'weekly') {
    return { ...common, type: WEEKLY, weekday: schedule.weekday };
  }

  if (schedule.every === 'monthly') {
    return { ...common, type: MONTHLY, day: schedule.day };
  }

  return { ...common, type: DAILY };
}

/** Leaves exactly this reminder scheduled, or none. False if the user does not allow notifications. */
export async function replaceReminder(schedule: Schedule | null, notice: Notice): Promise<boolean> {
  await Notifications.cancelAllScheduledNotificationsAsync();

  if (!schedule) {
    return true;
  }

  // Android 13 asks for the permission only once a channel exists.
  if (Platform.OS === 'android') {
    const importance = Notifications.AndroidImportance.DEFAULT;
    await Notifications.setNotificationChannelAsync(CHANNEL, { name: notice.channelName, importance });
  }

  if (!(await Notifications.requestPermissionsAsync()).granted) {
    return false;
  }

  await Notifications.scheduleNotificationAsync({
    identifier: CHANNEL,
    content: { title: notice.title, body: notice.body },
    trigger: triggerOf(schedule),
  });
  return true;
}
