import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSetClubBlocked } from '../../hooks/useModeration';
import type { Schemas } from '../../services/api/types';
import { showToast } from '../../utils/toast';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { ListingSheet } from './ListingSheet';
import { ReportSheet } from './ReportSheet';

/** Which of a listing's sheets is open. */
export type ListingStep = 'details' | 'report' | 'block' | null;

interface ListingSheetsProps {
  listing: Schemas['Listing'];
  step: ListingStep;
  onStepChange: (step: ListingStep) => void;
}

export function ListingSheets({ listing, step, onStepChange }: ListingSheetsProps): ReactElement {
  const { t } = useTranslation();
  const setClubBlocked = useSetClubBlocked();
  const closeSheet = (): void => onStepChange(null);

  function handleBlocked(): void {
    closeSheet();
    showToast(t('visitors.blocked'), 'success', {
      label: t('common.undo'),
      onPress: () => setClubBlocked.mutate({ id: listing.clubId, isBlocked: false }),
    });
  }

  return (
    <>
      <ListingSheet
        listing={listing}
        visible={step === 'details'}
        onClose={closeSheet}
        onReport={() => onStepChange('report')}
        onBlock={() => onStepChange('block')}
      />
      <ReportSheet sessionId={listing.sessionId} visible={step === 'report'} onClose={closeSheet} />
      <ConfirmSheet
        visible={step === 'block'}
        onClose={closeSheet}
        title={t('visitors.blockClub.title', { name: listing.clubName })}
        message={t('visitors.blockClub.message')}
        confirmLabel={t('visitors.block')}
        destructive
        loading={setClubBlocked.isPending}
        onConfirm={() =>
          setClubBlocked.mutate(
            { id: listing.clubId, isBlocked: true },
            { onSuccess: handleBlocked },
          )
        }
      />
    </>
  );
}
