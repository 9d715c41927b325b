import { createFakeAdapters } from '@hanewa/dev/fakes/fakeAdapters';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';

import { createTestUser, type TestUser } from '../support/builders';
import { createApplicant, createPublicSession } from '../support/visitorBuilders';
import { stopApp } from './support/appProcess';
import { fillField, pressControl, renderApp, waitForIdleQueries } from './support/renderApp';

let areaCount = 0;

/** Tests share one database, so each searches around its own point, over 100 km from the others. */
function createIsolatedArea() {
  areaCount += 1;
  return { latitude: -10 - areaCount, longitude: 60.25 };
}

async function searchNearby(user: TestUser, coordinates: { latitude: number; longitude: number }) {
  const adapters = createFakeAdapters();
  adapters.location.setResult({ status: 'located', coordinates });
  await renderApp({ user, path: '/find', adapters });
  await pressControl('Search near me');
}

async function openListing(attendeeCount = 0) {
  const area = createIsolatedArea();
  const listing = await createPublicSession(area, attendeeCount);
  const visitor = await createTestUser('Rin');
  await searchNearby(visitor, area);
  await pressControl(/Central Gym/);
  return { ...listing, visitor };
}

async function switchUser(user: TestUser, path: string) {
  await stopApp();
  await AsyncStorage.clear();
  await renderApp({ user, path });
}

async function applyAndApprove(attendeeCount: number) {
  const { organiser, session, visitor } = await openListing(attendeeCount);
  await fillField(/^Message to the organisers/, 'Two years of play');
  await pressControl('Apply');
  await screen.findByText('Pending');

  await switchUser(organiser, `/sessions/${session.id}`);
  await screen.findByText('Two years of play');
  await pressControl('Approve Rin');
  await waitFor(() => expect(screen.queryByText('Visitor applications')).not.toBeOnTheScreen());
  return { session, visitor };
}

test('acceptance check 11: an approved visitor appears as attending', async () => {
  const { session, visitor } = await applyAndApprove(0);

  expect(await screen.findByText('Rin')).toBeOnTheScreen();
  await switchUser(visitor, `/sessions/${session.id}`);
  expect(await screen.findByText(/You are joining as a visitor/)).toBeOnTheScreen();
});

test('acceptance check 11: a visitor approved for a full session is waitlisted', async () => {
  const { session, visitor } = await applyAndApprove(4);

  expect(
    await screen.findByText('The session is full, so Rin is on the waitlist'),
  ).toBeOnTheScreen();
  await switchUser(visitor, `/sessions/${session.id}`);
  expect(await screen.findByText(/You are approved, and move up/)).toBeOnTheScreen();
});

test('a listing shows its distance, fee and vacancy count', async () => {
  const area = createIsolatedArea();
  await createPublicSession(area, 1);

  await searchNearby(await createTestUser(), { ...area, latitude: area.latitude + 0.1 });

  expect(await screen.findByRole('button', { name: /Central Gym/ })).toHaveTextContent(
    /¥500.*11\.1 km.*3 places left/,
  );
});

test('with location denied, a prefecture typed in kana finds its sessions', async () => {
  await createPublicSession({ name: 'Dune Shuttle', prefecture: 'tottori' });
  const adapters = createFakeAdapters();
  adapters.location.setResult({ status: 'denied' });
  await renderApp({ user: await createTestUser(), path: '/find', adapters });
  await pressControl('Search near me');
  await screen.findByText('Location access is off');

  await pressControl('Search by prefecture');
  await fillField('Prefecture name', 'トットリ');
  await pressControl('Tottori', 'checkbox');

  expect(await screen.findByText('Dune Shuttle')).toBeOnTheScreen();
});

test('the list works on a device without a map', async () => {
  await createPublicSession({ name: 'Saga Smash', prefecture: 'saga', ...createIsolatedArea() });
  await renderApp({
    user: await createTestUser(),
    path: '/find',
    adapters: { ...createFakeAdapters(), MapView: null },
  });

  await pressControl('Search by prefecture');
  await pressControl('Saga', 'checkbox');

  expect(await screen.findByText('Saga Smash')).toBeOnTheScreen();
});

