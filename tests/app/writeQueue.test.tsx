import { createFakeAdapters } from '@hanewa/dev/fakes/fakeAdapters';
import {
  updateWriteQueue,
  useWriteQueueStore,
} from '@hanewa/mobile/services/writeQueue/writeQueueStore';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';

import type { Json } from '../support/apiClient';
import {
  createAttendedSession,
  createOpenSession,
  createTestMember,
  getReplyState,
  setReplies,
} from '../support/builders';
import { failRequest, network } from './support/network';
import { pressControl, renderApp, restartApp, waitForIdleQueries } from './support/renderApp';
import { signInWithCode } from './support/signIn';

const QUEUED_TOAST = 'Saved. It will be sent once online.';

async function openSession(overrides: object = {}) {
  const context = await createOpenSession(overrides);
  await renderApp({ user: context.member, path: `/sessions/${context.session.id}` });
  await screen.findByText('Pairings');
  return context;
}

async function replyOffline(label: string) {
  network.setOnline(false);
  await pressControl(label);
  await screen.findByText(/1 change not sent yet/);
}

function isReplyWrite(request: Request) {
  return request.url.includes('/replies/');
}

function countReplyWrites() {
  return network.requests.filter((request) => request.includes('/replies/')).length;
}

function answerRepliesWith(status: number, code: string) {
  network.intercept(async (request, send) =>
    isReplyWrite(request) ? Response.json({ code, message: code }, { status }) : send(),
  );
}

function waitForServerReply({ organiser, session, member }: Json, state: string) {
  return waitFor(async () =>
    expect(await getReplyState(organiser, session, member.membershipId)).toBe(state),
  );
}

function waitForEmptyQueue() {
  return waitFor(() => expect(screen.queryByText(/not sent yet/)).not.toBeOnTheScreen());
}

function querySelectedButton(name: string) {
  return screen.queryByRole('button', { name, selected: true });
}

afterEach(() => {
  jest.spyOn(AbortSignal, 'timeout').mockRestore();
});

test('a reply made offline shows at once, with a toast that it is queued', async () => {
  await openSession();

  await replyOffline('Absent');

  expect(querySelectedButton('Absent')).toBeOnTheScreen();
  expect(await screen.findByText(QUEUED_TOAST)).toBeOnTheScreen();
});

test('a queued reply is sent on reconnect', async () => {
  const context = await openSession();
  await replyOffline('Absent');

  network.setOnline(true);

  await waitForServerReply(context, 'absent');
  await waitForEmptyQueue();
});

test('a queued reply survives a restart', async () => {
  const context = await openSession();
  await replyOffline('Undecided');

  await restartApp();
  await screen.findByText(/1 change not sent yet/);
  network.setOnline(true);

  await waitForServerReply(context, 'undecided');
});

test('queued writes are sent in the order in which they were made', async () => {
  await openSession();
  await replyOffline('Undecided');
  await pressControl('Attending');
  await screen.findByText(/2 changes not sent yet/);
  await pressControl('Absent');
  await screen.findByText(/3 changes not sent yet/);
  const sentStates: string[] = [];
  network.intercept(async (request, send) => {
    if (isReplyWrite(request)) sentStates.push((await request.clone().json()).state);
    return send();
  });

  network.setOnline(true);

  await waitForEmptyQueue();
  expect(sentStates).toEqual(['undecided', 'attending', 'absent']);
});

test('a request that times out is queued', async () => {
  await openSession();
  const createTimeout = jest.spyOn(AbortSignal, 'timeout').mockReturnValue(AbortSignal.abort());

  await pressControl('Absent');

  expect(await screen.findByText(QUEUED_TOAST)).toBeOnTheScreen();
  expect(createTimeout).toHaveBeenCalledWith(10_000);
});

test.each([
  [408, 'timeout'],
  [429, 'rate_limited'],
  [503, 'timeout'],
])('a write that gets status %i is kept and sent again', async (status, code) => {
  const context = await openSession();
  answerRepliesWith(status, code);
  await pressControl('Absent');
  await screen.findByText('1 change not sent yet');

  network.intercept(null);

  await waitForServerReply(context, 'absent');
});

test('a write that gets a 401 is sent once the same user signs in again', async () => {
  const context = await openSession();
  await replyOffline('Absent');
  await context.member.post('/auth/sign-out');
  network.setOnline(true);

  await signInWithCode(context.member.email);

  await waitForServerReply(context, 'absent');
});

test('a write is never sent under another account', async () => {
  const { club, member } = await openSession();
  const otherMember = await createTestMember(club, 'Ren');
  await replyOffline('Absent');
  await member.post('/auth/sign-out');
  network.setOnline(true);
  await screen.findByLabelText('Email address');
  network.requests = [];

  await signInWithCode(otherMember.email);
  await pressControl('Undecided');

  await waitFor(() => expect(countReplyWrites()).toBeGreaterThan(0));
  expect(network.requests.filter((request) => request.includes(member.membershipId))).toEqual([]);
  expect(screen.queryByText(/not sent yet/)).not.toBeOnTheScreen();
});

test('a write that gets a 409 is dropped with the reason', async () => {
  const { organiser, session } = await openSession();
  await replyOffline('Absent');
  await organiser.post(`/sessions/${session.id}/close`);
  network.blockSockets();
  network.intercept((request, send) =>
    request.method === 'GET' ? new Promise(() => undefined) : send(),
  );

  network.setOnline(true);

  expect(await screen.findByText('This session is closed.')).toBeOnTheScreen();
  await waitForEmptyQueue();
  expect(querySelectedButton('Absent')).not.toBeOnTheScreen();
});

