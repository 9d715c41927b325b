import { useTranslation } from 'react-i18next';

import { isTitleKey } from '../utils/titles';

interface TitleText {
  /** Returns null for an unknown key. */
  getTitleName: (key: string) => string | null;
}

export function useTitleText(): TitleText {
  const { t } = useTranslation();
  return { getTitleName: (key) => (isTitleKey(key) ? t(`titles.catalogue.${key}.name`) : null) };
}
