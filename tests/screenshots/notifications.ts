import { createTestUser } from '../support/builders';
import type { Scene } from './runner/scene';

export const scenes: Scene[] = [
  { name: 'inbox', start: '/notifications' },
  {
    name: 'inbox-empty',
    start: async () => ({ path: '/notifications', user: await createTestUser() }),
  },
  { name: 'settings', start: ({ member }) => ({ path: '/settings', user: member }) },
];
