import { useCallback, useEffect, useRef, useState } from 'react';

import { createPace, type Pace } from '../utils/pace';
import { useAction } from './useAction';
import { useScreenAwake } from './useScreenAwake';

export type Job = {
  /** From 0 to 1, or null while nothing runs. */
  progress: number | null;
  start(work: (pace: Pace) => Promise<unknown>): Promise<void>;
  cancel(): void;
};

/** Each step draws the screen again. */
const PROGRESS_STEPS = 50;

/** A long action with progress. It keeps the screen awake, and leaving the screen cancels it. */
export function useJob(): Job {
  const run = useAction();
  const [progress, setProgress] = useState<number | null>(null);
  const controller = useRef<AbortController>(null);
  const screenLeft = useRef(false);

  const cancel = useCallback(() => {
    controller.current?.abort();
  }, []);

  useEffect(() => {
    screenLeft.current = false;

    return () => {
      screenLeft.current = true;
      cancel();
    };
  }, [cancel]);

  useScreenAwake(progress !== null);

  const start = useCallback<Job['start']>(
    (work) =>
      run(async () => {
        // A question can outlive its screen, as when another file arrives. Its answer then starts nothing.
        if (screenLeft.current) {
          return;
        }

        controller.current = new AbortController();
        const pace = createPace({
          signal: controller.current.signal,
          onProgress: (done) => setProgress(Math.floor(done * PROGRESS_STEPS) / PROGRESS_STEPS),
        });

        setProgress(0);
        await work(pace).finally(() => setProgress(null));
      }),
    [run],
  );

  return { progress, start, cancel };
}
