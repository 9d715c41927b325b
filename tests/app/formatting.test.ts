import { createIntegerRules, createTextRules } from '@hanewa/mobile/utils/form';
import { formatDate, formatTimeRange } from '@hanewa/mobile/utils/formatDate';
import { formatDelta, formatYen } from '@hanewa/mobile/utils/formatNumber';
import { normalizeCode, parseInteger } from '@hanewa/mobile/utils/text';
import { translateError, translateFieldErrors } from '@hanewa/mobile/utils/translateError';
import fc from 'fast-check';

test.each([
  ['ja', '1月10日（日）'],
  ['en', 'Sun, Jan 10'],
])('formats a club-local date in %s', (language, expected) => {
  expect(formatDate('2027-01-10', language)).toBe(expected);
});

test('drops the leading zero of an hour', () => {
  expect(formatTimeRange('00:05', '09:00')).toBe('0:05 – 9:00');
});

test.each([
  [16, '+16'],
  [-16, '−16'],
  [-0.2, '±0'],
])('formats the delta %d as %s', (delta, expected) => {
  expect(formatDelta(delta)).toBe(expected);
});

test.each(['1000', '１０００', '1,000', '￥１，０００', ' 1000円 '])(
  'parses "%s" as 1000',
  (text) => {
    expect(parseInteger(text)).toBe(1000);
  },
);

test.each(['', '-1', '1.5', '1e3', 'abc'])('does not parse "%s" as an integer', (text) => {
  expect(parseInteger(text)).toBeNull();
});

test('parses every amount that it formats', () => {
  fc.assert(
    fc.property(fc.nat(), (amount) => parseInteger(formatYen(amount)) === amount),
    { seed: 1 },
  );
});

test('normalises the width, case and separators of a code', () => {
  expect(normalizeCode(' ａｂ２３ー cd-45')).toBe('AB23CD45');
});

test('counts a surrogate pair as one character', () => {
  expect(createTextRules({ maxLength: 2 }).validate('𠮷田')).toBe(true);
});

test('names the range of an integer field', () => {
  expect(createIntegerRules({ min: 0, max: 100000 }).validate('100001')).toBe(
    'Enter a whole number from 0 to 100,000',
  );
});

test("translates an error code from an area's section", () => {
  expect(translateError({ code: 'pro_required' })).toBe('This needs PRO.');
});

test('shows a general message for an unknown error', () => {
  expect(translateError(new TypeError('x is undefined'))).toMatch(/^Something went wrong/);
});

test("prefers a field's own message to the general one for its code", () => {
  const error = { code: 'validation_failed', fieldErrors: { email: 'invalid', other: 'invalid' } };

  expect(translateFieldErrors(error)).toEqual({
    email: 'Enter a valid email address',
    other: 'This is not valid',
  });
});
