import { screen } from '@testing-library/react-native';

import { createOpenSession, createTestEmail, createTestUser } from '../support/builders';
import { fillField, pressControl, renderApp } from './support/renderApp';
import { signInWithCode, signOutFromSettings } from './support/signIn';

test('a session link opens its session on a cold start', async () => {
  const { member, session } = await createOpenSession();

  await renderApp({ user: member, path: `https://hanewa.example/sessions/${session.id}` });

  expect(await screen.findByText('Pairings')).toBeOnTheScreen();
});

test('going back from a link leads to Home', async () => {
  const { member, session } = await createOpenSession();
  await renderApp({ user: member, path: `/sessions/${session.id}` });
  await screen.findByText('Pairings');

  await pressControl('Back');

  expect(await screen.findByRole('button', { name: 'Next month' })).toBeOnTheScreen();
});

test('a session link opened while signed out resumes after sign-in', async () => {
  const { member, session } = await createOpenSession();
  await renderApp({ path: `/sessions/${session.id}` });

  await signInWithCode(member.email);

  expect(await screen.findByText('Pairings')).toBeOnTheScreen();
});

test('an invite link resumes after the profile step of a new user', async () => {
  const { club } = await createOpenSession();
  await renderApp({ path: `/join/${club.inviteCode}` });

  await signInWithCode(createTestEmail());
  await fillField('Display name', 'Hina');
  await pressControl('Get started');

  expect(await screen.findByText('You are invited to a club')).toBeOnTheScreen();
});

test('the screen that one user signs out from does not open for the next', async () => {
  const [firstUser, secondUser] = [await createTestUser(), await createTestUser('Ren')];
  await renderApp({ user: firstUser, path: '/settings' });
  await signOutFromSettings();

  await signInWithCode(secondUser.email);

  expect(await screen.findByText('Create a club')).toBeOnTheScreen();
});

test('an unknown link shows the not-found screen', async () => {
  await renderApp({ user: await createTestUser(), path: '/no/such/page' });

  expect(await screen.findByText('This page does not exist')).toBeOnTheScreen();
});

test('a session link offers a non-member the join screen', async () => {
  const { session } = await createOpenSession();
  await renderApp({ user: await createTestUser(), path: `/sessions/${session.id}` });

  await pressControl('Join with code');

  expect(await screen.findByText('Enter your invite code')).toBeOnTheScreen();
});

test.each(['edit', 'duplicate'])("a member cannot open a session's %s link", async (action) => {
  const { member, session } = await createOpenSession();

  await renderApp({ user: member, path: `/sessions/${session.id}/${action}` });

  expect(await screen.findByText('For organisers only')).toBeOnTheScreen();
});
