import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ProLock } from '../pro/ProLock';
import { ListCard } from '../ui/ListCard';
import { AttendanceFigures } from './AttendanceFigures';
import { AttendanceRow } from './AttendanceRow';

const SAMPLE_SESSION_COUNT = 8;
const SAMPLE_MEMBERS = [
  { key: 'first', attendedCount: 8, lastAttendedOn: '2026-04-26' },
  { key: 'second', attendedCount: 6, lastAttendedOn: '2026-04-26' },
  { key: 'third', attendedCount: 2, lastAttendedOn: '2026-04-05' },
] as const;
const SAMPLE_PLAYER = {
  userId: null,
  avatar: null,
  titleKey: null,
  gender: 'unspecified',
  role: 'member',
} as const;

export function AttendanceLock(): ReactElement {
  const { t } = useTranslation();

  return (
    <ProLock
      scope="club"
      icon="barChart"
      title={t('reports.attendance.lock.title')}
      description={t('reports.attendance.lock.description')}
      benefits={[
        t('reports.attendance.lock.periods'),
        t('reports.attendance.lock.rates'),
        t('reports.attendance.lock.lastAttended'),
      ]}
    >
      <AttendanceFigures sessionCount={SAMPLE_SESSION_COUNT} attendanceCount={116} />
      <ListCard>
        {SAMPLE_MEMBERS.map(({ key, ...totals }) => {
          const displayName = t(`reports.sampleNames.${key}`);
          const player = { ...SAMPLE_PLAYER, membershipId: key, displayName };
          return (
            <AttendanceRow
              key={key}
              member={{ ...totals, player, hasLeft: false }}
              sessionCount={SAMPLE_SESSION_COUNT}
            />
          );
        })}
      </ListCard>
    </ProLock>
  );
}
