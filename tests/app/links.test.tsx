import { screen } from '@testing-library/react-native';

import { createTestUser } from '../support/builders';
import { renderApp } from './support/renderApp';

test('an unknown link shows the not-found screen', async () => {
  const user = await createTestUser();

  await renderApp({ user, path: '/no/such/page' });

  expect(await screen.findByText('This page does not exist')).toBeOnTheScreen();
});
