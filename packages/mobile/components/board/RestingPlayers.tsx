import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  findUnavailabilityReason,
  listOffCourtPlayers,
  type UnavailablePlayer,
} from '../../utils/board';
import type { Board, BoardGame } from '../../utils/boardView';
import { SectionHeader } from '../ui/SectionHeader';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { PlayerSlot } from './PlayerSlot';

interface RestingPlayersProps {
  board: Board;
  title: string;
  /** The games whose players are on court. */
  games: BoardGame[];
  unavailablePlayers: UnavailablePlayer[];
  onEditAvailability: () => void;
}

export function RestingPlayers({
  board,
  title,
  games,
  unavailablePlayers,
  onEditAvailability,
}: RestingPlayersProps): ReactElement {
  const { t } = useTranslation();
  const { resting, away } = listOffCourtPlayers(board, games, unavailablePlayers);
  const players = [...resting, ...away];

  return (
    <Column gap="sm">
      <SectionHeader
        title={title}
        count={players.length}
        action={
          board.isOrganiser
            ? { label: t('board.availability.title'), onPress: onEditAvailability }
            : undefined
        }
      />
      {players.length === 0 && (
        <Text variant="label" color="textSecondary">
          {t('board.nobodyRests')}
        </Text>
      )}
      <Row wrap>
        {players.map((player) => (
          <PlayerSlot
            key={player.membershipId}
            player={player}
            variant="resting"
            isOwn={player.membershipId === board.membershipId}
            unavailabilityReason={findUnavailabilityReason(unavailablePlayers, player.membershipId)}
          />
        ))}
      </Row>
    </Column>
  );
}
