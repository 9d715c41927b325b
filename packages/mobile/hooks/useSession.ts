import {
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { api, unwrap } from '../services/api/client';
import type { Schemas } from '../services/api/types';
import { useInvalidatingMutation } from './useInvalidatingMutation';

export type SessionDetail = Schemas['SessionDetail'];
export type StatusAction = 'close' | 'cancel' | 'reopen';

interface SessionQueryOptions {
  queryKey: string[];
  queryFn: () => Promise<SessionDetail>;
}

export function createSessionQuery(sessionId: string): SessionQueryOptions {
  return {
    queryKey: ['sessions', sessionId, 'detail'],
    queryFn: () =>
      unwrap(api.GET('/api/v1/sessions/{sessionId}', { params: { path: { sessionId } } })),
  };
}

export function useSession(sessionId: string): UseQueryResult<SessionDetail> {
  return useQuery(createSessionQuery(sessionId));
}

/** The settings of the club's latest session. Never cached, because a form reads them only once. */
export function useSessionDefaults(clubId: string): UseQueryResult<Schemas['SessionDefaults']> {
  return useQuery({
    queryKey: ['clubs', clubId, 'sessionDefaults'],
    queryFn: () =>
      unwrap(api.GET('/api/v1/clubs/{clubId}/session-defaults', { params: { path: { clubId } } })),
    gcTime: 0,
    meta: { isPersisted: false },
  });
}

function useSessionMutation<Variables>(
  mutationFn: (variables: Variables) => Promise<SessionDetail>,
): UseMutationResult<SessionDetail, Error, Variables> {
  const queryClient = useQueryClient();
  return useInvalidatingMutation(async (variables: Variables) => {
    const session = await mutationFn(variables);
    queryClient.setQueryData(createSessionQuery(session.id).queryKey, session);
    return session;
  });
}

export function useUpdateSession(
  sessionId: string,
): UseMutationResult<SessionDetail, Error, Schemas['UpdateSessionRequest']> {
  return useSessionMutation((body) =>
    unwrap(api.PATCH('/api/v1/sessions/{sessionId}', { params: { path: { sessionId } }, body })),
  );
}

export function useChangeSessionStatus(
  sessionId: string,
): UseMutationResult<SessionDetail, Error, StatusAction> {
  return useSessionMutation((action) =>
    unwrap(api.POST(`/api/v1/sessions/{sessionId}/${action}`, { params: { path: { sessionId } } })),
  );
}

export function useAddGuest(
  sessionId: string,
): UseMutationResult<Schemas['Reply'], Error, Schemas['AddGuestRequest']> {
  return useInvalidatingMutation((body) =>
    unwrap(
      api.POST('/api/v1/sessions/{sessionId}/guests', { params: { path: { sessionId } }, body }),
    ),
  );
}

/** Returns a function that refetches everything on screen about the session. */
export function useRefreshSession(sessionId: string): () => Promise<void> {
  const queryClient = useQueryClient();
  return () => queryClient.invalidateQueries({ queryKey: ['sessions', sessionId] });
}
