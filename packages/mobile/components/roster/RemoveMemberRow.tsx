import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useRemoveMember, type Member } from '../../hooks/useMembers';
import { showToast } from '../../utils/toast';
import { ConfirmRow } from '../club/ConfirmRow';
import { navigateBack } from '../ui/ScreenHeader';

interface RemoveMemberRowProps {
  clubId: string;
  member: Member;
}

export function RemoveMemberRow({ clubId, member }: RemoveMemberRowProps): ReactElement {
  const { t } = useTranslation();
  const removeMember = useRemoveMember({ clubId, membershipId: member.id });
  const name = member.displayName;
  const rejoinHint = t(
    member.userId === null ? 'roster.actions.restoreHint' : 'roster.actions.rejoinHint',
  );

  return (
    <ConfirmRow
      icon="removePerson"
      destructive
      label={t('roster.actions.remove')}
      title={t('roster.actions.removeTitle', { name })}
      message={`${t('roster.actions.removeMessage')}\n\n${rejoinHint}`}
      confirmLabel={t('roster.actions.removeConfirm')}
      onConfirm={async () => {
        await removeMember.mutateAsync();
        showToast(t('roster.actions.removed', { name }));
        navigateBack();
      }}
    />
  );
}
