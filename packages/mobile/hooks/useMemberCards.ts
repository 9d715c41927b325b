import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { api, unwrap } from '../services/api/client';
import type { Schemas } from '../services/api/types';

export function useOwnMemberCards(): UseQueryResult<Schemas['MemberCard'][]> {
  return useQuery({
    queryKey: ['me', 'memberCards'],
    queryFn: () => unwrap(api.GET('/api/v1/me/member-cards')),
  });
}

export function useMemberCard(membershipId: string): UseQueryResult<Schemas['MemberCard']> {
  return useQuery({
    queryKey: ['me', 'memberCards', membershipId],
    queryFn: () =>
      unwrap(api.GET('/api/v1/members/{membershipId}', { params: { path: { membershipId } } })),
  });
}
