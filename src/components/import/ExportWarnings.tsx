import type { ReactNode } from 'react';

import type { ExportFacts } from '../../exports/types';
import type { Coverage } from '../../history/types';
import { warningsOf } from '../../history/warnings';
import { useTexts } from '../../hooks/useTexts';
import { Callout } from '../Callout';
import { RequestExportButton } from '../RequestExportButton';
import { SwitchRow } from '../SwitchRow';

type ExportWarningsProps = {
  judged: ExportFacts & Coverage;
  allTime: boolean;
  onAllTime: (allTime: boolean) => void;
};

export function ExportWarnings({ judged, allTime, onAllTime }: ExportWarningsProps): ReactNode {
  const { t } = useTexts();
  const [sign] = judged.signs;
  const consequence = t(
    allTime ? 'signs.overruled' : judged.complete ? 'signs.carried' : 'warnings.partial.body',
  );

  return (
    <>
      {sign && (
        <Callout
          tone={allTime ? 'info' : 'caution'}
          title={t('warnings.partial.title')}
          body={`${t(`signs.${sign}`)} ${consequence}`}
        >
          <SwitchRow label={t('import.allTime')} value={allTime} onChange={onAllTime} />
          {!allTime && <RequestExportButton />}
        </Callout>
      )}
      {warningsOf(judged)
        .filter((warning) => warning !== 'partial')
        .map((warning) => (
          <Callout
            key={warning}
            tone="caution"
            title={t(`warnings.${warning}.title`)}
            body={t(`warnings.${warning}.body`, { skipped: judged.skipped })}
          />
        ))}
    </>
  );
}
