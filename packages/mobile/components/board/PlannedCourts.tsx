import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { PlayerSwap } from '../../hooks/usePlayerSwap';
import { findBrokenRules, orderGamesForViewer, type PairRule } from '../../utils/board';
import type { Board, BoardRound } from '../../utils/boardView';
import { formatRules } from './boardText';
import { BoardGrid } from './BoardGrid';
import { CourtCard } from './CourtCard';
import { RestingPlayers } from './RestingPlayers';
import { SwapArea } from './SwapArea';

interface PlannedCourtsProps {
  sessionId: string;
  board: Board;
  round: BoardRound;
  rules: PairRule[];
  swap: PlayerSwap;
  onEditAvailability: () => void;
}

export function PlannedCourts({
  sessionId,
  board,
  round,
  rules,
  swap,
  onEditAvailability,
}: PlannedCourtsProps): ReactElement {
  const { t } = useTranslation();

  const courts = orderGamesForViewer(board, round.games).map((game) => {
    const pairs = formatRules(t, findBrokenRules(rules, game));
    return (
      <CourtCard
        key={game.courtNumber}
        sessionId={sessionId}
        game={game}
        ownMembershipId={board.membershipId}
        isGenderSplit={board.mode === 'genderSplit'}
        canScore={false}
        unavailablePlayers={round.unavailablePlayers}
        warning={pairs ? t('board.swap.avoidPair', { pairs }) : undefined}
      />
    );
  });

  return (
    <SwapArea swap={swap} players={board.players}>
      <BoardGrid cells={courts} />
      <RestingPlayers
        board={board}
        title={t('board.resting')}
        games={round.games}
        unavailablePlayers={round.unavailablePlayers}
        onEditAvailability={onEditAvailability}
      />
    </SwapArea>
  );
}
