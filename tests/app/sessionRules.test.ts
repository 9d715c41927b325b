import { getDateColor, listWeeks } from '@hanewa/mobile/utils/calendar';
import { getLocalTime, hasPassed } from '@hanewa/mobile/utils/localTime';
import { createReplyView, REPLY_CHOICES } from '@hanewa/mobile/utils/replyView';
import { shiftEndTime } from '@hanewa/mobile/utils/sessionForm';
import { canReply, countDaysUntil } from '@hanewa/mobile/utils/sessionRules';
import fc from 'fast-check';

const session = {
  date: '2027-01-10',
  startTime: '19:00',
  startsAt: '2027-01-10T10:00:00Z',
  status: 'open',
  myRole: 'member',
};

test('no sequence of pending replies admits someone whom the server has not', () => {
  const pendingReply = fc.record({
    choice: fc.constantFrom(...REPLY_CHOICES),
    isUnsent: fc.boolean(),
  });
  const stored = fc.constantFrom(
    null,
    { state: 'absent', waitPosition: null },
    { state: 'waitlisted', waitPosition: 2 },
  );

  fc.assert(
    fc.property(
      stored,
      fc.array(pendingReply),
      (reply, pending) => createReplyView(reply, pending).state !== 'attending',
    ),
    { seed: 1 },
  );
});

test('attending after a pending withdrawal is only a request', () => {
  const reply = createReplyView({ state: 'attending', waitPosition: null }, [
    { choice: 'absent', isUnsent: true },
    { choice: 'attending', isUnsent: true },
  ]);

  expect(reply).toMatchObject({ state: 'absent', isAttendanceRequested: true });
});

test('from the start only organisers can reply', () => {
  const startMs = Date.parse(session.startsAt);

  expect(canReply(session, startMs - 1)).toBe(true);
  expect(canReply(session, startMs)).toBe(false);
  expect(canReply({ ...session, myRole: 'admin' }, startMs)).toBe(true);
});

test("a session becomes today's at midnight in the club's time zone", () => {
  expect(countDaysUntil(session, Date.parse('2027-01-09T14:59:00Z'))).toBe(1);
  expect(countDaysUntil(session, Date.parse('2027-01-09T15:00:00Z'))).toBe(0);
});

test('weeks start on Sunday and cover the month', () => {
  const weeks = listWeeks('2027-01');

  expect([weeks[0][0], weeks.at(-1)[0]]).toEqual(['2026-12-27', '2027-01-31']);
});

test('a Japanese holiday has the colour of a Sunday', () => {
  expect(['2027-01-09', '2027-01-11', '2027-01-12'].map(getDateColor)).toEqual([
    'saturday',
    'sunday',
    undefined,
  ]);
});

test('a new start time keeps the length, within the day', () => {
  const range = { startTime: '19:00', endTime: '21:30' };

  expect(shiftEndTime(range, '06:45')).toBe('09:15');
  expect(shiftEndTime(range, '23:00')).toBe('23:55');
});

test("the local time follows the given offset, not the device's", () => {
  const instantMs = Date.parse('2027-01-09T15:05:00Z');

  expect(getLocalTime(instantMs, 540)).toEqual({ date: '2027-01-10', time: '00:05' });
  expect(getLocalTime(instantMs, 0)).toEqual({ date: '2027-01-09', time: '15:05' });
});

test.each([
  ['2027-01-09', '23:00', true],
  ['2027-01-10', '12:00', true],
  ['2027-01-10', '12:01', false],
  ['2027-01-11', '06:00', false],
])('at noon on 2027-01-10, whether %s %s has passed is %s', (date, time, expected) => {
  expect(hasPassed({ date, time }, { date: '2027-01-10', time: '12:00' })).toBe(expected);
});
