import type { Page } from '@playwright/test';

import {
  addNameOnlyMembers,
  createPlayerNames,
  createTestClub,
  createTestMember,
  createTestSession,
  createTestUser,
  getClubDate,
  setReplies,
} from '../support/builders';
import { pressButton } from './runner/interactions';
import type { Scene, SceneContext } from './runner/scene';
import { startInNewClub } from './runner/startInNewClub';

const PASTED_ROSTER = [
  'サンデーシャトル 名簿\t',
  '氏名\t性別',
  '山田　太郎\t男',
  '鈴木 一郎\t男',
  '田中 陽菜\t女',
  '\t女',
  '伊藤 蓮\t2',
  '渡辺 葵\t女',
].join('\n');

/** A club with a claim waiting for its owner. */
async function createSampleClub() {
  const owner = await createTestUser('美咲', 'female');
  const club = await createTestClub(owner, { name: 'サンデーシャトル', prefecture: 'tokyo' });
  const [nameOnlyId] = await addNameOnlyMembers(owner, club, ['山田 太郎', '髙橋 健'], 'male');
  const member = await createTestMember(club, 'たろう', 'male');
  await member.post(`/clubs/${club.id}/claims`, { claimedId: nameOnlyId });
  return { owner, club, member, nameOnlyId };
}

function startInClub(route: string) {
  return async () => {
    const { owner, club, nameOnlyId } = await createSampleClub();
    return {
      user: owner,
      path: route.replace(':clubId', club.id).replace(':membershipId', nameOnlyId),
    };
  };
}

function pressButtons(...keys: string[]) {
  return async (page: Page, { t }: SceneContext) => {
    for (const key of keys) await pressButton(page, t(key));
  };
}

function startAsMember(route: string) {
  return async () => {
    const { club, member } = await createSampleClub();
    return { user: member, path: route.replace(':clubId', club.id) };
  };
}

async function startAtActiveReplyLink() {
  const { owner, club, nameOnlyId } = await createSampleClub();
  await owner.post(`/clubs/${club.id}/members/${nameOnlyId}/reply-links`);
  return { user: owner, path: `/members/${nameOnlyId}` };
}

function selectFirstMember(buttonKey: string) {
  return async (page: Page, { t }: SceneContext) => {
    await page.getByRole('radio').first().click();
    await pressButton(page, t(buttonKey));
  };
}

async function openReplyPage(page: Page) {
  const { owner, club, nameOnlyId } = await createSampleClub();
  const details = { venue: '中央体育館', notes: 'シャトルは用意します', capacity: 4 };
  const fullSession = await createTestSession(owner, club, details);
  const openSession = await createTestSession(owner, club, { ...details, date: getClubDate(8) });
  await createTestSession(owner, club, { venue: '北小学校', date: getClubDate(15) });
  const playerIds = await addNameOnlyMembers(owner, club, createPlayerNames(4));
  await setReplies(owner, fullSession, [...playerIds, nameOnlyId]);
  await setReplies(owner, openSession, [nameOnlyId]);
  const { url } = await owner.post(`/clubs/${club.id}/members/${nameOnlyId}/reply-links`);
  await page.goto(url);
}

