import { useEffect, useEffectEvent, useState } from 'react';

import { readPick } from '../exports/readPick';
import type { Reading } from '../exports/types';
import { platformCrypto } from '../platform/crypto';
import type { FilePick } from '../platform/picker';
import { takePick } from '../platform/waitingPick';
import { nowInSeconds } from '../utils/time';
import { useData } from './useData';
import { useJob } from './useJob';

type ExportReading = { readings: Reading[] | null; progress: number | null };

/** Reads the pick that waits under this ticket, if there is one. */
export function useExportReading(ticket: string | undefined): ExportReading {
  const job = useJob();
  const { leaveSample } = useData();
  const [readings, setReadings] = useState<Reading[] | null>(null);

  const read = useEffectEvent((arriving: Promise<FilePick>) => {
    leaveSample();

    void job.start(async (pace) => {
      const { files, discard } = await arriving;
      const options = { sha256: platformCrypto.sha256, now: nowInSeconds(), pace };

      setReadings(await readPick(files, options).finally(discard));
    });
  });

  useEffect(() => {
    const arriving = takePick(ticket);

    if (!arriving) {
      return;
    }

    read(arriving);

    // Leaving the screen must not wait for the reader, which may itself be waiting for a download.
    return () => void arriving.then((pick) => pick.discard());
  }, [ticket]);

  return { readings, progress: job.progress };
}
