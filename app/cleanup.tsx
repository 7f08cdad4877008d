import type { ReactNode } from 'react';

import { AppText } from '../src/components/AppText';
import { CleanupFigures } from '../src/components/cleanup/CleanupFigures';
import { CleanupStep } from '../src/components/cleanup/CleanupStep';
import { UndoBar } from '../src/components/frame/UndoBar';
import { PushedScreen } from '../src/components/PushedScreen';
import { ScrollBody } from '../src/components/ScrollBody';
import { useCleanup } from '../src/hooks/useCleanup';
import { useTexts } from '../src/hooks/useTexts';

export default function CleanupScreen(): ReactNode {
  const { t } = useTexts();
  const session = useCleanup();

  return (
    <PushedScreen title={t('cleanup.title')} list>
      {session && (
        <ScrollBody>
          {session.open && (
            <CleanupFigures doneInLastHour={session.doneInLastHour} waiting={session.waiting} />
          )}
          <CleanupStep session={session} />
          <AppText kind="note" centred>
            {t('cleanup.note')}
          </AppText>
        </ScrollBody>
      )}
      <UndoBar />
    </PushedScreen>
  );
}
