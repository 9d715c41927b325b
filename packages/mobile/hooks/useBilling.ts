import {
  useMutation,
  useQuery,
  useQueryClient,
  type QueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { Entitlement, Offer, PlanId } from '../adapters/billing';
import { useAdapters } from '../contexts/AdaptersContext';
import { i18n } from '../locales/i18n';
import { api, unwrap } from '../services/api/client';
import { ApiError } from '../services/api/errors';
import { showToast } from '../utils/toast';
import { translateError } from '../utils/translateError';

const ENTITLEMENT_SYNC_INTERVAL_MS = 60 * 60 * 1000;

const billingKeys = {
  offers: ['billing', 'offers'],
  entitlement: ['billing', 'entitlement'],
} as const;

/** Hands the receipt to the server, and returns whether the server then considers the user PRO. */
async function submitReceipt(
  queryClient: QueryClient,
  entitlement: Entitlement | null,
): Promise<boolean> {
  if (!entitlement) return false;
  const { isPro } = await unwrap(api.POST('/api/v1/me/receipts', { body: entitlement }));
  // PRO changes what most routes return.
  await queryClient.invalidateQueries({ predicate: ({ queryKey }) => queryKey[0] !== 'billing' });
  return isPro;
}

function showBillingError(error: Error): void {
  showToast(error instanceof ApiError ? translateError(error) : i18n.t('pro.storeFailed'), 'error');
}

export function useOffers(): UseQueryResult<Offer[]> {
  const { billing } = useAdapters();
  return useQuery({
    queryKey: billingKeys.offers,
    queryFn: () => billing.getOffers(),
    meta: { isPersisted: false },
  });
}

export function usePurchase(): UseMutationResult<boolean, Error, PlanId> {
  const { billing } = useAdapters();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async (planId) => submitReceipt(queryClient, await billing.purchase(planId)),
    onSuccess: (isPro) => {
      if (isPro) showToast(i18n.t('pro.purchased'));
    },
    onError: showBillingError,
  });
}

export function useRestorePurchases(): UseMutationResult<boolean, Error, void> {
  const { billing } = useAdapters();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async () => submitReceipt(queryClient, await billing.restore()),
    onSuccess: (isPro) => {
      if (isPro) showToast(i18n.t('pro.restored'));
      else showToast(i18n.t('pro.nothingToRestore'), 'info');
    },
    onError: showBillingError,
  });
}

/** Mirrors renewals, and a purchase whose receipt never arrived, to the server. */
export function useEntitlementSync(): void {
  const { billing } = useAdapters();
  const queryClient = useQueryClient();
  useQuery({
    queryKey: billingKeys.entitlement,
    queryFn: async () => submitReceipt(queryClient, await billing.getEntitlement()),
    staleTime: ENTITLEMENT_SYNC_INTERVAL_MS,
    meta: { isPersisted: false },
  });
}
