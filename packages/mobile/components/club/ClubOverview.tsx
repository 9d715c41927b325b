import { useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Club } from '../../hooks/useClubs';
import { useMembers } from '../../hooks/useMembers';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';
import { isOrganiser } from '../../utils/roles';
import { ClaimList } from '../roster/ClaimList';
import { MemberList } from '../roster/MemberList';
import { MemberSearchField } from '../roster/MemberSearchField';
import { RosterActions } from '../roster/RosterActions';
import { UpcomingClubSessions } from '../session/UpcomingClubSessions';
import { Button } from '../ui/Button';
import { ListCard } from '../ui/ListCard';
import { ListRow } from '../ui/ListRow';
import { ScreenFrame } from '../ui/ScreenFrame';
import { SectionHeader } from '../ui/SectionHeader';
import { ClubHeader } from './ClubHeader';
import { InviteCard } from './InviteCard';

interface ClubOverviewProps {
  club: Club;
  clubs: readonly Club[];
  onSelectClub: (clubId: string) => void;
}

export function ClubOverview({ club, clubs, onSelectClub }: ClubOverviewProps): ReactElement {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const members = useMembers(club.id);
  useRefetchOnFocus(members.refetch);
  // Null outside a search. A search hides the other sections, so its results clear the keyboard.
  const [searchText, setSearchText] = useState<string | null>(null);
  const isSearching = searchText !== null;
  const canManage = isOrganiser(club.role);
  const isRosterEmpty = canManage && club.memberCount === 1;

  const sections = (
    <>
      <InviteCard club={club} />
      <ClaimList club={club} />
      {isRosterEmpty && <RosterActions clubId={club.id} hasIntroduction />}
      {canManage && (
        <ListCard>
          <ListRow
            icon="admin"
            title={t('club.tools.title')}
            subtitle={t('club.tools.summary')}
            onPress={() => router.push(`/clubs/${club.id}/tools`)}
          />
        </ListCard>
      )}
      <UpcomingClubSessions clubId={club.id} />
      <SectionHeader title={t('roster.title')} count={members.data?.length ?? club.memberCount} />
      {canManage && !isRosterEmpty && <RosterActions clubId={club.id} />}
    </>
  );

  return (
    <ScreenFrame
      variant="tab"
      header={
        <ClubHeader
          club={club}
          clubs={clubs}
          onSelectClub={onSelectClub}
          isSearching={isSearching}
          onToggleSearch={() => setSearchText(isSearching ? null : '')}
        />
      }
      toolbar={
        isSearching && <MemberSearchField autoFocus value={searchText} onChange={setSearchText} />
      }
      footer={
        canManage &&
        !isSearching && (
          <Button
            label={t('session.create')}
            icon="calendarAdd"
            onPress={() => router.push(`/sessions/new?clubId=${club.id}`)}
          />
        )
      }
    >
      <MemberList
        // Remounting scrolls to the top, where the results are.
        key={String(isSearching)}
        query={members}
        searchText={searchText ?? ''}
        ownMembershipId={club.membershipId}
        header={isSearching ? null : sections}
        onSelect={({ id }) => router.push(`/members/${id}`)}
        onRefresh={() => queryClient.refetchQueries({ type: 'active' })}
      />
    </ScreenFrame>
  );
}
