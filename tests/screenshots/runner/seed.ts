import type { Json } from '../../support/apiClient';
import type { SceneContext } from './scene';

export async function findSeededClub({ organiser }: SceneContext): Promise<Json> {
  const clubs = await organiser.get('/clubs');
  return clubs.find((club: Json) => club.hasOrganiserTools);
}

export async function listSeededMembers(context: SceneContext): Promise<Json[]> {
  const club = await findSeededClub(context);
  return context.organiser.get(`/clubs/${club.id}/members`);
}
