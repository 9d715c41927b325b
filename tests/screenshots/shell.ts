import { createTestUser } from '../support/builders';
import type { Scene } from './runner/scene';

export const scenes: Scene[] = [
  {
    name: 'not-found',
    start: async () => ({ path: '/no/such/page', user: await createTestUser() }),
  },
];
