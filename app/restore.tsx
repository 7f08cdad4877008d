import { useState, type ReactNode } from 'react';

import { AppText } from '../src/components/AppText';
import { Button } from '../src/components/Button';
import { Callout } from '../src/components/Callout';
import { FactRow } from '../src/components/FactRow';
import { PassphraseField } from '../src/components/PassphraseField';
import { PushedScreen } from '../src/components/PushedScreen';
import { ProgressPanel } from '../src/components/ProgressPanel';
import { useRestore } from '../src/hooks/useRestore';
import { useTexts } from '../src/hooks/useTexts';
import { goBack } from '../src/navigation/routes';

export default function RestoreScreen(): ReactNode {
  const { t } = useTexts();
  const { job, file, problem, replacing, pick, restore } = useRestore();
  const [password, setPassword] = useState('');
  const encrypted = file?.sealed.header.encrypted === true;

  if (job.progress !== null) {
    return (
      <PushedScreen title={t('restore.title')}>
        {replacing ? (
          <ProgressPanel title={t('restore.working')} progress={job.progress} onCancel={job.cancel} />
        ) : (
          <ProgressPanel
            title={t('restore.checking')}
            note={encrypted ? t('backup.slow') : undefined}
            onCancel={goBack}
          />
        )}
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
          onSubmitEditing={() => restore(password)}
        />
      )}
      {problem && (
        <Callout
          tone="danger"
          title={t(`restore.problems.${problem}.title`)}
          body={t(`restore.problems.${problem}.body`)}
        />
      )}
      {file && (
        <Button
          label={t('restore.start')}
          disabled={encrypted && password === ''}
          onPress={() => restore(password)}
        />
      )}
      <Button
        label={t(file ? 'import.another' : 'restore.choose')}
        look={file ? 'secondary' : 'primary'}
        onPress={pick}
      />
    </PushedScreen>
  );
}
