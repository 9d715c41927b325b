import { useLocalSearchParams } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';

import { useClubs, type Club } from '../../hooks/useClubs';
import { useSelectedClub } from '../../hooks/useSelectedClub';
import { NoClubsState } from '../club/NoClubsState';
import { QueryState } from '../ui/QueryState';
import { Screen } from '../ui/Screen';

interface OwnClubGateProps {
  /** The screen's title while there is no club to show. */
  title: string;
  skeleton: ReactNode;
  children: (club: Club) => ReactElement;
}

/** Renders a screen for the club in the `clubId` parameter, or else for the selected club. */
export function OwnClubGate({ title, skeleton, children }: OwnClubGateProps): ReactElement {
  const { clubId } = useLocalSearchParams<{ clubId?: string }>();
  const query = useClubs();
  const selectedClub = useSelectedClub(query.data).club;
  const club = query.data?.find(({ id }) => id === clubId) ?? selectedClub;

  if (club) return children(club);
  return (
    <Screen title={title}>
      <QueryState query={query} skeleton={skeleton}>
        {() => <NoClubsState />}
      </QueryState>
    </Screen>
  );
}
