import { SplashScreen, type ErrorBoundaryProps } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { useIsOnline } from '../../hooks/useIsOnline';
import { useTheme } from '../../hooks/useTheme';
import { clearCache } from '../../services/persistedCache';
import { EmptyState } from '../ui/EmptyState';
import { Illustration } from '../ui/Illustration';

/** Replaces the whole app after a rendering error, so it depends on none of the providers. */
export function CrashScreen({ retry }: ErrorBoundaryProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isOnline = useIsOnline();

  useEffect(() => SplashScreen.hide(), []);

  // Cached data may have caused the error, but offline it is the only copy of the planned rounds.
  // Unsent writes are stored separately and survive.
  const reloadApp = (): void => void (isOnline ? clearCache().finally(retry) : retry());

  return (
    <ScrollView style={{ backgroundColor: colors.page }} contentContainerStyle={styles.content}>
      <EmptyState
        illustration={<Illustration name="error" />}
        title={t('shell.crash.title')}
        message={t('shell.crash.message')}
        action={{ label: t('shell.crash.restart'), icon: 'refresh', onPress: reloadApp }}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});
