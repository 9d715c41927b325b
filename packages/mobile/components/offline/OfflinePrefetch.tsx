import { useQueryClient } from '@tanstack/react-query';
import { useEffect, type ReactElement } from 'react';

import { useBoard } from '../../hooks/useBoard';
import { useClubs } from '../../hooks/useClubs';
import { useMembers } from '../../hooks/useMembers';
import { useRanking, useStandings } from '../../hooks/useRanking';
import { useSelectedClub } from '../../hooks/useSelectedClub';
import { createSessionQuery, useSession } from '../../hooks/useSession';
import { useUpcomingSessions, type SessionSummary } from '../../hooks/useSessionLists';
import { useSessionPayments } from '../../hooks/useSessionPayments';
import { refetchAfterWrites } from '../../services/writeQueue/refetchAfterWrites';
import { useWriteQueueStore } from '../../services/writeQueue/writeQueueStore';
import { isOrganiser } from '../../utils/roles';
import { isParticipant } from '../../utils/sessionRules';
import { showErrorToast } from '../../utils/toast';

const OBSERVED_SESSION_COUNT = 2;
const PREFETCHED_DETAIL_COUNT = 8;
const DETAIL_STALE_TIME_MS = 10 * 60 * 1000;

function SessionPrefetch({ sessionId }: { sessionId: string }): null {
  useSession(sessionId);
  useBoard(sessionId);
  useStandings(sessionId);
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

/** An organiser may run a session without playing in it. */
function isExpectedAt(session: SessionSummary): boolean {
  if (session.status !== 'open' || !isParticipant(session)) return false;
  return isOrganiser(session.myRole) || session.myReply?.state !== 'absent';
}

/**
 * Observes the queries that the next sessions need, so that they are cached and current when the
 * signal is lost, even if their screens were never opened. It renders nothing.
 */
export function OfflinePrefetch(): ReactElement {
  const queryClient = useQueryClient();
  const { data: clubs = [] } = useClubs();
  const { club } = useSelectedClub(clubs);
  const { data: sessions } = useUpcomingSessions();

  // Later sessions are not observed, since every write refetches the observed queries.
  useEffect(() => {
    for (const { id } of sessions?.slice(0, PREFETCHED_DETAIL_COUNT) ?? []) {
      void queryClient.prefetchQuery({
        ...createSessionQuery(id),
        staleTime: DETAIL_STALE_TIME_MS,
      });
    }
  }, [sessions, queryClient]);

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
      {sessions
        ?.filter(isExpectedAt)
        .slice(0, OBSERVED_SESSION_COUNT)
        .map(({ id }) => (
          <SessionPrefetch key={id} sessionId={id} />
        ))}
    </>
  );
}
