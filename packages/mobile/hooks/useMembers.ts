import { useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';

import { api, unwrap } from '../services/api/client';
import type { Schemas } from '../services/api/types';
import { useInvalidatingMutation } from './useInvalidatingMutation';

export type Member = Schemas['Member'];

export interface MemberPath {
  clubId: string;
  membershipId: string;
}

interface RoleChange {
  membershipId: string;
  role: Schemas['AssignableRole'];
}

export function useMembers(clubId: string): UseQueryResult<Member[]> {
  return useQuery({
    queryKey: ['clubs', clubId, 'members'],
    queryFn: () =>
      unwrap(api.GET('/api/v1/clubs/{clubId}/members', { params: { path: { clubId } } })),
  });
}

export function useAddMember(
  clubId: string,
): UseMutationResult<Member, Error, Schemas['NewMember']> {
  return useInvalidatingMutation((body) =>
    unwrap(api.POST('/api/v1/clubs/{clubId}/members', { params: { path: { clubId } }, body })),
  );
}

export function useUpdateMember(
  path: MemberPath,
): UseMutationResult<Member, Error, Schemas['UpdateMemberRequest']> {
  return useInvalidatingMutation((body) =>
    unwrap(api.PATCH('/api/v1/clubs/{clubId}/members/{membershipId}', { params: { path }, body })),
  );
}

export function useSetMemberRole(clubId: string): UseMutationResult<unknown, Error, RoleChange> {
  return useInvalidatingMutation(({ membershipId, role }) =>
    unwrap(
      api.PUT('/api/v1/clubs/{clubId}/members/{membershipId}/role', {
        params: { path: { clubId, membershipId } },
        body: { role },
      }),
    ),
  );
}

export function useRemoveMember(path: MemberPath): UseMutationResult<unknown, Error, void> {
  return useInvalidatingMutation(() =>
    unwrap(api.DELETE('/api/v1/clubs/{clubId}/members/{membershipId}', { params: { path } })),
  );
}

export function useMergeMembers(
  clubId: string,
): UseMutationResult<unknown, Error, Schemas['MergeRequest']> {
  return useInvalidatingMutation((body) =>
    unwrap(api.POST('/api/v1/clubs/{clubId}/merges', { params: { path: { clubId } }, body })),
  );
}
