import type { Texts } from './formats';

/** A wait in whole minutes, rounded up, and in seconds during the last minute. */
export function durationText({ t }: Pick<Texts, 't'>, ms: number): string {
  const seconds = Math.max(1, Math.round(ms / 1000));

  if (seconds < 60) {
    return t('duration.seconds', { count: seconds });
  }

  return t('duration.minutes', { count: Math.ceil(seconds / 60) });
}
