import { useLocalSearchParams } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';

import { useClub, type Club } from '../../hooks/useClubs';
import { isOrganiser } from '../../utils/roles';
import { Screen } from '../ui/Screen';
import { ClubQueryFallback } from './ClubQueryFallback';
import { OrganiserOnlyScreen } from './OrganiserOnlyScreen';

interface ClubRouteProps {
  /** Shown while the club is loading or unavailable. */
  title: string;
  /** Defaults to a list. */
  skeleton?: ReactNode;
  isOrganiserOnly?: boolean;
  children: (club: Club) => ReactElement;
}

/** Loads the club that the route's `clubId` names, for a screen that cannot render without it. */
export function ClubRoute({
  title,
  skeleton,
  isOrganiserOnly = false,
  children,
}: ClubRouteProps): ReactElement {
  const { clubId } = useLocalSearchParams<{ clubId: string }>();
  const club = useClub(clubId);

  if (!club.data) {
    return (
      <Screen title={title}>
        <ClubQueryFallback query={club} skeleton={skeleton} />
      </Screen>
    );
  }
  if (isOrganiserOnly && !isOrganiser(club.data.role)) return <OrganiserOnlyScreen title={title} />;
  return children(club.data);
}
