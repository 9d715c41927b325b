import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Club } from '../../hooks/useClubs';
import { useSetMemberRole, type Member } from '../../hooks/useMembers';
import { showErrorToast, showToast } from '../../utils/toast';
import { Button } from '../ui/Button';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { navigateBack } from '../ui/ScreenHeader';
import { MemberPicker } from './MemberPicker';

interface TransferOwnershipScreenProps {
  club: Club;
}

export function TransferOwnershipScreen({ club }: TransferOwnershipScreenProps): ReactElement {
  const { t } = useTranslation();
  const setRole = useSetMemberRole(club.id);
  const [selected, setSelected] = useState<Member | null>(null);
  const [isConfirming, setIsConfirming] = useState(false);
  const name = selected?.displayName ?? '';

  function transferOwnership(): void {
    if (!selected) return;
    setRole.mutate(
      { membershipId: selected.id, role: 'owner' },
      {
        onSuccess() {
          setIsConfirming(false);
          showToast(t('roster.actions.roleChanged', { name, role: t('club.roles.owner') }));
          navigateBack();
        },
        onError: showErrorToast,
      },
    );
  }

  return (
    <>
      <MemberPicker
        club={club}
        title={t('club.settings.transfer')}
        message={t('club.settings.transferPick')}
        emptyMessage={t('club.settings.transferEmpty')}
        isListed={({ id, userId }) => userId !== null && id !== club.membershipId}
        selected={selected}
        onSelect={setSelected}
        footer={
          <Button
            label={t('club.settings.transfer')}
            disabled={!selected}
            onPress={() => setIsConfirming(true)}
          />
        }
      />
      <ConfirmSheet
        visible={isConfirming}
        onClose={() => setIsConfirming(false)}
        destructive
        title={t('club.settings.transferTitle', { name })}
        message={t('roster.actions.transferMessage', { name })}
        confirmLabel={t('club.settings.transferConfirm')}
        loading={setRole.isPending}
        onConfirm={transferOwnership}
      />
    </>
  );
}
