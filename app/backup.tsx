import { useState, type ReactNode } from 'react';

import { createBackup } from '../src/backup/backup';
import { AppText } from '../src/components/AppText';
import { Button } from '../src/components/Button';
import { Callout } from '../src/components/Callout';
import { PassphraseField } from '../src/components/PassphraseField';
import { PushedScreen } from '../src/components/PushedScreen';
import { ProgressPanel } from '../src/components/ProgressPanel';
import { useAppState } from '../src/hooks/useAppState';
import { useData } from '../src/hooks/useData';
import { useJob } from '../src/hooks/useJob';
import { useTexts } from '../src/hooks/useTexts';
import { goBack } from '../src/navigation/routes';
import { platformCrypto } from '../src/platform/crypto';
import { shareFile } from '../src/platform/shareSheet';
import { isoDay, nowInSeconds } from '../src/utils/time';

export default function BackupScreen(): ReactNode {
  const { t } = useTexts();
  const { own } = useData();
  const job = useJob();
  const settings = useAppState((state) => state.settings);
  const [password, setPassword] = useState('');
  const [repeated, setRepeated] = useState('');
  const [tried, setTried] = useState(false);
  const [created, setCreated] = useState<string | null>(null);

  function create(): void {
    setTried(true);

    if (password !== repeated) {
      return;
    }

    void job.start(async (pace) => {
      const name = `follower-analyzer-${isoDay(nowInSeconds())}.fabackup`;
      const file = await createBackup(own, { settings, password, crypto: platformCrypto, pace });
      await shareFile(name, file, 'application/octet-stream');
      setCreated(name);
    });
  }

  return (
    <PushedScreen title={t('backup.title')}>
      {job.progress !== null ? (
        <ProgressPanel title={t('backup.working')} note={password && t('backup.slow')} onCancel={goBack} />
      ) : (
        <>
          {created && (
            <Callout
              tone="good"
              title={t('backup.created')}
              body={t('backup.createdBody', { name: created })}
            />
          )}
          <AppText>{t('backup.intro')}</AppText>
          <PassphraseField label={t('backup.password')} value={password} onChangeText={setPassword} />
          <PassphraseField
            label={t('backup.repeat')}
            value={repeated}
            onChangeText={setRepeated}
            onSubmitEditing={create}
            error={tried && password !== repeated ? t('backup.mismatch') : undefined}
          />
          <AppText kind="note">{t(password ? 'backup.withPassword' : 'backup.withoutPassword')}</AppText>
          <Button label={t('backup.create')} onPress={create} />
        </>
      )}
    </PushedScreen>
  );
}
