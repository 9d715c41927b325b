import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { api, unwrap } from '../services/api/client';
import type { paths } from '../services/api/schema';
import { useAuthStore } from '../store/authStore';

type MeOperations = paths['/api/v1/me'];
export type Me = MeOperations['get']['responses'][200]['content']['application/json'];
export type MeChanges = MeOperations['patch']['requestBody']['content']['application/json'];

export const ME_QUERY_KEY = ['me', 'account'];

export function useMe(): UseQueryResult<Me> {
  const isSignedIn = useAuthStore((state) => state.credentials !== null);
  return useQuery({
    queryKey: ME_QUERY_KEY,
    queryFn: () => unwrap(api.GET('/api/v1/me')),
    enabled: isSignedIn,
  });
}

export function useUpdateMe(): UseMutationResult<Me, Error, MeChanges> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body: MeChanges) => unwrap(api.PATCH('/api/v1/me', { body })),
    onSuccess(me) {
      // The name, the avatar and the PRO club show in most other responses.
      void queryClient.invalidateQueries();
      queryClient.setQueryData(ME_QUERY_KEY, me);
    },
  });
}
