import { screen, waitFor } from '@testing-library/react-native';

import { createTestMember, setProExpiry } from '../support/builders';
import { createClosedSession, createProClub } from '../support/feeBuilders';
import { network } from './support/network';
import { fillField, pressControl, renderApp } from './support/renderApp';

/** Aoi owes ¥500 for each of two sessions. */
async function createDebtor() {
  const { organiser, club } = await createProClub();
  const member = await createTestMember(club, 'Aoi');
  await createClosedSession(organiser, club, [member.membershipId]);
  await createClosedSession(organiser, club, [member.membershipId], 1);
  return { organiser, club, member, path: `/clubs/${club.id}/arrears` };
}

test('Home shows a member what they owe and how to pay', async () => {
  const { organiser, club, member } = await createDebtor();
  await organiser.put(`/clubs/${club.id}/payment-settings`, { paymentInstructions: 'ID: hanewa' });
  await renderApp({ user: member });

  await pressControl('Still to pay ¥1,000');

  expect(await screen.findByText('ID: hanewa')).toBeOnTheScreen();
});

test('an organiser settles part of what a member owes', async () => {
  const { organiser, member, path } = await createDebtor();
  await renderApp({ user: organiser, path });
  await pressControl(/Aoi/);

  await pressControl(/Session on/, 'checkbox');
  await pressControl('Mark ¥500 paid');

  expect(await screen.findByText(/^Session on \w+ \d+$/)).toBeOnTheScreen();
  expect(await member.get('/me/balances')).toMatchObject([{ totalAmount: 500 }]);
});

test('a settlement can be undone', async () => {
  const { organiser, path } = await createDebtor();
  await renderApp({ user: organiser, path });
  await pressControl(/Aoi/);
  await pressControl('Mark ¥1,000 paid');
  await screen.findByText('Nobody owes anything');

  await pressControl('Undo');

  expect(await screen.findByText(/ and 1 more$/)).toBeOnTheScreen();
});

async function selectDebtAndDisconnect() {
  const { organiser, path } = await createDebtor();
  await renderApp({ user: organiser, path });
  await pressControl(/Aoi/);
  await pressControl(/Session on/, 'checkbox');
  network.setOnline(false);
  await screen.findByRole('button', { name: 'Mark ¥500 paid', disabled: true });
}

test('offline, a settlement says that it needs a connection', async () => {
  await selectDebtAndDisconnect();

  expect(screen.getAllByText('This needs a connection.')).not.toHaveLength(0);
});

test('a settlement keeps its selection until the connection returns', async () => {
  await selectDebtAndDisconnect();

  network.setOnline(true);
  await pressControl('Mark ¥500 paid');

  expect(await screen.findByText('Received ¥500 from Aoi')).toBeOnTheScreen();
});

test('a reminder reaches the member and cannot be repeated that day', async () => {
  const { organiser, member, path } = await createDebtor();
  await renderApp({ user: organiser, path });

  await pressControl('Remind unpaid members');
  await pressControl('Send');

  await screen.findByText('Members who use the app can be reminded once a day.');
  expect((await member.get('/me/notifications')).items[0].type).toBe('paymentReminder');
});

test('without PRO, arrears stay readable and reminders are locked', async () => {
  const { organiser, path } = await createDebtor();
  await setProExpiry(organiser, -1);
  await renderApp({ user: organiser, path });

  await pressControl('Remind unpaid members');

  expect(await screen.findByRole('heading', { name: 'Payment reminders' })).toBeOnTheScreen();
});

test('an organiser saves payment instructions', async () => {
  const { organiser, club } = await createProClub();
  await renderApp({ user: organiser, path: `/clubs/${club.id}/fee-settings` });

  await fillField('Instructions', 'Cash at the door');
  await pressControl('Save');

  await waitFor(async () =>
    expect(await organiser.get(`/clubs/${club.id}/payment-settings`)).toEqual({
      paymentInstructions: 'Cash at the door',
    }),
  );
});
