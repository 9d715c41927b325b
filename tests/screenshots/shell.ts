import type { Scene } from './runner/scene';

export const scenes: Scene[] = [
  { name: 'not-found', start: '/no/such/page' },
  {
    name: 'crash',
    start: '/',
    async interact(page, { t }) {
      // The inbox cannot render an item that is null.
      await page.route('**/me/notifications', (route) =>
        route.fulfill({ json: { items: [null] } }),
      );
      await page.getByRole('button', { name: t('notifications.title') }).click();
      await page.getByText(t('shell.crash.title')).waitFor();
    },
  },
];
