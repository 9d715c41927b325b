import type { Language } from '../locales/i18n';
import type { Schemas } from '../services/api/types';
import { formatDate } from './formatDate';

export const MAX_BAR_COUNT = 12;

export interface AttendanceBars {
  grouping: 'day' | 'month' | 'year';
  bars: { key: string; label: string; attendeeCount: number }[];
}

const DATE_PREFIX_LENGTHS = { day: 10, month: 7, year: 4 };

function groupSessions(
  sessions: Schemas['HeldSession'][],
  grouping: AttendanceBars['grouping'],
  language: Language,
): AttendanceBars {
  const counts = new Map<string, number>();
  for (const { date, attendeeCount } of sessions) {
    const key = date.slice(0, DATE_PREFIX_LENGTHS[grouping]);
    counts.set(key, (counts.get(key) ?? 0) + attendeeCount);
  }
  const formatLabel = (key: string): string =>
    grouping === 'year' ? key : formatDate(key, language, grouping === 'day' ? 'numeric' : 'month');
  const bars = [...counts].map(([key, attendeeCount]) => ({
    key,
    label: formatLabel(key),
    attendeeCount,
  }));
  return { grouping, bars };
}

/** Sums attendance by the finest of day, month and year that fits the chart. */
export function createAttendanceBars(
  sessions: Schemas['HeldSession'][],
  language: Language,
): AttendanceBars {
  const byDay = groupSessions(sessions, 'day', language);
  const byMonth = groupSessions(sessions, 'month', language);
  if (byDay.bars.length <= MAX_BAR_COUNT || byMonth.bars.length === 1) return byDay;
  return byMonth.bars.length <= MAX_BAR_COUNT ? byMonth : groupSessions(sessions, 'year', language);
}
