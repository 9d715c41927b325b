import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Club } from '../../hooks/useClubs';
import { useMembers, type Member } from '../../hooks/useMembers';
import { returnToClubTab } from '../club/navigation';
import { EmptyState } from '../ui/EmptyState';
import { Illustration } from '../ui/Illustration';
import { Screen } from '../ui/Screen';
import { ScreenFrame } from '../ui/ScreenFrame';
import { Text } from '../ui/Text';
import { MemberList } from './MemberList';
import { MemberSearchField } from './MemberSearchField';

interface MemberPickerProps {
  club: Club;
  title: string;
  message: string;
  /** Explains why `isListed` leaves nobody. */
  emptyMessage: string;
  isListed: (member: Member) => boolean;
  selected: Member | null;
  onSelect: (member: Member) => void;
  footer: ReactNode;
}

const MIN_SEARCHABLE_MEMBER_COUNT = 10;

/** A screen on which one member of the roster is chosen. */
export function MemberPicker({
  club,
  title,
  message,
  emptyMessage,
  selected,
  footer,
  ...list
}: MemberPickerProps): ReactElement {
  const { t } = useTranslation();
  const members = useMembers(club.id);
  const [searchText, setSearchText] = useState('');

  if (members.data && !members.data.some(list.isListed)) {
    return (
      <Screen title={title} subtitle={club.name} onRefresh={members.refetch}>
        <EmptyState
          illustration={<Illustration name="club" />}
          title={t('roster.picker.empty')}
          message={emptyMessage}
          action={{ label: t('roster.picker.openClub'), onPress: returnToClubTab }}
        />
      </Screen>
    );
  }
  return (
    <ScreenFrame title={title} subtitle={club.name} footer={footer}>
      <MemberList
        {...list}
        query={members}
        searchText={searchText}
        ownMembershipId={club.membershipId}
        selectedId={selected?.id ?? null}
        header={
          <>
            <Text variant="label" color="textSecondary">
              {message}
            </Text>
            {club.memberCount >= MIN_SEARCHABLE_MEMBER_COUNT && (
              <MemberSearchField value={searchText} onChange={setSearchText} />
            )}
          </>
        }
      />
    </ScreenFrame>
  );
}
