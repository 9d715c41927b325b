import { deviceSharing } from '@hanewa/mobile/adapters/sharing';
import { createAttendanceBars } from '@hanewa/mobile/utils/activityChart';
import { getDateRange, shiftPeriod } from '@hanewa/mobile/utils/period';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { addNameOnlyMembers, setProExpiry } from '../support/builders';
import { createClosedSession, createProClub } from '../support/feeBuilders';
import { network } from './support/network';
import { pressControl, renderApp } from './support/renderApp';

const mockWriteFile = jest.fn();

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: jest.fn(() => ({ create: jest.fn(), write: mockWriteFile })),
}));

/** Opens a report for all time. 山田 attended both sessions and Ren one. */
async function openReport(route: string) {
  const { organiser, club } = await createProClub();
  const membershipIds = await addNameOnlyMembers(organiser, club, ['山田', 'Ren']);
  await createClosedSession(organiser, club, membershipIds);
  await createClosedSession(organiser, club, membershipIds.slice(0, 1), 1);
  const adapters = await renderApp({ user: organiser, path: `/clubs/${club.id}/${route}` });
  await pressControl('All', 'radio');
  return adapters.sharing.sharedFiles;
}

test('the byte order mark survives the download and the save', async () => {
  const sharedFiles = await openReport('export');

  await pressControl('Export roster');
  await waitFor(() => expect(sharedFiles).toHaveLength(1));
  await deviceSharing.shareFile(sharedFiles[0]);

  const savedBytes = Buffer.from(mockWriteFile.mock.lastCall[0]);
  expect([...savedBytes.subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
  expect(savedBytes.toString()).toContain('山田');
});

test('an export whose download was cut short is not shared', async () => {
  const sharedFiles = await openReport('export');
  network.intercept(async (request, send) => {
    const response = await send();
    if (!request.url.includes('/exports/')) return response;
    return new Response((await response.arrayBuffer()).slice(0, 10), response);
  });

  await pressControl('Export fees');

  await screen.findByText('Cannot reach the server. Please try again in a moment.');
  expect(sharedFiles).toHaveLength(0);
});

test('an export is named for its club, kind and period', async () => {
  const sharedFiles = await openReport('export');

  await pressControl('Export fees');

  await waitFor(() => expect(sharedFiles[0]?.fileName).toBe('Sunday Shuttle_Fees_All time.csv'));
});

test('an export that is refused after a lapse locks the open screen', async () => {
  const { organiser, club } = await createProClub();
  await renderApp({ user: organiser, path: `/clubs/${club.id}/export` });
  await screen.findByRole('button', { name: 'Export roster' });
  await setProExpiry(organiser, -1);

  await pressControl('Export roster');

  expect(await screen.findByRole('heading', { name: 'Records in Excel' })).toBeOnTheScreen();
});

test('attendance totals stop at the current period', async () => {
  const { organiser, club } = await createProClub();
  await renderApp({ user: organiser, path: `/clubs/${club.id}/attendance` });
  await pressControl('Previous period');

  await pressControl('Next period');

  expect(await screen.findByRole('button', { name: 'Next period' })).toBeDisabled();
});

test('attendance totals show how many sessions each member attended', async () => {
  await openReport('attendance');

  await waitFor(() => expect(screen.root).toHaveTextContent(/山田.*2 \/ 2.*Ren.*1 \/ 2.*0 \/ 2/));
});

test('attendance for all time names the year of the last visit', async () => {
  await openReport('attendance');

  expect(await screen.findAllByText(/^Last attended \w+ \d+, \d{4}$/)).toHaveLength(2);
});

test('the activity summary is shared as an image', async () => {
  const sharedFiles = await openReport('activity');

  await pressControl('Share image');

  await waitFor(() => expect(sharedFiles).toMatchObject([{ type: 'png' }]));
});

test('the activity summary can leave out names', async () => {
  await openReport('activity');
  await screen.findByText('山田');

  fireEvent(screen.getByLabelText("Include members' names"), 'valueChange', false);

  expect(screen.queryByText('山田')).toBeNull();
});

test.each([
  ['month', '2028-02', '2028-02-01', '2028-02-29'],
  ['year', '2027-03', '2027-01-01', '2027-12-31'],
  ['fiscalYear', '2027-03', '2026-04-01', '2027-03-31'],
  ['fiscalYear', '2027-04', '2027-04-01', '2028-03-31'],
] as const)('the %s that contains %s runs from %s to %s', (unit, month, from, to) => {
  expect(getDateRange({ unit, month })).toEqual({ from, to });
});

test('the month before January is in the previous year', () => {
  expect(shiftPeriod({ unit: 'month', month: '2027-01' }, -1).month).toBe('2026-12');
});

test('the chart sums by month when there are too many days for one bar each', () => {
  const sessions = ['2027-01', '2027-02'].flatMap((month) =>
    [1, 2, 3, 4, 5, 6, 7].map((day) => ({ date: `${month}-0${day}`, attendeeCount: 10 })),
  );

  expect(createAttendanceBars(sessions, 'en').bars).toMatchObject([
    { label: 'Jan', attendeeCount: 70 },
    { label: 'Feb', attendeeCount: 70 },
  ]);
});
