import type { ReactElement } from 'react';

import { useReportPeriod } from '../../hooks/useReportPeriod';
import { useAttendanceTotals } from '../../hooks/useReports';
import type { ClubToolProps } from '../fees/ClubToolGate';
import { ListCardItem } from '../ui/ListCard';
import { QueryState } from '../ui/QueryState';
import { ScreenBody } from '../ui/ScreenBody';
import { ScreenFrame } from '../ui/ScreenFrame';
import { ScreenList } from '../ui/ScreenList';
import { SummaryListSkeleton } from '../ui/Skeleton';
import { AttendanceFigures } from './AttendanceFigures';
import { AttendanceRow } from './AttendanceRow';
import { NoSessionsState } from './NoSessionsState';
import { PeriodPicker } from './PeriodPicker';

export function AttendanceScreen({ club, heading }: ClubToolProps): ReactElement {
  const period = useReportPeriod(club.id);
  const query = useAttendanceTotals(club.id, period.range);
  const { sessionCount = 0, members = [] } = query.data ?? {};
  const attendanceCount = members.reduce((sum, { attendedCount }) => sum + attendedCount, 0);

  return (
    <ScreenFrame {...heading} toolbar={<PeriodPicker period={period} />}>
      {sessionCount > 0 ? (
        <ScreenList
          data={members}
          keyExtractor={({ player }) => player.membershipId}
          onRefresh={query.refetch}
          ListHeaderComponent={
            <AttendanceFigures sessionCount={sessionCount} attendanceCount={attendanceCount} />
          }
          renderItem={({ item, index }) => (
            <ListCardItem isFirst={index === 0} isLast={index === members.length - 1}>
              <AttendanceRow
                member={item}
                sessionCount={sessionCount}
                showsYear={period.value.unit === 'all'}
              />
            </ListCardItem>
          )}
        />
      ) : (
        <ScreenBody onRefresh={query.refetch}>
          <QueryState query={query} skeleton={<SummaryListSkeleton summaryHeight={92} />}>
            {() => <NoSessionsState period={period} />}
          </QueryState>
        </ScreenBody>
      )}
    </ScreenFrame>
  );
}
