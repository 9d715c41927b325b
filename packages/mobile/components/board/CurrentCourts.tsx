import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { PairingMutation } from '../../hooks/useBoardMutations';
import { listCurrentGames, listRunningGames, orderGamesForViewer } from '../../utils/board';
import type { Board } from '../../utils/boardView';
import { Card } from '../ui/Card';
import { Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { BoardGrid } from './BoardGrid';
import { CourtCard } from './CourtCard';
import { CourtMenu } from './CourtMenu';
import { RefillButton } from './RefillButton';
import { RestingPlayers } from './RestingPlayers';

interface CurrentCourtsProps {
  sessionId: string;
  board: Board;
  pairing: PairingMutation;
  onEditAvailability: () => void;
}

/** The latest game of each court, once a round has started. */
export function CurrentCourts({
  sessionId,
  board,
  pairing,
  onEditAvailability,
}: CurrentCourtsProps): ReactElement {
  const { t } = useTranslation();
  const [menuGameId, setMenuGameId] = useState<string | null>(null);
  const games = listCurrentGames(board);
  const isOpen = board.status === 'open';
  const canManage = board.isOrganiser && isOpen;
  const refillingCourtNumber =
    pairing.isPending && pairing.variables.type === 'refill' ? pairing.variables.courtNumber : null;

  const courts = orderGamesForViewer(board, games).map((game) => (
    <CourtCard
      key={game.courtNumber}
      sessionId={sessionId}
      game={game}
      ownMembershipId={board.membershipId}
      isGenderSplit={board.mode === 'genderSplit'}
      canScore={board.canScore}
      isRefilling={refillingCourtNumber === game.courtNumber}
      onRefill={canManage && game.courtNumber <= board.courtCount ? pairing.mutate : undefined}
      onOpenMenu={canManage ? setMenuGameId : undefined}
    />
  ));

  const emptyCourts = Array.from(
    { length: canManage ? board.courtCount : 0 },
    (_, index) => index + 1,
  )
    .filter((number) => !games.some((game) => game.courtNumber === number))
    .map((number) => (
      <Card key={number}>
        <Row justify="space-between" wrap>
          <Text variant="bodyBold">{t('board.emptyCourt', { number })}</Text>
          <RefillButton
            courtNumber={number}
            isLoading={refillingCourtNumber === number}
            onRefill={pairing.mutate}
          />
        </Row>
      </Card>
    ));

  return (
    <>
      <BoardGrid cells={[...courts, ...emptyCourts]} />
      {isOpen && (
        <RestingPlayers
          board={board}
          title={t('board.resting')}
          games={listRunningGames(board)}
          unavailablePlayers={board.unavailablePlayers}
          onEditAvailability={onEditAvailability}
        />
      )}
      {canManage && (
        <CourtMenu
          sessionId={sessionId}
          board={board}
          gameId={menuGameId}
          onRefill={pairing.mutate}
          onClose={() => setMenuGameId(null)}
        />
      )}
    </>
  );
}