test('a write that gets a 422 is dropped with the reason', async () => {
  await openSession();
  answerRepliesWith(422, 'validation_failed');

  await pressControl('Absent');

  expect(await screen.findByText('Please check what you entered.')).toBeOnTheScreen();
  await waitFor(() => expect(querySelectedButton('Absent')).not.toBeOnTheScreen());
});

test('an older queued reply does not overwrite a newer one', async () => {
  const { organiser, session, member } = await openSession();
  await replyOffline('Absent');
  // The server dates a write late by its time in transit, so the two edits are a minute apart.
  await updateWriteQueue(({ unsent }) => ({
    unsent: unsent.map((write) => ({ ...write, editedAt: write.editedAt - 60_000 })),
  }));
  await setReplies(organiser, session, [member.membershipId], 'attending');

  network.setOnline(true);

  await waitForEmptyQueue();
  expect(await getReplyState(organiser, session, member.membershipId)).toBe('attending');
});

test('a reply made while an earlier one is in transit wins', async () => {
  const context = await openSession();
  let releaseRequest = () => undefined;
  const release = new Promise<void>((resolve) => (releaseRequest = resolve));
  network.intercept((request, send) => (isReplyWrite(request) ? release.then(send) : send()));
  await pressControl('Undecided');
  await waitFor(() => expect(countReplyWrites()).toBe(1));
  await pressControl('Absent');
  await screen.findByRole('button', { name: 'Absent', selected: true });

  releaseRequest();

  await waitForServerReply(context, 'absent');
});

test('an acknowledged reply stays on screen while the refetch fails', async () => {
  const context = await openSession();
  network.intercept((request, send) => (isReplyWrite(request) ? send() : failRequest()));

  await pressControl('Absent');

  await waitForServerReply(context, 'absent');
  await screen.findByText('Server unreachable · Showing saved data');
  expect(querySelectedButton('Absent')).toBeOnTheScreen();
});

test('an acknowledged reply whose refetch failed survives a restart', async () => {
  const { session } = await openSession();
  await waitForIdleQueries();
  network.intercept((request, send) => (isReplyWrite(request) ? send() : failRequest()));
  await pressControl('Absent');
  await waitFor(() => expect(useWriteQueueStore.getState().acknowledged).toHaveLength(1));
  network.setOnline(false);

  await restartApp({ path: `/sessions/${session.id}` });

  await screen.findByText('Offline · Showing saved data');
  await waitForIdleQueries();
  expect(querySelectedButton('Absent')).toBeOnTheScreen();
});

test('an acknowledged reply gives way to a later edit while the push token is pending', async () => {
  const context = await createOpenSession();
  const { organiser, session, member } = context;
  const adapters = createFakeAdapters();
  adapters.push.getToken = () => new Promise(() => undefined);
  await renderApp({ user: member, path: `/sessions/${session.id}`, adapters });
  await screen.findByText('Pairings');
  await pressControl('Absent');
  await waitForServerReply(context, 'absent');

  await setReplies(organiser, session, [member.membershipId], 'undecided');

  expect(
    await screen.findByRole('button', { name: 'Undecided', selected: true }),
  ).toBeOnTheScreen();
});

test('a queue that could not be read at launch is not overwritten by the next write', async () => {
  const { session } = await openSession();
  await waitForIdleQueries();
  await replyOffline('Undecided');
  const getItem = jest.mocked(AsyncStorage.getItem);
  const readItem = getItem.getMockImplementation();
  const warn = jest.spyOn(console, 'warn').mockImplementation(() => undefined);
  getItem.mockImplementation((key) =>
    key === 'hanewa.writeQueue' ? Promise.reject(new Error('Database is locked')) : readItem(key),
  );
  await restartApp({ path: `/sessions/${session.id}` });
  await screen.findByText('Pairings').finally(() => {
    getItem.mockImplementation(readItem);
    warn.mockRestore();
  });

  await pressControl('Absent');

  expect(await screen.findByText(/2 changes not sent yet/)).toBeOnTheScreen();
});

test('a write that cannot be stored is reported and not shown', async () => {
  await openSession();
  const setItem = jest.mocked(AsyncStorage.setItem);
  const storeItem = setItem.getMockImplementation();
  setItem.mockRejectedValue(new Error('Disk full'));

  await pressControl('Absent');

  const toast = await screen
    .findByText(/^Could not save on this phone/)
    .finally(() => setItem.mockImplementation(storeItem));
  expect(toast).toBeOnTheScreen();
  expect(querySelectedButton('Absent')).not.toBeOnTheScreen();
});

test('a discarded write leaves the queue', async () => {
  await openSession();
  await replyOffline('Absent');
  await pressControl(/1 change not sent yet/);

  await pressControl('Discard');
  await screen.findByText('Discard this entry?');
  await pressControl('Discard');

  expect(await screen.findByText('Everything has been sent')).toBeOnTheScreen();
});

test('the list of unsent writes says whose reply waits, and what it is', async () => {
  await openSession();
  await replyOffline('Absent');

  await pressControl(/1 change not sent yet/);

  expect(await screen.findByText('Aoi: Absent')).toBeOnTheScreen();
});

test('the list of unsent writes names the member of a queued payment', async () => {
  const { organiser, session } = await createAttendedSession(['Rin']);
  await renderApp({ user: organiser, path: `/sessions/${session.id}?tab=fees` });
  await screen.findByText('Collected');
  network.setOnline(false);
  await pressControl(/^Mark Rin paid/);

  await pressControl(/1 change not sent yet/);

  expect(await screen.findByText('Rin: Paid')).toBeOnTheScreen();
});
