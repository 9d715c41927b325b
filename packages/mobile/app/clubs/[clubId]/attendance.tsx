import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ClubToolGate } from '../../../components/fees/ClubToolGate';
import { AttendanceLock } from '../../../components/reports/AttendanceLock';
import { AttendanceScreen } from '../../../components/reports/AttendanceScreen';

export default function AttendanceRoute(): ReactElement {
  const { t } = useTranslation();

  return (
    <ClubToolGate title={t('reports.attendance.title')} lock={<AttendanceLock />}>
      {(props) => <AttendanceScreen {...props} />}
    </ClubToolGate>
  );
}
