import type { Scene } from './runner/scene';

export const scenes: Scene[] = [{ name: 'not-found', start: '/no/such/page' }];
