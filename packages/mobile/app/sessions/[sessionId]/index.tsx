import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { SessionScreen } from '../../../components/session/SessionScreen';

export default function SessionRoute(): ReactElement {
  const { sessionId, tab } = useLocalSearchParams<{ sessionId: string; tab?: string }>();
  return <SessionScreen sessionId={sessionId} tab={tab} />;
}
