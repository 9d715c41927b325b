import type { Page } from '@playwright/test';

import { disconnectPage } from '../support/browser';
import { createAttendedSession, createOpenSession, createStartedRound } from '../support/builders';
import { pressButton } from './runner/interactions';
import type { Scene, SceneContext } from './runner/scene';

async function openSession() {
  const { member, session } = await createOpenSession({ venue: '中央体育館' });
  return { path: `/sessions/${session.id}`, user: member };
}

async function openSessionAsOrganiser() {
  const { organiser, session } = await createAttendedSession(['佐藤', '鈴木']);
  return { path: `/sessions/${session.id}`, user: organiser };
}

async function replyOffline(page: Page, { t }: SceneContext) {
  await disconnectPage(page);
  await page.getByRole('button', { name: t('session.states.attending'), exact: true }).click();
}

/** Queues a reply, one payment and "Mark all paid", and opens their list. */
async function openUnsentWrites(page: Page, context: SceneContext) {
  const { t } = context;
  await replyOffline(page, context);
  await page.getByRole('tab', { name: t('session.tabs.fees') }).click();
  await pressButton(page, t('fees.row.markPaid', { name: '佐藤', amount: '¥500' }));
  await pressButton(page, t('fees.markAllPaid'));
  await pressButton(page, t('offline.unsentCount', { count: 3 }));
}

/** A game that is voided once its screen is offline, so that the server refuses its score. */
function createRefusedScoreScene(): Scene {
  let voidGame: () => Promise<unknown>;
  return {
    name: 'refused-score',
    async start() {
      const { organiser, session } = await createAttendedSession(['佐藤', '鈴木', '高橋', '田中']);
      const [game] = (await createStartedRound(organiser, session)).games;
      voidGame = () => organiser.post(`/games/${game.id}/void`);
      return { path: `/sessions/${session.id}/games/${game.id}`, user: organiser };
    },
    async interact(page, { t }) {
      await disconnectPage(page);
      await page.getByRole('radio', { name: '21', exact: true }).click();
      await page.getByRole('radio', { name: '15', exact: true }).click();
      await pressButton(page, t('scoring.submit'));
      await page.getByText(t('offline.queuedToast')).waitFor();
      await voidGame();
      await page.context().setOffline(false);
      await page.goto('/unsent');
      await page.getByText(t('offline.refusedHint')).waitFor();
    },
  };
}

export const scenes: Scene[] = [
  { name: 'queued-reply', start: openSession, interact: replyOffline },
  { name: 'unsent-writes', start: openSessionAsOrganiser, interact: openUnsentWrites },
  {
    name: 'discard-confirmation',
    start: openSessionAsOrganiser,
    async interact(page, context) {
      await openUnsentWrites(page, context);
      await pressButton(page, context.t('offline.discard'));
    },
  },
  createRefusedScoreScene(),
  { name: 'unsent-writes-empty', start: '/unsent' },
];
