import type { ReactNode } from 'react';

import { useTexts } from '../../hooks/useTexts';
import type { Order, Place } from '../../importing/decision';
import { ChoiceRow } from '../ChoiceRow';
import { QuestionCard } from '../QuestionCard';

type OrderQuestionProps = { order: Order; onChoose: (position: number) => void };

export function OrderQuestion({ order: { places, position }, onChoose }: OrderQuestionProps): ReactNode {
  const { t, format } = useTexts();

  if (places.length === 0) {
    return null;
  }

  function labelOf({ after, before }: Place, index: number): string {
    const [from, to] = [format.date(after ?? 0), format.date(before ?? 0)];

    if (index === places.length - 1) {
      return t('order.newer', { date: from });
    }

    return index === 0 ? t('order.older', { date: to }) : t('order.between', { from, to });
  }

  const choices = places.map((place, index) => (
    <ChoiceRow
      key={place.position}
      label={labelOf(place, index)}
      chosen={place.position === position}
      onPress={() => onChoose(place.position)}
    />
  ));

  return <QuestionCard question={t('order.question')} note={t('order.note')} choices={choices.reverse()} />;
}
