import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { GameScreen } from '../../../../components/scoring/GameScreen';

export default function GameRoute(): ReactElement {
  const { sessionId, gameId } = useLocalSearchParams<{ sessionId: string; gameId: string }>();
  return <GameScreen key={gameId} sessionId={sessionId} gameId={gameId} />;
}
