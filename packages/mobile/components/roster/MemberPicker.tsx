import { useState, type ReactElement, type ReactNode } from 'react';

import type { Club } from '../../hooks/useClubs';
import { useMembers, type Member } from '../../hooks/useMembers';
import { ScreenFrame } from '../ui/ScreenFrame';
import { Text } from '../ui/Text';
import { MemberList } from './MemberList';
import { MemberSearchField } from './MemberSearchField';

interface MemberPickerProps {
  club: Club;
  title: string;
  message: string;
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
  selected,
  footer,
  ...list
}: MemberPickerProps): ReactElement {
  const members = useMembers(club.id);
  const [searchText, setSearchText] = useState('');

  return (
    <ScreenFrame
      title={title}
      subtitle={club.name}
      toolbar={
        club.memberCount >= MIN_SEARCHABLE_MEMBER_COUNT && (
          <MemberSearchField value={searchText} onChange={setSearchText} />
        )
      }
      footer={footer}
    >
      <MemberList
        {...list}
        query={members}
        searchText={searchText}
        ownMembershipId={club.membershipId}
        selectedId={selected?.id ?? null}
        header={
          <Text variant="label" color="textSecondary">
            {message}
          </Text>
        }
      />
    </ScreenFrame>
  );
}
