import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import {
  createAttendedSession,
  createOpenSession,
  createPlayerNames,
  createStartedRound,
  createTestUser,
  submitScore,
} from '../support/builders';
import { failRequest, network } from './support/network';
import {
  fillField,
  pressControl,
  renderApp,
  restartApp,
  waitForIdleQueries,
} from './support/renderApp';
import { signInWithCode, signOutFromSettings } from './support/signIn';

const OFFLINE_BANNER = 'Offline · Showing saved data';
const UNREACHABLE_BANNER = 'Server unreachable · Showing saved data';

async function openHome() {
  const context = await createOpenSession();
  await renderApp({ user: context.member });
  await screen.findAllByText(/Central Gym/);
  await waitForIdleQueries();
  return context;
}

test.each([
  ['calendar', () => '/', /Central Gym/],
  ['club', () => '/club', /Player 4/],
  ['ranking', () => '/ranking', /Player 4/],
  ['session', (sessionId: string) => `/sessions/${sessionId}`, /Player 4/],
  ['fees', (sessionId: string) => `/sessions/${sessionId}?tab=fees`, /Player 4/],
  ['board', (sessionId: string) => `/sessions/${sessionId}/board`, /Player 4/],
])(
  'after one visit to Home, a cold start without a network shows the %s',
  async (_, getPath, expectedText) => {
    const { organiser, session } = await createAttendedSession(createPlayerNames(4));
    await submitScore(organiser, (await createStartedRound(organiser, session)).games[0], 21, 15);
    await renderApp({ user: organiser });
    await screen.findAllByText(/Central Gym/);
    await waitForIdleQueries();
    network.setOnline(false);

    await restartApp({ path: getPath(session.id) });

    expect(await screen.findAllByText(expectedText)).not.toHaveLength(0);
    expect(screen.getByText(OFFLINE_BANNER)).toBeOnTheScreen();
  },
);

test('an unreachable server is told apart from being offline, and signs nobody out', async () => {
  await openHome();
  network.intercept(failRequest);

  await restartApp();

  expect(await screen.findByText(UNREACHABLE_BANNER)).toBeOnTheScreen();
  expect(screen.getAllByText(/Central Gym/)).not.toHaveLength(0);
});

test('data whose refetch failed is still cached for the next start', async () => {
  await openHome();
  network.intercept(failRequest);
  await restartApp();
  await screen.findByText(UNREACHABLE_BANNER);
  await waitForIdleQueries();

  await restartApp();

  expect(await screen.findAllByText(/Central Gym/)).not.toHaveLength(0);
});

test('the app catches up by itself once the server answers again', async () => {
  const { organiser, session } = await openHome();
  network.intercept(failRequest);
  await restartApp();
  await screen.findByText(UNREACHABLE_BANNER);
  await waitForIdleQueries();
  await organiser.patch(`/sessions/${session.id}`, { venue: 'North Hall' });

  network.intercept(null);

  expect(await screen.findAllByText(/North Hall/)).not.toHaveLength(0);
  expect(screen.queryByText(UNREACHABLE_BANNER)).not.toBeOnTheScreen();
});

test('an action that needs the server says so', async () => {
  await renderApp({ user: await createTestUser(), path: '/clubs/new' });
  await fillField('Club name', 'Sunday Shuttle');
  network.setOnline(false);

  await pressControl('Create club');

  expect(
    await screen.findByText('You are offline. Try again once you have a connection.'),
  ).toBeOnTheScreen();
});

test('a second account on the phone sees nothing of the first', async () => {
  await openHome();
  const secondUser = await createTestUser('Ren');
  router.push('/settings');
  await signOutFromSettings();
  // Without these responses, only a leftover cache could show a club or a session.
  network.intercept((request, send) =>
    /\/(auth\/.*|me)$/.test(request.url) ? send() : failRequest(),
  );

  await signInWithCode(secondUser.email);

  await screen.findByText('Ren');
  expect(screen.queryByText(/Central Gym|Sunday Shuttle/)).not.toBeOnTheScreen();
});

test('signing out removes the account from the storage of the phone', async () => {
  const { member } = await openHome();
  await restartApp({ path: '/settings' });

  await signOutFromSettings();

  await waitFor(async () => {
    const storedItems = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
    expect(JSON.stringify(storedItems)).not.toMatch(new RegExp(`Sunday Shuttle|${member.id}`));
  });
});

test('a removed member no longer sees the cached session', async () => {
  const { organiser, club, member, session } = await openHome();
  await organiser.delete(`/clubs/${club.id}/members/${member.membershipId}`);

  await restartApp({ path: `/sessions/${session.id}` });

  expect(await screen.findByText('For club members only')).toBeOnTheScreen();
});
