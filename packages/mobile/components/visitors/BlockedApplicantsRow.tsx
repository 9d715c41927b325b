import type { ReactElement } from 'react';

import { useBlockedApplicants, useSetApplicantBlocked } from '../../hooks/useModeration';
import { Avatar } from '../avatar/Avatar';
import { BlockListRow } from './BlockListRow';

interface BlockedApplicantsRowProps {
  clubId: string;
}

const AVATAR_SIZE = 40;

export function BlockedApplicantsRow({ clubId }: BlockedApplicantsRowProps): ReactElement {
  const blockedApplicants = useBlockedApplicants(clubId);
  const setBlocked = useSetApplicantBlocked(clubId);

  return (
    <BlockListRow
      kind="blockApplicant"
      query={blockedApplicants}
      describeItem={({ membershipId, displayName, avatar }) => ({
        id: membershipId,
        name: displayName,
        leading: <Avatar avatar={avatar} displayName={displayName} size={AVATAR_SIZE} />,
      })}
      onUnblock={(id) => setBlocked.mutate({ id, isBlocked: false })}
    />
  );
}
