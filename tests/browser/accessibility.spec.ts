import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

import {
  createStartedRound,
  getClubDate,
  signInTestUser,
  createTestClub,
  createTestSession,
  addNameOnlyMembers,
  createPlayerNames,
  setReplies,
  type TestUser,
} from '../support/builders';
import { test } from './support/fixtures';

const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'];
/** These concern the preview's HTML document and keyboard scrolling, which a phone does not have. */
const BROWSER_ONLY_RULES = ['scrollable-region-focusable', 'meta-viewport'];

async function listViolations(page: Page) {
  await page.waitForLoadState('networkidle');
  await expect(page.getByRole('heading').first()).toBeVisible();
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
  const { violations } = await new AxeBuilder({ page })
    .withTags(WCAG_TAGS)
    .disableRules(BROWSER_ONLY_RULES)
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, any }) => `${id}: ${any[0]?.message} ${html}`),
  );
}

/** The seeded organiser's screens, and a session of another club with a game in progress. */
async function listScreenPaths(organiser: TestUser) {
  const [seededClub] = await organiser.get('/clubs');
  const club = await createTestClub(organiser);
  const session = await createTestSession(organiser, club, { date: getClubDate(3) });
  await setReplies(
    organiser,
    session,
    await addNameOnlyMembers(organiser, club, createPlayerNames(9)),
  );
  const [game] = (await createStartedRound(organiser, session)).games;

  return [
    ...['/', '/upcoming', '/club', '/ranking', '/find', '/profile', '/titles', '/statistics'],
    ...['/notifications', '/settings', '/pro', '/clubs/new', '/join'],
    `/sessions/new?clubId=${seededClub.id}`,
    ...['', '?tab=fees', '/board', `/games/${game.id}`].map(
      (path) => `/sessions/${session.id}${path}`,
    ),
  ];
}

for (const colorScheme of ['light', 'dark'] as const) {
  test(`the sign-in screen is accessible in ${colorScheme} mode`, async ({ openApp }) => {
    const page = await openApp(null, '/', { colorScheme });

    expect(await listViolations(page)).toEqual([]);
  });

  test(`each main screen is accessible and logs no error in ${colorScheme} mode`, async ({
    openApp,
  }) => {
    test.slow();
    const organiser = await signInTestUser('organiser@example.com');
    const paths = await listScreenPaths(organiser);
    const page = await openApp(organiser, '/', { colorScheme });

    for (const path of paths) {
      await page.goto(path);
      expect.soft(await listViolations(page), path).toEqual([]);
    }
  });
}
