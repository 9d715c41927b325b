import { screen, waitFor, within } from '@testing-library/react-native';

import type { Json } from '../support/apiClient';
import {
  createAttendedSession,
  createStartedRound,
  generateRound,
  setProExpiry,
  submitScore,
} from '../support/builders';
import { playGames } from '../support/games';
import { failRequest, network } from './support/network';
import { pressControl, renderApp } from './support/renderApp';

const PLAYER_NAMES = ['Aoi', 'Ren', 'Mei', 'Sho'];

async function createLiveGame(sessionOverrides: object = {}) {
  const context = await createAttendedSession(PLAYER_NAMES, { courtCount: 1, ...sessionOverrides });
  const [game] = (await createStartedRound(context.organiser, context.session)).games;
  return { ...context, game };
}

async function openGame({ organiser, session, game }: Json) {
  await renderApp({ user: organiser, path: `/sessions/${session.id}/games/${game.id}` });
  await screen.findByText('Court 1');
}

async function enterScore(scoreA: number, scoreB: number) {
  await pressControl(String(scoreA), 'radio');
  await pressControl(String(scoreB), 'radio');
}

function getShownScore() {
  return screen
    .getAllByLabelText(/^Points for .*: \d+$/)
    .map((element) => Number(element.props.accessibilityLabel.split(': ').at(-1)));
}

async function findResultSheet() {
  await screen.findByText('Good game!');
  return within(screen.getByTestId('sheet'));
}

test('acceptance check 6: 21-15 between four players at 1500 shows +16 and −16', async () => {
  const context = await createAttendedSession(PLAYER_NAMES, { courtCount: 1 });
  // At K = 40, these ten results bring all four players back to exactly 1500.
  await playGames(context, 'WLLWWLWLLW');
  const [game] = (await createStartedRound(context.organiser, context.session)).games;
  await openGame({ ...context, game });
  await enterScore(21, 15);

  await pressControl('Submit score');

  const sheet = await findResultSheet();
  expect(await sheet.findAllByText('+16')).toHaveLength(2);
  expect(sheet.getAllByText('−16')).toHaveLength(2);
});

test('acceptance check 7: 21-20 is rejected with "Invalid score"', async () => {
  const context = await createLiveGame();
  await openGame(context);
  await enterScore(21, 20);

  await pressControl('Submit score');

  expect(await screen.findByText('Invalid score')).toBeOnTheScreen();
  expect((await context.organiser.get(`/games/${context.game.id}`)).status).toBe('live');
});

describe.each([
  { sessionStatus: 'open', rowStatus: 'Playing', liveMarkCount: 1 },
  { sessionStatus: 'closed', rowStatus: 'No score', liveMarkCount: 0 },
])(
  'an unscored game, while its session is $sessionStatus,',
  ({ sessionStatus, rowStatus, liveMarkCount }) => {
    async function createUnscoredGame() {
      const context = await createLiveGame();
      if (sessionStatus === 'closed')
        await context.organiser.post(`/sessions/${context.session.id}/close`);
      return context;
    }

    test(`has "${rowStatus}" in the accessible name of its row`, async () => {
      const { organiser, session } = await createUnscoredGame();

      await renderApp({ user: organiser, path: `/sessions/${session.id}?tab=board` });

      expect(await screen.findByLabelText(/court 1/i)).toHaveAccessibleName(
        new RegExp(`, ${rowStatus}$`),
      );
    });

    test(`${liveMarkCount ? 'is' : 'is not'} marked LIVE on its score screen`, async () => {
      await openGame(await createUnscoredGame());

      expect(screen.queryAllByText('LIVE')).toHaveLength(liveMarkCount);
    });
  },
);

test('score entry starts at 0-0', async () => {
  await openGame(await createLiveGame());

  expect(getShownScore()).toEqual([0, 0]);
});

test('a stepper changes its own team by one point', async () => {
  await openGame(await createLiveGame());

  await pressControl(/^Increase Points for/);

  expect(getShownScore()).toEqual([0, 1]);
});

test('a deuce game is submitted in four taps', async () => {
  const context = await createLiveGame();
  await openGame(context);

  await pressControl('Deuce');
  await enterScore(22, 24);
  await pressControl('Submit score');

  await findResultSheet();
  const game = await context.organiser.get(`/games/${context.game.id}`);
  expect(game).toMatchObject({ scoreA: 22, scoreB: 24 });
});

test('a session without deuce accepts a one-point lead at its target', async () => {
  await openGame(await createLiveGame({ targetPoints: 15, hasDeuce: false }));
  await enterScore(15, 14);

  await pressControl('Submit score');

  expect(await screen.findByText('Good game!')).toBeOnTheScreen();
});

