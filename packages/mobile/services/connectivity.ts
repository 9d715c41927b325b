import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

import { useConnectionStore } from '../store/connectionStore';
import { api, unwrap } from './api/client';
import { queryClient } from './queryClient';
import { flushWriteQueue } from './writeQueue/writeQueue';

const RETRY_INTERVAL_MS = 5000;

function probeServer(): void {
  const { isOnline, isServerReachable } = useConnectionStore.getState();
  if (!isOnline || isServerReachable) return;
  // `unwrap` records the outcome in the connection store.
  void queryClient.prefetchQuery({
    queryKey: ['health'],
    queryFn: () => unwrap(api.GET('/api/v1/health')).then(() => null),
    meta: { isPersisted: false },
    staleTime: 0,
    retry: false,
  });
}

function retryPendingWork(): void {
  if (!focusManager.isFocused()) return;
  probeServer();
  void flushWriteQueue();
}

/** Follows the network and the foreground state until the returned function is called. */
export function watchConnectivity(): () => void {
  // NetInfo would otherwise probe a third-party URL. Our own requests measure reachability.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  const unsubscribeFromNetwork = NetInfo.addEventListener(({ isConnected }) => {
    const isOnline = isConnected !== false;
    if (isOnline === useConnectionStore.getState().isOnline) return;
    useConnectionStore.setState({ isOnline, isServerReachable: true });
    onlineManager.setOnline(isOnline);
    retryPendingWork();
  });

  const appStateSubscription = AppState.addEventListener('change', (appState) => {
    focusManager.setFocused(appState === 'active');
    // iOS reports no network change that happened in the background.
    if (appState === 'active') void NetInfo.refresh();
    retryPendingWork();
  });

  const unsubscribeFromStore = useConnectionStore.subscribe((state, previousState) => {
    if (!state.isServerReachable || previousState.isServerReachable) return;
    void queryClient.refetchQueries({ type: 'active', stale: true }, { cancelRefetch: false });
  });

  const retryTimer = setInterval(retryPendingWork, RETRY_INTERVAL_MS);

  return () => {
    unsubscribeFromNetwork();
    appStateSubscription.remove();
    unsubscribeFromStore();
    clearInterval(retryTimer);
  };
}