test('a map pin narrows the list to the clubs at its location', async () => {
  const area = createIsolatedArea();
  await createPublicSession({ ...area, name: 'North Club' });
  await createPublicSession({ ...area, name: 'East Club', longitude: area.longitude + 0.1 });
  await searchNearby(await createTestUser(), area);

  await pressControl('Show sessions of East Club');

  expect(screen.queryByText('North Club')).not.toBeOnTheScreen();
});

test('the position of a searcher is not written to the disk cache', async () => {
  const { visitor } = await openListing();

  await waitFor(async () =>
    expect(await AsyncStorage.getItem('hanewa.queryCache')).toContain(visitor.email),
  );

  expect(await AsyncStorage.getItem('hanewa.queryCache')).not.toContain('60.25');
});

test('an overlong message is refused beside its field and kept', async () => {
  await openListing();

  await fillField(/^Message to the organisers/, 'a'.repeat(1001));
  await pressControl('Apply');

  expect(await screen.findByText(/1,000 characters/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('a'.repeat(1001))).toBeOnTheScreen();
});

test('a visitor withdraws a pending application', async () => {
  const { organiser, session } = await createPublicSession({});
  await renderApp({ user: await createApplicant(session, 'Rin'), path: `/sessions/${session.id}` });

  await pressControl('Withdraw application');
  await pressControl('Withdraw');

  await screen.findByText('Application withdrawn');
  expect(await organiser.get(`/sessions/${session.id}/applications`)).toEqual([]);
});

test('a pending visitor sees the approval without a refresh', async () => {
  const { organiser, session } = await createPublicSession({});
  const visitor = await createApplicant(session, 'Rin');
  await renderApp({ user: visitor, path: `/sessions/${session.id}` });
  await screen.findByText('Pending');
  await waitForIdleQueries();

  await organiser.post(`/sessions/${session.id}/applications/${visitor.membershipId}/approve`);

  expect(await screen.findByText(/You are joining as a visitor/)).toBeOnTheScreen();
});

test('a listing that refuses an application leaves the results', async () => {
  const { organiser, session } = await openListing();
  await organiser.post(`/sessions/${session.id}/cancel`);

  await pressControl('Apply');

  expect(await screen.findByText('No open sessions here')).toBeOnTheScreen();
});

test('an organiser rejects an application after confirming', async () => {
  const { organiser, session } = await createPublicSession({});
  await createApplicant(session, 'Rin');
  await renderApp({ user: organiser, path: `/sessions/${session.id}` });

  await pressControl('Reject Rin');
  await pressControl('Reject');

  expect(await screen.findByText('Declined')).toBeOnTheScreen();
});

test('a rejected visitor is led back to the search', async () => {
  const { organiser, session } = await createPublicSession({});
  const visitor = await createApplicant(session, 'Rin');
  await organiser.post(`/sessions/${session.id}/applications/${visitor.membershipId}/reject`);
  await renderApp({ user: visitor, path: `/sessions/${session.id}` });

  await pressControl('Find other sessions');

  expect(await screen.findByText('Play with a club near you')).toBeOnTheScreen();
});

test('blocking an applicant removes their application from the list', async () => {
  const { organiser, session } = await createPublicSession({});
  await createApplicant(session, 'Rin');
  await renderApp({ user: organiser, path: `/sessions/${session.id}` });

  await pressControl('Block Rin');
  await pressControl('Block');

  await waitFor(() => expect(screen.queryByText('Visitor applications')).not.toBeOnTheScreen());
});

test('a listing can be reported', async () => {
  await openListing();

  await pressControl('Report listing');
  await pressControl('Misleading details', 'radio');
  await pressControl('Send report');

  expect(await screen.findByText('Thanks, your report was sent')).toBeOnTheScreen();
});

test('blocking a club removes its listings', async () => {
  await openListing();

  await pressControl('Block club');
  await pressControl('Block');

  expect(await screen.findByText('No open sessions here')).toBeOnTheScreen();
});

test('Settings lifts the block of a club', async () => {
  const { club } = await createPublicSession({});
  const user = await createTestUser();
  await user.put(`/me/blocked-clubs/${club.id}`);
  await renderApp({ user, path: '/settings' });

  await pressControl(/Blocked clubs/);
  await pressControl('Unblock Sunday Shuttle');

  expect(await screen.findByText('No blocked clubs')).toBeOnTheScreen();
});
