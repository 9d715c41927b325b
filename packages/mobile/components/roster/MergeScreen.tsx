import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Club } from '../../hooks/useClubs';
import { useMembers, useMergeMembers, type Member } from '../../hooks/useMembers';
import { showErrorToast, showToast } from '../../utils/toast';
import { returnToClubTab } from '../club/navigation';
import { Button } from '../ui/Button';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { MemberPicker } from './MemberPicker';

interface MergeScreenProps {
  club: Club;
  /** The entry whose duplicate is to be chosen. */
  membershipId: string;
}

export function MergeScreen({ club, membershipId }: MergeScreenProps): ReactElement {
  const { t } = useTranslation();
  const member = useMembers(club.id).data?.find(({ id }) => id === membershipId);
  const mergeMembers = useMergeMembers(club.id);
  const [selected, setSelected] = useState<Member | null>(null);
  const [isConfirming, setIsConfirming] = useState(false);
  // Only a name-only entry can be retired.
  const isNameOnly = member?.userId === null;
  const [kept, retired] = isNameOnly ? [selected, member] : [member, selected];

  function mergeEntries(): void {
    if (!kept || !retired) return;
    mergeMembers.mutate(
      { keptId: kept.id, retiredId: retired.id },
      {
        onSuccess() {
          setIsConfirming(false);
          showToast(t('roster.merge.done', { name: kept.displayName }));
          returnToClubTab();
        },
        onError: showErrorToast,
      },
    );
  }

  return (
    <>
      <MemberPicker
        club={club}
        title={t('roster.merge.title')}
        message={member ? t('roster.merge.pick', { name: member.displayName }) : ''}
        emptyMessage={t('roster.merge.empty')}
        isListed={({ id, userId }) => id !== membershipId && (isNameOnly || userId === null)}
        selected={selected}
        onSelect={setSelected}
        footer={
          <Button
            label={t('roster.merge.confirm')}
            icon="merge"
            disabled={!kept || !retired}
            onPress={() => setIsConfirming(true)}
          />
        }
      />
      <ConfirmSheet
        visible={isConfirming}
        onClose={() => setIsConfirming(false)}
        destructive
        title={t('roster.merge.confirmTitle')}
        message={t('roster.merge.confirmMessage', {
          kept: kept?.displayName,
          retired: retired?.displayName,
        })}
        confirmLabel={t('roster.merge.confirm')}
        loading={mergeMembers.isPending}
        onConfirm={mergeEntries}
      />
    </>
  );
}
