import { useRef } from 'react';

import { sendReply } from '../../hooks/useReplies';
import type { ReplyChoice } from '../../utils/replyView';

const DOUBLE_TAP_INTERVAL_MS = 400;

/**
 * Returns a function that replies for a member, and ignores the second tap of a double tap: an
 * answered row leaves its section, so that tap hits the next member's row.
 */
export function useQuickReply(
  sessionId: string,
): (membershipId: string, choice: ReplyChoice) => void {
  const lastSentAtRef = useRef(0);

  return (membershipId, choice) => {
    const nowMs = Date.now();
    if (Math.abs(nowMs - lastSentAtRef.current) < DOUBLE_TAP_INTERVAL_MS) return;
    lastSentAtRef.current = nowMs;
    sendReply(sessionId, membershipId, choice);
  };
}
