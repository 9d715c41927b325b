import type { Json } from './apiClient';
import {
  addNameOnlyMembers,
  createPlayerNames,
  createTestClub,
  createTestSession,
  createTestUser,
  setReplies,
  type TestUser,
} from './builders';

/** A public club's session with `attendeeCount` attendees. `clubFields` gives its name and area. */
export async function createPublicSession(
  clubFields: object,
  attendeeCount = 0,
  sessionFields: object = {},
) {
  const organiser = await createTestUser('Organiser');
  const club = await createTestClub(organiser, { isPublic: true, ...clubFields });
  const session = await createTestSession(organiser, club, { capacity: 4, ...sessionFields });
  const membershipIds = await addNameOnlyMembers(organiser, club, createPlayerNames(attendeeCount));
  await setReplies(organiser, session, membershipIds);
  return { organiser, club, session };
}

export async function createApplicant(
  session: Json,
  displayName: string,
  message = '',
): Promise<TestUser & { membershipId: string }> {
  const user = await createTestUser(displayName);
  const { membershipId } = await user.post(`/sessions/${session.id}/applications`, { message });
  return { ...user, membershipId };
}
