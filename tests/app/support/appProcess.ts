import { queryClient } from '@hanewa/mobile/services/queryClient';
import { useWriteQueueStore } from '@hanewa/mobile/services/writeQueue/writeQueueStore';
import { useAuthStore } from '@hanewa/mobile/store/authStore';
import { useConnectionStore } from '@hanewa/mobile/store/connectionStore';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { cleanupAsync } from '@testing-library/react-native';

import { waitForPendingRequests } from './network';

/** Does what killing the app does: its memory is lost and its storage stays. */
export async function stopApp() {
  await cleanupAsync();
  useAuthStore.setState({ credentials: null });
  await waitForPendingRequests();
  queryClient.clear();
  await new Promise(setImmediate);

  useConnectionStore.setState(useConnectionStore.getInitialState());
  useWriteQueueStore.setState(useWriteQueueStore.getInitialState());
  onlineManager.setOnline(true);
  focusManager.setFocused(true);
}
