import { useQueryClient } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { useClubs } from '../../hooks/useClubs';
import { useNow } from '../../hooks/useNow';
import { useUpcomingSessions, type SessionSummary } from '../../hooks/useSessionLists';
import { formatIsoDate } from '../../utils/formatDate';
import { hasEnded } from '../../utils/sessionRules';
import { MonthGridSkeleton } from '../calendar/MonthGridSkeleton';
import { SessionCalendar } from '../calendar/SessionCalendar';
import { NoClubsState } from '../club/NoClubsState';
import { BalanceCard } from '../fees/BalanceCard';
import { SessionCardSkeleton } from '../session/SessionSkeletons';
import { QueryFallback } from '../ui/QueryState';
import { Screen } from '../ui/Screen';
import { SkeletonList } from '../ui/Skeleton';
import { HomeHeader } from './HomeHeader';
import { NextSessionCard } from './NextSessionCard';
import { NoSessionsCard } from './NoSessionsCard';
import { UpcomingLink } from './UpcomingLink';

/** An attended session stays on top until it closes, for the last scores and the fees. */
function findNextSession(sessions: SessionSummary[], nowMs: number): SessionSummary | undefined {
  return sessions.find((session) => {
    const state = session.myReply?.state;
    if (session.status !== 'open' || state === 'rejected') return false;
    return !hasEnded(session, nowMs) || state === 'attending';
  });
}

export function HomeScreen(): ReactElement {
  const queryClient = useQueryClient();
  const nowMs = useNow();

  return (
    <Screen
      variant="tab"
      header={<HomeHeader nowMs={nowMs} />}
      onRefresh={() => queryClient.refetchQueries({ queryKey: ['me'], type: 'active' })}
    >
      <HomeContent nowMs={nowMs} />
    </Screen>
  );
}

function HomeContent({ nowMs }: { nowMs: number }): ReactElement {
  const clubsQuery = useClubs();
  const sessionsQuery = useUpcomingSessions();
  const { data: clubs } = clubsQuery;
  const { data: sessions } = sessionsQuery;

  if (!clubs || !sessions) {
    const skeleton = (
      <>
        <SessionCardSkeleton />
        <MonthGridSkeleton />
        <SkeletonList rowCount={1} />
      </>
    );
    return <QueryFallback query={clubs ? sessionsQuery : clubsQuery} skeleton={skeleton} />;
  }
  if (clubs.length === 0 && sessions.length === 0) {
    return (
      <>
        <BalanceCard />
        <NoClubsState />
      </>
    );
  }

  const nextSession = findNextSession(sessions, nowMs);
  return (
    <>
      {nextSession ? <NextSessionCard session={nextSession} /> : <NoSessionsCard />}
      <SessionCalendar
        today={formatIsoDate(new Date(nowMs))}
        upcomingSessions={sessions}
        featuredSessionId={nextSession?.id}
      />
      {sessions.length > 0 && <UpcomingLink sessions={sessions} />}
      <BalanceCard />
      {clubs.length === 0 && <NoClubsState />}
    </>
  );
}
