import { useLocales } from 'expo-localization';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { i18n, resolveLanguage, type Language } from '../locales/i18n';
import { useLanguageStore } from '../store/languageStore';

/** Returns the language that the app currently displays. */
export function useLanguage(): Language {
  return resolveLanguage(useTranslation().i18n.language);
}

/** Keeps i18next on the stored preference, or on the device language when there is none. */
export function useLanguageSync(): void {
  const preference = useLanguageStore((state) => state.preference);
  const [deviceLocale] = useLocales();
  const language =
    preference === 'system' ? resolveLanguage(deviceLocale.languageCode) : preference;

  useEffect(() => {
    void i18n.changeLanguage(language);
  }, [language]);
}
