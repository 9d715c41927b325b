import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSetMemberRole, type Member } from '../../hooks/useMembers';
import { showToast } from '../../utils/toast';
import { ConfirmRow } from '../club/ConfirmRow';

interface AdminRoleRowProps {
  clubId: string;
  member: Member;
}

export function AdminRoleRow({ clubId, member }: AdminRoleRowProps): ReactElement {
  const { t } = useTranslation();
  const setRole = useSetMemberRole(clubId);
  const name = member.displayName;
  const isAdmin = member.role === 'admin';
  const role = isAdmin ? 'member' : 'admin';

  return (
    <ConfirmRow
      icon="admin"
      label={t(isAdmin ? 'roster.actions.removeAdmin' : 'roster.actions.makeAdmin')}
      message={t(
        isAdmin ? 'roster.actions.removeAdminMessage' : 'roster.actions.makeAdminMessage',
        { name },
      )}
      onConfirm={async () => {
        await setRole.mutateAsync({ membershipId: member.id, role });
        showToast(t('roster.actions.roleChanged', { name, role: t(`club.roles.${role}`) }));
      }}
    />
  );
}
