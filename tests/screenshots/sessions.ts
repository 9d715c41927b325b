import {
  createAttendedSession,
  createTestClub,
  createTestMember,
  createTestSession,
  createTestUser,
  getClubDate,
  setProExpiry,
  setReplies,
  type TestUser,
} from '../support/builders';
import { createClosedSession, createProClub } from '../support/feeBuilders';
import { createPlayedClub } from '../support/games';
import { pressButton } from './runner/interactions';
import type { Scene, SceneContext } from './runner/scene';
import { startInNewClub } from './runner/startInNewClub';

async function findNextSession(user: TestUser) {
  const [session] = await user.get('/me/upcoming-sessions');
  return session;
}

async function startAtNextSession(user: TestUser, suffix = '') {
  return { path: `/sessions/${(await findNextSession(user)).id}${suffix}`, user };
}

async function createWaitlistedMember() {
  const { organiser, club, session } = await createAttendedSession(
    ['佐藤', '鈴木', '高橋', '田中'],
    {
      capacity: 4,
      visitorFee: 800,
      venue: '世田谷区立総合運動場 体育館 第2競技場（地下1階）',
      notes: 'シャトルはこちらで用意します。室内シューズを忘れずに。',
    },
  );
  const user = await createTestMember(club, '悠斗');
  await setReplies(user, session, [user.membershipId]);
  return { organiser, user, path: `/sessions/${session.id}` };
}

/** The organiser of a full session that has not started, and whose waitlist is not empty. */
async function startAtFullSession() {
  const { organiser, path } = await createWaitlistedMember();
  return { user: organiser, path };
}

async function startAtEditor({ organiser }: SceneContext) {
  const { clubId } = await findNextSession(organiser);
  return { path: `/sessions/new?clubId=${clubId}&date=${getClubDate(5)}` };
}

function createConfirmationScene(action: 'close' | 'cancel'): Scene {
  return {
    name: `${action}-confirmation`,
    start: startAtFullSession,
    async interact(page, { t }) {
      await pressButton(page, t('common.moreActions'));
      await pressButton(page, t(`session.actions.${action}.label`));
    },
  };
}

async function createTemplates() {
  const { organiser, club } = await createProClub({ name: 'サンデーシャトル' });
  const settings = {
    startTime: '19:00',
    endTime: '21:00',
    venue: '中央体育館',
    courtCount: 2,
    fee: 600,
  };
  const path = `/clubs/${club.id}/templates`;
  const weeklyTemplate = await organiser.post(path, {
    name: '日曜の夜練',
    settings,
    weekday: 0,
    repeatWeekly: true,
  });
  await organiser.post(path, { name: '祝日の特別練習', settings });
  return { user: organiser, path, weeklyTemplate };
}

async function startAtLapsedTemplates() {
  const { user, path } = await createTemplates();
  await setProExpiry(user, -1);
  return { user, path };
}

