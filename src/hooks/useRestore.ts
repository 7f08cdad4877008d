import { useState } from 'react';
import { useDispatch } from 'react-redux';

import { openBackup } from '../backup/backup';
import { readSealed, type SealedBackup } from '../backup/container';
import { BackupRefused, type BackupProblem } from '../backup/problems';
import { platformCrypto } from '../platform/crypto';
import { pickBackup } from '../platform/picker';
import { settingsChanged } from '../state/slices';
import { restoreAll } from '../backup/restore';
import { goHome } from '../navigation/routes';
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

  async function restore(password: string): Promise<void> {
    const replace = { label: t('restore.replace'), danger: true };

    if (!file || !(await confirm(t('restore.question'), t('restore.questionBody'), replace))) {
      return;
    }

    setProblem(null);
    setReplacing(false);
    await job.start((pace) =>
      openBackup(file.sealed, password, platformCrypto.sha256, pace.share(0, 0)).then(async (contents) => {
        setReplacing(true);
        await restoreAll(own, contents, pace);
        dispatch(settingsChanged(contents.settings));
        leaveSample();
        goHome();
      }, refuse),
    );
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
