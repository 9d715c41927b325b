import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ProLock } from '../pro/ProLock';
import { Illustration } from '../ui/Illustration';
import { Column } from '../ui/Stack';

interface StatisticsLockProps {
  /** Adds an illustration, for a lock that has the screen to itself. */
  isFullScreen?: boolean;
}

export function StatisticsLock({ isFullScreen = false }: StatisticsLockProps): ReactElement {
  const { t } = useTranslation();

  return (
    <>
      {isFullScreen && (
        <Column align="center">
          <Illustration name="chart" width={240} />
        </Column>
      )}
      <ProLock
        title={t('statistics.lock.title')}
        description={t('statistics.lock.description')}
        icon="statistics"
        benefits={[
          t('statistics.lock.history'),
          t('statistics.lock.people'),
          t('statistics.lock.summary'),
        ]}
      />
    </>
  );
}
