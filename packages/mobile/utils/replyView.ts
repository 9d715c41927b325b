import type { Schemas } from '../services/api/types';

export type ReplyChoice = Schemas['ReplyChoice'];

/** A stored reply with the device's pending writes applied. */
export interface ReplyView {
  state: Schemas['ReplyState'] | 'notReplied';
  waitPosition: number | null;
  /** An "attending" that the server has not answered. `state` stays as it was until it has. */
  isAttendanceRequested: boolean;
  isUnsent: boolean;
}

export interface PendingReply {
  choice: ReplyChoice;
  isUnsent: boolean;
}

export type StoredReply = Pick<Schemas['Reply'], 'state' | 'waitPosition'> | null;

export const REPLY_CHOICES: readonly ReplyChoice[] = ['attending', 'undecided', 'absent'];

/** The button that `reply` corresponds to. */
export function getChoice({ state, isAttendanceRequested }: ReplyView): ReplyChoice | null {
  if (isAttendanceRequested || state === 'attending' || state === 'waitlisted') return 'attending';
  return state === 'undecided' || state === 'absent' ? state : null;
}

function applyPendingReply(reply: ReplyView, { choice, isUnsent }: PendingReply): ReplyView {
  if (choice !== 'attending') {
    return { state: choice, waitPosition: null, isAttendanceRequested: false, isUnsent };
  }
  const isAdmitted = reply.state === 'attending' || reply.state === 'waitlisted';
  return { ...reply, isAttendanceRequested: !isAdmitted, isUnsent };
}

/** `pendingReplies` are oldest first. */
export function createReplyView(stored: StoredReply, pendingReplies: PendingReply[]): ReplyView {
  return pendingReplies.reduce(applyPendingReply, {
    state: stored?.state ?? 'notReplied',
    waitPosition: stored?.waitPosition ?? null,
    isAttendanceRequested: false,
    isUnsent: false,
  });
}
