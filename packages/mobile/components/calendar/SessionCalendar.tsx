import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useReplyResolver } from '../../hooks/useReplies';
import { useReplyLabel } from '../../hooks/useReplyLabel';
import { useMonthSessions, type SessionSummary } from '../../hooks/useSessionLists';
import { getMonth } from '../../utils/calendar';
import { cancelledStyle, getReplyStyle } from '../session/replyStyles';
import { QueryFallback } from '../ui/QueryState';
import { SkeletonList } from '../ui/Skeleton';
import type { DayMark } from './DayCell';
import { DaySessions } from './DaySessions';
import { MonthGrid } from './MonthGrid';

interface SessionCalendarProps {
  today: string;
  /** Stands in for a month that was never loaded, so that the weeks ahead are readable offline. */
  upcomingSessions: SessionSummary[];
  /** Already shown above the calendar, so the selection prefers the session after it. */
  featuredSessionId?: string;
}

/** The month grid across all the user's clubs, and the sessions of the selected day. */
export function SessionCalendar({
  today,
  upcomingSessions,
  featuredSessionId,
}: SessionCalendarProps): ReactElement {
  const { t } = useTranslation();
  const [month, setMonth] = useState(getMonth(today));
  const [pickedDate, setPickedDate] = useState<string | null>(null);
  const query = useMonthSessions(month);
  const resolveReply = useReplyResolver();
  const getReplyLabel = useReplyLabel();

  const sessions = query.data ?? upcomingSessions.filter(({ date }) => getMonth(date) === month);
  const firstDate = month === getMonth(today) ? today : `${month}-01`;
  const laterSessions = sessions.filter(({ date }) => date >= firstDate);
  const nextSession = laterSessions.find(({ id }) => id !== featuredSessionId) ?? laterSessions[0];
  const selectedDate = pickedDate ?? nextSession?.date ?? firstDate;
  const daySessions = sessions.filter(({ date }) => date === selectedDate);

  function createMark(session: SessionSummary): DayMark {
    const reply = resolveReply(session.id, session.myMembershipId, session.myReply);
    const isCancelled = session.status === 'cancelled';
    const { mark, markColor } = isCancelled ? cancelledStyle : getReplyStyle(reply);
    const status = isCancelled ? t('session.cancelled') : getReplyLabel(reply);
    const label = `${session.clubName}: ${status}`;
    return { key: session.id, icon: mark, color: markColor, label };
  }

  const marksByDate = new Map<string, DayMark[]>();
  for (const session of sessions) {
    marksByDate.set(session.date, [...(marksByDate.get(session.date) ?? []), createMark(session)]);
  }

  return (
    <>
      <MonthGrid
        month={month}
        onMonthChange={(newMonth) => {
          setMonth(newMonth);
          setPickedDate(null);
        }}
        today={today}
        selectedDates={[selectedDate]}
        onDatePress={setPickedDate}
        marksByDate={marksByDate}
      />
      {query.data || daySessions.length > 0 ? (
        <DaySessions date={selectedDate} sessions={daySessions} />
      ) : (
        <QueryFallback inline query={query} skeleton={<SkeletonList rowCount={1} />} />
      )}
    </>
  );
}
