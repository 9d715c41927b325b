import type { Page } from '@playwright/test';

import { createApplicant, createPublicSession } from '../support/visitorBuilders';
import { pressButton } from './runner/interactions';
import type { Scene, SceneContext } from './runner/scene';

const startAsVisitor: Scene['start'] = ({ visitor }) => ({ path: '/find', user: visitor });

function searchNearby(page: Page, { t }: SceneContext) {
  return pressButton(page, t('discovery.intro.useLocation'));
}

function openPrefectures(page: Page, { t }: SceneContext) {
  return pressButton(page, t('discovery.intro.choosePrefecture'));
}

async function openListing(page: Page, context: SceneContext) {
  await searchNearby(page, context);
  await page
    .getByRole('button', { name: /¥/ })
    .filter({ hasNotText: context.t('visitors.state.pendingVisitor') })
    .first()
    .click();
}

function startAsApplicant(decision?: 'approve' | 'reject') {
  return async () => {
    const { organiser, session } = await createPublicSession({ name: '木曜バドの会' }, 2);
    const user = await createApplicant(session, '凛');
    const path = `/sessions/${session.id}`;
    if (decision) await organiser.post(`${path}/applications/${user.membershipId}/${decision}`);
    return { path, user };
  };
}

async function startAsReviewer() {
  const { organiser, session } = await createPublicSession({ name: '木曜バドの会' }, 2);
  const message = '経験2年です。引っ越してきたばかりで、練習場所をさがしています。';
  await createApplicant(session, '凛', message);
  return { path: `/sessions/${session.id}`, user: organiser };
}

export const scenes: Scene[] = [
  { name: 'intro', start: startAsVisitor },
  { name: 'nearby', start: startAsVisitor, interact: searchNearby },
  {
    name: 'search-failed',
    start: startAsVisitor,
    async interact(page, context) {
      await page.route('**/listings/search', (route) =>
        route.fulfill({ status: 500, json: { code: 'internal_error', message: 'Simulated' } }),
      );
      await searchNearby(page, context);
      await page.getByText(context.t('common.loadFailed')).waitFor();
    },
  },
  { name: 'prefectures', start: startAsVisitor, interact: openPrefectures },
  {
    name: 'empty',
    start: startAsVisitor,
    async interact(page, context) {
      await openPrefectures(page, context);
      await page.getByRole('checkbox', { name: /青森|Aomori/ }).click();
    },
  },
  { name: 'apply', start: startAsVisitor, interact: openListing },
  {
    name: 'report',
    start: startAsVisitor,
    async interact(page, context) {
      await openListing(page, context);
      await pressButton(page, context.t('discovery.report.action'));
    },
  },
  {
    name: 'block-club',
    start: startAsVisitor,
    async interact(page, context) {
      await openListing(page, context);
      await pressButton(page, context.t('visitors.blockClub.action'));
    },
  },
  { name: 'applications', start: startAsReviewer },
  {
    name: 'reject',
    start: startAsReviewer,
    interact: (page, { t }) => pressButton(page, t('visitors.review.rejectLabel', { name: '凛' })),
  },
  {
    name: 'block-visitor',
    start: startAsReviewer,
    interact: (page, { t }) =>
      pressButton(page, t('visitors.blockApplicant.action', { name: '凛' })),
  },
  { name: 'pending', start: startAsApplicant() },
  { name: 'rejected', start: startAsApplicant('reject') },
  {
    name: 'withdraw',
    start: startAsApplicant('approve'),
    interact: (page, { t }) => pressButton(page, t('visitors.withdraw.action')),
  },
  {
    name: 'blocked-visitors',
    async start() {
      const { organiser, club, session } = await createPublicSession({ name: '木曜バドの会' });
      const { membershipId } = await createApplicant(session, '凛');
      await organiser.put(`/clubs/${club.id}/blocked-applicants/${membershipId}`);
      return { path: `/clubs/${club.id}/settings`, user: organiser };
    },
    interact: (page, { t }) => pressButton(page, t('visitors.blockApplicant.listTitle')),
  },
  {
    name: 'blocked-clubs-empty',
    start: '/settings',
    interact: (page, { t }) => pressButton(page, t('visitors.blockClub.listTitle')),
  },
];
