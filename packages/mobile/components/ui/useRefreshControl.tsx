import { useState, type ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';

import { useTheme } from '../../hooks/useTheme';
import { useConnectionStore } from '../../store/connectionStore';

/** A refetch that loses the network stays pending until it returns, so the spinner has a limit. */
const SPINNER_TIMEOUT_MS = 10_000;

/** Spins only after a pull with a network, never during a background refetch. */
export function useRefreshControl(
  onRefresh?: () => Promise<unknown>,
): ReactElement<RefreshControlProps> | undefined {
  const { colors } = useTheme();
  const isOnline = useConnectionStore((state) => state.isOnline);
  const [isRefreshing, setIsRefreshing] = useState(false);
  if (!onRefresh) return undefined;

  const handleRefresh = (): void => {
    setIsRefreshing(true);
    const timeoutId = setTimeout(() => setIsRefreshing(false), SPINNER_TIMEOUT_MS);
    void onRefresh().finally(() => {
      clearTimeout(timeoutId);
      setIsRefreshing(false);
    });
  };

  return (
    <RefreshControl
      refreshing={isRefreshing && isOnline}
      onRefresh={handleRefresh}
      tintColor={colors.primary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.card}
    />
  );
}
