import {
  queryOptions,
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useCallback } from 'react';

import { api, unwrap } from '../services/api/client';
import { ApiError } from '../services/api/errors';
import type { Schemas } from '../services/api/types';
import { useSelectedClubStore } from '../store/selectedClubStore';

export type Club = Schemas['Club'];

const clubsQuery = queryOptions({
  queryKey: ['me', 'clubs'],
  queryFn: () => unwrap(api.GET('/api/v1/clubs')),
});

export function useClubs(): UseQueryResult<Club[]> {
  return useQuery(clubsQuery);
}

/** Reads the club from the list, so that it is cached wherever the list is. */
export function useClub(clubId: string): UseQueryResult<Club> {
  const findClub = useCallback(
    (clubs: Club[]): Club => {
      const club = clubs.find(({ id }) => id === clubId);
      if (club) return club;
      const message = `Club ${clubId} is not among the user's clubs`;
      throw new ApiError({ status: 403, code: 'not_a_member', message });
    },
    [clubId],
  );
  return useQuery({ ...clubsQuery, select: findClub });
}

/** A mutation that returns a club. It stores the club in the list. */
function useClubMutation<Variables>(
  mutationFn: (variables: Variables) => Promise<Club>,
  { selectsClub = false } = {},
): UseMutationResult<Club, Error, Variables> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess(club) {
      queryClient.setQueryData(clubsQuery.queryKey, (clubs = []) =>
        clubs.some(({ id }) => id === club.id)
          ? clubs.map((cached) => (cached.id === club.id ? club : cached))
          : [...clubs, club],
      );
      if (selectsClub) useSelectedClubStore.getState().selectClub(club.id);
      // The club's name, time zone and sessions show in most other responses.
      void queryClient.invalidateQueries();
    },
  });
}

export function useCreateClub(): UseMutationResult<Club, Error, Schemas['CreateClubRequest']> {
  return useClubMutation((body) => unwrap(api.POST('/api/v1/clubs', { body })), {
    selectsClub: true,
  });
}

export function useJoinClub(): UseMutationResult<Club, Error, string> {
  return useClubMutation(
    (inviteCode) => unwrap(api.POST('/api/v1/clubs/join', { body: { inviteCode } })),
    { selectsClub: true },
  );
}

export function useUpdateClub(
  clubId: string,
): UseMutationResult<Club, Error, Schemas['UpdateClubRequest']> {
  return useClubMutation((body) =>
    unwrap(api.PATCH('/api/v1/clubs/{clubId}', { params: { path: { clubId } }, body })),
  );
}

export function useRegenerateInviteCode(clubId: string): UseMutationResult<Club, Error, void> {
  return useClubMutation(() =>
    unwrap(api.POST('/api/v1/clubs/{clubId}/invite-code', { params: { path: { clubId } } })),
  );
}

/** A mutation after which the user is no longer in the club, and nothing of it may stay cached. */
function useClubExit(
  clubId: string,
  mutationFn: () => Promise<unknown>,
): UseMutationResult<unknown, Error, void> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess() {
      queryClient.setQueryData(clubsQuery.queryKey, (clubs) =>
        clubs?.filter(({ id }) => id !== clubId),
      );
      queryClient.removeQueries({ queryKey: ['clubs', clubId] });
      queryClient.removeQueries({ queryKey: ['sessions'], type: 'inactive' });
      void queryClient.invalidateQueries({ queryKey: ['me'] });
    },
  });
}

export function useLeaveClub(clubId: string): UseMutationResult<unknown, Error, void> {
  return useClubExit(clubId, () =>
    unwrap(api.POST('/api/v1/clubs/{clubId}/leave', { params: { path: { clubId } } })),
  );
}

export function useDeleteClub(clubId: string): UseMutationResult<unknown, Error, void> {
  return useClubExit(clubId, () =>
    unwrap(api.DELETE('/api/v1/clubs/{clubId}', { params: { path: { clubId } } })),
  );
}
