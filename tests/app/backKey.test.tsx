import { i18n } from '@hanewa/mobile/locales/i18n';
import { act, screen, waitFor } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

import { createTestClub, createTestUser } from '../support/builders';
import { fillField, pressControl, renderApp } from './support/renderApp';

let backListeners: (() => boolean)[] = [];

/** Android asks the newest listener first, and stops at the one that returns true. */
function pressBackKey() {
  act(() => void backListeners.findLast((listener) => listener()));
}

async function openRosterImport() {
  const owner = await createTestUser();
  const club = await createTestClub(owner);
  await renderApp({ user: owner, path: `/clubs/${club.id}/import` });
  await fillField('Roster', 'Hanako');
}

beforeAll(() => {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_type, listener) => {
    backListeners.push(listener);
    return { remove: () => (backListeners = backListeners.filter((other) => other !== listener)) };
  });
});

test('the back key closes a sheet and stays on its screen', async () => {
  await renderApp({ user: await createTestUser(), path: '/settings' });
  await pressControl(/^Sign out/);
  await screen.findByText('Sign out?');

  pressBackKey();

  await waitFor(() => expect(screen.queryByText('Sign out?')).not.toBeOnTheScreen());
  expect(screen.getByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
});

test('the back key asks before it leaves a changed form', async () => {
  await openRosterImport();

  pressBackKey();

  expect(await screen.findByText(i18n.t('common.discard.title'))).toBeOnTheScreen();
});

test('the back key returns from a later step to the typed text', async () => {
  await openRosterImport();
  await pressControl('Preview');
  await screen.findByText(i18n.t('roster.import.previewTitle'));

  pressBackKey();

  expect(await screen.findByLabelText('Roster')).toHaveDisplayValue('Hanako');
});
