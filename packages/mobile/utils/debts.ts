import { i18n, type Language } from '../locales/i18n';
import type { Schemas } from '../services/api/types';
import { formatDate } from './formatDate';

type Debt = Schemas['Debt'];

/** Unique among one person's debts. */
export function getDebtKey({ sessionId, date }: Debt): string {
  return sessionId ?? date;
}

export function describeDebt({ sessionId, date }: Debt, language: Language): string {
  return sessionId === null
    ? i18n.t('fees.debt.dues', { month: formatDate(date, language, 'yearMonth') })
    : i18n.t('fees.debt.session', { date: formatDate(date, language, 'fullWithWeekday') });
}
