import { formatDate } from '@hanewa/mobile/utils/formatDate';
import { fireEvent, screen } from '@testing-library/react-native';

import {
  createAttendedSession,
  createTestClub,
  createTestSession,
  createTestUser,
  getClubDate,
  setProExpiry,
  type TestUser,
} from '../support/builders';
import { failRequest, network } from './support/network';
import { fillField, pressControl, renderApp } from './support/renderApp';

/** A day of the month after next, which is in the future in every time zone. */
function getFutureDate(day: number) {
  return `${getClubDate(62).slice(0, 8)}${day}`;
}

function pressDay(date: string) {
  return pressControl(new RegExp(`^${formatDate(date, 'en')}\\b`));
}

async function createEmptyClub() {
  const organiser = await createTestUser('Organiser');
  const club = await createTestClub(organiser);
  const editorPath = `/sessions/new?clubId=${club.id}&date=${getFutureDate(10)}`;
  return { organiser, club, editorPath };
}

async function enableOrganiserTools(organiser: TestUser, clubId: string) {
  await setProExpiry(organiser);
  await organiser.patch('/me', { proClubId: clubId });
}

async function publishWeeklySeries() {
  await fillField(/^Venue/, 'North Gym');
  await pressControl('More options');
  fireEvent(screen.getByRole('switch', { name: /Repeat weekly/ }), 'valueChange', true);
  await pressControl('Publish and share');
  await screen.findByRole('tab', { name: 'Replies' });
}

/** Each date of a share text starts a line, and a time range follows it. */
function listSharedDates(shareText: string) {
  return shareText.match(/^.+?(?= \d+:\d\d)/gm);
}

describe('editor', () => {
  test('publishes several dates and shares the link', async () => {
    const { organiser, editorPath } = await createEmptyClub();
    const { sharing } = await renderApp({ user: organiser, path: editorPath });

    await pressDay(getFutureDate(17));
    await fillField(/^Venue/, 'North Gym');
    await fillField(/^Fee/, '１，２００');
    await pressControl('Publish and share 2 sessions');

    await screen.findByRole('tab', { name: 'Replies' });
    const sessions = await organiser.get('/me/upcoming-sessions');
    expect(sessions).toMatchObject([
      { date: getFutureDate(10), venue: 'North Gym', fee: 1200 },
      { date: getFutureDate(17), venue: 'North Gym', fee: 1200 },
    ]);
    expect(sharing.sharedTexts).toEqual([expect.stringContaining(`/sessions/${sessions[0].id}`)]);
    expect(listSharedDates(sharing.sharedTexts[0])).toEqual(
      sessions.map(({ date }) => formatDate(date, 'en')),
    );
  });

  test('explains a refused value and keeps what was typed', async () => {
    const { organiser, editorPath } = await createEmptyClub();
    await renderApp({ user: organiser, path: editorPath });

    await fillField(/^Venue/, 'North Gym');
    await fillField(/^Capacity/, '3');
    await pressControl('Publish and share');

    expect(await screen.findByText(/4 to 200/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('North Gym')).toBeOnTheScreen();
  });

  test('warns of a duplicate after the response to a publication was lost', async () => {
    const { organiser, editorPath } = await createEmptyClub();
    await renderApp({ user: organiser, path: editorPath });
    await fillField(/^Venue/, 'North Gym');
    network.intercept((request, send) =>
      request.method === 'POST' ? send().then(failRequest) : send(),
    );

    await pressControl('Publish and share');

    expect(await screen.findByText(/already has a session at this time/)).toBeOnTheScreen();
  });

  test('trims the venue in the share text', async () => {
    const { organiser, editorPath } = await createEmptyClub();
    const { sharing } = await renderApp({ user: organiser, path: editorPath });

    await fillField(/^Venue/, '  North Gym ');
    await pressControl('Publish and share');

    await screen.findByRole('tab', { name: 'Replies' });
    expect(sharing.sharedTexts[0].split('\n')).toContain('Venue: North Gym');
  });

  test('warns that a session on a past date closes by itself', async () => {
    const { organiser, club } = await createEmptyClub();

    await renderApp({
      user: organiser,
      path: `/sessions/new?clubId=${club.id}&date=${getClubDate(-2)}`,
    });

    expect(await screen.findByText(/closes right away/)).toBeOnTheScreen();
  });

  test('saves a session on a past date without sharing it', async () => {
    const { organiser, club } = await createEmptyClub();
    const { sharing } = await renderApp({
      user: organiser,
      path: `/sessions/new?clubId=${club.id}&date=${getClubDate(-2)}`,
    });

    await fillField(/^Venue/, 'North Gym');
    await pressControl('Save as a record');

    await screen.findByRole('tab', { name: 'Replies' });
    expect(sharing.sharedTexts).toEqual([]);
  });

  test('starts from the last choices', async () => {
    const { organiser, club, editorPath } = await createEmptyClub();
    await createTestSession(organiser, club, { venue: 'North Gym', targetPoints: 15 });
    await renderApp({ user: organiser, path: editorPath });

    await pressControl('More options');

    expect(screen.getByDisplayValue('North Gym')).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: '15 points' })).toBeChecked();
  });

  test("an edit keeps another organiser's change to a different field", async () => {
    const { organiser, session } = await createAttendedSession([]);
    await renderApp({ user: organiser, path: `/sessions/${session.id}` });
    await pressControl('More actions');
    await pressControl('Edit session');
    await fillField(/^Venue/, 'North Gym');
    await organiser.patch(`/sessions/${session.id}`, { fee: 900 });

    await pressControl('Save');

    await screen.findByText('North Gym');
    expect(await organiser.get(`/sessions/${session.id}`)).toMatchObject({ fee: 900 });
  });

  test('a duplicate has the settings and notes of its source', async () => {
    const { organiser, club, session } = await createAttendedSession([], { notes: 'Bring shoes' });
    await createTestSession(organiser, club, { venue: 'North Gym' });
    await renderApp({ user: organiser, path: `/sessions/${session.id}` });

    await pressControl('More actions');
    await pressControl('Duplicate');

    expect(await screen.findByDisplayValue('Central Gym')).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Bring shoes')).toBeOnTheScreen();
  });
});

