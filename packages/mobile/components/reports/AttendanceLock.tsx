import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ProLock } from '../pro/ProLock';
import { AttendanceFigures } from './AttendanceFigures';

export function AttendanceLock(): ReactElement {
  const { t } = useTranslation();

  return (
    <ProLock
      scope="club"
      icon="barChart"
      title={t('reports.attendance.title')}
      description={t('reports.attendance.lock.description')}
      benefits={[
        t('reports.attendance.lock.periods'),
        t('reports.attendance.lock.rates'),
        t('reports.attendance.lock.lastAttended'),
      ]}
    >
      <AttendanceFigures sessionCount={8} attendanceCount={116} />
    </ProLock>
  );
}
