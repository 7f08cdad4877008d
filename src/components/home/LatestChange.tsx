import type { ReactNode } from 'react';

import { useTexts } from '../../hooks/useTexts';
import { openAccounts } from '../../navigation/routes';
import type { Overview } from '../../storage/queries/overview';
import { Callout } from '../Callout';
import { MenuRow } from '../MenuRow';
import { Section } from '../Section';
import { Figures, type Figure } from './Figures';

type LatestChangeProps = { overview: Overview };

const KINDS = [
  { kind: 'left', sign: '−', color: 'danger' },
  { kind: 'gained', sign: '+', color: 'accentInk' },
  { kind: 'renamed', sign: '', color: 'ink' },
  { kind: 'unclear', sign: '', color: 'ink' },
] as const;

export function LatestChange({ overview: { change, latest } }: LatestChangeProps): ReactNode {
  const { t, format } = useTexts();

  if (!change) {
    return <Callout body={t('secondExport.home')} />;
  }

  const { position } = latest;
  const figures = KINDS.map(({ kind, sign, color }): Figure => ({
    label: t(`home.${kind}`),
    value: change[kind] === 0 ? '0' : `${sign}${format.number(change[kind])}`,
    color: change[kind] === 0 ? 'mutedInk' : color,
    onPress: () => openAccounts({ kind, position }),
  }));
  return (
    <Section title={t('home.since', { date: format.date(change.since) })}>
      <Figures figures={figures} />
      {change.leftEarlier > 0 && (
        <MenuRow
          icon="time-outline"
          label={`${t('titles.leftEarlier')}: ${format.number(change.leftEarlier)}`}
          onPress={() => openAccounts({ kind: 'leftEarlier', position })}
        />
      )}
    </Section>
  );
}
