import { screen, waitFor } from '@testing-library/react-native';

import type { Json } from '../support/apiClient';
import {
  addNameOnlyMembers,
  createTestClub,
  createTestMember,
  createTestUser,
} from '../support/builders';
import { failRequestsTo, network } from './support/network';
import { fillField, pressControl, renderApp, waitForIdleQueries } from './support/renderApp';

async function createRoster(nameOnlyNames: string[] = []) {
  const owner = await createTestUser('Misaki');
  const club = await createTestClub(owner);
  const membershipIds = await addNameOnlyMembers(owner, club, nameOnlyNames);
  const listMemberNames = async () =>
    (await owner.get(`/clubs/${club.id}/members`)).map(({ displayName }: Json) => displayName);
  return { owner, club, membershipIds, listMemberNames };
}

test('an added name-only member appears on the roster with their starting rating', async () => {
  const { owner } = await createRoster();
  await renderApp({ user: owner, path: '/club' });

  await pressControl('Add name-only member');
  await fillField('Name', '佐藤 花子');
  await pressControl('More options');
  await fillField('Starting rating', '１６５０');
  await pressControl('Add');

  expect(await screen.findByRole('button', { name: /佐藤 花子/ })).toHaveTextContent(/1650/);
});

test('the preview marks duplicates and unreadable rows, and imports the rest', async () => {
  const { owner, club, listMemberNames } = await createRoster(['山田太郎']);
  await renderApp({ user: owner, path: `/clubs/${club.id}/import` });

  await fillField('Roster', '名前\t性別\n山田 太郎\t男\n佐藤 花子\t女\n\t男');
  await pressControl('Preview');
  await screen.findByText('Already a member');
  await screen.findByText('Row 4 · No name');
  await pressControl('Add 1 member');

  await screen.findByText('Added 1 member');
  expect(await listMemberNames()).toEqual(['Misaki', '山田太郎', '佐藤 花子']);
});

test('a duplicate can be checked, for two people with one name', async () => {
  const { owner, club } = await createRoster();
  await renderApp({ user: owner, path: `/clubs/${club.id}/import` });
  await fillField('Roster', '佐藤\n佐藤');
  await pressControl('Preview');

  await pressControl(/Same as row 1/, 'checkbox');

  expect(await screen.findByRole('button', { name: 'Add 2 members' })).toBeEnabled();
});

test('a paste over 500 rows names the limit and keeps the text', async () => {
  const { owner, club } = await createRoster();
  const text = '山田\n'.repeat(501);
  await renderApp({ user: owner, path: `/clubs/${club.id}/import` });

  await fillField('Roster', text);
  await pressControl('Preview');

  expect(await screen.findByText('Paste at most 500 rows at a time')).toBeOnTheScreen();
  expect(screen.getByLabelText('Roster').props.value).toBe(text);
});

test('someone who joins can pick themselves from the roster', async () => {
  const { club } = await createRoster(['山田 太郎']);
  await renderApp({ user: await createTestUser('Taro'), path: `/join/${club.inviteCode}` });

  await pressControl('Join');
  await pressControl(/山田 太郎/, 'radio');
  await pressControl('This is me');

  expect(
    await screen.findByText('An organiser will confirm that you are 山田 太郎'),
  ).toBeOnTheScreen();
});

test('confirming a claim leaves one entry', async () => {
  const { owner, club, membershipIds, listMemberNames } = await createRoster(['山田 太郎']);
  const member = await createTestMember(club, 'Taro');
  await member.post(`/clubs/${club.id}/claims`, { claimedId: membershipIds[0] });
  await renderApp({ user: owner, path: '/club' });

  await pressControl('Confirm');
  await pressControl('Merge');

  await waitFor(() => expect(screen.queryAllByText(/山田 太郎/)).toHaveLength(0));
  expect(await listMemberNames()).toEqual(['Misaki', 'Taro']);
});

