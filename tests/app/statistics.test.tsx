import { i18n } from '@hanewa/mobile/locales/i18n';
import { calculateTicks, sampleEvenly } from '@hanewa/mobile/utils/chart';
import { screen, waitFor } from '@testing-library/react-native';

import { setProExpiry } from '../support/builders';
import { createPlayedClub } from '../support/games';
import { fillField, pressControl, renderApp } from './support/renderApp';

async function createProPlayer(outcomes: string) {
  const context = await createPlayedClub(outcomes);
  await setProExpiry(context.organiser);
  return context;
}

test('statistics are locked without PRO', async () => {
  const { organiser } = await createPlayedClub('W');

  await renderApp({ user: organiser, path: '/statistics' });

  expect(await screen.findByText('See your game in numbers')).toBeOnTheScreen();
});

test('statistics have an empty state before the first game', async () => {
  const { organiser } = await createProPlayer('');

  await renderApp({ user: organiser, path: '/statistics' });

  expect(await screen.findByText('No games yet')).toBeOnTheScreen();
});

test('statistics show the rating history and the distance to the next tier', async () => {
  const { organiser } = await createProPlayer('WW');

  await renderApp({ user: organiser, path: '/statistics' });

  expect(await screen.findByLabelText('Rating history: from 1500 to 1538')).toBeOnTheScreen();
  expect(screen.getByText('62 to Platinum')).toBeOnTheScreen();
});

test('the Opponents tab lists head-to-head records', async () => {
  const { organiser } = await createProPlayer('WWL');
  await renderApp({ user: organiser, path: '/statistics' });

  await pressControl('Opponents', 'tab');

  expect(await screen.findByRole('button', { name: /Mei.*2W 1L/ })).toBeOnTheScreen();
});

test('statistics keep the win rates but no rating while ratings are hidden', async () => {
  const { organiser, club } = await createProPlayer('WWL');
  await organiser.patch(`/clubs/${club.id}`, { hideRatings: true });

  await renderApp({ user: organiser, path: '/statistics' });

  expect(await screen.findByText('Wins and losses')).toBeOnTheScreen();
  expect(screen.queryByText('Rating history')).toBeNull();
});

test('a monthly goal typed in full-width digits shows its progress', async () => {
  const { organiser } = await createProPlayer('WWL');
  await renderApp({ user: organiser, path: '/statistics' });
  await pressControl('Set a goal');
  await pressControl('Wins', 'radio');
  await fillField('Target', '１２');

  await pressControl('Save');

  expect(await screen.findByText('10 to go')).toBeOnTheScreen();
});

test('a goal of zero is explained beside its field', async () => {
  const { organiser } = await createProPlayer('');
  await renderApp({ user: organiser, path: '/statistics' });
  await pressControl('Set a goal');
  await fillField('Target', '0');

  await pressControl('Save');

  expect(await screen.findByText('Enter a whole number from 1 to 9,999')).toBeOnTheScreen();
});

test('a rating goal must be above the current rating', async () => {
  const { organiser } = await createProPlayer('W');
  await renderApp({ user: organiser, path: '/statistics' });
  await pressControl('Set a goal');
  await pressControl('Rating', 'radio');
  await fillField('Target', '1520');

  await pressControl('Save');

  expect(await screen.findByText('Enter a whole number from 1,521 to 9,999')).toBeOnTheScreen();
});

test('the yearly summary goes to the share sheet as an image', async () => {
  const { organiser } = await createProPlayer('W');
  const { sharing } = await renderApp({ user: organiser, path: '/statistics/year' });

  await pressControl('Share image');

  await waitFor(() =>
    expect(sharing.sharedFiles).toEqual([expect.objectContaining({ type: 'png' })]),
  );
});

test("the yearly summary's card ignores the system's text size", async () => {
  const { organiser } = await createProPlayer('W');

  await renderApp({ user: organiser, path: '/statistics/year' });

  expect(await screen.findByText(i18n.t('statistics.year.dayCount'))).toHaveProp(
    'allowFontScaling',
    false,
  );
  expect(screen.getByText('Share image')).toHaveProp('allowFontScaling', true);
});

test('chart ticks enclose the values in round steps', () => {
  expect(calculateTicks(1478, 1612)).toEqual([1450, 1500, 1550, 1600, 1650]);
});

test('chart ticks span a range for a constant value', () => {
  expect(calculateTicks(1500, 1500)).toEqual([1500, 1510]);
});

test('sampling a long history keeps its first and last points', () => {
  const indexes = Array.from({ length: 5001 }, (_, index) => index);

  expect(sampleEvenly(indexes, 3)).toEqual([0, 2500, 5000]);
});
