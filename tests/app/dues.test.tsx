import { screen, waitFor } from '@testing-library/react-native';

import { addNameOnlyMembers, createTestMember, setProExpiry } from '../support/builders';
import { createProClub } from '../support/feeBuilders';
import { failRequest, network, respondWithServerError } from './support/network';
import { fillField, pressControl, renderApp } from './support/renderApp';

async function createClubWithDues() {
  const { organiser, club } = await createProClub();
  await addNameOnlyMembers(organiser, club, ['Aoi']);
  await organiser.put(`/clubs/${club.id}/due-settings`, { amount: 1000, replacesFees: false });
  return { user: organiser, path: `/clubs/${club.id}/dues` };
}

test('setting up dues lists everyone but the exempt members', async () => {
  const { organiser, club } = await createProClub();
  await addNameOnlyMembers(organiser, club, ['Aoi', 'Coach']);
  await renderApp({ user: organiser, path: `/clubs/${club.id}/dues` });
  await pressControl('Set up dues');

  await fillField('Amount per month', '2,000');
  await pressControl('Exempt Coach', 'checkbox');
  await screen.findByRole('checkbox', { name: 'Exempt Coach', checked: true, disabled: false });
  await pressControl('Save');

  expect(await screen.findByRole('button', { name: 'Mark Aoi paid, ¥2,000' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Mark Coach/ })).toBeNull();
});

test('marking all dues paid can be undone', async () => {
  await renderApp(await createClubWithDues());
  await pressControl('Mark all paid');
  await screen.findByText('Everyone has paid');

  await pressControl('Undo');

  expect(await screen.findByRole('button', { name: 'Mark Aoi paid, ¥1,000' })).toBeOnTheScreen();
});

test('offline, marking dues is refused with the reason', async () => {
  await renderApp(await createClubWithDues());
  await screen.findByText('Aoi');
  network.setOnline(false);

  await pressControl('Mark Aoi paid, ¥1,000');

  expect(await screen.findByText(/Dues cannot be recorded offline/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Mark Aoi paid, ¥1,000' })).toBeOnTheScreen();
});

test('the payment sheet keeps its choice until the connection is back', async () => {
  await renderApp(await createClubWithDues());
  await pressControl(/^Aoi, Unpaid/);
  await pressControl('PayPay', 'radio');
  network.setOnline(false);
  await screen.findByRole('button', { name: 'Save', disabled: true });

  network.setOnline(true);
  await pressControl('Save');

  expect(await screen.findByText('Received ¥1,000 from Aoi')).toBeOnTheScreen();
  expect(screen.getByText('PayPay · ¥1,000')).toBeOnTheScreen();
});

test('dues whose request failed are listed until a retry saves them', async () => {
  const { user, path } = await createClubWithDues();
  await renderApp({ user, path });
  network.intercept((request, send) => (request.method === 'PATCH' ? failRequest() : send()));
  await pressControl('Mark all paid');
  await screen.findByText('2 changes were not saved');
  network.intercept(null);

  await pressControl('Try again');

  await waitFor(async () =>
    expect((await user.get(path)).dues).toMatchObject([{ isPaid: true }, { isPaid: true }]),
  );
  expect(screen.queryByText(/not saved/)).toBeNull();
});

test('marking a person again supersedes their failed mark', async () => {
  await renderApp(await createClubWithDues());
  network.intercept(async (request, send) =>
    request.method === 'PATCH' ? respondWithServerError() : send(),
  );
  await pressControl('Mark all paid');
  await screen.findByText('2 changes were not saved');
  network.intercept(null);

  await pressControl('Mark Aoi paid, ¥1,000');

  expect(await screen.findByText('1 change was not saved')).toBeOnTheScreen();
});

test('a member who opens the dues is told that they are for organisers', async () => {
  const { club } = await createProClub();
  const member = await createTestMember(club, 'Aoi');

  await renderApp({ user: member, path: `/clubs/${club.id}/dues` });

  expect(await screen.findByRole('heading', { name: /organisers/i })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Dues settings' })).toBeNull();
});

test('a lapse locks the dues', async () => {
  const options = await createClubWithDues();
  await setProExpiry(options.user, -1);

  await renderApp(options);

  expect(await screen.findByRole('button', { name: 'See PRO' })).toBeOnTheScreen();
  expect(screen.queryByText('Aoi')).toBeNull();
});
