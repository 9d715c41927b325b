import { useFonts } from 'expo-font';
import { SplashScreen } from 'expo-router';
import { useEffect, useState } from 'react';

import { fontAssets } from '../constants/fonts';
import { useAdapters } from '../contexts/AdaptersContext';
import { restoreAccount, watchAccount } from '../services/accountStorage';
import { watchConnectivity } from '../services/connectivity';
import { useLanguageSync } from './useLanguage';

/** Loads the fonts and the stored account behind the splash screen. Needs no network. */
export function useStartup(): boolean {
  const { tokenStorage } = useAdapters();
  const [isRestored, setIsRestored] = useState(false);
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  // After `fontError`, text falls back to the system font.
  const isReady = isRestored && (areFontsLoaded || fontError !== null);

  useLanguageSync();
  useEffect(() => watchConnectivity(), []);

  useEffect(() => {
    void restoreAccount(tokenStorage).then(() => setIsRestored(true));
  }, [tokenStorage]);

  useEffect(() => {
    if (isRestored) return watchAccount(tokenStorage);
  }, [isRestored, tokenStorage]);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  return isReady;
}
