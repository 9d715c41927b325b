import holidayCalendar from '@holiday-jp/holiday_jp';
import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { eachWeekOfInterval } from 'date-fns/eachWeekOfInterval';
import { endOfMonth } from 'date-fns/endOfMonth';
import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';

import type { Language } from '../locales/i18n';
import { formatIsoDate } from './formatDate';

// A date is `YYYY-MM-DD`, a month is `YYYY-MM`, and weekday 0 is Sunday.

export const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];
const SUNDAY = 0;
const SATURDAY = 6;
const REFERENCE_SUNDAY = parseISO('2023-01-01');

const holidays: Partial<Record<string, { name: string; name_en: string }>> =
  holidayCalendar.holidays;

export function getMonth(date: string): string {
  return date.slice(0, 'YYYY-MM'.length);
}

export function shiftMonth(month: string, monthCount: number): string {
  return getMonth(formatIsoDate(addMonths(parseISO(month), monthCount)));
}

export function getMonthRange(month: string): { from: string; to: string } {
  return { from: `${month}-01`, to: formatIsoDate(endOfMonth(parseISO(month))) };
}

/** The dates of each week, from Sunday, including those of the adjacent months. */
export function listWeeks(month: string): string[][] {
  const start = parseISO(month);
  return eachWeekOfInterval({ start, end: endOfMonth(start) }).map((sunday) =>
    WEEKDAYS.map((weekday) => formatIsoDate(addDays(sunday, weekday))),
  );
}

export function getWeekday(date: string): number {
  return parseISO(date).getDay();
}

/** Some day that falls on `weekday`, for formatting the weekday's name. */
export function getSampleDay(weekday: number): Date {
  return addDays(REFERENCE_SUNDAY, weekday);
}

export function findHolidayName(date: string, language: Language): string | undefined {
  return holidays[date]?.[language === 'ja' ? 'name' : 'name_en'];
}

export function getWeekdayColor(weekday: number): 'sunday' | 'saturday' | undefined {
  if (weekday === SUNDAY) return 'sunday';
  return weekday === SATURDAY ? 'saturday' : undefined;
}

export function getDateColor(date: string): 'sunday' | 'saturday' | undefined {
  return date in holidays ? 'sunday' : getWeekdayColor(getWeekday(date));
}

export function isIsoDate(text: string): boolean {
  return /^\d{4}-\d{2}-\d{2}$/.test(text) && isValid(parseISO(text));
}
