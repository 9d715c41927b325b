import { queryClient } from '@hanewa/mobile/services/queryClient';
import { act, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { RefreshControl } from 'react-native';

import { createOpenSession, createTestUser } from '../support/builders';
import { setAppState } from './support/appProcess';
import { network, respondWithServerError } from './support/network';
import { pressControl, renderApp, restartApp, waitForIdleQueries } from './support/renderApp';

const CRASH_TITLE = 'This screen ran into a problem';

async function openHome() {
  const { member } = await createOpenSession();
  await renderApp({ user: member });
  await screen.findAllByText(/Central Gym/);
  await waitForIdleQueries();
}

/** Caches a club list that the tab bar cannot render, and returns the valid one. */
async function crashApp() {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const clubs = queryClient.getQueryData(['me', 'clubs']);
  queryClient.setQueryData(['me', 'clubs'], [null]);
  await screen.findByText(CRASH_TITLE);
  return clubs;
}

function corruptInboxResponses() {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  network.intercept(async (request, send) =>
    request.url.includes('/me/notifications') ? Response.json({ items: [null] }) : send(),
  );
}

afterEach(() => {
  jest.spyOn(console, 'error').mockRestore();
});

test('reloading after a rendering error discards the cached data that caused it', async () => {
  await openHome();
  await crashApp();

  await pressControl('Reload');

  expect(await screen.findAllByText(/Central Gym/)).not.toHaveLength(0);
});

test('reloading after a rendering error keeps the cached data while offline', async () => {
  await openHome();
  network.setOnline(false);
  queryClient.setQueryData(['me', 'clubs'], await crashApp());

  await pressControl('Reload');

  expect(await screen.findAllByText(/Central Gym/)).not.toHaveLength(0);
});

test('reloading leaves a screen that fails on every render', async () => {
  await openHome();
  corruptInboxResponses();
  act(() => router.push('/notifications'));
  await screen.findByText(CRASH_TITLE);

  await pressControl('Reload');

  expect(await screen.findAllByText(/Central Gym/)).not.toHaveLength(0);
});

test('reloading leaves a failing screen that a link opened', async () => {
  const { member } = await createOpenSession();
  corruptInboxResponses();
  await renderApp({ user: member, path: '/notifications' });
  await screen.findByText(CRASH_TITLE);

  await pressControl('Reload');

  expect(await screen.findAllByText(/Central Gym/)).not.toHaveLength(0);
});

test('a pull to refresh shows no spinner without a network', async () => {
  await openHome();
  network.setOnline(false);

  act(() => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());

  expect(screen.UNSAFE_getByType(RefreshControl).props.refreshing).toBe(false);
});

test('a network that returned in the background is noticed in the foreground', async () => {
  await openHome();
  network.setOnline(false);
  await screen.findByText(/^Offline/);
  setAppState('background');
  network.reconnectWithoutEvent();

  setAppState('active');

  await waitFor(() => expect(screen.queryByText(/^Offline/)).not.toBeOnTheScreen());
});

test('a response too large for storage leaves the rest of the cache saved', async () => {
  await openHome();
  network.setOnline(false);
  queryClient.setQueryData(['clubs', 'large', 'members'], 'x'.repeat(700_000));

  await restartApp();

  expect(await screen.findAllByText(/Central Gym/)).not.toHaveLength(0);
  expect(queryClient.getQueryState(['clubs', 'large', 'members'])?.status).toBeUndefined();
});

test('a sheet does not cover the screen that a tapped push opens', async () => {
  const { member, session } = await createOpenSession();
  const { push } = await renderApp({ user: member, path: '/settings' });
  await pressControl(/^Sign out/);
  await screen.findByText('Sign out?');

  act(() => push.open({ title: 'You have a place', body: 'Central Gym', sessionId: session.id }));

  await screen.findByText('Pairings');
  await waitFor(() =>
    expect(screen.queryByTestId('sheet', { includeHiddenElements: true })).not.toBeOnTheScreen(),
  );
});

test('the screen behind a sheet is hidden from screen readers until the sheet closes', async () => {
  await renderApp({ user: await createTestUser(), path: '/settings' });

  await pressControl(/^Sign out/);

  await screen.findByText('Sign out?');
  expect(screen.queryByRole('heading', { name: 'Settings' })).not.toBeOnTheScreen();

  await pressControl('Cancel');

  expect(await screen.findByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
});

test('an expired token leads to the sign-in screen with the reason', async () => {
  const user = await createTestUser();
  await user.post('/auth/sign-out');

  await renderApp({ user });

  expect(await screen.findByText('Please sign in again.')).toBeOnTheScreen();
});

test('a load error stays on screen while its query is fetched again', async () => {
  const user = await createTestUser();
  const isInboxRequest = (request: Request) => request.url.endsWith('/me/notifications');
  network.intercept((request, send) =>
    isInboxRequest(request) ? respondWithServerError() : send(),
  );
  await renderApp({ user, path: '/notifications' });
  await screen.findByRole('button', { name: 'Try again' });
  network.intercept(() => new Promise(() => undefined));

  await pressControl('Try again');

  expect(await screen.findByRole('button', { name: 'Try again', busy: true })).toBeOnTheScreen();
});
