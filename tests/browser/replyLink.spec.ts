import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';

import {
  addNameOnlyMembers,
  createAttendedSession,
  createPlayerNames,
  setReplies,
} from '../support/builders';
import { test } from './support/fixtures';

test.use({ locale: 'en-US', viewport: { width: 360, height: 740 } });

async function createLinkToFullSession() {
  const fixture = await createAttendedSession(createPlayerNames(4), { capacity: 4 });
  const { organiser, club } = fixture;
  const [membershipId] = await addNameOnlyMembers(organiser, club, ['<b>山田</b>']);
  const { url } = await organiser.post(`/clubs/${club.id}/members/${membershipId}/reply-links`);
  return { ...fixture, url };
}

test.describe('without JavaScript', () => {
  test.use({ javaScriptEnabled: false });

  test('a name-only member is waitlisted through their link, and sees the promotion there', async ({
    page,
  }) => {
    const { organiser, session, membershipIds, url } = await createLinkToFullSession();
    await page.goto(url);
    await expect(page.getByRole('heading', { level: 1 })).toHaveText('<b>山田</b>');

    await page.getByRole('button', { name: 'Join waitlist' }).click();
    await expect(page.getByRole('status')).toHaveText('Waitlisted #1');
    await setReplies(organiser, session, [membershipIds[0]], 'absent');
    await page.reload();

    await expect(page.getByRole('status')).toHaveText('Attending');
  });
});

test('the personal page has no accessibility violations', async ({ page }) => {
  const { url } = await createLinkToFullSession();
  await page.goto(url);

  const { violations } = await new AxeBuilder({ page }).analyze();

  expect(violations).toEqual([]);
});
