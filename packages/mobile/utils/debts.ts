import { i18n, type Language } from '../locales/i18n';
import type { Schemas } from '../services/api/types';
import { formatDate } from './formatDate';

type Debt = Schemas['Debt'];

/** Unique among one person's debts. */
export function getDebtKey({ sessionId, date }: Debt): string {
  return sessionId ?? date;
}

const DATE_STYLES = {
  long: { dues: 'yearMonth', session: 'fullWithWeekday' },
  short: { dues: 'month', session: 'day' },
} as const;

export function describeDebt(
  { sessionId, date }: Debt,
  language: Language,
  length: keyof typeof DATE_STYLES = 'long',
): string {
  const kind = sessionId === null ? 'dues' : 'session';
  return i18n.t(`fees.debt.${kind}`, {
    date: formatDate(date, language, DATE_STYLES[length][kind]),
  });
}

/** Names the first of `debts` and counts the rest. */
export function summarizeDebts([firstDebt, ...otherDebts]: Debt[], language: Language): string {
  if (!firstDebt) return '';
  const debt = describeDebt(firstDebt, language, 'short');
  const otherCount = otherDebts.length;
  return otherCount === 0 ? debt : i18n.t('fees.arrears.severalDebts', { debt, otherCount });
}
