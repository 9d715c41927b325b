import type { Page } from '@playwright/test';

import {
  addNameOnlyMembers,
  createAttendedSession,
  createStartedRound,
  createTestClub,
  createTestMember,
  createTestSession,
  createTestUser,
  generateRound,
  setProExpiry,
  setReplies,
  submitScore,
} from '../support/builders';
import { createProClub } from '../support/feeBuilders';
import { pressButton } from './runner/interactions';
import type { Scene, SceneContext } from './runner/scene';
import { listSeededMembers } from './runner/seed';

const WOMEN = ['結衣', '葵', '陽菜', '芽衣'];
const MEN = ['健太', '翔', '大輔', '蓮', '拓也'];
const LONG_NAMES = [
  '寿限無寿限無五劫の擦り切れ海砂利水魚の水行末雲来末風来末食う寝る処に住む処やぶら',
  'Maximiliana Wolfeschlegelsteinhausen III',
];

/** A mixed session after two scored rounds, with one late player. The avatars are the seeded club's. */
async function createScoredSession(context: SceneContext) {
  const roster = await listSeededMembers(context);
  const listByGender = (gender: string) =>
    roster.filter((member) => member.avatar && member.gender === gender).slice(0, 5);
  const profiles = [...listByGender('female'), ...listByGender('male')];

  const organiser = await createTestUser();
  const club = await createTestClub(organiser);
  const session = await createTestSession(organiser, club);
  const members = await Promise.all(
    profiles.slice(1).map((model) => createTestMember(club, model.displayName)),
  );
  await Promise.all(
    [organiser, ...members].map(async (user, index) => {
      const { displayName, gender, avatar } = profiles[index];
      await setProExpiry(user);
      await user.patch('/me', { displayName, gender, avatar });
    }),
  );
  const guestIds = await addNameOnlyMembers(organiser, club, ['鈴木', '佐藤'], 'female');
  await setReplies(organiser, session, [
    club.membershipId,
    ...members.map((member) => member.membershipId),
    ...guestIds,
  ]);
  await organiser.patch(`/sessions/${session.id}/board`, { mode: 'mixed' });
  await organiser.put(`/sessions/${session.id}/availability/${guestIds[0]}`, {
    arrivalTime: '20:30',
  });
  await organiser.put(
    `/clubs/${club.id}/pair-rules/${members[0].membershipId}/${members[4].membershipId}`,
    { kind: 'prefer' },
  );
  for (const loserScore of [17, 12]) {
    const { games } = await createStartedRound(organiser, session);
    await submitScore(organiser, games[0], 21, loserScore);
    await submitScore(organiser, games[1], loserScore + 2, 21);
  }
  await organiser.put('/me/displayed-title', { titleKey: 'first_game' });
  return { user: organiser, path: `/sessions/${session.id}/board`, session, members };
}

async function createPlannedSession(context: SceneContext) {
  const fixture = await createScoredSession(context);
  return { ...fixture, round: await generateRound(fixture.user, fixture.session) };
}

async function createLiveSession(context: SceneContext) {
  const fixture = await createScoredSession(context);
  const { games } = await createStartedRound(fixture.user, fixture.session);
  await submitScore(fixture.user, games[1], 21, 18);
  return { ...fixture, games };
}

async function createPlainBoard(names: string[], courtCount: number, roundCount: number) {
  const { organiser, session } = await createAttendedSession(names, { courtCount });
  if (roundCount > 0) await organiser.post(`/sessions/${session.id}/rounds`, { roundCount });
  return { user: organiser, path: `/sessions/${session.id}/board` };
}

function createSheetScene(name: 'availability' | 'rules' | 'plan' | 'priority'): Scene {
  return {
    name,
    start: createPlannedSession,
    async interact(page: Page, { t }: SceneContext) {
      await pressButton(page, t('board.settings'));
      await pressButton(page, t(`board.${name}.title`));
    },
  };
}

