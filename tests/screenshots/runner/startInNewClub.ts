import { createTestClub, createTestUser } from '../../support/builders';

/** Opens `route`, with its `:clubId` filled in, as the owner of an empty club. */
export function startInNewClub(route: string) {
  return async () => {
    const user = await createTestUser('美咲', 'female');
    const club = await createTestClub(user, { name: 'サンデーシャトル' });
    return { user, path: route.replace(':clubId', club.id) };
  };
}
