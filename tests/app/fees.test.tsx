import { screen, waitFor } from '@testing-library/react-native';

import type { Json } from '../support/apiClient';
import {
  createAttendedSession,
  createPlayerNames,
  createTestMember,
  setReplies,
  type TestUser,
} from '../support/builders';
import { network } from './support/network';
import { fillField, pressControl, renderApp, restartApp } from './support/renderApp';

function getFeesPath(session: Json) {
  return `/sessions/${session.id}?tab=fees`;
}

async function openFees(attendeeNames: string[]) {
  const fixture = await createAttendedSession(attendeeNames);
  await renderApp({ user: fixture.organiser, path: getFeesPath(fixture.session) });
  await screen.findByText('Collected');
  return fixture;
}

function waitForCounts(paidCount: number, unpaidCount: number) {
  return waitFor(() =>
    expect(screen.root).toHaveTextContent(
      new RegExp(`Paid${paidCount}(person|people)Unpaid${unpaidCount}(person|people)`),
    ),
  );
}

function waitForServer(organiser: TestUser, session: Json, expected: object) {
  return waitFor(async () =>
    expect(await organiser.get(`/sessions/${session.id}/payments`)).toMatchObject(expected),
  );
}

test('acceptance check 9: "Mark all paid" turns 6 unpaid into 6 paid', async () => {
  const { organiser, session } = await createAttendedSession(createPlayerNames(6));
  await organiser.post(`/sessions/${session.id}/close`);
  await renderApp({ user: organiser, path: getFeesPath(session) });
  await waitForCounts(0, 6);

  await pressControl('Mark all paid');

  await waitForCounts(6, 0);
  await waitForServer(organiser, session, { paidCount: 6, unpaidCount: 0 });
});

test('undoing "Mark all paid" keeps an earlier payment', async () => {
  const { organiser, session } = await openFees(['Aoi', 'Ren', 'Yui']);
  await pressControl('Mark Aoi paid, ¥500');
  await screen.findByText('Received ¥500 from Aoi');
  await pressControl('Mark all paid');
  await screen.findByText('2 people marked paid');

  await pressControl('Undo');

  await waitForCounts(1, 2);
  await waitForServer(organiser, session, { paidCount: 1, unpaidCount: 2 });
});

test('cash and PayPay are totalled separately', async () => {
  await openFees(['Aoi', 'Ren']);
  await pressControl('Mark Aoi paid, ¥500');

  await pressControl(/^Ren, Unpaid/);
  await pressControl('PayPay', 'radio');
  await fillField('Amount', '１，２００円');
  await pressControl('Save');

  await waitFor(() => expect(screen.root).toHaveTextContent(/Cash¥500.*PayPay¥1,200/));
});

test('an amount over the limit is explained beside its field', async () => {
  await openFees(['Aoi']);
  await pressControl(/^Aoi, Unpaid/);

  await fillField('Amount', '100001');
  await pressControl('Save');

  expect(await screen.findByText(/0.*100,000/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('100001')).toBeOnTheScreen();
});

test('a payment recorded offline survives a restart and is sent on reconnect', async () => {
  const { organiser, session } = await openFees(['Aoi', 'Ren']);
  network.setOnline(false);
  await pressControl('Mark Aoi paid, ¥500');
  await screen.findByText('Not sent yet');

  await restartApp({ path: getFeesPath(session) });
  await waitForCounts(1, 1);
  network.setOnline(true);

  await waitForServer(organiser, session, { paidCount: 1 });
  await waitFor(() => expect(screen.queryByText('Not sent yet')).toBeNull());
});

test('"Mark all paid" offline skips someone who arrives before it is sent', async () => {
  const { organiser, club, session } = await openFees(['Aoi']);
  network.setOnline(false);
  await pressControl('Mark all paid');
  await screen.findByText('Not sent yet');
  await setReplies(organiser, session, [club.membershipId]);

  network.setOnline(true);

  await waitForServer(organiser, session, { paidCount: 1, unpaidCount: 1 });
});

test('"Mark all paid" offline skips someone who was just marked absent', async () => {
  const { organiser, session } = await openFees(['Aoi', 'Ren']);
  network.setOnline(false);
  await pressControl('Replies', 'tab');
  await pressControl('Ren, Attending');
  await pressControl('Mark as absent');
  await pressControl('Fees', 'tab');
  await waitForCounts(0, 1);

  await pressControl('Mark all paid');
  await waitForCounts(1, 0);
  network.setOnline(true);

  await waitForServer(organiser, session, {
    payments: [{ player: { displayName: 'Aoi' }, isPaid: true }],
  });
});

test('someone who is admitted offline can pay at once', async () => {
  const { organiser, session } = await openFees(['Aoi']);
  network.setOnline(false);
  await pressControl('Replies', 'tab');
  await pressControl('Mark Organiser as attending');
  await pressControl('Fees', 'tab');

  await pressControl('Mark Organiser paid, ¥500');

  await waitForCounts(1, 1);
  network.setOnline(true);
  await waitForServer(organiser, session, { paidCount: 1, unpaidCount: 1 });
});

test('a member sees only their own fee, with the payment instructions', async () => {
  const { organiser, club, session } = await createAttendedSession(['Ren']);
  await organiser.put(`/clubs/${club.id}/payment-settings`, { paymentInstructions: 'ID: hanewa' });
  const member = await createTestMember(club, 'Aoi');
  await setReplies(member, session, [member.membershipId]);

  await renderApp({ user: member, path: getFeesPath(session) });

  expect(await screen.findByText('ID: hanewa')).toBeOnTheScreen();
  expect(screen.queryByText('Ren')).toBeNull();
  expect(screen.queryByRole('button', { name: 'Mark all paid' })).toBeNull();
});

test('a free session has no fee panel', async () => {
  const { organiser, session } = await createAttendedSession(['Aoi'], { fee: 0 });

  await renderApp({ user: organiser, path: getFeesPath(session) });

  await screen.findByText('Aoi');
  expect(screen.queryByRole('tab', { name: 'Fees' })).toBeNull();
  expect(screen.queryByText('Collected')).toBeNull();
});

test('a fee panel without attendees leads to the replies', async () => {
  const { organiser, session } = await createAttendedSession([]);
  await renderApp({ user: organiser, path: getFeesPath(session) });

  await pressControl('See replies');

  expect(await screen.findByRole('tab', { name: 'Replies', selected: true })).toBeOnTheScreen();
});
