import type { Page } from '@playwright/test';

import {
  createAttendedSession,
  createTestClub,
  createTestMember,
  createTestUser,
  getClubDate,
  setReplies,
  type TestUser,
} from '../support/builders';
import type { Scene } from './runner/scene';

async function findNextSession(user: TestUser) {
  const [session] = await user.get('/me/upcoming-sessions');
  return session;
}

async function startAtNextSession(user: TestUser, suffix = '') {
  return { path: `/sessions/${(await findNextSession(user)).id}${suffix}`, user };
}

async function startAtTemplates(user: TestUser, suffix = '') {
  return { path: `/clubs/${(await findNextSession(user)).clubId}/templates${suffix}` };
}

async function createWaitlistedMember() {
  const { club, session } = await createAttendedSession(['佐藤', '鈴木', '高橋', '田中'], {
    capacity: 4,
    visitorFee: 800,
    venue: '世田谷区立総合運動場 体育館 第2競技場（地下1階）',
    notes: 'シャトルはこちらで用意します。室内シューズを忘れずに。',
  });
  const user = await createTestMember(club, '悠斗');
  await setReplies(user, session, [user.membershipId]);
  return { user, path: `/sessions/${session.id}` };
}

function pressButton(page: Page, name: string) {
  return page.getByRole('button', { name }).last().click();
}

export const scenes: Scene[] = [
  { name: 'home', start: '/', height: 960 },
  {
    name: 'home-waitlisted',
    start: async () => ({ ...(await createWaitlistedMember()), path: '/' }),
  },
  { name: 'home-no-clubs', start: async () => ({ path: '/', user: await createTestUser() }) },
  {
    name: 'home-no-sessions',
    async start() {
      const user = await createTestUser();
      await createTestClub(user);
      return { path: '/', user };
    },
  },
  { name: 'upcoming', start: ({ member }) => ({ path: '/upcoming', user: member }) },
  { name: 'detail', start: ({ member }) => startAtNextSession(member) },
  {
    name: 'detail-organiser',
    start: ({ organiser }) => startAtNextSession(organiser),
    height: 1600,
  },
  { name: 'pairings', start: ({ organiser }) => startAtNextSession(organiser, '?tab=board') },
  {
    name: 'pairings-empty',
    async start() {
      const { user, path } = await createWaitlistedMember();
      return { user, path: `${path}?tab=board` };
    },
  },
  {
    name: 'detail-cancelled',
    async start() {
      const { organiser, session } = await createAttendedSession(['佐藤', '鈴木']);
      await organiser.post(`/sessions/${session.id}/cancel`);
      return { path: `/sessions/${session.id}`, user: organiser };
    },
  },
  { name: 'detail-waitlisted', start: createWaitlistedMember },
  {
    name: 'detail-visitor',
    async start() {
      const { organiser, club, session } = await createAttendedSession(['佐藤', '鈴木']);
      await organiser.patch(`/clubs/${club.id}`, { isPublic: true, prefecture: 'Tokyo' });
      const user = await createTestUser();
      await user.post(`/sessions/${session.id}/applications`);
      return { path: `/sessions/${session.id}`, user };
    },
  },
  {
    name: 'menu',
    start: ({ organiser }) => startAtNextSession(organiser),
    interact: (page, { t }) => pressButton(page, t('common.moreActions')),
  },
  {
    name: 'guest',
    start: ({ organiser }) => startAtNextSession(organiser),
    interact: (page, { t }) => pressButton(page, t('session.guest.title')),
  },
  {
    name: 'editor',
    async start({ organiser }) {
      const { clubId } = await findNextSession(organiser);
      return { path: `/sessions/new?clubId=${clubId}&date=${getClubDate(5)}` };
    },
    interact: (page, { t }) => pressButton(page, t('common.moreOptions')),
    height: 1600,
  },
  { name: 'edit', start: ({ organiser }) => startAtNextSession(organiser, '/edit') },
  { name: 'templates', start: ({ organiser }) => startAtTemplates(organiser) },
  { name: 'template-editor', start: ({ organiser }) => startAtTemplates(organiser, '/new') },
  {
    name: 'calendar-subscription',
    start: async () => ({ path: '/settings', user: await createTestUser() }),
    async interact(page, { t }) {
      await pressButton(page, t('home.feed.title'));
      await pressButton(page, t('home.feed.issue'));
    },
  },
];
