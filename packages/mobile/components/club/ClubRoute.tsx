import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useClub, type Club } from '../../hooks/useClubs';
import { isOrganiser } from '../../utils/roles';
import { EmptyState } from '../ui/EmptyState';
import { Illustration } from '../ui/Illustration';
import { QueryFallback } from '../ui/QueryState';
import { Screen } from '../ui/Screen';

interface ClubRouteProps {
  /** Shown while the club is loading or unavailable. */
  title: string;
  isOrganiserOnly?: boolean;
  children: (club: Club) => ReactElement;
}

/** Loads the club that the route's `clubId` names, for a screen that cannot render without it. */
export function ClubRoute({
  title,
  isOrganiserOnly = false,
  children,
}: ClubRouteProps): ReactElement {
  const { t } = useTranslation();
  const { clubId } = useLocalSearchParams<{ clubId: string }>();
  const club = useClub(clubId);

  if (club.data && (!isOrganiserOnly || isOrganiser(club.data.role))) return children(club.data);
  return (
    <Screen title={title}>
      {club.data ? (
        <EmptyState
          illustration={<Illustration name="lock" />}
          title={t('club.errors.organiser_required')}
        />
      ) : (
        <QueryFallback query={club} />
      )}
    </Screen>
  );
}
