import { router, usePathname, useSegments } from 'expo-router';
import { useEffect, useRef } from 'react';

import { useAuthStore } from '../store/authStore';
import { useMe } from './useMe';

/** How far the user has come, and so which routes they may see. */
type AuthStage = 'signIn' | 'welcome' | 'app';

interface AuthGate {
  stage: AuthStage | null;
  /** False until the redirect to the routes of `stage` has finished. */
  isOnStageRoute: boolean;
}

const ENTRY_PATHS = { signIn: '/sign-in', welcome: '/welcome', app: '/' };

export function getRouteStage(routeName: string): AuthStage {
  if (routeName === '(auth)/sign-in') return 'signIn';
  return routeName === '(auth)/welcome' ? 'welcome' : 'app';
}

/** Null while the first `GET /me` of a signed-in user is under way. */
function useAuthStage(): AuthStage | null {
  const isSignedIn = useAuthStore((state) => state.credentials !== null);
  const { data: me, fetchStatus, errorUpdateCount } = useMe();

  if (!isSignedIn) return 'signIn';
  if (me) return me.displayName === null ? 'welcome' : 'app';
  return fetchStatus === 'fetching' && errorUpdateCount === 0 ? null : 'app';
}

/** Moves the user to the routes of their stage. A link opened too early resumes afterwards. */
export function useAuthGate(): AuthGate {
  const stage = useAuthStage();
  const routeStage = getRouteStage(useSegments().join('/'));
  const pathname = usePathname();
  const deferredPath = useRef<string | null>(null);
  const hasEnteredApp = useRef(false);

  useEffect(() => {
    if (stage === null) return;
    if (stage === routeStage) {
      hasEnteredApp.current = stage === 'app';
      if (stage === 'app') deferredPath.current = null;
      return;
    }

    // The screen that a user signs out from is not a link, and must not open for the next user.
    if (routeStage === 'app' && !hasEnteredApp.current && pathname !== ENTRY_PATHS.app) {
      deferredPath.current = pathname;
    }
    if (router.canDismiss()) router.dismissAll();
    router.replace(ENTRY_PATHS[stage]);
    if (stage === 'app' && deferredPath.current !== null) router.push(deferredPath.current);
  }, [stage, routeStage, pathname]);

  return { stage, isOnStageRoute: stage === routeStage };
}
