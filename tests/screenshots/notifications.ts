import { createTestUser } from '../support/builders';
import { pressButton } from './runner/interactions';
import type { Scene } from './runner/scene';

export const scenes: Scene[] = [
  { name: 'inbox', start: '/notifications' },
  {
    name: 'inbox-empty',
    start: async () => ({ path: '/notifications', user: await createTestUser() }),
  },
  {
    name: 'push-denied',
    start: ({ member }) => ({ path: '/settings', user: member }),
    async interact(page, { t }) {
      await page.getByTestId('dev-menu-handle').dispatchEvent('click');
      await pressButton(page, 'Deny push permission');
      await page.getByText(t('notifications.status.denied.title')).waitFor();
    },
  },
];
