import { queryClient } from '@hanewa/mobile/services/queryClient';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { anonymousClient } from '../support/apiClient';
import {
  addNameOnlyMembers,
  createAttendedSession,
  createPlayerNames,
  createTestClub,
  createTestMember,
  createTestSession,
  createTestUser,
  generateRound,
  getClubDate,
  setReplies,
  type TestUser,
} from '../support/builders';
import { network, waitForPendingRequests } from './support/network';
import {
  fillField,
  pressControl,
  renderApp,
  restartApp,
  waitForIdleQueries,
} from './support/renderApp';

/** A session of capacity 4 with `attendeeCount` attendees, and a member who has not replied. */
async function createSessionOfFour(attendeeCount: number) {
  const setup = await createAttendedSession(createPlayerNames(attendeeCount), { capacity: 4 });
  const member = await createTestMember(setup.club, 'Misaki');
  return { ...setup, member, path: `/sessions/${setup.session.id}` };
}

async function waitForStoredState(user: TestUser, path: string, expectedState: string) {
  await waitFor(async () => expect((await user.get(path)).myReply?.state).toBe(expectedState));
}

function findSelectedButton(name: string) {
  return screen.findByRole('button', { name, selected: true });
}

test('acceptance check 2: the fifth attendee at capacity 4 is waitlisted #1', async () => {
  const { member, path } = await createSessionOfFour(4);
  await renderApp({ user: member, path });

  await pressControl('Join waitlist');

  expect(await screen.findByText('Waitlisted #1')).toBeOnTheScreen();
});

test('acceptance check 3: the waitlisted member is promoted and gets a push', async () => {
  const { organiser, member, session, membershipIds, path } = await createSessionOfFour(4);
  await setReplies(member, session, [member.membershipId]);
  await renderApp({ user: member, path });
  await pressControl('Turn on');
  await waitFor(() => expect(network.requests).toContain('PUT /api/v1/me/push-token'));
  await waitForPendingRequests();

  await setReplies(organiser, session, membershipIds.slice(0, 1), 'absent');

  expect(await findSelectedButton('Attending')).toBeOnTheScreen();
  expect(screen.queryByText('Waitlisted #1')).toBeNull();
  await waitFor(async () => {
    const pushes = await anonymousClient.get(`/dev/pushes?email=${member.email}`);
    expect(pushes).toContainEqual(expect.objectContaining({ type: 'promotion' }));
  });
});

test('a member replies from Home with one tap', async () => {
  const { member, path } = await createSessionOfFour(0);
  await renderApp({ user: member });

  await pressControl('Attending');

  await waitForStoredState(member, path, 'attending');
  expect(await screen.findByText('1/4')).toBeOnTheScreen();
});

test('Home shows a promotion without a refresh', async () => {
  const { organiser, member, session, membershipIds } = await createSessionOfFour(4);
  await setReplies(member, session, [member.membershipId]);
  await renderApp({ user: member });
  await findSelectedButton('Waitlisted');

  await setReplies(organiser, session, membershipIds.slice(0, 1), 'absent');

  expect(await findSelectedButton('Attending')).toBeOnTheScreen();
});

test('withdrawing while the waitlist is not empty needs confirmation', async () => {
  const { organiser, member, session, path } = await createSessionOfFour(3);
  const { myMembershipId } = await organiser.get(path);
  await setReplies(organiser, session, [member.membershipId, myMembershipId]);
  await renderApp({ user: member, path });

  await pressControl('Absent');
  await screen.findByText('Give up your place?');
  expect((await member.get(path)).myReply.state).toBe('attending');
  await pressControl('Give up the place');

  await waitForStoredState(organiser, path, 'attending');
});

test('a queued "attending" is not counted as attending, and is waitlisted once sent', async () => {
  const { organiser, club, member, session, path } = await createSessionOfFour(3);
  await renderApp({ user: member, path });
  await screen.findByText('3 / 4');
  network.setOnline(false);

  await pressControl('Attending');
  await screen.findByText('Your place is decided when this is sent');
  expect(screen.getByText('3 / 4')).toBeOnTheScreen();
  await setReplies(organiser, session, await addNameOnlyMembers(organiser, club, ['Quick']));
  network.setOnline(true);

  expect(await screen.findByText('Waitlisted #1')).toBeOnTheScreen();
});

