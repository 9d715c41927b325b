import type { ReactNode } from 'react';

import { useClub, type Club } from '../../hooks/useClubs';
import { isOrganiser } from '../../utils/roles';
import { QueryFallback } from '../ui/QueryState';
import { Screen } from '../ui/Screen';

export interface ClubToolProps {
  club: Club;
  /** Props for the tool's `Screen` or `ScreenFrame`. */
  heading: { title: string; subtitle: string };
}

interface ClubToolGateProps {
  clubId: string;
  title: string;
  /** Shown in place of a PRO tool while the club lacks the organiser tools. */
  lock?: ReactNode;
  children: (props: ClubToolProps) => ReactNode;
}

/** Loads the club of an organiser's tool. The server refuses the tool's requests to anyone else. */
export function ClubToolGate({ clubId, title, lock, children }: ClubToolGateProps): ReactNode {
  const query = useClub(clubId);
  const club = query.data;

  if (!club) {
    return (
      <Screen title={title}>
        <QueryFallback query={query} />
      </Screen>
    );
  }
  const heading = { title, subtitle: club.name };
  if (lock && isOrganiser(club.role) && !club.hasOrganiserTools) {
    return (
      <Screen {...heading} onRefresh={query.refetch}>
        {lock}
      </Screen>
    );
  }
  return children({ club, heading });
}
