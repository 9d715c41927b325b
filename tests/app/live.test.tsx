import { screen, waitFor } from '@testing-library/react-native';

import {
  createAttendedSession,
  createOpenSession,
  createPlayerNames,
  createStartedRound,
  setReplies,
  submitScore,
} from '../support/builders';
import { setAppState } from './support/appProcess';
import { network } from './support/network';
import { renderApp, waitForIdleQueries } from './support/renderApp';

async function openLiveGame() {
  const { organiser, session } = await createAttendedSession(createPlayerNames(4));
  const [game] = (await createStartedRound(organiser, session)).games;
  await renderApp({ user: organiser, path: `/sessions/${session.id}/games/${game.id}` });
  await screen.findAllByLabelText(/^Points for .*: 0$/);
  await waitForIdleQueries();
  return { organiser, game };
}

async function openLiveSession() {
  const context = await createOpenSession();
  await renderApp({ user: context.member, path: `/sessions/${context.session.id}` });
  await screen.findByText('Pairings');
  await waitForOpenSocket();
  return context;
}

function waitForOpenSocket(isOpen = true) {
  return waitFor(() => expect(network.hasOpenSocket()).toBe(isOpen));
}

async function expectShownScore(scoreA: number, scoreB: number) {
  expect(await screen.findByLabelText(new RegExp(`^Points for .*: ${scoreA}$`))).toBeOnTheScreen();
  expect(screen.getByLabelText(new RegExp(`^Points for .*: ${scoreB}$`))).toBeOnTheScreen();
}

test('acceptance check 8: a score submitted on another phone appears without a refresh', async () => {
  const { organiser, game } = await openLiveGame();
  await waitForOpenSocket();

  await submitScore(organiser, game, 21, 15);

  await expectShownScore(21, 15);
  expect(network.hasOpenSocket()).toBe(true);
});

test('acceptance check 8: with the socket blocked, the score arrives by polling', async () => {
  network.blockSockets();
  const { organiser, game } = await openLiveGame();

  await submitScore(organiser, game, 21, 15);

  await expectShownScore(21, 15);
  expect(network.hasOpenSocket()).toBe(false);
});

test('a reply set on another phone appears without a refresh', async () => {
  const { organiser, member, session } = await openLiveSession();

  await setReplies(organiser, session, [member.membershipId], 'undecided');

  expect(
    await screen.findByRole('button', { name: 'Undecided', selected: true }),
  ).toBeOnTheScreen();
});

test('a dropped socket reconnects', async () => {
  await openLiveSession();

  network.dropSockets();

  await waitForOpenSocket();
});

test('the socket closes in the background', async () => {
  await openLiveSession();

  setAppState('background');

  await waitForOpenSocket(false);
});

test('a change made while the app was in the background appears on return', async () => {
  const { organiser, member, session } = await openLiveSession();
  setAppState('background');
  await waitForOpenSocket(false);
  await setReplies(organiser, session, [member.membershipId], 'absent');

  setAppState('active');

  expect(await screen.findByRole('button', { name: 'Absent', selected: true })).toBeOnTheScreen();
});
