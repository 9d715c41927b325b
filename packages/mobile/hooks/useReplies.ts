import { useCallback, useMemo } from 'react';

import { enqueueWrite } from '../services/writeQueue/writeQueue';
import type { PendingChoices } from '../utils/pendingCharges';
import {
  createReplyView,
  type ReplyChoice,
  type ReplyView,
  type StoredReply,
} from '../utils/replyView';
import { usePendingWrites } from './usePendingWrites';
import type { SessionSummary } from './useSessionLists';

const REPLY_PATH = '/api/v1/sessions/{sessionId}/replies/{membershipId}';

export type ReplyResolver = (
  sessionId: string,
  membershipId: string,
  stored: StoredReply,
) => ReplyView;

/** The queue tells the user when the reply has to wait or is refused. */
export function sendReply(sessionId: string, membershipId: string, choice: ReplyChoice): void {
  void enqueueWrite({
    sessionId,
    method: 'PUT',
    path: REPLY_PATH,
    params: { path: { sessionId, membershipId } },
    body: { state: choice },
  });
}

/** Returns a function that overlays the device's pending writes on a stored reply. */
export function useReplyResolver(): ReplyResolver {
  const writes = usePendingWrites(null, REPLY_PATH);

  return useCallback(
    (sessionId, membershipId, stored) => {
      const pendingReplies = writes
        .filter(({ params: { path } }) => path.sessionId === sessionId)
        .filter(({ params: { path } }) => path.membershipId === membershipId)
        .map(({ body, status }) => ({ choice: body.state, isUnsent: status === 'unsent' }));
      return createReplyView(stored, pendingReplies);
    },
    [writes],
  );
}

export function usePendingChoices(sessionId: string): PendingChoices {
  const writes = usePendingWrites(sessionId, REPLY_PATH);
  return useMemo(
    () => new Map(writes.map(({ params, body }) => [params.path.membershipId, body.state])),
    [writes],
  );
}

export function useOwnReply(session: SessionSummary): ReplyView {
  return useReplyResolver()(session.id, session.myMembershipId, session.myReply);
}
