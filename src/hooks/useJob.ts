import { useCallback, useEffect, useRef, useState } from 'react';

import { createPace, type Pace } from '../utils/pace';
import { useAction } from './useAction';

export type Job = {
  /** From 0 to 1, or null while nothing runs. */
  progress: number | null;
  start(work: (pace: Pace) => Promise<unknown>): Promise<void>;
  cancel(): void;
};

/** A long action with progress. Leaving the screen cancels it. */
export function useJob(): Job {
  const run = useAction();
  const [progress, setProgress] = useState<number | null>(null);
  const controller = useRef<AbortController>(null);

  const cancel = useCallback(() => {
    controller.current?.abort();
  }, []);
  useEffect(() => cancel, [cancel]);

  const start = useCallback<Job['start']>(
    (work) =>
      run(async () => {
        controller.current = new AbortController();
        setProgress(0);
        const onProgress = (done: number): void => setProgress(Math.floor(done * 50) / 50);
        await work(createPace({ signal: controller.current.signal, onProgress })).finally(() =>
          setProgress(null),
        );
      }),
    [run],
  );

  return { progress, start, cancel };
}
