import { screen } from '@testing-library/react-native';

import { addNameOnlyMembers, setProExpiry } from '../support/builders';
import { createProClub } from '../support/feeBuilders';
import { network } from './support/network';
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

test('dues marked offline stay unpaid, with the reason', async () => {
  await renderApp(await createClubWithDues());
  await screen.findByText('Aoi');
  network.setOnline(false);

  await pressControl('Mark Aoi paid, ¥1,000');

  expect(await screen.findByText(/You are offline/)).toBeOnTheScreen();
  expect(await screen.findByRole('button', { name: 'Mark Aoi paid, ¥1,000' })).toBeOnTheScreen();
});

test('a lapse locks the dues', async () => {
  const options = await createClubWithDues();
  await setProExpiry(options.user, -1);

  await renderApp(options);

  expect(await screen.findByRole('button', { name: 'See PRO' })).toBeOnTheScreen();
  expect(screen.queryByText('Aoi')).toBeNull();
});
