import { randomUUID } from 'node:crypto';

import { anonymousClient, createApiClient, type Json } from './apiClient';

const DAY_MS = 24 * 60 * 60 * 1000;

type Gender = 'male' | 'female' | 'unspecified';

/** An account, and an API client that acts as it. */
export type TestUser = Awaited<ReturnType<typeof signInTestUser>>;

export function createTestEmail() {
  return `${randomUUID()}@example.com`;
}

export async function getSignInCode(email: string): Promise<string> {
  const { code } = await anonymousClient.get(
    `/dev/sign-in-code?email=${encodeURIComponent(email)}`,
  );
  return code;
}

export async function signInTestUser(email: string) {
  await anonymousClient.post('/auth/request-code', { email, language: 'en' });
  const code = await getSignInCode(email);
  const { token, user } = await anonymousClient.post('/auth/verify-code', {
    email,
    code,
    language: 'en',
  });
  return {
    id: user.id as string,
    email,
    displayName: user.displayName as string,
    token: token as string,
    ...createApiClient(token),
  };
}

export async function createTestUser(displayName = 'Aoi', gender: Gender = 'unspecified') {
  const user = await signInTestUser(createTestEmail());
  await user.patch('/me', { displayName, gender });
  return { ...user, displayName };
}

/** A negative `dayCount` gives a lapsed subscription. */
export async function setProExpiry(user: TestUser, dayCount = 30) {
  const expiresAt = new Date(Date.now() + dayCount * DAY_MS).toISOString();
  await anonymousClient.put('/dev/entitlement', { email: user.email, expiresAt });
}

/** The club's `membershipId` is that of `owner`. */
export function createTestClub(owner: TestUser, overrides: object = {}): Promise<Json> {
  return owner.post('/clubs', { name: 'Sunday Shuttle', isPublic: false, ...overrides });
}

/** Creates an account that has joined `club`. */
export async function createTestMember(club: Json, displayName: string, gender?: Gender) {
  const user = await createTestUser(displayName, gender);
  const { membershipId } = await user.post('/clubs/join', { inviteCode: club.inviteCode });
  return { ...user, membershipId: membershipId as string };
}

/** Returns the membership ids, in the order of `displayNames`. */
export async function addNameOnlyMembers(
  organiser: TestUser,
  club: Json,
  displayNames: string[],
  gender: Gender = 'unspecified',
) {
  const membershipIds: string[] = [];
  for (const displayName of displayNames) {
    const { id } = await organiser.post(`/clubs/${club.id}/members`, { displayName, gender });
    membershipIds.push(id);
  }
  return membershipIds;
}

/** Returns the `YYYY-MM-DD` that is `dayOffset` days from today in Tokyo, the default time zone. */
export function getClubDate(dayOffset = 0) {
  return new Date(Date.now() + dayOffset * DAY_MS).toLocaleDateString('sv', {
    timeZone: 'Asia/Tokyo',
  });
}

/** The default date is tomorrow, so that replies are open whenever the test runs. */
export function createTestSession(
  organiser: TestUser,
  club: Json,
  overrides: object = {},
): Promise<Json> {
  return organiser.post(`/clubs/${club.id}/sessions`, {
    date: getClubDate(1),
    startTime: '19:00',
    endTime: '21:00',
    venue: 'Central Gym',
    courtCount: 2,
    capacity: null,
    fee: 500,
    ...overrides,
  });
}

export async function setReplies(
  actor: TestUser,
  session: Json,
  membershipIds: string[],
  state = 'attending',
) {
  for (const membershipId of membershipIds) {
    await actor.put(`/sessions/${session.id}/replies/${membershipId}`, { state });
  }
}

/** A club and a session that name-only members attend. The organiser has not replied. */
export async function createAttendedSession(attendeeNames: string[], overrides: object = {}) {
  const organiser = await createTestUser('Organiser');
  const club = await createTestClub(organiser);
  const session = await createTestSession(organiser, club, overrides);
  const membershipIds = await addNameOnlyMembers(organiser, club, attendeeNames);
  await setReplies(organiser, session, membershipIds);
  return { organiser, club, session, membershipIds };
}

export function createPlayerNames(playerCount: number) {
  return Array.from({ length: playerCount }, (_, index) => `Player ${index + 1}`);
}

export function generateRound(organiser: TestUser, session: Json): Promise<Json> {
  return organiser.post(`/sessions/${session.id}/rounds`);
}

export async function createStartedRound(organiser: TestUser, session: Json): Promise<Json> {
  const round = await generateRound(organiser, session);
  await organiser.post(`/rounds/${round.id}/start`);
  return round;
}

export function submitScore(
  actor: TestUser,
  game: Json,
  scoreA: number,
  scoreB: number,
): Promise<Json> {
  return actor.put(`/games/${game.id}/score`, { scoreA, scoreB });
}

/** A club, and a session of it that `member` has not answered yet. */
export async function createOpenSession(overrides: object = {}) {
  const organiser = await createTestUser('Organiser');
  const club = await createTestClub(organiser);
  const member = await createTestMember(club, 'Aoi');
  const session = await createTestSession(organiser, club, overrides);
  return { organiser, club, member, session };
}

export async function getReplyState(viewer: TestUser, session: Json, membershipId: string) {
  const { replies } = await viewer.get(`/sessions/${session.id}`);
  return replies.find((reply: Json) => reply.membershipId === membershipId)?.state;
}
