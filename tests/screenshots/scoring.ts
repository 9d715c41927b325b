import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import {
  createAttendedSession,
  createPlayerNames,
  createStartedRound,
  createTestClub,
  createTestMember,
  createTestSession,
  createTestUser,
  setProExpiry,
  setReplies,
  submitScore,
} from '../support/builders';
import { createPlayedClub, playGames } from '../support/games';
import { pressButton } from './runner/interactions';
import type { Scene, SceneContext } from './runner/scene';
import { listSeededMembers } from './runner/seed';

async function createLiveGame(
  context: SceneContext,
  { opponentName = '結衣', hideRatings = false } = {},
) {
  const avatars = (await listSeededMembers(context)).map(({ avatar }) => avatar);
  const organiser = await createTestUser('美咲', 'female');
  await setProExpiry(organiser);
  await organiser.patch('/me', { avatar: avatars[0] });
  const club = await createTestClub(organiser, { name: 'サンデーシャトル' });
  const session = await createTestSession(organiser, club, { courtCount: 1 });
  const membershipIds = [club.membershipId];
  for (const name of ['健太', opponentName, '翔']) {
    const member = await createTestMember(club, name);
    await setProExpiry(member);
    await member.patch('/me', { avatar: avatars[membershipIds.length] });
    membershipIds.push(member.membershipId);
  }
  await setReplies(organiser, session, membershipIds);
  await playGames({ organiser, session, membershipIds }, 'LWW');
  await organiser.patch(`/clubs/${club.id}`, { hideRatings });
  const [game] = (await createStartedRound(organiser, session)).games;
  return { path: `/sessions/${session.id}/games/${game.id}`, user: organiser, game };
}

async function enterScore(page: Page, scoreA: number, scoreB: number) {
  for (const points of [scoreA, scoreB]) {
    await page.getByRole('radio', { name: String(points), exact: true }).click();
  }
}

function createSubmission(scoreA: number, scoreB: number) {
  return async (page: Page, { t }: SceneContext) => {
    await enterScore(page, scoreA, scoreB);
    await pressButton(page, t('scoring.submit'));
  };
}

export const scenes: Scene[] = [
  { name: 'entry', start: createLiveGame, interact: (page) => enterScore(page, 21, 17) },
  {
    name: 'entry-invalid',
    start: (context) =>
      createLiveGame(context, { opponentName: 'とても長い名前のメンバー'.repeat(3) }),
    interact: createSubmission(21, 20),
  },
  {
    name: 'entry-final',
    start: async (context) => {
      const start = await createLiveGame(context);
      await submitScore(start.user, start.game, 22, 24);
      return start;
    },
  },
  {
    name: 'entry-void-confirmation',
    start: createLiveGame,
    interact: (page, { t }) => pressButton(page, t('scoring.void.action')),
  },
  {
    name: 'entry-voided',
    async start(context) {
      const start = await createLiveGame(context);
      await start.user.post(`/games/${start.game.id}/void`);
      return start;
    },
  },
  {
    name: 'entry-missing',
    async start() {
      const { organiser, session } = await createPlayedClub('');
      return { path: `/sessions/${session.id}/games/${randomUUID()}`, user: organiser };
    },
  },
  { name: 'result', start: createLiveGame, interact: createSubmission(21, 17) },
  {
    name: 'result-hidden-ratings',
    start: (context) => createLiveGame(context, { hideRatings: true }),
    interact: createSubmission(17, 21),
  },
  {
    name: 'result-offline',
    start: createLiveGame,
    async interact(page, context) {
      await page.context().setOffline(true);
      await createSubmission(21, 17)(page, context);
    },
  },
  { name: 'ranking', start: '/ranking' },
  {
    name: 'ranking-empty',
    start: async () => ({ path: '/ranking', user: (await createPlayedClub('')).organiser }),
  },
  {
    name: 'ranking-empty-filter',
    async start() {
      const context = await createAttendedSession(createPlayerNames(4));
      await playGames(context, 'W');
      return { path: '/ranking', user: context.organiser };
    },
    interact: (page, { t }) => page.getByRole('tab', { name: t('ranking.filters.female') }).click(),
  },
];
