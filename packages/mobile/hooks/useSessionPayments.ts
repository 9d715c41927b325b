import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { api, unwrap } from '../services/api/client';
import type { Schemas } from '../services/api/types';
import type { WriteOutcome } from '../services/writeQueue/types';
import { enqueueWrite } from '../services/writeQueue/writeQueue';
import { applyChargeEdit, invertChargeEdit, type Charge, type ChargeEdit } from '../utils/charges';
import { describeChargeEdit, showUndoToast } from '../utils/chargeToasts';
import { addPendingAttendees, removePendingAbsentees } from '../utils/pendingCharges';
import { useNow } from './useNow';
import { usePendingWrites, type PendingWrite } from './usePendingWrites';
import { usePendingChoices } from './useReplies';
import { useSession } from './useSession';

const PAYMENT_PATH = '/api/v1/sessions/{sessionId}/payments/{membershipId}';
const MARK_PAID_PATH = '/api/v1/sessions/{sessionId}/payments/mark-all-paid';
const MARK_UNPAID_PATH = '/api/v1/sessions/{sessionId}/payments/mark-all-unpaid';
const WRITE_PATHS = [PAYMENT_PATH, MARK_PAID_PATH, MARK_UNPAID_PATH] as const;

interface SessionFees {
  charges: Charge[];
  paymentInstructions: string;
}

interface PaymentActions {
  editCharge: (charge: Charge, edit: ChargeEdit) => Promise<void>;
  markAllPaid: (membershipIds: string[]) => Promise<void>;
}

function applyWrite(
  charges: Charge[],
  write: PendingWrite<(typeof WRITE_PATHS)[number]>,
): Charge[] {
  const isUnsent = write.status === 'unsent';
  if (write.path === PAYMENT_PATH) {
    return applyChargeEdit(charges, [write.params.path.membershipId], write.body, isUnsent);
  }
  const edit = { isPaid: write.path === MARK_PAID_PATH };
  return applyChargeEdit(charges, write.body.membershipIds ?? [], edit, isUnsent);
}

/** The session's fees, with the queued edits and replies applied. */
export function useSessionPayments(sessionId: string): UseQueryResult<SessionFees> {
  const writes = usePendingWrites(sessionId, WRITE_PATHS);
  const choices = usePendingChoices(sessionId);
  const { data: session } = useSession(sessionId);
  const nowMs = useNow();
  const applyWrites = useCallback(
    ({ payments, paymentInstructions }: Schemas['SessionPayments']): SessionFees => {
      const charges = session ? addPendingAttendees(payments, choices, session, nowMs) : payments;
      return {
        charges: removePendingAbsentees(writes.reduce(applyWrite, charges), choices),
        paymentInstructions,
      };
    },
    [writes, choices, session, nowMs],
  );

  return useQuery({
    queryKey: ['sessions', sessionId, 'payments'],
    queryFn: () =>
      unwrap(api.GET('/api/v1/sessions/{sessionId}/payments', { params: { path: { sessionId } } })),
    select: applyWrites,
  });
}

/** Each action goes through the write queue, and offers its undo in a toast. */
export function usePaymentActions(sessionId: string): PaymentActions {
  const { t } = useTranslation();

  function enqueueEdit(membershipId: string, body: ChargeEdit): Promise<WriteOutcome> {
    const params = { path: { sessionId, membershipId } };
    return enqueueWrite({ sessionId, method: 'PATCH', path: PAYMENT_PATH, params, body });
  }

  function enqueueStatus(membershipIds: string[], isPaid: boolean): Promise<WriteOutcome> {
    return enqueueWrite({
      sessionId,
      method: 'POST',
      path: isPaid ? MARK_PAID_PATH : MARK_UNPAID_PATH,
      params: { path: { sessionId } },
      body: { membershipIds },
    });
  }

  function offerUndo({ status }: WriteOutcome, message: string, undo: () => unknown): void {
    if (status === 'refused') return;
    // This toast replaces the queue's own, so it has to repeat that the write is waiting.
    showUndoToast(status === 'queued' ? t('offline.queuedToast') : message, undo);
  }

  async function editCharge(charge: Charge, edit: ChargeEdit): Promise<void> {
    const { membershipId } = charge.player;
    const outcome = await enqueueEdit(membershipId, edit);
    offerUndo(outcome, describeChargeEdit(charge, edit), () =>
      enqueueEdit(membershipId, invertChargeEdit(charge, edit)),
    );
  }

  async function markAllPaid(membershipIds: string[]): Promise<void> {
    const outcome = await enqueueStatus(membershipIds, true);
    offerUndo(outcome, t('fees.toast.allPaid', { count: membershipIds.length }), () =>
      enqueueStatus(membershipIds, false),
    );
  }

  return { editCharge, markAllPaid };
}
