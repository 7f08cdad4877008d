export const HOURLY_LIMIT = 50;
export const HOUR_MS = 3_600_000;

/** The screen's clock moves in whole seconds, so the latest action can be this far ahead of it. */
const CLOCK_STEP_MS = 1000;

/** `unlocksAtMs` is null while another unfollow is allowed. */
type HourlyCount = { count: number; unlocksAtMs: number | null };

/** Only a clock that was set back leaves an action in the future. */
export function isInFuture(atMs: number, nowMs: number): boolean {
  return atMs - nowMs >= CLOCK_STEP_MS;
}

/** An action counts until it is more than an hour old. */
export function countHour(actionsMs: number[], nowMs: number): HourlyCount {
  const recent = actionsMs
    .filter((atMs) => !isInFuture(atMs, nowMs) && nowMs - atMs <= HOUR_MS)
    .sort((a, b) => b - a);
  const locked = recent.length >= HOURLY_LIMIT;

  return { count: recent.length, unlocksAtMs: locked ? recent[HOURLY_LIMIT - 1] + HOUR_MS + 1 : null };
}
