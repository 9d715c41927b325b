import type { Json } from './apiClient';
import {
  addNameOnlyMembers,
  createStartedRound,
  createTestClub,
  createTestSession,
  createTestUser,
  setReplies,
} from './builders';

/** Plays one game per character of `outcomes`: the first two players win on `W` and lose on `L`. */
export async function playGames({ organiser, session, membershipIds }: Json, outcomes: string) {
  for (const outcome of outcomes) {
    const [game] = (await createStartedRound(organiser, session)).games;
    const [scoreA, scoreB] = outcome === 'W' ? [21, 15] : [15, 21];
    await organiser.put(`/games/${game.id}/score`, { scoreA, scoreB, membershipIds });
  }
}

/** The organiser Aoi and Ren (a woman and a man) have played `outcomes` against Mei and Sho. */
export async function createPlayedClub(outcomes: string) {
  const organiser = await createTestUser('Aoi', 'female');
  const club = await createTestClub(organiser);
  const session = await createTestSession(organiser, club, { courtCount: 1 });
  const [ren, sho] = await addNameOnlyMembers(organiser, club, ['Ren', 'Sho'], 'male');
  const [mei] = await addNameOnlyMembers(organiser, club, ['Mei'], 'female');
  const context = { organiser, club, session, membershipIds: [club.membershipId, ren, mei, sho] };
  await setReplies(organiser, session, context.membershipIds);
  await playGames(context, outcomes);
  return context;
}
