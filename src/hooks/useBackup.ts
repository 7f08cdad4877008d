import { useState } from 'react';
import { useSelector } from 'react-redux';

import { createBackup } from '../backup/backup';
import { platformCrypto } from '../platform/crypto';
import { shareFile } from '../platform/shareSheet';
import { selectOwnSettings } from '../state/store';
import { isoDay, nowInSeconds } from '../utils/time';
import { useData } from './useData';
import { useJob, type Job } from './useJob';

type Backup = {
  job: Job;
  /** The name of the file that went to the share sheet, which never tells whether it was saved. */
  offered: string | null;
  create(password: string): void;
  forgetOffered(): void;
};

export function useBackup(): Backup {
  const { own } = useData();
  const job = useJob();
  const settings = useSelector(selectOwnSettings);
  const [offered, setOffered] = useState<string | null>(null);

  function create(password: string): void {
    setOffered(null);

    void job.start(async (pace) => {
      const name = `follower-analyzer-${isoDay(nowInSeconds())}.fabackup`;
      const file = await createBackup(own, { settings, password, crypto: platformCrypto, pace });

      await shareFile(name, file, 'application/octet-stream');
      setOffered(name);
    });
  }

  return { job, offered, create, forgetOffered: () => setOffered(null) };
}
