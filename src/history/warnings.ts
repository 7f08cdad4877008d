import type { ExportFacts } from '../exports/types';
import type { Coverage } from './types';

type Warning = 'partial' | 'starts-later' | 'empty-list' | 'skipped-entries' | 'date-estimated';

export function warningsOf(snapshot: ExportFacts & Coverage): Warning[] {
  const applies: [Warning, boolean][] = [
    ['partial', snapshot.partial],
    ['starts-later', snapshot.startsLater],
    ['empty-list', snapshot.followers.count === 0 || snapshot.following.count === 0],
    ['skipped-entries', snapshot.skipped > 0],
    ['date-estimated', snapshot.dateEstimated],
  ];
  return applies.flatMap(([warning, holds]) => (holds ? [warning] : []));
}
