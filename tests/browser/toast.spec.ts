import { expect } from '@playwright/test';

import { disconnectPage } from '../support/browser';
import { createOpenSession } from '../support/builders';
import { test } from './support/fixtures';

test('a toast appears under the offline bar, and leaves the back button pressable', async ({
  openApp,
}) => {
  const { member, session } = await createOpenSession();
  const page = await openApp(member, `/sessions/${session.id}`);
  await page.getByText('Pairings').waitFor();
  await page.waitForLoadState('networkidle');
  await disconnectPage(page);

  await page.getByRole('button', { name: 'Attending', exact: true }).click();

  const offlineBar = await page.getByRole('button', { name: /^Offline/ }).boundingBox();
  const toast = page.getByText('Saved. It will be sent once online.');
  await expect
    .poll(async () => (await toast.boundingBox())?.y)
    .toBeGreaterThan(offlineBar.y + offlineBar.height);
  await page.getByRole('button', { name: 'Back' }).click({ trial: true });
});
