import type { Store } from '@reduxjs/toolkit';
import { loadAsync } from 'expo-font';
import { useEffect, useState, type ReactNode } from 'react';
import { Provider } from 'react-redux';

import { useTexts } from '../../hooks/useTexts';
import { i18n } from '../../i18n';
import { clearCachedFiles } from '../../platform/cache';
import { openOwnDatabase } from '../../platform/sqlite';
import type { AppState } from '../../state/slices';
import { createStore } from '../../state/store';
import type { Database } from '../../storage/database';
import { NewerDatabase } from '../../storage/migrations/migrate';
import { FONT_FILES } from '../../theme/type';
import { createPace, type Pace } from '../../utils/pace';
import { Button } from '../Button';
import { BlockingScreen } from './BlockingScreen';
import { UpgradeScreen } from './UpgradeScreen';

type StartupProps = { children: (db: Database) => ReactNode };
type Started = { db: Database; store: Store<AppState> };
type Outcome = Started | { error: unknown };

async function start(pace: Pace): Promise<Started> {
  await loadAsync(FONT_FILES);
  clearCachedFiles();
  const db = await openOwnDatabase(pace);
  const store = await createStore(db);
  await i18n.changeLanguage(store.getState().settings.language);
  return { db, store };
}

/** Opens the database and the settings. If that fails it says why, and never erases anything. */
export function Startup({ children }: StartupProps): ReactNode {
  const { t } = useTexts();
  const [outcome, setOutcome] = useState<Outcome | null>(null);
  // Only an upgrade of the stored data reports progress.
  const [upgraded, setUpgraded] = useState<number | null>(null);

  useEffect(() => {
    if (!outcome) {
      start(createPace({ onProgress: setUpgraded })).then(setOutcome, (error: unknown) =>
        setOutcome({ error }),
      );
    }
  }, [outcome]);

  if (!outcome) {
    return upgraded !== null && <UpgradeScreen progress={upgraded} />;
  }

  if ('db' in outcome) {
    return <Provider store={outcome.store}>{children(outcome.db)}</Provider>;
  }

  const cause = outcome.error instanceof NewerDatabase ? 'newer' : 'closed';
  return (
    <BlockingScreen icon="server-outline" title={t(`startup.${cause}`)} body={t(`startup.${cause}Body`)}>
      <Button label={t('common.tryAgain')} onPress={() => setOutcome(null)} />
    </BlockingScreen>
  );
}
