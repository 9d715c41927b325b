import { createFakeAdapters } from '@hanewa/dev/fakes/fakeAdapters';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { anonymousClient } from '../support/apiClient';
import {
  createOpenSession,
  createTestSession,
  createTestUser,
  getClubDate,
} from '../support/builders';
import { network, waitForPendingRequests } from './support/network';
import { pressControl, renderApp } from './support/renderApp';
import { signInWithCode } from './support/signIn';

function createAdaptersWithPermission(permission: 'granted' | 'denied') {
  const adapters = createFakeAdapters();
  adapters.push.setPermission(permission);
  return adapters;
}

function createPushMessage(sessionId: string) {
  return { title: 'You have a place', body: 'Central Gym', sessionId };
}

async function waitForRequest(request: string) {
  await waitFor(() => expect(network.requests).toContain(request));
  await waitForPendingRequests();
}

test('the permission is not requested at launch', async () => {
  const { member } = await createOpenSession();

  const { push } = await renderApp({ user: member });

  await screen.findByRole('button', { name: 'Attending' });
  expect(await push.getPermission()).toBe('undetermined');
});

test('the permission is offered after joining a session', async () => {
  const { member, session } = await createOpenSession();
  const { push } = await renderApp({ user: member, path: `/sessions/${session.id}` });

  await pressControl('Attending');
  await pressControl('Turn on');

  await waitForRequest('PUT /api/v1/me/push-token');
  expect(await push.getPermission()).toBe('granted');
});

test('with the permission, the server pushes to the token of this phone', async () => {
  const { organiser, club, member } = await createOpenSession();
  const { push } = await renderApp({
    user: member,
    adapters: createAdaptersWithPermission('granted'),
  });
  await waitForRequest('PUT /api/v1/me/push-token');

  const session = await createTestSession(organiser, club, { date: getClubDate(9) });

  const expectedPush = { pushToken: await push.getToken(), sessionId: session.id };
  await waitFor(async () =>
    expect(await anonymousClient.get(`/dev/pushes?email=${member.email}`)).toContainEqual(
      expect.objectContaining(expectedPush),
    ),
  );
});

test('without the permission, the token is removed so that email takes over', async () => {
  await renderApp({
    user: await createTestUser(),
    adapters: createAdaptersWithPermission('denied'),
  });

  await waitForRequest('DELETE /api/v1/me/push-token');
});

test('a denied permission shows the reason and opens the system settings', async () => {
  const adapters = createAdaptersWithPermission('denied');
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  await renderApp({ user: await createTestUser(), path: '/settings', adapters });
  await screen.findByText('Notifications are blocked');

  await pressControl('Open settings');

  expect(openSettings).toHaveBeenCalled();
});

test('a build without a push service says that email is used', async () => {
  const adapters = createFakeAdapters();
  adapters.push.getToken = async () => null;

  await renderApp({ user: await createTestUser(), path: '/settings', adapters });

  expect(await screen.findByText('Push is not available on this device')).toBeOnTheScreen();
});

test('a tapped push opens its session', async () => {
  const { member, session } = await createOpenSession();
  const { push } = await renderApp({ user: member });
  await screen.findByRole('button', { name: 'Attending' });

  act(() => push.open(createPushMessage(session.id)));

  expect(await screen.findByText('Pairings')).toBeOnTheScreen();
});

test('a push that launches the app opens its session after sign-in', async () => {
  const { member, session } = await createOpenSession();
  const adapters = createFakeAdapters();
  adapters.push.open(createPushMessage(session.id));
  await renderApp({ adapters });

  await signInWithCode(member.email);

  expect(await screen.findByText('Pairings')).toBeOnTheScreen();
});

test('a push that arrives in the foreground shows as a toast', async () => {
  const { member, session } = await createOpenSession();
  const { push } = await renderApp({ user: member });
  await screen.findByRole('button', { name: 'Attending' });

  act(() => push.receive(createPushMessage(session.id)));

  expect(await screen.findByText('You have a place')).toBeOnTheScreen();
});

test('visiting the inbox clears the unread mark', async () => {
  const { member } = await createOpenSession();
  await renderApp({ user: member });

  await pressControl(/^Notifications, \d+ unread/);
  await screen.findAllByRole('button', { name: /^Unread, / });
  await pressControl('Back');

  expect(await screen.findByRole('button', { name: 'Notifications' })).toBeOnTheScreen();
});

test('an inbox item opens its session', async () => {
  const { member } = await createOpenSession();
  await renderApp({ user: member, path: '/notifications' });

  await pressControl(/Central Gym/);

  expect(await screen.findByText('Pairings')).toBeOnTheScreen();
});

test('an empty inbox says what will appear in it', async () => {
  await renderApp({ user: await createTestUser(), path: '/notifications' });

  expect(await screen.findByText('No notifications yet')).toBeOnTheScreen();
});

test.each([
  ['Evening before', 'eveningBefore'],
  ['Morning of', 'morningOf'],
  ['Waitlist', 'promotion'],
  ['Nudge', 'nudge'],
  ['Email', 'email'],
])('the "%s" switch turns that notification off', async (label, preference) => {
  const user = await createTestUser();
  await renderApp({ user, path: '/settings' });

  fireEvent(await screen.findByRole('switch', { name: label }), 'valueChange', false);

  await waitFor(async () =>
    expect((await user.get('/me')).notificationPreferences[preference]).toBe(false),
  );
});
