import { join } from 'node:path';

import type { Browser, Page, Request } from '@playwright/test';

import { openAppPage } from '../../support/browser';
import type { Scene, SceneContext } from './scene';
import { isRequestHeld, simulateState, waitForState, type State } from './states';

const DEFAULT_HEIGHT = 844;
const ACTION_TIMEOUT_MS = 20_000;
/** How long the page must have been without requests; it also lets sheets finish moving. */
const IDLE_DURATION_MS = 600;

/** What a loaded page can switch between, so one load serves all of them. */
interface Appearance {
  theme: 'light' | 'dark';
  width: number;
}

export interface Variant {
  language: string;
  state: State;
  /** At least one. */
  appearances: Appearance[];
}

function trackRequests(page: Page, isIgnored: (request: Request) => boolean) {
  const pendingRequests = new Set<Request>();
  let lastActivityAt = Date.now();
  const finishRequest = (request: Request) => {
    if (pendingRequests.delete(request)) lastActivityAt = Date.now();
  };
  page.on('request', (request) => isIgnored(request) || pendingRequests.add(request));
  page.on('requestfinished', finishRequest).on('requestfailed', finishRequest);

  return async function waitUntilIdle() {
    lastActivityAt = Date.now();
    while (pendingRequests.size > 0 || Date.now() - lastActivityAt < IDLE_DURATION_MS) {
      await page.evaluate(() => new Promise(requestAnimationFrame));
      await page.waitForTimeout(100);
    }
  };
}

/** Writes `<language>-<theme>-<width>-<state>/<scene>.png` for each appearance of the variant. */
export async function captureScene(
  browser: Browser,
  scene: Scene,
  { language, state, appearances }: Variant,
  context: SceneContext,
  outputDirectory: string,
) {
  const height = scene.height ?? DEFAULT_HEIGHT;
  const { path, user = context.organiser } =
    typeof scene.start === 'string' ? { path: scene.start } : await scene.start(context);
  const page = await openAppPage(browser, user, {
    locale: language,
    colorScheme: appearances[0].theme,
    viewport: { width: appearances[0].width, height },
    deviceScaleFactor: 2,
  });
  page.setDefaultTimeout(ACTION_TIMEOUT_MS);
  page.on('pageerror', (error) => console.error(`${scene.name}: ${error.stack}`));
  const waitUntilIdle = trackRequests(page, (request) =>
    isRequestHeld(state, new URL(request.url())),
  );

  try {
    await simulateState(page, state);
    await page.goto(path);
    await page.waitForFunction(() => document.body.innerText.trim() !== '');
    await waitUntilIdle();
    await waitForState(page, state, context.t);
    await scene.interact?.(page, context);
    if (state !== 'full' || scene.interact) await waitUntilIdle();
  } finally {
    // A failed scene is captured too, to show where it stopped.
    for (const [index, { theme, width }] of appearances.entries()) {
      if (index > 0) {
        await page.emulateMedia({ colorScheme: theme });
        await page.setViewportSize({ width, height });
        await waitUntilIdle();
      }
      const directoryName = [language, theme, width, state].join('-');
      await page.screenshot({ path: join(outputDirectory, directoryName, `${scene.name}.png`) });
    }
    await page.context().close();
  }
}