test('returning to the Club tab shows a member and a claim that arrived meanwhile', async () => {
  const { owner, club, membershipIds } = await createRoster(['山田 太郎']);
  await renderApp({ user: owner, path: '/club' });
  await screen.findByText('山田 太郎');
  await pressControl('Home');
  await waitForIdleQueries();
  const member = await createTestMember(club, 'Taro');
  await member.post(`/clubs/${club.id}/claims`, { claimedId: membershipIds[0] });

  await pressControl('Club');

  expect(await screen.findByRole('button', { name: /Taro/ })).toBeOnTheScreen();
  expect(await screen.findByRole('button', { name: 'Confirm' })).toBeOnTheScreen();
});

test('an organiser is told when the claims fail to load', async () => {
  const { owner } = await createRoster();
  failRequestsTo('/claims');

  await renderApp({ user: owner, path: '/club' });

  expect(await screen.findByText('Could not load this')).toBeOnTheScreen();
});

test("a member's actions appear on a retry after the roster failed to load", async () => {
  const { owner, membershipIds } = await createRoster(['山田 太郎']);
  failRequestsTo('/members');
  await renderApp({ user: owner, path: `/members/${membershipIds[0]}` });
  await screen.findByText('Could not load this');
  network.intercept(null);

  await pressControl('Try again');

  expect(await screen.findByText('Remove from club')).toBeOnTheScreen();
});

test("an organiser is told when a personal link's status fails to load", async () => {
  const { owner, membershipIds } = await createRoster(['山田 太郎']);
  failRequestsTo('/reply-links');
  await renderApp({ user: owner, path: `/members/${membershipIds[0]}` });

  await pressControl(/Personal reply link/);

  expect(await screen.findByText('Could not load this')).toBeOnTheScreen();
});

test('an organiser merges a name-only entry into an account', async () => {
  const { owner, club, membershipIds, listMemberNames } = await createRoster(['山田 太郎']);
  await createTestMember(club, 'Taro');
  await renderApp({ user: owner, path: `/members/${membershipIds[0]}` });

  await pressControl('Merge with a duplicate');
  await pressControl(/Taro/, 'radio');
  await pressControl('Merge');
  await screen.findByText('Merge these two entries?');
  await pressControl('Merge');

  await screen.findByText('Merged the records of Taro');
  expect(await listMemberNames()).toEqual(['Misaki', 'Taro']);
});

test('a shared personal link can be revoked', async () => {
  const { owner, membershipIds } = await createRoster(['山田 太郎']);
  const { sharing } = await renderApp({ user: owner, path: `/members/${membershipIds[0]}` });

  await pressControl(/Personal reply link/);
  await pressControl('Share link');
  await pressControl('Revoke link');
  await pressControl('Revoke');

  await screen.findByText('The link no longer works');
  expect(sharing.sharedTexts).toEqual([expect.stringMatching(/\/reply\/[0-9a-f]{64}$/)]);
});

test('an organiser renames a name-only member', async () => {
  const { owner, membershipIds, listMemberNames } = await createRoster(['山田']);
  await renderApp({ user: owner, path: `/members/${membershipIds[0]}` });

  await pressControl(/Edit member/);
  await fillField('Name', '山田 太郎');
  await pressControl('Save');

  await screen.findByText('Saved');
  expect(await listMemberNames()).toEqual(['Misaki', '山田 太郎']);
});

test('the owner makes a member an admin', async () => {
  const { owner, club } = await createRoster();
  const member = await createTestMember(club, 'Ren');
  await renderApp({ user: owner, path: `/members/${member.membershipId}` });

  await pressControl('Make admin');
  await pressControl('Make admin');

  expect(await screen.findByRole('button', { name: 'Remove as admin' })).toBeOnTheScreen();
});

test('a removed member is gone from the roster on return', async () => {
  const { owner } = await createRoster(['山田 太郎']);
  await renderApp({ user: owner, path: '/club' });

  await pressControl(/山田 太郎/);
  await pressControl('Remove from club');
  await pressControl('Remove');

  await screen.findByText('Add your members');
  await waitFor(() => expect(screen.queryByText('山田 太郎')).not.toBeOnTheScreen());
});
