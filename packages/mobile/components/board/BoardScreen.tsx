import { useKeepAwake } from 'expo-keep-awake';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useBoard } from '../../hooks/useBoard';
import { useLiveSession } from '../../hooks/useLiveSession';
import { QueryFallback } from '../ui/QueryState';
import { Screen } from '../ui/Screen';
import { BoardContent } from './BoardContent';
import { BoardSkeleton } from './BoardSkeleton';

interface BoardScreenProps {
  sessionId: string;
}

export function BoardScreen({ sessionId }: BoardScreenProps): ReactElement {
  const { t } = useTranslation();
  const query = useBoard(sessionId);
  useLiveSession(sessionId);
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  if (query.data)
    return <BoardContent sessionId={sessionId} board={query.data} onRefresh={query.refetch} />;

  return (
    <Screen wide title={t('board.title')}>
      <QueryFallback query={query} skeleton={<BoardSkeleton />} />
    </Screen>
  );
}
