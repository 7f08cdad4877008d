import { PARTS, type Change } from '../storage/queries/changes';
import type { ChangePart } from '../storage/queries/selections';
import type { Texts } from './formats';
import { hedged } from './phrases';

/** The parts about the followers that are not empty. */
export function followerParts({ counts }: Change): ChangePart[] {
  return PARTS.filter((part) => counts[part] > 0 && part !== 'ownStart' && part !== 'ownEnd');
}

/** The losses are a minimum where some followers could not be checked. */
export function partCount(texts: Texts, { counts, checked }: Change, part: ChangePart): string {
  return hedged(
    texts,
    texts.format.number(counts[part]),
    part === 'left' && checked !== null ? 'atLeast' : 'exact',
  );
}

export function changeSummary(texts: Texts, change: Change): string {
  const { t } = texts;
  // A line breaks only between two figures.
  const figures = followerParts(change).map((part) =>
    `${t(`parts.${part}`)}: ${partCount(texts, change, part)}`.replace(/ /g, '\u00a0'),
  );
  return figures.join('\u00a0· ') || t(change.checked === null ? 'change.nothing' : 'change.nothingKnown');
}

/** Null if every follower could be checked. */
export function checkedText({ t }: Texts, { checked }: Change): string | null {
  if (checked === null) {
    return null;
  }

  return checked > 0 ? t('change.checked', { count: checked }) : t('change.checkedNone');
}
