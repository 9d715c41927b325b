import type { ReactElement } from 'react';

import { RankingScreen } from '../../components/ranking/RankingScreen';

export default function RankingRoute(): ReactElement {
  return <RankingScreen />;
}
