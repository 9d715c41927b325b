import { en } from '@hanewa/mobile/locales/en';
import { ja } from '@hanewa/mobile/locales/ja';
import { createInstance } from 'i18next';

/** The app's translations, for code that runs outside the app. */
export function createTranslator(language: string) {
  const i18n = createInstance();
  void i18n.init({
    resources: { en: { translation: en }, ja: { translation: ja } },
    lng: language,
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  return i18n.t;
}
