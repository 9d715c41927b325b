import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSubmitClaim } from '../../hooks/useClaims';
import type { Club } from '../../hooks/useClubs';
import type { Member } from '../../hooks/useMembers';
import { showErrorToast, showToast } from '../../utils/toast';
import { returnToClubTab } from '../club/navigation';
import { Button } from '../ui/Button';
import { MemberPicker } from './MemberPicker';

interface ClaimScreenProps {
  club: Club;
}

export function ClaimScreen({ club }: ClaimScreenProps): ReactElement {
  const { t } = useTranslation();
  const submitClaim = useSubmitClaim(club.id);
  const [selected, setSelected] = useState<Member | null>(null);

  function claimSelectedMember(): void {
    if (!selected) return;
    submitClaim.mutate(selected.id, {
      onSuccess() {
        showToast(t('roster.claim.sent'));
        returnToClubTab();
      },
      onError: showErrorToast,
    });
  }

  return (
    <MemberPicker
      club={club}
      title={t('roster.claim.title')}
      message={t('roster.claim.message')}
      emptyMessage={t('roster.claim.empty')}
      isListed={({ userId }) => userId === null}
      selected={selected}
      onSelect={setSelected}
      footer={
        <>
          <Button
            label={t('roster.claim.submit')}
            disabled={!selected}
            loading={submitClaim.isPending}
            onPress={claimSelectedMember}
          />
          <Button
            label={t('roster.claim.skip')}
            variant="text"
            size="small"
            onPress={returnToClubTab}
          />
        </>
      }
    />
  );
}