export const scenes: Scene[] = [
  { name: 'home', start: '/' },
  {
    name: 'home-waitlisted',
    start: async () => ({ ...(await createWaitlistedMember()), path: '/' }),
  },
  {
    name: 'home-next-month',
    start: '/',
    interact: (page, { t }) => pressButton(page, t('home.calendar.nextMonth')),
  },
  { name: 'home-no-clubs', start: async () => ({ path: '/', user: await createTestUser() }) },
  { name: 'home-no-sessions', start: startInNewClub('/') },
  { name: 'upcoming', start: ({ member }) => ({ path: '/upcoming', user: member }) },
  { name: 'upcoming-empty', start: startInNewClub('/upcoming') },
  { name: 'detail', start: ({ member }) => startAtNextSession(member) },
  {
    name: 'detail-organiser',
    start: ({ organiser }) => startAtNextSession(organiser),
    height: 1600,
  },
  {
    name: 'pairings',
    async start() {
      const { organiser, session } = await createPlayedClub('WWL');
      return { user: organiser, path: `/sessions/${session.id}?tab=board` };
    },
  },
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
  {
    name: 'detail-closed',
    async start() {
      const { organiser, club } = await createProClub();
      const session = await createClosedSession(organiser, club, [], -2);
      return { path: `/sessions/${session.id}`, user: organiser };
    },
  },
  {
    name: 'detail-covered-by-dues',
    async start() {
      const { organiser, club } = await createProClub();
      await organiser.put(`/clubs/${club.id}/due-settings`, { amount: 2000, replacesFees: true });
      const user = await createTestMember(club, '悠斗');
      const session = await createTestSession(organiser, club, { visitorFee: 800 });
      return { path: `/sessions/${session.id}`, user };
    },
  },
  {
    name: 'detail-locked',
    async start() {
      const { session } = await createAttendedSession([]);
      return { path: `/sessions/${session.id}`, user: await createTestUser() };
    },
  },
  {
    name: 'withdrawal-confirmation',
    start: startAtFullSession,
    async interact(page, { t }) {
      await pressButton(page, '佐藤');
      await pressButton(page, t('session.proxy.absent'));
    },
  },
  {
    name: 'proxy-reply',
    start: ({ organiser }) => startAtNextSession(organiser),
    interact: (page) => pressButton(page, '健太'),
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
  createConfirmationScene('close'),
  createConfirmationScene('cancel'),
  {
    name: 'club-choice',
    async start() {
      const { user } = await startInNewClub('/')();
      await createTestClub(user, { name: '朝練クラブ' });
      return { user, path: '/upcoming' };
    },
    interact: (page, { t }) => pressButton(page, t('session.create')),
  },
  {
    name: 'guest',
    start: ({ organiser }) => startAtNextSession(organiser),
    interact: (page, { t }) => pressButton(page, t('session.guest.title')),
  },
  {
    name: 'editor',
    start: startAtEditor,
    interact: (page, { t }) => pressButton(page, t('common.moreOptions')),
    height: 1720,
  },
  {
    name: 'editor-time',
    start: startAtEditor,
    interact: (page, { t }) => pressButton(page, new RegExp(`^${t('session.fields.startTime')}`)),
  },
  {
    name: 'editor-existing-session',
    async start() {
      const { organiser, club } = await createAttendedSession([]);
      return { user: organiser, path: `/sessions/new?clubId=${club.id}&date=${getClubDate(1)}` };
    },
  },
  {
    name: 'editor-past',
    start: startInNewClub(`/sessions/new?clubId=:clubId&date=${getClubDate(-2)}`),
  },
  { name: 'edit', start: ({ organiser }) => startAtNextSession(organiser, '/edit') },
  { name: 'duplicate', start: ({ organiser }) => startAtNextSession(organiser, '/duplicate') },
  { name: 'templates', start: createTemplates },
  { name: 'templates-empty', start: startInNewClub('/clubs/:clubId/templates') },
  { name: 'templates-locked', start: startAtLapsedTemplates },
  { name: 'template-editor', start: startInNewClub('/clubs/:clubId/templates/new') },
  {
    name: 'template-edit',
    async start() {
      const { user, path, weeklyTemplate } = await createTemplates();
      return { user, path: `${path}/${weeklyTemplate.id}` };
    },
  },
  {
    name: 'template-deletion',
    start: startAtLapsedTemplates,
    interact: (page, { t }) => pressButton(page, t('template.deleteNamed', { name: '日曜の夜練' })),
  },
  {
    name: 'calendar-subscription-active',
    async start() {
      const user = await createTestUser();
      await user.post('/me/calendar-feed');
      return { user, path: '/settings' };
    },
    interact: (page, { t }) => pressButton(page, t('home.feed.title')),
  },
  {
    name: 'calendar-subscription',
    start: async () => ({ path: '/settings', user: await createTestUser() }),
    async interact(page, { t }) {
      await pressButton(page, t('home.feed.title'));
      await pressButton(page, t('home.feed.issue'));
    },
  },
];
