import { format } from 'date-fns/format';
import { enUS } from 'date-fns/locale/en-US';
import { ja } from 'date-fns/locale/ja';
import { parseISO } from 'date-fns/parseISO';

import type { Language } from '../locales/i18n';

const locales = { ja, en: enUS };

const patterns = {
  dayWithWeekday: { ja: 'M月d日（E）', en: 'EEE, MMM d' },
  day: { ja: 'M月d日', en: 'MMM d' },
  full: { ja: 'yyyy年M月d日', en: 'MMM d, yyyy' },
  fullWithWeekday: { ja: 'yyyy年M月d日（E）', en: 'EEE, MMM d, yyyy' },
  numeric: { ja: 'M/d', en: 'M/d' },
  dayOfMonth: { ja: 'd', en: 'd' },
  weekday: { ja: 'E', en: 'EEE' },
  weekdayLong: { ja: 'EEEE', en: 'EEEE' },
  month: { ja: 'M月', en: 'MMM' },
  yearMonth: { ja: 'yyyy年M月', en: 'MMMM yyyy' },
  dayWithTime: { ja: 'M月d日 H:mm', en: 'MMM d, H:mm' },
  time: { ja: 'H:mm', en: 'H:mm' },
};

export type DateStyle = keyof typeof patterns;

/**
 * A club-local `value` (`YYYY-MM-DD` or `YYYY-MM`) is formatted without any time-zone conversion.
 * An instant (RFC 3339 or `Date`) is formatted in the device's time zone.
 */
export function formatDate(
  value: string | Date,
  language: Language,
  style: DateStyle = 'dayWithWeekday',
): string {
  const date = typeof value === 'string' ? parseISO(value) : value;
  return format(date, patterns[style][language], { locale: locales[language] });
}

/** Returns the API's `YYYY-MM-DD` form of the calendar day of `date`. */
export function formatIsoDate(date: Date): string {
  return format(date, 'yyyy-MM-dd');
}

/** Formats a club-local `HH:MM` without the leading zero of its hour. */
export function formatTime(time: string): string {
  return time.replace(/^0(?=\d)/, '');
}

export function formatTimeRange(startTime: string, endTime: string): string {
  return `${formatTime(startTime)} – ${formatTime(endTime)}`;
}
