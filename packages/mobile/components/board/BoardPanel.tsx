import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useBoard } from '../../hooks/useBoard';
import {
  findDefaultRound,
  findLastStartedRound,
  hasRatings,
  hasScoredGame,
  listCurrentGames,
  orderGamesForViewer,
} from '../../utils/board';
import { SessionStandings } from '../ranking/SessionStandings';
import { Pill } from '../ui/Pill';
import { QueryFallback } from '../ui/QueryState';
import { SectionHeader } from '../ui/SectionHeader';
import { SkeletonList } from '../ui/Skeleton';
import { Column } from '../ui/Stack';
import { EmptyBoard } from './EmptyBoard';
import { GameList } from './GameList';

interface BoardPanelProps {
  sessionId: string;
}

/** The session screen's summary of the courts, and the standings. */
export function BoardPanel({ sessionId }: BoardPanelProps): ReactElement {
  const { t } = useTranslation();
  const query = useBoard(sessionId);
  const board = query.data;
  if (!board) return <QueryFallback query={query} skeleton={<SkeletonList rowCount={2} />} />;

  const plannedRound = findDefaultRound(board);
  const round = plannedRound ?? findLastStartedRound(board);
  if (!round) return <EmptyBoard board={board} />;

  const games = orderGamesForViewer(board, plannedRound?.games ?? listCurrentGames(board));

  return (
    <Column>
      <SectionHeader
        title={t('board.round', { number: round.number })}
        trailing={plannedRound && <Pill label={t('board.planned')} />}
      />
      <GameList sessionId={sessionId} board={board} games={games} />
      {hasScoredGame(board) && hasRatings(board.players) && (
        <SessionStandings sessionId={sessionId} />
      )}
    </Column>
  );
}
