import type { ReactElement } from 'react';

import { StatisticsGate } from '../../components/statistics/StatisticsGate';
import { YearlySummaryScreen } from '../../components/statistics/YearlySummaryScreen';

export default function YearlySummaryRoute(): ReactElement {
  return <StatisticsGate>{(club) => <YearlySummaryScreen club={club} />}</StatisticsGate>;
}
