import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { calculateTotals, listOutstandingIds, type Charge } from '../../utils/charges';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { OnlineButton } from './OnlineButton';

interface BulkPaymentButtonProps {
  charges: Charge[];
  needsConnection?: boolean;
  /** Receives the people who show as unpaid, so that nobody is marked unseen. */
  onPress: (membershipIds: string[]) => void;
}

export function BulkPaymentButton({
  charges,
  needsConnection = false,
  onPress,
}: BulkPaymentButtonProps): ReactElement {
  const { t } = useTranslation();
  const { paidCount, unpaidCount } = calculateTotals(charges);
  const MarkButton = needsConnection ? OnlineButton : Button;

  if (paidCount > 0 && unpaidCount === 0) {
    return <Banner tone="success" icon="checkAll" message={t('fees.allPaid')} />;
  }
  return (
    <MarkButton
      label={t('fees.markAllPaid')}
      icon="checkAll"
      disabled={unpaidCount === 0}
      onPress={() => onPress(listOutstandingIds(charges))}
    />
  );
}
