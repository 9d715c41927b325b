import { Stack } from 'expo-router';
import { Fragment, type ReactElement } from 'react';

import { getRouteStage, useAuthGate } from '../../hooks/useAuthGate';
import { useTheme } from '../../hooks/useTheme';
import { useAuthStore } from '../../store/authStore';
import { PushReceiver } from '../notifications/PushReceiver';
import { OfflinePrefetch } from '../offline/OfflinePrefetch';

export function RootNavigator(): ReactElement {
  const { colors } = useTheme();
  const { stage, isOnStageRoute } = useAuthGate();
  const userId = useAuthStore((state) => state.credentials?.userId);

  return (
    <>
      <Stack
        screenOptions={{ headerShown: false, contentStyle: { backgroundColor: colors.page } }}
        screenLayout={({ route, children }) => {
          const routeStage = getRouteStage(route.name);
          if (routeStage === 'signIn') return children;
          // A route stays empty until the gate has left it, so it sends no unauthorised request.
          const isAllowed = stage === null || stage === routeStage;
          return <Fragment key={userId}>{isAllowed && children}</Fragment>;
        }}
      />
      {stage === 'app' && isOnStageRoute && (
        <Fragment key={userId}>
          <PushReceiver />
          <OfflinePrefetch />
        </Fragment>
      )}
    </>
  );
}
