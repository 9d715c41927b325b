import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { api, unwrap } from '../services/api/client';
import type { PairRule } from '../utils/board';
import { showErrorToast } from '../utils/toast';

const RULE_PATH = '/api/v1/clubs/{clubId}/pair-rules/{firstMembershipId}/{secondMembershipId}';

interface PairRuleChange {
  firstMembershipId: string;
  secondMembershipId: string;
  /** Null removes the rule. */
  kind: PairRule['kind'] | null;
}

/** Only organisers may read the rules, so the query is idle for anyone else. */
export function usePairRules(clubId: string, isOrganiser: boolean): UseQueryResult<PairRule[]> {
  return useQuery({
    queryKey: ['clubs', clubId, 'pairRules'],
    queryFn: () =>
      unwrap(api.GET('/api/v1/clubs/{clubId}/pair-rules', { params: { path: { clubId } } })),
    enabled: isOrganiser,
  });
}

export function useSetPairRule(clubId: string): UseMutationResult<unknown, Error, PairRuleChange> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn({ kind, ...membershipIds }: PairRuleChange) {
      const params = { path: { clubId, ...membershipIds } };
      return unwrap(
        kind ? api.PUT(RULE_PATH, { params, body: { kind } }) : api.DELETE(RULE_PATH, { params }),
      );
    },
    onSuccess: () => queryClient.invalidateQueries({ queryKey: ['clubs', clubId, 'pairRules'] }),
    onError: (error: Error) => showErrorToast(error),
  });
}
