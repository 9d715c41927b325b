import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { PairingMutation } from '../../hooks/useBoardMutations';
import { useLastDefined } from '../../hooks/useLastDefined';
import { listCurrentGames } from '../../utils/board';
import type { Board } from '../../utils/boardView';
import { ActionSheet } from '../ui/ActionSheet';
import { SubstituteSheet } from './SubstituteSheet';

interface CourtMenuProps {
  sessionId: string;
  board: Board;
  /** Null while the menu is closed. */
  gameId: string | null;
  onRefill: PairingMutation['mutate'];
  onClose: () => void;
}

/** What an organiser can do to a game that is being played. */
export function CourtMenu({
  sessionId,
  board,
  gameId,
  onRefill,
  onClose,
}: CourtMenuProps): ReactElement | null {
  const { t } = useTranslation();
  const [isSubstituting, setIsSubstituting] = useState(false);
  const shownGameId = useLastDefined(gameId);
  const game = listCurrentGames(board).find(({ id }) => id === shownGameId);
  if (!game) return null;

  return (
    <>
      <ActionSheet
        visible={gameId !== null}
        onClose={onClose}
        title={t('board.court', { number: game.courtNumber })}
        actions={[
          {
            label: t('board.substitute.title'),
            description: t('board.substitute.description'),
            icon: 'injury',
            onPress: () => setIsSubstituting(true),
          },
          game.courtNumber <= board.courtCount && {
            label: t('board.refill.withoutScore'),
            description: t('board.refill.withoutScoreDescription'),
            icon: 'start',
            onPress: () =>
              onRefill({ type: 'refill', courtNumber: game.courtNumber, finishedGameId: game.id }),
          },
        ]}
      />
      <SubstituteSheet
        key={game.id}
        visible={isSubstituting}
        onClose={() => setIsSubstituting(false)}
        sessionId={sessionId}
        board={board}
        game={game}
      />
    </>
  );
}
