import type { ReactElement } from 'react';

import { usePaymentActions, useSessionPayments } from '../../hooks/useSessionPayments';
import { BulkPaymentButton } from './BulkPaymentButton';

interface MarkAllPaidButtonProps {
  sessionId: string;
}

/** The session screen's footer while an organiser has the fee panel open. */
export function MarkAllPaidButton({ sessionId }: MarkAllPaidButtonProps): ReactElement {
  const charges = useSessionPayments(sessionId).data?.charges ?? [];
  const { markAllPaid } = usePaymentActions(sessionId);

  return <BulkPaymentButton charges={charges} onPress={(ids) => void markAllPaid(ids)} />;
}
