import type { ReactNode } from 'react';

import { useTexts } from '../../hooks/useTexts';
import { checkedText } from '../../i18n/changeTexts';
import type { Change } from '../../storage/queries/changes';
import { Callout } from '../Callout';
import { RequestExportButton } from '../RequestExportButton';

type CheckedNoteProps = { change: Change; isLatest: boolean };

/** Says how many followers an export could check for a loss, unless that is all of them. */
export function CheckedNote({ change, isLatest }: CheckedNoteProps): ReactNode {
  const note = checkedText(useTexts(), change);
  return note && <Callout body={note}>{isLatest && <RequestExportButton look="secondary" />}</Callout>;
}
