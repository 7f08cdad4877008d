import { useEffect, useEffectEvent, useState } from 'react';

import { readPick } from '../exports/readPick';
import type { Reading } from '../exports/types';
import { platformCrypto } from '../platform/crypto';
import { pickExport, type FilePick } from '../platform/picker';
import { nowInSeconds } from '../utils/time';
import { useAction } from './useAction';
import { useData } from './useData';
import { useJob } from './useJob';
import { takeWaitingPick } from './useOpenExport';

type ExportReading = { readings: Reading[] | null; progress: number | null; pickAnother(): void };

/** Reads the pick that led to the Import screen, and any that is made there. */
export function useExportReading(): ExportReading {
  const job = useJob();
  const run = useAction();
  const { leaveSample } = useData();
  const [readings, setReadings] = useState<Reading[] | null>(null);

  async function read(pick: FilePick | null): Promise<void> {
    if (!pick) {
      return;
    }

    leaveSample();
    await job.start(async (pace) => {
      setReadings(null);
      const options = { sha256: platformCrypto.sha256, now: nowInSeconds(), pace };
      setReadings(await readPick(pick.files, options).finally(pick.discard));
    });
  }

  const readWaiting = useEffectEvent(() => void read(takeWaitingPick()));
  useEffect(() => readWaiting(), []);

  return {
    readings,
    progress: job.progress,
    pickAnother: () => void run(async () => read(await pickExport())),
  };
}
