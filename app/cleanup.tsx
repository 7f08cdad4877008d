import { useCallback, useState, type ReactNode } from 'react';

import { countHour, HOURLY_LIMIT } from '../src/cleanup/hourlyLimit';
import { AppText } from '../src/components/AppText';
import { Button } from '../src/components/Button';
import { EmptyState } from '../src/components/EmptyState';
import { FactRow } from '../src/components/FactRow';
import { CleanupCard } from '../src/components/cleanup/CleanupCard';
import { FollowersIncomplete } from '../src/components/lists/FollowersIncomplete';
import { PushedScreen } from '../src/components/PushedScreen';
import { useAction } from '../src/hooks/useAction';
import { useData } from '../src/hooks/useData';
import { useNowMs } from '../src/hooks/useNowMs';
import { useQuery } from '../src/hooks/useQuery';
import { useTexts } from '../src/hooks/useTexts';
import { readCleanup, recordDone } from '../src/cleanup/queue';
import type { Sql } from '../src/storage/database';

function minutesAndSeconds(ms: number): string {
  const seconds = Math.max(1, Math.floor(ms / 1000));
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

export default function CleanupScreen(): ReactNode {
  const { t } = useTexts();
  const { shown } = useData();
  const run = useAction();
  const tickMs = useNowMs();
  const [skipped, setSkipped] = useState(0);
  const cleanup = useQuery(useCallback((sql: Sql) => readCleanup(sql, skipped), [skipped]));

  if (!cleanup) {
    return <PushedScreen title={t('cleanup.title')} />;
  }

  const { open, next, waiting, actionsMs } = cleanup;
  const nowMs = Math.max(tickMs, actionsMs[0] ?? 0);
  const { count, unlocksAtMs } = countHour(actionsMs, nowMs);

  function content(): ReactNode {
    if (!open) {
      return <FollowersIncomplete />;
    }

    if (unlocksAtMs !== null) {
      const body = t('cleanup.lockedBody', {
        limit: HOURLY_LIMIT,
        time: minutesAndSeconds(unlocksAtMs - nowMs),
      });
      return <EmptyState icon="lock-closed-outline" title={t('cleanup.locked')} body={body} />;
    }

    if (!next) {
      return (
        <EmptyState icon="checkmark-done-outline" title={t('cleanup.end')} body={t('cleanup.endBody')}>
          {waiting > 0 && <Button label={t('cleanup.showSkipped')} onPress={() => setSkipped(0)} />}
        </EmptyState>
      );
    }

    const done = (): Promise<void> => run(() => recordDone(shown, next.id, Date.now()));
    return <CleanupCard key={next.id} account={next} onDone={done} onSkip={() => setSkipped(skipped + 1)} />;
  }

  return (
    <PushedScreen title={t('cleanup.title')}>
      <FactRow label={t('cleanup.lastHour')} note={t('cleanup.waiting', { waiting })}>
        {t('cleanup.count', { done: count, limit: HOURLY_LIMIT })}
      </FactRow>
      {content()}
      <AppText kind="note" centred>
        {t('cleanup.note')}
      </AppText>
    </PushedScreen>
  );
}
