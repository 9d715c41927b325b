import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ClubToolGate } from '../../../components/fees/ClubToolGate';
import { ActivityLock } from '../../../components/reports/ActivityLock';
import { ActivityScreen, ActivitySkeleton } from '../../../components/reports/ActivityScreen';

export default function ActivityRoute(): ReactElement {
  const { t } = useTranslation();

  return (
    <ClubToolGate
      title={t('reports.activity.title')}
      skeleton={<ActivitySkeleton />}
      lock={<ActivityLock />}
    >
      {(props) => <ActivityScreen {...props} />}
    </ClubToolGate>
  );
}
