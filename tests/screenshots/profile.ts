import { createTestUser, setProExpiry } from '../support/builders';
import { createPlayedClub } from '../support/games';
import type { Scene } from './runner/scene';
import { listSeededMembers } from './runner/seed';

function createAvatarScene(category: 'hairColor' | 'outfit' | 'parts'): Scene {
  return {
    name: `avatar-${category}`,
    start: ({ member }) => ({ path: '/profile/avatar', user: member }),
    interact: (page, { t }) =>
      page.getByRole('tab', { name: t(`avatar.categories.${category}`), exact: true }).click(),
  };
}

export const scenes: Scene[] = [
  { name: 'organiser', start: '/profile', height: 1500 },
  { name: 'member', start: ({ member }) => ({ path: '/profile', user: member }), height: 1500 },
  { name: 'no-club', start: async () => ({ path: '/profile', user: await createTestUser('葵') }) },
  {
    name: 'no-games',
    start: async () => ({ path: '/profile', user: (await createPlayedClub('')).organiser }),
    height: 1100,
  },
  {
    name: 'displayed-title',
    async start() {
      const { organiser } = await createPlayedClub('WWW');
      await setProExpiry(organiser);
      await organiser.patch('/me', { displayName: '長谷川 あおい' });
      await organiser.put('/me/displayed-title', { titleKey: 'first_win' });
      return { path: '/profile', user: organiser };
    },
  },
  { name: 'edit', start: '/profile/edit' },
  { name: 'avatar', start: '/profile/avatar' },
  createAvatarScene('hairColor'),
  createAvatarScene('outfit'),
  createAvatarScene('parts'),
  {
    name: 'member-card',
    async start(context) {
      const members = await listSeededMembers(context);
      return { path: `/members/${members[2].id}` };
    },
    height: 1500,
  },
  {
    name: 'member-card-name-only',
    async start() {
      const { organiser, membershipIds } = await createPlayedClub('');
      return { path: `/members/${membershipIds[1]}`, user: organiser };
    },
    height: 1100,
  },
];
