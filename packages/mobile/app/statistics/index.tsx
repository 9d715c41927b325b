import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StatisticsGate } from '../../components/statistics/StatisticsGate';
import { StatisticsScreen, StatisticsSkeleton } from '../../components/statistics/StatisticsScreen';

export default function StatisticsRoute(): ReactElement {
  const { t } = useTranslation();
  return (
    <StatisticsGate title={t('statistics.title')} skeleton={<StatisticsSkeleton />}>
      {(club) => <StatisticsScreen club={club} />}
    </StatisticsGate>
  );
}
