import { useQueryClient, type QueryKey } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';

import type { Club } from './useClubs';

/** A session's key does not name its club, so the boards and games of every club match. */
function mayHoldRatings([scope, id, subject]: QueryKey, clubIds: string[]): boolean {
  if (scope === 'clubs') return clubIds.includes(String(id));
  if (scope === 'sessions') return ['board', 'games', 'standings'].includes(String(subject));
  return scope === 'me' && id === 'memberCards';
}

/** Drops the cached ratings of a club as soon as `clubs` says that it hides them. */
export function useRatingPurge(clubs: Club[]): void {
  const queryClient = useQueryClient();
  const previousClubsRef = useRef(clubs);

  useEffect(() => {
    const newlyHiddenIds = previousClubsRef.current
      .filter((previous) => !previous.hideRatings)
      .map((previous) => previous.id)
      .filter((clubId) => clubs.some((club) => club.id === clubId && club.hideRatings));
    previousClubsRef.current = clubs;
    if (newlyHiddenIds.length === 0) return;
    void queryClient.resetQueries({
      predicate: ({ queryKey }) => mayHoldRatings(queryKey, newlyHiddenIds),
    });
  }, [clubs, queryClient]);
}
