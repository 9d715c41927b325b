import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { usePaymentActions, useSessionPayments } from '../../hooks/useSessionPayments';
import { Button } from '../ui/Button';
import { BulkPaymentButton } from './BulkPaymentButton';

interface MarkAllPaidButtonProps {
  sessionId: string;
}

/** The organiser's footer under the fee panel. With nobody to bill, it leads to the replies. */
export function MarkAllPaidButton({ sessionId }: MarkAllPaidButtonProps): ReactElement {
  const { t } = useTranslation();
  const charges = useSessionPayments(sessionId).data?.charges;
  const { markAllPaid } = usePaymentActions(sessionId);

  if (charges?.length === 0) {
    const showReplies = (): void => router.setParams({ tab: 'replies' });
    return <Button label={t('board.seeReplies')} icon="people" onPress={showReplies} />;
  }
  return <BulkPaymentButton charges={charges ?? []} onPress={(ids) => void markAllPaid(ids)} />;
}
