import { useEffect, useEffectEvent, useState } from 'react';

/** Less than this says too little about the speed. */
const LEAST_PROGRESS = 0.04;

/** Estimates once a second, from the speed of this device since the caller appeared. Null at first. */
export function useTimeLeftMs(progress: number): number | null {
  const [timeLeftMs, setTimeLeftMs] = useState<number | null>(null);

  const estimate = useEffectEvent((elapsedMs: number) => {
    if (progress >= LEAST_PROGRESS) {
      setTimeLeftMs((elapsedMs * (1 - progress)) / progress);
    }
  });

  useEffect(() => {
    const startedAtMs = performance.now();
    const timer = setInterval(() => estimate(performance.now() - startedAtMs), 1000);
    return () => clearInterval(timer);
  }, []);

  return timeLeftMs;
}
