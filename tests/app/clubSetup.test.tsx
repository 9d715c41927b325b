import { screen } from '@testing-library/react-native';
import { addMonths, format, startOfMonth } from 'date-fns';
import { getStringAsync } from 'expo-clipboard';

import {
  createPlayerNames,
  createTestEmail,
  getSignInCode,
  signInTestUser,
} from '../support/builders';
import { fillField, pressControl, renderApp } from './support/renderApp';

jest.mock('expo-clipboard', () => ({ getStringAsync: jest.fn() }));

const MAX_TAP_COUNT = 40;

/** Counts one tap for each control and one to focus each field. Keystrokes are not counted. */
function createTapCounter() {
  const counter = {
    tapCount: 0,
    async pressControl(name: string | RegExp) {
      counter.tapCount += 1;
      await pressControl(name);
    },
    async fillField(label: string, text: string) {
      counter.tapCount += 1;
      await fillField(label, text);
    },
  };
  return counter;
}

test('from first launch, a 45-member club with six published sessions takes at most 40 taps', async () => {
  const email = createTestEmail();
  const nextMonth = addMonths(startOfMonth(new Date()), 1);
  const dayLabels = [2, 6, 9, 13, 16, 20].map((day) =>
    format(new Date(nextMonth).setDate(day), 'EEE, MMM d'),
  );
  jest.mocked(getStringAsync).mockResolvedValue(createPlayerNames(44).join('\n'));
  const organiser = createTapCounter();
  await renderApp();

  await organiser.fillField('Email address', email);
  await organiser.pressControl('Sign in with email');
  await screen.findByText('Check your email');

  await organiser.fillField('Sign-in code', await getSignInCode(email));
  await organiser.pressControl('Sign in');
  await organiser.fillField('Display name', 'Misaki');
  await organiser.pressControl('Get started');

  await organiser.pressControl('Create a club');
  await organiser.fillField('Club name', 'Sunday Shuttle');
  await organiser.pressControl('Create club');

  await organiser.pressControl('Paste a roster');
  await organiser.pressControl('Paste from clipboard');
  await organiser.pressControl('Add 44 members');

  await organiser.pressControl('Create a session');
  await screen.findByLabelText('Venue');
  await organiser.pressControl('Next month');
  for (const label of dayLabels) await organiser.pressControl(new RegExp(`^${label}\\b`));
  await organiser.fillField('Venue', 'Central Gym');
  await organiser.fillField('Fee', '600');
  await organiser.pressControl('Publish and share 6 sessions');
  await screen.findByText('6 sessions published');

  const client = await signInTestUser(email);
  expect(await client.get('/clubs')).toMatchObject([{ memberCount: 45 }]);
  expect(await client.get('/me/upcoming-sessions')).toHaveLength(6);
  expect(organiser.tapCount).toBeLessThanOrEqual(MAX_TAP_COUNT);
});
