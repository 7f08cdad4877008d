import type { ReactNode } from 'react';

import type { Problem } from '../../exports/problems';
import type { Contents } from '../../exports/types';
import { useTexts } from '../../hooks/useTexts';
import { Button } from '../Button';
import { Callout } from '../Callout';
import { PushedScreen } from '../PushedScreen';
import { RequestExportButton } from '../RequestExportButton';
import { ExportSummary } from './ExportSummary';

type BlockedReportProps = { problem: Problem; contents: Contents; onPickAnother: () => void };

const NEEDS_NEW_EXPORT: Problem['kind'][] = [
  'html',
  'facebook',
  'missing-followers',
  'missing-following',
  'several-accounts',
];

export function BlockedReport({
  problem: { kind, file },
  contents,
  onPickAnother,
}: BlockedReportProps): ReactNode {
  const { t } = useTexts();
  return (
    <PushedScreen
      title={t('import.title')}
      footer={<Button label={t('import.another')} onPress={onPickAnother} />}
    >
      <Callout
        tone="danger"
        title={t(`problems.${kind}.title`)}
        body={t(`problems.${kind}.body`, { file })}
      />
      {contents.format && <ExportSummary contents={contents} />}
      {NEEDS_NEW_EXPORT.includes(kind) && <RequestExportButton look="secondary" />}
    </PushedScreen>
  );
}
