import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { SourceSessionScreen } from '../../../components/sessionEditor/SourceSessionScreen';

export default function DuplicateSessionRoute(): ReactElement {
  const { sessionId } = useLocalSearchParams<{ sessionId: string }>();
  return <SourceSessionScreen sessionId={sessionId} mode="duplicate" />;
}
