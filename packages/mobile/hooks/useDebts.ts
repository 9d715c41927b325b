import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { api, unwrap } from '../services/api/client';
import type { Schemas } from '../services/api/types';
import { getMonth } from '../utils/calendar';
import { showErrorToast, showToast } from '../utils/toast';
import { useRefetchOnFocus } from './useRefetchOnFocus';

type Debt = Schemas['Debt'];
export type MemberArrears = Schemas['MemberArrears'];

interface Settlement extends Pick<Schemas['SettleDebtsRequest'], 'isPaid' | 'method'> {
  membershipId: string;
  debts: Debt[];
}

export function useBalances(): UseQueryResult<Schemas['ClubBalance'][]> {
  const query = useQuery({
    queryKey: ['me', 'balances'],
    queryFn: () => unwrap(api.GET('/api/v1/me/balances')),
  });
  useRefetchOnFocus(query.refetch);
  return query;
}

export function useArrears(clubId: string): UseQueryResult<Schemas['Arrears']> {
  return useQuery({
    queryKey: ['clubs', clubId, 'arrears'],
    queryFn: () =>
      unwrap(api.GET('/api/v1/clubs/{clubId}/arrears', { params: { path: { clubId } } })),
  });
}

export function useSettleDebts(clubId: string): UseMutationResult<unknown, Error, Settlement> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: ({ membershipId, debts, ...status }) =>
      unwrap(
        api.PATCH('/api/v1/clubs/{clubId}/arrears/{membershipId}', {
          params: { path: { clubId, membershipId } },
          body: {
            ...status,
            sessionIds: debts.flatMap(({ sessionId }) => sessionId ?? []),
            months: debts.flatMap(({ sessionId, date }) => (sessionId ? [] : getMonth(date))),
          },
        }),
      ),
    // A settlement shows in fee panels, dues and the user's own balance too.
    onSuccess: () => queryClient.invalidateQueries(),
    onError: (error) => showErrorToast(error),
  });
}

/** The variables are the membership ids to remind. */
export function useSendPaymentReminders(
  clubId: string,
): UseMutationResult<Schemas['SentPaymentReminders'], Error, string[]> {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (membershipIds) =>
      unwrap(
        api.POST('/api/v1/clubs/{clubId}/payment-reminders', {
          params: { path: { clubId } },
          body: { membershipIds },
        }),
      ),
    onSuccess({ sentCount }) {
      showToast(t('fees.reminder.sent', { count: sentCount }));
      return queryClient.invalidateQueries({ queryKey: ['clubs', clubId, 'arrears'] });
    },
    onError: (error) => showErrorToast(error),
  });
}
