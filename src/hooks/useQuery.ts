import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useState, useSyncExternalStore } from 'react';

import type { Database, Sql } from '../storage/database';
import { useData } from './useData';

type Answer<T> = { db: Database; revision: number; value?: T; error?: unknown };

/** The revision that the data had when the screen last came to the front. */
function useRevisionOnArrival(db: Database, revision: number, inFront: boolean): number {
  const [arrival, setArrival] = useState({ db, revision, inFront });

  if (arrival.db !== db || arrival.inFront !== inFront) {
    setArrival({ db, revision, inFront });
    return revision;
  }

  return arrival.revision;
}

/**
 * Runs a memoized query, and again after each change to the data. A failure goes to the error boundary.
 *
 * The screen in front keeps its answer until the next one is there, so a list does not flicker. A screen
 * that comes to the front never gets an answer from before the latest change: it is undefined until then.
 * Covered screens keep up too, so that a list is still scrolled to its place on return.
 */
export function useQuery<T>(query: (sql: Sql) => Promise<T>): T | undefined {
  const { shown: db } = useData();
  const inFront = useIsFocused();
  const revision = useSyncExternalStore(db.subscribe, db.revision);
  const revisionOnArrival = useRevisionOnArrival(db, revision, inFront);
  const [answer, setAnswer] = useState<Answer<T>>();
  const isInFront = useEffectEvent(() => inFront);

  useEffect(() => {
    let wanted = true;

    async function ask(): Promise<void> {
      if (!isInFront()) {
        // The queries of the screen in front get their turn first.
        await new Promise((resolve) => setTimeout(resolve, 0));
      }

      const outcome = await db
        .read(async (sql) => (wanted ? { value: await query(sql) } : {}))
        .catch((error: unknown) => ({ error }));

      if (wanted) {
        setAnswer({ db, revision, ...outcome });
      }
    }

    void ask();
    return () => {
      wanted = false;
    };
  }, [db, query, revision]);

  if (answer?.db !== db || (inFront && answer.revision < revisionOnArrival)) {
    return undefined;
  }

  if (answer.error && inFront) {
    throw answer.error;
  }

  return answer.value;
}
