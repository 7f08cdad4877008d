import dayjs from 'dayjs';

import type { Reminder, Settings } from '../settings/settings';

type Clock = { hour: number; minute: number };

/** `weekday` counts from 1 for Sunday. */
export type Schedule = Clock &
  ({ every: 'daily' } | { every: 'weekly'; weekday: number } | { every: 'monthly'; day: number });

export type Notice = { title: string; body: string; channelName: string };

/** Every month has this day. */
const LAST_SAFE_DAY = 28;

const DUE_AFTER_DAYS: Record<Reminder, number> = { off: 7, daily: 1, weekly: 7, monthly: 30 };

export function isExportDue(reminder: Reminder, ageDays: number): boolean {
  return ageDays >= DUE_AFTER_DAYS[reminder];
}

/** A weekly or monthly reminder falls on the day on which it was chosen. */
export function scheduleOf({ reminder, reminderTime, reminderChosenAt }: Settings): Schedule | null {
  const [hour, minute] = reminderTime.split(':').map(Number);
  const clock = { hour, minute };
  const chosen = dayjs.unix(reminderChosenAt);

  switch (reminder) {
    case 'off':
      return null;
    case 'daily':
      return { ...clock, every: reminder };
    case 'weekly':
      return { ...clock, every: reminder, weekday: chosen.day() + 1 };
    case 'monthly':
      return { ...clock, every: reminder, day: Math.min(chosen.date(), LAST_SAFE_DAY) };
  }
}
