import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSetAvailability, type Availability } from '../../hooks/useBoardMutations';
import { useLastDefined } from '../../hooks/useLastDefined';
import { getDefaultAvailabilityTime, listAttendees } from '../../utils/board';
import type { BoardPlayer } from '../../utils/boardView';
import { showToast } from '../../utils/toast';
import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { TimePickerSheet } from '../ui/TimePickerSheet';
import { AvailabilityRow, type AvailabilityKind } from './AvailabilityRow';
import type { BoardSheetProps } from './BoardSheetProps';

const TIME_FIELDS = { late: 'arrivalTime', early: 'departureTime' } as const;

interface TimePrompt {
  player: BoardPlayer;
  kind: keyof typeof TIME_FIELDS;
  time: string;
}

export function AvailabilitySheet({
  visible,
  onClose,
  sessionId,
  board,
}: BoardSheetProps): ReactElement {
  const { t } = useTranslation();
  const setAvailability = useSetAvailability(sessionId);
  const [prompt, setPrompt] = useState<TimePrompt | null>(null);
  const shownPrompt = useLastDefined(prompt);
  const attendees = listAttendees(board);

  function saveAvailability(player: BoardPlayer, change: Partial<Availability>): void {
    const { membershipId, arrivalTime, departureTime, isOnBreak } = { ...player, ...change };
    if (arrivalTime && departureTime && departureTime <= arrivalTime) {
      showToast(t('board.availability.departureBeforeArrival'), 'error');
    } else {
      setAvailability.mutate({ membershipId, arrivalTime, departureTime, isOnBreak });
    }
  }

  function toggleAvailability(player: BoardPlayer, kind: AvailabilityKind): void {
    if (kind === 'break') {
      saveAvailability(player, { isOnBreak: !player.isOnBreak });
    } else if (player[TIME_FIELDS[kind]] === null) {
      setPrompt({ player, kind, time: getDefaultAvailabilityTime(board, kind) });
    } else {
      saveAvailability(player, { [TIME_FIELDS[kind]]: null });
    }
  }

  function savePrompt(): void {
    if (prompt) saveAvailability(prompt.player, { [TIME_FIELDS[prompt.kind]]: prompt.time });
    setPrompt(null);
  }

  return (
    <>
      <Sheet
        visible={visible}
        onClose={onClose}
        title={t('board.availability.title')}
        subtitle={t('board.availability.description')}
        footer={<Button label={t('common.done')} onPress={onClose} />}
        list={{
          data: attendees,
          keyExtractor: (player) => player.membershipId,
          renderItem: ({ item }) => (
            <AvailabilityRow player={item} onToggle={(kind) => toggleAvailability(item, kind)} />
          ),
        }}
      >
        {attendees.length === 0 && <Text color="textSecondary">{t('board.noAttendees')}</Text>}
      </Sheet>
      {shownPrompt && (
        <TimePickerSheet
          visible={prompt !== null}
          onClose={() => setPrompt(null)}
          onDone={savePrompt}
          title={t(`board.availability.${shownPrompt.kind}Prompt`, {
            name: shownPrompt.player.displayName,
          })}
          value={shownPrompt.time}
          onChange={(time) => setPrompt({ ...shownPrompt, time })}
        />
      )}
    </>
  );
}
