import type { ReactNode } from 'react';

import { useTexts } from '../hooks/useTexts';
import { useTimeLeftMs } from '../hooks/useTimeLeftMs';
import { durationText } from '../i18n/durations';
import { ProgressPanel } from './ProgressPanel';

type PasswordWaitProps = { title: string; progress: number; onCancel: () => void };

/** The progress of a backup with a password, with the time left as measured so far. */
export function PasswordWait({ title, progress, onCancel }: PasswordWaitProps): ReactNode {
  const { t } = useTexts();
  const timeLeftMs = useTimeLeftMs(progress);
  const timeLeft =
    timeLeftMs === null
      ? t('backup.measuring')
      : t('backup.timeLeft', { time: durationText({ t }, timeLeftMs) });

  return (
    <ProgressPanel
      title={title}
      note={`${timeLeft}\n${t('backup.slow')}`}
      progress={progress}
      onCancel={onCancel}
    />
  );
}
