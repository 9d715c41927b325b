import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useRegenerateInviteCode, type Club } from '../../hooks/useClubs';
import { showToast } from '../../utils/toast';
import { ConfirmRow } from './ConfirmRow';

interface RegenerateInviteCodeRowProps {
  club: Club;
}

export function RegenerateInviteCodeRow({ club }: RegenerateInviteCodeRowProps): ReactElement {
  const { t } = useTranslation();
  const regenerateCode = useRegenerateInviteCode(club.id);

  return (
    <ConfirmRow
      icon="refresh"
      label={t('club.invite.regenerate')}
      subtitle={club.inviteCode}
      message={t('club.invite.regenerateMessage')}
      confirmLabel={t('club.invite.regenerateConfirm')}
      onConfirm={async () => {
        const { inviteCode } = await regenerateCode.mutateAsync();
        showToast(t('club.invite.regenerated', { code: inviteCode }));
      }}
    />
  );
}
