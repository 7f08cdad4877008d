import dayjs from 'dayjs';
import 'dayjs/locale/de';
import 'dayjs/locale/es';
import 'dayjs/locale/it';
import 'dayjs/locale/pl';
import 'dayjs/locale/pt-br';
import localizedFormat from 'dayjs/plugin/localizedFormat';
import type { TFunction } from 'i18next';

dayjs.extend(localizedFormat);

const NO_BREAK_SPACE = '\u00a0';

export type Formats = {
  number(value: number): string;
} & Record<'date' | 'day' | 'month' | 'shortMonth' | 'year' | 'clock', (time: number) => string>;

export type Texts = { t: TFunction; format: Formats; language: string };

export function formatsFor(language: string): Formats {
  const numbers = new Intl.NumberFormat(language);
  const as = (pattern: string) => (time: number) =>
    dayjs.unix(time).locale(language.toLowerCase()).format(pattern).replace(/ /g, NO_BREAK_SPACE);
  return {
    number: (value) => numbers.format(value),
    date: as('ll'),
    day: as({ en: 'MMM D', de: 'D. MMM' }[language] ?? 'D MMM'),
    month: as('MMMM YYYY'),
    shortMonth: as('MMM YYYY'),
    year: as('YYYY'),
    clock: as('LT'),
  };
}
