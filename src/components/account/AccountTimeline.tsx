import type { ReactNode } from 'react';

import type { Moment } from '../../history/timeline';
import { useTexts } from '../../hooks/useTexts';
import type { Texts } from '../../i18n/formats';
import { spanText } from '../../i18n/phrases';
import { Icon, type IconName } from '../Icon';
import { Section } from '../Section';
import { Steps } from '../Steps';

type AccountTimelineProps = { moments: Moment[] };

const ICONS: Record<Moment['kind'], IconName> = {
  start: 'add',
  end: 'remove',
  away: 'pause',
  back: 'return-down-back',
  youUnfollowed: 'remove',
  youBlocked: 'ban-outline',
  renamed: 'swap-horizontal',
  done: 'checkmark',
};

function describe(texts: Texts, moment: Moment): { title: string; note: string } {
  const { t, format } = texts;
  const date = format.date(moment.at);

  switch (moment.kind) {
    case 'start': {
      const when = moment.dated ? date : t('timeline.by', { date });
      const note = moment.unclear ? `${when} · ${t('rows.newOrRenamed')}` : when;
      return { title: t(`timeline.${moment.list}Start`), note };
    }
    case 'end':
      return {
        title: t(moment.unclear ? 'timeline.unclear' : `timeline.${moment.list}End`),
        note: spanText(texts, moment.span),
      };
    case 'renamed': {
      const { from, to, inferred, span } = moment;
      return {
        title: t(inferred ? 'timeline.likelyRenamed' : 'timeline.renamed', { from, to }),
        note: spanText(texts, span),
      };
    }
    case 'away':
    case 'back':
      return { title: t(`timeline.${moment.kind}`), note: t('home.exportOf', { date }) };
    default:
      return { title: t(`timeline.${moment.kind}`), note: date };
  }
}

export function AccountTimeline({ moments }: AccountTimelineProps): ReactNode {
  const texts = useTexts();
  const steps = moments.map((moment) => ({
    mark: <Icon name={ICONS[moment.kind]} size={16} />,
    ...describe(texts, moment),
  }));

  return (
    <Section title={texts.t('timeline.title')}>
      <Steps steps={steps} />
    </Section>
  );
}
