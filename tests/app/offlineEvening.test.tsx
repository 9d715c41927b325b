import { screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import type { Json } from '../support/apiClient';
import {
  createAttendedSession,
  createPlayerNames,
  createStartedRound,
  setReplies,
} from '../support/builders';
import { failRequest, network } from './support/network';
import { pressControl, renderApp, restartApp, waitForIdleQueries } from './support/renderApp';

const ROUND_COUNT = 8;
const PLAYER_NAMES = createPlayerNames(5);

interface PlayedGame {
  playerNames: string[];
  scoreA: number;
  scoreB: number;
}

async function findCourtPlayerNames() {
  const court = await screen.findByRole('heading', { name: /^Court 1: .* against / });
  return court.props['aria-label'].match(/Player \d/g);
}

async function enterScore(scoreA: number, scoreB: number) {
  await pressControl(String(scoreA), 'radio');
  await pressControl(String(scoreB), 'radio');
  await pressControl('Submit score');
  await pressControl('Back to the courts');
}

async function playRound(roundIndex: number): Promise<PlayedGame> {
  await pressControl('Start');
  await screen.findByRole('button', { name: 'Enter score, court 1' });
  const playerNames = await findCourtPlayerNames();
  await pressControl('Enter score, court 1');
  await enterScore(21, 10 + roundIndex);
  return { playerNames, scoreA: 21, scoreB: 10 + roundIndex };
}

async function swapWithRestingPlayer() {
  const playerNames = await findCourtPlayerNames();
  const restingName = PLAYER_NAMES.find((name) => !playerNames.includes(name));
  await pressControl(playerNames[0]);
  await pressControl(new RegExp(`^${restingName}`));
  await waitFor(async () => expect((await findCourtPlayerNames())[0]).toBe(restingName));
}

/** The server applies every write, but the first response to each never reaches the phone. */
function dropFirstResponses() {
  const answeredWriteIds = new Set<string>();
  network.intercept(async (request, send) => {
    const response = await send();
    const writeId = /"writeId":"([^"]+)"/.exec(await request.text())?.[1];
    if (writeId === undefined || answeredWriteIds.has(writeId)) return response;
    answeredWriteIds.add(writeId);
    return failRequest();
  });
}

/** Each reconnect retries the queue at once, instead of after the retry interval. */
function reconnectUntilQueueIsEmpty() {
  return waitFor(
    () => {
      network.setOnline(false);
      network.setOnline(true);
      expect(screen.queryByText(/not sent yet/)).not.toBeOnTheScreen();
    },
    { timeout: 120_000, interval: 250 },
  );
}

/** The Elo rule of the specification, at the K of a player's first ten games. */
function calculateRatings(games: PlayedGame[]) {
  const ratings = Object.fromEntries(PLAYER_NAMES.map((name) => [name, 1500]));
  for (const { playerNames } of games) {
    const [a1, a2, b1, b2] = playerNames.map((name) => ratings[name]);
    const expectedScore = 1 / (1 + 10 ** (((b1 + b2) / 2 - (a1 + a2) / 2) / 400));
    const delta = Math.round(40 * (1 - expectedScore));
    playerNames.forEach((name, index) => (ratings[name] += index < 2 ? delta : -delta));
  }
  return ratings;
}

test('eight rounds played offline reach the server once, after a restart, a close and a decline', async () => {
  const { organiser, club, session, membershipIds } = await createAttendedSession(PLAYER_NAMES, {
    courtCount: 1,
  });
  const sessionPath = `/sessions/${session.id}`;
  await renderApp({ user: organiser, path: `${sessionPath}/board` });
  await pressControl('Pairing settings');
  await pressControl(/^Plan ahead/);
  await pressControl(`Plan ${ROUND_COUNT} rounds`);
  await screen.findByRole('button', { name: 'Start' });
  await waitForIdleQueries();

  network.setOnline(false);
  await swapWithRestingPlayer();
  const playedGames: PlayedGame[] = [];
  for (let roundIndex = 0; roundIndex < ROUND_COUNT; roundIndex += 1) {
    playedGames.push(await playRound(roundIndex));
  }
  router.push(`${sessionPath}?tab=fees`);
  await pressControl('Mark all paid');
  await pressControl(/^Mark Player 2 unpaid/);
  await screen.findByRole('button', { name: /^Mark Player 2 paid/ });
  await restartApp({ path: `${sessionPath}/board` });
  await screen.findByText(/19 changes not sent yet/);
  await setReplies(organiser, session, [membershipIds[4]], 'absent');
  await organiser.post(`${sessionPath}/close`);
  dropFirstResponses();
  await reconnectUntilQueueIsEmpty();

  const { rounds } = await organiser.get(`${sessionPath}/board`);
  const serverGames = rounds
    .flatMap((round: Json) => round.games)
    .map((game: Json) => ({
      playerNames: game.membershipIds.map((id: string) => PLAYER_NAMES[membershipIds.indexOf(id)]),
      scoreA: game.scoreA,
      scoreB: game.scoreB,
    }));
  expect(serverGames).toEqual(playedGames);
  const members = await organiser.get(`/clubs/${club.id}/members`);
  const serverRatings = Object.fromEntries(
    members.map((member: Json) => [member.displayName, member.rating]),
  );
  expect(serverRatings).toMatchObject(calculateRatings(playedGames));
  expect(await organiser.get(`${sessionPath}/payments`)).toMatchObject({
    paidCount: 4,
    unpaidCount: 1,
  });
}, 400_000);

test('a refused score stays readable for re-entry, also after a restart', async () => {
  const { organiser, session } = await createAttendedSession(createPlayerNames(4));
  const [game] = (await createStartedRound(organiser, session)).games;
  await renderApp({ user: organiser, path: `/sessions/${session.id}/board` });
  await pressControl('Enter score, court 1');
  network.setOnline(false);
  await enterScore(21, 15);
  await organiser.post(`/games/${game.id}/void`);
  network.setOnline(true);
  await screen.findByText('1 entry could not be saved');

  await restartApp({ path: '/unsent' });

  expect(await screen.findByText(/Player \d.*21.15.*Player \d/)).toBeOnTheScreen();
});
