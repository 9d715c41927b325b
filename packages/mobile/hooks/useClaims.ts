import { useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';

import { api, unwrap } from '../services/api/client';
import type { Schemas } from '../services/api/types';
import type { MemberPath } from './useMembers';
import { useInvalidatingMutation } from './useInvalidatingMutation';

export type Claim = Schemas['Claim'];

export function useClaims(clubId: string): UseQueryResult<Claim[]> {
  return useQuery({
    queryKey: ['clubs', clubId, 'claims'],
    queryFn: () =>
      unwrap(api.GET('/api/v1/clubs/{clubId}/claims', { params: { path: { clubId } } })),
  });
}

export function useSubmitClaim(clubId: string): UseMutationResult<unknown, Error, string> {
  return useInvalidatingMutation((claimedId) =>
    unwrap(
      api.POST('/api/v1/clubs/{clubId}/claims', {
        params: { path: { clubId } },
        body: { claimedId },
      }),
    ),
  );
}

/** `path` names the claimant. */
export function useApproveClaim(path: MemberPath): UseMutationResult<unknown, Error, string> {
  return useInvalidatingMutation((claimedId) =>
    unwrap(
      api.POST('/api/v1/clubs/{clubId}/claims/{membershipId}/approve', {
        params: { path },
        body: { claimedId },
      }),
    ),
  );
}

export function useDeleteClaim(path: MemberPath): UseMutationResult<unknown, Error, void> {
  return useInvalidatingMutation(() =>
    unwrap(api.DELETE('/api/v1/clubs/{clubId}/claims/{membershipId}', { params: { path } })),
  );
}
