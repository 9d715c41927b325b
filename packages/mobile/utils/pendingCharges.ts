import type { Schemas } from '../services/api/types';
import type { Charge } from './charges';
import type { ReplyChoice } from './replyView';
import { isOrganiser } from './roles';
import { getStandardFee, wouldBeWaitlisted } from './sessionRules';

/** The latest reply of each membership id that the server's data may not show yet. */
export type PendingChoices = ReadonlyMap<string, ReplyChoice>;

/** Adds an unpaid charge for each person whom an organiser's pending reply is expected to admit. */
export function addPendingAttendees(
  charges: Charge[],
  choices: PendingChoices,
  session: Schemas['SessionDetail'],
  nowMs: number,
): Charge[] {
  if (!isOrganiser(session.myRole) || wouldBeWaitlisted(session, nowMs)) return charges;
  const chargedIds = new Set(charges.map(({ player }) => player.membershipId));
  const addedCharges = [...session.replies, ...session.unrepliedMembers]
    .filter(({ membershipId }) => choices.get(membershipId) === 'attending')
    .filter(({ membershipId }) => !chargedIds.has(membershipId))
    .map((player) => ({
      player,
      amount: getStandardFee(session, player.role),
      isPaid: false,
      method: null,
    }));
  return [...charges, ...addedCharges];
}

/** Removes the unpaid charge of each person whose pending reply withdraws them. */
export function removePendingAbsentees(charges: Charge[], choices: PendingChoices): Charge[] {
  return charges.filter(
    ({ isPaid, player }) =>
      isPaid || (choices.get(player.membershipId) ?? 'attending') === 'attending',
  );
}
