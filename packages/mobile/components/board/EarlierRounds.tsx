import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Board, BoardGame } from '../../utils/boardView';
import { Button } from '../ui/Button';
import { SectionHeader } from '../ui/SectionHeader';
import { Column } from '../ui/Stack';
import { Text } from '../ui/Text';
import { BoardGrid } from './BoardGrid';
import { GameList } from './GameList';

const ROUNDS_PER_PAGE = 3;

interface EarlierRoundsProps {
  sessionId: string;
  board: Board;
  /** False while the current games are shown as courts above. */
  includesCurrentGames: boolean;
}

/** Newest first. A refill's game joins the round whose number it shares. */
function groupGamesByRound(board: Board, includesCurrentGames: boolean): [number, BoardGame[]][] {
  const gamesByNumber = new Map<number, BoardGame[]>();
  for (const round of board.rounds.filter(({ isStarted }) => isStarted)) {
    const games = round.games.filter((game) => includesCurrentGames || !game.isCurrent);
    if (games.length === 0) continue;
    gamesByNumber.set(round.number, [...(gamesByNumber.get(round.number) ?? []), ...games]);
  }
  return [...gamesByNumber].reverse();
}

export function EarlierRounds({
  sessionId,
  board,
  includesCurrentGames,
}: EarlierRoundsProps): ReactElement | null {
  const { t } = useTranslation();
  const [shownCount, setShownCount] = useState(ROUNDS_PER_PAGE);
  const rounds = groupGamesByRound(board, includesCurrentGames);
  if (rounds.length === 0) return null;

  return (
    <Column gap="sm">
      <SectionHeader title={t('board.results')} />
      <BoardGrid
        cells={rounds.slice(0, shownCount).map(([number, games]) => (
          <Column key={number} gap="xs">
            <Text variant="captionBold" color="textSecondary">
              {t('board.round', { number })}
            </Text>
            <GameList sessionId={sessionId} board={board} games={games} />
          </Column>
        ))}
      />
      {rounds.length > shownCount && (
        <Button
          label={t('board.showEarlier')}
          variant="text"
          onPress={() => setShownCount(shownCount + ROUNDS_PER_PAGE)}
        />
      )}
    </Column>
  );
}
