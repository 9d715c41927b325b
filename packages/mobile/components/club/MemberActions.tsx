import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useClub } from '../../hooks/useClubs';
import { useMembers, type MemberPath } from '../../hooks/useMembers';
import { isOrganiser } from '../../utils/roles';
import { AdminRoleRow } from '../roster/AdminRoleRow';
import { EditMemberRow } from '../roster/EditMemberRow';
import { RemoveMemberRow } from '../roster/RemoveMemberRow';
import { ReplyLinkRow } from '../roster/ReplyLinkRow';
import { ListCard } from '../ui/ListCard';
import { ListRow } from '../ui/ListRow';
import { QueryFallback } from '../ui/QueryState';
import { SectionHeader } from '../ui/SectionHeader';
import { SkeletonList } from '../ui/Skeleton';

/** An organiser's actions on one member. Anyone else gets nothing. */
export function MemberActions({ clubId, membershipId }: MemberPath): ReactElement | null {
  const { t } = useTranslation();
  const club = useClub(clubId).data;
  const members = useMembers(clubId);
  if (!club || !isOrganiser(club.role)) return null;
  if (!members.data) {
    return (
      <>
        <SectionHeader title={t('roster.actions.title')} />
        <QueryFallback query={members} inline skeleton={<SkeletonList rowCount={3} />} />
      </>
    );
  }
  const member = members.data.find(({ id }) => id === membershipId);
  if (!member) return null;

  const isNameOnly = member.userId === null;
  const isSelf = member.id === club.membershipId;
  const isOwner = club.role === 'owner';
  const canSetRole = isOwner && !isSelf && !isNameOnly;
  const canMerge = isNameOnly || club.nameOnlyCount > 0;
  const canRemove = !isSelf && (isOwner || member.role === 'member');
  const canEdit = isNameOnly || member.gamesPlayed === 0;
  if (!canEdit && !canSetRole && !canMerge && !canRemove) return null;

  return (
    <>
      <SectionHeader title={t('roster.actions.title')} />
      <ListCard>
        {isNameOnly && <ReplyLinkRow club={club} member={member} />}
        {canEdit && <EditMemberRow clubId={clubId} member={member} />}
        {canSetRole && <AdminRoleRow clubId={clubId} member={member} />}
        {canMerge && (
          <ListRow
            icon="merge"
            title={t('roster.merge.title')}
            onPress={() => router.push(`/clubs/${clubId}/merge?membershipId=${membershipId}`)}
          />
        )}
        {canRemove && <RemoveMemberRow clubId={clubId} member={member} />}
      </ListCard>
    </>
  );
}
