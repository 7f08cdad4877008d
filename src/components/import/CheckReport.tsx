import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Contents } from '../../exports/types';
import { useAction } from '../../hooks/useAction';
import type { Edits } from '../../hooks/usePickReview';
import { usePrompts } from '../../hooks/usePrompts';
import { useTexts } from '../../hooks/useTexts';
import type { PickDecision } from '../../importing/review';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Callout } from '../Callout';
import { RequestExportButton } from '../RequestExportButton';
import { ExportDateField } from './ExportDateField';
import { ExportSummary } from './ExportSummary';
import { ExportWarnings } from './ExportWarnings';

type CheckReportProps = {
  decision: PickDecision;
  contents: Contents;
  isLatest: boolean;
  /** It is one of several in the pick, and says less. */
  brief: boolean;
  onEdit: (edits: Edits) => void;
};

export function CheckReport({ decision, contents, isLatest, brief, onEdit }: CheckReportProps): ReactNode {
  const { t } = useTexts();
  const run = useAction();
  const { confirm } = usePrompts();
  const { judged, blocker, warnings, order } = decision;
  const isFlawless = !blocker && !judged.doubt && warnings.length + order.places.length === 0;

  function importAnyway(): void {
    void run(async () => {
      const anyway = { label: t('import.anyway'), danger: true };
      onEdit({ overruled: await confirm(t('import.anywayQuestion'), t('import.anywayBody'), anyway) });
    });
  }

  return (
    <>
      {blocker ? (
        <Callout
          tone={blocker === 'duplicate' ? 'info' : 'danger'}
          title={t(`problems.${blocker}.title`)}
          body={t(`problems.${blocker}.body`)}
        />
      ) : (
        <ExportWarnings decision={decision} isLatest={isLatest} onEdit={onEdit} />
      )}
      {isFlawless && !brief && <Callout tone="good" title={t('import.good')} body={t('import.goodBody')} />}

      <View>
        {brief ? (
          <AppText>
            {t('history.counts', { followers: judged.followers.count, following: judged.following.count })}
          </AppText>
        ) : (
          <ExportSummary contents={contents} facts={judged} />
        )}
        {!blocker && <ExportDateField facts={judged} value={judged.exportedAt} onEdit={onEdit} />}
      </View>

      {blocker === 'duplicate' && !brief && (
        <>
          <AppText color="mutedInk">{t('import.requestNew')}</AppText>
          <RequestExportButton look="secondary" />
        </>
      )}
      {blocker === 'other-account' && (
        <Button label={t('import.anyway')} look="secondary" onPress={importAnyway} />
      )}
    </>
  );
}