test('an upcoming session that was never opened is readable offline', async () => {
  const { organiser, club, member } = await createSessionOfFour(0);
  const later = await createTestSession(organiser, club, {
    date: getClubDate(8),
    notes: 'Bring shoes',
  });
  const adapters = await renderApp({ user: member });
  await waitFor(() =>
    expect(queryClient.getQueryData(['sessions', later.id, 'detail'])).toBeDefined(),
  );
  network.setOnline(false);

  await restartApp({ adapters, path: `/sessions/${later.id}` });

  expect(await screen.findByText('Bring shoes')).toBeOnTheScreen();
});

test.each([
  ['pairings', 'board', 'Round 1'],
  ['fees', 'fees', 'Collected'],
])('the %s of a session next week are readable offline', async (_, tab, expectedText) => {
  const { organiser, session } = await createAttendedSession(createPlayerNames(4), {
    date: getClubDate(6),
  });
  await generateRound(organiser, session);
  await renderApp({ user: organiser });
  await screen.findAllByText(/Central Gym/);
  await waitForIdleQueries();
  network.setOnline(false);

  await restartApp({ path: `/sessions/${session.id}?tab=${tab}` });

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('the upcoming list answers every date on one screen', async () => {
  const { organiser, club, member, path } = await createSessionOfFour(0);
  const later = await createTestSession(organiser, club, { date: getClubDate(8) });
  await renderApp({ user: member, path: '/upcoming' });

  for (const button of await screen.findAllByRole('button', { name: 'Undecided' })) {
    fireEvent.press(button);
  }

  await waitForStoredState(member, path, 'undecided');
  await waitForStoredState(member, `/sessions/${later.id}`, 'undecided');
});

test('an organiser marks a member who has not replied with one tap', async () => {
  const { organiser, path } = await createSessionOfFour(0);
  await renderApp({ user: organiser, path });

  await pressControl('Mark Misaki as attending');

  expect(await screen.findByRole('button', { name: 'Misaki, Attending' })).toBeOnTheScreen();
});

test('the second tap of a double tap on a quick reply cannot answer for the next member', async () => {
  const { organiser, path } = await createSessionOfFour(0);
  await renderApp({ user: organiser, path });
  const button = await screen.findByRole('button', { name: 'Mark Organiser as absent' });
  const getNextButton = () => screen.getByRole('button', { name: 'Mark Misaki as absent' });
  await waitForIdleQueries();
  // Offline no request needs real timers, and fake ones keep a slow render from ending the guard.
  network.setOnline(false);
  jest.useFakeTimers();

  try {
    fireEvent.press(button);
    await act(() => jest.advanceTimersByTimeAsync(100));
    expect(getNextButton()).toBeDisabled();

    await act(() => jest.advanceTimersByTimeAsync(1000));
    expect(getNextButton()).toBeEnabled();
  } finally {
    jest.useRealTimers();
  }
});

test('a reply from another phone leaves the quick replies enabled', async () => {
  const { organiser, member, session, path } = await createSessionOfFour(0);
  await renderApp({ user: organiser, path });
  await screen.findByRole('button', { name: 'Mark Misaki as absent' });

  await setReplies(member, session, [member.membershipId]);

  await waitFor(() => expect(screen.queryByLabelText('Mark Misaki as absent')).toBeNull());
  expect(screen.getByRole('button', { name: 'Mark Organiser as absent' })).toBeEnabled();
});

test('a session that has started shows its attendee count instead of its vacancy count', async () => {
  const { organiser } = await createAttendedSession(['Rin'], {
    date: getClubDate(0),
    startTime: '00:00',
    endTime: '23:59',
    capacity: 4,
  });

  await renderApp({ user: organiser, path: '/upcoming' });

  expect(await screen.findByText(/23:59 · 1 attending/)).toBeOnTheScreen();
});

test('the empty upcoming list prompts an organiser to publish a session', async () => {
  const organiser = await createTestUser();
  await createTestClub(organiser);

  await renderApp({ user: organiser, path: '/upcoming' });

  expect(await screen.findByText(/^Publish one/)).toBeOnTheScreen();
});

test("an organiser changes an attendee's reply", async () => {
  const { organiser, path } = await createSessionOfFour(1);
  await renderApp({ user: organiser, path });

  await pressControl('Player 1, Attending');
  await pressControl('Mark as absent');

  await waitFor(async () => expect((await organiser.get(path)).replies[0].state).toBe('absent'));
});

test('an organiser adds a guest by name', async () => {
  const { organiser, path } = await createSessionOfFour(0);
  await renderApp({ user: organiser, path });

  await pressControl('Add a guest');
  await fillField('Guest name', 'Rin');
  await pressControl('Add');

  expect(await screen.findByRole('button', { name: 'Rin, Attending' })).toBeOnTheScreen();
});
