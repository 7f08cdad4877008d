import { useTranslation } from 'react-i18next';

import { formatsFor, type Formats, type Texts } from '../i18n/formats';

const formats: Record<string, Formats> = {};

export function useTexts(): Texts {
  const { t, i18n } = useTranslation();
  const { language } = i18n;
  return { t, format: formatsOf(language), language };
}

function formatsOf(language: string): Formats {
  return (formats[language] ??= formatsFor(language));
}
