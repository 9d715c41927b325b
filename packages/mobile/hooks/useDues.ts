import {
  useMutation,
  useMutationState,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useCallback } from 'react';

import { api, unwrap } from '../services/api/client';
import type { Schemas } from '../services/api/types';
import { applyChargeEdit } from '../utils/charges';
import { showErrorToast } from '../utils/toast';

export type MonthlyDues = Schemas['MonthlyDues'];
type DueSettings = Schemas['DueSettings'];
type MarkDuesRequest = Schemas['MarkDuesRequest'];

interface Exemption {
  membershipId: string;
  isExempt: boolean;
}

const DUES_PATH = '/api/v1/clubs/{clubId}/dues';

function getDuesKey(clubId: string): string[] {
  return ['clubs', clubId, 'dues'];
}

/** The dues of `month` (default: the club's current one), with the marks under way applied. */
export function useDues(clubId: string, month?: string): UseQueryResult<MonthlyDues> {
  const pendingMarks = useMutationState({
    filters: { mutationKey: getDuesKey(clubId), status: 'pending' },
    select: ({ state }) => state.variables as MarkDuesRequest,
  });
  const applyMarks = useCallback(
    (data: MonthlyDues): MonthlyDues => ({
      ...data,
      dues: pendingMarks
        .filter((mark) => mark.month === data.month)
        .reduce((dues, mark) => applyChargeEdit(dues, mark.membershipIds, mark), data.dues),
    }),
    [pendingMarks],
  );

  return useQuery({
    queryKey: [...getDuesKey(clubId), month ?? 'current'],
    queryFn: () => unwrap(api.GET(DUES_PATH, { params: { path: { clubId }, query: { month } } })),
    select: applyMarks,
  });
}

export function useMarkDues(clubId: string): UseMutationResult<unknown, Error, MarkDuesRequest> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationKey: getDuesKey(clubId),
    // One scope sends quick taps in order.
    scope: { id: `dues-${clubId}` },
    mutationFn: (body) => unwrap(api.PATCH(DUES_PATH, { params: { path: { clubId } }, body })),
    onSuccess: () => queryClient.invalidateQueries(),
    onError: (error) => showErrorToast(error),
  });
}

export function useUpdateDueSettings(
  clubId: string,
): UseMutationResult<unknown, Error, DueSettings> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body) =>
      unwrap(
        api.PUT('/api/v1/clubs/{clubId}/due-settings', { params: { path: { clubId } }, body }),
      ),
    onSuccess: () => queryClient.invalidateQueries(),
  });
}

export function useSetDueExemption(clubId: string): UseMutationResult<unknown, Error, Exemption> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: ({ membershipId, isExempt }) =>
      unwrap(
        api.PUT('/api/v1/clubs/{clubId}/due-exemptions/{membershipId}', {
          params: { path: { clubId, membershipId } },
          body: { isExempt },
        }),
      ),
    onSuccess: () => queryClient.invalidateQueries(),
    onError: (error) => showErrorToast(error),
  });
}
