import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useLeaveClub, type Club } from '../../hooks/useClubs';
import { showToast } from '../../utils/toast';
import { ConfirmRow } from './ConfirmRow';
import { returnToClubTab } from './navigation';

interface LeaveClubRowProps {
  club: Club;
}

export function LeaveClubRow({ club: { id, name } }: LeaveClubRowProps): ReactElement {
  const { t } = useTranslation();
  const leaveClub = useLeaveClub(id);

  return (
    <ConfirmRow
      icon="leave"
      destructive
      label={t('club.settings.leave')}
      title={t('club.settings.leaveTitle', { name })}
      message={t('club.settings.leaveMessage')}
      confirmLabel={t('club.settings.leaveConfirm')}
      onConfirm={async () => {
        await leaveClub.mutateAsync();
        showToast(t('club.settings.left', { name }));
        returnToClubTab();
      }}
    />
  );
}
