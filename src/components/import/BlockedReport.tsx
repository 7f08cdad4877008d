import type { ReactNode } from 'react';

import type { Problem } from '../../exports/problems';
import type { Contents } from '../../exports/types';
import { useTexts } from '../../hooks/useTexts';
import { Callout } from '../Callout';
import { ExportSettings } from '../request/ExportSettings';
import { RequestExportButton } from '../RequestExportButton';
import { ExportSummary } from './ExportSummary';

type BlockedReportProps = { problem: Problem; contents: Contents };

/** The problems whose message says to request an export. */
const NEEDS_NEW_EXPORT: Problem['kind'][] = [
  'html',
  'facebook',
  'media-only',
  'missing-followers',
  'missing-following',
  'several-accounts',
  'too-large',
];

export function BlockedReport({ problem: { kind, file }, contents }: BlockedReportProps): ReactNode {
  const { t } = useTexts();

  return (
    <>
      <Callout
        tone="danger"
        title={t(`problems.${kind}.title`)}
        body={t(`problems.${kind}.body`, { file })}
      />
      {kind === 'html' && <ExportSettings />}
      {NEEDS_NEW_EXPORT.includes(kind) && (
        <RequestExportButton look={kind === 'html' ? 'primary' : 'secondary'} />
      )}
      {contents.format && <ExportSummary contents={contents} />}
    </>
  );
}
