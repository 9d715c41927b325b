import type { ReactElement } from 'react';

import type { PairingMutation } from '../../hooks/useBoardMutations';
import { useHasRecentlyChanged } from '../../hooks/useHasRecentlyChanged';
import type { Board, BoardRound } from '../../utils/boardView';
import { NextRoundAction } from './NextRoundAction';
import { PlannedRoundActions } from './PlannedRoundActions';

interface BoardFooterProps {
  sessionId: string;
  board: Board;
  pairing: PairingMutation;
  /** Undefined while the current courts are shown. */
  plannedRound: BoardRound | undefined;
  onShowRound: (number: number) => void;
}

export function BoardFooter({
  plannedRound,
  onShowRound,
  ...props
}: BoardFooterProps): ReactElement {
  // "Next round", "Discard" and "Start" replace each other in one position, and a start cannot be
  // undone, so the second tap of a double tap must not press the new button.
  const isDisabled = useHasRecentlyChanged(plannedRound?.number ?? 0);

  return plannedRound ? (
    <PlannedRoundActions {...props} round={plannedRound} isDisabled={isDisabled} />
  ) : (
    <NextRoundAction {...props} isDisabled={isDisabled} onShowRound={onShowRound} />
  );
}
