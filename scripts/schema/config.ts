/** The values that get each operation past its access check and its look-ups. */
import type { operations } from '@hanewa/mobile/services/api/schema';

import { createApi } from '../support/api';
import { getDateFromToday } from '../support/dataset';
import { SESSION_SETTINGS, type Fixture } from './fixture';

export type OperationId = keyof operations;

/** Keys are Schemathesis parameter names, apart from `token`, which selects the caller. */
type Overrides = { token?: string } & Record<string, unknown>;

/** One `[[operations]]` table of schemathesis.toml. */
export async function createOperationConfig(
  origin: string,
  operationId: OperationId,
  fixture: Fixture,
): Promise<string> {
  const { token = fixture.owner.token, ...parameters }: Overrides = {
    'path.clubId': fixture.clubId,
    'path.sessionId': fixture.sessionId,
    'path.templateId': fixture.templateId,
    'path.roundId': fixture.plannedRound.id,
    'path.gameId': fixture.liveGame.id,
    'path.membershipId': fixture.attendeeIds[1],
    'path.firstMembershipId': fixture.attendeeIds[2],
    'path.secondMembershipId': fixture.attendeeIds[3],
    ...(operationId === 'verify_code'
      ? await requestCode(origin)
      : listOverrides(fixture)[operationId]),
  };
  return `[[operations]]
include-operation-id = "${operationId}"
headers = ${formatToml({ Authorization: `Bearer ${token}` })}
parameters = ${formatToml(parameters)}
`;
}

function listOverrides(fixture: Fixture): Partial<Record<OperationId, Overrides>> {
  const { applicant, claimant, liveGame, nameOnlyId, plannedRound } = fixture;
  const aboutApplicant = { 'path.membershipId': applicant.membershipId };
  const aboutClaimant = { 'path.membershipId': claimant.membershipId };
  const aboutNameOnlyMember = { 'path.membershipId': nameOnlyId };
  const attendees = { 'body.membershipIds': fixture.attendeeIds };
  const templateSettings = buildValidSettings('body.settings');
  const subscription = {
    subscriptionId: crypto.randomUUID(),
    expiresAt: `${getDateFromToday(30)}T00:00:00Z`,
  };
  return {
    approve_application: aboutApplicant,
    approve_claim: { ...aboutClaimant, 'body.claimedId': nameOnlyId },
    block_applicant: aboutApplicant,
    create_reply_link: aboutNameOnlyMember,
    create_sessions: { ...buildValidSettings('body'), 'body.date': getDateFromToday(7) },
    create_template: templateSettings,
    delete_account: { token: claimant.token },
    delete_claim: aboutClaimant,
    get_reply_link_status: aboutNameOnlyMember,
    join_club: { token: applicant.token, 'body.inviteCode': fixture.inviteCode },
    leave_club: { token: claimant.token },
    mark_all_unpaid: attendees,
    mark_dues: attendees,
    merge_members: { 'body.keptId': claimant.membershipId, 'body.retiredId': nameOnlyId },
    refill_court: { 'body.finishedGameId': liveGame.id },
    reject_application: aboutApplicant,
    replace_round_lineup: {
      'body.games': plannedRound.games.map(({ id, membershipIds }) => ({ id, membershipIds })),
    },
    replace_template: templateSettings,
    request_code: { 'body.email': 'requested@example.com' },
    revoke_reply_links: aboutNameOnlyMember,
    submit_application: { token: applicant.token },
    submit_claim: { 'body.claimedId': nameOnlyId },
    submit_receipt: { 'body.receipt': JSON.stringify(subscription) },
    submit_score: { 'body.scoreA': 21 },
    substitute_player: {
      'body.outgoingMembershipId': liveGame.membershipIds[0],
      'body.incomingMembershipId': fixture.restingId,
    },
    unblock_applicant: aboutApplicant,
    update_member: aboutNameOnlyMember,
    withdraw_application: { token: applicant.token },
  };
}

/** The schema cannot express the rules of these three, so random values would rarely pass. */
function buildValidSettings(prefix: string): Overrides {
  const names = ['startTime', 'endTime', 'targetPoints'] as const;
  return Object.fromEntries(names.map((name) => [`${prefix}.${name}`, SESSION_SETTINGS[name]]));
}

async function requestCode(origin: string): Promise<Overrides> {
  const email = 'verified@example.com';
  await createApi(origin, '').POST('/api/v1/auth/request-code', { body: { email } });
  const { code } = await (await fetch(`${origin}/dev/sign-in-code?email=${email}`)).json();
  return { 'body.email': email, 'body.code': code };
}

function formatToml(value: unknown): string {
  if (Array.isArray(value)) return `[${value.map(formatToml).join(', ')}]`;
  if (typeof value !== 'object' || value === null) return JSON.stringify(value);
  const pairs = Object.entries(value).map(([key, item]) => `"${key}" = ${formatToml(item)}`);
  return `{ ${pairs.join(', ')} }`;
}
