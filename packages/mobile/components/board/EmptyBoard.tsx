import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Board } from '../../utils/boardView';
import { EmptyState } from '../ui/EmptyState';
import { Illustration } from '../ui/Illustration';

interface EmptyBoardProps {
  board: Board;
  /** Offered to organisers while the session is open. */
  action?: { label: string; onPress: () => void };
}

export function EmptyBoard({ board, action }: EmptyBoardProps): ReactElement {
  const { t } = useTranslation();
  const illustration = <Illustration name="court" />;

  if (board.status !== 'open')
    return <EmptyState illustration={illustration} title={t('board.empty.noGames')} />;
  if (!board.isOrganiser) {
    return (
      <EmptyState
        illustration={illustration}
        title={t('board.empty.title')}
        message={t('board.empty.member')}
      />
    );
  }
  return (
    <EmptyState
      illustration={illustration}
      title={t('board.empty.title')}
      message={t('board.empty.organiser')}
      action={action}
    />
  );
}
