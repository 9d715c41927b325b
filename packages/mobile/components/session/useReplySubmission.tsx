import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useNow } from '../../hooks/useNow';
import { sendReply } from '../../hooks/useReplies';
import type { SessionSummary } from '../../hooks/useSessionLists';
import type { ReplyChoice, ReplyView } from '../../utils/replyView';
import { hasActiveWaitlist } from '../../utils/sessionRules';
import { ConfirmSheet } from '../ui/ConfirmSheet';

interface ReplyTarget {
  session: SessionSummary;
  membershipId: string;
  reply: ReplyView;
  confirmationTitle: string;
}

interface ReplySubmission {
  submitChoice: (choice: ReplyChoice) => void;
  /** The caller renders it. */
  confirmationSheet: ReactElement;
}

/** Sends a reply at once, except a withdrawal that would promote someone from the waitlist. */
export function useReplySubmission({
  session,
  membershipId,
  reply,
  confirmationTitle,
}: ReplyTarget): ReplySubmission {
  const { t } = useTranslation();
  const nowMs = useNow();
  const [unconfirmedChoice, setUnconfirmedChoice] = useState<ReplyChoice | null>(null);

  function submitChoice(choice: ReplyChoice): void {
    const isWithdrawal = reply.state === 'attending' && choice !== 'attending';
    if (isWithdrawal && hasActiveWaitlist(session, nowMs)) setUnconfirmedChoice(choice);
    else sendReply(session.id, membershipId, choice);
  }

  function confirmChoice(): void {
    if (unconfirmedChoice) sendReply(session.id, membershipId, unconfirmedChoice);
    setUnconfirmedChoice(null);
  }

  const confirmationSheet = (
    <ConfirmSheet
      visible={unconfirmedChoice !== null}
      onClose={() => setUnconfirmedChoice(null)}
      title={confirmationTitle}
      message={t('session.withdrawal.message', { count: session.waitlistCount })}
      confirmLabel={t('session.withdrawal.confirm')}
      cancelLabel={t('session.withdrawal.keep')}
      destructive
      onConfirm={confirmChoice}
    />
  );
  return { submitChoice, confirmationSheet };
}
