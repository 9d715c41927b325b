import {
  useMutation,
  useQuery,
  useQueryClient,
  type QueryKey,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { api, unwrap } from '../services/api/client';
import type { Schemas } from '../services/api/types';

function getStatisticsKey(clubId: string): QueryKey {
  return ['clubs', clubId, 'statistics'];
}

/** The server refuses this without PRO, so mount it behind `StatisticsGate`. */
export function useStatistics(clubId: string): UseQueryResult<Schemas['PlayerStatistics']> {
  return useQuery({
    queryKey: getStatisticsKey(clubId),
    queryFn: () =>
      unwrap(api.GET('/api/v1/clubs/{clubId}/statistics', { params: { path: { clubId } } })),
  });
}

/** A null goal removes this month's goal. */
export function useSaveMonthlyGoal(
  clubId: string,
): UseMutationResult<unknown, Error, Schemas['MonthlyGoalRequest'] | null> {
  const queryClient = useQueryClient();
  const params = { path: { clubId } };
  return useMutation({
    mutationFn: (goal) =>
      goal
        ? unwrap(api.PUT('/api/v1/clubs/{clubId}/monthly-goal', { params, body: goal }))
        : unwrap(api.DELETE('/api/v1/clubs/{clubId}/monthly-goal', { params })),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: getStatisticsKey(clubId) }),
  });
}
