import { medals } from '@hanewa/mobile/constants/medals';
import catalogue from '@hanewa/shared/titles.json';
import { screen } from '@testing-library/react-native';

import { setProExpiry } from '../support/builders';
import { createPlayedClub } from '../support/games';
import { pressControl, renderApp } from './support/renderApp';

test('every title has a medal with its own emblem', () => {
  expect(Object.keys(medals)).toEqual(catalogue.map(({ key }) => key));
  expect(new Set(Object.values(medals).map(({ icon }) => icon)).size).toBe(26);
});

test('a visible title shows its progress', async () => {
  const { organiser } = await createPlayedClub('WW');

  await renderApp({ user: organiser, path: '/titles' });

  expect(await screen.findByText('2 / 3')).toBeOnTheScreen();
});

test('hidden titles show as "???" until earned', async () => {
  const { organiser } = await createPlayedClub('WLWLWL');

  await renderApp({ user: organiser, path: '/titles' });

  expect(await screen.findByText('Seesaw')).toBeOnTheScreen();
  expect(screen.getAllByText('???')).toHaveLength(5);
});

test('a PRO user shows an earned title beside their name', async () => {
  const { organiser, club } = await createPlayedClub('W');
  await setProExpiry(organiser);
  await renderApp({ user: organiser, path: '/titles' });

  await pressControl('First Win');
  await pressControl('Show beside my name');

  await screen.findByText('On display');
  expect(await organiser.get(`/clubs/${club.id}/members`)).toContainEqual(
    expect.objectContaining({ displayName: 'Aoi', titleKey: 'first_win' }),
  );
});

test('displaying a title is locked without PRO', async () => {
  const { organiser } = await createPlayedClub('W');
  await renderApp({ user: organiser, path: '/titles' });

  await pressControl('First Win');

  expect(await screen.findByText('Show it beside your name')).toBeOnTheScreen();
  expect(screen.queryByText('Show beside my name')).toBeNull();
});