describe('status', () => {
  test('cancelling removes the reply buttons', async () => {
    const { organiser, session } = await createAttendedSession([]);
    await renderApp({ user: organiser, path: `/sessions/${session.id}` });

    await pressControl('More actions');
    await pressControl('Cancel session');
    await pressControl('Cancel session');

    await screen.findByText('This session was cancelled.');
    expect(screen.queryByRole('button', { name: 'Undecided' })).toBeNull();
  });

  test('reopening a closed session brings the reply buttons back', async () => {
    const { organiser, session } = await createAttendedSession([]);
    await organiser.post(`/sessions/${session.id}/close`);
    await renderApp({ user: organiser, path: `/sessions/${session.id}` });

    await pressControl('More actions');
    await pressControl('Reopen session');
    await pressControl('Reopen session');

    expect(await screen.findByRole('button', { name: 'Undecided' })).toBeOnTheScreen();
  });
});

describe('templates', () => {
  test('the first template is free and the second is locked', async () => {
    const { organiser, club } = await createEmptyClub();
    await renderApp({ user: organiser, path: `/clubs/${club.id}/templates` });

    await pressControl('Create a template');
    await fillField(/^Template name/, 'Sunday night');
    await fillField(/^Venue/, 'North Gym');
    await pressControl('Save');

    await screen.findByText('More templates and weekly sessions');
    expect(screen.getByText('Sunday night')).toBeOnTheScreen();
  });

  test('a template fills in the editor', async () => {
    const { organiser, club, editorPath } = await createEmptyClub();
    await createTestSession(organiser, club);
    const { settings } = await organiser.get(`/clubs/${club.id}/session-defaults`);
    await organiser.post(`/clubs/${club.id}/templates`, {
      name: 'Morning',
      settings: { ...settings, venue: 'North Gym' },
    });
    await renderApp({ user: organiser, path: editorPath });

    await pressControl('Morning');

    expect(await screen.findByDisplayValue('North Gym')).toBeOnTheScreen();
  });

  test('a weekly repeat in the editor publishes the coming weeks', async () => {
    const { organiser, club } = await createEmptyClub();
    await enableOrganiserTools(organiser, club.id);
    await renderApp({
      user: organiser,
      path: `/sessions/new?clubId=${club.id}&date=${getClubDate(3)}`,
    });

    await publishWeeklySeries();

    expect(await organiser.get('/me/upcoming-sessions')).toHaveLength(4);
  });

  test('a weekly repeat from a past date shares only its first created date', async () => {
    const { organiser, club } = await createEmptyClub();
    await enableOrganiserTools(organiser, club.id);
    const { sharing } = await renderApp({
      user: organiser,
      path: `/sessions/new?clubId=${club.id}&date=${getClubDate(-2)}`,
    });

    await publishWeeklySeries();

    expect(listSharedDates(sharing.sharedTexts[0])).toEqual([formatDate(getClubDate(5), 'en')]);
  });
});

describe('calendar subscription', () => {
  test('shows a new address', async () => {
    await renderApp({ user: await createTestUser(), path: '/settings' });

    await pressControl(/Calendar subscription/);
    await pressControl('Create an address');

    expect(await screen.findByText(/\/calendar\/\w+\/hanewa\.ics$/)).toBeOnTheScreen();
  });

  test('revokes the address', async () => {
    const user = await createTestUser();
    await user.post('/me/calendar-feed');
    await renderApp({ user, path: '/settings' });

    await pressControl(/Calendar subscription/);
    await pressControl('Revoke the address');

    await screen.findByRole('button', { name: 'Create an address' });
    expect(await user.get('/me/calendar-feed')).toEqual({ createdAt: null });
  });
});
