import { expect } from '@playwright/test';

import { createTestUser } from '../support/builders';
import { test } from './support/fixtures';

test('a double tap on a submit button sends one request', async ({ openApp }) => {
  const user = await createTestUser();
  const page = await openApp(user, '/clubs/new');
  await page.getByLabel('Club name').fill('Sunday Shuttle');

  await page.getByRole('button', { name: 'Create club' }).dblclick();

  await page.getByText('Add your members').waitFor();
  expect(await user.get('/clubs')).toHaveLength(1);
});
