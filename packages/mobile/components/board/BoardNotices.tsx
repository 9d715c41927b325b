import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { PairingMutation } from '../../hooks/useBoardMutations';
import { useIsOnline } from '../../hooks/useIsOnline';
import { ApiError } from '../../services/api/errors';
import {
  findAvoidRules,
  listOffCourtPlayers,
  listPlannedRounds,
  listRunningGames,
  type PairRule,
} from '../../utils/board';
import type { Board } from '../../utils/boardView';
import { Banner } from '../ui/Banner';
import { formatRules } from './boardText';

interface BoardNoticesProps {
  board: Board;
  rules: PairRule[];
  pairing: PairingMutation;
  isShowingPlan: boolean;
  onEditRules: () => void;
}

/** The avoid pairs among the players that the refused request could draw on. */
function findConflictingRules(
  board: Board,
  rules: PairRule[],
  { error, variables }: PairingMutation,
): PairRule[] {
  if (!(error instanceof ApiError) || error.code !== 'avoid_pairs_conflict') return [];
  const busyGames =
    variables?.type === 'refill'
      ? listRunningGames(board).filter((game) => game.courtNumber !== variables.courtNumber)
      : [];
  const { resting } = listOffCourtPlayers(board, busyGames);
  return findAvoidRules(
    rules,
    resting.map((player) => player.membershipId),
  );
}

export function BoardNotices({
  board,
  rules,
  pairing,
  isShowingPlan,
  onEditRules,
}: BoardNoticesProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const conflictingRules = findConflictingRules(board, rules, pairing);
  const staleRound = listPlannedRounds(board).find((round) => round.isStale);

  return (
    <>
      {board.status !== 'open' && (
        <Banner tone="neutral" icon="lock" message={t(`board.status.${board.status}`)} />
      )}
      {conflictingRules.length > 0 && (
        <Banner
          tone="danger"
          icon="avoidPair"
          message={t('board.rules.conflict')}
          detail={formatRules(t, conflictingRules)}
          action={{ label: t('common.edit'), onPress: onEditRules }}
        />
      )}
      {board.isOrganiser && isOnline && isShowingPlan && staleRound && !pairing.isPending && (
        <Banner
          tone="warning"
          icon="refresh"
          message={t('board.plan.stale')}
          detail={t('board.plan.staleDetail', { number: staleRound.number })}
          action={{
            label: t('board.plan.replan'),
            onPress: () => pairing.mutate({ type: 'regenerate', roundId: staleRound.id }),
          }}
        />
      )}
    </>
  );
}
