import type { ReactNode } from 'react';

import type { Reading } from '../../exports/types';
import { BlockedReport } from './BlockedReport';
import { CheckReport } from './CheckReport';

type PickReportProps = { readings: Reading[]; onPickAnother: () => void };

export function PickReport({ readings: [reading], onPickAnother }: PickReportProps): ReactNode {
  return reading.checked ? (
    <CheckReport checked={reading.checked} contents={reading} onPickAnother={onPickAnother} />
  ) : (
    <BlockedReport problem={reading.blocker} contents={reading} onPickAnother={onPickAnother} />
  );
}
