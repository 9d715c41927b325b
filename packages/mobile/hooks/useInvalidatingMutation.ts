import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';

/** Refetches every query on success. For members and sessions, which appear in most responses. */
export function useInvalidatingMutation<Data, Variables = void>(
  mutationFn: (variables: Variables) => Promise<Data>,
): UseMutationResult<Data, Error, Variables> {
  const queryClient = useQueryClient();
  return useMutation({ mutationFn, onSuccess: () => void queryClient.invalidateQueries() });
}
