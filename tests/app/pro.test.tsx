import { createFakeAdapters } from '@hanewa/dev/fakes/fakeAdapters';
import { unavailableBilling } from '@hanewa/mobile/adapters/billing';
import { screen, waitFor } from '@testing-library/react-native';

import {
  createAttendedSession,
  createPlayerNames,
  createStartedRound,
  createTestClub,
  createTestUser,
  setProExpiry,
  setReplies,
  submitScore,
} from '../support/builders';
import { failRequest, network, respondWithServerError } from './support/network';
import { pressControl, renderApp, restartApp } from './support/renderApp';

const YEARLY_BUTTON = 'Subscribe for ¥3,800 a year';

/** A PRO organiser of a PRO club who has played one game. */
async function createProOrganiser() {
  const { organiser, club, session } = await createAttendedSession(createPlayerNames(3));
  await setProExpiry(organiser);
  await organiser.patch('/me', { proClubId: club.id });
  await setReplies(organiser, session, [club.membershipId]);
  const { games } = await createStartedRound(organiser, session);
  await submitScore(organiser, games[0], 21, 15);
  return { organiser, exportPath: `/clubs/${club.id}/export` };
}

test('acceptance check 12: a lapse locks the CSV export and keeps past games and the rating', async () => {
  const { organiser, exportPath } = await createProOrganiser();
  await renderApp({ user: organiser, path: exportPath });
  await screen.findByRole('button', { name: 'Export roster' });

  await setProExpiry(organiser, -1);
  await restartApp({ path: exportPath });

  expect(await screen.findByRole('button', { name: 'See PRO' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Export roster' })).toBeNull();
  await restartApp({ path: '/profile' });
  expect(await screen.findByLabelText(/^Rating (1520|1480),/)).toBeOnTheScreen();
  expect(await screen.findByText(/^vs Player \d & Player \d$/)).toBeOnTheScreen();
});

test('renewing from the lock brings the CSV export back', async () => {
  const { organiser, exportPath } = await createProOrganiser();
  await setProExpiry(organiser, -1);
  await renderApp({ user: organiser, path: exportPath });

  await pressControl('See PRO');
  await pressControl(YEARLY_BUTTON);
  await screen.findByText(/^Active until/);
  await pressControl('Back');

  expect(await screen.findByRole('button', { name: 'Export roster' })).toBeOnTheScreen();
});

test('buying the monthly plan makes the user PRO on the server', async () => {
  const user = await createTestUser();
  await renderApp({ user, path: '/pro' });

  await pressControl(/^Monthly/, 'radio');
  await pressControl('Subscribe for ¥480 a month');

  expect(await screen.findByText(/^Active until/)).toBeOnTheScreen();
  expect((await user.get('/me')).isPro).toBe(true);
});

test('a cancelled purchase leaves the user without PRO', async () => {
  const user = await createTestUser();
  const { billing } = await renderApp({ user, path: '/pro' });
  const purchase = jest.spyOn(billing, 'purchase');
  billing.setPurchaseOutcome('cancel');

  await pressControl(YEARLY_BUTTON);

  await waitFor(() => expect(purchase).toHaveBeenCalledWith('yearly'));
  await screen.findByRole('button', { name: YEARLY_BUTTON, disabled: false });
  expect((await user.get('/me')).isPro).toBe(false);
});

test('a failed purchase is reported', async () => {
  const { billing } = await renderApp({ user: await createTestUser(), path: '/pro' });
  billing.setPurchaseOutcome('failure');

  await pressControl(YEARLY_BUTTON);

  expect(await screen.findByText(/^The store could not complete this/)).toBeOnTheScreen();
});

test('restoring brings back a purchase from another phone', async () => {
  const { billing } = await renderApp({ user: await createTestUser(), path: '/pro' });
  await screen.findByText(YEARLY_BUTTON);
  billing.subscribe('yearly');

  await pressControl('Restore purchases');

  expect(await screen.findByText('Your purchase is restored')).toBeOnTheScreen();
});

test('restoring says when there is no purchase', async () => {
  await renderApp({ user: await createTestUser(), path: '/pro' });

  await pressControl('Restore purchases');

  expect(await screen.findByText('No active purchase was found')).toBeOnTheScreen();
});

test('a renewal in the store reaches the server at launch', async () => {
  const user = await createTestUser();
  await setProExpiry(user, -1);
  const adapters = createFakeAdapters();
  adapters.billing.subscribe('monthly');

  await renderApp({ user, adapters });

  await waitFor(async () => expect((await user.get('/me')).isPro).toBe(true));
});

test('the paywall of the production adapter says that purchases are not available', async () => {
  const adapters = { ...createFakeAdapters(), billing: unavailableBilling };

  await renderApp({ user: await createTestUser(), path: '/pro', adapters });

  expect(await screen.findByText('Purchases are not available yet')).toBeOnTheScreen();
  expect(screen.queryByText(/^Payment is charged/)).not.toBeOnTheScreen();
});

test('the PRO club row claims no choice while the clubs are unknown', async () => {
  const { organiser } = await createProOrganiser();
  network.intercept((request, send) => (request.url.endsWith('/clubs') ? failRequest() : send()));

  await renderApp({ user: organiser, path: '/pro' });

  expect(await screen.findByText(/^PRO club/)).toHaveTextContent('PRO club');
  expect(screen.queryByText(/once you organise a club/)).not.toBeOnTheScreen();
});

test('the PRO club sheet offers a retry when the clubs fail to load', async () => {
  const user = await createTestUser();
  await createTestClub(user);
  await setProExpiry(user);
  network.intercept((request, send) =>
    request.url.endsWith('/clubs') ? respondWithServerError() : send(),
  );
  await renderApp({ user, path: '/pro' });
  await pressControl(/^PRO club/);
  await screen.findByRole('button', { name: 'Try again' });
  network.intercept(null);

  await pressControl('Try again');

  expect(await screen.findByRole('radio', { name: 'Sunday Shuttle' })).toBeOnTheScreen();
});

test('choosing the PRO club shows when it can next change', async () => {
  const user = await createTestUser();
  await createTestClub(user);
  await setProExpiry(user);
  await renderApp({ user, path: '/settings' });

  await pressControl(/^PRO club/);
  await pressControl('Sunday Shuttle', 'radio');
  await pressControl('Choose this club');

  expect(await screen.findByText(/^You can change it on/)).toBeOnTheScreen();
  expect(screen.getByText('PRO club: Sunday Shuttle')).toBeOnTheScreen();
});