export const scenes: Scene[] = [
  { name: 'tab', start: '/club', height: 1300 },
  { name: 'tab-member', start: ({ member }) => ({ path: '/club', user: member }) },
  { name: 'none', start: async () => ({ path: '/club', user: await createTestUser() }) },
  { name: 'new-club', start: startInNewClub('/club') },
  { name: 'claim-request', start: startInClub('/club') },
  { name: 'claim-pending', start: startAsMember('/club') },
  {
    name: 'qr-code',
    start: startInClub('/club'),
    interact: pressButtons('club.invite.showQrCode'),
  },
  {
    name: 'switcher',
    start: startInClub('/club'),
    interact: (page) => page.getByText('サンデーシャトル').click(),
  },
  { name: 'search', start: startInClub('/club'), interact: pressButtons('roster.openSearch') },
  {
    name: 'search-empty',
    start: startInClub('/club'),
    async interact(page, context) {
      await pressButtons('roster.openSearch')(page, context);
      await page.getByRole('textbox').fill('中村');
    },
  },
  {
    name: 'add-member',
    start: startInClub('/club'),
    interact: pressButtons('roster.add.title', 'common.moreOptions'),
  },
  { name: 'create', start: '/clubs/new' },
  {
    name: 'edit-located',
    async start() {
      const user = await createTestUser('美咲');
      const area = { prefecture: 'tokyo', latitude: 35.68, longitude: 139.77 };
      const club = await createTestClub(user, { isPublic: true, ...area });
      return { path: `/clubs/${club.id}/edit`, user };
    },
  },
  {
    name: 'time-zones',
    start: '/clubs/new',
    interact: pressButtons('common.moreOptions', 'club.timeZone.label'),
  },
  {
    name: 'time-zone-changed',
    start: startInNewClub('/clubs/:clubId/edit'),
    async interact(page, context) {
      await pressButtons('common.moreOptions', 'club.timeZone.label')(page, context);
      await page.getByRole('radio').nth(1).click();
    },
  },
  { name: 'join', start: '/join/K7MW3XQP' },
  {
    name: 'join-not-found',
    start: '/join',
    async interact(page, { t }) {
      await page.getByRole('textbox').fill('K7MW3XQP');
      await pressButton(page, t('club.join.submit'));
    },
  },
  {
    name: 'members-only',
    async start({ visitor }) {
      const { club } = await createSampleClub();
      return { path: `/clubs/${club.id}/settings`, user: visitor };
    },
  },
  { name: 'settings', start: startInClub('/clubs/:clubId/settings') },
  {
    name: 'delete',
    start: startInClub('/clubs/:clubId/settings'),
    interact: pressButtons('club.settings.delete'),
  },
  {
    name: 'leave',
    start: startAsMember('/clubs/:clubId/settings'),
    interact: pressButtons('club.settings.leave'),
  },
  {
    name: 'regenerate-code',
    start: startInClub('/clubs/:clubId/settings'),
    interact: pressButtons('club.invite.regenerate'),
  },
  {
    name: 'transfer-confirm',
    start: startInClub('/clubs/:clubId/transfer'),
    interact: selectFirstMember('club.settings.transfer'),
  },
  { name: 'transfer', start: startInClub('/clubs/:clubId/transfer') },
  { name: 'transfer-empty', start: startInNewClub('/clubs/:clubId/transfer') },
  { name: 'tools', start: startInClub('/clubs/:clubId/tools') },
  { name: 'tools-locked', start: startAsMember('/clubs/:clubId/tools') },
  { name: 'claim-empty', start: startInNewClub('/clubs/:clubId/claim') },
  {
    name: 'picker-selected',
    async start({ organiser }) {
      const [club] = await organiser.get('/clubs');
      return { path: `/clubs/${club.id}/transfer` };
    },
    interact: (page) => page.getByRole('radio').nth(1).click(),
  },
  { name: 'claim', start: startInClub('/clubs/:clubId/claim') },
  { name: 'merge', start: startInClub('/clubs/:clubId/merge?membershipId=:membershipId') },
  {
    name: 'merge-confirm',
    start: startInClub('/clubs/:clubId/merge?membershipId=:membershipId'),
    interact: selectFirstMember('roster.merge.confirm'),
  },
  { name: 'import', start: startInClub('/clubs/:clubId/import') },
  {
    name: 'import-preview',
    start: startInClub('/clubs/:clubId/import'),
    interact: async (page, context) => {
      await page.getByRole('textbox').fill(PASTED_ROSTER);
      await pressButtons('roster.import.preview')(page, context);
    },
  },
  { name: 'member-actions', start: startInClub('/members/:membershipId'), height: 1100 },
  {
    name: 'member-edit',
    start: startInClub('/members/:membershipId'),
    interact: pressButtons('roster.actions.edit'),
  },
  {
    name: 'member-remove',
    start: startInClub('/members/:membershipId'),
    interact: pressButtons('roster.actions.remove'),
  },
  {
    name: 'member-admin',
    async start() {
      const { owner, member } = await createSampleClub();
      return { path: `/members/${member.membershipId}`, user: owner };
    },
    interact: pressButtons('roster.actions.makeAdmin'),
  },
  {
    name: 'reply-link',
    start: startAtActiveReplyLink,
    interact: pressButtons('roster.replyLink.title'),
  },
  {
    name: 'reply-link-revoke',
    start: startAtActiveReplyLink,
    interact: pressButtons('roster.replyLink.title', 'roster.replyLink.revoke'),
  },
  { name: 'reply-page', start: '/join', interact: openReplyPage, height: 1100 },
  {
    name: 'reply-page-invalid',
    start: '/join',
    interact: (page) => page.goto(`${process.env.EXPO_PUBLIC_API_URL}/reply/revoked`),
  },
];
