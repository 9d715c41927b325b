import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ProLock } from '../pro/ProLock';
import { StatisticsSample } from './StatisticsSample';

interface StatisticsLockProps {
  /** Adds a sample, for a lock that has the screen to itself. */
  isFullScreen?: boolean;
}

export function StatisticsLock({ isFullScreen = false }: StatisticsLockProps): ReactElement {
  const { t } = useTranslation();

  return (
    <ProLock
      title={t('statistics.lock.title')}
      description={t('statistics.lock.description')}
      icon="statistics"
      benefits={[
        t('statistics.lock.history'),
        t('statistics.lock.people'),
        t('statistics.lock.summary'),
      ]}
    >
      {isFullScreen && <StatisticsSample />}
    </ProLock>
  );
}
