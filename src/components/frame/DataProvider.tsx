import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { useDispatch } from 'react-redux';

import { DataContext, type Data } from '../../hooks/useData';
import { platformCrypto } from '../../platform/crypto';
import { readFlag, writeFlag } from '../../platform/flags';
import { openMemoryDatabase, type OpenedDatabase } from '../../platform/sqlite';
import { fillWithSample } from '../../sample/fillWithSample';
import { sampleWindowChanged } from '../../state/sampleWindow';
import type { Database } from '../../storage/database';
import { nowInSeconds } from '../../utils/time';

type DataProviderProps = { own: Database; children: ReactNode };

async function openSample(): Promise<OpenedDatabase> {
  const db = await openMemoryDatabase();
  await fillWithSample(db, platformCrypto.sha256, nowInSeconds());
  await writeFlag('showingSample', true);
  return db;
}

export function DataProvider({ own, children }: DataProviderProps): ReactNode {
  const dispatch = useDispatch();
  // Undefined until it is known whether the app was left on the sample.
  const [sample, setSample] = useState<OpenedDatabase | null>();

  useEffect(() => {
    readFlag('showingSample')
      .then((showing) => (showing ? openSample() : null))
      .then(setSample, () => setSample(null));
  }, []);

  useEffect(() => () => void sample?.close(), [sample]);

  const data = useMemo<Data>(
    () => ({
      own,
      shown: sample ?? own,
      isSample: Boolean(sample),
      showSample: async () => setSample(await openSample()),
      leaveSample() {
        setSample(null);
        dispatch(sampleWindowChanged(null));
        void writeFlag('showingSample', false);
      },
    }),
    [dispatch, own, sample],
  );

  return sample !== undefined && <DataContext value={data}>{children}</DataContext>;
}
