import type { Notice, Schedule } from './schedule';

/** A browser has the permission, but cannot schedule anything without a push server. Settings says so. */
export async function replaceReminder(schedule: Schedule | null, _notice: Notice): Promise<boolean> {
  if (!schedule) {
    return true;
  }

  return 'Notification' in window && (await Notification.requestPermission()) === 'granted';
}
