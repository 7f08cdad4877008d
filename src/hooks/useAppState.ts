import { useSelector } from 'react-redux';

import type { AppState } from '../state/slices';

export function useAppState<T>(select: (state: AppState) => T): T {
  return useSelector(select);
}
