import { screen } from '@testing-library/react-native';

import {
  createAttendedSession,
  createPlayerNames,
  createStartedRound,
  createTestClub,
  createTestUser,
  setProExpiry,
  submitScore,
} from '../support/builders';
import { fillField, pressControl, renderApp } from './support/renderApp';

async function createPlayedGame() {
  const { organiser, club, session, membershipIds } = await createAttendedSession(
    createPlayerNames(4),
  );
  const round = await createStartedRound(organiser, session);
  await submitScore(organiser, round.games[0], 21, 15);
  return { organiser, club, membershipIds };
}

test('a user without a club is shown how to get a first game', async () => {
  await renderApp({ user: await createTestUser(), path: '/profile' });

  expect(await screen.findByText('Play your first game')).toBeOnTheScreen();
});

test('the profile shows the rating and tier of each club', async () => {
  const user = await createTestUser();
  await createTestClub(user, { name: 'Morning Club' });
  await createTestClub(user, { name: 'Evening Club' });

  await renderApp({ user, path: '/profile' });

  for (const name of [/Morning Club/, /Evening Club/]) {
    expect(await screen.findByRole('radio', { name })).toHaveTextContent(/Gold.*1500/);
  }
});

test('a PRO user without games is told so once', async () => {
  const user = await createTestUser();
  await createTestClub(user);
  await setProExpiry(user);

  await renderApp({ user, path: '/profile' });

  await screen.findByRole('button', { name: 'See all statistics' });
  expect(screen.getAllByText('No games yet')).toHaveLength(1);
});

test('an edited name shows on the profile', async () => {
  await renderApp({ user: await createTestUser('Aoi'), path: '/profile' });

  await pressControl(/Edit profile/);
  await fillField('Display name', '青井');
  await pressControl('Save');

  expect(await screen.findByRole('button', { name: '青井, Edit profile' })).toBeOnTheScreen();
});

test('the avatar editor saves the chosen options', async () => {
  const user = await createTestUser();
  await renderApp({ user, path: '/profile/avatar' });

  await pressControl('Bob', 'radio');
  await pressControl('Extras', 'tab');
  await pressControl('Headband', 'checkbox');
  await pressControl('Save');

  await screen.findByText('Saved');
  expect((await user.get('/me')).avatar).toMatchObject({ hair: 'bob', parts: ['headband'] });
});

test('a PRO option is locked without the entitlement', async () => {
  await renderApp({ user: await createTestUser(), path: '/profile/avatar' });

  await pressControl('Braid (PRO only)', 'radio');

  expect(await screen.findByText('This part comes with PRO')).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'Braid (PRO only)' })).not.toBeChecked();
});

test('a PRO user can choose a PRO option', async () => {
  const user = await createTestUser();
  await setProExpiry(user);
  await renderApp({ user, path: '/profile/avatar' });

  await pressControl('Braid', 'radio');

  expect(screen.getByRole('radio', { name: 'Braid' })).toBeChecked();
});

test('a member card shows the rating and the recent games', async () => {
  const { organiser, membershipIds } = await createPlayedGame();

  await renderApp({ user: organiser, path: `/members/${membershipIds[0]}` });

  expect(await screen.findByText(/^(21 – 15|15 – 21)$/)).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Rating (1520, Gold|1480, Silver)$/)).toBeOnTheScreen();
});

test('a member card shows no rating or delta when the club hides ratings', async () => {
  const { organiser, club, membershipIds } = await createPlayedGame();
  await organiser.patch(`/clubs/${club.id}`, { hideRatings: true });

  await renderApp({ user: organiser, path: `/members/${membershipIds[0]}` });

  await screen.findByText(/^(21 – 15|15 – 21)$/);
  expect(screen.queryByText(/^(1520|1480|[+−]20)$/)).not.toBeOnTheScreen();
});

test('tapping someone in the roster opens their card', async () => {
  const { organiser } = await createAttendedSession(['Kenta']);
  await renderApp({ user: organiser, path: '/club' });

  await pressControl(/Kenta/);

  expect(await screen.findByText('No games yet')).toBeOnTheScreen();
});
