import { useEffect, type ReactElement } from 'react';

import { useBoard } from '../../hooks/useBoard';
import { useClubs } from '../../hooks/useClubs';
import { useMembers } from '../../hooks/useMembers';
import { useNow } from '../../hooks/useNow';
import { useRanking } from '../../hooks/useRanking';
import { useSelectedClub } from '../../hooks/useSelectedClub';
import { useSession } from '../../hooks/useSession';
import { useUpcomingSessions } from '../../hooks/useSessionLists';
import { useSessionPayments } from '../../hooks/useSessionPayments';
import { refetchAfterWrites } from '../../services/writeQueue/refetchAfterWrites';
import { useWriteQueueStore } from '../../services/writeQueue/writeQueueStore';
import { showErrorToast } from '../../utils/toast';

const PREFETCH_WINDOW_MS = 48 * 60 * 60 * 1000;
const MAX_PREFETCHED_SESSIONS = 2;

function SessionPrefetch({ sessionId }: { sessionId: string }): null {
  useSession(sessionId);
  useBoard(sessionId);
  useSessionPayments(sessionId);
  return null;
}

function RosterPrefetch({ clubId }: { clubId: string }): null {
  useMembers(clubId);
  return null;
}

function RankingPrefetch({ clubId }: { clubId: string }): null {
  useRanking(clubId);
  return null;
}

/**
 * Observes the queries that an evening needs, so that they are cached and current when the signal
 * is lost, even if their screens were never opened. It renders nothing.
 */
export function OfflinePrefetch(): ReactElement {
  const nowMs = useNow();
  const { data: clubs = [] } = useClubs();
  const { club } = useSelectedClub(clubs);
  const { data: upcomingSessions = [] } = useUpcomingSessions();
  const imminentSessions = upcomingSessions
    .filter((session) => session.status === 'open')
    .filter((session) => clubs.some(({ id }) => id === session.clubId))
    .filter((session) => Date.parse(session.startsAt) - nowMs < PREFETCH_WINDOW_MS)
    .slice(0, MAX_PREFETCHED_SESSIONS);

  // The last run may have ended between an acknowledgement and its refetch. Such writes are
  // released from here, because the queries that they wait for must be active first.
  useEffect(() => {
    if (useWriteQueueStore.getState().acknowledged.length === 0) return;
    refetchAfterWrites().catch(showErrorToast);
  }, []);

  return (
    <>
      {club && <RosterPrefetch clubId={club.id} />}
      {club && !club.hideRatings && <RankingPrefetch clubId={club.id} />}
      {imminentSessions.map(({ id }) => (
        <SessionPrefetch key={id} sessionId={id} />
      ))}
    </>
  );
}
