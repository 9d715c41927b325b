import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';

import type { Schemas } from '../services/api/types';
import { isOrganiser } from './roles';

type Session = Schemas['SessionSummary'];

export function hasStarted(session: Session, nowMs: number): boolean {
  return Date.parse(session.startsAt) <= nowMs;
}

export function hasEnded(session: Session, nowMs: number): boolean {
  return Date.parse(session.endsAt) <= nowMs;
}

/** Members reply until the start, organisers until the close, and visitors apply instead. */
export function canReply(session: Session, nowMs: number): boolean {
  if (session.status !== 'open' || session.myRole === 'visitor') return false;
  return isOrganiser(session.myRole) || !hasStarted(session, nowMs);
}

export function isFull(session: Session): boolean {
  return session.capacity !== null && session.attendingCount >= session.capacity;
}

/** From the start, an organiser admits past the capacity. */
export function wouldBeWaitlisted(session: Session, nowMs: number): boolean {
  return isFull(session) && !hasStarted(session, nowMs);
}

/** Whether a withdrawal would promote someone, so that it cannot be undone. */
export function hasActiveWaitlist(session: Session, nowMs: number): boolean {
  return session.waitlistCount > 0 && !hasStarted(session, nowMs);
}

/** What someone in `role` pays unless an organiser sets their amount by hand. */
export function getStandardFee(session: Session, role: Schemas['MemberRole']): number {
  if (role === 'visitor') return session.visitorFee ?? session.fee;
  return session.isCoveredByDues ? 0 : session.fee;
}

/** Counts calendar days in the club's time zone, whose offset follows from the session's start. */
export function countDaysUntil(session: Session, nowMs: number): number {
  const offsetMs =
    Date.parse(`${session.date}T${session.startTime}:00Z`) - Date.parse(session.startsAt);
  const clubToday = new Date(nowMs + offsetMs).toISOString().slice(0, 'YYYY-MM-DD'.length);
  return differenceInCalendarDays(parseISO(session.date), parseISO(clubToday));
}

/** A visitor sees the attendees and the board only while approved. */
export function isParticipant({ myRole, myReply }: Session): boolean {
  return myRole !== 'visitor' || myReply?.state === 'attending' || myReply?.state === 'waitlisted';
}
