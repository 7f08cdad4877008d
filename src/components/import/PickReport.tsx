import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Reading } from '../../exports/types';
import { usePickReview } from '../../hooks/usePickReview';
import { useTexts } from '../../hooks/useTexts';
import { goBack } from '../../navigation/routes';
import { shared } from '../../theme/shared';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { ProgressPanel } from '../ProgressPanel';
import { PushedScreen } from '../PushedScreen';
import { BlockedReport } from './BlockedReport';
import { CheckReport } from './CheckReport';

type PickReportProps = { readings: Reading[]; onPickAnother: () => void };

/** One report on every export of a pick, with one Save for all that nothing blocks. */
export function PickReport({ readings, onPickAnother }: PickReportProps): ReactNode {
  const { t } = useTexts();
  const { reviewed, canSave, job, edit, save } = usePickReview(readings);

  if (!reviewed || job.progress !== null) {
    const saving = job.progress !== null;
    return (
      <PushedScreen title={t('import.title')}>
        <ProgressPanel
          title={t(saving ? 'import.saving' : 'import.reading')}
          progress={job.progress ?? 1}
          onCancel={saving ? job.cancel : goBack}
        />
      </PushedScreen>
    );
  }

  const { decisions, ordered } = reviewed;
  const several = readings.length > 1;
  const accepted = decisions.filter(({ blocker }) => !blocker).length;

  // The blocked readings come last, so the others have the index of their decision.
  function reportOn(reading: Reading, index: number): ReactNode {
    if (reading.blocker) {
      return <BlockedReport problem={reading.blocker} contents={reading} />;
    }

    return (
      <CheckReport
        decision={decisions[index]}
        contents={reading}
        isLatest={ordered.at(-1)?.id === decisions[index].judged.id}
        brief={several}
        onEdit={(edits) => edit(index, edits)}
      />
    );
  }

  const footer =
    accepted === 0 ? (
      <Button
        label={t('import.another')}
        look={readings[0].blocker?.kind === 'html' ? 'secondary' : 'primary'}
        onPress={onPickAnother}
      />
    ) : (
      <>
        {!reviewed.canSave && (
          <AppText kind="note" centred>
            {t('import.waiting')}
          </AppText>
        )}
        <Button label={t('common.save')} disabled={!canSave} onPress={save} />
      </>
    );

  return (
    <PushedScreen title={t('import.title')} footer={footer}>
      {several && (
        <AppText kind="header">{t('import.several', { accepted, total: readings.length })}</AppText>
      )}
      {readings.map((reading, index) => (
        <View key={index} style={shared.blocks}>
          {several && (
            <AppText kind="chip" color="mutedInk" role="heading" aria-level={2}>
              {reading.fileName}
            </AppText>
          )}
          {reportOn(reading, index)}
        </View>
      ))}
    </PushedScreen>
  );
}
