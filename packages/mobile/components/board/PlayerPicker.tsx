import type { ReactElement } from 'react';

import type { BoardPlayer } from '../../utils/boardView';
import { Avatar } from '../avatar/Avatar';
import { Chip } from '../ui/Chip';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';

const AVATAR_SIZE = 30;

interface PlayerPickerProps {
  label: string;
  players: BoardPlayer[];
  selectedIds: (string | undefined)[];
  onToggle: (membershipId: string) => void;
}

export function PlayerPicker({
  label,
  players,
  selectedIds,
  onToggle,
}: PlayerPickerProps): ReactElement {
  return (
    <Column role="group" aria-label={label} gap="sm">
      <Text variant="labelBold">{label}</Text>
      <Row wrap>
        {players.map(({ membershipId, displayName, avatar }) => (
          <Chip
            key={membershipId}
            label={displayName}
            leading={<Avatar avatar={avatar} displayName={displayName} size={AVATAR_SIZE} />}
            selected={selectedIds.includes(membershipId)}
            onPress={() => onToggle(membershipId)}
          />
        ))}
      </Row>
    </Column>
  );
}
