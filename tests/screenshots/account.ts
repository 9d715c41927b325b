import {
  createTestClub,
  createTestEmail,
  createTestUser,
  setProExpiry,
  signInTestUser,
} from '../support/builders';
import { pressButton } from './runner/interactions';
import type { Scene, SceneContext } from './runner/scene';

const startSignedOut = () => ({ path: '/sign-in', user: null });
const startNewUser = async () => ({ path: '/', user: await signInTestUser(createTestEmail()) });

const startDeletion = ({ visitor }: SceneContext) => ({ path: '/delete-account', user: visitor });

/** Opens the paywall as an owner whose PRO ends in `proDayCount` days, with no PRO club yet. */
function startPaywall(proDayCount: number) {
  return async () => {
    const user = await createTestUser('健太', 'male');
    await createTestClub(user, { name: 'サンデーシャトル' });
    await setProExpiry(user, proDayCount);
    return { path: '/pro', user };
  };
}

/** The server renders these pages, which open in the phone's browser. */
function createServerPageScene(name: string, height?: number): Scene {
  return {
    name: `page-${name}`,
    start: startSignedOut,
    interact: (page) => page.goto(`${process.env.EXPO_PUBLIC_API_URL}/${name}`),
    height,
  };
}

export const scenes: Scene[] = [
  { name: 'sign-in', start: startSignedOut },
  {
    name: 'sign-in-wrong-code',
    start: startSignedOut,
    async interact(page, { t }) {
      await page.getByLabel(t('auth.email.label')).fill(`misaki${Date.now() % 1000}@example.com`);
      await page.getByRole('button', { name: t('auth.email.submit') }).click();
      await page.getByLabel(t('auth.code.label')).fill('12345678');
      await page.getByRole('button', { name: t('auth.code.submit'), exact: true }).click();
    },
  },
  { name: 'welcome', start: startNewUser },
  {
    name: 'welcome-avatar',
    start: startNewUser,
    interact: (page, { t }) =>
      page.getByRole('button', { name: t('auth.welcome.customize') }).click(),
  },
  { name: 'settings', start: '/settings', height: 1500 },
  {
    name: 'settings-language',
    start: '/settings',
    interact: (page, { t }) =>
      page.getByRole('button', { name: t('settings.language.title') }).click(),
  },
  { name: 'paywall', start: ({ member }) => ({ path: '/pro', user: member }) },
  { name: 'paywall-lapsed', start: startPaywall(-3), height: 1500 },
  { name: 'paywall-active', start: '/pro' },
  {
    name: 'pro-club-choice',
    start: startPaywall(30),
    interact: (page, { t }) => pressButton(page, t('pro.club.title')),
  },
  {
    name: 'pro-club',
    start: startPaywall(30),
    async interact(page, { t }) {
      await page.getByRole('button', { name: t('pro.club.title') }).click();
      await page.getByRole('radio').click();
      await page.getByRole('button', { name: t('pro.club.confirm') }).waitFor();
    },
  },
  {
    name: 'sign-out',
    start: '/settings',
    interact: (page, { t }) =>
      page.getByRole('button', { name: t('settings.signOut.action') }).click(),
  },
  {
    name: 'delete',
    start: startDeletion,
  },
  {
    name: 'delete-confirm',
    start: startDeletion,
    interact: (page, { t }) => pressButton(page, t('account.title')),
  },
  { name: 'delete-locked', start: '/delete-account' },
  createServerPageScene('terms', 1500),
  createServerPageScene('privacy', 1500),
  createServerPageScene('account-deletion'),
];
