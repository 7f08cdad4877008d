import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { nowInSeconds } from '../utils/time';

/** The time at which the app last came to the front, which may be days after it was started. */
export function useToday(): number {
  const [now, setNow] = useState(nowInSeconds);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', () => setNow(nowInSeconds()));
    return () => subscription.remove();
  }, []);

  return now;
}
