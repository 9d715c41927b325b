import { screen } from '@testing-library/react-native';

import { createAttendedSession, createPlayerNames, generateRound } from '../support/builders';
import { pressControl, renderApp } from './support/renderApp';

test('a sheet under another sheet is hidden from screen readers', async () => {
  const { organiser, session } = await createAttendedSession(createPlayerNames(5));
  await generateRound(organiser, session);
  await renderApp({ user: organiser, path: `/sessions/${session.id}/board` });
  await pressControl('Late, early, break');

  await pressControl('Player 1, Late', 'checkbox');

  await screen.findByRole('heading', { name: /Player 1/ });
  expect(screen.queryByLabelText('Player 1, Late')).not.toBeOnTheScreen();
});
