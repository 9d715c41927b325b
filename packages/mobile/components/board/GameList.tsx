import type { ReactElement } from 'react';

import { isGameInProgress } from '../../utils/board';
import type { Board, BoardGame } from '../../utils/boardView';
import { ListCard } from '../ui/ListCard';
import { GameRow } from './GameRow';
import { openBoard, openGame } from './navigation';

interface GameListProps {
  sessionId: string;
  board: Board;
  games: BoardGame[];
}

/** A planned game opens the board, where it can be edited; any other opens its score. */
export function GameList({ sessionId, board, games }: GameListProps): ReactElement {
  return (
    <ListCard>
      {games.map((game) => (
        <GameRow
          key={game.id}
          game={game}
          isOwn={game.membershipIds.includes(board.membershipId)}
          isInProgress={isGameInProgress(board, game)}
          onPress={() =>
            game.status === 'planned' ? openBoard(sessionId) : openGame(sessionId, game.id)
          }
        />
      ))}
    </ListCard>
  );
}
