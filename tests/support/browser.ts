import { existsSync } from 'node:fs';
import path from 'node:path';

import type { Browser, BrowserContextOptions, LaunchOptions, Page } from '@playwright/test';

import type { TestUser } from './builders';
import { BUNDLED_API_HOST } from './webPreview';

const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];
const MACOS_EXECUTABLES = [
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];

function findChromium() {
  const onPath = (process.env.PATH ?? '')
    .split(path.delimiter)
    .flatMap((directory) => CHROMIUM_COMMANDS.map((command) => path.join(directory, command)));
  const executable =
    process.env.CHROMIUM_PATH ?? [...onPath, ...MACOS_EXECUTABLES].find(existsSync);
  if (!executable) throw new Error('Chromium is not on PATH; install it or set CHROMIUM_PATH');
  return executable;
}

/** Call this after `startTestServer`, whose port it needs. */
export function getLaunchOptions(): LaunchOptions {
  const { host } = new URL(process.env.EXPO_PUBLIC_API_URL);
  return {
    executablePath: findChromium(),
    args: [
      '--disable-background-networking',
      '--disable-gpu',
      `--host-resolver-rules=MAP ${BUNDLED_API_HOST} ${host}`,
    ],
  };
}

/** Opens a blank page with storage of its own, signed in as `user`, without the dev menu. */
export async function openAppPage(
  browser: Browser,
  user: TestUser | null,
  options: BrowserContextOptions = {},
) {
  const credentials = user && JSON.stringify({ token: user.token, userId: user.id });
  const localStorage = credentials ? [{ name: 'hanewa.dev.credentials', value: credentials }] : [];
  const context = await browser.newContext({
    baseURL: process.env.PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'Asia/Tokyo',
    reducedMotion: 'reduce',
    permissions: ['clipboard-read', 'clipboard-write'],
    storageState: { cookies: [], origins: [{ origin: process.env.PREVIEW_URL, localStorage }] },
    ...options,
  });
  await context.addInitScript(() => {
    const styleSheet = new CSSStyleSheet();
    styleSheet.replaceSync('[data-testid="dev-menu-handle"] { display: none !important }');
    document.adoptedStyleSheets.push(styleSheet);
  });
  return context.newPage();
}

/** NetInfo listens only to the connection's `change` event, which Chromium does not always send. */
export async function disconnectPage(page: Page) {
  await page.context().setOffline(true);
  await page.evaluate("navigator.connection.dispatchEvent(new Event('change'))");
}
