import type { ReactNode } from 'react';

import type { ListName } from '../../exports/types';
import { useTexts } from '../../hooks/useTexts';
import { Callout } from '../Callout';
import { RequestExportButton } from '../RequestExportButton';

type ListIncompleteProps = { list: ListName };

/** Stands where an answer would, while some of the list that it rests on is unknown. */
export function ListIncomplete({ list }: ListIncompleteProps): ReactNode {
  const { t } = useTexts();

  return (
    <Callout title={t(`incomplete.${list}`)} body={t('incomplete.body')}>
      <RequestExportButton />
    </Callout>
  );
}
