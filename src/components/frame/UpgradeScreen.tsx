import { hide } from 'expo-splash-screen';
import { useEffect, type ReactNode } from 'react';

import { useTexts } from '../../hooks/useTexts';
import { ProgressPanel } from '../ProgressPanel';
import { ScrollBody } from '../ScrollBody';

type UpgradeScreenProps = { progress: number };

/** Shows while a history from an earlier release is judged again. */
export function UpgradeScreen({ progress }: UpgradeScreenProps): ReactNode {
  const { t } = useTexts();
  useEffect(hide, []);

  return (
    <ScrollBody>
      <ProgressPanel title={t('history.upgrading')} note={t('history.upgradingNote')} progress={progress} />
    </ScrollBody>
  );
}
