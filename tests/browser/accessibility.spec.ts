import { expect, type Page } from '@playwright/test';

import type { Json } from '../support/apiClient';
import {
  createAttendedSession,
  createPlayerNames,
  createStartedRound,
  createTestEmail,
  generateRound,
  signInTestUser,
} from '../support/builders';
import { createApplicant, createPublicSession } from '../support/visitorBuilders';
import { listViolations } from './support/accessibility';
import { test } from './support/fixtures';

const PRO_TOOL_ROUTES = ['dues', 'attendance', 'activity', 'export'];

async function expectAccessibleScreens(page: Page, paths: string[]) {
  for (const path of paths) {
    await page.goto(path);
    expect.soft(await listViolations(page), path).toEqual([]);
  }
}

async function signInSeededOrganiser() {
  const organiser = await signInTestUser('organiser@example.com');
  const clubs = await organiser.get('/clubs');
  return { organiser, club: clubs.find((club: Json) => club.hasOrganiserTools) };
}

test('the sign-in screen is accessible', async ({ openApp }) => {
  const page = await openApp(null);

  expect(await listViolations(page)).toEqual([]);
});

test('the welcome screen is accessible', async ({ openApp }) => {
  const page = await openApp(await signInTestUser(createTestEmail()));

  expect(await listViolations(page)).toEqual([]);
});

test.describe('as the seeded organiser', () => {
  // A new sign-in code replaces the previous one, so these tests must not run at the same time.
  test.describe.configure({ mode: 'default' });

  test('the tabs and the account screens are accessible', async ({ openApp }) => {
    const { organiser, club } = await signInSeededOrganiser();

    await expectAccessibleScreens(await openApp(organiser), [
      ...['/', '/upcoming', '/club', '/ranking', '/find', '/profile'],
      ...['/profile/edit', '/profile/avatar', `/members/${club.membershipId}`],
      ...['/titles', '/statistics', '/statistics/year'],
      ...[
        '/notifications',
        '/unsent',
        '/settings',
        '/pro',
        '/delete-account',
        '/clubs/new',
        '/join',
      ],
    ]);
  });

  test("an organiser's club screens are accessible", async ({ openApp }) => {
    const { organiser, club } = await signInSeededOrganiser();
    const routes = [
      ...['settings', 'edit', 'import', 'transfer', 'tools', 'templates', 'templates/new'],
      ...['arrears', 'fee-settings', 'due-settings', ...PRO_TOOL_ROUTES],
    ];

    await expectAccessibleScreens(await openApp(organiser), [
      `/sessions/new?clubId=${club.id}`,
      ...routes.map((route) => `/clubs/${club.id}/${route}`),
    ]);
  });
});

test('the paywall and the PRO locks are accessible', async ({ openApp }) => {
  const { organiser, club } = await createAttendedSession([]);

  await expectAccessibleScreens(await openApp(organiser), [
    ...['/pro', '/statistics'],
    ...PRO_TOOL_ROUTES.map((route) => `/clubs/${club.id}/${route}`),
  ]);
});

test('the screens of a session in progress are accessible', async ({ openApp }) => {
  const { organiser, session } = await createAttendedSession(createPlayerNames(9));
  const [game] = (await createStartedRound(organiser, session)).games;
  const routes = ['', '?tab=board', '?tab=fees', '/board', `/games/${game.id}`];

  await expectAccessibleScreens(
    await openApp(organiser),
    routes.map((route) => `/sessions/${session.id}${route}`),
  );
});

test('a planned round is accessible', async ({ openApp }) => {
  const { organiser, session } = await createAttendedSession(createPlayerNames(9));
  await generateRound(organiser, session);

  const page = await openApp(organiser, `/sessions/${session.id}/board`);

  expect(await listViolations(page)).toEqual([]);
});

test('the result sheet is accessible', async ({ openApp }) => {
  const { organiser, session } = await createAttendedSession(createPlayerNames(4));
  const [game] = (await createStartedRound(organiser, session)).games;
  const page = await openApp(organiser, `/sessions/${session.id}/games/${game.id}`);

  await page.getByRole('radio', { name: '21' }).click();
  await page.getByRole('button', { name: 'Submit score' }).click();
  await expect(page.getByText('New title').first()).toBeInViewport();

  expect(await listViolations(page)).toEqual([]);
});

test('the search results are accessible', async ({ openApp }) => {
  const page = await openApp(await signInTestUser('visitor@example.com'), '/find');

  await page.getByRole('button', { name: 'Search near me' }).click();
  await expect(page.getByRole('button', { name: /¥/ }).first()).toBeVisible();

  expect(await listViolations(page)).toEqual([]);
});

test("a visitor's application is accessible to the organiser", async ({ openApp }) => {
  const { organiser, session } = await createPublicSession({});
  await createApplicant(session, 'Rin', 'I have played for two years.');

  const page = await openApp(organiser, `/sessions/${session.id}`);
  await expect(page.getByRole('button', { name: 'Approve Rin' })).toBeVisible();

  expect(await listViolations(page)).toEqual([]);
});
