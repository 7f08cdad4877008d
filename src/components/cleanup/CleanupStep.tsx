import type { ReactNode } from 'react';

import { HOURLY_LIMIT } from '../../cleanup/hourlyLimit';
import type { CleanupSession } from '../../hooks/useCleanup';
import { useTexts } from '../../hooks/useTexts';
import { durationText } from '../../i18n/durations';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { EmptyState } from '../EmptyState';
import { ListIncomplete } from '../lists/ListIncomplete';
import { CleanupCard } from './CleanupCard';

type CleanupStepProps = { session: CleanupSession };

/** The next card, or why there is none. */
export function CleanupStep({ session }: CleanupStepProps): ReactNode {
  const { t } = useTexts();
  const { open, next, waiting, breakLeftMs } = session;

  if (!open) {
    return <ListIncomplete list="followers" />;
  }

  if (breakLeftMs !== null) {
    return (
      <EmptyState
        icon="lock-closed-outline"
        title={t('cleanup.locked')}
        body={t('cleanup.lockedBody', { limit: HOURLY_LIMIT })}
      >
        <AppText kind="figure" color="accentInk" role="timer" centred>
          {durationText({ t }, breakLeftMs)}
        </AppText>
      </EmptyState>
    );
  }

  if (!next) {
    return (
      <EmptyState icon="checkmark-done-outline" title={t('cleanup.end')} body={t('cleanup.endBody')}>
        {waiting > 0 && <Button label={t('cleanup.showSkipped')} onPress={session.showSkipped} />}
      </EmptyState>
    );
  }

  return (
    <CleanupCard
      key={next.id}
      account={next}
      onDone={() => session.markDone(next)}
      onKeep={() => session.keep(next)}
      onSkip={session.skip}
    />
  );
}
