import { useState, type ReactNode } from 'react';

import { AppText } from '../src/components/AppText';
import { Button } from '../src/components/Button';
import { Callout } from '../src/components/Callout';
import { PassphraseField } from '../src/components/PassphraseField';
import { PasswordWait } from '../src/components/PasswordWait';
import { ProgressPanel } from '../src/components/ProgressPanel';
import { PushedScreen } from '../src/components/PushedScreen';
import { useBackup } from '../src/hooks/useBackup';
import { useTexts } from '../src/hooks/useTexts';

export default function BackupScreen(): ReactNode {
  const { t } = useTexts();
  const { job, offered, create, forgetOffered } = useBackup();
  const [form, setForm] = useState({ password: '', repeated: '' });
  const [submitted, setSubmitted] = useState(false);
  const { password, repeated } = form;

  function handleEdit(edit: Partial<typeof form>): void {
    setForm({ ...form, ...edit });
    forgetOffered();
  }

  function handleSubmit(): void {
    setSubmitted(true);

    if (password === repeated) {
      create(password);
    }
  }

  if (job.progress !== null) {
    const Wait = password ? PasswordWait : ProgressPanel;

    return (
      <PushedScreen title={t('backup.title')}>
        <Wait title={t('backup.working')} progress={job.progress} onCancel={job.cancel} />
      </PushedScreen>
    );
  }

  return (
    <PushedScreen title={t('backup.title')}>
      {offered && <Callout title={t('backup.offered')} body={t('backup.offeredBody', { name: offered })} />}
      <AppText>{t('backup.intro')}</AppText>
      <PassphraseField
        label={t('backup.password')}
        value={password}
        onChangeText={(text) => handleEdit({ password: text })}
      />
      <PassphraseField
        label={t('backup.repeat')}
        value={repeated}
        onChangeText={(text) => handleEdit({ repeated: text })}
        onSubmitEditing={handleSubmit}
        error={submitted && password !== repeated ? t('backup.mismatch') : undefined}
      />
      <AppText kind="note">{t(password ? 'backup.withPassword' : 'backup.withoutPassword')}</AppText>
      <Button label={t('backup.create')} onPress={handleSubmit} />
    </PushedScreen>
  );
}
