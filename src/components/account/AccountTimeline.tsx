import type { ReactNode } from 'react';

import { useTexts } from '../../hooks/useTexts';
import type { Texts } from '../../i18n/formats';
import { spanText } from '../../i18n/accountNotes';
import type { AccountDetail, Stint } from '../../storage/queries/accountDetail';
import { Icon, type IconName } from '../Icon';
import { Section } from '../Section';
import { Steps } from '../Steps';

type AccountTimelineProps = { account: AccountDetail };
type Moment = { at: number; icon: IconName; title: string; note: string };

function stintMoments(texts: Texts, stint: Stint, next: Stint | undefined): Moment[] {
  const { t, format } = texts;
  const { list, since, firstSeenAt, arrivalUnclear, end } = stint;
  const when = since === null ? t('timeline.by', { date: format.date(firstSeenAt) }) : format.date(since);
  const began: Moment = {
    at: since ?? firstSeenAt,
    icon: 'add',
    title: t(`timeline.${list}Began`),
    note: arrivalUnclear ? `${when} · ${t('rows.newOrRenamed')}` : when,
  };

  if (!end) {
    return [began];
  }

  const title = t(end.unclear ? 'timeline.unclear' : `timeline.${list}Ended`);
  // One export can show both an end and the next follow, and the end came first.
  const at = Math.min(end.by, (next?.since ?? Infinity) - 1);
  return [began, { at, icon: end.unclear ? 'help' : 'remove', title, note: spanText(texts, end) }];
}

export function AccountTimeline({
  account: { stints, renames, cleanedUpAt },
}: AccountTimelineProps): ReactNode {
  const texts = useTexts();
  const { t, format } = texts;
  const moments: Moment[] = [
    ...stints.flatMap((stint, i) =>
      stintMoments(
        texts,
        stint,
        stints.slice(i + 1).find(({ list }) => list === stint.list),
      ),
    ),
    ...renames.map((rename): Moment => {
      const title = t('timeline.renamed', { from: rename.from, to: rename.to });
      return { at: rename.by, icon: 'swap-horizontal', title, note: spanText(texts, rename) };
    }),
    ...cleanedUpAt.map((at): Moment => ({
      at,
      icon: 'checkmark',
      title: t('timeline.done'),
      note: format.date(at),
    })),
  ];
  const steps = moments
    .sort((a, b) => b.at - a.at)
    .map(({ icon, title, note }) => ({ mark: <Icon name={icon} size={16} />, title, note }));

  return (
    <Section title={t('timeline.title')}>
      <Steps steps={steps} />
    </Section>
  );
}
