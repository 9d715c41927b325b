import type { Json } from './apiClient';
import {
  createTestClub,
  createTestSession,
  createTestUser,
  getClubDate,
  setProExpiry,
  setReplies,
  type TestUser,
} from './builders';

/** A new club that has the PRO organiser tools. */
export async function createProClub(overrides: object = {}) {
  const organiser = await createTestUser('Organiser');
  const club = await createTestClub(organiser, overrides);
  await setProExpiry(organiser);
  await organiser.patch('/me', { proClubId: club.id });
  return { organiser, club };
}

/** A closed ¥500 session that `membershipIds` attended and have not paid for. */
export async function createClosedSession(
  organiser: TestUser,
  club: Json,
  membershipIds: string[],
  dayOffset = 0,
) {
  const session = await createTestSession(organiser, club, { date: getClubDate(dayOffset) });
  await setReplies(organiser, session, membershipIds);
  await organiser.post(`/sessions/${session.id}/close`);
  return session;
}
