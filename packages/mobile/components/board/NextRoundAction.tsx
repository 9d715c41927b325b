import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { PairingMutation } from '../../hooks/useBoardMutations';
import {
  findLastStartedRound,
  listAvailablePlayers,
  listPlannedRounds,
  listRunningGames,
  PLAYERS_PER_COURT,
} from '../../utils/board';
import type { Board } from '../../utils/boardView';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { returnToReplies } from './navigation';

interface NextRoundActionProps {
  sessionId: string;
  board: Board;
  pairing: PairingMutation;
  isDisabled: boolean;
  onShowRound: (number: number) => void;
}

/** Leads from the current courts to the next round, and generates it if none is planned. */
export function NextRoundAction({
  sessionId,
  board,
  pairing,
  isDisabled,
  onShowRound,
}: NextRoundActionProps): ReactElement {
  const { t } = useTranslation();
  const roundNumber = (findLastStartedRound(board)?.number ?? 0) + 1;
  const [nextRound] = listPlannedRounds(board);
  const availableCount = listAvailablePlayers(board).length;
  const hasEnoughPlayers = availableCount >= PLAYERS_PER_COURT;
  // While games are being played, their scores are the screen's main action.
  const variant = listRunningGames(board).length > 0 ? 'tinted' : 'filled';

  if (nextRound) {
    return (
      <Button
        label={t('board.nextRound')}
        icon="arrowRight"
        variant={variant}
        disabled={isDisabled}
        onPress={() => onShowRound(nextRound.number)}
      />
    );
  }
  return (
    <>
      {!hasEnoughPlayers && (
        <Banner
          tone="warning"
          icon="people"
          message={t('board.errors.not_enough_players')}
          detail={t('board.availableCount', { count: availableCount })}
          action={{ label: t('board.seeReplies'), onPress: () => returnToReplies(sessionId) }}
        />
      )}
      <Button
        label={t('board.generate')}
        icon="shuffle"
        variant={variant}
        disabled={isDisabled || !hasEnoughPlayers}
        loading={pairing.isPending && pairing.variables.type === 'plan'}
        onPress={() =>
          pairing.mutate(
            { type: 'plan', roundCount: 1 },
            { onSuccess: () => onShowRound(roundNumber) },
          )
        }
      />
    </>
  );
}
