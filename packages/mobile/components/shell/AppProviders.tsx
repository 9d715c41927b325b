import { QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { useTheme } from '../../hooks/useTheme';
import { queryClient } from '../../services/queryClient';
import { ConnectionBanner } from '../offline/ConnectionBanner';
import { ScreenBannerContext } from '../ui/ScreenFrame';
import { SheetHost } from '../ui/SheetHost';
import { ToastHost } from '../ui/ToastHost';

interface AppProvidersProps {
  children: ReactNode;
}

export function AppProviders({ children }: AppProvidersProps): ReactElement {
  const { colors, isDark } = useTheme();

  return (
    <GestureHandlerRootView style={[styles.root, { backgroundColor: colors.page }]}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      <QueryClientProvider client={queryClient}>
        <ScreenBannerContext value={<ConnectionBanner />}>
          <SheetHost>{children}</SheetHost>
        </ScreenBannerContext>
      </QueryClientProvider>
      <ToastHost />
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
