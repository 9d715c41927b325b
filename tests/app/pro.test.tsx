import { createFakeAdapters } from '@hanewa/dev/fakes/fakeAdapters';
import { unavailableBilling } from '@hanewa/mobile/adapters/billing';
import { screen, waitFor } from '@testing-library/react-native';

import { createTestClub, createTestUser, setProExpiry } from '../support/builders';
import { press, renderApp } from './support/renderApp';

const YEARLY_BUTTON = 'Subscribe for ¥3,800 a year';

test('buying the monthly plan makes the user PRO on the server', async () => {
  const user = await createTestUser();
  await renderApp({ user, path: '/pro' });

  await press(/^Monthly/, 'radio');
  await press('Subscribe for ¥480 a month');

  expect(await screen.findByText(/^Active until/)).toBeOnTheScreen();
  expect((await user.get('/me')).isPro).toBe(true);
});

test('a cancelled purchase leaves the user without PRO', async () => {
  const user = await createTestUser();
  const { billing } = await renderApp({ user, path: '/pro' });
  const purchase = jest.spyOn(billing, 'purchase');
  billing.setPurchaseOutcome('cancel');

  await press(YEARLY_BUTTON);

  await waitFor(() => expect(purchase).toHaveBeenCalledWith('yearly'));
  await screen.findByRole('button', { name: YEARLY_BUTTON, disabled: false });
  expect((await user.get('/me')).isPro).toBe(false);
});

test('a failed purchase is reported', async () => {
  const { billing } = await renderApp({ user: await createTestUser(), path: '/pro' });
  billing.setPurchaseOutcome('failure');

  await press(YEARLY_BUTTON);

  expect(await screen.findByText(/^The store could not complete this/)).toBeOnTheScreen();
});

test('restoring brings back a purchase from another phone', async () => {
  const { billing } = await renderApp({ user: await createTestUser(), path: '/pro' });
  await screen.findByText(YEARLY_BUTTON);
  billing.subscribe('yearly');

  await press('Restore purchases');

  expect(await screen.findByText('Your purchase is restored')).toBeOnTheScreen();
});

test('restoring says when there is no purchase', async () => {
  await renderApp({ user: await createTestUser(), path: '/pro' });

  await press('Restore purchases');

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
});

test('choosing the PRO club shows when it can next change', async () => {
  const user = await createTestUser();
  await createTestClub(user);
  await setProExpiry(user);
  await renderApp({ user, path: '/settings' });

  await press(/^PRO club/);
  await press('Sunday Shuttle', 'radio');
  await press('Choose this club');

  expect(await screen.findByText(/^You can change it on/)).toBeOnTheScreen();
  expect(screen.getByText('PRO club: Sunday Shuttle')).toBeOnTheScreen();
});
