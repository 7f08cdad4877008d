/** Long work shares the one JavaScript thread with the screen, and calls `rest` often to keep it alive. */
export type Pace = {
  /** Reports progress from 0 to 1, yields if a frame is due, and throws `Cancelled` once cancelled. */
  rest(done?: number): Promise<void>;
  /** Like `rest`, but always yields. For use before a call that may itself take long. */
  pause(): Promise<void>;
  /** The pace of a sub-task that fills this share of the progress. */
  share(from: number, to: number): Pace;
};

type PaceOptions = { signal?: AbortSignal; onProgress?: (done: number) => void };

export class Cancelled extends Error {}

/** On a phone each yield waits for a frame, so shorter stretches would make long work much slower. */
const LONGEST_STRETCH_MS = 50;
const BATCH_SIZE = 2500;

export function createPace({ signal, onProgress }: PaceOptions = {}): Pace {
  let yieldedAtMs = Date.now();
  let progress = 0;

  async function rest(longestStretchMs: number): Promise<void> {
    if (Math.abs(Date.now() - yieldedAtMs) >= longestStretchMs) {
      onProgress?.(progress);
      await new Promise((resolve) => setTimeout(resolve, 0));
      yieldedAtMs = Date.now();
    }

    if (signal?.aborted) {
      throw new Cancelled();
    }
  }

  const within = (start: number, width: number): Pace => ({
    rest(done = 0) {
      progress = Math.max(progress, start + width * done);
      return rest(LONGEST_STRETCH_MS);
    },
    pause: () => rest(0),
    share: (from, to) => within(start + width * from, width * (to - from)),
  });

  return within(0, 1);
}

/** Calls `work` for consecutive index ranges that cover `count`, resting after each. */
export async function inBatches(
  count: number,
  pace: Pace,
  work: (from: number, to: number) => unknown,
  size: number = BATCH_SIZE,
): Promise<void> {
  for (let from = 0; from < count; from += size) {
    const to = Math.min(count, from + size);
    await work(from, to);
    await pace.rest(to / count);
  }
}

export function forEachPaced<T>(items: readonly T[], pace: Pace, work: (item: T) => void): Promise<void> {
  return inBatches(items.length, pace, (from, to) => {
    for (let i = from; i < to; i++) {
      work(items[i]);
    }
  });
}
