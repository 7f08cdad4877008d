import type { ReactNode } from 'react';

import type { Answer, JudgedSnapshot } from '../../history/types';
import { useData } from '../../hooks/useData';
import { useJob } from '../../hooks/useJob';
import { useTexts } from '../../hooks/useTexts';
import { correctSnapshot } from '../../importing/correct';
import { nowInSeconds } from '../../utils/time';
import { RangeQuestion } from '../import/RangeQuestion';
import { ProgressPanel } from '../ProgressPanel';
import { Section } from '../Section';

type OpenQuestionProps = { snapshot: JudgedSnapshot; isLatest: boolean };

/** Asks about a stored export that came into doubt after it was saved. */
export function OpenQuestion({ snapshot, isLatest }: OpenQuestionProps): ReactNode {
  const { t, format } = useTexts();
  const { shown } = useData();
  const job = useJob();

  function handleAnswer(answer: Answer): void {
    void job.start((pace) => correctSnapshot(shown, snapshot.id, { answer }, nowInSeconds(), pace));
  }

  if (job.progress !== null) {
    return <ProgressPanel title={t('history.working')} progress={job.progress} onCancel={job.cancel} />;
  }

  const question = <RangeQuestion judged={snapshot} onAnswer={handleAnswer} />;

  if (isLatest) {
    return question;
  }

  return <Section title={t('home.exportOf', { date: format.date(snapshot.exportedAt) })}>{question}</Section>;
}