export const scenes: Scene[] = [
  { name: 'empty', start: () => createPlainBoard(WOMEN.slice(0, 3), 2, 0) },
  {
    name: 'swap',
    start: createPlannedSession,
    interact: (page) =>
      page
        .getByRole('button', { name: /^[^,、]+$/ })
        .filter({ hasText: ' · ' })
        .nth(5)
        .click(),
  },
  { name: 'live', start: createLiveSession, height: 1400 },
  {
    name: 'member',
    async start(context) {
      const { path, members, games } = await createLiveSession(context);
      return {
        path,
        user: members.find((member) => games[0].membershipIds.includes(member.membershipId)),
      };
    },
  },
  {
    name: 'blocked',
    async start(context) {
      const fixture = await createPlannedSession(context);
      await setReplies(
        fixture.user,
        fixture.session,
        fixture.round.games[0].membershipIds.slice(0, 1),
        'absent',
      );
      return fixture;
    },
  },
  {
    name: 'long-names',
    start: () => createPlainBoard([...LONG_NAMES, ...LONG_NAMES, ...LONG_NAMES, ...WOMEN], 2, 1),
  },
  {
    name: 'ten-courts',
    start: () =>
      createPlainBoard(
        Array.from({ length: 60 }, (_, index) => `${[...WOMEN, ...MEN][index % 9]}${index + 1}`),
        10,
        8,
      ),
    height: 3400,
  },
  {
    name: 'panel',
    async start(context) {
      const { user, session } = await createLiveSession(context);
      return { user, path: `/sessions/${session.id}?tab=board` };
    },
    height: 1100,
  },
  {
    name: 'panel-empty',
    async start() {
      const { organiser, session } = await createAttendedSession(WOMEN);
      return { user: organiser, path: `/sessions/${session.id}?tab=board` };
    },
  },
  {
    name: 'conflict',
    async start() {
      const { organiser, club, session, membershipIds } = await createAttendedSession(WOMEN);
      const [firstId, ...otherIds] = membershipIds;
      for (const otherId of otherIds) {
        await organiser.put(`/clubs/${club.id}/pair-rules/${firstId}/${otherId}`, {
          kind: 'avoid',
        });
      }
      return { user: organiser, path: `/sessions/${session.id}/board` };
    },
    interact: (page, { t }) => pressButton(page, t('board.generate')),
  },
  {
    name: 'closed',
    async start(context) {
      const fixture = await createScoredSession(context);
      await fixture.user.post(`/sessions/${fixture.session.id}/close`);
      return fixture;
    },
  },
  {
    name: 'settings',
    start: createPlannedSession,
    interact: (page, { t }) => pressButton(page, t('board.settings')),
  },
  createSheetScene('availability'),
  {
    name: 'arrival-time',
    start: () => createPlainBoard(WOMEN, 1, 0),
    async interact(page, { t }) {
      await pressButton(page, t('board.availability.title'));
      await page
        .getByRole('checkbox', { name: t('board.availability.late') })
        .first()
        .click();
    },
  },
  createSheetScene('rules'),
  { ...createSheetScene('rules'), name: 'rules-empty', start: () => createPlainBoard([], 1, 0) },
  createSheetScene('plan'),
  { ...createSheetScene('priority'), name: 'priority-locked' },
  {
    ...createSheetScene('priority'),
    async start() {
      const { organiser, club } = await createProClub();
      const session = await createTestSession(organiser, club);
      return { user: organiser, path: `/sessions/${session.id}/board` };
    },
  },
  {
    name: 'court-menu',
    start: createLiveSession,
    interact: (page, { t }) => pressButton(page, t('board.courtMenu', { number: 1 })),
  },
  {
    name: 'substitute',
    start: createLiveSession,
    async interact(page, { t }) {
      await pressButton(page, t('board.courtMenu', { number: 1 }));
      await pressButton(page, t('board.substitute.title'));
    },
  },
];
