import { useState } from 'react';

import type { Schemas } from '../services/api/types';
import { swapPlayers } from '../utils/board';
import type { Board, BoardPlayer, BoardRound } from '../utils/boardView';

export interface PlayerSwap {
  isEnabled: boolean;
  selectedPlayer: BoardPlayer | undefined;
  /** Returns the two membership ids when the tap completes a swap. */
  selectPlayer: (membershipId: string) => string[] | undefined;
}

/** Tap-to-swap for a planned `round`. A selection ends when another round takes its place. */
export function usePlayerSwap(
  board: Board,
  round: BoardRound | undefined,
  onSwap: (round: BoardRound, lineups: Schemas['GameLineup'][]) => void,
): PlayerSwap {
  const [selection, setSelection] = useState<{ roundId: string; membershipId: string }>();
  const selectedId = selection?.roundId === round?.id ? selection?.membershipId : undefined;

  function selectPlayer(membershipId: string): string[] | undefined {
    setSelection(undefined);
    if (!round || membershipId === selectedId) return undefined;

    const isOnCourt = (id: string): boolean =>
      round.games.some((game) => game.membershipIds.includes(id));
    if (selectedId === undefined || ![selectedId, membershipId].some(isOnCourt)) {
      setSelection({ roundId: round.id, membershipId });
      return undefined;
    }
    onSwap(round, swapPlayers(round.games, selectedId, membershipId));
    return [selectedId, membershipId];
  }

  return {
    isEnabled: board.isOrganiser && round !== undefined,
    selectedPlayer: board.players.find((player) => player.membershipId === selectedId),
    selectPlayer,
  };
}
