import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { disconnectPage } from '../../support/browser';

export const STATES = [
  'full',
  'loading',
  'error',
  'section-loading',
  'section-error',
  'offline',
] as const;

export type State = (typeof STATES)[number];

/** The app needs the user to choose a route. */
const USER_PATH = /^\/api\/v1\/me$/;
/** A screen needs these to render its frame, inside which each section has its own query. */
const FRAME_PATH = /^\/api\/v1\/(me|clubs|(clubs|sessions|games|members)\/[^/]+)$/;

function isRequestAffected(state: State, { pathname }: URL) {
  const unaffectedPath = state.startsWith('section-') ? FRAME_PATH : USER_PATH;
  return pathname.startsWith('/api/') && !unaffectedPath.test(pathname);
}

/** True when the request to `url` never gets an answer in `state`. */
export function isRequestHeld(state: State, url: URL) {
  return state.endsWith('loading') && isRequestAffected(state, url);
}

/** Call this before the page loads. */
export async function simulateState(page: Page, state: State) {
  const matchesUrl = (url: URL) => isRequestAffected(state, url);
  // A handler that never answers leaves the request pending.
  if (state.endsWith('loading')) await page.route(matchesUrl, () => undefined);
  if (state.endsWith('error')) {
    const json = { code: 'internal', message: 'Simulated for a screenshot' };
    await page.route(matchesUrl, (route) => route.fulfill({ status: 500, json }));
    await page.routeWebSocket(/\/live$/, (socket) => socket.close());
  }
}

/** Call this once the page has loaded. A failed query shows its skeleton until its retry fails. */
export async function waitForState(page: Page, state: State, t: TFunction) {
  if (state === 'offline') await disconnectPage(page);
  if (state.endsWith('error')) {
    const skeletons = page.getByRole('progressbar', { name: t('common.loading') });
    await skeletons.first().waitFor({ state: 'hidden' });
  }
}
