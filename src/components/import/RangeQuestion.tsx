import type { ReactNode } from 'react';

import { FULL_PART } from '../../exports/limits';
import type { ExportFacts } from '../../exports/types';
import { confirmationOf } from '../../history/coverage';
import type { Answer, Choices, Coverage } from '../../history/types';
import { useTexts } from '../../hooks/useTexts';
import { ChoiceRow } from '../ChoiceRow';
import { QuestionCard } from '../QuestionCard';

type RangeQuestionProps = {
  judged: ExportFacts & Choices & Coverage;
  onAnswer: (answer: Answer) => void;
  children?: ReactNode;
};

/** Asks about an export that may be cut short, in terms that the user can check against their profile. */
export function RangeQuestion({ judged, onAnswer, children }: RangeQuestionProps): ReactNode {
  const { t, format } = useTexts();
  const { doubt, partial, answer, followers } = judged;

  if (!doubt) {
    return null;
  }

  const { count, oldest, newest, skipped } = followers;
  const endIsInDoubt = doubt === 'newerDropped' || doubt === 'followsNewer';
  const date = format.date((endIsInDoubt ? newest : oldest) ?? 0);
  const file = `followers_${Math.ceil((count + skipped) / FULL_PART) + 1}.json`;
  const yes = confirmationOf(doubt);

  function question(): string {
    if (oldest === null || doubt === 'missingFile') {
      return t('question.count', { count });
    }

    return t(endIsInDoubt ? 'question.last' : 'question.first', { count, date });
  }

  return (
    <QuestionCard
      question={question()}
      note={t(`question.causes.${doubt}`, { file })}
      choices={
        <>
          <ChoiceRow label={t(`question.${yes}`)} chosen={!partial} onPress={() => onAnswer(yes)} />
          <ChoiceRow
            label={t('question.notSure')}
            chosen={answer === 'notSure'}
            onPress={() => onAnswer('notSure')}
          />
        </>
      }
    >
      {children}
    </QuestionCard>
  );
}
