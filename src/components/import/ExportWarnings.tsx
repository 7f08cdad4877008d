import type { ReactNode } from 'react';

import { countSkipped, type Warning } from '../../history/warnings';
import type { Edits } from '../../hooks/usePickReview';
import { useTexts } from '../../hooks/useTexts';
import type { Decision } from '../../importing/decision';
import { AppText } from '../AppText';
import { Callout } from '../Callout';
import { RequestExportButton } from '../RequestExportButton';
import { OrderQuestion } from './OrderQuestion';
import { RangeQuestion } from './RangeQuestion';

type ExportWarningsProps = { decision: Decision; isLatest: boolean; onEdit: (edits: Edits) => void };

const MENDED_BY_A_NEW_EXPORT: Warning[] = ['starts-later', 'empty-list', 'skipped-entries'];

/** The questions and warnings of an export, before it is saved and after. */
export function ExportWarnings({ decision, isLatest, onEdit }: ExportWarningsProps): ReactNode {
  const { t } = useTexts();
  const { judged, warnings, order } = decision;
  const isCut = judged.partial && judged.answer === 'notSure';
  const lacksFile = judged.doubt === 'missingFile';
  const offersRequest =
    isLatest && ((isCut && !lacksFile) || warnings.some((each) => MENDED_BY_A_NEW_EXPORT.includes(each)));

  function consequence(): string {
    if (lacksFile) {
      return t('question.ifFileMissing');
    }

    if (!isLatest) {
      return t('question.ifOlder');
    }

    return t(judged.complete.followers ? 'question.ifKept' : 'question.ifIncomplete');
  }

  return (
    <>
      <OrderQuestion order={order} onChoose={(position) => onEdit({ position })} />
      <RangeQuestion judged={judged} onAnswer={(answer) => onEdit({ answer })}>
        {isCut && <AppText color="mutedInk">{consequence()}</AppText>}
      </RangeQuestion>
      {warnings.map(
        (warning) =>
          warning !== 'partial' && (
            <Callout
              key={warning}
              tone="caution"
              title={t(`warnings.${warning}.title`)}
              body={t(`warnings.${warning}.body`, { skipped: countSkipped(judged) })}
            >
              {isLatest && MENDED_BY_A_NEW_EXPORT.includes(warning) && (
                <AppText>{t('warnings.requestAgain')}</AppText>
              )}
            </Callout>
          ),
      )}
      {offersRequest && <RequestExportButton look="secondary" />}
    </>
  );
}
