import { queryClient } from '@hanewa/mobile/services/queryClient';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import {
  createAttendedSession,
  createPlayerNames,
  createTestClub,
  createTestMember,
} from '../support/builders';
import { createPlayedClub, playGames } from '../support/games';
import { failRequest, network } from './support/network';
import { pressControl, renderApp } from './support/renderApp';

function queryRankingTab() {
  return screen.queryByLabelText('Ranking', { includeHiddenElements: true });
}

async function hideRatingsInSettings() {
  act(() => router.push('/settings'));
  const toggle = await screen.findByRole('switch', { name: /Show ratings in Sunday Shuttle/ });
  fireEvent(toggle, 'valueChange', false);
}

test('the ranking shows each rank with its rating and tier', async () => {
  const { organiser } = await createPlayedClub('W');

  await renderApp({ user: organiser, path: '/ranking' });

  expect(await screen.findByLabelText('Rank 1: Aoi, rating 1520, Gold')).toBeOnTheScreen();
  expect(screen.getByLabelText('Rank 3: Sho, rating 1480, Silver')).toBeOnTheScreen();
});

test('the Women filter ranks women among themselves', async () => {
  const { organiser } = await createPlayedClub('W');
  await renderApp({ user: organiser, path: '/ranking' });

  await pressControl('Women', 'tab');

  expect(await screen.findByLabelText(/^Rank 2: Mei/)).toBeOnTheScreen();
  expect(screen.queryByLabelText(/Ren/)).not.toBeOnTheScreen();
});

test('a filter that matches nobody leads back to the whole ranking', async () => {
  const context = await createAttendedSession(createPlayerNames(4));
  await playGames(context, 'W');
  await renderApp({ user: context.organiser, path: '/ranking' });
  await pressControl('Women', 'tab');

  await pressControl('Show everyone');

  expect(await screen.findByLabelText(/^Rank 1: Player 1/)).toBeOnTheScreen();
});

test('the ranking of a club without games says how to get ranked', async () => {
  const { organiser } = await createPlayedClub('');

  await renderApp({ user: organiser, path: '/ranking' });

  expect(await screen.findByText('Nobody is ranked yet')).toBeOnTheScreen();
});

test('the ranking omits a club that hides its ratings', async () => {
  const { organiser, club } = await createPlayedClub('W');
  await createTestClub(organiser, { name: 'Morning Club' });
  await organiser.patch(`/clubs/${club.id}`, { hideRatings: true });

  await renderApp({ user: organiser, path: '/ranking' });

  expect(await screen.findByText('Morning Club')).toBeOnTheScreen();
  expect(screen.queryByText('Sunday Shuttle')).not.toBeOnTheScreen();
});

test('acceptance check 10: hiding ratings removes the Ranking tab', async () => {
  const { organiser } = await createPlayedClub('W');
  await renderApp({ user: organiser, path: '/profile' });
  await waitFor(() => expect(queryRankingTab()).toBeOnTheScreen());

  await hideRatingsInSettings();

  await waitFor(() => expect(queryRankingTab()).not.toBeOnTheScreen());
});

test('hiding ratings purges the cached ranking', async () => {
  const { organiser, club } = await createPlayedClub('W');
  await renderApp({ user: organiser, path: '/ranking' });
  await screen.findByLabelText(/^Rank 1: Aoi/);

  await hideRatingsInSettings();

  await waitFor(() =>
    expect(queryClient.getQueryData(['clubs', club.id, 'ranking'])).toBeUndefined(),
  );
});

test('hiding ratings keeps a cached board, without its ratings', async () => {
  const { organiser, session } = await createPlayedClub('W');
  const boardKey = ['sessions', session.id, 'board'];
  const board = await organiser.get(`/sessions/${session.id}/board`);
  await renderApp({ user: organiser, path: '/ranking' });
  await screen.findByLabelText(/^Rank 1: Aoi/);
  network.intercept((request, send) => (request.url.endsWith('/board') ? failRequest() : send()));
  queryClient.setQueryData(boardKey, board);

  await hideRatingsInSettings();

  await waitFor(() =>
    expect(queryClient.getQueryData(boardKey)).toMatchObject({
      players: Array(4).fill({ rating: null }),
      rounds: [{ games: [{ scoreA: 21, winProbabilityA: null }] }],
    }),
  );
});

test('a member cannot switch the ratings', async () => {
  const { club } = await createPlayedClub('');

  await renderApp({ user: await createTestMember(club, 'Yui'), path: '/settings' });

  expect(await screen.findByText('Only organisers can change this')).toBeOnTheScreen();
  expect(screen.queryByRole('switch', { name: /Show ratings/ })).not.toBeOnTheScreen();
});
