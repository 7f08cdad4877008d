// Phrases that several screens share.
import type { Certainty } from '../history/certainty';
import type { DatedReason } from '../history/reasons';
import type { Snapshot, Span } from '../history/types';
import { dateIsEstimate } from '../history/warnings';
import { wholeDaysBetween } from '../utils/time';
import type { Texts } from './formats';

const MONTH_DAYS = 365.25 / 12;

export function spanText({ t, format }: Texts, { after, by }: Span): string {
  const [from, to] = [format.date(after), format.date(by)];
  return from === to ? t('rows.on', { date: to }) : t('rows.between', { from, to });
}

export function dayRange({ format }: Texts, from: number, to: number): string {
  if (format.date(from) === format.date(to)) {
    return format.date(to);
  }

  return `${format.year(from) === format.year(to) ? format.day(from) : format.date(from)} – ${format.date(to)}`;
}

export function exportDateText({ t, format }: Texts, snapshot: Omit<Snapshot, 'position'>): string {
  const date = format.date(snapshot.exportedAt);
  return dateIsEstimate(snapshot) ? t('figures.about', { figure: date }) : date;
}

export function signed({ format }: Texts, count: number): string {
  if (count === 0) {
    return '0';
  }

  return `${count < 0 ? '−' : '+'}${format.number(Math.abs(count))}`;
}

export function hedged({ t }: Texts, figure: string, certainty: Certainty): string {
  return certainty === 'exact' ? figure : t(`figures.${certainty}`, { figure });
}

/** The word that stands above a figure that is not exact. */
export function hedgeOf(texts: Texts, certainty: Certainty): string {
  return hedged(texts, '', certainty).trim();
}

export function followedForText({ t }: Texts, since: number, until: number): string {
  const days = wholeDaysBetween(since, until);
  const months = Math.floor(days / MONTH_DAYS);

  if (months >= 24) {
    return t('rows.followedYears', { count: Math.floor(months / 12) });
  }

  return months >= 2 ? t('rows.followedMonths', { count: months }) : t('rows.followedDays', { count: days });
}

export function reasonText({ t, format }: Texts, { reason, at }: DatedReason): string | null {
  return reason === 'unknown' ? null : t(`reasons.${reason}`, { date: at ? format.date(at) : '' });
}
