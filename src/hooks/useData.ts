import { createContext, useContext } from 'react';

import type { Database } from '../storage/database';

export type Data = {
  /** What the screens show: the user's own database, or the sample. */
  shown: Database;
  own: Database;
  isSample: boolean;
  showSample(): Promise<void>;
  leaveSample(): void;
};

export const DataContext = createContext<Data | null>(null);

export function useData(): Data {
  const data = useContext(DataContext);

  if (!data) {
    throw new Error('useData needs a DataProvider.');
  }

  return data;
}
