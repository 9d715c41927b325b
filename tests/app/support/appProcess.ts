import { queryClient } from '@hanewa/mobile/services/queryClient';
import { useWriteQueueStore } from '@hanewa/mobile/services/writeQueue/writeQueueStore';
import { useAuthStore } from '@hanewa/mobile/store/authStore';
import { useConnectionStore } from '@hanewa/mobile/store/connectionStore';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { act, cleanupAsync } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { waitForPendingRequests } from './network';

export function setAppState(appState: string) {
  const listeners = jest
    .mocked(AppState.addEventListener)
    .mock.calls.filter(([type]) => type === 'change');
  act(() => listeners.forEach(([, listener]) => listener(appState)));
}

/** Does what killing the app does: its memory is lost and its storage stays. */
export async function stopApp() {
  await cleanupAsync();
  jest.mocked(AppState.addEventListener).mockClear();
  useAuthStore.setState({ credentials: null });
  await waitForPendingRequests();
  queryClient.clear();
  await new Promise(setImmediate);

  useConnectionStore.setState(useConnectionStore.getInitialState());
  useWriteQueueStore.setState(useWriteQueueStore.getInitialState());
  onlineManager.setOnline(true);
  focusManager.setFocused(true);
}
