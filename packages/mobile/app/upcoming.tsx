import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { UpcomingScreen } from '../components/home/UpcomingScreen';

export default function UpcomingRoute(): ReactElement {
  const { clubId } = useLocalSearchParams<{ clubId?: string }>();
  return <UpcomingScreen clubId={clubId} />;
}
