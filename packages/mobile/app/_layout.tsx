import { SplashScreen } from 'expo-router';
import type { ReactElement } from 'react';

import { AppProviders } from '../components/shell/AppProviders';
import { RootNavigator } from '../components/shell/RootNavigator';
import { useStartup } from '../hooks/useStartup';

export { CrashScreen as ErrorBoundary } from '../components/shell/CrashScreen';

/** Puts the tabs under a screen that a link opens on a cold start, so that Back leads home. */
export const unstable_settings = { anchor: '(tabs)' };

void SplashScreen.preventAutoHideAsync();

export default function RootLayout(): ReactElement | null {
  const isReady = useStartup();
  if (!isReady) return null;

  return (
    <AppProviders>
      <RootNavigator />
    </AppProviders>
  );
}
