import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Board } from '../../utils/boardView';
import { EmptyState } from '../ui/EmptyState';
import { Illustration } from '../ui/Illustration';

interface EmptyBoardProps {
  board: Board;
}

export function EmptyBoard({ board }: EmptyBoardProps): ReactElement {
  const { t } = useTranslation();
  const isOpen = board.status === 'open';
  const message = t(board.isOrganiser ? 'board.empty.organiser' : 'board.empty.member');

  return (
    <EmptyState
      illustration={<Illustration name="court" />}
      title={t(isOpen ? 'board.empty.title' : 'board.empty.noGames')}
      message={isOpen ? message : undefined}
    />
  );
}
