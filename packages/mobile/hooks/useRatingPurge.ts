import { useQueryClient, type QueryKey } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';

import type { Schemas } from '../services/api/types';
import type { Club } from './useClubs';

/** A session's key does not name its club, so the games and standings of every club match. */
function mayHoldRatings([scope, id, subject]: QueryKey, clubIds: string[]): boolean {
  if (scope === 'clubs') return clubIds.includes(String(id));
  if (scope === 'sessions') return ['games', 'standings'].includes(String(subject));
  return scope === 'me' && id === 'memberCards';
}

function removeRatings(board: Schemas['Board']): Schemas['Board'] {
  return {
    ...board,
    players: board.players.map((player) => ({ ...player, rating: null })),
    rounds: board.rounds.map((round) => ({
      ...round,
      games: round.games.map((game) => ({ ...game, winProbabilityA: null })),
    })),
  };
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
    // A board is kept, since offline play and a score that is being typed depend on it.
    queryClient.setQueriesData<Schemas['Board']>(
      { queryKey: ['sessions'], predicate: ({ queryKey }) => queryKey[2] === 'board' },
      (board) =>
        board && newlyHiddenIds.includes(board.clubId) ? removeRatings(board) : undefined,
    );
  }, [clubs, queryClient]);
}
