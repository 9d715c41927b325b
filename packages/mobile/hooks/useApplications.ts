import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { api, unwrap } from '../services/api/client';
import type { Schemas } from '../services/api/types';
import { showErrorToast, showToast } from '../utils/toast';
import { createSessionQuery } from './useSession';

type ApplicationStatus = Schemas['ApplicationStatus'];

const DECISION_POLL_INTERVAL_MS = 5000;

/** An application shows in the session, in the calendar and in the search results. */
function useApplicationRefresh(sessionId: string): () => void {
  const queryClient = useQueryClient();
  return () => {
    void queryClient.invalidateQueries({ queryKey: ['me'] });
    void queryClient.invalidateQueries({ queryKey: ['sessions', sessionId] });
  };
}

export function useApplications(sessionId: string): UseQueryResult<Schemas['Application'][]> {
  return useQuery({
    queryKey: ['sessions', sessionId, 'applications'],
    queryFn: () =>
      unwrap(
        api.GET('/api/v1/sessions/{sessionId}/applications', { params: { path: { sessionId } } }),
      ),
  });
}

/** Polls the session while `isPending`, since a visitor gets live events only once approved. */
export function useDecisionPolling(sessionId: string, isPending: boolean): void {
  const isScreenFocused = useIsFocused();
  useQuery({
    ...createSessionQuery(sessionId),
    enabled: isPending && isScreenFocused,
    refetchInterval: DECISION_POLL_INTERVAL_MS,
  });
}

export function useSubmitApplication(
  sessionId: string,
): UseMutationResult<ApplicationStatus, Error, Schemas['ApplyRequest']> {
  return useMutation({
    mutationFn: (body) =>
      unwrap(
        api.POST('/api/v1/sessions/{sessionId}/applications', {
          params: { path: { sessionId } },
          body,
        }),
      ),
    // A refusal means that the listing is out of date.
    onSettled: useApplicationRefresh(sessionId),
  });
}

/** `onWithdrawn` runs even if the caller has unmounted, as it does when a live update is refused first. */
export function useWithdrawApplication(
  sessionId: string,
  onWithdrawn: () => void,
): UseMutationResult<unknown, Error, void> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () =>
      unwrap(
        api.DELETE('/api/v1/sessions/{sessionId}/applications/mine', {
          params: { path: { sessionId } },
        }),
      ),
    onSuccess() {
      onWithdrawn();
      // The session is no longer readable, so a refetch of it would only be refused.
      queryClient.removeQueries({ queryKey: ['sessions', sessionId] });
      void queryClient.invalidateQueries({ queryKey: ['me'] });
    },
    onError: (error) => showErrorToast(error),
  });
}

export function useApproveApplication(
  sessionId: string,
  { membershipId, displayName }: Schemas['Player'],
): UseMutationResult<ApplicationStatus, Error, void> {
  const { t } = useTranslation();
  const params = { path: { sessionId, membershipId } };
  return useMutation({
    mutationFn: () =>
      unwrap(
        api.POST('/api/v1/sessions/{sessionId}/applications/{membershipId}/approve', { params }),
      ),
    // The toast belongs here: a live update can unmount the application's card before the response.
    onSuccess: ({ state }) =>
      showToast(
        t(state === 'waitlisted' ? 'visitors.review.waitlisted' : 'visitors.review.approved', {
          name: displayName,
        }),
      ),
    onSettled: useApplicationRefresh(sessionId),
    onError: (error) => showErrorToast(error),
  });
}

export function useRejectApplication(
  sessionId: string,
  membershipId: string,
): UseMutationResult<unknown, Error, void> {
  const params = { path: { sessionId, membershipId } };
  return useMutation({
    mutationFn: () =>
      unwrap(
        api.POST('/api/v1/sessions/{sessionId}/applications/{membershipId}/reject', { params }),
      ),
    onSettled: useApplicationRefresh(sessionId),
    onError: (error) => showErrorToast(error),
  });
}
