import { useTranslation } from 'react-i18next';

import { findPrefecture } from '../utils/prefectures';

/** Returns a function that names a prefecture key in the app's language. */
export function usePrefectureName(): (key: string) => string {
  const { i18n } = useTranslation();
  return (key) => findPrefecture(key)?.[i18n.language === 'ja' ? 'name' : 'englishName'] ?? key;
}
