export const HOURLY_LIMIT = 50;
const HOUR_MS = 3_600_000;

/** `unlocksAtMs` is null while another unfollow is allowed. */
type HourlyCount = { count: number; unlocksAtMs: number | null };

/** An action counts until it is more than an hour old. */
export function countHour(actionsMs: number[], nowMs: number): HourlyCount {
  const recent = actionsMs.filter((atMs) => nowMs - atMs <= HOUR_MS).sort((a, b) => b - a);
  const locked = recent.length >= HOURLY_LIMIT;
  return { count: recent.length, unlocksAtMs: locked ? recent[HOURLY_LIMIT - 1] + HOUR_MS + 1 : null };
}
