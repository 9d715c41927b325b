import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
} from '@tanstack/react-query';
import { router } from 'expo-router';
import { useEffect } from 'react';

import type { Push, PushMessage, PushPermission } from '../adapters/push';
import { useAdapters } from '../contexts/AdaptersContext';
import { i18n } from '../locales/i18n';
import { api, unwrap } from '../services/api/client';
import { showErrorToast, showToast } from '../utils/toast';
import { useIsOnline } from './useIsOnline';

/** `unavailable` means that this build or device has no push service, whatever the permission. */
export type PushStatus = PushPermission | 'unavailable';

interface PushState {
  status: PushStatus;
  /** Set only while `status` is `granted`. */
  token: string | null;
}

const PUSH_STATE_QUERY_KEY = ['push'];

async function readPushState(push: Push): Promise<PushState> {
  const permission = await push.getPermission();
  if (permission === 'denied') return { status: permission, token: null };
  const token = await push.getToken();
  if (token === null) return { status: 'unavailable', token };
  return { status: permission, token: permission === 'granted' ? token : null };
}

/** Read again on each return to the foreground, since the system settings may have changed it. */
export function usePushState(): PushState | undefined {
  const { push } = useAdapters();
  return useQuery({
    queryKey: PUSH_STATE_QUERY_KEY,
    queryFn: () => readPushState(push),
    networkMode: 'always',
    staleTime: 0,
    meta: { isPersisted: false },
  }).data;
}

export function useRequestPushPermission(): UseMutationResult<PushPermission, Error, void> {
  const { push } = useAdapters();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => push.requestPermission(),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: PUSH_STATE_QUERY_KEY }),
    onError: (error) => showErrorToast(error),
  });
}

/** Tells the server whether pushes reach this phone. Without a token, it sends email instead. */
export function usePushRegistration(): void {
  const pushToken = usePushState()?.token;
  const isOnline = useIsOnline();
  const { mutate: registerToken } = useMutation({
    mutationFn: (token: string | null) =>
      unwrap(
        token === null
          ? api.DELETE('/api/v1/me/push-token')
          : api.PUT('/api/v1/me/push-token', { body: { token } }),
      ),
  });

  // A failed registration is repeated on the next reconnect or launch.
  useEffect(() => {
    if (isOnline && pushToken !== undefined) registerToken(pushToken);
  }, [isOnline, pushToken, registerToken]);
}

function openMessage({ sessionId }: PushMessage): void {
  router.push(sessionId === null ? '/notifications' : `/sessions/${sessionId}`);
}

/** Opens a tapped push, and shows one that arrives in the foreground as a toast. */
export function usePushMessages(): void {
  const { push } = useAdapters();
  const queryClient = useQueryClient();

  useEffect(() => push.onOpen(openMessage), [push]);

  useEffect(
    () =>
      push.onReceive((message) => {
        void queryClient.invalidateQueries();
        const action = { label: i18n.t('notifications.open'), onPress: () => openMessage(message) };
        showToast(message.title, 'info', action);
      }),
    [push, queryClient],
  );
}
