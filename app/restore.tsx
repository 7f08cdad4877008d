import { useState, type ReactNode } from 'react';

import { AppText } from '../src/components/AppText';
import { Button } from '../src/components/Button';
import { Callout } from '../src/components/Callout';
import { FactRow } from '../src/components/FactRow';
import { PassphraseField } from '../src/components/PassphraseField';
import { PasswordWait } from '../src/components/PasswordWait';
import { ProgressPanel } from '../src/components/ProgressPanel';
import { PushedScreen } from '../src/components/PushedScreen';
import { useRestore } from '../src/hooks/useRestore';
import { useTexts } from '../src/hooks/useTexts';

export default function RestoreScreen(): ReactNode {
  const { t } = useTexts();
  const { job, file, problem, replacing, pick, restore } = useRestore();
  const [password, setPassword] = useState('');
  const encrypted = file?.sealed.header.encrypted === true;
  const lacksPassword = encrypted && password === '';

  function handleSubmit(): void {
    if (!lacksPassword) {
      restore(password);
    }
  }

  if (job.progress !== null) {
    const Wait = encrypted && !replacing ? PasswordWait : ProgressPanel;
    const title = t(replacing ? 'restore.working' : 'restore.checking');

    return (
      <PushedScreen title={t('restore.title')}>
        <Wait title={title} progress={job.progress} onCancel={job.cancel} />
      </PushedScreen>
    );
  }

  return (
    <PushedScreen title={t('restore.title')}>
      <AppText>{t('restore.intro')}</AppText>
      {file && <FactRow label={t('restore.file')}>{file.name}</FactRow>}
      {encrypted && (
        <PassphraseField
          label={t('restore.password')}
          value={password}
          onChangeText={setPassword}
          onSubmitEditing={handleSubmit}
        />
      )}
      {problem && (
        <Callout
          tone="danger"
          title={t(`restore.problems.${problem}.title`)}
          body={t(`restore.problems.${problem}.body`)}
        />
      )}
      {file && <Button label={t('restore.start')} disabled={lacksPassword} onPress={handleSubmit} />}
      <Button
        label={t(file ? 'import.another' : 'restore.choose')}
        look={file ? 'secondary' : 'primary'}
        onPress={pick}
      />
    </PushedScreen>
  );
}
