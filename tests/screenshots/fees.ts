import { disconnectPage } from '../support/browser';
import {
  createAttendedSession,
  createOpenSession,
  getClubDate,
  setReplies,
} from '../support/builders';
import { createProClub } from '../support/feeBuilders';
import { pressButton } from './runner/interactions';
import type { Scene, SceneContext } from './runner/scene';
import { findSeededClub } from './runner/seed';

function openSeededTool(route: string): Scene['start'] {
  return async (context) => ({
    path: `/clubs/${(await findSeededClub(context)).id}/${route}`,
  });
}

function openEmptyTool(route: string): Scene['start'] {
  return async () => {
    const { organiser, club } = await createProClub();
    return { user: organiser, path: `/clubs/${club.id}/${route}` };
  };
}

function openLockedTool(route: string): Scene['start'] {
  return async () => {
    const { organiser, club } = await createAttendedSession([]);
    return { user: organiser, path: `/clubs/${club.id}/${route}` };
  };
}

function openNextSessionFees(account: 'organiser' | 'member'): Scene['start'] {
  return async (context: SceneContext) => {
    const [session] = await context.organiser.get(
      `/me/sessions?from=${getClubDate()}&to=${getClubDate(1)}`,
    );
    return { user: context[account], path: `/sessions/${session.id}?tab=fees` };
  };
}

export const scenes: Scene[] = [
  { name: 'panel', start: openNextSessionFees('organiser') },
  {
    name: 'panel-sheet',
    start: openNextSessionFees('organiser'),
    interact: (page, { t }) =>
      page
        .getByRole('button', { name: `${t('fees.methods.cash')} · ` })
        .first()
        .click(),
  },
  {
    name: 'panel-unsent',
    start: async () => {
      const names = ['ヴィクトル・アクセルセン・ジュニア', '佐藤', 'Ren'];
      const { organiser, session } = await createAttendedSession(names, { fee: 100_000 });
      return { user: organiser, path: `/sessions/${session.id}?tab=fees` };
    },
    interact: async (page, { t }) => {
      await disconnectPage(page);
      await pressButton(page, t('fees.markAllPaid'));
    },
  },
  {
    name: 'panel-empty',
    async start() {
      const { organiser, session } = await createAttendedSession([]);
      return { user: organiser, path: `/sessions/${session.id}?tab=fees` };
    },
  },
  { name: 'own-fee', start: openNextSessionFees('member') },
  {
    name: 'own-fee-paid',
    async start() {
      const { organiser, member, session } = await createOpenSession();
      await setReplies(member, session, [member.membershipId]);
      await organiser.patch(`/sessions/${session.id}/payments/${member.membershipId}`, {
        isPaid: true,
        method: 'paypay',
      });
      return { user: member, path: `/sessions/${session.id}?tab=fees` };
    },
  },
  {
    name: 'own-fee-empty',
    async start() {
      const { member, session } = await createOpenSession();
      return { user: member, path: `/sessions/${session.id}?tab=fees` };
    },
  },
  {
    name: 'balance',
    start: ({ member }) => ({ user: member, path: '/' }),
    interact: (page, { t }) => pressButton(page, t('fees.balance.title')),
  },
  { name: 'arrears', start: openSeededTool('arrears') },
  {
    name: 'arrears-sheet',
    start: openSeededTool('arrears'),
    interact: (page) => pressButton(page, '健太'),
  },
  {
    name: 'arrears-sheet-offline',
    start: openSeededTool('arrears'),
    async interact(page) {
      await pressButton(page, '健太');
      await disconnectPage(page);
    },
  },
  {
    name: 'reminder-confirm',
    start: openSeededTool('arrears'),
    interact: (page, { t }) => pressButton(page, t('fees.reminder.sendAll')),
  },
  { name: 'arrears-empty', start: openEmptyTool('arrears') },
  {
    name: 'reminder-locked',
    async start() {
      const { organiser, club, session } = await createAttendedSession(['佐藤', '鈴木']);
      await organiser.post(`/sessions/${session.id}/close`);
      return { user: organiser, path: `/clubs/${club.id}/arrears` };
    },
    interact: (page, { t }) => pressButton(page, t('fees.reminder.sendAll')),
  },
  { name: 'settings', start: openSeededTool('fee-settings') },
  { name: 'dues', start: openSeededTool('dues') },
  {
    name: 'dues-sheet',
    start: openSeededTool('dues'),
    interact: (page, { t }) => pressButton(page, new RegExp(`^さくら.*${t('fees.unpaid')}`)),
  },
  {
    name: 'dues-not-saved',
    start: openSeededTool('dues'),
    async interact(page, { t }) {
      const json = { code: 'internal_error', message: 'Simulated for a screenshot' };
      await page.route(/\/dues$/, (route) => route.fulfill({ status: 500, json }));
      await pressButton(page, t('fees.markAllPaid'));
    },
  },
  { name: 'dues-empty', start: openEmptyTool('dues') },
  { name: 'dues-settings', start: openSeededTool('due-settings') },
  { name: 'attendance', start: openSeededTool('attendance') },
  { name: 'attendance-empty', start: openEmptyTool('attendance') },
  { name: 'activity', start: openSeededTool('activity') },
  { name: 'activity-empty', start: openEmptyTool('activity') },
  {
    name: 'activity-last-month',
    start: openSeededTool('activity'),
    interact: (page, { t }) => pressButton(page, t('reports.period.previous')),
  },
  {
    name: 'activity-all-time',
    start: openSeededTool('activity'),
    interact: (page, { t }) =>
      page.getByRole('radio', { name: t('reports.period.units.all') }).click(),
  },
  { name: 'export', start: openSeededTool('export') },
  ...['dues', 'attendance', 'activity', 'export'].map((route) => ({
    name: `${route}-locked`,
    start: openLockedTool(route),
  })),
];
