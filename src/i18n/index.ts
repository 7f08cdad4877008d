// Hermes lacks Intl.PluralRules, without which Polish plurals go wrong on phones only.
import 'intl-pluralrules';

import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { chooseLanguage, type Language } from '../settings/settings';
import { de } from './locales/de';
import { en } from './locales/en';
import { es } from './locales/es';
import { it } from './locales/it';
import { pl } from './locales/pl';
import { ptBR } from './locales/pt-BR';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  de: 'Deutsch',
  es: 'Español',
  it: 'Italiano',
  pl: 'Polski',
  'pt-BR': 'Português (Brasil)',
};

export function phoneLanguage(): Language {
  return chooseLanguage(getLocales().map((locale) => locale.languageCode));
}

const texts: Record<Language, typeof en> = { en, de, es, it, pl, 'pt-BR': ptBR };

export const i18n = createInstance();
// Screen readers in a browser take their pronunciation from the page's language.
i18n.on('languageChanged', (language) =>
  globalThis.document?.documentElement?.setAttribute('lang', language),
);
void i18n.use(initReactI18next).init({
  resources: Object.fromEntries(
    Object.entries(texts).map(([language, translation]) => [language, { translation }]),
  ),
  lng: phoneLanguage(),
  fallbackLng: 'en',
  initAsync: false,
  interpolation: { escapeValue: false },
});
