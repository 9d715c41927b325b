import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { api, unwrap } from '../services/api/client';
import type { Schemas } from '../services/api/types';

export type PaymentSettings = Schemas['PaymentSettings'];

const PATH = '/api/v1/clubs/{clubId}/payment-settings';

export function usePaymentSettings(clubId: string): UseQueryResult<PaymentSettings> {
  return useQuery({
    queryKey: ['clubs', clubId, 'paymentSettings'],
    queryFn: () => unwrap(api.GET(PATH, { params: { path: { clubId } } })),
  });
}

export function useUpdatePaymentSettings(
  clubId: string,
): UseMutationResult<unknown, Error, PaymentSettings> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body) => unwrap(api.PUT(PATH, { params: { path: { clubId } }, body })),
    // The instructions are part of every fee panel and balance.
    onSuccess: () => queryClient.invalidateQueries(),
  });
}
