import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { CheckedExport, Contents } from '../../exports/types';
import { warningsOf } from '../../history/warnings';
import { useExportReview } from '../../hooks/useExportReview';
import { useTexts } from '../../hooks/useTexts';
import { goBack } from '../../navigation/routes';
import { Button } from '../Button';
import { Callout } from '../Callout';
import { PushedScreen } from '../PushedScreen';
import { SwitchRow } from '../SwitchRow';
import { ProgressPanel } from '../ProgressPanel';
import { ExportDateField } from './ExportDateField';
import { ExportSummary } from './ExportSummary';
import { ExportWarnings } from './ExportWarnings';

type CheckReportProps = { checked: CheckedExport; contents: Contents; onPickAnother: () => void };

export function CheckReport({ checked, contents, onPickAnother }: CheckReportProps): ReactNode {
  const { t, format } = useTexts();
  const { review, choices, dateConfirmed, canSave, job, choose, confirmDate, save } =
    useExportReview(checked);
  const { facts } = checked;

  if (!review || job.progress !== null) {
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

  const judged = { ...facts, ...review };
  const blocker = review.duplicate ? 'duplicate' : review.otherAccount ? 'other-account' : null;
  const footer = (
    <>
      {!review.duplicate && review.dateNeedsConfirming && (
        <SwitchRow
          label={t('import.dateIsRight', { date: format.date(choices.exportedAt) })}
          note={t('import.dateIsRightNote')}
          value={dateConfirmed}
          onChange={confirmDate}
        />
      )}
      {blocker ? (
        <Button label={t('import.another')} onPress={onPickAnother} />
      ) : (
        <Button label={t('common.save')} disabled={!canSave} onPress={save} />
      )}
    </>
  );

  return (
    <PushedScreen title={t('import.title')} footer={footer}>
      {blocker ? (
        <Callout
          tone={review.duplicate ? 'info' : 'danger'}
          title={t(`problems.${blocker}.title`)}
          body={t(`problems.${blocker}.body`)}
        />
      ) : (
        <ExportWarnings
          judged={judged}
          allTime={choices.allTime}
          onAllTime={(allTime) => choose({ allTime })}
        />
      )}
      {!blocker && review.signs.length + warningsOf(judged).length === 0 && (
        <Callout tone="good" title={t('import.good')} body={t('import.goodBody')} />
      )}
      <View>
        <ExportSummary contents={contents} facts={facts} />
        {!review.duplicate && (
          <ExportDateField
            facts={facts}
            value={choices.exportedAt}
            onChange={(exportedAt) => choose({ exportedAt })}
          />
        )}
      </View>
      {blocker === 'other-account' && (
        <Button label={t('import.anyway')} look="secondary" disabled={!canSave} onPress={save} />
      )}
    </PushedScreen>
  );
}
