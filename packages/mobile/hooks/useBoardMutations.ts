// The board's actions that need the server. Swaps and starts are queued instead: see `useBoard`.

import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';

import { api, unwrap } from '../services/api/client';
import type { Schemas } from '../services/api/types';
import { showErrorToast } from '../utils/toast';
import { getBoardKey } from './useBoard';

type BoardMutation<Variables> = UseMutationResult<unknown, Error, Variables>;

export type Availability = Pick<
  Schemas['BoardPlayer'],
  'arrivalTime' | 'departureTime' | 'isOnBreak'
>;
type AvailabilityChange = Availability & { membershipId: string };
type SettingsChange = Partial<Pick<Schemas['Board'], 'mode' | 'priority'>>;
type Substitution = Schemas['SubstitutePlayerRequest'] & { gameId: string };

/** The requests that run the generator. */
export type PairingRequest =
  | { type: 'plan'; roundCount: number }
  | { type: 'regenerate'; roundId: string }
  | ({ type: 'refill' } & Schemas['RefillCourtRequest']);

/** `preview` shows the change at once; a failure restores the board that it replaced. */
function useBoardMutation<Variables>(
  sessionId: string,
  mutationFn: (variables: Variables) => Promise<unknown>,
  preview?: (board: Schemas['Board'], variables: Variables) => Schemas['Board'],
): BoardMutation<Variables> {
  const queryClient = useQueryClient();
  const queryKey = getBoardKey(sessionId);

  return useMutation({
    mutationFn,
    // One session's changes reach the server in the order of the taps.
    scope: { id: `board-${sessionId}` },
    onMutate(variables) {
      const board = queryClient.getQueryData<Schemas['Board']>(queryKey);
      if (!board || !preview) return undefined;
      queryClient.setQueryData(queryKey, preview(board, variables));
      return board;
    },
    onError(error, _variables, previousBoard) {
      if (previousBoard) queryClient.setQueryData(queryKey, previousBoard);
      showErrorToast(error);
      void queryClient.invalidateQueries({ queryKey });
    },
    async onSuccess() {
      const refetch = queryClient.invalidateQueries({ queryKey: ['sessions', sessionId] });
      // Without a preview, the action stays pending until its result is on screen.
      if (!preview) await refetch;
    },
  });
}

function sendPairingRequest(sessionId: string, request: PairingRequest): Promise<unknown> {
  const params = { path: { sessionId } };
  switch (request.type) {
    case 'plan': {
      const body = { roundCount: request.roundCount };
      return unwrap(api.POST('/api/v1/sessions/{sessionId}/rounds', { params, body }));
    }
    case 'regenerate': {
      const path = { roundId: request.roundId };
      return unwrap(api.POST('/api/v1/rounds/{roundId}/regenerate', { params: { path } }));
    }
    case 'refill': {
      const body = { courtNumber: request.courtNumber, finishedGameId: request.finishedGameId };
      return unwrap(api.POST('/api/v1/sessions/{sessionId}/refills', { params, body }));
    }
  }
}

export type PairingMutation = BoardMutation<PairingRequest>;

export function usePairing(sessionId: string): PairingMutation {
  return useBoardMutation(sessionId, (request) => sendPairingRequest(sessionId, request));
}

export function useDiscardRound(sessionId: string): BoardMutation<string> {
  return useBoardMutation(sessionId, (roundId) =>
    unwrap(api.DELETE('/api/v1/rounds/{roundId}', { params: { path: { roundId } } })),
  );
}

export function useSubstitutePlayer(sessionId: string): BoardMutation<Substitution> {
  return useBoardMutation(sessionId, ({ gameId, ...body }) =>
    unwrap(
      api.POST('/api/v1/games/{gameId}/substitutions', { params: { path: { gameId } }, body }),
    ),
  );
}

export function useUpdatePairingSettings(sessionId: string): BoardMutation<SettingsChange> {
  return useBoardMutation(
    sessionId,
    (body) =>
      unwrap(
        api.PATCH('/api/v1/sessions/{sessionId}/board', { params: { path: { sessionId } }, body }),
      ),
    (board, change) => ({ ...board, ...change }),
  );
}

export function useSetCourtCount(sessionId: string): BoardMutation<number> {
  return useBoardMutation(
    sessionId,
    (courtCount) =>
      unwrap(
        api.PATCH('/api/v1/sessions/{sessionId}', {
          params: { path: { sessionId } },
          body: { courtCount },
        }),
      ),
    (board, courtCount) => ({ ...board, courtCount }),
  );
}

export function useSetAvailability(sessionId: string): BoardMutation<AvailabilityChange> {
  return useBoardMutation(
    sessionId,
    ({ membershipId, ...body }) =>
      unwrap(
        api.PUT('/api/v1/sessions/{sessionId}/availability/{membershipId}', {
          params: { path: { sessionId, membershipId } },
          body,
        }),
      ),
    (board, change) => ({
      ...board,
      players: board.players.map((player) =>
        player.membershipId === change.membershipId ? { ...player, ...change } : player,
      ),
    }),
  );
}
