import { LISTS, type ExportFacts } from '../exports/types';
import type { Choices, Coverage } from './types';

export type Warning = 'partial' | 'starts-later' | 'empty-list' | 'skipped-entries' | 'date-estimated';

export function countSkipped({ followers, following }: ExportFacts): number {
  return followers.skipped + following.skipped;
}

export function dateIsEstimate({ dateEstimated, dateSet }: ExportFacts & Pick<Choices, 'dateSet'>): boolean {
  return dateEstimated && !dateSet;
}

export function warningsOf(judged: ExportFacts & Choices & Coverage): Warning[] {
  const applies: Record<Warning, boolean> = {
    partial: judged.partial,
    'starts-later': judged.startsLater,
    'empty-list': LISTS.some((list) => judged[list].count === 0),
    'skipped-entries': countSkipped(judged) > 0,
    'date-estimated': dateIsEstimate(judged),
  };
  return (Object.keys(applies) as Warning[]).filter((warning) => applies[warning]);
}
