import { Redirect, router, useLocalSearchParams } from 'expo-router';
import { useCallback, useMemo, type ReactNode } from 'react';

import { AppText } from '../../src/components/AppText';
import { ChangeSum } from '../../src/components/change/ChangeSum';
import { CheckedNote } from '../../src/components/change/CheckedNote';
import { ChipRow, type ChipChoice } from '../../src/components/ChipRow';
import { EmptyState } from '../../src/components/EmptyState';
import { AccountList } from '../../src/components/lists/AccountList';
import { PushedScreen } from '../../src/components/PushedScreen';
import { useQuery } from '../../src/hooks/useQuery';
import { useTexts } from '../../src/hooks/useTexts';
import { changeSummary, partCount } from '../../src/i18n/changeTexts';
import { dayRange } from '../../src/i18n/phrases';
import type { Sql } from '../../src/storage/database';
import { PARTS, readChange, type ChangeDetail } from '../../src/storage/queries/changes';
import type { ChangePart, Selection } from '../../src/storage/queries/selections';

const DONE_PARTS = ['doneConfirmed', 'doneStillFollowed'] as const;
type Part = ChangePart | (typeof DONE_PARTS)[number];

type ChangePageProps = { change: ChangeDetail; wanted: string | undefined };

function selectionOf(kind: Part, position: number): Selection {
  return kind === 'doneConfirmed' || kind === 'doneStillFollowed'
    ? { kind, position }
    : { kind, from: position, to: position };
}

function ChangePage({ change, wanted }: ChangePageProps): ReactNode {
  const texts = useTexts();
  const { t, format } = texts;
  const { previous, snapshot, counts, doneConfirmed, doneStillFollowed } = change;
  const done = doneConfirmed + doneStillFollowed;

  const choices: ChipChoice<Part>[] = [
    ...PARTS.filter((part) => counts[part] > 0).map((value) => ({
      value,
      count: partCount(texts, change, value),
    })),
    ...DONE_PARTS.filter((part) => change[part] > 0).map((value) => ({
      value,
      count: format.number(change[value]),
    })),
  ].map((choice) => ({ ...choice, label: t(`parts.${choice.value}`) }));

  const part = (choices.find(({ value }) => value === wanted) ?? choices.at(0))?.value ?? 'left';
  const selection = useMemo(() => selectionOf(part, snapshot.position), [part, snapshot.position]);

  const header = (
    <>
      <ChangeSum change={change} />
      <CheckedNote change={change} isLatest={change.isLatest} />
      {done > 0 && <AppText>{t('change.done', { confirmed: doneConfirmed, done })}</AppText>}
      {choices.length > 0 && (
        <>
          <ChipRow choices={choices} current={part} onChange={(value) => router.setParams({ part: value })} />
          <AppText kind="note">{t(`about.${part}`)}</AppText>
        </>
      )}
    </>
  );

  return (
    <PushedScreen title={dayRange(texts, previous.exportedAt, snapshot.exportedAt)} list>
      <AccountList
        selection={selection}
        title={t(`parts.${part}`)}
        above={header}
        empty={
          <EmptyState
            icon="checkmark-outline"
            title={changeSummary(texts, change)}
            body={t('change.nothingBody')}
          />
        }
      />
    </PushedScreen>
  );
}

/** What one export shows against the one before it. */
export default function ChangeScreen(): ReactNode {
  const params = useLocalSearchParams<{ id: string; part?: string }>();
  const id = Number(params.id);
  const change = useQuery(useCallback((sql: Sql) => readChange(sql, id), [id]));

  if (change === null) {
    return <Redirect href="/" />;
  }

  return change ? <ChangePage change={change} wanted={params.part} /> : <PushedScreen title="" />;
}
