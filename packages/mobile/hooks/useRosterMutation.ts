import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';

/** A change to the roster. Members appear in most responses, so every query is refetched. */
export function useRosterMutation<Data, Variables = void>(
  mutationFn: (variables: Variables) => Promise<Data>,
): UseMutationResult<Data, Error, Variables> {
  const queryClient = useQueryClient();
  return useMutation({ mutationFn, onSuccess: () => void queryClient.invalidateQueries() });
}
