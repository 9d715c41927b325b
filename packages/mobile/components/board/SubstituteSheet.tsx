import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSetAvailability, useSubstitutePlayer } from '../../hooks/useBoardMutations';
import { listOffCourtPlayers, listRunningGames } from '../../utils/board';
import type { BoardGame } from '../../utils/boardView';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';
import { SwitchRow } from '../ui/SwitchRow';
import type { BoardSheetProps } from './BoardSheetProps';
import { PlayerPicker } from './PlayerPicker';

interface SubstituteSheetProps extends BoardSheetProps {
  game: BoardGame;
}

export function SubstituteSheet({
  visible,
  onClose,
  sessionId,
  board,
  game,
}: SubstituteSheetProps): ReactElement {
  const { t } = useTranslation();
  const substitute = useSubstitutePlayer(sessionId);
  const setAvailability = useSetAvailability(sessionId);
  const [outgoingId, setOutgoingId] = useState<string>();
  const [incomingId, setIncomingId] = useState<string>();
  const [startsBreak, setStartsBreak] = useState(true);

  const { resting } = listOffCourtPlayers(board, listRunningGames(board));
  const outgoing = game.players.find((player) => player.membershipId === outgoingId);
  const incoming = resting.find((player) => player.membershipId === incomingId);

  function submitSubstitution(): void {
    if (!outgoing || !incoming) return;
    const { membershipId, arrivalTime, departureTime } = outgoing;
    substitute.mutate(
      {
        gameId: game.id,
        outgoingMembershipId: membershipId,
        incomingMembershipId: incoming.membershipId,
      },
      {
        onSuccess() {
          if (startsBreak && outgoing.isAttending) {
            setAvailability.mutate({ membershipId, arrivalTime, departureTime, isOnBreak: true });
          }
          onClose();
        },
      },
    );
  }

  return (
    <Sheet
      visible={visible}
      onClose={onClose}
      title={t('board.substitute.title')}
      subtitle={t('board.court', { number: game.courtNumber })}
      footer={
        <Button
          label={t('board.substitute.confirm')}
          icon="swap"
          disabled={!outgoing || !incoming}
          loading={substitute.isPending}
          onPress={submitSubstitution}
        />
      }
    >
      <PlayerPicker
        label={t('board.substitute.outgoing')}
        players={game.players}
        selectedIds={[outgoingId]}
        onToggle={setOutgoingId}
      />
      {resting.length === 0 ? (
        <Banner tone="warning" message={t('board.substitute.nobodyFree')} />
      ) : (
        <PlayerPicker
          label={t('board.substitute.incoming')}
          players={resting}
          selectedIds={[incomingId]}
          onToggle={setIncomingId}
        />
      )}
      <SwitchRow
        title={t('board.substitute.startBreak')}
        value={startsBreak}
        onChange={setStartsBreak}
        padded={false}
      />
    </Sheet>
  );
}
