import { isoWeekOf, type Period, type PeriodUnit } from '../history/periods';
import type { Texts } from './formats';

export function periodName({ t, format }: Texts, unit: PeriodUnit, { start }: Period): string {
  return unit === 'week' ? t('trend.weekOf', isoWeekOf(start)) : format[unit](start);
}
