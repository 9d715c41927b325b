import type { ReactElement, ReactNode } from 'react';

import { useClub, type Club } from '../../hooks/useClubs';
import { ClubRoute } from '../club/ClubRoute';
import { Screen } from '../ui/Screen';

export interface ClubToolProps {
  club: Club;
  /** Props for the tool's `Screen` or `ScreenFrame`. */
  heading: { title: string; subtitle: string };
}

interface ClubToolGateProps {
  title: string;
  /** Shown in place of a PRO tool while the club lacks the organiser tools. */
  lock?: ReactNode;
  /** Defaults to a list. */
  skeleton?: ReactNode;
  children: (props: ClubToolProps) => ReactElement;
}

/** Renders a tool for the organisers of the route's club. */
export function ClubToolGate({ title, lock, skeleton, children }: ClubToolGateProps): ReactElement {
  return (
    <ClubRoute title={title} skeleton={skeleton} isOrganiserOnly>
      {(club) => {
        const props = { club, heading: { title, subtitle: club.name } };
        if (!lock || club.hasOrganiserTools) return children(props);
        return <LockScreen {...props}>{lock}</LockScreen>;
      }}
    </ClubRoute>
  );
}

function LockScreen({
  club,
  heading,
  children,
}: ClubToolProps & { children: ReactNode }): ReactElement {
  const { refetch } = useClub(club.id);

  return (
    <Screen {...heading} onRefresh={refetch}>
      {children}
    </Screen>
  );
}
