import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ProLock } from '../pro/ProLock';

export function ActivityLock(): ReactElement {
  const { t } = useTranslation();

  return (
    <ProLock
      scope="club"
      icon="image"
      title={t('reports.activity.title')}
      description={t('reports.activity.lock.description')}
      benefits={[
        t('reports.activity.lock.figures'),
        t('reports.activity.lock.chart'),
        t('reports.activity.lock.topAttendees'),
      ]}
    />
  );
}
