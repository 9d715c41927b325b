import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useBoard } from '../../hooks/useBoard';
import { useLiveSession } from '../../hooks/useLiveSession';
import { returnToBoard } from '../board/navigation';
import { EmptyState } from '../ui/EmptyState';
import { Illustration } from '../ui/Illustration';
import { QueryState } from '../ui/QueryState';
import { Screen } from '../ui/Screen';
import { GameSkeleton } from './GameSkeleton';
import { ScoreEntry } from './ScoreEntry';

interface GameScreenProps {
  sessionId: string;
  gameId: string;
}

/** Reads the game from the board, which is cached and includes the rounds started offline. */
export function GameScreen({ sessionId, gameId }: GameScreenProps): ReactElement {
  const { t } = useTranslation();
  const query = useBoard(sessionId);
  useLiveSession(sessionId);

  const board = query.data;
  const round = board?.rounds.find(({ games }) => games.some(({ id }) => id === gameId));
  const game = round?.games.find(({ id }) => id === gameId);
  if (board && round && game) {
    return (
      <ScoreEntry sessionId={sessionId} board={board} roundNumber={round.number} game={game} />
    );
  }

  return (
    <Screen title={t('scoring.title')}>
      <QueryState query={query} skeleton={<GameSkeleton />}>
        {() => (
          <EmptyState
            illustration={<Illustration name="court" />}
            title={t('scoring.missingTitle')}
            message={t('scoring.missingMessage')}
            action={{
              label: t('scoring.result.backToBoard'),
              onPress: () => returnToBoard(sessionId),
            }}
          />
        )}
      </QueryState>
    </Screen>
  );
}