test('the result sheet shows new titles and tier changes', async () => {
  await openGame(await createLiveGame());
  await enterScore(21, 15);

  await pressControl('Submit score');

  const sheet = await findResultSheet();
  expect(await sheet.findByText('First Win')).toBeOnTheScreen();
  expect(sheet.getByText('Silver')).toBeOnTheScreen();
});

test('the result sheet counts each rating up to its new value', async () => {
  await openGame(await createLiveGame());
  await enterScore(21, 15);

  await pressControl('Submit score');

  const sheet = await findResultSheet();
  await waitFor(() => expect(sheet.getAllByText('1520')).toHaveLength(2));
});

test('a PRO user sees the stake of the game', async () => {
  const context = await createLiveGame();
  await setProExpiry(context.organiser);

  await openGame(context);

  expect(await screen.findAllByText('+20')).toHaveLength(2);
});

test('a score from another phone does not overwrite the one being typed', async () => {
  const context = await createLiveGame();
  await openGame(context);
  await enterScore(21, 9);

  await submitScore(context.organiser, context.game, 21, 17);

  expect(await screen.findByText('Someone else submitted 21-17')).toBeOnTheScreen();
  expect(getShownScore()).toEqual([21, 9]);
});

test('a score entered offline is confirmed, and rated after the reconnect', async () => {
  await openGame(await createLiveGame());
  await enterScore(21, 15);
  await network.setOnline(false);

  await pressControl('Submit score');
  expect(await screen.findByText('The score is saved on this phone')).toBeOnTheScreen();
  await network.setOnline(true);

  expect(await screen.findAllByText('+20')).toHaveLength(2);
});

test('a game started offline does not claim to have an unsent score', async () => {
  const { organiser, session } = await createAttendedSession(PLAYER_NAMES);
  await generateRound(organiser, session);
  await renderApp({ user: organiser, path: `/sessions/${session.id}/board` });
  await screen.findByRole('button', { name: 'Start' });
  network.setOnline(false);
  await pressControl('Start');

  await pressControl('Enter score, court 1');

  await screen.findByRole('button', { name: 'Submit score' });
  expect(screen.queryByText(/^This score/)).not.toBeOnTheScreen();
});

test('a saved score can be corrected', async () => {
  const context = await createLiveGame();
  await submitScore(context.organiser, context.game, 21, 17);
  await openGame(context);

  await enterScore(21, 12);
  await pressControl('Update score');

  await findResultSheet();
  expect((await context.organiser.get(`/games/${context.game.id}`)).scoreB).toBe(12);
});

test('an organiser voids a game after confirming', async () => {
  await openGame(await createLiveGame());

  await pressControl('Void this game');
  await pressControl('Void game');

  expect(await screen.findByText('This game was voided')).toBeOnTheScreen();
});

test('the stake has its line before it loads, so the number grid does not move', async () => {
  const context = await createLiveGame();
  await setProExpiry(context.organiser);
  network.intercept((request, send) => (request.url.includes('/games/') ? failRequest() : send()));

  await openGame(context);

  expect(await screen.findAllByText('Win')).toHaveLength(2);
});

test('a voided game shows no win probability', async () => {
  const context = await createLiveGame();
  await context.organiser.post(`/games/${context.game.id}/void`);

  await openGame(context);

  expect(screen.queryByText('Win probability')).not.toBeOnTheScreen();
});

test('the result sheet offers a retry when the rating changes fail to load', async () => {
  const context = await createLiveGame();
  await submitScore(context.organiser, context.game, 21, 17);
  network.intercept((request, send) => (request.url.includes('/games/') ? failRequest() : send()));
  await openGame(context);
  await pressControl('See result');
  const sheet = await findResultSheet();
  await sheet.findByText('Could not load this');
  network.intercept(null);

  await pressControl('Try again');

  expect(await sheet.findAllByText('+20')).toHaveLength(2);
});

test('"Back to the courts" opens the board when the game was opened without it', async () => {
  await openGame(await createLiveGame());
  await enterScore(21, 15);
  await pressControl('Submit score');

  await pressControl('Back to the courts');

  expect(await screen.findByRole('button', { name: 'Next game, court 1' })).toBeOnTheScreen();
});

test('acceptance check 10: hidden ratings remove the deltas from the result', async () => {
  const context = await createLiveGame();
  await context.organiser.patch(`/clubs/${context.club.id}`, { hideRatings: true });
  await openGame(context);
  await enterScore(21, 15);

  await pressControl('Submit score');

  expect(await (await findResultSheet()).findByText('First Win')).toBeOnTheScreen();
  expect(screen.queryByText(/^[+−]\d+$/)).not.toBeOnTheScreen();
  expect(screen.queryByText('Win probability')).not.toBeOnTheScreen();
});
