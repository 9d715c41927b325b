import { Linking } from 'react-native';

import { SERVER_URL } from '../constants/config';
import { showErrorToast } from '../utils/toast';
import { useLanguage } from './useLanguage';

export const LEGAL_PAGES = ['terms', 'privacy'] as const;

/** Returns a function that opens the server's page in the browser, in the app's language. */
export function useOpenLegalPage(): (page: (typeof LEGAL_PAGES)[number]) => void {
  const language = useLanguage();
  return (page) => {
    Linking.openURL(`${SERVER_URL}/${page}?lang=${language}`).catch(showErrorToast);
  };
}
