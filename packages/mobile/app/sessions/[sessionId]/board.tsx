import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { BoardScreen } from '../../../components/board/BoardScreen';

export default function BoardRoute(): ReactElement {
  const { sessionId } = useLocalSearchParams<{ sessionId: string }>();
  return <BoardScreen sessionId={sessionId} />;
}
