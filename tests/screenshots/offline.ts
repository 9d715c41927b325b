import type { Page } from '@playwright/test';

import { createOpenSession } from '../support/builders';
import type { Scene, SceneContext } from './runner/scene';

async function openSession() {
  const { member, session } = await createOpenSession({ venue: '中央体育館' });
  return { path: `/sessions/${session.id}`, user: member };
}

async function replyOffline(page: Page, { t }: SceneContext) {
  await page.context().setOffline(true);
  await page.getByRole('button', { name: t('session.states.attending'), exact: true }).click();
}

export const scenes: Scene[] = [
  { name: 'queued-reply', start: openSession, interact: replyOffline },
  {
    name: 'unsent-writes',
    start: openSession,
    async interact(page, context) {
      await replyOffline(page, context);
      await page
        .getByRole('button', { name: context.t('offline.unsentCount', { count: 1 }) })
        .click();
    },
  },
  { name: 'unsent-writes-empty', start: '/unsent' },
];
