import { useState, type ReactElement } from 'react';

import { useAttendanceTotals } from '../../hooks/useReports';
import { createCurrentPeriod, getDateRange } from '../../utils/period';
import type { ClubToolProps } from '../fees/ClubToolGate';
import { ListCardItem } from '../ui/ListCard';
import { QueryState } from '../ui/QueryState';
import { ScreenBody } from '../ui/ScreenBody';
import { ScreenFrame } from '../ui/ScreenFrame';
import { ScreenList } from '../ui/ScreenList';
import { AttendanceFigures } from './AttendanceFigures';
import { AttendanceRow } from './AttendanceRow';
import { NoSessionsState } from './NoSessionsState';
import { PeriodPicker } from './PeriodPicker';

export function AttendanceScreen({ club, heading }: ClubToolProps): ReactElement {
  const [period, setPeriod] = useState(() => createCurrentPeriod('month'));
  const query = useAttendanceTotals(club.id, getDateRange(period));
  const { sessionCount = 0, members = [] } = query.data ?? {};
  const attendanceCount = members.reduce((sum, { attendedCount }) => sum + attendedCount, 0);

  return (
    <ScreenFrame {...heading} toolbar={<PeriodPicker value={period} onChange={setPeriod} />}>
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
              <AttendanceRow member={item} sessionCount={sessionCount} />
            </ListCardItem>
          )}
        />
      ) : (
        <ScreenBody onRefresh={query.refetch}>
          <QueryState query={query}>
            {() => <NoSessionsState period={period} onChangePeriod={setPeriod} />}
          </QueryState>
        </ScreenBody>
      )}
    </ScreenFrame>
  );
}
