import { useCallback, useEffect, useState } from 'react';

import { countHour, HOUR_MS, isInFuture } from '../cleanup/hourlyLimit';
import { followClockBack, readCleanup, recordDone, undoDone, type Cleanup } from '../cleanup/queue';
import type { Sql } from '../storage/database';
import type { ListedAccount } from '../storage/queries/accounts';
import { setIgnored } from '../storage/record/marks';
import { useAction } from './useAction';
import { useData } from './useData';
import { useNowMs } from './useNowMs';
import { useQuery } from './useQuery';
import { useTexts } from './useTexts';
import { useOfferUndo } from './useUndo';

export type CleanupSession = Pick<Cleanup, 'open' | 'next' | 'waiting'> & {
  doneInLastHour: number;
  /** Null while another unfollow is allowed. */
  breakLeftMs: number | null;
  markDone(account: ListedAccount): void;
  keep(account: ListedAccount): void;
  skip(): void;
  showSkipped(): void;
};

/** The queue, the hour's count, and what the user can do with a card. Undefined until it is read. */
export function useCleanup(): CleanupSession | undefined {
  const { t } = useTexts();
  const { shown: db } = useData();
  const run = useAction();
  const offerUndo = useOfferUndo();
  const nowMs = useNowMs();
  const [toSkip, setToSkip] = useState(0);
  const cleanup = useQuery(useCallback((sql: Sql) => readCleanup(sql, toSkip), [toSkip]));
  const clockWasSetBack = cleanup?.actionsMs.some((atMs) => isInFuture(atMs, nowMs));

  useEffect(() => {
    if (clockWasSetBack) {
      void run(() => followClockBack(db, Date.now()));
    }
  }, [clockWasSetBack, db, run]);

  if (!cleanup) {
    return undefined;
  }

  const { open, next, skipped, waiting, actionsMs } = cleanup;
  const { count, unlocksAtMs } = countHour(actionsMs, nowMs);

  /** An undo brings the card back, even if others were skipped since. */
  function offerCardBack(message: string, takeBack: () => Promise<void>): void {
    offerUndo({ message, undo: () => takeBack().then(() => setToSkip(skipped)) });
  }

  async function markDone({ id, name }: ListedAccount): Promise<void> {
    if (await recordDone(db, id, Date.now(), { limit: skipped + 1 })) {
      offerCardBack(t('undo.done', { name }), () => undoDone(db, id));
    }
  }

  async function keep({ id, name }: ListedAccount): Promise<void> {
    await setIgnored(db, id, true);
    offerCardBack(t('undo.kept', { name }), () => setIgnored(db, id, false));
  }

  return {
    open,
    next,
    waiting,
    doneInLastHour: count,
    breakLeftMs: unlocksAtMs === null ? null : Math.min(HOUR_MS, unlocksAtMs - nowMs),
    markDone: (account) => void run(() => markDone(account)),
    keep: (account) => void run(() => keep(account)),
    // Counted from the card in view, so a second tap on it skips nothing more.
    skip: () => setToSkip(skipped + 1),
    showSkipped: () => setToSkip(0),
  };
}
