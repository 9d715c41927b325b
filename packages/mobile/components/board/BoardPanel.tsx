import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useBoard } from '../../hooks/useBoard';
import {
  findDefaultRound,
  findLastStartedRound,
  listCurrentGames,
  listRunningGames,
  orderGamesForViewer,
} from '../../utils/board';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { ListCard } from '../ui/ListCard';
import { Pill } from '../ui/Pill';
import { QueryFallback } from '../ui/QueryState';
import { SectionHeader } from '../ui/SectionHeader';
import { SkeletonList } from '../ui/Skeleton';
import { Column } from '../ui/Stack';
import { EmptyBoard } from './EmptyBoard';
import { GameRow } from './GameRow';
import { openBoard, openGame } from './navigation';

interface BoardPanelProps {
  sessionId: string;
}

/** The session screen's summary of the courts, and its way into the board. */
export function BoardPanel({ sessionId }: BoardPanelProps): ReactElement {
  const { t } = useTranslation();
  const query = useBoard(sessionId);
  const board = query.data;
  if (!board) return <QueryFallback query={query} skeleton={<SkeletonList rowCount={2} />} />;

  const openAction = { label: t('board.open'), onPress: () => openBoard(sessionId) };
  const plannedRound = findDefaultRound(board);
  const round = plannedRound ?? findLastStartedRound(board);
  if (!round) {
    return (
      <Card>
        <EmptyBoard board={board} action={openAction} />
      </Card>
    );
  }

  const isLive = board.status === 'open' && listRunningGames(board).length > 0;
  const games = orderGamesForViewer(board, plannedRound?.games ?? listCurrentGames(board));

  return (
    <Column>
      <Button {...openAction} icon="shuttle" />
      <SectionHeader
        title={t('board.round', { number: round.number })}
        trailing={
          isLive ? (
            <Pill label={t('board.live')} tone="success" hasDot />
          ) : (
            plannedRound && <Pill label={t('board.planned')} />
          )
        }
      />
      <ListCard>
        {games.map((game) => (
          <GameRow
            key={game.id}
            game={game}
            ownMembershipId={board.membershipId}
            onPress={plannedRound ? openAction.onPress : () => openGame(sessionId, game.id)}
          />
        ))}
      </ListCard>
    </Column>
  );
}
