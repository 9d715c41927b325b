import { expect, type Page } from '@playwright/test';

import {
  addNameOnlyMembers,
  createTestEmail,
  createTestUser,
  getClubDate,
  getSignInCode,
  signInTestUser,
} from '../support/builders';
import { test } from './support/fixtures';

const NAME_ONLY_MEMBERS = ['Mei', 'Sho'];

/** Screens under the top one stay in the document, and a sheet comes after its screen. */
function pressControl(
  page: Page,
  name: string | RegExp,
  role: 'button' | 'radio' | 'tab' = 'button',
) {
  return page.getByRole(role, { name, exact: true }).last().click();
}

function fillField(page: Page, label: string, text: string) {
  return page.getByRole('textbox', { name: label }).fill(text);
}

async function signUp(page: Page, email: string, displayName: string) {
  await fillField(page, 'Email address', email);
  await pressControl(page, 'Sign in with email');
  await expect(page.getByText('Check your email')).toBeVisible();
  await fillField(page, 'Sign-in code', await getSignInCode(email));
  await pressControl(page, 'Sign in');
  await fillField(page, 'Display name', displayName);
  await pressControl(page, 'Get started');
}

async function pickTomorrow(page: Page) {
  const tomorrow = getClubDate(1);
  if (tomorrow.endsWith('-01')) await pressControl(page, 'Next month');
  const label = new Date(tomorrow).toLocaleDateString('en-US', {
    weekday: 'short',
    month: 'short',
    day: 'numeric',
    timeZone: 'UTC',
  });
  await page
    .getByLabel(new RegExp(`^${label}\\b`))
    .last()
    .click();
}

test('a session runs from sign-up to collected fees, live on a second phone', async ({
  openApp,
}) => {
  const email = createTestEmail();
  const organiserPage = await openApp(null);

  const club = await test.step('the organiser signs up and creates a club', async () => {
    await signUp(organiserPage, email, 'Aoi');
    await pressControl(organiserPage, 'Create a club');
    await fillField(organiserPage, 'Club name', 'Sunday Shuttle');
    await pressControl(organiserPage, 'Create club');
    await expect(organiserPage.getByText('Created Sunday Shuttle')).toBeVisible();
    const organiser = await signInTestUser(email);
    const [createdClub] = await organiser.get('/clubs');
    await addNameOnlyMembers(organiser, createdClub, NAME_ONLY_MEMBERS);
    return createdClub;
  });

  const memberPage = await test.step('a member joins by the invite link', async () => {
    const page = await openApp(await createTestUser('Ren'), `/join/${club.inviteCode}`);
    await pressControl(page, 'Join');
    await expect(page.getByText('Joined Sunday Shuttle')).toBeVisible();
    return page;
  });

  await test.step('the organiser publishes a session', async () => {
    await pressControl(organiserPage, 'Create a session');
    await pickTomorrow(organiserPage);
    await fillField(organiserPage, 'Venue', 'Central Gym');
    await fillField(organiserPage, 'Fee', '500');
    await pressControl(organiserPage, 'Publish and share');
    await expect(organiserPage.getByRole('tab', { name: 'Pairings' })).toBeVisible();
  });

  await test.step('four people attend', async () => {
    await memberPage.goto(organiserPage.url());
    await pressControl(memberPage, 'Attending');
    await pressControl(organiserPage, 'Attending');
    for (const name of NAME_ONLY_MEMBERS)
      await pressControl(organiserPage, `Mark ${name} as attending`);
    await expect(memberPage.getByText('Not replied')).toBeHidden();
  });

  await test.step('a round is played and scored', async () => {
    await memberPage.goto(`${organiserPage.url()}/board`);
    await pressControl(organiserPage, 'Pairings', 'tab');
    await pressControl(organiserPage, 'Open the board');
    await pressControl(organiserPage, 'Generate round');
    await pressControl(organiserPage, 'Start');
    await pressControl(organiserPage, 'Enter score, court 1');
    await pressControl(organiserPage, '21', 'radio');
    await pressControl(organiserPage, '15', 'radio');
    await pressControl(organiserPage, 'Submit score');
    await expect(organiserPage.getByText('Good game!')).toBeVisible();
    await expect(organiserPage.getByText('+20').filter({ visible: true })).not.toHaveCount(0);
    await expect(memberPage.getByRole('heading', { name: /score 21 to 15/ })).toBeVisible();
    await pressControl(organiserPage, 'Back to the courts');
  });

  await test.step('the fees are collected and the session closes', async () => {
    await expect(organiserPage).toHaveURL(/\/board$/);
    await pressControl(organiserPage, 'Back');
    await pressControl(organiserPage, 'Fees', 'tab');
    await pressControl(organiserPage, 'Mark all paid');
    await expect(organiserPage.getByText('4 people marked paid')).toBeVisible();
    await pressControl(organiserPage, 'More actions');
    await pressControl(organiserPage, /^Close session/);
    await expect(organiserPage.getByText('Close this session?')).toBeVisible();
    await pressControl(organiserPage, 'Close session');
    await expect(memberPage.getByText('This session is closed')).toBeVisible();
  });
});
