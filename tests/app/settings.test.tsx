import { enqueueWrite } from '@hanewa/mobile/services/writeQueue/writeQueue';
import { screen, waitFor } from '@testing-library/react-native';

import { createAttendedSession, createTestClub, createTestUser } from '../support/builders';
import { network, respondWithServerError } from './support/network';
import { pressControl, renderApp } from './support/renderApp';

async function chooseJapanese() {
  await pressControl(/^Language/);
  await pressControl('日本語', 'radio');
}

test('choosing a language translates the screen', async () => {
  await renderApp({ user: await createTestUser(), path: '/settings' });

  await chooseJapanese();

  expect(await screen.findByRole('heading', { name: '設定' })).toBeOnTheScreen();
});

test('the chosen language is saved on the account', async () => {
  const user = await createTestUser();
  await renderApp({ user, path: '/settings' });

  await chooseJapanese();

  await waitFor(async () => expect((await user.get('/me')).language).toBe('ja'));
});

test.each([
  ['/me', 'Evening before'],
  ['/clubs', 'Sunday Shuttle'],
])('the settings that need %s offer a retry when it fails', async (path, expectedText) => {
  const user = await createTestUser();
  await createTestClub(user);
  network.intercept((request, send) =>
    request.url.endsWith(path) ? respondWithServerError() : send(),
  );
  await renderApp({ user, path: '/settings' });
  await screen.findByRole('button', { name: 'Try again' });
  network.intercept(null);

  await pressControl('Try again');

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('signing out returns to the sign-in screen', async () => {
  await renderApp({ user: await createTestUser(), path: '/settings' });

  await pressControl(/^Sign out/);
  await screen.findByText('Sign out?');
  await pressControl('Sign out');

  expect(await screen.findByLabelText('Email address')).toBeOnTheScreen();
});

test('signing out warns about unsent writes', async () => {
  const { organiser, club, session } = await createAttendedSession([]);
  await renderApp({ user: organiser, path: '/settings' });
  await screen.findByText(organiser.email);
  network.setOnline(false);
  await enqueueWrite({
    sessionId: session.id,
    method: 'PUT',
    path: '/api/v1/sessions/{sessionId}/replies/{membershipId}',
    params: { path: { sessionId: session.id, membershipId: club.membershipId } },
    body: { state: 'attending' },
  });

  await pressControl(/^Sign out/);

  expect(await screen.findByText('1 change has not been sent yet')).toBeOnTheScreen();
});

test('deleting the account signs out and removes it from the server', async () => {
  const user = await createTestUser();
  await renderApp({ user, path: '/delete-account' });

  await pressControl('Delete account');
  await pressControl('Delete for good');

  expect(await screen.findByLabelText('Email address')).toBeOnTheScreen();
  await expect(user.get('/me')).rejects.toThrow('401');
});

test('an owner must hand over their club before deleting the account', async () => {
  const user = await createTestUser();
  await createTestClub(user);

  await renderApp({ user, path: '/delete-account' });

  expect(await screen.findByText('Hand over your clubs first')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Delete account' })).toBeDisabled();
});

test('the account cannot be deleted while its clubs are unknown', async () => {
  network.intercept((request, send) =>
    request.url.endsWith('/clubs') ? respondWithServerError() : send(),
  );

  await renderApp({ user: await createTestUser(), path: '/delete-account' });

  expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Delete account' })).toBeDisabled();
});
