import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  addNameOnlyMembers,
  createAttendedSession,
  createPlayerNames,
  createStartedRound,
  createTestMember,
  generateRound,
  setProExpiry,
  setReplies,
  submitScore,
} from '../support/builders';
import { failRequestsTo, network } from './support/network';
import { pressControl, renderApp, waitForIdleQueries } from './support/renderApp';

async function createBoard(playerCount: number, courtCount = 2) {
  const names = createPlayerNames(playerCount);
  const fixture = await createAttendedSession(names, { courtCount });
  const { organiser, club, session, membershipIds } = fixture;
  return {
    ...fixture,
    renderScreen: (user = organiser) => renderApp({ user, path: `/sessions/${session.id}/board` }),
    fetchState: () => organiser.get(`/sessions/${session.id}/board`),
    getNames: (ids: string[]) => ids.map((id) => names[membershipIds.indexOf(id)]),
    addAvoidRule: (firstId: string, secondId: string) =>
      organiser.put(`/clubs/${club.id}/pair-rules/${firstId}/${secondId}`, { kind: 'avoid' }),
  };
}

function findCourt(courtNumber: number, [a, b, c, d]: string[]) {
  return screen.findByRole('heading', {
    name: new RegExp(`^Court ${courtNumber}: ${a} & ${b} against ${c} & ${d}\\b`),
  });
}

function queryCourts() {
  return screen.queryAllByRole('heading', { name: /^Court \d+.*against/ });
}

test('acceptance check 4: a round places 8 of 9 attendees, without the break or an avoid pair', async () => {
  const board = await createBoard(9);
  const [firstId, ...otherIds] = board.membershipIds;
  for (const otherId of otherIds.slice(0, 6)) await board.addAvoidRule(firstId, otherId);
  await board.renderScreen();
  await pressControl('Late, early, break');
  await pressControl('Player 9, Break', 'checkbox');
  await pressControl('Done');

  await pressControl('Generate round');

  await waitFor(() => expect(queryCourts()).toHaveLength(2));
  const courts = queryCourts()
    .map((court) => court.props['aria-label'])
    .join();
  expect(courts.match(/Player \d/g).sort()).toEqual(createPlayerNames(8));
  expect(courts).toMatch(/Player 1 & Player 8|Player 8 & Player 1/);
});

test('acceptance check 5: two tapped names exchange places', async () => {
  const board = await createBoard(8);
  const { games } = await generateRound(board.organiser, board.session);
  const [first, second] = games.map((game) => board.getNames(game.membershipIds));
  await board.renderScreen();

  await pressControl(first[0]);
  await pressControl(second[3]);

  await findCourt(1, [second[3], ...first.slice(1)]);
  await findCourt(2, [...second.slice(0, 3), first[0]]);
  await waitFor(async () =>
    expect((await board.fetchState()).rounds[0].games[0].membershipIds[0]).toBe(
      games[1].membershipIds[3],
    ),
  );
});

