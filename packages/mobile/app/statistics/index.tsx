import type { ReactElement } from 'react';

import { StatisticsGate } from '../../components/statistics/StatisticsGate';
import { StatisticsScreen } from '../../components/statistics/StatisticsScreen';

export default function StatisticsRoute(): ReactElement {
  return <StatisticsGate>{(club) => <StatisticsScreen club={club} />}</StatisticsGate>;
}
