import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { api, unwrap } from '../services/api/client';
import type { Schemas } from '../services/api/types';

export function useTitles(
  clubId: string,
  membershipId: string,
): UseQueryResult<Schemas['TitleCollection']> {
  return useQuery({
    queryKey: ['clubs', clubId, 'titles', membershipId],
    queryFn: () =>
      unwrap(
        api.GET('/api/v1/clubs/{clubId}/members/{membershipId}/titles', {
          params: { path: { clubId, membershipId } },
        }),
      ),
  });
}

export function useSetDisplayedTitle(): UseMutationResult<unknown, Error, string | null> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (titleKey) => unwrap(api.PUT('/api/v1/me/displayed-title', { body: { titleKey } })),
    // The title appears beside the name in every response that shows the user.
    onSuccess: () => queryClient.invalidateQueries(),
  });
}
