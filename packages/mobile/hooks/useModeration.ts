import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { api, unwrap } from '../services/api/client';
import type { Schemas } from '../services/api/types';
import { showErrorToast } from '../utils/toast';

interface BlockChange {
  /** A club id or a membership id. */
  id: string;
  isBlocked: boolean;
}

type BlockMutation = UseMutationResult<unknown, Error, BlockChange>;

/** A block changes search results, the calendar and the applications of any number of sessions. */
function useBlockMutation(mutationFn: (change: BlockChange) => Promise<unknown>): BlockMutation {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess: () => void queryClient.invalidateQueries(),
    onError: (error) => showErrorToast(error),
  });
}

export function useBlockedClubs(): UseQueryResult<Schemas['BlockedClub'][]> {
  return useQuery({
    queryKey: ['me', 'blockedClubs'],
    queryFn: () => unwrap(api.GET('/api/v1/me/blocked-clubs')),
  });
}

export function useSetClubBlocked(): BlockMutation {
  return useBlockMutation(({ id, isBlocked }) => {
    const path = '/api/v1/me/blocked-clubs/{clubId}';
    const options = { params: { path: { clubId: id } } };
    return unwrap(isBlocked ? api.PUT(path, options) : api.DELETE(path, options));
  });
}

export function useBlockedApplicants(clubId: string): UseQueryResult<Schemas['Player'][]> {
  return useQuery({
    queryKey: ['clubs', clubId, 'blockedApplicants'],
    queryFn: () =>
      unwrap(
        api.GET('/api/v1/clubs/{clubId}/blocked-applicants', { params: { path: { clubId } } }),
      ),
  });
}

export function useSetApplicantBlocked(clubId: string): BlockMutation {
  return useBlockMutation(({ id, isBlocked }) => {
    const path = '/api/v1/clubs/{clubId}/blocked-applicants/{membershipId}';
    const options = { params: { path: { clubId, membershipId: id } } };
    return unwrap(isBlocked ? api.PUT(path, options) : api.DELETE(path, options));
  });
}

export function useReportListing(
  sessionId: string,
): UseMutationResult<unknown, Error, Schemas['ReportListingRequest']> {
  return useMutation({
    mutationFn: (body) =>
      unwrap(
        api.POST('/api/v1/listings/{sessionId}/reports', { params: { path: { sessionId } }, body }),
      ),
  });
}
