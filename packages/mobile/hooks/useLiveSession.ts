import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';

import { followSession } from '../services/liveSession';
import { useAuthStore } from '../store/authStore';
import { useIsForeground } from './useIsForeground';
import { useIsOnline } from './useIsOnline';

/** Keeps every query under `['sessions', sessionId]` current while the calling screen is visible. */
export function useLiveSession(sessionId: string | undefined): void {
  const token = useAuthStore((state) => state.credentials?.token);
  const isScreenFocused = useIsFocused();
  const isForeground = useIsForeground();
  const isOnline = useIsOnline();
  const isEnabled = isScreenFocused && isForeground && isOnline;

  useEffect(() => {
    if (isEnabled && sessionId && token) return followSession(sessionId, token);
  }, [isEnabled, sessionId, token]);
}
