import { useConnectionStore } from '../store/connectionStore';

/** False without a network, and also while the server does not answer. */
export function useIsOnline(): boolean {
  return useConnectionStore((state) => state.isOnline && state.isServerReachable);
}
