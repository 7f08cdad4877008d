import type { ReactNode } from 'react';
import { View } from 'react-native';

import { LISTS, type Contents, type ExportFacts } from '../../exports/types';
import { useTexts } from '../../hooks/useTexts';
import { FactRow } from '../FactRow';

/** A blocked export has no `facts`, and a stored one no `contents`. */
type ExportSummaryProps = { contents?: Contents; facts?: ExportFacts };

export function ExportSummary({ contents, facts }: ExportSummaryProps): ReactNode {
  const { t, format } = useTexts();
  const { oldest, newest } = facts?.followers ?? {};
  return (
    <View>
      {LISTS.map((list) => {
        const parts = contents?.parts[list] ?? [];
        const missing = !facts && parts.length === 0;
        const files = parts.length > 2 ? `${parts[0]} … ${parts[parts.length - 1]}` : parts.join(', ');
        return (
          <FactRow key={list} label={t(`titles.${list}`)} note={files} danger={missing}>
            {facts ? format.number(facts[list].count) : t(missing ? 'import.missing' : 'import.found')}
          </FactRow>
        );
      })}
      {contents?.format && (
        <FactRow label={t('import.format')} danger={contents.format === 'html'}>
          {contents.format.toUpperCase()}
        </FactRow>
      )}
      {oldest && newest ? (
        <FactRow label={t('import.range')}>{`${format.date(oldest)} – ${format.date(newest)}`}</FactRow>
      ) : null}
    </View>
  );
}
