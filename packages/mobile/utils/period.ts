import { i18n, type Language } from '../locales/i18n';
import { getMonthRange, shiftMonth } from './calendar';
import { formatDate } from './formatDate';

export const PERIOD_UNITS = ['month', 'year', 'fiscalYear', 'all'] as const;

/** The month, calendar year or Japanese fiscal year (April to March) that contains `month`. */
export interface Period {
  unit: (typeof PERIOD_UNITS)[number];
  /** `YYYY-MM`. */
  month: string;
}

/** Inclusive club-local dates; both are absent for all time. */
export interface DateRange {
  from?: string;
  to?: string;
}

const FISCAL_YEAR_OFFSET_MONTHS = 3;

function countMonths({ unit }: Period): number {
  return unit === 'month' ? 1 : 12;
}

export function shiftPeriod(period: Period, periodCount: number): Period {
  return { ...period, month: shiftMonth(period.month, periodCount * countMonths(period)) };
}

function getFirstMonth({ unit, month }: Period): string {
  if (unit === 'month') return month;
  const offset = unit === 'fiscalYear' ? FISCAL_YEAR_OFFSET_MONTHS : 0;
  const year = shiftMonth(month, -offset).slice(0, 4);
  return shiftMonth(`${year}-01`, offset);
}

export function getDateRange(period: Period): DateRange {
  if (period.unit === 'all') return {};
  const firstMonth = getFirstMonth(period);
  const lastMonth = shiftMonth(firstMonth, countMonths(period) - 1);
  return { from: getMonthRange(firstMonth).from, to: getMonthRange(lastMonth).to };
}

export function describePeriod(period: Period, language: Language): string {
  if (period.unit === 'month') return formatDate(period.month, language, 'yearMonth');
  const year = getFirstMonth(period).slice(0, 4);
  return i18n.t(`reports.period.labels.${period.unit}`, { year });
}