test('three attendees cannot generate a round', async () => {
  await (await createBoard(3)).renderScreen();

  expect(await screen.findByText('Need at least 4 players')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Generate round' })).toBeDisabled();
});

test('the board names the avoid pairs that leave no game', async () => {
  const board = await createBoard(4);
  const [firstId, ...otherIds] = board.membershipIds;
  for (const otherId of otherIds) await board.addAvoidRule(firstId, otherId);
  await board.renderScreen();

  await pressControl('Generate round');

  expect(await screen.findByText(/Player 1 & Player 4|Player 4 & Player 1/)).toBeOnTheScreen();
});

test('the conflict notice opens the forbidden pairs', async () => {
  const board = await createBoard(4);
  const [firstId, ...otherIds] = board.membershipIds;
  for (const otherId of otherIds) await board.addAvoidRule(firstId, otherId);
  await board.renderScreen();
  await pressControl('Generate round');

  await pressControl('Edit');

  expect(await screen.findByRole('tab', { name: 'Forbidden', selected: true })).toBeOnTheScreen();
});

test('a swap that joins an avoid pair warns and is allowed', async () => {
  const board = await createBoard(4);
  const [{ membershipIds }] = (await generateRound(board.organiser, board.session)).games;
  await board.addAvoidRule(membershipIds[0], membershipIds[2]);
  const [a, b, c, d] = board.getNames(membershipIds);
  await board.renderScreen();

  await pressControl(b);
  await pressControl(c);

  await findCourt(1, [a, c, b, d]);
  expect(await screen.findAllByText(/^Forbidden pair:/)).not.toHaveLength(0);
});

test('a player who declines blocks the start until a resting player replaces them', async () => {
  const board = await createBoard(5);
  const [{ membershipIds }] = (await generateRound(board.organiser, board.session)).games;
  await setReplies(board.organiser, board.session, [membershipIds[0]], 'absent');
  const [decliningName, restingName] = board.getNames([
    membershipIds[0],
    board.membershipIds.find((id) => !membershipIds.includes(id)),
  ]);
  await board.renderScreen();
  expect(await screen.findByRole('button', { name: 'Start' })).toBeDisabled();

  await pressControl(`${decliningName}, Not coming`);
  await pressControl(restingName);
  await pressControl('Start');

  expect(await screen.findByRole('button', { name: 'Enter score, court 1' })).toBeOnTheScreen();
});

test('a new attendee brings an offer to replan', async () => {
  const board = await createBoard(7);
  await generateRound(board.organiser, board.session);
  await board.renderScreen();
  await screen.findByRole('button', { name: 'Start' });

  await setReplies(
    board.organiser,
    board.session,
    await addNameOnlyMembers(board.organiser, board.club, ['Walk-in']),
  );
  await pressControl('Replan');

  await waitFor(() => expect(queryCourts()).toHaveLength(2));
});

test('planning ahead prepares the rounds that fit the session', async () => {
  await (await createBoard(8)).renderScreen();

  await pressControl('Pairing settings');
  await pressControl(/^Plan ahead/);
  await pressControl('Plan 8 rounds');

  expect(await screen.findByRole('tab', { name: 'Round 8' })).toBeOnTheScreen();
});

test('a swap and a start made offline show as not sent, and reach the server later', async () => {
  const board = await createBoard(4);
  const [{ membershipIds }] = (await generateRound(board.organiser, board.session)).games;
  const [a, b, c, d] = board.getNames(membershipIds);
  await board.renderScreen();
  await findCourt(1, [a, b, c, d]);
  network.setOnline(false);

  await pressControl(a);
  await pressControl(d);
  await findCourt(1, [d, b, c, a]);
  await pressControl('Start');
  await screen.findByRole('button', { name: 'Enter score, court 1' });
  await screen.findByRole('heading', { name: /against.*Not sent yet/ });
  network.setOnline(true);

  await waitFor(async () => {
    const [game] = (await board.fetchState()).rounds[0].games;
    expect([game.status, board.getNames(game.membershipIds)]).toEqual(['live', [d, b, c, a]]);
  });
});

test('a player back from a break can be swapped in offline', async () => {
  const board = await createBoard(5);
  const availabilityPath = `/sessions/${board.session.id}/availability/${board.membershipIds[4]}`;
  await board.organiser.put(availabilityPath, { isOnBreak: true });
  const [{ membershipIds }] = (await generateRound(board.organiser, board.session)).games;
  const [a, b, c, d] = board.getNames(membershipIds);
  await board.renderScreen();
  await findCourt(1, [a, b, c, d]);
  network.setOnline(false);

  await pressControl(a);
  await pressControl('Player 5, On a break');

  expect(await findCourt(1, ['Player 5', b, c, d])).toBeOnTheScreen();
});

test('the availability sheet renders only the first rows of a long list', async () => {
  await (await createBoard(60)).renderScreen();

  await pressControl('Late, early, break');

  expect((await screen.findAllByLabelText(/, Break$/)).length).toBeLessThan(60);
});

test('a finished court takes its next game from those waiting', async () => {
  const board = await createBoard(12);
  const { games } = await createStartedRound(board.organiser, board.session);
  await submitScore(board.organiser, games[0], 21, 15);
  const playingIds = games.flatMap((game) => game.membershipIds);
  const [waitingName] = board.getNames(
    board.membershipIds.filter((id) => !playingIds.includes(id)),
  );
  await board.renderScreen();

  await pressControl('Next game, court 1');

  expect(
    await screen.findByRole('heading', { name: new RegExp(`^Court 1: .*${waitingName}\\b`) }),
  ).toBeOnTheScreen();
});

test('an organiser substitutes a resting player in a live game', async () => {
  const board = await createBoard(5);
  const [{ membershipIds }] = (await createStartedRound(board.organiser, board.session)).games;
  const [injuredName, ...otherNames] = board.getNames(membershipIds);
  const [restingName] = board.getNames(
    board.membershipIds.filter((id) => !membershipIds.includes(id)),
  );
  await board.renderScreen();

  await pressControl('More actions, court 1');
  await pressControl(/^Substitute a player/);
  await pressControl(injuredName, 'checkbox');
  await pressControl(restingName, 'checkbox');
  await pressControl('Substitute');

  await findCourt(1, [restingName, ...otherNames]);
  expect(await screen.findByText('On a break')).toBeOnTheScreen();
});

test('one score renders only its own court again', async () => {
  const board = await createBoard(8);
  const { games } = await createStartedRound(board.organiser, board.session);
  await board.renderScreen();
  const otherNames = board.getNames(games[1].membershipIds);
  const propsBefore = (await findCourt(2, otherNames)).props;

  await submitScore(board.organiser, games[0], 21, 15);

  await screen.findByRole('heading', { name: /score 21 to 15/ });
  expect((await findCourt(2, otherNames)).props).toBe(propsBefore);
});

test('a member sees their own court first, read-only', async () => {
  const board = await createBoard(8);
  const member = await createTestMember(board.club, 'Ren');
  await setReplies(board.organiser, board.session, [member.membershipId]);
  const { id, games } = await generateRound(board.organiser, board.session);
  const membershipIds = [...board.membershipIds.slice(1), member.membershipId];
  await board.organiser.put(`/rounds/${id}/lineup`, {
    games: games.map((game, index) => ({
      id: game.id,
      membershipIds: membershipIds.slice(index * 4, index * 4 + 4),
    })),
  });

  await board.renderScreen(member);

  await waitFor(() => expect(queryCourts()[0]).toHaveAccessibleName(/^Court 2, your court/));
  expect(
    screen.queryByRole('button', { name: /Start|Ren|Pairing settings/ }),
  ).not.toBeOnTheScreen();
});

test('an organiser adds a forbidden pair', async () => {
  await (await createBoard(4)).renderScreen();
  await pressControl('Pairing settings');
  await pressControl('Preferred and forbidden pairs');
  await pressControl('Forbidden', 'tab');

  await pressControl('Player 1', 'checkbox');
  await pressControl('Player 2', 'checkbox');
  await pressControl('Add forbidden pair');

  expect(
    await screen.findByRole('button', { name: /^Remove Player [12] & Player [12]/ }),
  ).toBeOnTheScreen();
});

test('a PRO club chooses the pairing priority', async () => {
  const board = await createBoard(4);
  await setProExpiry(board.organiser);
  await board.organiser.patch('/me', { proClubId: board.club.id });
  await board.renderScreen();

  await pressControl('Pairing settings');
  await pressControl(/^Pairing priority/);
  await pressControl(/^Partner variety/, 'radio');

  await waitFor(async () => expect((await board.fetchState()).priority).toBe('variety'));
});

test('a late player is shown with their arrival time', async () => {
  await (await createBoard(4)).renderScreen();
  await pressControl('Late, early, break');

  await pressControl('Player 1, Late', 'checkbox');
  await pressControl('Minute 45', 'radio');
  await pressControl('Done');
  await waitFor(() => expect(screen.getAllByTestId('sheet')).toHaveLength(1));
  await pressControl('Done');

  expect(await screen.findByText('From 19:45')).toBeOnTheScreen();
});

test.each([
  { toggle: 'Late', time: '19:30' },
  { toggle: 'Early', time: '20:30' },
])('"$toggle" defaults to $time when no time is picked', async ({ toggle, time }) => {
  await (await createBoard(4)).renderScreen();
  await pressControl('Late, early, break');
  await pressControl(`Player 1, ${toggle}`, 'checkbox');
  await screen.findByRole('radio', { name: 'Minute 30' });

  await pressControl('Done');

  const name = new RegExp(`^Player 1, ${toggle}, ${time}`);
  expect(await screen.findByRole('checkbox', { name })).toBeChecked();
});

test('dismissing the time picker does not mark the player late', async () => {
  await (await createBoard(4)).renderScreen();
  await pressControl('Late, early, break');
  await pressControl('Player 1, Late', 'checkbox');

  fireEvent(await screen.findByRole('radio', { name: 'Minute 30' }), 'accessibilityEscape');

  await screen.findByRole('checkbox', { name: 'Player 1, Late' });
  await waitForIdleQueries();
  expect(network.requests).not.toContainEqual(expect.stringContaining('/availability/'));
});

test('the second tap of a double tap on "Next round" cannot start that round', async () => {
  const board = await createBoard(4);
  await createStartedRound(board.organiser, board.session);
  await generateRound(board.organiser, board.session);
  await board.renderScreen();

  fireEvent.press(await screen.findByRole('button', { name: 'Next round' }));

  expect(screen.getByRole('button', { name: 'Start' })).toBeDisabled();
  await waitFor(() => expect(screen.getByRole('button', { name: 'Start' })).toBeEnabled());
});

test('a planned round reports pair rules that failed to load', async () => {
  const board = await createBoard(4);
  await generateRound(board.organiser, board.session);
  failRequestsTo('/pair-rules');

  await board.renderScreen();

  expect(await screen.findByText('Could not check for forbidden pairs')).toBeOnTheScreen();
});

test('the pair rules sheet explains why a session without attendees cannot add a pair', async () => {
  await (await createBoard(0)).renderScreen();
  await pressControl('Pairing settings');

  await pressControl('Preferred and forbidden pairs');

  expect(await screen.findByText(/once two people are attending/)).toBeOnTheScreen();
});

test('a board with too few players leads to the replies', async () => {
  const board = await createBoard(3);
  await board.renderScreen();

  await pressControl('See replies');

  expect(await screen.findByRole('tab', { name: 'Replies', selected: true })).toBeOnTheScreen();
});

test("the session's Pairings tab marks the games in progress", async () => {
  const { organiser, session } = await createBoard(8);
  const { games } = await createStartedRound(organiser, session);
  await submitScore(organiser, games[0], 21, 15);

  await renderApp({ user: organiser, path: `/sessions/${session.id}?tab=board` });

  expect(await screen.findByRole('button', { name: /^Court 2/ })).toHaveTextContent(/Playing/);
  expect(screen.getByRole('button', { name: /^Court 1/ })).not.toHaveTextContent(/Playing/);
});

describe("the session's Pairings tab, after a score,", () => {
  async function renderPairingsTab() {
    const { organiser, session } = await createBoard(4);
    const { games } = await createStartedRound(organiser, session);
    await submitScore(organiser, games[0], 21, 15);
    await renderApp({ user: organiser, path: `/sessions/${session.id}?tab=board` });
  }

  test('shows the standings', async () => {
    await renderPairingsTab();

    expect(await screen.findAllByText('1W 0L · Points +6')).toHaveLength(2);
  });

  test('shows one error state when the board and the standings both fail', async () => {
    failRequestsTo('/board', '/standings');

    await renderPairingsTab();

    expect(await screen.findAllByText(/^Could not load/)).toHaveLength(1);
    expect(screen.queryByRole('progressbar')).not.toBeOnTheScreen();
  });

  test('keeps the games when only the standings fail', async () => {
    failRequestsTo('/standings');

    await renderPairingsTab();

    expect(await screen.findByText('Could not load this')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /^Court 1/ })).toBeOnTheScreen();
  });
});
