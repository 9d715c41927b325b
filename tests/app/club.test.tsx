import { screen, waitFor } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';

import {
  createPlayerNames,
  createTestClub,
  createTestMember,
  createTestUser,
} from '../support/builders';
import { fillField, pressControl, renderApp } from './support/renderApp';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

async function createOwnedClub() {
  const owner = await createTestUser('Misaki');
  return { owner, club: await createTestClub(owner) };
}

test('acceptance check 1: a new user creates a club, and sees its code and an empty calendar', async () => {
  const user = await createTestUser();
  await renderApp({ user });

  await pressControl('Create a club');
  await fillField('Club name', 'Sunday Shuttle');
  await pressControl('Create club');

  expect(await screen.findByText(/^[A-Z2-9]{8}$/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Switch club (Sunday Shuttle)' })).toBeOnTheScreen();
  await pressControl('Home');
  expect(await screen.findByText('No sessions on this day')).toBeOnTheScreen();
});

test('a club name over 40 characters is explained beside the field and kept', async () => {
  await renderApp({ user: await createTestUser(), path: '/clubs/new' });

  await fillField('Club name', 'あ'.repeat(41));
  await pressControl('Create club');

  expect(await screen.findByText('Use 40 characters or fewer')).toBeOnTheScreen();
  expect(screen.getByLabelText('Club name')).toHaveDisplayValue('あ'.repeat(41));
});

test('an unknown invite code shows "Code not found"', async () => {
  await renderApp({ user: await createTestUser(), path: '/join' });

  await fillField('Invite code', '00000000');
  await pressControl('Join');

  expect(await screen.findByText('Code not found')).toBeOnTheScreen();
});

test('an invite link joins with one tap and shows the roster', async () => {
  const { club } = await createOwnedClub();
  await renderApp({ user: await createTestUser(), path: `/join/${club.inviteCode}` });

  await pressControl('Join');

  expect(await screen.findByText('Misaki')).toBeOnTheScreen();
});

test('a pasted invite message is accepted as the code', async () => {
  const { club } = await createOwnedClub();
  await renderApp({ user: await createTestUser(), path: '/join' });

  await fillField('Invite code', `Join us! ${club.inviteUrl} See you.`);
  await pressControl('Join');

  expect(await screen.findByText('Joined Sunday Shuttle')).toBeOnTheScreen();
});

test('sharing the invite passes its link to the share sheet', async () => {
  const { owner, club } = await createOwnedClub();
  const { sharing } = await renderApp({ user: owner, path: '/club' });

  await pressControl('Share invite');

  expect(sharing.sharedTexts).toEqual([expect.stringContaining(club.inviteUrl)]);
});

test('copying the invite puts the code on the clipboard', async () => {
  const { owner, club } = await createOwnedClub();
  await renderApp({ user: owner, path: '/club' });

  await pressControl('Copy invite code');

  await screen.findByText('Copied');
  expect(setStringAsync).toHaveBeenCalledWith(club.inviteCode);
});

test('the switcher shows another club', async () => {
  const { owner } = await createOwnedClub();
  const otherClub = await createTestClub(owner, { name: 'Tuesday Smash' });
  await renderApp({ user: owner, path: '/club' });

  await pressControl(/^Switch club/);
  await pressControl(/Tuesday Smash/, 'radio');

  expect(await screen.findByText(otherClub.inviteCode)).toBeOnTheScreen();
});

test('a member sees no organiser actions', async () => {
  const { club } = await createOwnedClub();
  await renderApp({ user: await createTestMember(club, 'Ren'), path: '/club' });

  await screen.findByText('Misaki');

  expect(screen.queryByText(/Add name-only member|Organiser tools|Create a session/)).toBeNull();
});

test('a 400-row roster renders only its first rows, and search finds the last', async () => {
  const { owner, club } = await createOwnedClub();
  const members = [...createPlayerNames(398), '髙橋 ケン'].map((displayName) => ({ displayName }));
  await owner.post(`/clubs/${club.id}/roster-imports`, { members });
  await renderApp({ user: owner, path: '/club' });
  expect((await screen.findAllByText(/^Player \d+$/)).length).toBeLessThan(50);

  await pressControl('Search members');
  await fillField('Search by name', '高橋けん');

  expect(await screen.findByText('髙橋 ケン')).toBeOnTheScreen();
});

test('replacing the invite code shows the new code', async () => {
  const { owner, club } = await createOwnedClub();
  await renderApp({ user: owner, path: `/clubs/${club.id}/settings` });

  await pressControl(/Replace the invite code/);
  await pressControl('Replace code');

  await screen.findByText(/^The new invite code is/);
  const { inviteCode } = await owner.get(`/clubs/${club.id}`);
  expect(screen.getByText(inviteCode)).toBeOnTheScreen();
});

test('the owner can leave after transferring ownership', async () => {
  const { owner, club } = await createOwnedClub();
  await createTestMember(club, 'Ren');
  await renderApp({ user: owner, path: '/club' });

  await pressControl('Club settings');
  await pressControl(/Transfer ownership/);
  await pressControl(/Ren/, 'radio');
  await pressControl('Transfer ownership');
  await pressControl('Transfer');
  await pressControl('Leave club');
  await pressControl('Leave');

  expect(await screen.findByText('Start with a club')).toBeOnTheScreen();
});

test('a club is deleted only once its name is typed', async () => {
  const { owner, club } = await createOwnedClub();
  await renderApp({ user: owner, path: `/clubs/${club.id}/settings` });
  await pressControl('Delete club');
  await pressControl('Delete permanently');
  await screen.findByText('This is not the club’s name');

  await fillField('Type the club’s name to confirm', 'Sunday Shuttle');
  await pressControl('Delete permanently');

  await waitFor(async () => expect(await owner.get('/clubs')).toEqual([]));
  expect(await screen.findByText('Start with a club')).toBeOnTheScreen();
});

test("an organiser clears the club's area", async () => {
  const owner = await createTestUser();
  const club = await createTestClub(owner, { prefecture: 'tokyo' });
  await renderApp({ user: owner, path: `/clubs/${club.id}/edit` });

  await pressControl('Clear the area');
  await pressControl('Save');

  await screen.findByText('Saved');
  expect(await owner.get(`/clubs/${club.id}`)).toMatchObject({ prefecture: null });
});

test('a new club takes the time zone chosen from the list', async () => {
  const owner = await createTestUser();
  await renderApp({ user: owner, path: '/clubs/new' });
  await fillField('Club name', 'Sunday Shuttle');

  await pressControl('More options');
  await pressControl('Time zone, Japan');
  await pressControl(/Thailand/, 'radio');
  await pressControl('Create club');

  await screen.findByText('Created Sunday Shuttle');
  expect(await owner.get('/clubs')).toMatchObject([{ timeZone: 'Asia/Bangkok' }]);
});

test("changing a club's time zone warns about existing sessions", async () => {
  const owner = await createTestUser();
  const club = await createTestClub(owner, { timeZone: 'Africa/Nairobi' });
  await renderApp({ user: owner, path: `/clubs/${club.id}/edit` });

  await pressControl('More options');
  await pressControl('Time zone, Africa/Nairobi');
  await pressControl(/Japan/, 'radio');

  expect(await screen.findByText(/existing sessions will shift/)).toBeOnTheScreen();
});
