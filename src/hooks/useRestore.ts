import { useState } from 'react';
import { useDispatch } from 'react-redux';

import { openBackup } from '../backup/backup';
import { readSealed, type SealedBackup } from '../backup/container';
import type { BackupContents } from '../backup/contents';
import { BackupRefused, type BackupProblem } from '../backup/problems';
import { restoreAll } from '../backup/restore';
import { goHome } from '../navigation/routes';
import { platformCrypto } from '../platform/crypto';
import { pickBackup } from '../platform/picker';
import { settingsChanged } from '../state/slices';
import type { Sql } from '../storage/database';
import { hasMarks } from '../storage/record/marks';
import { readLatestSnapshots } from '../storage/record/snapshots';
import { useAction } from './useAction';
import { useData } from './useData';
import { useJob, type Job } from './useJob';
import { usePrompts } from './usePrompts';
import { useTexts } from './useTexts';

type Restore = {
  job: Job;
  file: { name: string; sealed: SealedBackup } | null;
  problem: BackupProblem | null;
  /** The file has passed every check and is being stored. */
  replacing: boolean;
  pick(): void;
  restore(password: string): void;
};

/** Ignored accounts stay when the last export is deleted. */
async function holdsData(sql: Sql): Promise<boolean> {
  return (await readLatestSnapshots(sql)).length > 0 || hasMarks(sql);
}

export function useRestore(): Restore {
  const job = useJob();
  const run = useAction();
  const dispatch = useDispatch();
  const { own, leaveSample } = useData();
  const { confirm } = usePrompts();
  const { t } = useTexts();
  const [file, setFile] = useState<Restore['file']>(null);
  const [problem, setProblem] = useState<BackupProblem | null>(null);
  const [replacing, setReplacing] = useState(false);

  function refuse(error: unknown): void {
    if (!(error instanceof BackupRefused)) {
      throw error;
    }

    setProblem(error.problem);
  }

  async function pick(): Promise<void> {
    const picked = await pickBackup();

    if (!picked) {
      return;
    }

    setProblem(null);
    setFile(null);
    const [chosen] = picked.files;
    setFile({ name: chosen.name, sealed: await readSealed(chosen).finally(picked.discard) });
  }

  async function mayReplace(): Promise<boolean> {
    if (!(await own.read(holdsData))) {
      return true;
    }

    return confirm(t('restore.question'), t('restore.questionBody'), {
      label: t('restore.replace'),
      danger: true,
    });
  }

  /** Null if the backup is refused or the user cancels. */
  async function check(sealed: SealedBackup, password: string): Promise<BackupContents | null> {
    let contents: BackupContents | null = null;

    setProblem(null);
    setReplacing(false);
    await job.start(async (pace) => {
      try {
        contents = await openBackup(sealed, password, platformCrypto.sha256, pace);
      } catch (error) {
        refuse(error);
      }
    });

    return contents;
  }

  async function replace(contents: BackupContents): Promise<void> {
    setReplacing(true);
    await job.start(async (pace) => {
      await restoreAll(own, contents, pace);
      dispatch(settingsChanged(contents.settings));
      leaveSample();
      goHome();
    });
  }

  async function restore(password: string): Promise<void> {
    if (!file || !(await mayReplace())) {
      return;
    }

    const contents = await check(file.sealed, password);

    if (contents) {
      await replace(contents);
    }
  }

  return {
    job,
    file,
    problem,
    replacing,
    pick: () => void run(() => pick().catch(refuse)),
    restore: (password) => void run(() => restore(password)),
  };
}
