import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { en } from './en';
import { ja } from './ja';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof ja };
  }
}

export type Language = 'ja' | 'en';

export const translations = { ja, en };

export function resolveLanguage(languageCode: string | null | undefined): Language {
  return languageCode === 'ja' ? 'ja' : 'en';
}

export const i18n = createInstance();

// Without Intl.PluralRules (Hermes), i18next selects `_one` for a count of 1 in every language, so
// Japanese plural keys define both `_one` and `_other`.
void i18n.use(initReactI18next).init({
  resources: { ja: { translation: ja }, en: { translation: en } },
  lng: resolveLanguage(getLocales()[0].languageCode),
  fallbackLng: 'ja',
  initAsync: false,
  interpolation: { escapeValue: false },
});
