import {
  createTestClub,
  createTestEmail,
  createTestUser,
  setProExpiry,
  signInTestUser,
} from '../support/builders';
import type { Scene } from './runner/scene';

const startSignedOut = () => ({ path: '/sign-in', user: null });
const startNewUser = async () => ({ path: '/', user: await signInTestUser(createTestEmail()) });

function startOwner(path: string, proDayCount?: number) {
  return async () => {
    const user = await createTestUser('美咲', 'female');
    await createTestClub(user, { name: 'サンデーシャトル' });
    if (proDayCount !== undefined) await setProExpiry(user, proDayCount);
    return { path, user };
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
  { name: 'settings', start: startOwner('/settings', 30), height: 1500 },
  {
    name: 'settings-language',
    start: startOwner('/settings'),
    interact: (page, { t }) =>
      page.getByRole('button', { name: t('settings.language.title') }).click(),
  },
  { name: 'paywall', start: startOwner('/pro') },
  { name: 'paywall-lapsed', start: startOwner('/pro', -3), height: 1500 },
  { name: 'paywall-active', start: startOwner('/pro', 30) },
  {
    name: 'pro-club',
    start: startOwner('/pro', 30),
    async interact(page, { t }) {
      await page.getByRole('button', { name: t('pro.club.title') }).click();
      await page.getByRole('radio').click();
      await page.getByRole('button', { name: t('pro.club.confirm') }).waitFor();
    },
  },
  {
    name: 'sign-out',
    start: startOwner('/settings'),
    interact: (page, { t }) =>
      page.getByRole('button', { name: t('settings.signOut.action') }).click(),
  },
  {
    name: 'delete',
    start: async () => ({ path: '/delete-account', user: await createTestUser() }),
  },
  { name: 'delete-locked', start: startOwner('/delete-account') },
];
