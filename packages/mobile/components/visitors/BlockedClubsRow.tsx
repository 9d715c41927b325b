import type { ReactElement } from 'react';

import { useBlockedClubs, useSetClubBlocked } from '../../hooks/useModeration';
import { IconTile } from '../ui/IconTile';
import { BlockListRow } from './BlockListRow';

export function BlockedClubsRow(): ReactElement {
  const blockedClubs = useBlockedClubs();
  const setBlocked = useSetClubBlocked();

  return (
    <BlockListRow
      kind="blockClub"
      query={blockedClubs}
      describeItem={(club) => ({
        id: club.clubId,
        name: club.name,
        leading: <IconTile icon="club" tone="neutral" />,
      })}
      onUnblock={(id) => setBlocked.mutate({ id, isBlocked: false })}
    />
  );
}
