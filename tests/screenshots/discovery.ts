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

export const scenes: Scene[] = [
  { name: 'intro', start: startAsVisitor },
  { name: 'nearby', start: startAsVisitor, interact: searchNearby },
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
    name: 'applications',
    async start() {
      const { organiser, session } = await createPublicSession({ name: '木曜バドの会' }, 2);
      await createApplicant(
        session,
        '凛',
        '経験2年です。引っ越してきたばかりで、練習場所をさがしています。',
      );
      return { path: `/sessions/${session.id}`, user: organiser };
    },
  },
  {
    name: 'pending',
    async start() {
      const { session } = await createPublicSession({ name: '木曜バドの会' }, 2);
      return { path: `/sessions/${session.id}`, user: await createApplicant(session, '凛') };
    },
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
