import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';

import type { Database, Sql } from '../storage/database';
import { useData } from './useData';

type Outcome<T> = { db: Database; value?: T; error?: unknown };

/**
 * Runs a memoized query while its screen is in front, and again after each change to the data.
 * Undefined until the first answer. A failure goes to the error boundary.
 */
export function useQuery<T>(query: (sql: Sql) => Promise<T>): T | undefined {
  const { shown: db } = useData();
  const [outcome, setOutcome] = useState<Outcome<T>>({ db });

  useFocusEffect(
    useCallback(() => {
      let current = true;
      const run = (): void =>
        void db.read(query).then(
          (value) => current && setOutcome({ db, value }),
          (error: unknown) => current && setOutcome({ db, error }),
        );
      run();
      const unsubscribe = db.subscribe(run);
      return () => {
        current = false;
        unsubscribe();
      };
    }, [db, query]),
  );

  if (outcome.error) {
    throw outcome.error;
  }

  return outcome.db === db ? outcome.value : undefined;
}
