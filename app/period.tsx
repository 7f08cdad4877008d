import { Redirect, router, useLocalSearchParams } from 'expo-router';
import { useCallback, useMemo, type ReactNode } from 'react';

import { AppText } from '../src/components/AppText';
import { EmptyState } from '../src/components/EmptyState';
import { AccountList } from '../src/components/lists/AccountList';
import { PushedScreen } from '../src/components/PushedScreen';
import { Segments } from '../src/components/Segments';
import { PERIOD_UNITS, periodsBetween, type Period, type PeriodUnit } from '../src/history/periods';
import { useQuery } from '../src/hooks/useQuery';
import { useTexts } from '../src/hooks/useTexts';
import { periodName } from '../src/i18n/periodNames';
import { dayRange, spanText } from '../src/i18n/phrases';
import type { Sql } from '../src/storage/database';
import type { Selection } from '../src/storage/queries/selections';
import { readPeriod } from '../src/storage/queries/timeSeries';

const SIDES = ['left', 'gained', 'unclear'] as const;
type Side = (typeof SIDES)[number];

type PeriodPageProps = Period & { unit: PeriodUnit; side: Side };

function PeriodPage({ unit, start, end, side }: PeriodPageProps): ReactNode {
  const texts = useTexts();
  const { t } = texts;
  const detail = useQuery(useCallback((sql: Sql) => readPeriod(sql, { start, end }), [start, end]));
  const { lost = null, from = 0, to = 0, unclear = 0 } = detail ?? {};
  const title = periodName(texts, unit, { start, end });

  const selection = useMemo(
    (): Selection => (side === 'gained' ? { kind: 'gainedIn', start, end } : { kind: side, from, to }),
    [side, start, end, from, to],
  );

  if (!detail) {
    return <PushedScreen title={title} />;
  }

  function about(): string | null {
    if (side === 'gained') {
      return detail?.gainedAtLeast ? t('trend.gainedAtLeast') : null;
    }

    if (side === 'unclear') {
      return t('about.unclear');
    }

    return (
      lost &&
      `${t('trend.leftIn', { span: spanText(texts, lost) })} ${lost.atLeast ? t('lists.mayLackSome') : ''}`
    );
  }

  const header = (
    <>
      {unit === 'week' && (
        <AppText color="mutedInk" centred>
          {dayRange(texts, start, end - 1)}
        </AppText>
      )}
      <Segments
        values={SIDES.filter((each) => each !== 'unclear' || unclear > 0)}
        current={side}
        label={(each) => t(`parts.${each}`)}
        onChange={(each) => router.setParams({ side: each })}
      />
      {about() && <AppText kind="note">{about()}</AppText>}
    </>
  );

  const isUnknown = side === 'left' && !lost;
  const empty = isUnknown ? (
    <EmptyState icon="help-outline" title={t('trend.notKnown')} body={t('trend.notKnownBody')} />
  ) : (
    <EmptyState icon="people-outline" title={t('lists.empty')} body={t('empty.other')} />
  );

  return (
    <PushedScreen title={title} list>
      <AccountList
        selection={selection}
        title={`${t(`parts.${side}`)}: ${title}`}
        above={header}
        empty={empty}
        unknown={isUnknown}
      />
    </PushedScreen>
  );
}

export default function PeriodScreen(): ReactNode {
  const params = useLocalSearchParams<{ unit: string; start: string; side: string }>();
  const unit = PERIOD_UNITS.find((each) => each === params.unit);
  const side = SIDES.find((each) => each === params.side) ?? 'left';
  const period = unit && periodsBetween(unit, Number(params.start), Number(params.start)).at(0);

  return unit && period ? <PeriodPage unit={unit} side={side} {...period} /> : <Redirect href="/" />;
}
