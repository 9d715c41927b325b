import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StatisticsGate } from '../../components/statistics/StatisticsGate';
import {
  YearlySummaryScreen,
  YearlySummarySkeleton,
} from '../../components/statistics/YearlySummaryScreen';

export default function YearlySummaryRoute(): ReactElement {
  const { t } = useTranslation();
  return (
    <StatisticsGate title={t('statistics.year.title')} skeleton={<YearlySummarySkeleton />}>
      {(club) => <YearlySummaryScreen club={club} />}
    </StatisticsGate>
  );
}
